import { expect, openAs, test } from './support';
import { moneyCalls, stockCounter } from './support/counter';

// On a shop's own network the page is not a secure context, and browsers withhold some APIs.
const HOST = 'carwash.test';

test.use({
  launchOptions: [
    ({ launchOptions }, provide) =>
      provide({
        ...launchOptions,
        args: [`--host-resolver-rules=MAP ${HOST} 127.0.0.1, MAP * ~NOTFOUND`, '--no-proxy-server'],
      }),
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(`http://${HOST}:${new URL(server.url).port}`),
});

for (const [name, { recorded, prepare, succeeded }] of Object.entries(moneyCalls)) {
  test(`${name} works over plain HTTP`, async ({ page, shop }) => {
    const counter = await stockCounter(shop);
    const confirm = await prepare(page, counter);
    expect(await page.evaluate('[isSecureContext, typeof crypto.randomUUID]')).toEqual([
      false,
      'undefined',
    ]);
    const before = await counter.recorded(recorded);
    await confirm.click();
    await expect(page.getByText(succeeded, { exact: true })).toBeVisible();
    expect(await counter.recorded(recorded)).toHaveLength(before.length + 1);
  });
}

test('an invitation is copied over plain HTTP', async ({ page, shop }) => {
  const email = 'washer@example.com';
  const { code } = await shop.call('POST', '/invites', { email, permissions: ['scan'] });
  await openAs(page, shop.token, '/staff');
  await page.getByRole('button', { name: email }).click();
  await page.getByRole('button', { name: 'Copy invitation' }).click();
  await expect(page.getByRole('dialog').getByText('Copied')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Invite staff' }).click();
  await page.getByRole('textbox', { name: 'Email' }).press('ControlOrMeta+V');
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(new RegExp(code));
});
