import { areaCentre } from '@cwm/core';
import { expect, receivedAreas, test } from './support/fixtures';

// The look takes its turn with the app's calls, or it could itself make Chromium lose a notification.
const titlesOnShow = (phone) =>
  phone.page.evaluate(`navigator.locks.request('notifications', async () => {
    const registration = await navigator.serviceWorker.ready;
    return (await registration.getNotifications()).map(({ title }) => title);
  })`);

test('the first alert is shown although the server has gone by then', async ({ town }) => {
  await town.reportAt(0, 1000);
  const phone = await town.phone();
  await phone.button('Turn on alerts').click();
  await expect(phone.circles(2)).toHaveCount(1);
  await town.server.kill();
  await phone.moveTo(areaCentre(receivedAreas(phone)[0]));
  await expect.poll(phone.notifications).toEqual(['You are inside: Fight · level 2']);
});

test('an alert does not wait for the browser’s check for a newer service worker', async ({ town }) => {
  await town.reportAt(0, 1000);
  const phone = await town.phone();
  await phone.button('Turn on alerts').click();
  await expect(phone.circles(2)).toHaveCount(1);
  await phone.page.evaluate('navigator.serviceWorker.ready');
  // For as long as such a check lasts, Chromium answers no call to register.
  await phone.page.evaluate(() => {
    navigator.serviceWorker.register = () => new Promise(() => {});
  });
  await phone.moveTo(areaCentre(receivedAreas(phone)[0]));
  await expect.poll(phone.notifications).toEqual(['You are inside: Fight · level 2']);
});

test('turning alerts off and on in range brings the notification back every time', async ({ town }) => {
  await town.reportAt(0, 0);
  const phone = await town.phone();
  await phone.button('Turn on alerts').click();
  await phone.button(phone.words.common.dismissAlert).click();
  await phone.button('Settings').click();
  const alerts = phone.page.getByRole('switch', { name: 'Approach alerts' });
  for (let round = 0; round < 20; round++) {
    await alerts.dispatchEvent('click');
    await expect(alerts).not.toBeChecked();
    await alerts.dispatchEvent('click');
    await expect(alerts).toBeChecked();
    await phone.page.waitForTimeout(300);
    await expect
      .poll(() => titlesOnShow(phone), { timeout: 3000 })
      .toEqual(['You are inside: Fight · level 2']);
  }
});

test('test alerts replace one another', async ({ town }) => {
  const phone = await town.phone();
  await phone.button('Turn on alerts').click();
  await phone.button('Settings').click();
  for (const count of [1, 2, 3]) {
    await phone.button(phone.words.settings.testAlert).click();
    await expect.poll(phone.notifications).toHaveLength(count);
  }
  expect(await titlesOnShow(phone)).toEqual(['Test alert']);
});
