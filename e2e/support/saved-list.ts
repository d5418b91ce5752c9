import { expect, type Page } from '@playwright/test';

/** Everything that the app has stored, as one text. */
export const stored = (page: Page) => page.evaluate(() => Object.values(localStorage).join('\n'));

export const expectSaved = (page: Page, text: string) =>
  expect.poll(() => stored(page), { timeout: 30_000 }).toContain(text);

/** Only the API is cut, as for an installed app, which has its own code whatever it has saved. */
export async function restartOffline(page: Page, route: string) {
  await page.route('**/api/**', (request) => request.abort());
  await page.goto(route);
}
