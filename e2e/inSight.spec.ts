import { destination } from '@cwm/core';
import { expect, HOME, test } from './support/fixtures';
import { inspect } from './support/inspect';
import {
  confirmPairing,
  launchWithCamera,
  openPairScreen,
  startScanning,
  WITH_CAMERA,
} from './support/pairing';

const CRAMPED = { viewport: { width: 320, height: 568 }, fontPx: 32, colorScheme: 'dark' };

/** The names of the controls that lie directly under a banner or a toast. */
const coveredControls = (page) =>
  page.evaluate(() => {
    const names = new Set();
    for (const message of document.querySelectorAll('[role="alert"]')) {
      const { left, right, top, bottom } = message.getBoundingClientRect();
      const layer = message.closest('[aria-modal]') ?? document.body;
      for (let y = top + 1; y < bottom; y += 6)
        for (let x = left + 1; x < right; x += 12)
          for (const under of document.elementsFromPoint(x, y))
            if (under.matches('button, [role="switch"]') && layer.contains(under) && !message.contains(under))
              names.add(under.ariaLabel ?? under.textContent);
    }
    return [...names];
  });

const fillStorage = (page) =>
  page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });

for (const [size, options] of Object.entries({ usual: {}, cramped: CRAMPED })) {
  async function expectNothingCovered({ page }, name) {
    await expect.poll(() => coveredControls(page), { message: name, timeout: 2000 }).toEqual([]);
    await expect(page.getByRole('alert'), name).toBeVisible();
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/${size}-${name}.png` });
  }

  test(`the thank-you covers no control on a ${size} screen`, async ({ town }) => {
    const phone = await town.phone(options);
    await phone.report('Fight or altercation');
    await expectNothingCovered(phone, 'toast');
    await expect(phone.button('Turn on alerts')).toBeVisible();
  });

  for (const [name, taps] of Object.entries({
    map: [],
    report: ['Report'],
    settings: ['Settings'],
    dialog: ['Settings', /^Reset App/],
  })) {
    test(`a banner covers no control on a ${size} screen: ${name}`, async ({ town }) => {
      const phone = await town.phone(options);
      for (const label of ['Turn on alerts', ...taps]) await phone.button(label).click();
      await town.reportAt(0, 0);
      await phone.page.getByTestId('alert-banner').waitFor();
      await expectNothingCovered(phone, `banner-${name}`);
    });
  }
}

for (const locale of ['es-ES', 'fr-FR', 'pt-BR']) {
  test(`on a cramped screen in ${locale}, the bell is whole and a banner leaves the card in sight`, async ({
    town,
  }) => {
    const { page, words, button } = await town.phone({ ...CRAMPED, locale });
    await inspect(page, `bell-off-${locale}`);
    await button(words.map.turnOnAlerts).click();
    await town.reportAt(0, 0);
    await page.getByTestId('alert-banner').waitFor();
    await expect(page.getByTestId('status-card')).toBeInViewport({ ratio: 1, timeout: 2000 });
    await inspect(page, `bell-on-${locale}`);
  });
}

test('at 200% text on a small phone, the answers of the store and of a failed reset are in sight', async ({
  town,
}) => {
  const { page, button, text } = await town.freshPhone(CRAMPED);
  await page.getByRole('checkbox').click();
  await button('Continue').click();
  await button('Restore').click();
  await expect(text('No active subscription was found.')).toBeInViewport({ ratio: 1 });

  await fillStorage(page);
  await button(/^Monthly/).click();
  await expect(text(/Free some storage/)).toBeInViewport({ ratio: 1 });
  await inspect(page, 'paywall-answer');

  for (const label of ['Settings', /^Reset App/, 'Erase everything']) await button(label).click();
  await expect(text(/could not be fully reset/)).toBeInViewport({ ratio: 1 });
  await inspect(page, 'reset-failed');
});

test('a contact off the screen is one tap away, on the map and in the list', async ({ town }) => {
  const camera = await launchWithCamera();
  const ana = await town.phone({ at: destination(HOME, 45, 3000) });
  const ben = await town.phone(WITH_CAMERA, camera.browser);
  await ben.button('Settings').click();
  await ben.page.getByRole('switch', { name: 'Contact-in-area alerts' }).click();
  await ben.button('Back').click();
  await Promise.all([ana, ben].map(openPairScreen));
  await camera.pointAt(ana);
  await startScanning(ben);
  await confirmPairing(ana, 'Ben');
  await confirmPairing(ben, 'Ana', null);
  await ana.button('Share with Ben').click();
  await ana.button('1 h').click();

  const marker = ben.page.getByTestId('contact-pin');
  await ben.button('Show on map, Ana').waitFor();
  await inspect(ben.page, 'sharer-row');
  await ben.button('Show on map, Ana').click();
  await expect(marker).toBeInViewport();
  await ben.button('Close').click();
  await expect(ben.page.getByTestId('walker')).toBeInViewport();
  await inspect(ben.page, 'sharer-off-screen');
  await ben.button(/^Show on map: Ana, .*north-east$/).click();
  await expect(marker).toBeInViewport();
  await inspect(ben.page, 'sharer-followed');
  await camera.browser.close();
});
