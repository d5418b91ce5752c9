import { expect, expectAccessible, inChinese, openAs, screenshot, test } from './support';
import { bar, heading, stockCounter } from './support/counter';

const networkPrinter = { kind: 'network', host: '127.0.0.1', widthMm: 58 };
const printed = (page) => page.frameLocator('#receipt').locator('body');
const button = (page, name) => page.getByRole('button', { name });

test('acceptance 12: with the printer out of reach, the card is saved and Reprint is shown', async ({
  page,
  shop,
}) => {
  const counter = await stockCounter(shop);
  await counter.addProduct({ type: 'stored', name: 'Stored card', priceFen: 20_000 });
  await shop.call('POST', '/printers', networkPrinter);
  await counter.open(page, 'issue');
  await page.getByRole('radio', { name: /Stored card/ }).click();
  await bar(page, 'Issue card').click();
  await expect(heading(page, 'Card issued')).toBeVisible();
  await expect(page.getByText('Saved, but the receipt did not print')).toBeVisible();
  await expect(page.getByText('Network printers need the phone app')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'not-printed');
  await button(page, 'Reprint').click();
  expect(await counter.recorded('issue')).toMatchObject([{ amountFen: 20_000 }]);
});

test('a wash prints once when the switch is on, and copies are marked', async ({ page, shop }) => {
  const counter = await stockCounter(shop);
  const cardId = await counter.sellStored(20_000);
  await shop.call('POST', '/printers', { kind: 'system', widthMm: 80 });
  await counter.open(page, 'wash');
  await bar(page, 'Redeem').click();
  await expect(button(page, 'Print receipt')).toBeVisible();
  await expect(page.locator('#receipt')).toHaveCount(0);
  await page.getByRole('switch').click();
  await expect(printed(page)).toContainText('卡内余额170.00元');
  await expect(printed(page)).not.toContainText('补打');
  await screenshot(page, 'printed');

  await page.reload();
  await expect(button(page, 'Reprint')).toBeVisible();
  await expect(page.getByRole('switch')).toBeChecked();
  await expect(page.locator('#receipt')).toHaveCount(0);

  await page.goto(`/statement?cardId=${cardId}`);
  await button(page, /\+¥200\.00/).click();
  await button(page, 'Reprint').click();
  await expect(printed(page)).toContainText('办卡小票（补打）');
  await expect(printed(page)).toContainText('卡内余额200.00元');
  await screenshot(page, 'statement-reprint');
});

test('a top-up on the way to a wash prints, on the first printer in reach', async ({
  page,
  shop,
}) => {
  const counter = await stockCounter(shop);
  await counter.sellStored(2000);
  await counter.addProduct({ type: 'stored', name: 'Larger card', priceFen: 20_000 });
  await shop.call('POST', '/printers', networkPrinter);
  const first = await shop.call('POST', '/printers', { kind: 'system', widthMm: 80 });
  await shop.call('POST', '/printers', networkPrinter);
  async function topUp() {
    await page.getByRole('radio', { name: /Larger card/ }).click();
    await bar(page, 'Top up').click();
    await expect(bar(page, 'Redeem')).toBeEnabled();
  }
  await counter.open(page, 'wash');
  await button(page, 'Top up').click();
  await topUp();
  await expect(printed(page)).toContainText('卡内余额220.00元');

  await shop.call('DELETE', `/printers/${first.id}`);
  await shop.call('POST', `/transactions/${(await counter.recorded('topup'))[0].id}/reverse`, {
    note: 'Again',
  });
  await page.reload();
  await button(page, 'Top up').click();
  await topUp();
  await expect(page.getByText('Saved, but the receipt did not print')).toBeVisible();
  await expect(page.getByText('Reprint')).toBeVisible();
  await screenshot(page, 'top-up-not-printed');
});

test('a printer is added, edited, tried and removed', async ({ page, shop }) => {
  await openAs(page, shop.token, '/printers');
  await button(page, 'Add printer').click();
  await page.getByRole('dialog').getByText('Network', { exact: true }).click();
  await page.getByRole('textbox', { name: 'IP address' }).fill('127。0。0。1');
  await screenshot(page, 'printer-form');
  await button(page, 'Save').click();
  await expect(page.getByRole('radio', { name: /127\.0\.0\.1:9100/ })).toBeChecked();

  await button(page, 'Edit printer').click();
  await page.getByRole('dialog').getByText('System', { exact: true }).click();
  await page.getByRole('dialog').getByText('80 mm').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('radio', { name: /System printer/ })).toBeChecked();
  await button(page, 'Test print').click();
  await expect(printed(page)).toContainText('纸宽80毫米');
  await expectAccessible(page);
  await screenshot(page, 'printers');

  await button(page, 'Edit printer').click();
  await button(page, 'Remove printer').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No printers yet')).toBeVisible();
});

test.describe('in Chinese', () => {
  test.use(inChinese);

  test('staff without settings can try a printer but not change it', async ({ page, shop }) => {
    await shop.call('POST', '/printers', networkPrinter);
    const washer = await shop.hire(['redeem']);
    await openAs(page, washer.token, '/printers');
    await button(page, '测试打印').click();
    await expect(page.getByText('网络打印机需使用手机应用')).toBeVisible();
    await expect(button(page, /添加打印机|编辑打印机/)).toHaveCount(0);
    await screenshot(page, 'printers-zh');
  });
});
