import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** Signs the page in the way a phone that was signed in earlier is: from its saved session. */
export async function openAs(page: Page, token: string, route = '/') {
  await page.goto('/api/health');
  await page.evaluate(
    (session) => localStorage.setItem('persist:carwash', JSON.stringify({ session })),
    JSON.stringify({ token, me: null }),
  );
  await page.goto(route);
}

/** Colours read in the middle of a fade are not the screen's colours. */
async function settle(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    const ending = document
      .getAnimations()
      .filter((animation) => animation.effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(ending.map((animation) => animation.finished));
  });
}

export async function expectAccessible(page: Page) {
  await settle(page);
  if (!(await page.evaluate('"axe" in window'))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    'axe.run({ resultTypes: ["violations"] })',
  );
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect(faults).toEqual([]);
}

/** Saves the screen at the test's size and at a small phone's, when SCREENSHOT_DIR is set. */
export async function screenshot(page: Page, name: string) {
  const folder = process.env.SCREENSHOT_DIR;
  if (!folder) return;
  const usual = page.viewportSize()!;
  for (const [suffix, size] of [
    ['-small', { width: 360, height: 640 }],
    ['', usual],
  ] as const) {
    await page.setViewportSize(size);
    await page.waitForTimeout(400);
    await page.screenshot({ path: path.join(folder, `${name}${suffix}.png`) });
  }
}
