import { addDays } from '@carwash/core/shop-time';
import { afterAll, expect, test, vi } from 'vitest';
import { newLinkingShop } from '../../test/notices';
import { startTestServer } from '../../test/server';
import { sendDailyReports } from '../analytics/daily-report';
import type { Db } from '../database/db';
import { startStandInWeChat } from '../demo/wechat';
import { queueReminders, queueRemindersIfDue } from './reminders';

const wechat = await startStandInWeChat();
const server = await startTestServer(wechat.env);
afterAll(() => (vi.useRealTimers(), server.close().finally(wechat.close)));

const dayOf = (days: number) => addDays('2031-03-01', days);
const setClock = (days: number, time: string) => vi.setSystemTime(`${dayOf(days)}T${time}+08:00`);

async function newShop() {
  setClock(0, '08:00');
  const shop = await newLinkingShop(wechat, server.url);
  let seen = 0;

  async function vehicleDue(item: string, days: number, member = shop.linkedMember) {
    const { vehicle } = await member();
    await shop.call('PATCH', `/vehicles/${vehicle.id}`, { [`${item}Due`]: dayOf(days) });
    return vehicle;
  }

  /** Several runs race, as several servers' would. Gives the plates of the new reminders. */
  async function remindedAt(
    days: number,
    time: string,
    run: (db: Db) => unknown = queueRemindersIfDue,
  ) {
    setClock(days, time);
    await Promise.all([1, 2, 3].map(() => run(server.db)));
    const log = await shop.log();
    const fresh = log.slice(0, log.length - seen).map(({ plate }) => plate);
    seen = log.length;
    return fresh.sort();
  }

  return { ...shop, vehicleDue, remindedAt };
}

test('reminders go at 09:00, at the lead days and at seven, each once', async () => {
  const shop = await newShop();
  await shop.call('PATCH', '/official-account', { reminderLeadDays: 10 });
  const { plate } = await shop.vehicleDue('insurance', 10);
  const nextDay = await shop.vehicleDue('inspection', 11);
  await shop.vehicleDue('inspection', 6);
  await shop.vehicleDue('inspection', 10, shop.member);
  await shop.call('DELETE', `/vehicles/${(await shop.vehicleDue('inspection', 10)).id}`);

  expect(await shop.remindedAt(0, '08:59:59')).toEqual([]);
  expect(await shop.remindedAt(0, '09:00')).toEqual([plate]);
  expect(await shop.remindedAt(0, '23:59', queueReminders)).toEqual([]);
  await shop.settlesAt(['sent']);
  expect(shop.account.notices[0].values).toEqual({
    car_number1: plate,
    thing2: '车辆保险',
    time3: '2031-03-11',
  });
  expect(await shop.remindedAt(1, '09:00')).toEqual([nextDay.plate]);
  await shop.call('PATCH', '/official-account', { reminderLeadDays: 9 });
  expect(await shop.remindedAt(2, '09:00')).toEqual([]);
  expect(await shop.remindedAt(3, '09:00')).toEqual([plate]);
});

test('missed days are caught up with one reminder each, unless the date has passed', async () => {
  const shop = await newShop();
  await shop.call('PATCH', '/official-account', { reminderLeadDays: 9 });
  await shop.vehicleDue('inspection', 10);
  const bothMissed = await shop.vehicleDue('inspection', 13);
  const leadMissed = await shop.vehicleDue('insurance', 20);
  expect(await shop.remindedAt(0, '09:00')).toEqual([]);
  expect(await shop.remindedAt(12, '03:00')).toEqual([]);
  expect(await shop.remindedAt(12, '15:00')).toEqual([bothMissed.plate, leadMissed.plate]);
  expect(await shop.remindedAt(13, '09:00')).toEqual([leadMissed.plate]);
});

test('one that the account could not send is tried once a day until it goes', async () => {
  const shop = await newShop();
  const { plate } = await shop.vehicleDue('inspection', 7);
  shop.account.trouble = 40164;
  expect(await shop.remindedAt(0, '09:00')).toEqual([plate]);
  await shop.settlesAt(['oa_address_not_listed']);
  expect(await shop.remindedAt(0, '12:00', queueReminders)).toEqual([]);
  shop.account.trouble = 45009;
  expect(await shop.remindedAt(1, '09:00')).toEqual([plate]);
  await shop.settlesAt(['oa_address_not_listed', 'oa_quota_spent']);

  shop.account.trouble = null;
  expect(await shop.remindedAt(4, '08:00', queueReminders)).toEqual([plate]);
  await shop.settlesAt(['oa_address_not_listed', 'oa_quota_spent', 'sent']);
  expect(await shop.remindedAt(5, '09:00')).toEqual([]);
  expect(shop.account.notices).toHaveLength(1);
});

test('one that the member refused, or that is for an old date, is not tried again', async () => {
  const shop = await newShop();
  await shop.vehicleDue('inspection', 7);
  const renewed = await shop.vehicleDue('insurance', 8);
  shop.account.trouble = 43004;
  await shop.remindedAt(0, '09:00');
  await shop.settlesAt(['oa_not_following']);
  shop.account.trouble = 40164;
  expect(await shop.remindedAt(1, '09:00')).toEqual([renewed.plate]);
  await shop.settlesAt(['oa_not_following', 'oa_address_not_listed']);
  await shop.call('PATCH', `/vehicles/${renewed.id}`, { insuranceDue: dayOf(20) });
  expect(await shop.remindedAt(2, '09:00')).toEqual([]);
});

test('an early run by command leaves the rest of the day to 09:00', async () => {
  const shop = await newShop();
  const early = await shop.vehicleDue('inspection', 30);
  expect(await shop.remindedAt(0, '08:10', queueReminders)).toEqual([early.plate]);
  const later = await shop.vehicleDue('inspection', 30);
  await shop.call('PATCH', `/vehicles/${early.id}`, { inspectionDue: dayOf(7) });
  expect(await shop.remindedAt(0, '09:00')).toEqual([later.plate]);
});

test('none goes after the trial, and none is spent while there is no template', async () => {
  const shop = await newShop();
  const { appId, templates } = shop.account;
  await shop.call('PUT', '/official-account', { appId, templates: {} });
  const { plate } = await shop.vehicleDue('inspection', 30);
  expect(await shop.remindedAt(0, '09:00')).toEqual([]);
  await shop.call('PUT', '/official-account', { appId, templates });
  expect(await shop.remindedAt(0, '10:00')).toEqual([plate]);
  expect(await shop.remindedAt(23, '09:00')).toEqual([]);
});

test('none goes for an abandoned shop', async () => {
  const shop = await newShop();
  const car = await shop.call('POST', '/vehicles', { plate: '粤B12345', insuranceDue: dayOf(30) });
  await shop.account.link(car.customerId);
  await shop.call('POST', '/shops/abandon');
  await queueReminders(server.db);
  const messages = server.db.selectFrom('messages').select('id').where('shopId', '=', shop.id);
  expect(await messages.execute()).toEqual([]);
});

test('the daily report also goes to an owner who has linked their WeChat', async () => {
  const [shop, unlinked] = [await newShop(), await newShop()];
  await shop.member();
  const { url } = await shop.call('POST', '/official-account/owner-link-code');
  await shop.account.scan('owner', url);
  await shop.remindedAt(1, '08:00', sendDailyReports);
  await shop.settlesAt(['sent']);
  expect(shop.account.notices).toMatchObject([
    {
      openId: 'owner',
      values: { time1: '2031-03-01', amount2: '100.00元', number3: '0', number4: '1' },
    },
  ]);
  expect(await unlinked.log()).toEqual([]);
});
