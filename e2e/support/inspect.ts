import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

function layoutFaults() {
  const shown = (selector) =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.offsetWidth > 0 && !element.closest('.leaflet-container, [aria-hidden="true"]'),
    );
  const scrolls = (element) =>
    element !== null && (getComputedStyle(element).overflowY === 'auto' || scrolls(element.parentElement));
  const clipped = shown('[dir="auto"]').filter((element) => {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    const offScreen =
      left < -1 || right > innerWidth + 1 || (!scrolls(element) && (top < -1 || bottom > innerHeight + 1));
    return offScreen || (element.tagName !== 'INPUT' && element.scrollWidth > element.clientWidth + 1);
  });
  const small = shown(
    'button, input, [role="switch"], [role="radio"], [role="tab"], [role="checkbox"]',
  ).filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 48);
  return [
    ...clipped.map(({ textContent }) => `clipped: ${textContent}`),
    ...small.map(({ textContent }) => `small: ${textContent}`),
  ];
}

/** Checks what is on screen with axe, and for clipped text and small targets. Saves a picture to SCREENSHOTS, if set. */
export async function inspect(page, name) {
  // Sheets and dialogs fade in, and contrast cannot be judged before they have.
  await page.waitForTimeout(500);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)),
      name,
    )
    .toEqual([]);
  expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
  if (process.env.SCREENSHOTS) await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` });
}
