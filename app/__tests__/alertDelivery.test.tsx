import { MINUTE_MS, SECOND_MS } from '@cwm/core';
import { notify } from '../src/store/device/notifications';
import { happen, subscribedApp, wait } from '../test/openApp';
import { setUpWorld } from '../test/world';

const world = setUpWorld();
const TEST_WORDS = 'This is how an approach alert reaches you.';

async function openSettings() {
  const app = await subscribedApp(world, { alertsOn: true });
  await app.tap('Settings');
  return app;
}

async function sendTestAlert(app) {
  await wait(SECOND_MS);
  await app.tap('Send a test alert');
}

test('each test alert sounds, and replaces the last', async () => {
  const app = await openSettings();
  await sendTestAlert(app);
  await sendTestAlert(app);
  expect([app.os.notifications.length, app.os.tray.size, app.shows(TEST_WORDS)]).toEqual([2, 1, true]);
});

test.each([
  ['its channel is muted', (app) => (app.os.access = { ...app.os.access, mutedChannels: ['level1'] })],
  [
    'the system refuses it',
    (app) => jest.spyOn(app.phone.services.notifications, 'show').mockRejectedValue(new Error('refused')),
  ],
])('a test alert does not claim to have come through when %s', async (_, hinder) => {
  const app = await openSettings();
  await sendTestAlert(app);
  hinder(app);
  await sendTestAlert(app);
  expect([app.shows('The test alert could not be shown'), app.shows(TEST_WORDS), app.os.tray.size]).toEqual([
    true,
    false,
    0,
  ]);
});

test('the bell stops saying "Alerts on" as soon as the card asks for a better signal', async () => {
  const app = await subscribedApp(world, { alertsOn: true });
  const saying = () => [app.shows('Alerts on'), app.shows(/better signal/)];
  expect(saying()).toEqual([true, false]);
  await happen(() => (app.os.accuracyM = 600), 2.5 * MINUTE_MS);
  expect(saying()).toEqual([false, true]);
});

test('a contact’s banner waits for that of a fight, and then has its full time', async () => {
  const app = await subscribedApp(world, { alertsOn: true });
  const banner = () => app.queryByTestId('alert-banner');
  await happen(() => world.reportAt(0, 0), SECOND_MS);
  const news = {
    id: 'ben',
    channel: 'contacts',
    title: 'Ben',
    body: '',
    target: { pairingId: 'ben' },
  } as const;
  await happen(() => notify(app.phone.runtime, news), 10 * SECOND_MS);
  expect(banner()).toHaveTextContent(/Fight/);
  await wait(2 * SECOND_MS);
  await wait(10 * SECOND_MS);
  expect(banner()).toHaveTextContent(/Ben/);
  await wait(3 * SECOND_MS);
  expect(banner()).toBeNull();
});
