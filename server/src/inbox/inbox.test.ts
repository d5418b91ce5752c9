import { afterAll, beforeAll, expect, test } from 'vitest';
import { stock } from '../../test/access-matrix';
import { startTestServer, type TestServer } from '../../test/server';
import { newShop } from '../../test/shop';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('the owner, and nobody else, hears of corrections by staff', async () => {
  const [shop, rival] = await Promise.all([newShop(server.url), newShop(server.url)]);
  const cashier = await shop.hire(['refund', 'customers'], 'Cashier');
  const { ids } = await stock(shop, cashier.staffId);
  await cashier.call('PATCH', `/customers/${ids.customer}`, { phone: '13900139000' });
  await cashier.call('POST', `/transactions/${ids.wash}/reverse`, { note: 'Wrong car' });
  await cashier.call('POST', `/cards/${ids.card}/refund`, { reason: 'Moving away' });

  const { items, unread } = await shop.call('GET', '/inbox');
  expect(unread).toBe(3);
  expect(items).toMatchObject([
    { kind: 'refund', readAt: null, data: { staffName: 'Cashier', amountFen: 50_000 } },
    { kind: 'reversal' },
    { kind: 'phone_changed' },
  ]);

  for (const other of [cashier, rival]) {
    expect(await other.call('GET', '/inbox')).toEqual({ items: [], nextCursor: null, unread: 0 });
    expect((await other.send('POST', '/inbox/read', { ids: [items[0].id] })).status).toBe(404);
    await other.call('POST', '/inbox/read');
  }
  await shop.call('POST', '/inbox/read', { ids: [items[0].id] });
  expect(await shop.call('GET', '/inbox?limit=1')).toMatchObject({
    items: [{ readAt: expect.any(String) }],
    unread: 2,
  });
  await shop.call('POST', '/inbox/read');
  expect((await shop.call('GET', '/inbox')).unread).toBe(0);
});
