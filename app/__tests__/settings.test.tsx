import { MINUTE_MS, SECOND_MS, regionTileOf } from '@cwm/core';
import { fakePhone } from '../test/fakePhone';
import { happen, openApp, subscribedApp, wait } from '../test/openApp';
import { pairPhones } from '../test/pairPhones';
import { HOME, setUpWorld } from '../test/world';

const world = setUpWorld();
const NOT_ASKED = {
  foreground: 'granted',
  background: 'undetermined',
  notifications: 'undetermined',
  precise: true,
  servicesOn: true,
};
const alertSwitch = (app) => app.getByRole('switch', { name: 'Approach alerts' });

async function openSettings(settings = {}, os = {}) {
  const app = await subscribedApp(world, settings, os);
  await app.tap('Settings');
  return app;
}

test('the alert switch explains each permission, and asks for one at a time', async () => {
  const app = await openSettings({}, { access: NOT_ASKED });
  await app.tap('Approach alerts', 'switch');
  expect([app.shows('Allow notifications'), app.os.prompts]).toEqual([true, []]);
  await app.tap('Continue');
  expect([app.shows('Allow location all the time'), app.os.prompts]).toEqual([true, ['notifications']]);
  await app.tap('Continue');
  expect(alertSwitch(app)).toBeChecked();
  expect(app.os.task).toMatchObject({ accuracy: 'balanced' });
});

test.each([
  ['notifications', 'Notifications are not allowed'],
  ['background', 'Background location is not allowed'],
])(
  'when %s is refused the switch stays off, explains and links to the system settings',
  async (kind, title) => {
    const app = await openSettings({}, { access: NOT_ASKED });
    app.os.answers[kind] = 'denied';
    await app.tap('Approach alerts', 'switch');
    while (app.shows('Continue')) await app.tap('Continue');
    expect(app.shows(title)).toBe(true);
    await app.tap('Open system settings');
    expect(alertSwitch(app)).not.toBeChecked();
    expect([app.os.opened, app.os.task]).toEqual([['settings'], null]);
  },
);

test('the contact-alert switch asks for notifications only', async () => {
  const app = await openSettings({}, { access: NOT_ASKED });
  await app.tap('Contact-in-area alerts', 'switch');
  await app.tap('Continue');
  expect([app.os.prompts, app.phone.state().settings.contactAlertsOn]).toEqual([['notifications'], true]);
});

test('radius and minimum level start at 200 m and 1, and can be changed', async () => {
  const app = await openSettings();
  expect(app.getAllByRole('radio', { checked: true })).toEqual(
    ['200', '1'].map((name) => app.getByRole('radio', { name })),
  );
  await app.tap('500', 'radio');
  await app.tap('3', 'radio');
  expect(app.phone.state().settings).toMatchObject({ alertRadiusM: 500, minLevel: 3 });
});

test('a permission taken away later shows in Settings and on the map, and fails the test alert', async () => {
  const app = await openSettings({ alertsOn: true });
  await app.tap('Send a test alert');
  expect([app.os.notifications[0].title, app.shows('Test alert sent')]).toEqual(['Test alert', true]);
  app.os.access = { ...app.os.access, notifications: 'denied' };
  await app.tap('Send a test alert');
  expect([app.shows('The test alert could not be shown'), app.shows(/^Alerts cannot reach you/)]).toEqual([
    true,
    true,
  ]);
  await app.tap('Back');
  expect([app.shows('Report'), app.shows(/^Alerts cannot reach you/)]).toEqual([true, true]);
});

test('the map offers alerts once', async () => {
  const app = await subscribedApp(world, { alertsOffered: false });
  await app.tap('Not now');
  await wait(SECOND_MS);
  app.unmount();
  app.phone.kill();
  const again = await openApp(app.phone);
  expect([again.shows('Report'), again.shows('Turn on alerts')]).toEqual([true, false]);
});

test('Reset App tells contacts, wipes everything, stops the task and returns to Onboarding', async () => {
  world.reportAt(0, 0);
  const [ana, ben] = [await world.phone({ alertsOn: true }), await world.phone()];
  await pairPhones(ana, ben);
  const [app, benApp] = [await openApp(ana), await openApp(ben)];
  await app.tap('Settings');
  await app.tap(/Reset App/);
  expect(ana.os.secureStorage.items.size).toBe(1);
  await app.tap('Erase everything');
  await wait(3 * SECOND_MS);

  expect(app.button('Continue')).toBeDisabled();
  expect([ana.os.secureStorage.items.size, ana.os.task, ana.os.watchers.size, ana.os.notifications]).toEqual([
    0,
    null,
    0,
    [],
  ]);
  expect([...ana.os.storage.items.values()].join()).not.toMatch(
    new RegExp(`Ben|fight|${regionTileOf(HOME)}`),
  );
  expect(benApp.shows('Contact ended pairing: Ana')).toBe(true);
});

describe('a reset that fails', () => {
  const FAILED = /could not be fully reset/;
  async function reset(app) {
    await app.tap(/^Reset App/);
    await app.tap('Erase everything');
    await wait(MINUTE_MS);
  }

  test('to save says so on Onboarding until it has been finished there, and leaves no old data', async () => {
    const [ana, ben] = [await world.phone(), await world.phone()];
    await pairPhones(ana, ben);
    const app = await openApp(ana);
    await app.tap('Settings');
    expect([...ana.os.storage.items.values()].join()).toMatch(/Ben/);
    // redux-persist logs each failed write of the area cache.
    const log = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    ana.os.storage.failWrites = true;
    await reset(app);
    expect([app.shows('Continue'), app.shows(FAILED)]).toEqual([true, true]);
    expect([...ana.os.storage.items.values()].join()).not.toMatch(/Ben/);
    ana.os.storage.failWrites = false;
    log.mockRestore();
    await app.tap('Reset App');
    await wait(SECOND_MS);
    expect([app.shows('Continue'), app.shows(FAILED)]).toEqual([true, false]);
  });

  test('to erase the key stays in Settings, and says so until it has been repeated', async () => {
    const app = await openSettings();
    const remove = jest.spyOn(app.os.secureStorage, 'removeItem').mockRejectedValue(new Error('locked'));
    await reset(app);
    expect([app.shows('Continue'), app.shows(FAILED)]).toEqual([false, true]);
    remove.mockRestore();
    await reset(app);
    expect([app.shows('Continue'), app.shows(FAILED)]).toEqual([true, false]);
  });
});

test('unreadable data gets a screen with Retry instead of a fresh start', async () => {
  const phone = await world.phone();
  await phone.runtime.save();
  phone.kill();
  phone.os.storage.failReads = true;
  const app = await openApp(phone);
  expect(app.shows('Your saved data could not be read')).toBe(true);
  phone.os.storage.failReads = false;
  await app.tap('Retry');
  expect(app.shows('Report')).toBe(true);
});

test('data that stays unreadable can be erased, with the keys', async () => {
  const phone = fakePhone(world.server);
  phone.os.storage.items.set('persist:user', '{');
  phone.os.secureStorage.items.set('identity', '{}');
  const app = await openApp(phone);
  await app.tap('Reset App');
  expect(app.shows(/Your contacts cannot be told/)).toBe(true);
  await app.tap('Erase everything');
  expect([app.shows('Continue'), phone.os.secureStorage.items.size]).toEqual([true, 0]);
});

test('screens and notifications follow the phone’s language', async () => {
  const app = await subscribedApp(world, { alertsOn: true }, { languages: ['pt', 'en'] });
  await happen(() => world.reportAt(0, 0));
  expect([app.shows('Relatar'), app.os.notifications[0].title]).toEqual([
    true,
    'Você está dentro: Briga · nível 2',
  ]);
});
