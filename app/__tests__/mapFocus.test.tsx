import {
  areaCentre,
  blockAround,
  centreOf,
  destination,
  distanceM,
  HOUR_MS,
  MINUTE_MS,
  regionTileBounds,
  regionTileOf,
} from '@cwm/core';
import { boundsOf, cameraOn } from '../src/components/map/geometry/viewport';
import { startSharing } from '../src/store/contacts/commands';
import { happen, openApp, subscribedApp, wait } from '../test/openApp';
import { pairPhones } from '../test/pairPhones';
import { reopenAfter } from '../test/reopen';
import { HOME, setUpWorld } from '../test/world';

const world = setUpWorld();
const STEP = destination(HOME, 90, 40);
const GREY = 'Grey parts of the map are not loaded.';

/** The map comes to rest with this place between its controls, on a screen of 390 by 844. */
const restOn = (app, place, zoom = 15) =>
  happen(() => {
    const camera = cameraOn(place, zoom, app.map().insets);
    app.map().onViewChange({ ...boundsOf({ ...camera, width: 390, height: 844 }), zoom });
  });

async function dragTo(app, place, zoom?) {
  await happen(() => app.map().onUserMove());
  await restOn(app, place, zoom);
}

describe('after a detail is closed', () => {
  async function openDetail(before = async (_app) => {}) {
    world.reportAt(0, 900);
    const app = await subscribedApp(world);
    await before(app);
    await happen(() => app.map().onAreasPress(app.map().areas));
    await happen(() => app.phone.moveTo(STEP));
    expect(app.map().focus).toMatchObject(areaCentre(app.map().areas[0]));
    return app;
  }

  test('the map follows the walker again, at the zoom from before', async () => {
    const app = await openDetail();
    await app.tap('Close');
    expect(app.map().focus).toEqual({ ...STEP, zoom: null, isFollowed: true });
    await happen(() => app.phone.moveTo(HOME));
    expect(app.map().focus).toMatchObject(HOME);
  });

  test.each(['before', 'under'])('a map that the user moved %s it stays where it is', async (when) => {
    const drag = (app) => dragTo(app, destination(HOME, 0, 1000));
    const app = await openDetail(when === 'before' ? drag : undefined);
    if (when === 'under') await drag(app);
    const { focus } = app.map();
    await app.tap('Close');
    await happen(() => app.phone.moveTo(HOME));
    expect(app.map().focus).toBe(focus);
  });

  test('the detail of a tapped alert returns to the walker, wherever the map had been left', async () => {
    const app = await subscribedApp(world, { alertsOn: true });
    await dragTo(app, destination(HOME, 0, 3000));
    await happen(() => world.reportAt(0, 0));
    await happen(() => app.phone.tapNotification({ target: { areaId: app.map().areas[0].id } }));
    await app.tap('Close');
    expect(app.map().focus).toMatchObject({ ...HOME, isFollowed: true });
  });
});

describe('a contact who shares', () => {
  const FAR = destination(HOME, 90, 3000);
  const TO_ANA = /^Show on map: Ana/;
  // A shared position is up to 50 m off.
  const isOn = (app, place) => distanceM(app.map().focus, place) <= 51;
  const offersAna = (app) => app.queryByRole('button', { name: TO_ANA }) !== null;

  async function watchAna(position = FAR) {
    const [ana, ben] = [await world.phone({}, { position }), await world.phone({ alertsOffered: true })];
    const [benId, anaId] = await pairPhones(ana, ben);
    await startSharing(ana.runtime, benId, HOUR_MS);
    const app = await openApp(ben);
    await restOn(app, HOME);
    const walkNorth = async (metres) => {
      await wait(MINUTE_MS);
      const place = destination(ana.os.position, 0, metres);
      await happen(() => ana.moveTo(place), MINUTE_MS);
      return place;
    };
    return { app, anaId, walkNorth };
  }

  test('is followed while their sheet is open, and then the walker is', async () => {
    const { app, anaId, walkNorth } = await watchAna();
    await happen(() => app.phone.tapNotification({ target: { pairingId: anaId } }));
    expect(isOn(app, FAR)).toBe(true);
    for (let leg = 0; leg < 4; leg++) expect(isOn(app, await walkNorth(300))).toBe(true);
    expect(app.map().focus).toMatchObject({ zoom: null, isFollowed: true });
    await app.tap('Close');
    expect(app.map().focus).toMatchObject(HOME);
  });

  test('is one tap away while off the screen, also after the map was dragged away from them', async () => {
    const { app, walkNorth } = await watchAna();
    await app.tap('Show on map: Ana, just now, east');
    expect([isOn(app, FAR), app.shows(/^Last position/)]).toEqual([true, true]);
    await restOn(app, FAR);
    expect(offersAna(app)).toBe(false);

    await dragTo(app, HOME);
    const further = await walkNorth(300);
    expect(isOn(app, further)).toBe(false);
    await app.tap(TO_ANA);
    expect(isOn(app, further)).toBe(true);
  });

  test('is one tap away from their row', async () => {
    const { app } = await watchAna();
    await app.tap('Contacts');
    await app.tap('Show on map, Ana');
    expect([isOn(app, FAR), app.map().onScreen]).toEqual([true, true]);
  });

  test.each([
    ['in the open', 200, false],
    ['under the status card', 1400, true],
  ])('has a button only while their marker is hidden: %s', async (_, metres, hasButton) => {
    const { app } = await watchAna(destination(HOME, 180, metres));
    expect(offersAna(app)).toBe(hasButton);
  });
});

describe('a start while offline', () => {
  test('shows the kept regions in colour, under the offline notice', async () => {
    world.reportAt(0, 900);
    const before = await subscribedApp(world);
    before.os.network = 'down';
    const app = await reopenAfter(before, 5 * MINUTE_MS);
    await restOn(app, HOME);
    expect(app.map()).toMatchObject({
      areas: [{ level: 2 }],
      loadedRegionIds: blockAround(regionTileOf(HOME)),
    });
    expect([/^Offline.*last update 22:00/, GREY, 'No warning areas nearby'].map(app.shows)).toEqual([
      true,
      false,
      false,
    ]);
  });

  test('says why the map is grey where nothing was kept', async () => {
    const app = await subscribedApp(world, {}, { network: 'down' });
    await restOn(app, HOME);
    expect([app.map().loadedRegionIds, app.shows(GREY)]).toEqual([[], true]);
  });
});

describe('with location denied', () => {
  const COLOGNE = { lat: 50.9613, lng: 6.9583 };
  const storedBy = async (app) => {
    await happen(() => app.phone.runtime.save());
    return app.os.storage.getItem('persist:user');
  };
  const deniedApp = () =>
    subscribedApp(world, {}, { region: 'DE', access: { foreground: 'denied', servicesOn: true } });

  test('the map opens on the region tile last viewed, and nothing finer is stored', async () => {
    const before = await deniedApp();
    await dragTo(before, COLOGNE);
    const stored = await storedBy(before);
    const middle = centreOf(regionTileBounds(regionTileOf(COLOGNE)));
    await dragTo(before, middle, 17);
    expect(await storedBy(before)).toBe(stored);
    const app = await reopenAfter(before, HOUR_MS);
    expect(app.map().focus).toEqual({ ...middle, zoom: 12 });
  });

  test('a look at the whole country is no place to return to', async () => {
    const before = await deniedApp();
    const country = before.map().focus;
    await restOn(before, country, country.zoom);
    expect((await reopenAfter(before, HOUR_MS)).map().focus).toEqual(country);
  });

  test('the tile is erased once there is a position, and no other takes its place', async () => {
    const app = await deniedApp();
    await dragTo(app, COLOGNE);
    expect(await storedBy(app)).toContain(regionTileOf(COLOGNE));
    app.os.access = { foreground: 'granted', servicesOn: true, precise: true };
    await wait(MINUTE_MS);
    await dragTo(app, COLOGNE, 16);
    expect(await storedBy(app)).not.toContain(regionTileOf(COLOGNE));
  });
});
