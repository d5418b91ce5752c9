import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';
import { cash } from '../../test/counter';
import { startTestServer } from '../../test/server';
import { newStorefront } from '../../test/storefront';
import { startStandInWeChat } from '../demo/wechat';
import { auditCards } from '../ledger/audit';

const wechat = await startStandInWeChat();
const server = await startTestServer(wechat.env);
afterAll(async () => {
  expect(await auditCards(server.db)).toEqual([]);
  await Promise.all([server.close(), wechat.close()]);
});
const newShop = () => newStorefront(wechat, server.url);
const customersOf = async (shop) => (await shop.call('GET', '/customers')).items;

it('issues the card to a new, linked customer, whose first wash sends a notice', async () => {
  const shop = await newShop();
  const { order, route, confirm, visitor } = await shop.ordered({ plate: '粤B12345' });
  expect(order).toMatchObject({ status: 'pending', priceFen: 50_000, member: null });
  expect(await customersOf(shop)).toEqual([]);
  expect((await shop.call('GET', '/home')).pendingOrders).toBe(1);

  const { body } = await confirm({ payment: { method: 'qr', reference: 'A1' } });
  const { card, transaction, vehicleId } = body;
  expect(transaction).toMatchObject({ kind: 'issue', amountFen: 50_000 });
  expect(await shop.call('GET', `/customers/${card.customerId}`)).toMatchObject({
    phone: '13800138000',
    oaLinked: true,
    vehicles: [{ id: vehicleId, plate: '粤B12345', region: 'mainland' }],
    cards: [{ balanceFen: 50_000 }],
  });
  expect(await shop.call('GET', route)).toMatchObject({
    status: 'confirmed',
    transactionId: transaction.id,
    closedByName: 'Owner',
  });
  expect(await shop.call('GET', '/home')).toMatchObject({ pendingOrders: 0, newMembers: 1 });
  expect((await shop.call('GET', '/day-summary')).qrFen).toBe(50_000);
  expect((await shop.call('GET', '/customers?q=12345')).items).toHaveLength(1);

  await shop.call('POST', `/cards/${card.id}/redeem`, { vehicleId, serviceId: shop.service.id });
  await expect.poll(() => shop.account.notices).toMatchObject([{ openId: visitor.openId }]);
});

it("gives a known plate's card to its holder, and neither links nor edits them", async () => {
  const shop = await newShop();
  const held = { plate: 'ABC-1234', name: 'Holder', phone: '13900139000' };
  const { customerId } = await shop.call('POST', '/vehicles', held);
  const { order, confirm } = await shop.ordered({ plate: 'abc1234' });
  expect(order.member).toMatchObject({ id: customerId, name: 'Holder', recognised: false });
  expect((await confirm()).body.card.customerId).toBe(customerId);
  expect(await customersOf(shop)).toMatchObject([{ phone: held.phone, oaLinked: false }]);

  const again = await shop.ordered(held);
  expect(again.order.member.recognised).toBe(true);
  expect((await again.confirm()).body.code).toBe('repeat_charge');
  expect((await again.confirm({ allowRepeat: true })).status).toBe(200);
});

it('replays its key, and refuses every other confirming or cancelling', async () => {
  const shop = await newShop();
  const { confirm, route } = await shop.ordered();
  const key = randomUUID();
  const [first, ...same] = await Promise.all([1, 2, 3].map(() => confirm({}, key)));
  expect(first!.status).toBe(200);
  expect([...same, await confirm({}, key)]).toEqual([first, first, first]);
  expect((await confirm({ allowRepeat: true }, key)).body.code).toBe('key_reused');
  const unknown = await shop.send(
    'POST',
    `/orders/${randomUUID()}/confirm`,
    { payment: cash },
    key,
  );
  expect(unknown.body.code).toBe('key_reused');
  expect((await confirm({ allowRepeat: true })).body.code).toBe('order_confirmed');
  expect((await shop.send('POST', `${route}/cancel`)).body.code).toBe('order_confirmed');
  expect(await customersOf(shop)).toMatchObject([{ cardCount: 1 }]);
});

it('issues nothing for a cancelled order', async () => {
  const shop = await newShop();
  const { confirm, route } = await shop.ordered();
  await shop.call('POST', `${route}/cancel`);
  expect(await shop.call('POST', `${route}/cancel`)).toMatchObject({ closedByName: 'Owner' });
  expect((await confirm()).body.code).toBe('order_cancelled');
  expect(await shop.orders('?status=pending')).toEqual([]);
  expect(await shop.orders('?status=cancelled')).toHaveLength(1);
  expect(await customersOf(shop)).toEqual([]);
});

it('takes a changed price only once staff have named it', async () => {
  const shop = await newShop();
  const { confirm, route } = await shop.ordered();
  await shop.call('PATCH', `/card-products/${shop.onSale.id}`, { priceFen: 60_000 });
  const shown = await shop.call('GET', route);
  expect(shown).toMatchObject({ priceFen: 50_000, product: { priceFen: 60_000 } });
  expect((await confirm()).body).toMatchObject({ code: 'amount_changed', amountFen: 60_000 });
  expect(await customersOf(shop)).toEqual([]);
  expect((await confirm({ expectedAmountFen: 60_000 })).body.card.balanceFen).toBe(60_000);
});

it('says that the product is gone, and writes nothing', async () => {
  const shop = await newShop();
  const { confirm, route } = await shop.ordered();
  await shop.call('DELETE', `/card-products/${shop.onSale.id}`);
  expect((await confirm()).body.code).toBe('product_gone');
  expect(await shop.call('GET', route)).toMatchObject({ status: 'pending', product: null });
  expect(await customersOf(shop)).toEqual([]);
});

it('refuses when the card would go to someone other than staff were shown', async () => {
  const shop = await newShop();
  const { confirm, order } = await shop.ordered();
  const { customerId } = await shop.call('POST', '/vehicles', { plate: order.plate });
  expect((await confirm({ expectedCustomerId: null })).body.code).toBe('customer_changed');
  expect((await confirm({ expectedCustomerId: customerId })).status).toBe(200);
});

it('makes one customer when two orders name one new plate', async () => {
  const shop = await newShop();
  const both = [await shop.ordered({ plate: 'AB12' }), await shop.ordered({ plate: 'AB12' })];
  const answers = await Promise.all(
    both.map(({ confirm }) => confirm({ expectedCustomerId: null })),
  );
  expect(answers.map(({ body }) => body.code ?? 'ok').sort()).toEqual(['customer_changed', 'ok']);
  expect(await customersOf(shop)).toMatchObject([{ cardCount: 1 }]);
  expect(await shop.orders('?status=pending')).toHaveLength(1);
});

it.each(['unfollow', 'unbind'])('links nobody after an %s', async (change) => {
  const shop = await newShop();
  const { confirm, visitor } = await shop.ordered();
  if (change === 'unfollow') await shop.account.unfollow(visitor.openId);
  else await shop.call('DELETE', '/official-account');
  expect((await confirm()).status).toBe(200);
  expect(await customersOf(shop)).toMatchObject([{ oaLinked: false, cardCount: 1 }]);
});
