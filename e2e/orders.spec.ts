import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { startStandInWeChat, type StandInWeChat } from '../server/src/demo/wechat';
import { newOpenId } from '../server/src/demo/wechat/account';
import { newStorefront } from '../server/test/storefront';
import { expect, inChinese, inspect, openAs, test } from './support';
import { bar, heading } from './support/counter';

let wechat: StandInWeChat;
test.beforeAll(async ({ server }) => {
  wechat = await startStandInWeChat();
  await server.restart(wechat.env);
});
test.afterAll(() => wechat.close());

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const shown = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true })).toBeVisible();

/** A storefront with a banner and two cards to choose from. */
async function openStorefront(url: string) {
  const shop = await newStorefront(wechat, url);
  const pass = { type: 'count', uses: 10, serviceId: shop.service.id, validDays: 365 };
  await shop.product({ name: '十次卡', priceFen: 25_000, selfBuy: true, ...pass });
  const create = { width: 900, height: 300, channels: 3, background: '#075985' } as const;
  const body = new FormData();
  body.set('photo', new Blob([await sharp({ create }).png().toBuffer()]), 'banner.png');
  const headers = { authorization: `Bearer ${shop.token}` };
  await fetch(`${url}/api/official-account/banner`, { method: 'PUT', headers, body });
  shop.account.followers.add(shop.account.visitor);
  return { ...shop, page: `/api/public/shops/${shop.id}/buy` };
}

test('a customer orders, two phones confirm at once, and the one card sends a notice', async ({
  page,
  context,
  server,
}) => {
  test.slow();
  const shop = await openStorefront(server.url);
  const blocked: string[] = [];
  page.on(
    'console',
    (line) => line.text().includes('Security Policy') && blocked.push(line.text()),
  );
  await page.goto(shop.page);
  await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 900);
  await expect(button(page, 'Place order')).toHaveCSS('background-color', 'rgb(200, 240, 0)');
  await page.getByRole('radio', { name: /Online card/ }).check();
  await page.getByLabel('Plate').fill('粤b·12345');
  await page.getByLabel('Phone').fill('138');
  expect(blocked).toEqual([]);
  await inspect(page, 'buy');
  await button(page, 'Place order').click();
  await expect(page.getByLabel('Phone')).toHaveAccessibleDescription(/Enter a phone number/);
  await expect(page.getByLabel('Plate')).toHaveValue('粤b·12345');
  await inspect(page, 'buy-error');
  await page.getByLabel('Phone').fill('138 0013 8000');
  await button(page, 'Place order').dblclick();
  await expect(page.getByRole('article')).toContainText(/Online card\s+Pending/);
  await inspect(page, 'buy-placed');

  const phones = [await context.newPage(), await context.newPage()];
  let arrivals = 0;
  let release: () => void;
  const bothSent = new Promise<void>((resolve) => (release = resolve));
  for (const phone of phones) {
    await openAs(phone, shop.token);
    await shown(phone, '1 order is waiting for payment');
    await inspect(phone, 'orders-home');
    await button(phone, 'View orders').click();
    await expect(button(phone, /粤B12345/)).toBeVisible();
    await inspect(phone, 'orders');
    await button(phone, /粤B12345/).click();
    await shown(phone, 'A new customer');
    await inspect(phone, 'order');
    await phone.route('**/confirm', async (route) => {
      if (++arrivals === phones.length) release();
      await bothSent;
      await route.continue();
    });
  }
  await Promise.all(phones.map((phone) => bar(phone, 'Confirm').click()));
  for (const phone of phones) await shown(phone, /^Card issued$|already been confirmed/);
  if (phones[1]!.url().includes('/done')) phones.reverse();
  const [winner, loser] = phones as [Page, Page];
  await shown(loser, 'This phone recorded nothing');
  await expect(button(loser, 'View member')).toBeVisible();
  await inspect(loser, 'order-forestalled');
  expect((await shop.call('GET', '/customers')).items).toMatchObject([{ cardCount: 1 }]);

  await button(winner, 'Wash now').click();
  await bar(winner, 'Redeem').click();
  await expect(heading(winner, 'Card charged')).toBeVisible();
  await expect
    .poll(() => shop.account.notices)
    .toMatchObject([{ openId: shop.account.visitor, values: { car_number1: '粤B12345' } }]);
  await button(winner, 'View member').click();
  await expect(winner).toHaveURL(/\/customers\//);
  await page.reload();
  await expect(page.getByRole('article')).toContainText('Card issued');
});

test('staff see a changed price, whose record it is, and a product that is gone', async ({
  page,
  server,
}) => {
  const shop = await newStorefront(wechat, server.url);
  await shop.call('POST', '/vehicles', { plate: '粤B66666', name: 'Holder', phone: '13900139000' });
  const [gone, repriced] = [await shop.ordered(), await shop.ordered({ plate: '粤B66666' })];
  const product = `/card-products/${shop.onSale.id}`;
  await openAs(page, (await shop.hire(['issue'])).token, repriced.route);
  await shown(page, '139****9000');
  await inspect(page, 'order-unrecognised');
  await page.setViewportSize({ width: 360, height: 640 });
  await expect(page.getByText('Check who is paying')).toBeInViewport({ ratio: 1 });
  await shop.call('PATCH', product, { priceFen: 60_000 });
  await bar(page, 'Confirm').click();
  await shown(page, 'Ordered at ¥500.00, and now ¥600.00');
  await inspect(page, 'order-repriced');
  await bar(page, 'Confirm').click();
  await expect(heading(page, 'Card issued')).toBeVisible();
  expect((await shop.call('GET', '/home')).revenueFen).toBe(60_000);

  await shop.call('PATCH', product, { active: false });
  await page.goto('/shop');
  await button(page, /^Orders/).click();
  await button(page, /No longer on sale/).click();
  await shown(page, 'put the product back on sale');
  await expect(bar(page, 'Confirm')).toHaveCount(0);
  await inspect(page, 'order-gone');
  await button(page, 'Cancel order').click();
  await inspect(page, 'order-cancelling');
  await button(page, 'Yes, close the order').click();
  await shown(page, /Cancelled by Washer/);
  await inspect(page, 'order-cancelled');
  expect((await gone.visitor.open()).html).toContain('Cancelled');
});

test('a broadcast is scheduled on shop time and cancelled, and another is sent', async ({
  page,
  server,
}) => {
  const shop = await newStorefront(wechat, server.url);
  for (const [name, id] of [
    ['Regulars', await shop.group(newOpenId(), newOpenId(), null)],
    ['Fleet', await shop.group(newOpenId())],
  ]) {
    await shop.call('PATCH', `/groups/${id}`, { name });
  }
  await openAs(page, (await shop.hire(['settings'])).token, '/official-account');
  await button(page, /^Broadcasts/).click();
  await shown(page, 'No broadcasts yet');
  await inspect(page, 'no-broadcasts');
  await button(page, 'New broadcast').click();
  await page.getByRole('checkbox', { name: 'Fleet' }).click();
  await shown(page, 'WeChat needs at least two recipients');
  await page.getByLabel('Message').fill('Closed for the holiday');
  await page.getByLabel('Date').fill('2020-01-01');
  await page.getByLabel('Time').fill('9：30');
  await button(page, 'Schedule').click();
  await shown(page, 'Choose a time in the future');
  await page.getByLabel('Date').fill('2099-02-01');
  await button(page, 'Schedule').click();
  const fleet = page.getByRole('article', { name: 'Fleet' });
  await expect(fleet).toContainText('1 Feb 2099 09:30');
  const { items } = await shop.call('GET', '/broadcasts');
  expect(items).toMatchObject([{ sendAt: '2099-02-01T01:30:00.000Z' }]);

  await button(page, 'New broadcast').click();
  await page.getByRole('checkbox', { name: 'Regulars' }).click();
  await shown(page, 'Linked to WeChat: 2 of 3');
  await page.getByLabel('Message').fill('Half price this weekend');
  await inspect(page, 'broadcast-form');
  await page.getByRole('radio', { name: 'Now' }).click();
  await button(page, 'Send now').click();
  await expect(page.getByText('Delivered to 2 of 2')).toBeVisible({ timeout: 30_000 });
  await inspect(page, 'broadcasts');
  await button(page, 'Cancel broadcast').click();
  await inspect(page, 'broadcast-cancelling');
  await button(page, 'Yes, do not send it').click();
  await expect(fleet).toContainText('Cancelled');
  expect(shop.account.massSends).toMatchObject([{ content: 'Half price this weekend' }]);
});

test.describe('in Chinese', () => {
  test.use(inChinese);

  test('a customer withdraws an order, and a group of one is told why', async ({
    page,
    server,
  }) => {
    const shop = await openStorefront(server.url);
    const groupIds = [await shop.group(newOpenId())];
    await shop.call('POST', '/broadcasts', { groupIds, content: '本周末洗车半价，欢迎到店。' });
    await page.goto(shop.page);
    await page.getByRole('radio', { name: /十次卡/ }).check();
    await page.getByLabel('车牌号').fill('粤BD12345');
    await page.getByLabel('手机号').fill('13800138000');
    await inspect(page, 'zh-buy');
    await button(page, '提交订单').click();
    await shown(page, '订单已提交');
    await inspect(page, 'zh-buy-placed');
    await button(page, '取消订单').click();
    await expect(page.getByRole('article')).toContainText('已取消');

    await shop.ordered();
    await shop.call('PATCH', `/card-products/${shop.onSale.id}`, { priceFen: 60_000 });
    await openAs(page, shop.token, '/orders');
    await shown(page, '价格已变动');
    await inspect(page, 'zh-orders');
    await page.getByRole('radio', { name: '已取消' }).click();
    await shown(page, /客户于.*自行取消/);
    await inspect(page, 'zh-orders-cancelled');
    await page.getByRole('radio', { name: '待付款' }).click();
    await button(page, /价格已变动/).click();
    await shown(page, '开卡给');
    await inspect(page, 'zh-order');
    await page.goto('/official-account/broadcasts');
    await expect(page.getByText('只有一位会员已绑定')).toBeVisible({ timeout: 30_000 });
    await inspect(page, 'zh-broadcasts');
    await button(page, '新建群发').click();
    await page.getByRole('checkbox').click();
    await shown(page, '共 1 位会员');
    await inspect(page, 'zh-broadcast-form');
  });
});
