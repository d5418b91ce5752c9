import { expect, type Page } from '@playwright/test';

/** Everything that the app has stored, as one text. */
export const stored = (page: Page) => page.evaluate(() => Object.values(localStorage).join('\n'));

export const expectSaved = (page: Page, text: string) =>
  expect.poll(() => stored(page), { timeout: 30_000 }).toContain(text);

/** A phone starts the app without a connection. A browser needs one for the page, so only the API is cut. */
export async function restartOffline(page: Page, route: string) {
  await page.route('**/api/**', (request) => request.abort());
  await page.goto(route);
}
