import { afterAll, afterEach, expect, it, vi } from 'vitest';
import { buyerAt } from '../../../test/buyer';
import { startTestServer } from '../../../test/server';
import { newStorefront } from '../../../test/storefront';
import { bindAccount } from '../../../test/wechat';
import { startStandInWeChat } from '../../demo/wechat';

const wechat = await startStandInWeChat();
const server = await startTestServer(wechat.env);
afterAll(() => Promise.all([server.close(), wechat.close()]));
afterEach(() => void vi.useRealTimers());
const newShop = () => newStorefront(wechat, server.url);

it('shows only what is on sale to customers, in Chinese unless English is preferred', async () => {
  const shop = await newShop();
  await shop.product({ name: 'Counter only', priceFen: 100 });
  await shop.product({ name: 'Paused', priceFen: 100, selfBuy: true, active: false });
  const buyer = await shop.buyer();
  const { html, headers } = await buyer.open();
  expect(html).toContain('Online card');
  expect(html).not.toMatch(/Counter only|Paused/);
  expect(headers.get('content-security-policy')).toContain("default-src 'none'");
  const languages = { '': 'zh-CN', '*': 'zh-CN', fr: 'zh-CN', 'zh-TW,en;q=0.9': 'zh-CN' };
  for (const [asked, given] of Object.entries({ ...languages, 'en-us,zh;q=0.5': 'en' })) {
    expect((await buyer.open(asked)).html, asked).toContain(`lang="${given}"`);
  }
});

it('reads a plate and phone as typed, and makes one order of a double submit', async () => {
  const shop = await newShop();
  const buyer = await shop.buyer();
  const typed = { productId: shop.onSale.id, plate: ' 粤ｂ·12345', phone: '+86 138-0013 8000' };
  const answers = await Promise.all([buyer.order(typed), buyer.order(typed)]);
  for (const { html } of answers) expect(html).toContain('Order placed');
  expect(await shop.orders()).toMatchObject([{ plate: '粤B12345', phone: '13800138000' }]);
});

it("keeps what was typed beside its errors, and everyone's text as text", async () => {
  const shop = await newShop();
  const odd = `"><b id='x'>&`;
  await shop.product({ name: odd, priceFen: 100, selfBuy: true });
  const buyer = await shop.buyer();
  const { status, html } = await buyer.order({ plate: odd, phone: 'a\0b' });
  expect(status).toBe(400);
  expect(html).not.toContain('<b id');
  expect(html).toContain('value="&quot;&gt;&lt;b id=&#39;x&#39;&gt;&amp;"');
  expect(html.match(/class="error"/g)).toHaveLength(3);
  for (const productId of [shop.products.stored.id, (await newShop()).onSale.id]) {
    expect((await buyer.order({ productId })).html).toContain('Choose one of the cards on sale');
  }
  expect(await shop.orders()).toEqual([]);
});

it("answers alike for a member's plate and an unknown one, and shows only one's own", async () => {
  const shop = await newShop();
  const { vehicle } = await shop.member(undefined, '13800138000');
  async function pageAfterOrdering(plate: string) {
    const { html } = await (await shop.buyer()).order({ productId: shop.onSale.id, plate });
    return html.replaceAll(plate, '').replace(/[\da-f-]{32,}|\d\d:\d\d/g, '');
  }
  expect(await pageAfterOrdering(vehicle.plate)).toBe(await pageAfterOrdering('沪A99999'));
  expect((await shop.call('GET', `/customers/${vehicle.customerId}`)).oaLinked).toBe(false);
});

it('limits open orders, and lets a customer withdraw only their own', async () => {
  const shop = await newShop();
  const [buyer, stranger] = [await shop.buyer(), await shop.buyer()];
  const order = (plate: string) => buyer.order({ productId: shop.onSale.id, plate });
  const answers = await Promise.all(['A1', 'A2', 'A3', 'A4', 'A5'].map(order));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 200, 409, 409]);
  const [{ id }] = await shop.orders();
  await stranger.withdraw(id);
  expect((await order('A6')).html).toContain('You can have 3 pending orders');
  await buyer.withdraw(id);
  expect(await shop.orders('?status=cancelled')).toMatchObject([{ id, closedByName: null }]);
  expect((await order('A6')).status).toBe(200);
});

it('takes no order for a read-only, unbound or rebound shop', async () => {
  const shop = await newShop();
  const buyer = await shop.buyer();
  const order = async () => (await buyer.order({ productId: shop.onSale.id })).status;
  const setPlan = (plan: 'expired' | 'active') =>
    server.db.updateTable('shops').set({ plan }).where('id', '=', shop.id).execute();
  await setPlan('expired');
  expect((await buyer.open()).html).toContain('not taking orders');
  expect(await order()).toBe(409);
  await setPlan('active');
  await shop.call('DELETE', '/official-account');
  expect(await order()).toBe(409);
  await bindAccount(wechat, shop);
  expect(await order()).toBe(401);
  expect(await shop.orders()).toEqual([]);
});

it('knows a visitor only by a code that their own browser set out for', async () => {
  const shop = await newShop();
  const [first, second] = [1, 2].map(() => buyerAt(server.url, shop.id, shop.account));
  const { next: authorize, headers } = await first!.step(first!.page);
  expect(authorize).toMatch(/snsapi_base&state=\w+#wechat_redirect$/);
  expect(headers.get('set-cookie')).toMatch(/HttpOnly; SameSite=Lax/);
  const back = (await first!.step(authorize!)).next!;
  expect((await second!.go(back)).status).toBe(401);
  await second!.step(second!.page);
  expect((await second!.go(back)).status).toBe(401);
  expect((await first!.go(back.replace(/code=[^&]+/, 'code=wrong'))).status).toBe(401);
  expect((await first!.go(back)).status).toBe(200);
  expect((await first!.go(back)).status).toBe(200);

  shop.account.trouble = -1;
  expect((await second!.open()).html).toContain('Open again');
});

it('refuses a form without its proof, and an altered, borrowed or expired cookie', async () => {
  const [shop, other] = [await newShop(), await newShop()];
  const buyer = await shop.buyer();
  const productId = shop.onSale.id;
  expect((await buyer.order({ productId, proof: '' })).status).toBe(401);
  const elsewhere = buyer.page.replace(shop.id, other.id);
  expect((await buyer.order({ productId: other.onSale.id }, elsewhere)).status).toBe(401);
  const cookie = buyer.cookies.get('visitor')!;
  for (const altered of [cookie.replace(buyer.openId, 'oSomeoneElse'), 'visitor=%', 'visitor=.']) {
    buyer.cookies.set('visitor', altered);
    expect((await buyer.order({ productId })).status).toBe(401);
  }
  buyer.cookies.set('visitor', cookie);
  vi.setSystemTime(Date.now() + 25 * 3_600_000);
  expect((await buyer.order({ productId })).html).toContain('This page has expired');
  expect([await shop.orders(), await other.orders()]).toEqual([[], []]);
});

it('leaves every JSON route refusing a form', async () => {
  const shop = await newShop();
  const { status } = await fetch(`${server.url}/api/services/${shop.service.id}`, {
    method: 'PATCH',
    headers: { authorization: `Bearer ${shop.token}` },
    body: new URLSearchParams({ name: 'Renamed' }),
  });
  expect(status).toBe(400);
});
