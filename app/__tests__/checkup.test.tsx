import { cellOf, HOUR_MS, MINUTE_MS, SECOND_MS, regionTileOfCell } from '@cwm/core';
import { within } from '@testing-library/react-native';
import { startSharing } from '../src/store/contacts/commands';
import { sendReport } from '../src/store/reports/commands';
import { fakePhone } from '../test/fakePhone';
import { happen, openApp, subscribedApp, wait } from '../test/openApp';
import { pairPhones } from '../test/pairPhones';
import { reopenAfter } from '../test/reopen';
import { showMap } from '../test/showMap';
import { HOME, pass, rest, restart, setUpWorld } from '../test/world';

const world = setUpWorld();
const ALL_GOOD = 'Nothing needs fixing just now';

async function openCheckup(phone) {
  const app = await openApp(phone);
  await app.tap('Settings');
  await app.tap('Check this phone');
  return app;
}

/** With alerts on and some streets saved. */
async function soundPhone(os = {}) {
  const phone = await world.phone({ alertsOn: true, alertsOffered: true }, os);
  showMap(phone.runtime, HOME, 12, true);
  await pass(SECOND_MS);
  await restart(phone);
  return phone;
}

const rowSays = (app, name, text) => within(app.getByTestId(`check-${name}`)).queryAllByText(text).length > 0;

/** The user changes something in the system's settings, and comes back. */
async function comeBackWith(app, changes) {
  await happen(() => app.phone.setInFront(false));
  Object.assign(app.os, changes);
  await happen(() => app.phone.setInFront(true));
}

async function sharedText(app) {
  await app.tap('Share the text');
  return app.os.sharedTexts.at(-1);
}

test('each fault shows in its row, with a button that leads to its cure', async () => {
  const app = await openCheckup(await soundPhone());
  const { access } = app.os;
  expect([app.shows(ALL_GOOD), app.shows('Battery optimisation')]).toEqual([true, false]);
  for (const [fault, row, text, button, outcome] of [
    [{ precise: false }, 'location', /approximate/, 'Open system settings', 'settings'],
    [{ servicesOn: false }, 'location', /services are off/, 'Open system settings', 'location settings'],
    [{ foreground: 'undetermined' }, 'location', 'Not allowed yet', 'Allow location', 'foreground'],
    [
      { background: 'undetermined' },
      'background',
      /Not allowed yet/,
      'Allow location all the time',
      'background',
    ],
    [{ background: 'denied' }, 'background', /Not allowed\./, 'Open system settings', 'settings'],
    [
      { notifications: 'undetermined' },
      'notifications',
      'Not allowed yet',
      'Allow notifications',
      'notifications',
    ],
    [
      { mutedChannels: ['level3'] },
      'notifications',
      'Switched off: Level 3 alerts',
      'Open system settings',
      'settings',
    ],
  ] as const) {
    await comeBackWith(app, { access: { ...access, ...fault }, opened: [], prompts: [] });
    expect([fault, rowSays(app, row, text), app.shows('1 thing needs fixing')]).toEqual([fault, true, true]);
    await app.tap(button);
    expect([...app.os.opened, ...app.os.prompts]).toEqual([outcome]);
    await comeBackWith(app, { access });
    expect(app.shows(ALL_GOOD)).toBe(true);
  }
});

test('a phone with no alerts, server or streets is led to each', async () => {
  const app = await openCheckup(await world.phone({}, { network: 'down' }));
  expect(['3 things need fixing', /cannot be reached/, /only while alerts are on/].map(app.shows)).toEqual([
    true,
    true,
    true,
  ]);
  await app.tap('Turn on alerts');
  app.os.network = 'up';
  await app.tap('Connect again');
  expect([rowSays(app, 'alerts', 'On'), rowSays(app, 'server', 'Connected')]).toEqual([true, true]);
  await app.tap('Open the map');
  expect(app.map().onScreen).toBe(true);
});

describe("Android's battery optimisation", () => {
  test('has a row, which is mended on coming back from its setting', async () => {
    const app = await openCheckup(await soundPhone({ isBatteryOptimised: true }));
    await app.tap('Battery setting');
    expect(app.os.opened).toEqual(['battery setting']);
    await comeBackWith(app, { isBatteryOptimised: false });
    expect([rowSays(app, 'battery', 'This app is exempt.'), app.shows(ALL_GOOD)]).toEqual([true, true]);
  });

  test('is named by the notice that the app was ended, which leads to the setting', async () => {
    const before = await subscribedApp(world, { alertsOn: true }, { isBatteryOptimised: true });
    const app = await reopenAfter(before, HOUR_MS);
    expect(app.shows(/interrupted at 22:00\. Android's battery optimisation/)).toBe(true);
    await app.tap('Battery setting');
    app.phone.services.battery.openSetting = () => Promise.reject(new Error('No such activity'));
    await wait(SECOND_MS);
    await app.tap('Battery setting');
    expect(app.os.opened).toEqual(['battery setting', 'settings']);

    await comeBackWith(app, { isBatteryOptimised: false });
    expect([/interrupted at 22:00/, /optimisation/, 'Battery setting'].map(app.shows)).toEqual([
      true,
      false,
      false,
    ]);
  });
});

describe('the delayed test alert', () => {
  test('is left with the system on a channel of real alerts, and outlasts the app', async () => {
    const app = await openCheckup(await world.phone({ minLevel: 2 }));
    await app.tap('Send it in a minute');
    const firesAt = Date.now() + MINUTE_MS;
    await wait(10 * SECOND_MS);
    expect([app.shows('Due in about 0:50'), app.os.notifications]).toEqual([true, []]);
    await happen(() => app.phone.setInFront(false));
    app.unmount();
    app.phone.kill();
    expect(app.os.watchdogs.test).toEqual({
      title: 'Test alert',
      body: expect.any(String),
      channel: 'level2',
      firesAt,
    });
  });

  test('can be called off, and shows its banner if the app is still open', async () => {
    const app = await openCheckup(await world.phone());
    await app.tap('Send it in a minute');
    await wait(SECOND_MS);
    await app.tap('Cancel');
    await wait(MINUTE_MS);
    expect([app.os.watchdogs.test, app.shows('Test alert')]).toEqual([undefined, false]);
    await app.tap('Send it in a minute');
    await wait(MINUTE_MS);
    expect(['Test alert', /Due in/].map(app.shows)).toEqual([true, false]);
  });

  test('is not promised on a channel that is switched off', async () => {
    const app = await openCheckup(await world.phone());
    app.os.access = { ...app.os.access, mutedChannels: ['level1'] };
    await app.tap('Send it in a minute');
    expect([app.os.watchdogs.test, app.shows('The test alert could not be shown')]).toEqual([
      undefined,
      true,
    ]);
  });
});

describe('the text', () => {
  test('tells of a night in which the app was ended, is the one on screen, and goes only after a tap', async () => {
    const phone = await soundPhone({ isBatteryOptimised: false });
    phone.setInFront(false);
    await rest(phone, 3 * MINUTE_MS);
    phone.runtime.recordFailure('locationTask.start');
    await pass();
    phone.kill();
    await pass(3 * HOUR_MS);
    phone.os.inFront = true;
    const app = await openCheckup(phone);
    await app.tap('Read the text');
    expect(app.os.sharedTexts).toEqual([]);
    const text = await sharedText(app);
    expect(app.getByTestId('checkup-text').props.children).toBe(text);
    expect(text.replaceAll('\u00a0', ' ').split('\n')).toEqual([
      'Community Warning Map 3.0.0 (7)',
      'Android 15, Acme',
      'January 7th, 2027, 01:03',
      '',
      '✓ Approach alerts: On',
      '✓ Precise location: Allowed and working',
      '✓ Background location: Allowed all the time',
      '✓ Notifications: Allowed',
      '✓ Battery optimisation: This app is exempt.',
      '✓ Server: Connected',
      '✓ Streets: Saved on this phone',
      '',
      'In your pocket',
      'Last position: 22:02 yesterday, or up to 2 min later',
      'Last update of the areas: 22:02 yesterday, or up to 2 min later',
      '',
      'Longest gap in the last day',
      'Between positions: 2 h 59 min to 3 h 1 min',
      'Between updates: 2 h 59 min to 3 h 1 min',
      'The app was ended, so the exact length is not known.',
      '',
      'Failures',
      'locationTask.start: in the hour from 22:00 yesterday',
    ]);
  });

  test('holds no planted position, cell, report or nickname, even when errors name them', async () => {
    const position = { lat: 60.171234, lng: 24.941567 };
    const cellId = cellOf(position);
    const [phone, other] = [await world.phone({ alertsOn: true }, { position }), await world.phone()];
    const [pairingId] = await pairPhones(phone, other, ['Ana', 'Zebedee']);
    await startSharing(phone.runtime, pairingId, null);
    await sendReport(phone.runtime, 'police');
    await pass(SECOND_MS);
    const { areas, reports } = phone.state();
    const planted = [
      '60.17',
      '24.94',
      cellId,
      regionTileOfCell(cellId),
      areas[0]!.id,
      'police',
      reports.deviceHash!,
      'Zebedee',
      pairingId,
    ];
    const foundIn = (text) => planted.filter((secret) => text.toLowerCase().includes(secret.toLowerCase()));
    expect(foundIn(JSON.stringify([phone.state(), phone.os.position]))).toEqual(planted);

    phone.services.location.watchHeading = () => Promise.reject(new Error(planted.join(' ')));
    phone.setInFront(false);
    await rest(phone, 2 * MINUTE_MS);
    phone.setInFront(true);
    const text = await sharedText(await openCheckup(phone));
    expect(text).toContain('location.watchHeading');
    expect(foundIn(text)).toEqual([]);
    expect(text).not.toMatch(/report|127\.0\.0\.1/i);
  });

  test('is the same for someone who reported, someone whose report failed, and someone who made none', async () => {
    const phones = [];
    for (const refused of [[], ['report'], []])
      phones.push(await world.phone({ alertsOn: true }, { refused }));
    await sendReport(phones[0]!.runtime, 'fight');
    await sendReport(phones[1]!.runtime, 'fight');
    expect(world.sent('report')).toHaveLength(1);
    await pass(SECOND_MS);
    const texts = new Set();
    for (const phone of phones) {
      const app = await openCheckup(phone);
      texts.add(await sharedText(app));
      app.unmount();
    }
    expect([...texts]).toEqual([expect.stringContaining('Server: Connected')]);
  });
});

test('a browser claims nothing about a pocket or a locked phone', async () => {
  const phone = fakePhone(world.server);
  Object.assign(phone.services.config, { edition: 'trial' });
  const app = await openCheckup(await phone.subscribe({ alertsOn: true }));
  expect(
    [/A browser has none/, /Keep this page open/, /pocket|Lock the phone|all the time/].map(app.shows),
  ).toEqual([true, true, false]);
  expect(await sharedText(app)).not.toMatch(/pocket|gap/);
});
