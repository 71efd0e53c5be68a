import { MINUTE_MS, SECOND_MS } from '@cwm/core';
import { happen, subscribedApp, wait } from '../test/openApp';
import { setUpWorld } from '../test/world';

const world = setUpWorld();

async function openSettings(settings = {}, os = {}) {
  const app = await subscribedApp(world, settings, os);
  await app.tap('Settings');
  return app;
}

const allow = (app, change) => happen(() => (app.os.access = { ...app.os.access, ...change }), 5 * SECOND_MS);

test('a permission that was refused and then allowed in the system settings turns the alerts on', async () => {
  const app = await openSettings();
  await allow(app, { notifications: 'denied' });
  app.os.answers.notifications = 'denied';
  await app.tap('Approach alerts', 'switch');
  await app.tap('Continue');
  await app.tap('Open system settings');
  await happen(() => app.phone.setInFront(false), MINUTE_MS);
  app.os.access = { ...app.os.access, notifications: 'granted' };
  await happen(() => app.phone.setInFront(true));
  expect(app.getByRole('switch', { name: 'Approach alerts' })).toBeChecked();
});

test('Settings warns when alerts have no position at all', async () => {
  const app = await openSettings({ alertsOn: true }, { position: null });
  expect(app.shows('Alerts are waiting for your position.')).toBe(true);
});

test.each([{ notifications: 'denied' }, { mutedChannels: ['contacts'] }])(
  'Settings warns when contact alerts meet %j',
  async (change) => {
    const app = await openSettings({ contactAlertsOn: true });
    expect(app.shows(/^Contact alerts cannot reach you/)).toBe(false);
    await allow(app, change);
    expect(app.shows(/^Contact alerts cannot reach you/)).toBe(true);
  },
);

test('a rise in level sounds only once its switch is on', async () => {
  const app = await openSettings();
  expect(app.getByRole('switch', { name: 'Sound when an area gets worse' })).not.toBeChecked();
  await app.tap('Sound when an area gets worse', 'switch');
  await wait();
  expect(app.phone.state().settings.soundsOnRise).toBe(true);
});

test('a phone that uses feet gets them beside the metres', async () => {
  const app = await openSettings({}, { usesFeet: true });
  expect(app.shows("200 m (660 ft) before an area's edge")).toBe(true);
});
