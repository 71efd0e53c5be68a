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

const SMALL = { width: 320, height: 568 };
const LOOKS = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark', viewport: SMALL },
  large: { colorScheme: 'light', viewport: SMALL, fontPx: 32 },
  // The longest of the four languages.
  french: { colorScheme: 'light', viewport: SMALL, locale: 'fr-FR' },
};
const startingWith = (text) => new RegExp(`^${text.split('{{')[0]}`);

for (const [look, options] of Object.entries(LOOKS)) {
  test(`the walker’s screens are accessible and clip nothing: ${look}`, async ({ town }) => {
    const phone = await town.freshPhone(options);
    const { page, words, button, text } = phone;
    const see = (name) => inspect(page, `${look}/${name}`);
    const back = () => button(words.common.back).click();
    const close = () => button(words.common.close).click();

    await page.getByRole('checkbox').waitFor();
    await see('01-onboarding');
    await page.getByRole('checkbox').click();
    await button(words.common.continue).click();
    await see('02-paywall');
    await button(startingWith(words.paywall.monthly)).click();
    await text(words.status.clear).waitFor();
    await see('03-clear');
    await button(words.map.turnOnAlerts).click();

    await town.reportAt(30, 700);
    await town.reportAt(290, 750, 'weather');
    await town.reportAt(150, 800, 'police');
    await town.reportAt(150, 800, 'fight');
    await town.reportAt(150, 800, 'police');
    await see('04-areas');
    await page.getByTestId('status-card').click();
    await see('05-nearby');
    await page
      .getByTestId('sheet')
      .getByRole('button', { name: startingWith(words.categories.fight.short) })
      .click();
    await see('06-detail');
    await close();
    await close();

    await button(words.report.button).click();
    await see('07-report');
    await button(new RegExp(words.report.chooseSquare)).click();
    await see('07-squares');
    await page.getByRole('radio', { name: words.report.ownSquare }).click();
    await button(words.categories.gathering.full).click();
    await see('08-reported');
    await button(words.report.button).click();
    await see('09-limited');
    await close();

    // Inside a level 1 by now, the walker meets the card and the banner in the other two colours.
    for (const [level, colour] of Object.entries({ 2: 'rgb(255, 138, 0)', 3: 'rgb(217, 32, 32)' })) {
      await town.reportAt(0, 0);
      await expect(page.getByTestId('status-card')).toHaveCSS('background-color', colour);
      await see(`09-inside-${level}`);
    }

    await button(words.settings.title).click();
    await see('10-settings');
    await button(startingWith(words.settings.reset)).click();
    await see('11-reset');
    await button(words.common.cancel).click();
    await see('12-settings-end');
    await button(words.privacy.title).click();
    await see('13-privacy');
    await back();
    await back();

    await town.server.kill();
    await text(startingWith(words.map.offline.split('(')[0])).waitFor();
    await see('14-offline');
    await expect(text(startingWith(words.map.offline.split('(')[0]))).toBeInViewport({ ratio: 0.9 });
  });

  test(`the screens without a good position are accessible and clip nothing: ${look}`, async ({ town }) => {
    const denied = await town.phone({ ...options, permissions: [] });
    const { page, words, button } = denied;
    await expect(denied.text(words.location.denied)).toBeVisible();
    await inspect(page, `${look}/15-denied`);
    await button(words.settings.title).click();
    await page.getByRole('switch').first().click();
    await inspect(page, `${look}/16-permission`);

    const weak = await town.phone({
      ...options,
      geolocation: { latitude: HOME.lat, longitude: HOME.lng, accuracy: 500 },
    });
    await weak.button(words.common.notNow).click();
    await expect(weak.text(words.status.weak)).toBeVisible();
    await inspect(weak.page, `${look}/17-weak`);

    const secondTab = await weak.page.context().newPage();
    await secondTab.goto(town.server.url);
    await secondTab.getByText(words.storage.inUseTitle).waitFor();
    await inspect(secondTab, `${look}/27-second-tab`);
  });

  test(`Check this phone is accessible and clips nothing: ${look}`, async ({ town }) => {
    const { page, words, button, text } = await town.phone(options);
    const see = (name) => inspect(page, `${look}/${name}`);
    await button(words.settings.title).click();
    await button(words.checkup.title).click();
    await see('28-checkup');
    await button(words.checkup.fix.turnOn).click();
    await town.server.kill();
    await button(words.checkup.fix.reconnect).scrollIntoViewIfNeeded();
    await see('29-checkup-offline');
    await button(words.checkup.test.send).click();
    await text(startingWith(words.checkup.test.due)).waitFor();
    await see('30-checkup-test');
    await button(words.checkup.text.show).click();
    await button(words.checkup.text.share).scrollIntoViewIfNeeded();
    await see('31-checkup-text');
  });

  test(`the contact screens are accessible and clip nothing: ${look}`, async ({ town }) => {
    const camera = await launchWithCamera();
    const phone = await town.phone(options);
    const other = await town.phone({ ...WITH_CAMERA, at: destination(HOME, 60, 250) }, camera.browser);
    const { page, words, button } = phone;
    const see = (name) => inspect(page, `${look}/${name}`);

    await button(words.contacts.title).click();
    await see('18-no-contacts');
    await button(words.contacts.pair).click();
    await startScanning(phone);
    await see('19-scan');
    await page.getByRole('tab', { name: words.pair.show }).click();
    await camera.pointAt(phone);
    await see('20-show');
    await openPairScreen(other);
    await startScanning(other);
    await page.getByTestId('safety-code').waitFor();
    await button(words.pair.confirm).click();
    await see('21-compare');
    await confirmPairing(phone, 'Maria-Fernanda de Albuquerque');
    await confirmPairing(other, 'Sam');
    await other.button('Share with Sam').click();
    await other.button('1 h').click();

    await button(startingWith(words.contacts.shareWith)).click();
    await see('22-share');
    await button(words.contacts.durations.open).click();
    await see('23-contacts');
    await button(/^Maria/).click();
    await see('24-contact');
    await button(words.contact.showOnMap).click();
    await page.getByTestId('contact-pin').waitFor();
    await see('25-sharing');

    await town.server.kill();
    await button(words.settings.title).click();
    await button(startingWith(words.settings.manage)).click();
    await button(words.settings.endTest).click();
    await button(words.common.back).click();
    await button(words.contacts.title).click();
    await phone.text(words.contacts.offline).waitFor();
    await see('26-lapsed-offline');
    await camera.browser.close();
  });
}
