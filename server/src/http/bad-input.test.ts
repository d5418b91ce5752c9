import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { newCounter } from '../../test/counter';
import { startTestServer, type TestServer } from '../../test/server';
import { auditCards } from '../ledger/audit';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const nested = JSON.parse(`${'['.repeat(500)}${']'.repeat(500)}`);
const ODD = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  'x'.repeat(5000),
  '2027-02-30',
  '0000-01-01',
  1.5,
  -1,
  1e30,
  null,
  true,
  {},
  nested,
];

it('answers odd values in every documented field without a 5xx', { timeout: 180_000 }, async () => {
  const shop = await newCounter(server.url);
  const { card, vehicle, issue, wash, sale } = await shop.member();
  const ids: Record<string, string> = {
    cards: card.id,
    vehicles: vehicle.id,
    customers: vehicle.customerId,
    transactions: issue.id,
    services: shop.service.id,
    'card-products': sale.productId,
  };
  const good = {
    ...wash,
    ...sale,
    name: 'A',
    priceFen: 1,
    type: 'stored',
    plate: 'AB1',
    note: 'A',
    reason: 'A',
  };
  const faults: string[] = [];
  let calls = 0;

  const { paths } = await shop.call('GET', '/openapi.json');
  for (const [template, methods] of Object.entries<any>(paths)) {
    // These would end the caller's own sign-in.
    if (template.endsWith('/sign-out')) continue;
    const route = template
      .slice(4)
      .replace(/\{\w+\}/g, ids[template.split('/')[2]!] ?? randomUUID());
    for (const [method, operation] of Object.entries<any>(methods)) {
      const inBody = Object.keys(
        operation.requestBody?.content['application/json']?.schema.properties ?? {},
      );
      const inQuery = (operation.parameters ?? []).filter((each: any) => each.in === 'query');
      const tries = ODD.flatMap((value): [string, object?][] => [
        ...inBody.map((field): [string, object] => [route, { ...good, [field]: value }]),
        ...inQuery.map(({ name }: any) => [
          `${route}?${new URLSearchParams({ [name]: String(value) })}`,
        ]),
      ]);
      for (const [path, body] of tries) {
        const { status } = await shop.send(method.toUpperCase(), path, body);
        if (status >= 500)
          faults.push(`${method} ${path.slice(0, 80)} ${JSON.stringify(body)?.slice(0, 400)}`);
        calls++;
      }
    }
  }
  expect(calls).toBeGreaterThan(500);
  expect(faults).toEqual([]);
  expect(await auditCards(server.db)).toEqual([]);
});
