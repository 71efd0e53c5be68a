import { setTimeout as sleep } from 'node:timers/promises';
import type { Locator, Page } from '@playwright/test';

/** Just over the time within which the app takes two taps on one spot for a double tap. */
export const BETWEEN_TAPS_MS = 620;

const lastTapAt = new WeakMap<Page, number>();
let isPaced = false;

/** Makes every locator's `click` leave a person's pause after the last click on the same page. */
export function tapAtPersonsPace(anyPage: Page): void {
  if (isPaced) return;
  isPaced = true;
  // Playwright's own `slowMo` would also slow every key press and every look at the page.
  const locators: Locator = Object.getPrototypeOf(anyPage.locator('html'));
  const { click } = locators;
  locators.click = async function (this: Locator, options) {
    const sinceLastMs = performance.now() - (lastTapAt.get(this.page()) ?? -Infinity);
    await sleep(Math.max(0, BETWEEN_TAPS_MS - sinceLastMs));
    await click.call(this, options);
    lastTapAt.set(this.page(), performance.now());
  };
}
