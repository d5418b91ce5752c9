import { randomUUID } from 'node:crypto';
import { shopDay, shopInstant } from '@carwash/core/shop-time';
import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { cash, newCounter } from '../../test/counter';
import { startTestServer, type TestServer } from '../../test/server';
import { auditCards, auditDayTotals } from './audit';

let server: TestServer;
let shop: Awaited<ReturnType<typeof newCounter>>;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (shop = await newCounter(server.url)));
afterEach(() => void vi.useRealTimers());
afterAll(() => server.close());

const code = async (answer: Promise<{ body: any }>) => (await answer).body.code;

it('takes principal first, then bonus, then names the shortfall and writes nothing', async () => {
  const { card, wash, redeem } = await shop.member(shop.products.bonus.id);
  await shop.call('POST', redeem, wash);
  const second = await shop.call('POST', redeem, { ...wash, allowRepeat: true });
  expect(second.card).toMatchObject({ balanceFen: 0, bonusBalanceFen: 1000, status: 'active' });
  expect(await shop.send('POST', redeem, wash)).toEqual({
    status: 409,
    body: { code: 'insufficient_balance', message: 'Insufficient balance', shortfallFen: 2000 },
  });
  expect((await shop.call('GET', `/transactions?cardId=${card.id}`)).items).toHaveLength(3);
});

it('names the member on a sale, a top-up and a refund, and the car on a wash', async () => {
  const { vehicle, card, sale, wash, redeem } = await shop.member();
  const second = await shop.call('POST', '/vehicles', {
    plate: 'AA2',
    customerId: sale.customerId,
  });
  await shop.call('POST', `/cards/${card.id}/topup`, { ...sale, allowRepeat: true });
  await shop.call('POST', redeem, { ...wash, vehicleId: second.id });
  await shop.call('POST', `/cards/${card.id}/refund`, { reason: 'Moving' });
  const holder = { plate: vehicle.plate, vehicleId: null };
  expect((await shop.call('GET', '/transactions')).items).toMatchObject([
    { kind: 'refund', ...holder },
    { kind: 'redeem', plate: 'AA2', vehicleId: second.id },
    { kind: 'topup', ...holder },
    { kind: 'issue', ...holder },
  ]);
});

it('replays a key after a later charge, a lost permission and the end of the trial', async () => {
  const { wash, redeem } = await shop.member();
  const washer = await shop.hire(['redeem']);
  const key = randomUUID();
  const first = await washer.send('POST', redeem, wash, key);
  await shop.call('POST', redeem, { ...wash, allowRepeat: true });
  await shop.call('PATCH', `/staff/${washer.staffId}`, { permissions: [] });
  vi.setSystemTime(Date.now() + 15 * 86_400_000);
  expect(first.status).toBe(200);
  expect(await washer.send('POST', redeem, wash, key)).toEqual(first);
  expect(await code(washer.send('POST', redeem, { ...wash, allowRepeat: true }, key))).toBe(
    'key_reused',
  );
  expect(await code(washer.send('POST', redeem, {}, key))).toBe('key_reused');
  expect(await code(washer.send('POST', redeem, wash))).toBe('no_permission');
  expect(await code(shop.send('POST', redeem, wash))).toBe('read_only');
});

it('refuses a stale amount, and lets the same key through once it is right', async () => {
  const { wash, redeem } = await shop.member();
  await shop.call('PATCH', `/services/${shop.service.id}`, { priceFen: 3500 });
  const key = randomUUID();
  const stale = await shop.send('POST', redeem, { ...wash, expectedAmountFen: 3000 }, key);
  expect(stale.body).toMatchObject({ code: 'amount_changed', amountFen: 3500 });
  const fresh = await shop.send('POST', redeem, { ...wash, expectedAmountFen: 3500 }, key);
  expect(fresh.body.card.balanceFen).toBe(6500);
});

it('works through the last second of its day, then stores the expiry on a refused charge', async () => {
  const { card, wash, redeem } = await shop.member(shop.products.bonus.id);
  const lastSecond = shopInstant(card.expiresAt, '23:59').getTime() + 59_000;
  vi.setSystemTime(lastSecond);
  await shop.call('POST', redeem, wash);
  vi.setSystemTime(lastSecond + 1000);
  expect((await shop.call('GET', '/customers')).items[0].cardCount).toBe(0);
  expect(await code(shop.send('POST', redeem, wash))).toBe('card_expired');
  const stored = await server.db
    .selectFrom('cards')
    .select('status')
    .where('id', '=', card.id)
    .execute();
  expect(stored).toEqual([{ status: 'expired' }]);
});

it('honours a count card whose service was deleted, and only for its own customer', async () => {
  const { wash, redeem } = await shop.member(shop.products.count.id);
  const other = await shop.member();
  expect(await code(shop.send('POST', redeem, other.wash))).toBe('not_their_vehicle');
  await shop.call('DELETE', `/services/${shop.service.id}`);
  expect((await shop.call('POST', redeem, wash)).card).toMatchObject({
    usesLeft: 2,
    refundableFen: 6666,
  });
  expect(await code(shop.send('POST', other.redeem, other.wash))).toBe('not_found');
});

it("books a reversal on its own day, against the original's method and staff", async () => {
  const { wash, vehicle } = await shop.member();
  const washer = await shop.hire(['redeem']);
  const { transaction } = await washer.call('POST', '/cash-washes', {
    ...wash,
    payment: { method: 'qr' },
  });
  const closed = await shop.call('GET', '/day-summary');
  vi.setSystemTime(Date.now() + 86_400_000);
  const reversal = await shop.call('POST', `/transactions/${transaction.id}/reverse`, {
    note: 'Wrong car',
  });
  expect(await shop.call('GET', `/day-summary?date=${closed.date}`)).toEqual(closed);
  expect((await shop.call('GET', '/day-summary')).byStaff).toMatchObject([
    { staffId: washer.staffId, qrFen: -3000, qrOutFen: 3000, cashFen: 0, washes: -1 },
  ]);
  expect((await shop.call('GET', `/transactions/${transaction.id}`)).reversedById).toBe(
    reversal.transaction.id,
  );
  expect((await shop.call('GET', `/customers/${vehicle.customerId}`)).lastVisitAt).toBeNull();
  expect((await shop.send('POST', '/cash-washes', { ...wash, payment: cash })).status).toBe(200);
});

it('finds customers as people type them, and keeps one vehicle per plate', async () => {
  const vehicle = await shop.call('POST', '/vehicles', {
    plate: '粤b·8x345',
    name: 'Sample 100%',
    phone: '+86 138 0013 7000',
  });
  await shop.call('POST', '/vehicles', { plate: 'ABC-1234', name: 'Other' });
  for (const q of ['８Ｘ ３', '7000', 'sample', '%']) {
    const { items } = await shop.call('GET', `/customers?q=${encodeURIComponent(q)}`);
    expect(items).toMatchObject([
      { id: vehicle.customerId, plates: ['粤B8X345'], phone: '13800137000' },
    ]);
  }
  expect(await code(shop.send('POST', '/vehicles', { plate: 'abc1234' }))).toBe('plate_taken');
  expect((await shop.call('GET', '/customers')).items).toHaveLength(2);
});

it('refuses edits to the ledger in the database itself, and the audit names a changed card', async () => {
  const { card } = await shop.member();
  const run = (statement: string) => sql.raw(statement).execute(server.db);
  await expect(run('update transactions set amount_fen = 1')).rejects.toThrow('append-only');
  await expect(run('delete from transactions')).rejects.toThrow('append-only');
  await expect(run('update cards set balance_fen = -1')).rejects.toThrow('cards_never_negative');
  expect(await auditCards(server.db)).toEqual([]);
  await run(`update cards set balance_fen = 1 where id = '${card.id}'`);
  expect(await auditCards(server.db)).toEqual([
    `card ${card.id}: balanceFen is 1, but its transactions sum to 10000`,
  ]);
});

it('names a day whose totals differ from its transactions', async () => {
  const { issue } = await shop.member();
  expect(await auditDayTotals(server.db)).toEqual([]);
  await server.db
    .updateTable('dayTotals')
    .set({ entries: 999 })
    .where('shopId', '=', shop.id)
    .execute();
  expect(await auditDayTotals(server.db)).toContain(
    `shop ${shop.id}: the totals of ${shopDay(issue.createdAt)} differ from its transactions`,
  );
});
