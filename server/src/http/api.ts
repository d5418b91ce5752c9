import { id } from '@carwash/core/api/fields';
import type { Answer, Received, Route } from '@carwash/core/api/route';
import { may } from '@carwash/core/permissions';
import { invalidField, Refusal, valid } from '@carwash/core/refusals';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Db } from '../database/db';
import { isKnownKey } from '../ledger/request-keys';
import { createAuthenticator, type Account, type Member } from './caller';
import { compiled } from './compiled';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Route['access'];
  }
  interface FastifyRequest {
    caller: Account | null;
  }
}

type CallerOf<R extends Route> = R['access'] extends 'public'
  ? null
  : R['access'] extends 'account'
    ? Account
    : Member;

export type Call<R extends Route> = Received<R> & {
  caller: CallerOf<R>;
  /** On a keyed route. */
  key: string;
  request: FastifyRequest;
  reply: FastifyReply;
};

export interface Api {
  on<R extends Route>(route: R, handler: (call: Call<R>) => Promise<Answer<R>>): void;
  /** Runs when the server stops, after the last answer. */
  onClose(release: () => Promise<void>): void;
  /** Every route served so far. */
  routes: Route[];
}

const FORM_TYPE = /^(multipart\/form-data|application\/x-www-form-urlencoded)/i;

const keyHeader = z.object({ 'idempotency-key': id });

function refusalFor(route: Route, { staff, shop }: Account): Refusal | undefined {
  if (route.access === 'public' || route.access === 'account') return undefined;
  if (!may(staff, route.access)) return new Refusal('no_permission');
  const writes = route.method !== 'GET' && !route.whileReadOnly;
  return writes && shop?.plan === 'expired' ? new Refusal('read_only') : undefined;
}

const part = (schema: z.ZodType | undefined, input: unknown) =>
  schema && valid(compiled(schema), input ?? {});

const documented = (route: Route) => ({
  summary: route.summary,
  description: `Access: \`${route.access}\``,
  security: route.access === 'public' ? [] : [{ bearer: [] }],
  ...(route.params && { params: route.params }),
  ...(route.query && { querystring: route.query }),
  ...(route.body && { body: route.body }),
  ...(route.body && route.consumes && { consumes: [route.consumes] }),
  ...(route.upload && {
    consumes: ['multipart/form-data'],
    body: z.object({ [route.upload]: z.file() }),
  }),
  ...(route.keyed && { headers: keyHeader }),
  ...(route.answer && { response: { 200: route.answer } }),
});

/** Checks run in one order on every route: 401, a known key, 403, 402, 400, then the handler. */
export function createApi(app: FastifyInstance, db: Db): Api {
  const authenticate = createAuthenticator(db);
  const routes: Route[] = [];
  app.decorateRequest('caller', null);

  async function repeatsKey(route: Route, { caller, headers }: FastifyRequest) {
    const key = id.safeParse(headers['idempotency-key']).data;
    return Boolean(
      route.keyed && key && caller?.staff && (await isKnownKey(db, caller.staff.id, key)),
    );
  }

  async function admit(route: Route, request: FastifyRequest) {
    if (route.access === 'public') return;
    request.caller = await authenticate(request.headers.authorization);
    const refusal = refusalFor(route, request.caller);
    // A known key can only be replayed, never written again, so it needs no permission.
    if (refusal && !(await repeatsKey(route, request))) throw refusal;
  }

  async function receive(route: Route, request: FastifyRequest) {
    try {
      // A JSON route would take a form for an empty edit, or for its own fields.
      const form = FORM_TYPE.exec(request.headers['content-type'] ?? '')?.[1]?.toLowerCase();
      if (form && form !== route.consumes) throw invalidField('body', 'invalid');
      return {
        key: route.keyed && valid(compiled(keyHeader), request.headers)['idempotency-key'],
        params: part(route.params, request.params),
        query: part(route.query, request.query),
        body: part(route.body, request.body),
      };
    } catch (error) {
      throw (await repeatsKey(route, request)) ? new Refusal('key_reused') : error;
    }
  }

  return {
    routes,
    onClose: (release) => void app.addHook('onClose', release),
    on(route, handler) {
      routes.push(route);
      app.route({
        method: route.method,
        url: route.atRoot ? route.path : `/api${route.path}`,
        config: { access: route.access },
        schema: documented(route),
        onRequest: (request) => admit(route, request),
        async handler(request, reply) {
          const received = await receive(route, request);
          const call = { caller: request.caller, request, reply, ...received };
          const answer = await handler(call as unknown as Call<typeof route>);
          if (route.answer) return answer;
          return route.produces ? reply : reply.code(204).send();
        },
      });
    },
  };
}
