import type { Page } from '@playwright/test';
import { expect, expectAccessible, inChinese, openAs, screenshot, test } from './support';
import { button, fill } from './support/controls';

async function save(page: Page, fields: Record<string, string>) {
  await fill(page, fields);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

const problemBeside = (page: Page, name: string) =>
  page.getByRole('textbox', { name }).locator('../..').getByRole('alert');

test('a new shop is led from a service to a card product to its first card', async ({
  page,
  shop,
}) => {
  await openAs(page, shop.token);
  await button(page, /Add a wash service/).click();
  await expect(page.getByText('No services yet')).toBeVisible();
  await screenshot(page, 'services-empty');
  await button(page, 'Add service').click();
  await save(page, { Name: 'Standard wash', Price: '30' });
  await button(page, /Create a card product/).click();
  await button(page, 'Add card product').click();
  await save(page, { Name: 'Prepaid', Price: '300' });
  await expect(button(page, /Issue the first card/)).toBeVisible();
});

test('a service is added, edited, taken off sale and deleted', async ({ page, shop }) => {
  await openAs(page, shop.token, '/services');
  await button(page, 'Add service').click();
  await save(page, { Name: ' Standard  wash ', Price: '１９．９' });
  await button(page, 'Standard wash ¥19.90').click();
  await expect(page.getByLabel('Price')).toHaveValue('19.90');
  await page.getByRole('switch', { name: 'On sale' }).click();
  await expectAccessible(page);
  await screenshot(page, 'service-sheet');
  await save(page, { Price: '¥1,000' });
  await expect(button(page, 'Standard wash Off sale ¥1,000.00')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'services');

  await button(page, /Standard wash/).click();
  await button(page, 'Delete service').click();
  await screenshot(page, 'service-delete');
  await button(page, 'Delete').click();
  await expect(page.getByText('No services yet')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/shop');
});

test('each card type saves only the fields that apply to it', async ({ page, shop }) => {
  const service = await shop.call('POST', '/services', { name: 'Standard wash', priceFen: 3000 });
  await openAs(page, shop.token, '/products');
  const choose = (name: string) => page.getByRole('radio', { name }).click();

  await button(page, 'Add card product').click();
  await choose('Stored + bonus');
  await fill(page, { Bonus: 'not an amount' });
  await choose('Stored value');
  await save(page, { Name: 'Prepaid', Price: '300' });

  await button(page, 'Add card product').click();
  await choose('Stored + bonus');
  await page.getByRole('switch', { name: 'Customers can buy it' }).click();
  await save(page, { Name: 'Gold', Price: '500', Bonus: '100' });

  await button(page, 'Add card product').click();
  await choose('Count card');
  await choose('Standard wash');
  await fill(page, { Name: 'Ten washes', Price: '250', 'Number of uses': '１０' });
  await expectAccessible(page);
  await screenshot(page, 'product-sheet');
  await save(page, { 'Valid for': '365' });

  expect((await shop.call('GET', '/card-products')).items).toMatchObject([
    { type: 'count', priceFen: 25000, uses: 10, serviceId: service.id, validDays: 365 },
    { type: 'storedBonus', priceFen: 50000, bonusFen: 10000, uses: null, selfBuy: true },
    { type: 'stored', priceFen: 30000, bonusFen: 0, serviceId: null, validDays: null },
  ]);
  await expect(button(page, /Ten washes/)).toContainText('Standard wash · Valid 365 days');
  await expectAccessible(page);
  await screenshot(page, 'products');

  await button(page, /Ten washes/).click();
  await save(page, { 'Valid for': '' });
  await expect(button(page, /Ten washes/)).toContainText('Never expires');
  await button(page, /Gold/).click();
  await button(page, 'Delete card product').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(button(page, /Gold/)).toHaveCount(0);
});

test('bad input is explained beside its field, and nothing typed is lost', async ({
  page,
  shop,
}) => {
  await openAs(page, shop.token, '/products');
  await button(page, 'Add card product').click();
  await page.getByRole('radio', { name: 'Count card' }).click();
  await button(page, 'Save').click();
  await expect(problemBeside(page, 'Number of uses')).toHaveText('Required');
  await fill(page, { Price: '1.005', 'Number of uses': '2.5', 'Valid for': '0' });
  await button(page, 'Save').click();
  await expect(problemBeside(page, 'Name')).toHaveText('Required');
  await expect(problemBeside(page, 'Price')).toHaveText('At most two decimal places');
  await expect(problemBeside(page, 'Number of uses')).toHaveText('Enter a whole number');
  await expect(problemBeside(page, 'Valid for')).toHaveText('At least 1');
  await expectAccessible(page);
  await screenshot(page, 'product-problems');

  await fill(page, { Price: '-1' });
  await expect(problemBeside(page, 'Price')).toHaveText('An amount cannot be negative');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Price')).toHaveValue('-1');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await shop.call('GET', '/card-products')).items).toEqual([]);
});

test('a save made offline says so, and works once back online', async ({ page, context, shop }) => {
  await openAs(page, shop.token, '/services');
  await button(page, 'Add service').click();
  await context.setOffline(true);
  await fill(page, { Name: 'Wax', Price: '80' });
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog').getByText('Cannot reach the server')).toBeVisible();
  await context.setOffline(false);
  await save(page, {});
  await expect(button(page, 'Wax ¥80.00')).toBeVisible();
});

test.describe('on a Chinese phone', () => {
  test.use(inChinese);

  test('bad input is explained in Chinese', async ({ page, shop }) => {
    await openAs(page, shop.token, '/products');
    await button(page, '添加卡种').click();
    await page.getByRole('radio', { name: '充值赠送卡' }).click();
    await fill(page, { 名称: '洗'.repeat(41), 价格: '五百' });
    await button(page, '保存').click();
    await expect(problemBeside(page, '名称')).toHaveText('最多 40 个字符');
    await expect(problemBeside(page, '价格')).toHaveText('请输入金额（元），如 19.90');
    await expect(problemBeside(page, '赠送金额')).toHaveText('必填');
    await screenshot(page, 'product-problems-zh');
  });
});
