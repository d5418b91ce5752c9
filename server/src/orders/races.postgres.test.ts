import { afterAll, expect, it } from 'vitest';
import { cash } from '../../test/counter';
import { createTestDatabase } from '../../test/database';
import { runCommand, spawnServer } from '../../test/process';
import { sender } from '../../test/shop';
import { newStorefront } from '../../test/storefront';
import { startStandInWeChat } from '../demo/wechat';

const wechat = await startStandInWeChat();
const database = await createTestDatabase();
const env = { ...database.env, ...wechat.env };
const servers = await Promise.all([spawnServer(env), spawnServer(env)]);
const shop = await newStorefront(wechat, servers[0].url);
afterAll(async () => {
  expect(await runCommand(env, 'audit')).toMatchObject({ code: 0 });
  await Promise.all([...servers.map((server) => server.stop()), wechat.close()]);
  await database.drop();
});

const often = { repeats: 7 };
const body = { payment: cash, allowRepeat: true };
const race = (routes: string[]) =>
  Promise.all(
    routes.map((route, at) => sender(servers[at % 2]!.url, shop.token)('POST', route, body)),
  );
const holders = async (plate: string) => (await shop.call('GET', `/customers?q=${plate}`)).items;

it.each(['new', 'known'])(
  'many confirmations for a %s plate issue one card',
  often,
  async (kind) => {
    const { route, order } = await shop.ordered();
    if (kind === 'known') await shop.call('POST', '/vehicles', { plate: order.plate });
    const answers = await race(Array(8).fill(`${route}/confirm`));
    const outcomes = answers.map((answer) => answer.body.code ?? 'ok').sort();
    expect(outcomes).toEqual(['ok', ...Array(7).fill('order_confirmed')]);
    expect(await holders(order.plate)).toMatchObject([{ cardCount: 1 }]);
  },
);

it('an order is confirmed or cancelled, never both', { repeats: 15 }, async () => {
  const { route, order } = await shop.ordered();
  const [confirming, cancelling] = await race([`${route}/confirm`, `${route}/cancel`]);
  expect([confirming!.status, cancelling!.status].sort()).toEqual([200, 409]);
  const sold = confirming!.status === 200;
  expect((await shop.call('GET', route)).status).toBe(sold ? 'confirmed' : 'cancelled');
  expect(await holders(order.plate)).toHaveLength(sold ? 1 : 0);
});

it('one visitor on two servers stays within the limit', often, async () => {
  const buyer = await shop.buyer();
  const before = (await shop.call('GET', '/home')).pendingOrders;
  await Promise.all(
    Array.from({ length: 10 }, (_, at) =>
      buyer.order(
        { productId: shop.onSale.id, plate: `A${at >> 1}` },
        buyer.page.replace(servers[0].url, servers[at % 2]!.url),
      ),
    ),
  );
  const latest = (await shop.orders()).slice(0, 3);
  expect((await shop.call('GET', '/home')).pendingOrders).toBe(before + 3);
  expect(new Set(latest.map(({ plate }) => plate)).size).toBe(3);
});
