import type { Page } from '@playwright/test';
import { expect, screenshot, test } from './support';
import { bar, dropReplies, heading, line, stockCounter } from './support/counter';
import type { TestShop } from './support/shop';

async function atTheWash(page: Page, shop: TestShop) {
  const counter = await stockCounter(shop);
  const cardId = await counter.sellStored(10_000);
  await counter.open(page, 'wash');
  await expect(line(page, 'Balance after')).toContainText('¥70.00');
  return { ...counter, cardId };
}

test('acceptance 10: offline, nothing is charged or queued', async ({ page, shop, context }) => {
  const counter = await atTheWash(page, shop);
  await context.setOffline(true);
  await bar(page, 'Redeem').click();
  await expect(page.getByText('Offline – cannot charge cards')).toBeVisible();
  await screenshot(page, 'wash-offline');
  await context.setOffline(false);
  await page.reload();
  await expect(line(page, 'Balance after')).toContainText('¥70.00');
  expect(await counter.recorded('redeem')).toEqual([]);
});

test('after 30 seconds the result is unknown, and can be checked again', async ({ page, shop }) => {
  await page.clock.install();
  const counter = await atTheWash(page, shop);
  const { mend } = await dropReplies(page);
  await bar(page, 'Redeem').click();
  await expect(page.getByText('Checking…')).toBeVisible();
  await screenshot(page, 'wash-checking');
  await expect(line(page, 'Balance after')).toContainText('¥70.00');
  await page.clock.fastForward(31_000);
  await expect(page.getByText('The result is unknown')).toBeVisible();
  await expect(bar(page, 'Redeem')).toBeDisabled();
  await screenshot(page, 'wash-unknown');
  mend();
  await page.getByRole('button', { name: 'Check again' }).click();
  await expect(heading(page, 'Card charged')).toBeVisible();
  expect(await counter.recorded('redeem')).toHaveLength(1);
});

test('a double tap sends one request', async ({ page, shop }) => {
  await atTheWash(page, shop);
  const { keys, mend } = await dropReplies(page);
  mend();
  await bar(page, 'Redeem').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expect(heading(page, 'Card charged')).toBeVisible();
  expect(keys).toHaveLength(1);
});

test('a changed price is shown before it is charged', async ({ page, shop }) => {
  const counter = await atTheWash(page, shop);
  await shop.call('PATCH', `/services/${counter.serviceId}`, { priceFen: 3500 });
  await bar(page, 'Redeem').click();
  await expect(page.getByRole('alert')).toContainText('It is now ¥35.00');
  expect(await counter.recorded('redeem')).toEqual([]);
  await expect(bar(page, 'Redeem')).toContainText('¥35.00');
  await bar(page, 'Redeem').click();
  await expect(line(page, 'Balance')).toContainText('¥65.00');
});

test('a wash that another phone has just charged needs "Charge again"', async ({ page, shop }) => {
  const counter = await atTheWash(page, shop);
  await counter.redeem(counter.cardId);
  await bar(page, 'Redeem').click();
  await expect(page.getByText('Owner made the same charge')).toBeVisible();
  await screenshot(page, 'wash-repeat');
  expect(await counter.recorded('redeem')).toHaveLength(1);
  await page.getByRole('button', { name: 'Charge again' }).click();
  await expect(line(page, 'Balance')).toContainText('¥40.00');
});
