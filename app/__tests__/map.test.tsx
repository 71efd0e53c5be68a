import {
  areaCentre,
  blockAround,
  cellOf,
  destination,
  distanceM,
  MINUTE_MS,
  SECOND_MS,
  regionTileOf,
} from '@cwm/core';
import { AccessibilityInfo } from 'react-native';
import { within } from '@testing-library/react-native';
import { freshApp, happen, openApp, subscribedApp, wait } from '../test/openApp';
import { fakePhone } from '../test/fakePhone';
import { HOME, setUpWorld, southOfEdge } from '../test/world';

const world = setUpWorld();
const CLEAR = 'No warning areas nearby';
const TILES = [
  'Fight or altercation',
  'Police operation or cordon',
  'Demonstration or gathering',
  'Severe weather or obstacle',
];

async function reportFight(app) {
  await app.tap('Report');
  await app.tap(TILES[0]);
}

test('acceptance 1: Continue stays disabled until the age box is ticked', async () => {
  const app = await freshApp(world, {
    access: { foreground: 'undetermined', servicesOn: true, precise: true },
  });
  expect(app.button('Continue')).toBeDisabled();
  await app.tap('Continue');
  expect([app.shows('Not an emergency service'), app.os.prompts, world.server.openConnections]).toEqual([
    true,
    [],
    0,
  ]);
  await app.tap('I am 16+ or have parental consent', 'checkbox');
  await app.tap('Continue');
  expect([app.shows('Subscription'), app.os.prompts]).toEqual([true, ['foreground']]);
});

test('acceptance 2: a fight report brings a toast and a level-2 circle near, but not at, the user', async () => {
  const app = await subscribedApp(world);
  expect(app.shows(CLEAR)).toBe(true);
  await reportFight(app);
  expect([app.shows('Reported – thank you'), app.shows('What is happening?'), app.os.vibrations]).toEqual([
    true,
    false,
    ['success'],
  ]);
  const [area] = app.map().areas;
  expect(area).toMatchObject({ level: 2, category: 'fight' });
  expect(distanceM(HOME, areaCentre(area))).toBeGreaterThan(0);
  expect(distanceM(HOME, areaCentre(area))).toBeLessThan(area.radiusM);
});

test('acceptance 3: a second device’s fight report raises the area to level 3', async () => {
  const apps = [await subscribedApp(world), await subscribedApp(world)];
  for (const app of apps) await reportFight(app);
  // The server gathers updates that follow one another closely.
  await wait(500);
  for (const app of apps) expect(app.map().areas).toMatchObject([{ level: 3 }]);
});

test('acceptance 4: after 30 minutes without reports the area is gone on all clients', async () => {
  const apps = [await subscribedApp(world), await subscribedApp(world)];
  await reportFight(apps[0]);
  await wait(30 * MINUTE_MS - SECOND_MS);
  expect(apps.map((app) => app.map().areas.length)).toEqual([1, 1]);
  await wait(SECOND_MS);
  expect(apps.map((app) => [app.map().areas, app.shows(CLEAR)])).toEqual([
    [[], true],
    [[], true],
  ]);
});

test('acceptance 5: reporting again at once shows a countdown and sends nothing', async () => {
  const app = await subscribedApp(world);
  await reportFight(app);
  await reportFight(app);
  expect(app.shows('You can report again in 5:00')).toBe(true);
  await wait(61 * SECOND_MS);
  expect(app.shows('You can report again in 3:59')).toBe(true);
  expect(world.sent('report')).toHaveLength(1);
  await wait(239 * SECOND_MS);
  expect(app.button(TILES[0])).toBeEnabled();
});

test('acceptance 6: the Report Sheet has four tiles, and no text field or camera', async () => {
  const app = await subscribedApp(world);
  await app.tap('Report');
  const sheet = within(app.getByTestId('sheet'));
  expect(sheet.getAllByRole('button')).toEqual(
    ['Close', /Choose where it happened/, ...TILES].map((name) => sheet.getByRole('button', { name })),
  );
  expect(['TextInput', 'CameraView'].flatMap((type) => app.UNSAFE_queryAllByType(type))).toEqual([]);
  expect([app.map().outlinedCellId, app.shows(/Only the outlined square is sent/)]).toEqual([
    cellOf(HOME),
    true,
  ]);
});

test('a report into a silent network gets no thank-you, and the banner follows', async () => {
  const app = await subscribedApp(world);
  app.phone.setNetwork('silent');
  await reportFight(app);
  await wait(8 * SECOND_MS);
  expect([app.shows('Reported – thank you'), app.shows(/^Not sent: the server cannot be reached/)]).toEqual([
    false,
    true,
  ]);
  await app.tap('Close');
  await wait(67 * SECOND_MS);
  expect([app.shows('Offline – areas may be outdated (last update 22:00)'), app.shows(CLEAR)]).toEqual([
    true,
    false,
  ]);
  expect(app.button('Report')).toBeDisabled();
  await happen(() => app.phone.setNetwork('up'));
  expect([app.shows(/^Offline/), app.shows(CLEAR)]).toEqual([false, true]);
});

test.each([
  ['the areas have not arrived', { network: 'silent' }, 'Loading warning areas…'],
  ['the server is away', { network: 'down' }, 'Offline – no areas have been loaded yet'],
  ['there is no fix', { position: null }, 'Finding your position…'],
  ['the fix is poor', { accuracyM: 800 }, 'Your position is too imprecise'],
])('there is no all-clear while %s', async (_, os, text) => {
  const app = await subscribedApp(world, {}, os);
  expect([app.shows(text), app.shows(CLEAR)]).toEqual([true, false]);
});

test('with location denied the map shows the locale’s region, a banner and a settings link', async () => {
  const app = await subscribedApp(
    world,
    {},
    { region: 'DE', access: { foreground: 'denied', servicesOn: true } },
  );
  expect(app.map()).toMatchObject({ focus: { lat: 51, lng: 9 }, walker: null });
  expect([app.shows(/^Location is denied/), app.shows(CLEAR)]).toEqual([true, false]);
  expect(app.button('Report')).toBeDisabled();
  await app.tap('Open system settings');
  expect(app.os.opened).toEqual(['settings']);
});

test('the whole job can be done in words: status card, list, detail', async () => {
  world.reportAt(90, 1500, 'weather');
  world.reportAt(0, 0);
  const app = await subscribedApp(world);
  await wait(2 * MINUTE_MS);
  await app.tap(/You are inside: Fight · level 2/);
  const rows = within(app.getByTestId('sheet')).getAllByText(/ · level /);
  expect(rows.map(({ props }) => props.children)).toEqual([
    'You are inside: Fight · level 2',
    'Weather or obstacle · level 1',
  ]);
  await app.tap(/^Weather or obstacle/);
  const details = [
    'Severe weather or obstacle',
    'Level 1 · Take care',
    '1 report · 2 min ago',
    'Expires in 28:00',
    /community hints/,
  ];
  expect(details.filter((text) => !app.shows(text))).toEqual([]);
});

test('a phone’s screen reader is told when the app goes offline', async () => {
  const app = await subscribedApp(world);
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await happen(() => app.phone.setNetwork('down'), MINUTE_MS);
  expect(announce.mock.calls).toEqual([[expect.stringMatching(/^Offline – areas may be outdated/)]]);
});

test('a ticking countdown does not redraw the map', async () => {
  world.reportAt(0, 0);
  const app = await subscribedApp(world);
  await happen(() => app.map().onAreasPress(app.map().areas));
  const { render } = app.map();
  for (let second = 0; second < 18; second++) await wait(SECOND_MS);
  expect(app.shows('Expires in 29:42')).toBe(true);
  expect(app.map().render).toBe(render);
});

test('the map follows the walker until they move it, and then loads what it shows too', async () => {
  const app = await subscribedApp(world);
  const step = destination(HOME, 0, 100);
  await happen(() => app.phone.moveTo(step));
  expect(app.map().focus).toMatchObject(step);

  const paris = { lat: 48.85, lng: 2.35 };
  await happen(() => app.map().onUserMove());
  await happen(() => app.map().onViewChange({ south: 48.84, north: 48.86, west: 2.34, east: 2.36 }));
  await happen(() => app.phone.moveTo(HOME));
  expect(app.map().focus).toMatchObject(step);
  expect(app.map().loadedRegionIds).toEqual(
    [HOME, paris].flatMap((place) => blockAround(regionTileOf(place))),
  );

  await app.tap('Centre on my position');
  expect(app.map()).toMatchObject({ focus: HOME, loadedRegionIds: blockAround(regionTileOf(HOME)) });
});

test('an alert tapped over the Report Sheet replaces it with its area', async () => {
  const app = await subscribedApp(world, { alertsOn: true });
  await app.tap('Report');
  await happen(() => world.reportAt(0, 0));
  await happen(() => app.phone.tapNotification(app.os.notifications[0]));
  await wait(SECOND_MS);
  expect([app.shows('What is happening?'), app.shows(/^Expires in/)]).toEqual([false, true]);
});

describe('an alert tapped while the app is closed', () => {
  async function tapAfter(minutes, network = 'up') {
    world.reportAt(0, 2000);
    const phone = await world.phone({ alertsOn: true });
    await phone.moveTo(southOfEdge(phone.state().areas[0], 100));
    await phone.runtime.save();
    phone.kill();
    await wait(minutes * MINUTE_MS);
    Object.assign(phone.os, { network, launchTap: phone.os.notifications[0].target });
    const app = await openApp(phone);
    await wait(SECOND_MS);
    return app;
  }

  test('opens its area', async () => {
    expect((await tapAfter(1)).shows('Fight or altercation')).toBe(true);
  });

  test('says so when the area has ended', async () => {
    expect((await tapAfter(40)).shows('This warning area has ended.')).toBe(true);
  });

  test('claims nothing before the data arrives', async () => {
    const app = await tapAfter(40, 'silent');
    expect([app.shows(CLEAR), app.shows('This warning area has ended.')]).toEqual([false, false]);
  });

  test('gets around no gate', async () => {
    const app = await openApp(fakePhone(world.server, { launchTap: { areaId: 'any' } }));
    expect([app.shows('Continue'), app.shows('Warning area')]).toEqual([true, false]);
    await app.tap(/I am 16/, 'checkbox');
    await app.tap('Continue');
    await happen(() => app.phone.tapNotification({ target: { areaId: 'any' } }));
    await wait(SECOND_MS);
    expect([app.shows('Subscription'), app.shows('Warning area'), app.queryByTestId('map')]).toEqual([
      true,
      false,
      null,
    ]);
  });
});
