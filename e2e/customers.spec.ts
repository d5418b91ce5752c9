import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, openAs, screenshot, test } from './support';
import { button, fill, pressInSheet } from './support/controls';
import { heading, line, stockCounter } from './support/counter';
import { expectSaved, restartOffline, stored } from './support/saved-list';

const SEARCH = 'Search plate, name or phone';
const CANNOT_CHARGE = 'Offline – cannot charge cards';
const row = (page: Page, text: string) => button(page, new RegExp(text));

/** A member with ¥100 on a card, and a taxi driver with none. */
async function twoCustomers(shop) {
  const counter = await stockCounter(shop);
  const cardId = await counter.sellStored(10_000);
  await shop.call('PATCH', `/vehicles/${counter.vehicleId}`, { inspectionDue: '2031-05-06' });
  const driver = await shop.call('POST', '/vehicles', { plate: 'ABC-9876', name: 'Taxi driver' });
  return { ...counter, cardId, driverId: driver.customerId };
}

test('search takes text as it is typed, and offers near matches last', async ({ page, shop }) => {
  await twoCustomers(shop);
  await openAs(page, shop.token, '/customers');
  await expectSaved(page, '粤B12345');
  for (const typed of ['粤ｂ·123', '+86 138 0013', '8000', 'mem']) {
    await fill(page, { [SEARCH]: 'abc98' });
    await expect(row(page, '粤B12345')).toBeHidden();
    await fill(page, { [SEARCH]: typed });
    await expect(row(page, 'Taxi driver')).toBeHidden();
    await expect(row(page, '粤B12345')).toContainText(/13800138000.*1 card/);
  }
  await fill(page, { [SEARCH]: '粤B1Z345' });
  await expect(page.getByText('No exact match')).toBeVisible();
  await expect(row(page, '粤B12345')).toBeVisible();
  await screenshot(page, 'near');
  await fill(page, { [SEARCH]: 'qqqq' });
  await expect(page.getByText('No customer matches')).toBeVisible();
});

test('the last four digits come before the same digits inside a number', async ({ page, shop }) => {
  await twoCustomers(shop);
  await shop.call('POST', '/vehicles', { plate: '京A55555', phone: '13980001234' });
  // The list reuses its rows, so their order in the page is not their order on the screen.
  const top = async (plate: string) => (await row(page, plate).boundingBox())!.y;
  const lead = async () => (await top('京A55555')) - (await top('粤B12345'));
  const answered = page.waitForResponse('**/customers?q=8000*');
  await openAs(page, shop.token, '/customers');
  await fill(page, { [SEARCH]: '8000' });
  await answered;
  for (const plate of ['粤B12345', '京A55555']) await expectSaved(page, plate);
  await expect.poll(lead).toBeGreaterThan(0);
  await restartOffline(page, '/customers');
  await fill(page, { [SEARCH]: '8000' });
  await expect.poll(lead).toBeGreaterThan(0);
});

test('a customer found by their second car opens with that car chosen', async ({ page, shop }) => {
  const { customerId } = await twoCustomers(shop);
  await shop.call('POST', '/vehicles', { plate: '京A55555', customerId });
  await openAs(page, shop.token, '/customers');
  await fill(page, { [SEARCH]: 'a555' });
  await row(page, '京A55555').click();
  await expect(page.getByRole('radio', { name: '京A55555' })).toBeChecked();
});

test('a customer who is not saved on the phone is still found', async ({ page, shop }) => {
  await twoCustomers(shop);
  await openAs(page, shop.token, '/customers');
  await expectSaved(page, '粤B12345');
  await page.route('**/api/saved-list/changes*', (request) => request.abort());
  await shop.call('POST', '/vehicles', { plate: '京A55555' });
  await fill(page, { [SEARCH]: '5555' });
  await expect(row(page, '京A55555')).toBeVisible();
  expect(await stored(page)).not.toContain('京A55555');
});

test('a group is made, given to a customer, filtered by and deleted', async ({ page, shop }) => {
  const { driverId } = await twoCustomers(shop);
  await openAs(page, shop.token, '/customers');
  await button(page, 'Groups').click();
  await expect(page.getByText('No groups yet')).toBeVisible();
  await screenshot(page, 'groups-none');
  await button(page, 'Add a group').click();
  await fill(page, { 'Group name': 'Cabs' });
  await pressInSheet(page, 'Save');
  await expect(row(page, 'Cabs')).toBeVisible();

  await page.goto(`/customers/${driverId}/edit`);
  await row(page, 'In no group').click();
  await page.getByRole('checkbox', { name: 'Cabs' }).click();
  await expectAccessible(page);
  await pressInSheet(page, 'Save');
  await expect(row(page, 'Cabs')).toBeVisible();

  await page.goto('/customers');
  await expect(row(page, '粤B12345')).toBeVisible();
  await row(page, 'All customers').click();
  await page.getByRole('radio', { name: 'Cabs' }).click();
  await expect(row(page, '粤B12345')).toBeHidden();
  await expect(row(page, 'Taxi driver')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'filtered');
  await page.getByRole('radio', { name: 'Away 30+ days' }).click();
  await expect(page.getByText('Try without the filters')).toBeVisible();
  await page.getByRole('radio', { name: 'All', exact: true }).click();

  await button(page, 'Groups').click();
  await row(page, 'Cabs').click();
  await screenshot(page, 'group');
  await pressInSheet(page, 'Delete group');
  await pressInSheet(page, 'Delete');
  await expect(page.getByText('No groups yet')).toBeVisible();
  await button(page, 'Back').click();
  await expect(row(page, '粤B12345')).toBeVisible();
});

test("another customer's phone number offers to add the car to them", async ({ page, shop }) => {
  const { customerId } = await twoCustomers(shop);
  async function enter(token: string, plate: string) {
    await openAs(page, token, `/vehicles/new?plate=${plate}`);
    await fill(page, { Phone: '+86 138 0013 8000' });
    await button(page, 'Save').click();
  }
  async function ownerOf(plate: string) {
    await expect(button(page, 'Wash')).toBeVisible();
    return (await shop.call('GET', `/vehicles?plate=${plate}`)).items[0].customerId;
  }
  await enter(shop.token, 'AA1111');
  await expect(heading(page, 'Add this car to them?')).toBeVisible();
  await screenshot(page, 'same-phone');
  await pressInSheet(page, 'Add to this customer');
  expect(await ownerOf('AA1111')).toBe(customerId);

  await enter(shop.token, 'AA2222');
  await page.getByRole('radio', { name: 'A new customer' }).click();
  await pressInSheet(page, 'Save as a new customer');
  expect(await ownerOf('AA2222')).not.toBe(customerId);

  await enter((await shop.hire(['scan', 'redeem'])).token, 'AA3333');
  expect(await ownerOf('AA3333')).not.toBe(customerId);
});

test('offline after a restart, lookups work and nothing can be charged', async ({ page, shop }) => {
  const { cardId, redeem } = await twoCustomers(shop);
  await openAs(page, shop.token, '/');
  await expectSaved(page, 'Taxi driver');
  await expectSaved(page, ',10000,');
  await redeem(cardId);
  const downloads: string[] = [];
  page.on('request', (sent) => sent.url().includes('/changes') && downloads.push(sent.url()));
  await page.reload();
  await expectSaved(page, ',7000,');
  expect(downloads).toHaveLength(1);

  await restartOffline(page, '/customers');
  await expect(page.getByText(/Saved copy from today \d\d:\d\d/)).toBeVisible();
  await screenshot(page, 'customers-offline');
  await fill(page, { [SEARCH]: '8000' });
  await expect(row(page, 'Taxi driver')).toBeHidden();
  await row(page, '粤B12345').click();
  await expect(line(page, 'Balance')).toContainText('¥70.00');
  await expect(line(page, 'Inspection due')).toContainText('6 May 2031');
  await expect(page.getByText(/Saved copy from today/).last()).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'member-offline');
  for (const action of ['Wash', 'Issue card']) {
    await button(page, action).click();
    await expect(page.getByText(CANNOT_CHARGE)).toBeVisible();
    await button(page, 'Back').click();
  }
  await button(page, 'Refund card').click();
  await expect(page.getByText(CANNOT_CHARGE)).toBeVisible();

  await page.unrouteAll();
  await expect(button(page, 'Statement')).toBeVisible({ timeout: 15_000 });
  await expect(page.getByText(/Saved copy/).filter({ visible: true })).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(page.getByText(/Saved copy/)).toHaveCount(0);
});

test('offline, a saved plate opens and an unsaved one is not called new', async ({
  page,
  shop,
}) => {
  await twoCustomers(shop);
  await openAs(page, shop.token, '/');
  await expectSaved(page, '粤B12345');
  await restartOffline(page, '/scan');
  await fill(page, { Plate: '粤B99999' });
  await button(page, 'Confirm').click();
  await expect(page.getByText('this plate is not saved on this phone')).toBeVisible();
  await fill(page, { Plate: '粤b12345' });
  await button(page, 'Confirm').click();
  await expect(line(page, 'Balance')).toContainText('¥100.00');
});

test('with no network at all, a reload opens the app and finds a member', async ({
  page,
  context,
  shop,
  server,
}) => {
  await twoCustomers(shop);
  await openAs(page, shop.token, '/scan');
  await expectSaved(page, '粤B12345');
  await page.evaluate('navigator.serviceWorker.ready');
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await context.setOffline(true);
  await server.stop();
  try {
    await page.reload();
    await fill(page, { Plate: '粤B12345' });
    await button(page, 'Confirm').click();
    await expect(line(page, 'Balance')).toContainText('¥100.00');
    expect(await page.evaluate('[...document.fonts].map((font) => font.status)')).toEqual([
      'loaded',
    ]);
  } finally {
    await server.restart();
  }
});

test('a server that hangs does not hold up a lookup', async ({ page, shop }) => {
  await twoCustomers(shop);
  await openAs(page, shop.token, '/scan');
  await expectSaved(page, '粤B12345');
  await page.route(/api\/(vehicles|customers)/, () => undefined);
  await fill(page, { Plate: '粤B12345' });
  await button(page, 'Confirm').click();
  await expect(page.getByText('The server is not answering')).toBeVisible({ timeout: 10_000 });
  await expect(line(page, 'Balance')).toContainText('¥100.00');
});

test('a download that the signal cuts goes on from where it stopped', async ({ page, shop }) => {
  for (let n = 10; n < 40; n++) await shop.call('POST', '/vehicles', { plate: `AA${n}` });
  const answered: string[] = [];
  let allowed = 5;
  await page.route('**/api/saved-list/changes*', (route) => {
    if (answered.length >= allowed) return route.abort();
    answered.push(new URL(route.request().url()).searchParams.get('part')!);
    return route.continue();
  });
  const savedPlates = async () => (await stored(page)).match(/"AA\d\d"/g)?.length;
  const cut = page.waitForEvent('requestfailed', (sent) => sent.url().includes('/changes'));
  await openAs(page, shop.token, '/');
  await cut;
  await expect.poll(() => page.evaluate(() => localStorage.length)).toBe(allowed + 2);
  allowed = Infinity;
  await page.reload();
  await expect.poll(savedPlates).toBe(30);
  expect(answered).toEqual([...new Set(answered)]);
});

for (const [event, change] of [
  ['signing out', null],
  ['being disabled', { active: false }],
  ['losing the permission', { permissions: ['scan'] }],
] as const) {
  test(`the saved list is wiped on ${event}`, async ({ page, shop }) => {
    await twoCustomers(shop);
    const cashier = await shop.hire(['scan', 'customers']);
    await openAs(page, cashier.token, '/shop');
    await expectSaved(page, '13800138000');
    if (change) {
      await shop.call('PATCH', `/staff/${cashier.staffId}`, change);
      await page.reload();
    } else {
      await button(page, 'Sign out').click();
      await pressInSheet(page, 'Sign out');
    }
    await expect
      .poll(() => page.evaluate(() => Object.keys(localStorage)))
      .toEqual(['persist:carwash']);
    expect(await stored(page)).not.toContain('13800138000');
  });
}

test('a list left by another sign-in is dropped at the start', async ({ page, shop }) => {
  await twoCustomers(shop);
  await openAs(page, shop.token, '/');
  await expectSaved(page, '13800138000');
  await openAs(page, (await shop.hire(['scan'])).token, '/');
  await expect.poll(() => stored(page)).not.toContain('13800138000');
});

test('the state that version 1.0 saved opens whole', async ({ page }) => {
  const released = JSON.parse(
    readFileSync(new URL('formats/phone-1.json', import.meta.url), 'utf8'),
  );
  await page.goto('/api/health');
  await page.evaluate(
    (text) => localStorage.setItem('persist:carwash', text),
    JSON.stringify(released),
  );
  await restartOffline(page, '/customers');
  await expect(heading(page, '客户')).toBeVisible();
  await expect(page.getByText('加载失败')).toBeVisible();
  expect(await page.evaluate(() => JSON.parse(localStorage['persist:carwash']))).toEqual(released);
});
