import type { Page } from '@playwright/test';
import { expect, expectAccessible, inChinese, openAs, screenshot, test } from './support';
import { button, fill, pressInSheet } from './support/controls';
import { stockCounter } from './support/counter';
import { newAccount, type TestShop } from './support/shop';

const toggle = (page: Page, name: string) => page.getByRole('switch', { name: RegExp(`^${name}`) });

/** Coming back to the app makes it ask for its permissions without waiting for the next poll. */
const returnToApp = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

async function sellCard(shop: TestShop) {
  const { customerId, sellStored } = await stockCounter(shop);
  return { customerId, cardId: await sellStored(10_000) };
}

test('acceptance 9: without the refund permission, Refund is hidden and refused', async ({
  page,
  shop,
}) => {
  const { customerId, cardId } = await sellCard(shop);
  const washer = await shop.hire(['scan', 'redeem']);
  await openAs(page, washer.token, `/customers/${customerId}`);
  await expect(page.getByText('Stored card').first()).toBeVisible();
  await expect(button(page, 'Refund card')).toHaveCount(0);
  await expect(washer.call('POST', `/cards/${cardId}/refund`, { reason: 'Moved' })).rejects.toThrow(
    /403 .*No permission/,
  );
  expect(await shop.call('GET', `/cards/${cardId}`)).toMatchObject({ status: 'active' });

  await shop.call('PATCH', `/staff/${washer.staffId}`, { permissions: ['refund'] });
  await returnToApp(page);
  await expect(button(page, 'Refund card')).toBeVisible();
});

test('an invite leads from the owner to the first charge', async ({ page, shop, server }) => {
  const { cardId } = await sellCard(shop);
  const washer = await newAccount(server.url, 'Washer');
  await openAs(page, shop.token, '/staff');
  await button(page, 'Invite staff').click();
  await fill(page, { Email: washer.email });
  await expect(toggle(page, 'Refund')).not.toBeChecked();
  await expectAccessible(page);
  await screenshot(page, 'invite');
  await button(page, 'Create invite code').click();
  const code = await page.getByText(/^\d{3} \d{3}$/).innerText();
  await screenshot(page, 'invite-code');

  await openAs(page, washer.token);
  await page.getByRole('radio', { name: 'I was invited' }).click();
  await fill(page, { 'Invite code': code });
  await button(page, 'Join shop').click();
  await button(page, 'Scan Plate').click();
  await page.getByRole('textbox').fill('粤B12345');
  await page.getByRole('textbox').press('Enter');
  await button(page, 'Wash').click();
  await button(page, /Redeem/).click();
  await expect(page.getByRole('heading', { name: 'Card charged' })).toBeVisible();
  const { items } = await shop.call('GET', `/transactions?cardId=${cardId}`);
  expect(items[0]).toMatchObject({ kind: 'redeem', amountFen: 3000, staffName: 'Washer' });
});

test('the owner changes, disables and withdraws, and the log has it all', async ({
  page,
  shop,
}) => {
  const washer = await shop.hire(['scan', 'redeem']);
  await shop.call('POST', '/invites', { email: 'cashier@example.com', permissions: [] });
  await openAs(page, shop.token, '/staff');
  await button(page, /^Washer/).click();
  await page.getByRole('radio', { name: 'Cashier' }).click();
  await toggle(page, 'Refund').click();
  await button(page, 'Save').click();
  await expect(button(page, /^Washer/)).toContainText('Refund');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectAccessible(page);
  await screenshot(page, 'staff');

  await button(page, /^Washer/).click();
  await button(page, 'Disable').click();
  await pressInSheet(page, 'Disable');
  await expect(button(page, /^Washer/)).toContainText('Disabled');
  await expect(washer.call('GET', '/home')).rejects.toThrow('403');
  await button(page, /^Washer/).click();
  await pressInSheet(page, 'Enable');
  await button(page, /cashier@example.com/).click();
  await button(page, 'Withdraw invite').click();
  await pressInSheet(page, 'Withdraw invite');
  await expect(page.getByText('Waiting to join')).toBeHidden();

  await page.goto('/activity');
  await expect(page.getByText('Scan, Redeem → Scan, Redeem, Issue, Refund')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'activity');
  await button(page, /^Done by/).click();
  await page.getByRole('radio', { name: 'Washer' }).click();
  await expect(page.getByText('Permissions changed')).toBeHidden();
  await expect(page.getByText('Joined the shop')).toBeVisible();
});

test('an open app drops what its user may no longer see', async ({ page, shop }) => {
  const { customerId } = await sellCard(shop);
  const cashier = await shop.hire(['scan', 'customers']);
  const wholeNumber = page.getByText(/138 ?0013 ?8000/);
  await openAs(page, cashier.token, `/customers/${customerId}`);
  await expect(wholeNumber).toBeVisible();

  await shop.call('PATCH', `/staff/${cashier.staffId}`, { permissions: ['scan'] });
  await returnToApp(page);
  await expect(page.getByText('138****8000')).toBeVisible();
  await expect(wholeNumber).toHaveCount(0);

  await shop.call('PATCH', `/staff/${cashier.staffId}`, { active: false });
  await returnToApp(page);
  await expect(page.getByText('You no longer have access to the shop')).toBeVisible();
  await expect(page.getByText('Stored card')).toHaveCount(0);
});

test.describe('on a Chinese phone', () => {
  test.use(inChinese);

  test('the owner is told of a refund by staff', async ({ page, shop }) => {
    const { cardId } = await sellCard(shop);
    const manager = await shop.hire(['refund'], '店长');
    await openAs(page, shop.token);
    await expect(button(page, '消息')).toBeVisible();
    await manager.call('POST', `/cards/${cardId}/refund`, { reason: '客户搬家' });
    await expect(page.getByText('店长 退款 ¥100.00')).toBeVisible({ timeout: 45_000 });
    await screenshot(page, 'notice-zh');
    await button(page, '消息，1 条未读').click();
    await expect(button(page, /客户搬家/)).toContainText('未读');
    await screenshot(page, 'inbox-zh');
    await button(page, '全部标为已读').click();
    await expect(button(page, /客户搬家/)).not.toContainText('未读');

    await page.goto('/staff');
    await button(page, /^店长/).click();
    await expect(toggle(page, '退款')).toBeChecked();
    await screenshot(page, 'permissions-zh');
  });
});
