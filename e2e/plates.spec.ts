import type { Page } from '@playwright/test';
import type { Sharp } from 'sharp';
import { car, plate, sign } from '../server/test/photos';
import { expect, expectAccessible, inChinese, openAs, screenshot, test } from './support';
import { button } from './support/controls';
import { line } from './support/counter';
import { expectSaved } from './support/saved-list';

test.use({ hasTouch: true, isMobile: true });

const usual = () => car(plate('粤B·12345', 'blue'));
const field = (page: Page, name = 'Plate') =>
  page.getByRole('textbox', { name, exact: true }).last();

/** Presses a button that opens the camera, and takes this picture. */
async function photograph(page: Page, opener: string, picture: Sharp | Buffer) {
  const buffer = Buffer.isBuffer(picture) ? picture : await picture.jpeg().toBuffer();
  const camera = page.waitForEvent('filechooser');
  await button(page, opener).click();
  await (await camera).setFiles({ name: 'car.jpg', mimeType: 'image/jpeg', buffer });
}

test('acceptance 2: a photo of an unknown plate becomes a customer with no cards', async ({
  page,
  shop,
}) => {
  await openAs(page, shop.token);
  const upload = page.waitForRequest('**/plates/recognise');
  // As a phone saves it: twelve megapixels, on its side, with the turn in EXIF.
  const original = usual().rotate(270).resize(3000, 4000).withMetadata({ orientation: 6 });
  await photograph(page, 'Scan Plate', original);
  await expect(field(page)).toHaveValue('粤B 12345');
  expect(Number(await (await upload).headerValue('content-length'))).toBeLessThan(60_000);
  await screenshot(page, 'scan-read');
  await button(page, 'Confirm').click();

  await expect(page.getByRole('heading', { name: 'New vehicle' })).toBeVisible();
  await expect(field(page)).toHaveValue('粤B12345');
  await expect(page.getByRole('radio', { name: 'Mainland' })).toBeChecked();
  await button(page, 'Save').click();
  await expect(button(page, 'Wash')).toBeVisible();
  await page.goto('/customers');
  await expect(button(page, /粤B12345/)).toContainText('0 cards');
});

test("a member's similar plate is one tap away, and not chosen", async ({ page, shop }) => {
  await shop.call('POST', '/vehicles', { plate: '粤B12845', name: 'Regular member' });
  await openAs(page, (await shop.hire(['scan', 'redeem'])).token);
  await photograph(page, 'Scan Plate', usual());
  const similar = page.getByRole('radio', { name: /粤B12845/ });
  await expect(similar).toContainText('Similar');
  await expect(similar).not.toBeChecked();
  await expect(field(page)).toHaveValue('粤B 12345');
  await expectAccessible(page);
  await screenshot(page, 'scan-similar');
  await similar.click();
  await button(page, 'Confirm').click();
  await expect(page.getByText('Regular member')).toBeVisible();
});

test('no plate, or no picture, says so and leaves no earlier reading', async ({ page, shop }) => {
  await openAs(page, shop.token);
  await photograph(page, 'Scan Plate', usual());
  await expect(field(page)).toHaveValue('粤B 12345');
  await photograph(page, 'Retake', sign('TEL 2345 6789'));
  await expect(page.getByText('No plate found')).toBeVisible();
  await expect(field(page)).toHaveValue('');
  await screenshot(page, 'scan-none');
  await photograph(page, 'Retake', Buffer.from('not a picture'));
  await expect(page.getByRole('alert')).toContainText('Use JPEG, PNG or WebP');
  await screenshot(page, 'scan-failed');
});

test('what is typed during a slow upload stays', async ({ page, shop }) => {
  await openAs(page, shop.token);
  const upload = new Promise<() => Promise<void>>(
    (hold) => void page.route('**/plates/recognise', (route) => hold(() => route.continue())),
  );
  await photograph(page, 'Scan Plate', usual());
  await expect(page.getByText('Reading the plate…')).toBeVisible();
  await field(page).fill('KT24');
  await (
    await upload
  )();
  await expect(page.getByText('Reading the plate…')).toBeHidden();
  await expect(field(page)).toHaveValue('KT24');
  await page.getByRole('radio', { name: '粤B12345' }).click();
  await expect(field(page)).toHaveValue('粤B 12345');
});

test('the province used last has the first key', async ({ page, shop }) => {
  await openAs(page, shop.token, '/scan');
  await field(page).fill('琼a12345');
  await button(page, 'Confirm').click();
  await expectSaved(page, '琼京津');
  await page.goto('/scan');
  await expect(line(page, 'Province')).toHaveText(/^Province琼京津.{27}宁$/);
});

test('offline, and without the scan permission, there is only typing', async ({
  page,
  context,
  shop,
}) => {
  await openAs(page, (await shop.hire(['redeem'])).token, '/scan');
  await expect(field(page)).toBeEditable();
  await expect(button(page, 'Take photo')).toBeHidden();

  await openAs(page, shop.token, '/scan');
  await expect(button(page, 'Take photo')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('Offline – type the plate')).toBeVisible();
  await expect(button(page, 'Take photo')).toBeHidden();
  await expect(field(page)).toBeEditable();
  await screenshot(page, 'scan-offline');
});

test.describe('in Chinese', () => {
  test.use(inChinese);

  test('a cross-border car offers the plate that the shop knows', async ({ page, shop }) => {
    await shop.call('POST', '/vehicles', { plate: 'KT2468' });
    await openAs(page, shop.token);
    const plates = [
      plate('KT 2468', 'white', { y: 500 }),
      plate('粤Z·F023港', 'black', { y: 640 }),
    ];
    await photograph(page, '扫车牌', car(...plates));
    await expect(page.getByRole('radio', { name: /KT2468/ })).toContainText('本店客户');
    await expect(page.getByRole('radio', { name: '粤ZF023港' })).toBeVisible();
    await screenshot(page, 'scan-zh');
  });
});
