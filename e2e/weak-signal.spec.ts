import type { Page } from '@playwright/test';
import { expect, openAs, test } from './support';
import { button, fill } from './support/controls';
import { bar, heading, line, stockCounter } from './support/counter';
import type { TestShop } from './support/shop';

const addCars = (shop: TestShop, count: number) =>
  Promise.all(
    Array.from({ length: count }, (_, n) =>
      shop.call('POST', '/vehicles', { plate: `AA${1000 + n}` }),
    ),
  );

const leaveReadsUnanswered = (page: Page) =>
  page.route(/api\/(?!health)/, (route) =>
    route.request().method() === 'GET' ? undefined : route.continue(),
  );

test('the app comes compressed and is kept, and its page never is', async ({ request }) => {
  const page = await request.get('/customers');
  for (const served of [page, await request.get('/')]) {
    expect(served.headers()['cache-control']).toBe('no-store');
  }
  const script = /src="(.+?\.js)"/.exec(await page.text())![1]!;
  const get = (encoding: string) =>
    request.get(script, { headers: { 'accept-encoding': encoding } });
  const plain = await (await get('identity')).body();
  for (const encoding of ['br', 'gzip']) {
    const packed = await get(encoding);
    expect(packed.headers()).toMatchObject({
      'content-encoding': encoding,
      'content-type': expect.stringContaining('javascript'),
      'cache-control': 'max-age=31536000, immutable',
      vary: 'accept-encoding',
    });
    expect(Number(packed.headers()['content-length'])).toBeLessThan(plain.length / 3);
    expect((await packed.body()).equals(plain)).toBe(true);
  }
});

test('a wash waits for the charge and for nothing else', async ({ page, shop }) => {
  await (await stockCounter(shop)).sellStored(10_000);
  const catalogue = page.waitForResponse('**/api/services*');
  await openAs(page, (await shop.hire(['scan', 'redeem'])).token, '/scan');
  await (await catalogue).finished();
  await fill(page, { Plate: '粤B12345' });
  await button(page, 'Confirm').click();
  await expect(line(page, 'Balance')).toContainText('¥100.00');

  await leaveReadsUnanswered(page);
  await button(page, 'Wash').click();
  const charge = page.waitForResponse('**/redeem');
  await bar(page, 'Redeem').click();
  await expect(heading(page, 'Card charged')).toBeVisible();
  await expect(line(page, 'Balance')).toContainText('¥70.00');
  expect((await charge).headers()).not.toHaveProperty('content-encoding');
});

test('a long list comes compressed, and rests in place behind another screen', async ({
  page,
  shop,
}) => {
  await addCars(shop, 70);
  const laterPages: string[] = [];
  page.on('request', (sent) => sent.url().includes('cursor=') && laterPages.push(sent.url()));
  const firstPage = page.waitForResponse('**/api/customers');
  await openAs(page, shop.token, '/customers');
  expect((await firstPage).headers()['content-encoding']).toBe('gzip');

  const { items } = await shop.call('GET', '/customers?limit=500');
  const rowAt = (place: number) => button(page, new RegExp(items.at(place).plates[0]));
  async function scrollTo(place: number) {
    await page.mouse.move(200, 400);
    await expect(async () => {
      await page.mouse.wheel(0, 400);
      await expect(rowAt(place)).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [0] });
  }
  await scrollTo(15);
  await rowAt(15).click();
  await expect(line(page, 'Last visit')).toBeVisible();
  await button(page, 'Back').click();
  await expect(rowAt(15)).toBeInViewport();
  expect(laterPages).toEqual([]);
  await scrollTo(-1);
});
