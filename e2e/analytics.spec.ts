import { expect, expectAccessible, inChinese, openAs, screenshot, test } from './support';
import { button, fill } from './support/controls';
import { line, stockCounter } from './support/counter';
import type { TestShop } from './support/shop';

const daysAgo = (days: number) =>
  new Date(Date.now() + (8 - days * 24) * 3_600_000).toISOString().slice(0, 10);

const chosenBar = (page) => line(page, 'Income').getByRole('status');

/** One ¥500 card, washed with twice, and expenses 2 and 20 days ago. */
async function trade(shop: TestShop) {
  const counter = await stockCounter(shop);
  const cardId = await counter.sellStored(50_000);
  await counter.redeem(cardId);
  await counter.redeem(cardId);
  await shop.call('POST', '/expenses', { category: 'Soap', amountFen: 12_050, date: daysAgo(2) });
  await shop.call('POST', '/expenses', { category: 'Rent', amountFen: 80_000, date: daysAgo(20) });
}

test('the four subjects show the figures of the chosen range', async ({ page, shop }) => {
  const choose = (name: string) => page.getByRole('radio', { name }).click();
  await trade(shop);
  await shop.hire(['scan', 'redeem'], 'Washer');
  await openAs(page, shop.token);
  await page.getByRole('tab', { name: 'Analytics' }).click();
  await expect(line(page, 'Income')).toContainText('¥500.00');
  await expect(line(page, 'Net income')).toContainText('¥379.50');
  await expectAccessible(page);
  await screenshot(page, 'analytics-income');

  await choose('30 days');
  await expect(line(page, 'Net income')).toContainText('-¥420.50');
  await choose('Customers');
  await expect(line(page, 'New members')).toContainText('Members at the end: 1');
  await screenshot(page, 'analytics-customers');
  await choose('Cards');
  await expect(line(page, 'Cards issued')).toContainText('1');
  await expect(line(page, 'Card washes')).toContainText('2');
  await expect(line(page, 'Cards active now')).toContainText('1');
  await screenshot(page, 'analytics-cards');
  await choose('Staff');
  await expect(page.getByText('Redemptions 2 Cards issued 1')).toBeVisible();
  await screenshot(page, 'analytics-staff');
});

test("a tap on a chart gives that day's figures", async ({ page, shop }) => {
  await trade(shop);
  await openAs(page, shop.token, '/analytics');
  await expect(chosenBar(page)).toContainText('Income ¥500.00Expenses ¥0.00');
  const chart = page.getByRole('img', { name: 'Income, Expenses' });
  const { width } = (await chart.boundingBox())!;
  await chart.click({ position: { x: 0.69 * width, y: 60 } });
  await expect(chosenBar(page)).toContainText('Income ¥0.00Expenses ¥120.50');
});

test("a range's expenses are the ones that its total counts", async ({ page, shop }) => {
  await trade(shop);
  await openAs(page, shop.token, '/analytics');
  await button(page, /Expenses.*¥120\.50/).click();
  await expect(button(page, /Soap/)).toBeVisible();
  await expect(button(page, /Rent/)).toBeHidden();
  await screenshot(page, 'expenses-in-range');

  await button(page, 'Add expense').click();
  await fill(page, { Category: 'Water', Amount: '9', Date: daysAgo(40) });
  await button(page, 'Save').click();
  await expect(button(page, /Water/)).toBeVisible();
  await expect(button(page, /Rent/)).toBeVisible();
});

test('a custom range is grouped when long and refused when too long', async ({ page, shop }) => {
  await trade(shop);
  await openAs(page, shop.token, '/analytics');
  await page.getByRole('radio', { name: 'Custom', exact: true }).click();
  await page.getByLabel('From', { exact: true }).fill(daysAgo(364));
  await expect(chosenBar(page)).toContainText(/\d{4} – \d+ \w+ \d{4}Income ¥500\.00/);
  await screenshot(page, 'analytics-year');
  await page.getByLabel('To', { exact: true }).fill(daysAgo(10));
  await expect(line(page, 'Net income')).toContainText('-¥800.00');
  await page.getByLabel('From', { exact: true }).fill(daysAgo(2200));
  await expect(page.getByText(/5 years/)).toBeVisible();
  await expect(line(page, 'Net income')).toHaveCount(0);
});

test('an expense is added, edited and deleted, and the totals follow', async ({ page, shop }) => {
  const press = (name: string | RegExp) => button(page, name).click();
  await openAs(page, shop.token, '/analytics');
  await press(/Expenses/);
  await press('Add expense');
  await page.getByLabel('Category').fill('Water');
  await page.getByLabel('Amount').fill('88.8');
  await screenshot(page, 'expense-form');
  await press('Save');
  await press(/Water.*¥88\.80/);
  await page.getByLabel('Amount').fill('90');
  await press('Save');
  await expect(page.getByRole('button', { name: /Water.*¥90\.00/ })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'expenses');
  await press('Back');
  await expect(line(page, 'Net income')).toContainText('-¥90.00');

  await press(/Expenses/);
  await press(/Water/);
  await press('Delete expense');
  await press('Delete');
  await expect(page.getByText('Nothing in this range').last()).toBeVisible();
  await press('Show all');
  await expect(page.getByText('No expenses yet')).toBeVisible();
});

test('the daily report is given a time and turned off', async ({ page, shop }) => {
  await openAs(page, shop.token, '/daily-report');
  await page.getByRole('button', { name: /08:00/ }).click();
  await page.getByRole('textbox', { name: 'Time' }).fill('7：30');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /07:30/ })).toBeVisible();
  await screenshot(page, 'daily-report');
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).not.toBeChecked();
  expect(await shop.call('GET', '/daily-report')).toEqual({ enabled: false, time: '07:30' });
});

test('a washer can open none of these screens', async ({ page, shop }) => {
  const { token } = await shop.hire(['scan', 'redeem']);
  for (const route of ['/analytics', '/expenses', '/daily-report']) {
    await openAs(page, token, route);
    await expect(page.getByText('No permission')).toBeVisible();
  }
});

test.describe('in Chinese', () => {
  test.use(inChinese);

  test('a day of refunds is drawn below zero', async ({ page, shop }) => {
    await trade(shop);
    const figures = await shop.call('GET', `/analytics/income?from=${daysAgo(6)}&to=${daysAgo(0)}`);
    figures.days[1].incomeFen = -25_000;
    await page.route('**/analytics/income*', (route) => route.fulfill({ json: figures }));
    await openAs(page, shop.token, '/analytics');
    await expect(line(page, '收入').getByLabel('支出')).toContainText('-400');
    await expect(line(page, '结余')).toContainText('¥379.50');
    await screenshot(page, 'analytics-zh');
  });
});
