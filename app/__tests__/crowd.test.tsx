import { areaCentre, destination, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { within } from '@testing-library/react-native';
import { CATEGORY_ICONS, Icon } from '../src/components/ui/Icon';
import { card, textsIn, viewAround } from '../test/mapScreen';
import { happen, subscribedApp, wait } from '../test/openApp';
import { HOME, setUpWorld, southOfEdge } from '../test/world';

const world = setUpWorld();

const sheet = (app) => app.getByTestId('sheet');
const rowsOf = (app) => within(sheet(app)).getAllByRole('button').slice(1).map(textsIn);
const stepTo = (app, place, accuracyM = 10) =>
  happen(() => app.phone.moveTo(place, accuracyM), 20 * SECOND_MS);

function report(count, bearing, metres, category) {
  for (let each = 0; each < count; each++) world.reportAt(bearing, metres, category);
}

/** Seven cells from home to the north, with police at the head and four fights among the gatherings of one. */
function stageMarch(fightAtM) {
  for (let metres = 0; metres <= 1500; metres += 250)
    report(metres === fightAtM ? 7 : 1, 0, metres, 'gathering');
  report(2, 0, 1500, 'police');
  report(4, 0, fightAtM, 'fight');
}

async function lookAt(app, place, degrees = 0.005) {
  await happen(() => app.map().onUserMove());
  await happen(() => app.map().onViewChange(viewAround(place, degrees)), SECOND_MS);
}

describe('a march', () => {
  test('reads as one on the card, for a screen reader and on its badge, with its fight by name', async () => {
    stageMarch(0);
    const app = await subscribedApp(world);
    const [headline, what, size, fight, way, ...rest] = textsIn(card(app));
    expect([headline, what, size, fight, rest]).toEqual([
      'You are inside',
      'Gathering, fight, police · up to level 3',
      expect.stringMatching(/^About 2(\.5)? km long · 19 reports · just now$/),
      'Fight here',
      [],
    ]);
    expect(card(app)).toHaveAccessibleName(
      `You are inside: Gathering, fight, police · up to level 3. ${way.replace('\u2060', '')}. ${fight}. ${size}. 7 areas nearby`,
    );
    expect(app.map().describeEventOf(app.map().areas[0])).toBe('Gathering, fight, police · up to level 3');
    expect(app.map().wayOut).toMatchObject({ level: 3 });
  });

  test('has the icon of its outnumbered fight on the card and in the list', async () => {
    stageMarch(0);
    const app = await subscribedApp(world);
    const firstIconIn = (element) => within(element).UNSAFE_getAllByType(Icon)[0].props.name;
    expect(firstIconIn(card(app))).toBe(CATEGORY_ICONS.fight);
    await app.tap(/^You are inside/);
    expect(firstIconIn(app.button(/^You are inside/))).toBe(CATEGORY_ICONS.fight);
  });

  test('at its quiet end the card says where the worst is, and does not say "Take care"', async () => {
    stageMarch(1000);
    const app = await subscribedApp(world);
    expect(textsIn(card(app))).toEqual(
      expect.arrayContaining([
        'Gathering, fight, police · up to level 3',
        expect.stringMatching(/^Fight · level 3 · \d+ m north$/),
      ]),
    );
  });

  test('is one row, which opens to its areas with the fight first, and each step closes to the last', async () => {
    stageMarch(1000);
    world.reportAt(180, 1500, 'weather');
    const app = await subscribedApp(world);
    expect(app.shows('+1 more')).toBe(true);
    await app.tap(/^You are inside/);
    expect(rowsOf(app).map(([title]) => title)).toEqual([
      'You are inside: Gathering, fight, police · up to level 3',
      'Weather or obstacle · level 1',
    ]);
    await app.tap(/^You are inside/);
    expect([rowsOf(app).length, rowsOf(app)[0][0]]).toEqual([7, 'Gathering, fight · level 3']);
    await app.tap(/^Gathering, fight · level 3/);
    expect(app.shows('Also reported here: Fight')).toBe(true);
    await app.tap('Close');
    expect(rowsOf(app)).toHaveLength(7);
    await app.tap('Close');
    expect(rowsOf(app)).toHaveLength(2);
  });
});

test('a fight is named on the card though another area is nearer', async () => {
  world.reportAt(180, 520, 'weather');
  world.reportAt(180, 1500);
  const app = await subscribedApp(world);
  expect(card(app)).toHaveAccessibleName(/^Weather or obstacle · level 1 · .*\. Fight · 1(\.\d)? km south/);
});

describe('beside one red area', () => {
  async function besideRed(metres) {
    report(2, 0, 0, 'fight');
    const app = await subscribedApp(world);
    const [area] = app.map().areas;
    await wait(2 * MINUTE_MS);
    await stepTo(app, southOfEdge(area, metres));
    return { app, area };
  }

  test('someone who leaves reads "You are outside", until they turn back or are well away', async () => {
    const { app, area } = await besideRed(-10);
    await stepTo(app, southOfEdge(area, 25));
    expect(textsIn(card(app))).toEqual([
      'You are outside',
      'Fight · level 3',
      'Its edge is 20 m behind you · 2 reports · 2 min ago',
    ]);
    expect(app.map().wayOut).toBeNull();
    for (const metres of [105, 65]) await stepTo(app, southOfEdge(area, metres));
    expect(textsIn(card(app))[0]).toBe('60 m ahead');
    for (const metres of [150, 255]) await stepTo(app, southOfEdge(area, metres));
    expect(textsIn(card(app))[0]).toBe('250 m behind you');
  });

  test('at its centre the way out does not turn with the jitter of the fixes', async () => {
    const { app, area } = await besideRed(-390);
    const { direction } = app.map().wayOut;
    for (const bearing of [0, 90, 270, 0]) {
      await stepTo(app, destination(areaCentre(area), bearing, 15));
      expect(app.map().wayOut.direction).toBe(direction);
    }
  });

  test('a poor position is inside when its whole accuracy ring is, and gets no way out', async () => {
    const { app, area } = await besideRed(-400);
    app.os.accuracyM = 250;
    await wait(3 * MINUTE_MS);
    await stepTo(app, areaCentre(area), 250);
    expect(card(app)).toHaveAccessibleName(
      /^You are inside: Fight · level 3\. Stay away\. Position too imprecise for a way out/,
    );
    expect(app.map().wayOut).toBeNull();
    await wait(3 * MINUTE_MS);
    await stepTo(app, southOfEdge(area, -200), 250);
    expect(textsIn(card(app))[0]).toBe('Your position is too imprecise');
  });

  test('it is no longer "ahead" of someone who has turned round', async () => {
    const { app, area } = await besideRed(350);
    await stepTo(app, southOfEdge(area, 305));
    const turnTo = (degrees) => happen(() => app.os.compasses.forEach((listener) => listener(degrees)));
    await turnTo(10);
    expect(textsIn(card(app))[0]).toBe('300 m ahead');
    await turnTo(180);
    expect(textsIn(card(app))[0]).toBe('300 m north');
  });
});

test('an open detail stays with its cell when, after a server restart, the older area ends', async () => {
  world.reportAt(0, 0);
  const app = await subscribedApp(world);
  await happen(() => app.map().onAreasPress(app.map().areas));
  await wait(19 * MINUTE_MS);
  await happen(() => (world.server.stop(), world.server.start()), MINUTE_MS);
  await happen(() => world.reportAt(0, 0, 'police'), 11 * MINUTE_MS);
  expect([app.shows('Police operation or cordon'), app.shows(/has ended/)]).toEqual([true, false]);
  expect(app.map().markedCellId).toBe(app.map().areas[0].cellId);
});

describe('looking ahead', () => {
  const THERE = destination(HOME, 90, 4000);

  test('the card sums up the view and says so, and its list begins with that view', async () => {
    report(3, 90, 4000, 'gathering');
    world.reportAt(90, 4000);
    world.reportAt(90, 4250, 'police');
    world.reportAt(180, 1000, 'weather');
    const app = await subscribedApp(world);
    await lookAt(app, THERE);
    expect(textsIn(card(app)).slice(0, 3)).toEqual([
      'In this view',
      'Up to level 3',
      'Gathering, fight, police',
    ]);
    await app.tap(/^In this view: Up to level 3\. Gathering, fight, police\. About .* 5 reports/);
    expect(rowsOf(app).map(([title]) => title)).toEqual([
      'Gathering, fight, police · up to level 3',
      'Weather or obstacle · level 1',
    ]);
    await app.tap('Close');
    await app.tap('Centre on my position');
    expect(card(app)).toHaveAccessibleName(/^Weather or obstacle/);
  });

  test('a view is clear only while all of it is loaded and the server answers', async () => {
    const app = await subscribedApp(world);
    const headline = () => textsIn(card(app))[1];
    await lookAt(app, THERE, 1);
    expect(headline()).toBe('Part of this view is not loaded');
    await lookAt(app, THERE);
    expect(headline()).toBe('No warning areas in view');
    app.phone.setNetwork('silent');
    await lookAt(app, destination(HOME, 90, 100_000));
    expect(headline()).toBe('Loading warning areas…');
    await wait(MINUTE_MS);
    expect(headline()).toBe('New warning areas cannot be loaded');
  });

  test('being inside an area still comes first', async () => {
    world.reportAt(0, 0);
    const app = await subscribedApp(world);
    await lookAt(app, THERE);
    expect(textsIn(card(app)).slice(0, 2)).toEqual(['Where you are', 'You are inside']);
  });
});

test('one tap opens the legend of the three levels', async () => {
  const app = await subscribedApp(world);
  await app.tap('What the colours mean');
  expect(textsIn(sheet(app)).filter((text) => text.startsWith('Level'))).toEqual([
    'Level 1 · Take care',
    'Level 2 · Avoid if you can',
    'Level 3 · Stay away',
  ]);
});
