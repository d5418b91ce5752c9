import type { Page } from '@playwright/test';
import { expect, expectAccessible, inspect, openAs, screenshot, test } from './support';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last();
const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true }).last();

/** A member with a 500 + 100 card bought in cash, and one 30 yuan wash taken from it. */
async function regular(shop) {
  const service = await shop.call('POST', '/services', { name: 'Standard wash', priceFen: 3000 });
  const product = await shop.call('POST', '/card-products', {
    type: 'storedBonus',
    name: 'Gold',
    priceFen: 50000,
    bonusFen: 10000,
  });
  const { id: vehicleId, customerId } = await shop.call('POST', '/vehicles', {
    plate: '粤B12345',
    name: 'Regular member',
    phone: '13800138000',
  });
  const { card } = await shop.call('POST', '/cards', {
    customerId,
    productId: product.id,
    payment: { method: 'cash' },
  });
  const wash = { vehicleId, serviceId: service.id };
  await shop.call('POST', `/cards/${card.id}/redeem`, wash);
  return { customerId, cardId: card.id, wash };
}

test('acceptance 2: an unknown plate becomes a customer with no cards', async ({ page, shop }) => {
  await openAs(page, shop.token, '/customers');
  await expect(page.getByText('No customers yet – scan a plate')).toBeVisible();
  await button(page, 'Scan Plate').click();
  await button(page, '粤').click();
  await page.keyboard.type('b12345');
  await expect(field(page, 'Plate')).toHaveValue('粤b 12345');
  await expectAccessible(page);
  await screenshot(page, 'scan');
  await button(page, 'Confirm').click();

  await expect(page.getByRole('heading', { name: 'New vehicle' })).toBeVisible();
  await expect(field(page, 'Plate')).toHaveValue('粤B12345');
  await expect(page.getByRole('radio', { name: 'Mainland' })).toBeChecked();
  await screenshot(page, 'new-vehicle');
  await button(page, 'Save').click();
  await expect(button(page, 'Wash')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /粤B12345/)).toContainText('0 cards');
});

test('an unusual plate is warned about, and a bad phone keeps the form', async ({ page, shop }) => {
  await openAs(page, shop.token, '/vehicles/new?plate=MA1234');
  await expect(page.getByRole('radio', { name: 'Macau' })).toBeChecked();
  await field(page, 'Plate').fill('ILOVEU');
  await expect(page.getByText('Unusual plate')).toBeVisible();
  await page.getByRole('radio', { name: 'Taiwan' }).click();
  await field(page, 'Phone').fill('12');
  await button(page, 'Save').click();
  await expect(field(page, 'Phone')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Phone').fill('');
  await button(page, 'Save').click();
  await expect(button(page, 'Wash')).toBeVisible();
  const { items } = await shop.call('GET', '/vehicles?plate=ILOVEU');
  expect(items).toMatchObject([{ region: 'TW' }]);
});

test('a known plate opens its member, with only the permitted actions', async ({ page, shop }) => {
  await regular(shop);
  const washer = await shop.hire(['redeem']);
  await openAs(page, washer.token, '/scan');
  await field(page, 'Plate').fill('粤B99999');
  await button(page, 'Confirm').click();
  await expect(page.getByText('No vehicle has this plate')).toBeVisible();
  await field(page, 'Plate').fill('粤ｂ·12345');
  await button(page, 'Confirm').click();
  await expect(group(page, 'Balance')).toContainText('¥470.00');
  await expect(page.getByText('138****8000')).toBeVisible();
  await expect(button(page, 'Wash')).toBeVisible();
  for (const name of ['Issue card', 'Top up', 'Refund card', 'Edit']) {
    await expect(button(page, name)).toBeHidden();
  }
});

test('a member is renamed, and cars are added, moved and removed', async ({ page, shop }) => {
  const { customerId } = await regular(shop);
  const buyer = await shop.call('POST', '/vehicles', { plate: 'AB1234', name: 'Buyer' });
  await openAs(page, shop.token, '/customers');
  await expect(button(page, /Buyer/)).toBeVisible();
  await screenshot(page, 'customers');
  await field(page, 'Search plate, name or phone').fill('8000');
  await expect(button(page, /Buyer/)).toBeHidden();
  await button(page, /Regular member/).click();
  await expect(group(page, 'Bonus')).toContainText('¥100.00');
  await expectAccessible(page);
  await screenshot(page, 'member');

  await button(page, 'Edit').click();
  await button(page, /Regular member/).click();
  await field(page, 'Name').fill('Fleet owner');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Add a vehicle').click();
  await field(page, 'Plate').fill('ab 1234');
  await button(page, 'Save').click();
  await expect(page.getByText('Another vehicle in this shop has that plate')).toBeVisible();
  await field(page, 'Plate').fill('粤BD12345');
  await button(page, 'Save').click();
  await group(page, '粤BD12345').getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('dialog').getByLabel('Inspection due').fill('2031-05-06');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await screenshot(page, 'edit');

  await group(page, '粤BD12345').getByRole('button', { name: 'Move', exact: true }).click();
  await page.getByRole('radio', { name: /Buyer/ }).click();
  await screenshot(page, 'move');
  await button(page, 'Move').click();
  await expect(group(page, '粤BD12345')).toBeHidden();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Remove').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(group(page, '粤B12345')).toBeHidden();

  const left = await shop.call('GET', `/customers/${customerId}`);
  expect(left).toMatchObject({ name: 'Fleet owner', vehicles: [], cardCount: 1 });
  const { items } = await shop.call('GET', '/vehicles?plate=粤BD12345');
  expect(items).toMatchObject([{ customerId: buyer.customerId, inspectionDue: '2031-05-06' }]);
});

test('a wash is reversed with a note, and stays linked to its reversal', async ({ page, shop }) => {
  const { cardId } = await regular(shop);
  await openAs(page, shop.token, `/statement?cardId=${cardId}`);
  await button(page, /^Card wash.*粤B12345.*¥470\.00/).click();
  await button(page, 'Reverse').click();
  await button(page, 'Confirm reversal').click();
  await expect(field(page, 'Note')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Note').fill('Wrong car');
  await screenshot(page, 'reverse');
  await button(page, 'Confirm reversal').click();

  await expect(button(page, /^Card wash/)).toContainText('Reversed');
  await screenshot(page, 'statement');
  await button(page, /^Reversal.*¥500\.00.*Wrong car/).click();
  await button(page, /See the original/).click();
  await expect(button(page, /See its reversal/)).toBeVisible();
  await expect(group(page, 'Amount')).toContainText('-¥30.00');
  await expect(button(page, 'Reverse')).toBeHidden();
  expect(await shop.call('GET', `/cards/${cardId}`)).toMatchObject({ balanceFen: 50000 });
});

test('the day summary splits cash and QR by staff, and says what is owed', async ({
  page,
  shop,
}) => {
  const { wash } = await regular(shop);
  const washer = await shop.hire(['redeem'], 'Washer');
  await washer.call('POST', '/cash-washes', {
    ...wash,
    payment: { method: 'qr' },
    allowRepeat: true,
  });
  await openAs(page, shop.token, '/day-summary');
  await expect(group(page, 'Whole shop')).toContainText(/Cash in¥500\.00.*QR in¥30\.00.*¥530\.00/);
  await expect(group(page, 'Washer')).toContainText(/Cash in¥0\.00.*QR in¥30\.00/);
  await expect(group(page, 'Principal')).toContainText('¥470.00');
  await expect(group(page, 'Bonus')).toContainText('¥100.00');
  await expectAccessible(page);
  await screenshot(page, 'day-summary');
  await page.getByLabel('Day', { exact: true }).fill('2020-01-01');
  await expect(group(page, 'Income')).toHaveText('Income¥0.00');
});

test("a sale among the day's transactions names its member, and leads to them", async ({
  page,
  shop,
}) => {
  await regular(shop);
  await openAs(page, shop.token, '/statement');
  await page.getByRole('button', { name: /\+¥500\.00.*粤B12345/ }).click();
  await expect(button(page, 'View member')).toBeVisible();
  await inspect(page, 'sale-entry');
  await button(page, 'View member').click();
  await expect(group(page, 'Balance')).toContainText('¥470.00');
});
