import type { Page } from '@playwright/test';
import { expect, expectAccessible, openAs, screenshot, test } from './support';
import { button, fill, pressInSheet } from './support/controls';
import { bar, dropReplies, heading, moneyCalls, stockCounter } from './support/counter';

for (const [name, { recorded, prepare, succeeded }] of Object.entries(moneyCalls)) {
  test(`${name}: a reply dropped after the commit is checked, and written once`, async ({
    page,
    shop,
  }) => {
    const counter = await stockCounter(shop);
    const confirm = await prepare(page, counter);
    const before = await counter.recorded(recorded);
    const { keys, mend } = await dropReplies(page);
    await confirm.click();
    await expect(page.getByText('Checking…')).toBeVisible();
    await expect(confirm).toBeDisabled();
    await expect.poll(() => keys.length).toBeGreaterThan(1);
    mend();
    await expect(page.getByText(succeeded, { exact: true })).toBeVisible();
    expect(new Set(keys).size).toBe(1);
    expect(await counter.recorded(recorded)).toHaveLength(before.length + 1);
  });
}

const question = (page: Page) => heading(page, 'Leave without the result?');

async function chargeUnanswered(page: Page, shop) {
  const counter = await stockCounter(shop);
  await counter.sellStored(10_000);
  await openAs(page, shop.token, `/customers/${counter.customerId}`);
  await page.getByRole('button', { name: /^\W*Wash$/ }).click();
  const { mend } = await dropReplies(page);
  await bar(page, 'Redeem').click();
  await expect(page.getByText('Checking…')).toBeVisible();
  return { ...counter, mend };
}

test('Back asks first while the result is unknown, and staying finds it', async ({
  page,
  shop,
}) => {
  const counter = await chargeUnanswered(page, shop);
  await button(page, 'Back').click();
  await expect(question(page)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'wash-leaving');
  await pressInSheet(page, 'Stay');

  for (let tries = 0; tries < 2; tries++) {
    await page.evaluate(() => history.back());
    await expect(question(page)).toBeVisible();
    await expect(page).toHaveURL(/\/wash/);
    await pressInSheet(page, 'Stay');
  }

  const warning = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await warning).dismiss();

  counter.mend();
  await expect(heading(page, 'Card charged')).toBeVisible();
  expect(await counter.recorded('redeem')).toHaveLength(1);
  await page.goBack();
  await expect(page).toHaveURL(/\/customers\//);
});

test('after leaving anyway, the same wash needs "Charge again"', async ({ page, shop }) => {
  const counter = await chargeUnanswered(page, shop);
  await page.evaluate(() => history.back());
  await expect(question(page)).toBeVisible();
  await expect(page).toHaveURL(/\/wash/);
  await pressInSheet(page, 'Leave anyway');
  await expect(page).toHaveURL(/\/customers\//);
  counter.mend();
  await page.getByRole('button', { name: /^\W*Wash$/ }).click();
  await bar(page, 'Redeem').click();
  await expect(heading(page, 'Already charged')).toBeVisible();
  expect(await counter.recorded('redeem')).toHaveLength(1);
});

test('closing a reversal that has no answer yet asks first', async ({ page, shop }) => {
  const confirm = await moneyCalls.reversal.prepare(page, await stockCounter(shop));
  const { mend } = await dropReplies(page);
  await confirm.click();
  await expect(page.getByText('Checking…')).toBeVisible();
  await pressInSheet(page, 'Close');
  await expect(question(page)).toBeVisible();
  mend();
  await expect(page.getByText('Reversal recorded')).toBeVisible();
});

test("the browser's Back does not drop typed text without a question", async ({ page, shop }) => {
  await openAs(page, shop.token, '/shop');
  await page.getByRole('button', { name: 'Services' }).click();
  await page.getByRole('button', { name: 'Add service' }).click();
  await fill(page, { Name: 'Wax' });
  await page.evaluate(() => history.back());
  await pressInSheet(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Wax');
  await expect(page).toHaveURL('/services');
});
