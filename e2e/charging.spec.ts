import { expect, expectAccessible, inChinese, openAs, screenshot, test } from './support';
import { bar, heading, line, stockCounter } from './support/counter';

const bonusProduct = {
  type: 'storedBonus',
  name: 'Gold card',
  priceFen: 50_000,
  bonusFen: 10_000,
  validDays: 365,
};

test('acceptance 3: a stored-bonus card shows 500 + 100, also after a restart', async ({
  page,
  shop,
  server,
}) => {
  const counter = await stockCounter(shop);
  await counter.addProduct({ type: 'stored', name: 'Stored card', priceFen: 20_000 });
  await counter.addProduct(bonusProduct);
  await counter.open(page, 'issue');
  await expect(bar(page, 'Issue card')).toBeDisabled();
  await page.getByRole('radio', { name: /Gold card/ }).click();
  await page.getByRole('radio', { name: 'QR' }).click();
  await page.getByRole('textbox', { name: 'Payment reference' }).fill(' 4200 ');
  await expect(line(page, 'Balance after')).toContainText('¥500.00 + ¥100.00 bonus');
  await expectAccessible(page);
  await screenshot(page, 'issue');
  await bar(page, 'Issue card').click();
  await expect(heading(page, 'Card issued')).toBeVisible();

  await server.restart();
  await page.reload();
  await expect(line(page, 'Balance')).toContainText('¥500.00 + ¥100.00 bonus');
  expect(await counter.recorded('issue')).toMatchObject([
    { amountFen: 50_000, payment: { method: 'qr', reference: '4200' } },
  ]);
  await page.getByRole('button', { name: 'Wash now' }).click();
  await expect(line(page, 'Balance after')).toContainText('¥470.00 + ¥100.00 bonus');
});

test('acceptance 4: a short balance is refused, and a top-up leads back to the wash', async ({
  page,
  shop,
}) => {
  const counter = await stockCounter(shop);
  const cardId = await counter.sellStored(2000);
  await counter.addProduct(bonusProduct);
  await counter.open(page, 'wash');
  await expect(page.getByRole('alert')).toContainText('Insufficient balance');
  await expect(page.getByRole('alert')).toContainText('¥10.00 short');
  await expect(bar(page, 'Redeem')).toBeDisabled();
  expect(await counter.recorded('redeem')).toEqual([]);
  await expectAccessible(page);
  await screenshot(page, 'wash-short');

  await page.getByRole('button', { name: 'Top up' }).click();
  await page.getByRole('radio', { name: /Gold card/ }).click();
  await screenshot(page, 'top-up');
  await bar(page, 'Top up').click();
  await bar(page, 'Redeem').click();
  await expect(heading(page, 'Card charged')).toBeVisible();
  expect(await counter.card(cardId)).toMatchObject({ balanceFen: 49_000, bonusBalanceFen: 10_000 });
});

test('staff who cannot sell are offered a cash wash and no top-up', async ({ page, shop }) => {
  const counter = await stockCounter(shop);
  await counter.sellStored(2000);
  const washer = await shop.hire(['redeem']);
  await counter.open(page, 'wash', washer.token);
  await expect(page.getByRole('alert')).toContainText('Insufficient balance');
  await expect(page.getByRole('button', { name: 'Top up' })).toHaveCount(0);
  await page.getByRole('button', { name: 'Cash wash' }).click();
  await screenshot(page, 'wash-cash');
  await bar(page, 'Take payment').click();
  await expect(heading(page, 'Wash paid')).toBeVisible();
  expect(await counter.recorded('cash_wash')).toMatchObject([
    { amountFen: 3000, payment: { method: 'cash' } },
  ]);
});

test('acceptance 5: the last use of a count card, two taps from the Vehicle screen', async ({
  page,
  shop,
}) => {
  const counter = await stockCounter(shop);
  await counter.sellStored(20_000);
  const cardId = await counter.sellCount(1);
  await counter.open(page, `customers/${counter.customerId}`);
  await page.getByRole('button', { name: 'Wash', exact: true }).click();
  await expect(line(page, 'Washes left after')).toContainText('0 washes');
  await screenshot(page, 'wash');
  await bar(page, 'Redeem').click();

  await expect(heading(page, 'Card charged')).toBeVisible();
  await expect(page.getByText('SMS balance was too low')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'done');
  expect(await counter.card(cardId)).toMatchObject({ usesLeft: 0, status: 'used_up' });
  const [{ createdAt }] = await counter.recorded('redeem');
  const { lastVisitAt } = await shop.call('GET', `/customers/${counter.customerId}`);
  expect(lastVisitAt).toBe(createdAt);
});

test('a card emptied from another phone says why, and another card is offered', async ({
  page,
  shop,
}) => {
  const counter = await stockCounter(shop);
  const storedId = await counter.sellStored(20_000);
  const countId = await counter.sellCount(1);
  await counter.open(page, 'wash');
  await expect(line(page, 'Washes left after')).toBeVisible();
  await counter.redeem(countId);
  await bar(page, 'Redeem').click();
  await expect(page.getByRole('radio', { name: /Wash pass.*no uses left/ })).toBeDisabled();
  await expect(bar(page, 'Redeem')).toBeDisabled();
  await screenshot(page, 'wash-used-up');
  await page.getByRole('button', { name: 'Use Stored card' }).click();
  await expect(line(page, 'Balance after')).toContainText('¥170.00');
  expect(await counter.card(storedId)).toMatchObject({ balanceFen: 20_000 });
});

test('a card still pays for its service after the service is deleted', async ({ page, shop }) => {
  const counter = await stockCounter(shop);
  await counter.sellCount(10);
  await shop.call('DELETE', `/services/${counter.serviceId}`);
  await counter.open(page, 'wash');
  await expect(page.getByRole('radio', { name: /Cash or QR/ })).toBeDisabled();
  await bar(page, 'Redeem').click();
  await expect(line(page, 'Washes left')).toContainText('9 washes');
});

test('acceptance 6: a count card refunds its unused share, with a reason', async ({
  page,
  shop,
}) => {
  const counter = await stockCounter(shop);
  const cardId = await counter.sellCount(10);
  for (let used = 0; used < 6; used++) await counter.redeem(cardId);
  await openAs(page, shop.token, `/refund?cardId=${cardId}`);
  await expect(line(page, 'Refundable amount')).toContainText('¥120.00');
  await bar(page, 'Refund').click();
  await expect(page.getByText('Required')).toBeVisible();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Moving away');
  await expectAccessible(page);
  await screenshot(page, 'refund');
  await page.setViewportSize({ width: 360, height: 560 });
  await expect(page.getByRole('radio', { name: 'QR' })).toBeInViewport({ ratio: 1 });
  await page.getByRole('radio', { name: 'QR' }).click();
  await bar(page, 'Refund').click();
  await expect(heading(page, 'Card refunded')).toBeVisible();
  expect(await counter.card(cardId)).toMatchObject({ status: 'refunded' });
  expect(await counter.recorded('refund')).toMatchObject([
    { amountFen: 12_000, note: 'Moving away', payment: { method: 'qr' } },
  ]);
});

test('where the card rules out a reversal, the reason stands in its place', async ({
  page,
  shop,
}) => {
  const counter = await stockCounter(shop);
  const cardId = await counter.sellStored(1000);
  const { id: productId } = await counter.addProduct(bonusProduct);
  await shop.call('POST', `/cards/${cardId}/topup`, { productId, payment: { method: 'cash' } });
  await counter.redeem(cardId);
  async function expectFinal(entry: RegExp, why: string) {
    await counter.openCard(page, 'statement', cardId);
    await page.getByRole('button', { name: entry }).click();
    await expect(page.getByText(why)).toBeVisible();
    await expect(page.getByRole('button', { name: 'Reverse' })).toHaveCount(0);
  }
  await expectFinal(/^Top-up/, 'Some of this top-up has been spent');
  await shop.call('POST', `/cards/${cardId}/refund`, { reason: 'Moved away' });
  await expectFinal(/^Card wash/, 'The card was refunded');
});

test.describe('in Chinese', () => {
  test.use(inChinese);

  test('a card is issued, charged and refunded', async ({ page, shop }) => {
    const counter = await stockCounter(shop);
    await counter.addProduct({ ...bonusProduct, name: '金卡' });
    await counter.open(page, 'issue');
    await expect(bar(page, '办卡')).toBeEnabled();
    await screenshot(page, 'zh-issue');
    await bar(page, '办卡').click();
    await page.getByRole('button', { name: '立即洗车' }).click();
    await expect(line(page, '操作后余额')).toContainText('¥470.00 + 赠送 ¥100.00');
    await screenshot(page, 'zh-wash');
    await bar(page, '确认扣卡').click();
    await expect(heading(page, '扣卡成功')).toBeVisible();
    await screenshot(page, 'zh-done');

    const [{ cardId }] = await counter.recorded('issue');
    await page.goto(`/refund?cardId=${cardId}`);
    await expect(line(page, '作废的赠送金额')).toContainText('¥100.00');
    await page.getByRole('textbox', { name: '退卡原因' }).fill('搬家');
    await screenshot(page, 'zh-refund');
    await bar(page, '确认退卡').click();
    await expect(line(page, '金额')).toContainText('¥470.00');
  });
});
