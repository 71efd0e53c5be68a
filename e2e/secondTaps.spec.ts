import { expect, test } from './support/fixtures';
import { BETWEEN_TAPS_MS } from './support/pace';
import {
  confirmPairing,
  launchWithCamera,
  openPairScreen,
  startScanning,
  WITH_CAMERA,
} from './support/pairing';

const NERVOUS_MS = 150;
const IMPATIENT_MS = 1000;

async function boxOf(target) {
  // Waits until the target stands still and nothing covers it.
  await target.click({ trial: true });
  return target.boundingBox();
}

/** Two taps on one spot. It returns the name of the control that ends up lying there. */
async function tapTwice({ page }, { x, y }, apartMs) {
  const input = await page.context().newCDPSession(page);
  // Each tap carries its own time, as a finger's does, so that a busy machine cannot pull the two apart.
  async function tap(at) {
    const click = { x, y, button: 'left', clickCount: 1, timestamp: at / 1000 };
    for (const type of ['mousePressed', 'mouseReleased'])
      await input.send('Input.dispatchMouseEvent', { type, ...click });
  }
  await page.waitForTimeout(BETWEEN_TAPS_MS);
  const firstAt = Date.now();
  await tap(firstAt);
  await page.waitForTimeout(apartMs);
  await tap(firstAt + apartMs);
  await page.waitForTimeout(2000);
  return page.evaluate(`document.elementFromPoint(${x}, ${y}).closest('button')?.textContent ?? ''`);
}

function middleOfOverlap(a, b) {
  const [left, right] = [Math.max(a.x, b.x), Math.min(a.x + a.width, b.x + b.width)];
  const [top, bottom] = [Math.max(a.y, b.y), Math.min(a.y + a.height, b.y + b.height)];
  return right - left > 8 && bottom - top > 8 ? { x: (left + right) / 2, y: (top + bottom) / 2 } : null;
}

async function paywallOf(town, options = {}) {
  const phone = await town.freshPhone(options);
  await phone.page.getByRole('checkbox').click();
  return phone;
}

test('a double tap on Report opens the sheet and reports nothing', async ({ town }) => {
  const phone = await town.phone();
  await expect(phone.text('No warning areas nearby')).toBeVisible();
  const { x, y, width, height } = await boxOf(phone.button('Report'));
  // Off centre, where the gap between two tiles cannot catch it.
  const under = await tapTwice(phone, { x: x + width / 4, y: y + height / 2 }, NERVOUS_MS);
  expect(under).toMatch(/Fight|Demonstration/);
  expect(phone.traffic.sent.filter((frame) => frame.includes('"report"'))).toEqual([]);
});

test('Restore twice, a second apart, buys nothing', async ({ town }) => {
  const phone = await paywallOf(town);
  await phone.button('Continue').click();
  const { x, y, width } = await boxOf(phone.button(phone.words.paywall.restore));
  await tapTwice(phone, { x: x + width / 2, y: y + 5 }, IMPATIENT_MS);
  await expect(phone.text(/^No active subscription/)).toBeVisible();
  await expect(phone.button('Report')).toHaveCount(0);
});

test('at 200% text, a double tap on Continue buys nothing', async ({ town }) => {
  // At this height a plan comes to lie where Continue was.
  const large = { fontPx: 32, viewport: { width: 390, height: 664 } };
  const [scout, phone] = [await paywallOf(town, large), await paywallOf(town, large)];
  await scout.button('Continue').click();
  await boxOf(scout.button(/^Monthly/));
  const plans = await Promise.all([/^Monthly/, /^Yearly/].map((name) => scout.button(name).boundingBox()));
  const proceed = await boxOf(phone.button('Continue'));
  const spot = plans.map((plan) => middleOfOverlap(proceed, plan)).find(Boolean);
  expect(await tapTwice(phone, spot!, NERVOUS_MS)).toMatch(/Monthly|Yearly/);
  await expect(phone.button('Report')).toHaveCount(0);
});

test('a double tap on a share duration does not stop another contact’s share', async ({ town }) => {
  const camera = await launchWithCamera();
  const phone = await town.phone();
  await phone.button('Contacts').click();
  for (const name of ['Ana', 'Ben']) {
    const other = await town.phone(WITH_CAMERA, camera.browser);
    await phone.button(phone.words.contacts.pair).click();
    await camera.pointAt(phone);
    await openPairScreen(other);
    await startScanning(other);
    await confirmPairing(phone, name);
    await confirmPairing(other, 'Sam');
    await phone.button(`Share with ${name}`).waitFor();
    await other.page.close();
  }
  // Ben's Stop is measured where it will lie once Ana's share runs too.
  for (const name of ['Ben', 'Ana']) {
    await phone.button(`Share with ${name}`).click();
    await phone.button('1 h').click();
  }
  const stops = phone.button(/^Stop/);
  await expect(stops).toHaveCount(2);
  const stop = await boxOf(phone.button(/^Stop.*Ben/));
  await phone.button(/^Stop.*Ana/).click();
  await phone.button('Share with Ana').click();
  const durations = await Promise.all(
    ['15 min', '1 h', '4 h', '8 h'].map((name) => boxOf(phone.button(name))),
  );
  const spot = durations.map((duration) => middleOfOverlap(stop, duration)).find(Boolean);
  expect(await tapTwice(phone, spot!, NERVOUS_MS)).toMatch(/Stop/);
  await expect(stops).toHaveCount(2);
  await camera.browser.close();
});
