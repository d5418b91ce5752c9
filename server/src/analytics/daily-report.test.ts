import { afterAll, expect, test, vi } from 'vitest';
import { newCounter } from '../../test/counter';
import { startTestServer } from '../../test/server';
import { newShop } from '../../test/shop';
import { sendDailyReports } from './daily-report';

const server = await startTestServer();
afterAll(() => (vi.useRealTimers(), server.close()));

const setClock = (time: string) => vi.setSystemTime(`2031-03-${time}+08:00`);

/** Several runs race, as several servers' would. Gives the shop's reports, newest first. */
async function reportsAt(time: string, shop) {
  setClock(time);
  await Promise.all([1, 2, 3].map(() => sendDailyReports(server.db)));
  const { items } = await shop.call('GET', '/inbox');
  return items.filter(({ kind }) => kind === 'daily_report').map(({ data }) => data);
}

test("yesterday's figures arrive once a day, from the shop's time on, also after downtime", async () => {
  setClock('01T23:59:59');
  const shop = await newCounter(server.url);
  const { redeem, wash } = await shop.member();
  await shop.call('POST', redeem, wash);
  expect(await reportsAt('01T23:59:59', shop)).toEqual([]);
  setClock('02T00:00:00');
  await shop.member();

  expect(await reportsAt('02T07:59:59', shop)).toEqual([]);
  const first = { date: '2031-03-01', revenueFen: 10_000, washes: 1, newMembers: 1 };
  expect(await reportsAt('02T08:00:00', shop)).toEqual([first]);
  await shop.call('PATCH', '/daily-report', { time: '09:30' });
  expect(await reportsAt('02T09:30:00', shop)).toEqual([first]);
  expect(await reportsAt('03T09:29:00', shop)).toEqual([first]);
  expect(await reportsAt('06T22:00:00', shop)).toEqual([
    { date: '2031-03-05', revenueFen: 0, washes: 0, newMembers: 0 },
    first,
  ]);
});

test('none is sent while it is off, or for a day after the trial', async () => {
  setClock('01T12:00:00');
  const shop = await newShop(server.url);
  expect(await shop.call('PATCH', '/daily-report', { enabled: false })).toEqual({
    enabled: false,
    time: '08:00',
  });
  expect(await reportsAt('02T12:00:00', shop)).toEqual([]);
  await shop.call('PATCH', '/daily-report', { enabled: true });
  expect(await reportsAt('16T12:00:00', shop)).toMatchObject([{ date: '2031-03-15' }]);
  expect(await reportsAt('17T12:00:00', shop)).toHaveLength(1);
});
