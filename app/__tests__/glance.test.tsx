import { areaCentre, DAY_MS, destination, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { within } from '@testing-library/react-native';
import { BackHandler, Modal } from 'react-native';
import { LEVEL_COLOURS, lightTheme } from '../src/theme/theme';
import { card, textsIn, viewAround } from '../test/mapScreen';
import { freshApp, happen, subscribedApp, wait } from '../test/openApp';
import { HOME, setUpWorld, southOfEdge } from '../test/world';

const world = setUpWorld();
const CLEAR = 'No warning areas nearby';

const rowsOf = (app) => textsIn(app.getByTestId('sheet')).filter((text) => / · level /.test(text));

async function walk(app, from, bearing) {
  for (const metres of [0, 30, 60])
    await happen(() => app.phone.moveTo(destination(from, bearing, metres)), 20 * SECOND_MS);
}

describe('the card', () => {
  test('inside an area it takes the level’s colour, and gives the advice and the alert’s way out', async () => {
    world.reportAt(0, 2000);
    world.reportAt(0, 2000);
    const app = await subscribedApp(world, { alertsOn: true });
    await wait(4 * MINUTE_MS);
    const [area] = app.map().areas;
    await happen(() => app.phone.moveTo(southOfEdge(area, -115)), SECOND_MS);
    expect(card(app)).toHaveStyle({ backgroundColor: LEVEL_COLOURS[3].fill });
    expect(textsIn(card(app))).toEqual([
      'You are inside',
      'Fight · level 3 · Stay away',
      '2 reports · 4 min ago',
      'Way out 120 m south',
    ]);
    expect(app.os.notifications.at(-1)!.body).toMatch(/Way out 120\sm south/);

    await happen(() => app.phone.moveTo(southOfEdge(area, 55)));
    expect(card(app)).toHaveStyle({ backgroundColor: lightTheme.card, borderColor: LEVEL_COLOURS[3].fill });
    expect(app.shows(/^Way out/)).toBe(false);
  });

  test('its age goes on while nothing else happens', async () => {
    world.reportAt(0, 1000);
    const app = await subscribedApp(world);
    expect(app.shows('1 report · just now')).toBe(true);
    await wait(29 * MINUTE_MS);
    expect(app.shows('1 report · 29 min ago')).toBe(true);
  });

  test('while walking it prefers what lies ahead', async () => {
    world.reportAt(180, 1200);
    world.reportAt(0, 1700, 'police');
    const app = await subscribedApp(world);
    expect(card(app)).toHaveAccessibleName(/^Fight · level 2 · .* south/);
    await walk(app, HOME, 0);
    expect(card(app)).toHaveAccessibleName(/^Police · level 1 · .* ahead/);
  });

  test('for a server’s first half hour the all-clear says since when', async () => {
    const app = await subscribedApp(world);
    expect(textsIn(card(app))).toEqual([CLEAR, 'Nothing reported within 2 km']);
    await wait(10 * MINUTE_MS);
    await happen(() => (world.server.stop(), world.server.start()), MINUTE_MS);
    expect(textsIn(card(app))).toEqual([CLEAR, 'Nothing reported within 2 km since 22:10']);
    await wait(29 * MINUTE_MS + 10 * SECOND_MS);
    expect(textsIn(card(app))).toEqual([CLEAR, 'Nothing reported within 2 km']);
  });
});

test('A15: the map is told which way the walker faces', async () => {
  const app = await subscribedApp(world);
  expect(app.map().headingDeg).toBeNull();
  const turnTo = (degrees) => happen(() => app.os.compasses.forEach((listener) => listener(degrees)));
  await turnTo(200);
  expect(app.map().headingDeg).toBe(200);
  await turnTo(null);
  await walk(app, HOME, 90);
  expect(app.map().headingDeg).toBeCloseTo(90, 0);
});

test('A16: a phone set to US units gets feet and miles on the card and the scale', async () => {
  const app = await subscribedApp(world, {}, { usesFeet: true });
  expect([app.map().usesFeet, app.shows('Nothing reported within 1.2 mi')]).toEqual([true, true]);
  await happen(() => world.reportAt(0, 1500));
  await happen(() => app.phone.moveTo(southOfEdge(app.map().areas[0], 190)));
  // The space between number and unit does not break.
  expect(app.getByText('600 ft north').props.children).toBe('600\u00a0ft north');
});

describe('list and detail', () => {
  test('the list says when the areas under a finger have all ended', async () => {
    world.reportAt(0, 0);
    world.reportAt(0, 300);
    const app = await subscribedApp(world);
    await happen(() => app.map().onAreasPress(app.map().areas));
    expect(rowsOf(app)).toHaveLength(2);
    await wait(30 * MINUTE_MS);
    expect(textsIn(app.getByTestId('sheet'))).toEqual([
      'Areas at this spot',
      'These warning areas have ended.',
    ]);
  });

  test('choosing an area shows and marks it, and closing its detail returns to the list', async () => {
    world.reportAt(90, 1500, 'weather');
    world.reportAt(0, 900);
    const app = await subscribedApp(world);
    const weather = app.map().areas.find(({ category }) => category === 'weather');
    await app.tap(/^Fight/);
    await app.tap(/^Weather/);
    expect(app.map()).toMatchObject({
      markedCellId: weather.cellId,
      focus: { ...areaCentre(weather), fitRadiusM: weather.radiusM },
    });
    await app.tap('Close');
    expect([app.shows('Nearby areas'), rowsOf(app).length, app.map().markedCellId]).toEqual([true, 2, null]);
    await app.tap('Close');
    expect(app.queryByTestId('sheet')).toBeNull();
  });

  test('a tapped alert shows and marks its area', async () => {
    const app = await subscribedApp(world, { alertsOn: true });
    await app.tap('Settings');
    await happen(() => world.reportAt(0, 300));
    await happen(() => app.phone.tapNotification(app.os.notifications[0]));
    const [area] = app.map().areas;
    expect(app.map()).toMatchObject({ markedCellId: area.cellId, focus: areaCentre(area) });
  });

  test('the system’s back button closes a sheet', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    const app = await subscribedApp(world);
    await app.tap('Report');
    await happen(() => expect(listen.mock.lastCall![1]({} as any)).toBe(true));
    expect(app.queryByTestId('sheet')).toBeNull();
  });

  test('three gatherings cannot hide two fights', async () => {
    for (const category of ['gathering', 'gathering', 'gathering', 'fight', 'fight'])
      world.reportAt(0, 0, category);
    const app = await subscribedApp(world);
    await happen(() => app.map().onAreasPress(app.map().areas));
    expect(textsIn(app.getByTestId('sheet'))).toEqual(
      expect.arrayContaining([
        'Demonstration or gathering',
        'Also reported here: Fight',
        '5 reports · just now',
      ]),
    );
  });

  test('after a server restart, a cell’s two areas read as one, with the newer times', async () => {
    world.reportAt(0, 0);
    const app = await subscribedApp(world);
    await wait(19 * MINUTE_MS);
    await happen(() => (world.server.stop(), world.server.start()), MINUTE_MS);
    await happen(() => world.reportAt(0, 0, 'weather'));
    await happen(() => app.map().onAreasPress(app.map().areas));
    expect(textsIn(app.getByTestId('sheet'))).toEqual(
      expect.arrayContaining([
        'Fight or altercation',
        'Also reported here: Weather or obstacle',
        '2 reports · just now',
        'Expires in 30:00',
      ]),
    );
  });

  test('without a position the list has every area on screen, the worst first, and no other', async () => {
    world.reportAt(0, 0, 'weather');
    world.reportAt(0, 4000);
    world.reportAt(0, 4000);
    world.reportAt(180, 8000, 'police');
    const app = await subscribedApp(world, {}, { access: { foreground: 'denied', servicesOn: true } });
    await happen(() => app.map().onViewChange(viewAround(HOME, 0.04)), SECOND_MS);
    await app.tap(/^Your position is not known/);
    expect(app.map().areas).toHaveLength(3);
    expect(rowsOf(app)).toEqual(['Fight · level 3', 'Weather or obstacle · level 1']);
  });

  test('a map too wide to load says to zoom in, also while it follows the walker', async () => {
    const app = await subscribedApp(world);
    await happen(() => app.map().onViewChange(viewAround(HOME, 1)));
    expect(app.shows(/^Zoom in to load/)).toBe(true);
    await happen(() => app.map().onViewChange(viewAround(HOME, 0.01)));
    expect(app.shows(/^Zoom in to load/)).toBe(false);
  });
});

test('the last update gains its day after midnight', async () => {
  const app = await subscribedApp(world);
  const lastUpdate = () => app.getByText(/^Offline/).props.children.match(/last update (.*)\)/)[1];
  await happen(() => app.phone.setNetwork('down'), 70 * SECOND_MS);
  expect(lastUpdate()).toBe('22:00');
  await wait(119 * MINUTE_MS);
  expect(lastUpdate()).toBe('22:00 yesterday');
  await happen(() => app.phone.setInFront(false));
  jest.setSystemTime(Date.now() + DAY_MS);
  await happen(() => app.phone.setInFront(true), MINUTE_MS);
  expect(lastUpdate()).toBe('22:00 on Jan 6, 2027');
});

test('the status bar is light on every violet header, and dark on the map by day', async () => {
  const app = await freshApp(world);
  const topStyle = () => app.UNSAFE_getAllByType('RNSScreen' as any).at(-1)!.props.statusBarStyle;
  const styles = [topStyle()];
  await app.tap(/I am 16/, 'checkbox');
  for (const name of ['Continue', /Monthly/, 'Settings', 'Back']) {
    await app.tap(name);
    styles.push(topStyle());
  }
  expect(styles).toEqual(['light', 'light', 'dark', 'light', 'dark']);
});

describe('whether alerts are on', () => {
  test('a tap on the bell turns them on, and another leads to Settings without turning them off', async () => {
    const app = await subscribedApp(world);
    await app.tap('Alerts off');
    await app.tap('Alerts on');
    expect([app.shows('Alert radius'), app.phone.state().settings.alertsOn]).toEqual([true, true]);
  });

  test.each([
    ['the server is away', (phone) => phone.setNetwork('down')],
    ['the position is poor', (phone) => phone.moveTo(destination(HOME, 0, 3000), 900)],
    [
      'notifications were switched off',
      (phone) => {
        phone.setInFront(false);
        phone.os.access = { ...phone.os.access, notifications: 'denied' };
        phone.setInFront(true);
      },
    ],
  ])('the bell does not say "on" while %s', async (_, hinder) => {
    const app = await subscribedApp(world, { alertsOn: true });
    expect(app.shows('Alerts on')).toBe(true);
    await happen(() => hinder(app.phone), 70 * SECOND_MS);
    expect([app.shows('Alerts on'), app.shows('Check alerts')]).toEqual([false, true]);
  });
});

describe('an alert while the app is open', () => {
  async function alertOverDialog() {
    const app = await subscribedApp(world, { alertsOn: true });
    await app.tap('Settings');
    await app.tap(/^Reset App/);
    await happen(() => world.reportAt(0, 0));
    return app;
  }

  test('shows above a dialog, and a tap opens its area', async () => {
    const app = await alertOverDialog();
    const banner = within(app.UNSAFE_getByType(Modal)).getByTestId('alert-banner');
    expect(banner).toHaveStyle({ backgroundColor: LEVEL_COLOURS[2].fill });
    await app.tap(/^You are inside: Fight/);
    expect([
      app.queryByTestId('alert-banner'),
      app.shows('Erase everything'),
      app.shows(/^Expires in/),
    ]).toEqual([null, false, true]);
  });

  test('can be dismissed, which leaves the dialog open', async () => {
    const app = await alertOverDialog();
    await app.tap('Dismiss alert');
    expect([app.queryByTestId('alert-banner'), app.shows('Erase everything')]).toEqual([null, true]);
  });

  test('goes by itself', async () => {
    const app = await alertOverDialog();
    await wait(11 * SECOND_MS);
    expect(app.getByTestId('alert-banner')).toBeOnTheScreen();
    await wait(SECOND_MS);
    expect(app.queryByTestId('alert-banner')).toBeNull();
  });
});
