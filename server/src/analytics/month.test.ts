import { afterAll, expect, test, vi } from 'vitest';
import { cash, newCounter } from '../../test/counter';
import { startTestServer } from '../../test/server';

const server = await startTestServer();
afterAll(() => (vi.useRealTimers(), server.close()));

const dates = Array.from({ length: 31 }, (_, at) => `2031-03-${String(at + 1).padStart(2, '0')}`);
const tradingDates = dates.filter((_, at) => at % 7 !== 3);
const setClock = (date: string, time: string) => vi.setSystemTime(`${date}T${time}+08:00`);

test('the tabs, Home and the day summary agree with a month summed independently', async () => {
  setClock('2031-02-28', '23:59:59');
  const shop = await newCounter(server.url);
  await server.db.updateTable('shops').set({ plan: 'active' }).execute();
  const owner = { call: shop.call, staffId: (await shop.call('GET', '/me')).staff.id };
  const cashier = await shop.hire(['scan', 'redeem', 'issue', 'refund'], 'Cashier');
  const idle = await shop.hire([], 'Idle');
  await shop.member();
  // Its card lapses within the month, and nothing touches it again.
  await shop.member(shop.products.bonus.id);
  const rival = await newCounter(server.url);

  // Kept from the prices of the counter, never from the server's answers.
  const book = [];
  const sum = (figure: string, only = {}) =>
    book
      .filter((line) => Object.entries(only).every(([field, value]) => line[field] === value))
      .reduce((soFar, line) => soFar + (line[figure] ?? 0), 0);
  let undoTomorrow;
  let active = 1;

  for (const [at, date] of tradingDates.entries()) {
    const [seller, other] = at % 3 ? [cashier, owner] : [owner, cashier];
    const note = (line: object) => book.push({ date, staffId: seller.staffId, ...line });

    setClock(date, '00:00:00');
    if (undoTomorrow) {
      await owner.call('POST', `/transactions/${undoTomorrow.id}/reverse`, { note: 'Mistake' });
      note(undoTomorrow.line);
    }
    if (at === 1) await rival.member();
    if (at % 2) setClock(date, '23:59:59');
    const car = await seller.call('POST', '/vehicles', { plate: `粤A${20_000 + at}` });
    const sale = { productId: shop.products.stored.id, payment: cash, allowRepeat: true };
    const { card } = await seller.call('POST', '/cards', { ...sale, customerId: car.customerId });
    note({ newMembers: 1, issued: 1, issueFen: 10_000, incomeFen: 10_000 });

    setClock(date, '23:59:59');
    const wash = { vehicleId: car.id, serviceId: shop.service.id, allowRepeat: true };
    const deeds = [
      [`/cards/${card.id}/redeem`, wash, { used: 1, washes: 1 }],
      [
        '/cash-washes',
        { ...wash, payment: { method: 'qr' } },
        { washes: 1, cashWashFen: 3000, incomeFen: 3000 },
      ],
      [`/cards/${card.id}/topup`, sale, { topupFen: 10_000, incomeFen: 10_000 }],
    ] as const;
    undoTomorrow = undefined;
    for (const [which, [path, body, line]] of deeds.entries()) {
      const { transaction } = await seller.call('POST', path, body);
      note(line);
      if (which !== at % 4) continue;
      const turned = Object.entries(line).map(([figure, value]) => [figure, -value]);
      undoTomorrow = {
        id: transaction.id,
        line: { ...Object.fromEntries(turned), staffId: seller.staffId },
      };
    }
    if (undoTomorrow) active += 1;
    else {
      await other.call('POST', `/cards/${card.id}/refund`, { reason: 'Moving away' });
      note({ staffId: other.staffId, refundFen: 17_000, incomeFen: -17_000 });
    }
    await shop.call('POST', '/expenses', { category: 'Soap', amountFen: 101 + at, date });
    note({ expenseFen: 101 + at });

    expect(await shop.call('GET', '/home')).toMatchObject({
      revenueFen: sum('incomeFen', { date }),
      washes: sum('washes', { date }),
      newMembers: 1,
    });
  }

  setClock('2031-04-01', '00:00:00');
  await shop.member();
  const tab = (name: string) =>
    shop.call('GET', `/analytics/${name}?from=2031-03-01&to=2031-03-31`);
  const sums = (figures: string[], only = {}) =>
    Object.fromEntries(figures.map((figure) => [figure, sum(figure, only)]));
  const days = (...figures: string[]) =>
    dates.map((date) => ({ date, ...sums(figures, { date }) }));

  expect(await tab('income')).toEqual({
    ...sums(['incomeFen', 'expenseFen', 'issueFen', 'topupFen', 'cashWashFen', 'refundFen']),
    days: days('incomeFen', 'expenseFen'),
  });
  expect(await tab('cards')).toEqual({
    ...sums(['issued', 'used']),
    active: active + 1,
    days: days('issued', 'used'),
  });
  expect(await tab('customers')).toEqual({
    newMembers: tradingDates.length,
    totalMembers: 2 + tradingDates.length,
    days: days('newMembers').map((day) => ({
      ...day,
      totalMembers: 2 + tradingDates.filter((date) => date <= day.date).length,
    })),
  });
  const { staff } = await tab('staff');
  expect(staff).toHaveLength(3);
  for (const { staffId } of [owner, cashier, idle]) {
    expect(staff.find((row) => row.staffId === staffId)).toMatchObject({
      redemptions: sum('used', { staffId }),
      issues: sum('issued', { staffId }),
      revenueFen: sum('incomeFen', { staffId }),
    });
  }
  for (const date of dates) {
    const summary = await shop.call('GET', `/day-summary?date=${date}`);
    expect(summary.incomeFen, date).toBe(sum('incomeFen', { date }));
  }
});

test('a range may be five years, and no longer or backwards', async () => {
  const shop = await newCounter(server.url);
  const ask = (to: string) => shop.send('GET', `/analytics/income?from=2026-01-01&to=${to}`);
  expect((await ask('2030-12-31')).body.days).toHaveLength(1826);
  for (const [to, code] of [
    ['2031-01-02', 'range_too_long'],
    ['2025-12-31', 'range_reversed'],
    ['2026-02-30', 'bad_date'],
  ]) {
    expect(await ask(to)).toMatchObject({ status: 400, body: { fields: { to: { code } } } });
  }
});
