import { expect, type Page } from '@playwright/test';
import { expectAccessible, screenshot } from './page';

/**
 * Text that runs off a small phone's side, a figure or word split over lines, or a key with no wording.
 * Also text outside a `Text`, which a browser draws and a phone refuses.
 */
function faultyText() {
  const faults: string[] = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode as Text;
    const parent = node.parentElement!;
    if (!parent.checkVisibility() || parent.closest('[role=img], [aria-hidden=true]')) continue;
    const { left, right } = parent.getBoundingClientRect();
    const wholes = node.data.matchAll(/-?¥[\d,.]+\d|(?<!\S)[a-z]+(?!\S)/gi);
    const isSplit = [...wholes].some(({ 0: whole, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + whole.length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
    });
    const unworded = /^[a-z]+(\.[a-z_]+)+$|{{/i.test(node.data);
    const isBare = parent.matches('div:not([dir])') && !!document.getElementById('root');
    if (left < 0 || right > innerWidth || isSplit || unworded || isBare) faults.push(node.data);
  }
  return faults;
}

/** The open screen passes axe and fits a small phone. */
export async function inspect(page: Page, name: string) {
  await screenshot(page, name);
  const usual = page.viewportSize()!;
  await page.setViewportSize({ width: 360, height: 640 });
  await expectAccessible(page);
  expect.soft(await page.evaluate(faultyText), name).toEqual([]);
  await page.setViewportSize(usual);
}
