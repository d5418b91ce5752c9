import { randomUUID } from 'node:crypto';
import type { Request } from './good-requests';
import { inUrl } from './odd-values';
import { caller } from './shop';

/** Every operation in the server's OpenAPI document, named as in the access matrix. */
export async function operationsAt(url: string) {
  const { paths } = await caller(url)('GET', '/openapi.json');
  return Object.entries<any>(paths).flatMap(([path, methods]) =>
    Object.entries<any>(methods).map(([verb, { parameters = [], requestBody, security }]) => {
      const method = verb.toUpperCase();
      const name = `${method} ${path.replace(/^\/api/, '').replace(/\{(\w+)\}/g, ':$1')}`;
      const [type = 'application/json', content] =
        Object.entries<any>(requestBody?.content ?? {})[0] ?? [];
      const headers = security.length
        ? ['authorization']
        : ['cookie', 'accept-language', 'x-forwarded-for'];
      const template = url + path;
      return { name, method, template, parameters, headers, type, schema: content?.schema };
    }),
  );
}

export type Operation = Awaited<ReturnType<typeof operationsAt>>[number];

const asQuery = (fields: object = {}) =>
  Object.entries(fields)
    .flatMap(([name, given]) => [given ?? []].flat().map((value) => `${name}=${inUrl(value)}`))
    .join('&');

function encode(type: string, fields: Request['body']) {
  if (!fields) return undefined;
  if (type === 'application/json') return JSON.stringify(fields);
  if (type !== 'multipart/form-data') return asQuery(fields);
  const form = new FormData();
  for (const [name, given] of Object.entries<any>(fields)) {
    for (const value of [given].flat())
      form.append(name, value instanceof Uint8Array ? new Blob([value]) : value);
  }
  return form;
}

export async function send({ method, template, type }: Operation, request: Request) {
  const { token, params, query, raw, headers } = request;
  const address = template.replace(/\{(\w+)\}/g, (_, name) => inUrl(params?.[name]));
  const body = raw ?? encode(type, request.body);
  const response = await fetch(`${address}?${asQuery(query)}`, {
    method,
    body,
    redirect: 'manual',
    headers: {
      authorization: `Bearer ${token}`,
      'idempotency-key': randomUUID(),
      ...(body !== undefined &&
        !(body instanceof FormData) && { 'content-type': raw ? 'text/xml' : type }),
      ...headers,
    },
  });
  return { status: response.status, text: await response.text() };
}
