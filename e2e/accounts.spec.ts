import { randomUUID } from 'node:crypto';
import { expect, expectAccessible, inChinese, openAs, screenshot, test } from './support';
import { button, fill, pressInSheet } from './support/controls';
import { caller, PASSWORD } from './support/shop';

test('someone new signs up, opens a shop by mistake and abandons it', async ({ page }) => {
  await page.goto('/');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'sign-in');
  await page.getByRole('radio', { name: 'New account' }).click();
  await fill(page, { Email: `${randomUUID()}@example.com`, Password: PASSWORD });
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText('Required');
  await fill(page, { 'Your name': 'Owner' });
  await button(page, 'Create account').click();

  await fill(page, { 'Shop name': 'Sample Car Wash', City: 'Shenzhen' });
  await expectAccessible(page);
  await screenshot(page, 'welcome');
  await button(page, 'Create shop').click();
  await page.getByRole('tab', { name: 'Shop' }).click();
  await button(page, /^Account/).click();
  await screenshot(page, 'account');
  await button(page, 'Abandon shop').click();
  await pressInSheet(page, 'Abandon shop');
  await expect(button(page, 'Create shop')).toBeVisible();
});

test('a forgotten password is reset with a code from the operator', async ({
  page,
  shop,
  server,
}) => {
  await page.goto('/');
  await fill(page, { Email: ` ${shop.email.toUpperCase()} `, Password: 'not-the-password' });
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText('Wrong email or password');
  await button(page, 'Forgot your password?').click();
  await button(page, 'Send me a code').click();
  await expect(page.getByText('This server cannot send email')).toBeVisible();
  await screenshot(page, 'reset');

  const { stdout } = await server.command('reset-password', '--email', shop.email);
  const code = stdout.trim().split('\n').at(-1)!;
  await fill(page, { 'Reset code': code, 'New password': 'another-password' });
  await button(page, 'Save and sign in').click();
  await expect(page.getByRole('heading', { name: 'Sample Car Wash' })).toBeVisible();
});

test('a password is changed, and every phone is signed out', async ({ page, shop, server }) => {
  await openAs(page, shop.token, '/account');
  await button(page, /^Change password/).click();
  await fill(page, { 'Current password': 'not-the-password', 'New password': 'another-password' });
  await button(page, 'Save').click();
  await expect(page.getByLabel('Current password')).toHaveAttribute('aria-invalid', 'true');
  await fill(page, { 'Current password': PASSWORD });
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const credentials = { email: shop.email, password: 'another-password' };
  const otherPhone = await caller(server.url)('POST', '/auth/sign-in', credentials);
  await button(page, 'Sign out everywhere').click();
  await pressInSheet(page, 'Sign out everywhere');
  await fill(page, { Email: credentials.email, Password: credentials.password });
  await expect(caller(server.url, otherPhone.token)('GET', '/me')).rejects.toThrow('401');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'Sample Car Wash' })).toBeVisible();
});

test('a server address is kept only if a server answers there', async ({ page, server }) => {
  await page.goto('/');
  await button(page, /^Server/).click();
  await page.route('**/elsewhere/**', (route) => route.abort());
  await fill(page, { 'Server address': `${server.url}/elsewhere` });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('No server answers there');
  await fill(page, { 'Server address': `${server.url}/` });
  await button(page, 'Save').click();
  await expect(button(page, `Server ${server.url}`)).toBeVisible();
});

test.describe('on a Chinese phone', () => {
  test.use(inChinese);

  test('staff sign in, leave the shop and are asked for a code', async ({ page, shop }) => {
    const washer = await shop.hire(['scan', 'redeem'], '洗车工');
    await page.goto('/');
    await fill(page, { 邮箱: washer.email, 密码: PASSWORD });
    await screenshot(page, 'sign-in-zh');
    await button(page, '登录').click();
    await page.getByRole('tab', { name: '门店' }).click();
    await button(page, /^账号/).click();
    await button(page, '离开门店').click();
    await pressInSheet(page, '离开门店');
    await page.getByRole('radio', { name: '我有邀请码' }).click();
    await fill(page, { 邀请码: '１２３４５６' });
    await button(page, '加入门店').click();
    await expect(page.getByRole('alert')).toContainText('过期');
    await screenshot(page, 'welcome-zh');
  });
});
