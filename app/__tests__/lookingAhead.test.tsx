import { blockAround, destination, SECOND_MS, regionTileBounds, regionTileOf } from '@cwm/core';
import { card, textsIn, viewAround } from '../test/mapScreen';
import { happen, subscribedApp } from '../test/openApp';
import { HOME, setUpWorld, southOfEdge } from '../test/world';

const world = setUpWorld();
const CLEAR = 'No warning areas in view';
const NOT_LOADED = 'Part of this view is not loaded';

const headline = (app) => textsIn(card(app))[1];

async function lookAt(app, view) {
  await happen(() => app.map().onUserMove());
  await happen(() => app.map().onViewChange(view), SECOND_MS);
}

test('the all-clear of the last view does not stand while a finger drags the map over a fight', async () => {
  world.reportAt(90, 4000);
  const app = await subscribedApp(world);
  await lookAt(app, viewAround(HOME, 0.005));
  expect(headline(app)).toBe(CLEAR);
  await happen(() => app.map().onViewPassing(viewAround(destination(HOME, 90, 4000), 0.005)));
  expect(textsIn(card(app)).slice(1, 3)).toEqual(['Level 2 · Avoid if you can', 'Fight']);
});

test('ground that a drag only passes is not loaded, and not called clear', async () => {
  const app = await subscribedApp(world);
  await lookAt(app, viewAround(HOME, 0.005));
  await happen(() => app.map().onViewPassing(viewAround(destination(HOME, 90, 100_000), 0.005)), SECOND_MS);
  expect([headline(app), app.phone.state().region.viewedRegionTileId]).toEqual([NOT_LOADED, null]);
});

test('a view whose corners are loaded is not clear while grey ground lies between them', async () => {
  const rowsOf = (place) => {
    const regions = blockAround(regionTileOf(place)).map(regionTileBounds);
    const souths = [...new Set(regions.map(({ south }) => south))].sort((a, b) => a - b);
    const eastOf = (south) =>
      Math.max(...regions.filter((each) => each.south === south).map(({ east }) => east));
    return souths.map((south) => ({ south, east: eastOf(south) }));
  };
  // Rows of regions are staggered. Here the block's middle row ends well short of the other two.
  const place = Array.from({ length: 400 }, (_, step) => ({ lat: 40 + step / 20, lng: step / 7 })).find(
    (each) => {
      const [below, middle, above] = rowsOf(each);
      return Math.min(below.east, above.east) > middle.east + 0.02;
    },
  );
  const [, middle, above] = rowsOf(place);
  const app = await subscribedApp(world);
  const [west, east] = [regionTileBounds(regionTileOf(place)).west - 0.05, middle.east + 0.015];
  await lookAt(app, { south: middle.south - 0.01, north: above.south + 0.01, west, east, zoom: 11 });
  expect(headline(app)).toBe(NOT_LOADED);
});

test('one mild area does not speak for a view that is partly not loaded', async () => {
  world.reportAt(90, 4000, 'weather');
  const app = await subscribedApp(world);
  await lookAt(app, viewAround(HOME, 1));
  expect(textsIn(card(app))).toEqual(['In this view', 'Level 1', 'Weather or obstacle', NOT_LOADED]);
});

test('the list of a view that is not loaded says so, and not that it has no areas', async () => {
  const app = await subscribedApp(world);
  await lookAt(app, viewAround(HOME, 1));
  await app.tap(/^In this view/);
  const texts = textsIn(app.getByTestId('sheet'));
  expect(texts).toContain(NOT_LOADED);
  expect(texts).not.toContain('The map shows no areas in this view');
});

test('a map left on a clear view gives no all-clear to someone who is walking into a fight', async () => {
  world.reportAt(0, 600);
  const app = await subscribedApp(world);
  const [fight] = app.map().areas;
  const walkTo = (metres) => happen(() => app.phone.moveTo(southOfEdge(fight, metres)), 20 * SECOND_MS);
  await lookAt(app, viewAround(destination(HOME, 90, 4000), 0.005));
  for (const metres of [285, 245, 205]) await walkTo(metres);
  expect(headline(app)).toBe(CLEAR);
  await walkTo(165);
  expect(textsIn(card(app)).slice(0, 3)).toEqual(['Where you are', '160 m ahead', 'Fight · level 2']);
});
