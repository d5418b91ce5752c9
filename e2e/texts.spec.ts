import type { Page } from '@playwright/test';
import { startStandInGateway, type ReceivedText } from '../server/src/demo/sms-gateway';
import { expect, expectAccessible, inChinese, openAs, screenshot, test as base } from './support';
import type { TestServer } from './support/server';
import type { TestShop } from './support/shop';

const test = base.extend<{ gateway: { received: ReceivedText[]; status: number } }>({
  gateway: async ({ server }, provide) => {
    const gateway = { received: [] as ReceivedText[], status: 202 };
    const standIn = await startStandInGateway((text, answer) => {
      gateway.received.push(text);
      answer.status = gateway.status;
    });
    await server.restart({ SMS_GATEWAY_URL: standIn.url });
    await provide(gateway);
    await standIn.close();
  },
});

async function newCode(server: TestServer, fen: number) {
  const { stdout } = await server.command('sms-code', '--fen', String(fen));
  return stdout.trim().split('\n').at(-1)!;
}

const credit = async (server: TestServer, shop: TestShop, fen: number) =>
  shop.call('POST', '/messaging/topup', { code: await newCode(server, fen) });

async function newMember({ call }: TestShop) {
  const service = await call('POST', '/services', { name: '标准洗', priceFen: 3000 });
  const terms = { type: 'stored', name: '储值卡', priceFen: 30_000 };
  const product = await call('POST', '/card-products', terms);
  const vehicle = await call('POST', '/vehicles', { plate: '粤B12345', phone: '13800138000' });
  const { customerId } = vehicle;
  const sale = { customerId, productId: product.id, payment: { method: 'cash' } };
  const { card } = await call('POST', '/cards', sale);
  const wash = { vehicleId: vehicle.id, serviceId: service.id, allowRepeat: true };
  return {
    washRoute: `/wash?customerId=${customerId}&vehicleId=${vehicle.id}`,
    redeem: () => call('POST', `/cards/${card.id}/redeem`, wash),
  };
}

async function redeemOnScreen(page: Page, shop: TestShop) {
  await openAs(page, shop.token, (await newMember(shop)).washRoute);
  await page.getByRole('radio', { name: /标准洗/ }).click();
  await page.getByRole('button', { name: /Redeem/ }).click();
  await expect(page.getByText('Card charged')).toBeVisible();
}

const balance = (page: Page) => page.getByRole('group', { name: 'SMS balance' });

test('acceptance 7: at 3 fen the text is skipped, the balance stays and the owner is warned', async ({
  page,
  server,
  shop,
  gateway,
}) => {
  await credit(server, shop, 3);
  await redeemOnScreen(page, shop);
  await expect(page.getByText('Text skipped')).toBeVisible();

  await page.goto('/');
  const banner = page.getByRole('status').filter({ hasText: 'SMS balance is low' });
  await banner.getByRole('button', { name: 'Top up' }).click();
  await expect(balance(page)).toContainText('¥0.03');
  await expect(page.getByRole('article')).toContainText(/No charge.*Skipped.*balance was too low/);
  expect(gateway.received).toEqual([]);
  await expectAccessible(page);
  await screenshot(page, 'messaging-low');
});

test('acceptance 8: at 100 fen the text is sent and the balance becomes 95', async ({
  page,
  server,
  shop,
  gateway,
}) => {
  await credit(server, shop, 100);
  await redeemOnScreen(page, shop);

  await page.goto('/messaging');
  await expect(page.getByRole('article')).toContainText(/¥0\.05.*Sent/);
  await expect(balance(page)).toContainText(/¥0\.95.*19 texts left/);
  expect(gateway.received).toMatchObject([
    {
      to: expect.stringContaining('13800138000'),
      text: expect.stringContaining('粤B12345 标准洗，消费30.00元，余额270.00元。'),
    },
  ]);
});

test('the owner tops up, sends a skipped text again and reads the statement', async ({
  page,
  server,
  shop,
  gateway,
}) => {
  await (await newMember(shop)).redeem();
  await openAs(page, shop.token, '/messaging');
  await page.getByRole('button', { name: 'Top up' }).click();
  const code = page.getByRole('textbox', { name: 'Top-up code' });
  await code.fill('AAAA-BBBB');
  await code.press('Enter');
  await expect(page.getByText('That code is wrong, used or expired')).toBeVisible();
  await screenshot(page, 'messaging-code');
  await code.fill((await newCode(server, 5000)).toLowerCase().replaceAll('-', ' '));
  await code.press('Enter');
  await expect(balance(page)).toContainText('¥50.00');

  await page.getByRole('button', { name: 'Send again' }).click();
  await expect(page.getByRole('article').filter({ hasText: 'Sent' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send again' })).toBeHidden();
  expect(gateway.received).toHaveLength(1);
  await page.getByRole('radio', { name: 'Skipped' }).click();
  await expect(page.getByRole('article')).toHaveText([/Skipped/]);

  await page.getByRole('button', { name: /SMS statement/ }).click();
  await expect(page.getByRole('group', { name: 'Topped up' })).toContainText('+¥50.00');
  await expect(page.getByRole('group', { name: 'Texts' })).toContainText('-¥0.05');
  await expect(page.getByRole('group', { name: 'Balance', exact: true })).toContainText('¥49.95');
  await screenshot(page, 'messaging-statement');
});

test('staff with settings turn texts off, but cannot top up or sign', async ({ page, shop }) => {
  await openAs(page, (await shop.hire(['settings'])).token, '/messaging');
  const toggle = page.getByRole('switch', { name: /Usage texts/ });
  await toggle.click();
  await expect(toggle).not.toBeChecked();
  expect(await shop.call('GET', '/messaging')).toMatchObject({ smsEnabled: false });
  await expect(page.getByRole('button', { name: /Top up|Signature/ })).toHaveCount(0);
});

test.describe('in Chinese', () => {
  test.use(inChinese);

  test('a text carries the previewed signature, and a refused one is free', async ({
    page,
    server,
    shop,
    gateway,
  }) => {
    await credit(server, shop, 1000);
    const member = await newMember(shop);
    await openAs(page, shop.token, '/messaging');
    await page.getByRole('button', { name: /短信签名/ }).click();
    await page.getByRole('textbox', { name: '短信签名' }).fill('【示例洗车】');
    await expect(page.getByRole('group', { name: '会员收到的短信' })).toContainText('【示例洗车】');
    await screenshot(page, 'messaging-signature-zh');
    await page.getByRole('button', { name: '保存' }).click();
    await expect(page.getByRole('button', { name: /【示例洗车】/ })).toBeVisible();

    gateway.status = 403;
    await member.redeem();
    await page.reload();
    await expect(page.getByRole('article')).toContainText(/未扣费.*失败.*【示例洗车】.*拒绝发送/);
    await expect(page.getByRole('group', { name: '短信余额' })).toContainText('¥10.00');
    await screenshot(page, 'messaging-zh');
    await page.getByRole('button', { name: '重新发送' }).scrollIntoViewIfNeeded();
    await screenshot(page, 'messaging-log-zh');
  });
});
