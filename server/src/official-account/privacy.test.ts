import { DAY_MS } from '@carwash/core/shop-time';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { newLinkingShop } from '../../test/notices';
import { startTestServer } from '../../test/server';
import { newShop } from '../../test/shop';
import { bindAccount } from '../../test/wechat';
import { sendDailyReports } from '../analytics/daily-report';
import { startStandInWeChat } from '../demo/wechat';
import { newOpenId } from '../demo/wechat/account';

const wechat = await startStandInWeChat();
const server = await startTestServer(wechat.env);
afterAll(() => server.close().finally(wechat.close));

it("the message log shows the daily report's takings only with `analytics`", async () => {
  const shop = await newLinkingShop(wechat, server.url);
  await shop.member();
  const { url } = await shop.call('POST', '/official-account/owner-link-code');
  await shop.account.scan(newOpenId(), url);
  await shop.call('PATCH', '/daily-report', { time: '00:00' });
  const readers = [await shop.hire(['settings']), await shop.hire(['settings', 'analytics'])];

  vi.setSystemTime(Date.now() + DAY_MS);
  onTestFinished(() => void vi.useRealTimers());
  await sendDailyReports(server.db);
  const logs = await Promise.all(readers.map(({ call }) => call('GET', '/messages')));
  expect(logs.map(({ items }) => items)).toMatchObject([
    [{ template: 'report', body: null }],
    [{ template: 'report', body: expect.stringContaining('营收100.00元') }],
  ]);
});

it("a code that would take over a member's notices is logged, and a first one is not", async () => {
  const shop = await newLinkingShop(wechat, server.url);
  const { vehicle } = await shop.linkedMember();
  const cashier = await shop.hire(['customers']);
  await cashier.call('POST', `/customers/${vehicle.customerId}/link-code`);
  const { items } = await shop.call('GET', '/activity');
  expect(items.filter(({ action }) => action === 'member_relinking')).toMatchObject([
    { staffId: cashier.staffId, subject: vehicle.plate },
  ]);
});

it('an abandoned shop keeps no secret, link, banner or file of its account', async () => {
  const shop = await newShop(server.url);
  const account = await bindAccount(wechat, shop);
  const verifyFile = { name: 'abandoned', text: 'abandoned' };
  await shop.call('PUT', '/official-account', { appId: account.appId, verifyFile });
  await account.link((await shop.call('POST', '/vehicles', { plate: '粤B12345' })).customerId);
  const banner = { shopId: shop.id, id: shop.id, jpeg: Buffer.from('picture') };
  await server.db.insertInto('oaBanners').values(banner).execute();

  await shop.call('POST', '/shops/abandon');
  for (const path of ['/MP_verify_abandoned.txt', `/api/public/shops/${shop.id}/banner`]) {
    expect((await fetch(server.url + path)).status, path).toBe(404);
  }
  const rowsOf = (table: 'officialAccounts' | 'customers') =>
    server.db.selectFrom(table).selectAll().where('shopId', '=', shop.id).execute();
  expect(await rowsOf('officialAccounts')).toEqual([]);
  expect(await rowsOf('customers')).toMatchObject([{ oaOpenId: null }]);
});
