import { sql } from 'kysely';
import { afterAll, expect, it } from 'vitest';
import { cash, newCounter } from '../../test/counter';
import { startTestServer } from '../../test/server';
import { newStorefront } from '../../test/storefront';
import { eventually } from '../../test/texts';
import { startStandInWeChat } from '../demo/wechat';

const wechat = await startStandInWeChat();
const server = await startTestServer(wechat.env);
afterAll(() => server.close().finally(wechat.close));
const shop = await newStorefront(wechat, server.url);

const waiting = sql`select from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

/** Holds a row until each call is waiting, in this order, and gives the calls' statuses. */
async function behind(
  { send }: Pick<typeof shop, 'send'>,
  table: string,
  id: string,
  ...calls: Parameters<typeof send>[]
) {
  const answers: ReturnType<typeof send>[] = [];
  await server.db.transaction().execute(async (trx) => {
    await sql`select from ${sql.table(table)} where id = ${id} for no key update`.execute(trx);
    for (const call of calls) {
      answers.push(send(...call));
      await eventually(async () =>
        expect((await waiting.execute(server.db)).rows).toHaveLength(answers.length),
      );
    }
  });
  return (await Promise.all(answers)).map(({ status }) => status);
}

it.each([
  ['PATCH', { insuranceDue: '2030-01-01' }, 200],
  ['DELETE', undefined, 204],
])('confirming an order does not deadlock with %s on its vehicle', async (method, body, status) => {
  const { route, order } = await shop.ordered();
  const { id, customerId } = await shop.call('POST', '/vehicles', { plate: order.plate });
  expect(
    await behind(
      shop,
      'customers',
      customerId,
      ['POST', `${route}/confirm`, { payment: cash }],
      [method, `/vehicles/${id}`, body],
    ),
  ).toEqual([200, status]);
});

it('deleting a service does not deadlock with editing a product that covers it', async () => {
  expect(
    await behind(
      shop,
      'services',
      shop.service.id,
      ['DELETE', `/services/${shop.service.id}`],
      ['PATCH', `/card-products/${shop.products.count.id}`, { name: 'Renamed' }],
    ),
  ).toEqual([204, 200]);
});

it.each([
  ['sale', 'abandon', [200, 409]],
  ['abandon', 'sale', [204, 404]],
  ['abandon', 'wash', [204, 404]],
])('a shop is abandoned or takes its first money, never both: %s, %s', async (a, b, statuses) => {
  const fresh = await newCounter(server.url);
  const { id: vehicleId, customerId } = await fresh.call('POST', '/vehicles', { plate: 'AB1234' });
  const calls = {
    sale: ['POST', '/cards', { customerId, productId: fresh.products.stored.id, payment: cash }],
    wash: ['POST', '/cash-washes', { vehicleId, serviceId: fresh.service.id, payment: cash }],
    abandon: ['POST', '/shops/abandon'],
  };
  expect(await behind(fresh, 'customers', customerId, calls[a], calls[b])).toEqual(statuses);
});
