import { expect, expectAccessible, inChinese, openAs, screenshot, test } from './support';
import { newAccount, type TestShop } from './support/shop';

async function sellCashWash({ call }: TestShop) {
  const service = await call('POST', '/services', { name: 'Standard wash', priceFen: 3550 });
  const vehicle = await call('POST', '/vehicles', { plate: '粤B12345' });
  const payment = { method: 'cash' };
  await call('POST', '/cash-washes', { vehicleId: vehicle.id, serviceId: service.id, payment });
}

test('acceptance 1: a new shop shows zero counts and 14 days of trial', async ({
  page,
  server,
}) => {
  await openAs(page, (await newAccount(server.url, 'Owner')).token);
  await page.getByLabel('Shop name').fill('Sample Car Wash');
  await page.getByLabel('City').fill('Shenzhen');
  await page.getByRole('button', { name: 'Create shop' }).click();

  await expect(page.getByRole('heading', { name: 'Sample Car Wash' })).toBeVisible();
  const figure = (name: string, value: string) =>
    expect(page.getByRole('group', { name }).getByText(value, { exact: true })).toBeVisible();
  await figure("Today's revenue", '¥0.00');
  await figure('Washes', '0');
  await figure('New members', '0');
  await expect(page.getByText('14 days left')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Scan Plate' })).toBeInViewport();
  await expectAccessible(page);
  await screenshot(page, 'home-new');
});

test("Home shows today's business, also after a restart", async ({ page, shop, server }) => {
  await sellCashWash(shop);
  await server.restart();
  await openAs(page, shop.token);
  await expect(page.getByRole('group', { name: "Today's revenue" })).toContainText('¥35.50');
  await expect(page.getByRole('group', { name: 'Washes' })).toContainText('1');
  await expect(page.getByRole('group', { name: 'New members' })).toContainText('1');
});

test('a washer sees their own takings and only what they may open', async ({ page, shop }) => {
  await sellCashWash(shop);
  await openAs(page, (await shop.hire(['scan', 'redeem'])).token);
  await expect(page.getByRole('group', { name: 'Your takings today' })).not.toContainText('35.50');
  await expect(page.getByRole('tab')).toHaveCount(2);
  await screenshot(page, 'home-washer');

  await page.getByRole('tab', { name: 'Shop' }).click();
  await expect(page.getByRole('button', { name: 'Language' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Services' })).toHaveCount(0);
  await page.goto('/services');
  await expect(page.getByText('No permission')).toBeVisible();
});

test('Home says when the connection goes, and when it is back', async ({ page, context, shop }) => {
  await openAs(page, shop.token);
  await expect(page.getByText('14 days left')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('Offline – cannot charge cards')).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText('Offline – cannot charge cards')).toBeHidden();
});

test('the app opens while the server cannot be reached', async ({ page, shop }) => {
  await openAs(page, shop.token);
  await expect(page.getByText('14 days left')).toBeVisible();
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Sample Car Wash' })).toBeVisible();
  await expect(page.getByText('Offline – cannot charge cards')).toBeVisible();
  await screenshot(page, 'home-offline');
  await page.unroute('**/api/**');
  await expect(page.getByText('14 days left')).toBeVisible();
});

test('after the trial, Home says so and a save is refused', async ({ page, shop, server }) => {
  await server.command('plan', 'expire', '--owner', shop.email);
  await openAs(page, shop.token);
  await expect(page.getByText('The trial has ended')).toBeVisible();

  await page.goto('/services');
  await page.getByRole('button', { name: 'Add service' }).click();
  await page.getByLabel('Name').fill('Standard wash');
  await page.getByLabel('Price').fill('30');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog').getByText('Data is read-only')).toBeVisible();
  await expect(page.getByLabel('Name')).toHaveValue('Standard wash');
  await screenshot(page, 'toast');
});

test('signing out forgets the shop and keeps the language', async ({ page, shop }) => {
  await openAs(page, shop.token, '/shop');
  await expect(page.getByRole('button', { name: 'Language' })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'shop');
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: '简体中文' }).click();
  await page.getByRole('button', { name: '退出登录' }).click();
  await page.getByRole('dialog').getByRole('button', { name: '退出登录' }).click();

  await expect(page).toHaveURL('/sign-in');
  const saved = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(saved).not.toMatch(new RegExp(`Sample Car Wash|${shop.token}`));
  await expect(shop.call('GET', '/me')).rejects.toThrow('401');
  await page.reload();
  await expect(page.locator('html')).toHaveAttribute('lang', 'zh-Hans');
});

test('a sign-in that was ended elsewhere returns to Sign in', async ({ page, shop }) => {
  await openAs(page, shop.token, '/shop');
  await expect(page.getByRole('button', { name: 'Services' })).toBeVisible();
  await shop.call('POST', '/auth/sign-out', { everywhere: true });
  await page.reload();
  await expect(page).toHaveURL('/sign-in');
});

test.describe('on a Chinese phone', () => {
  test.use(inChinese);

  test('Home and the Shop menu are in Chinese', async ({ page, shop }) => {
    await sellCashWash(shop);
    await openAs(page, shop.token);
    await expect(page.getByText('剩余 14 天')).toBeVisible();
    await screenshot(page, 'home-zh');
    await page.getByRole('tab', { name: '门店' }).click();
    await expect(page.getByRole('button', { name: '服务项目' })).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'shop-zh');
  });
});
