import {
  centreOf,
  destination,
  rangeOver,
  streetTileUrl,
  regionTileBounds,
  regionTileOf,
  tilesIn,
} from '@cwm/core';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { plainTilePng } from '../../../../../core/src/streets/__tests__/plainTilePng';
import { App } from '../../../../App';
import { fakeTileHost } from '../../../../test/fakeTileHost';
import { setUpWorld } from '../../../../test/world';
import { createStreets } from '../../../services/streets';
import { resetApp } from '../../../store/resetApp';
import { boundsOf } from '../geometry/viewport';
import { HOME, SIZE } from './fixtures';
import { wait } from './phoneMap';

const TILE_URL = 'http://127.0.0.1:2/{z}/{x}/{y}.png';
const MIDDLE = centreOf(regionTileBounds(regionTileOf(HOME)));
const folder = () => new Directory(Paths.cache, 'streets');
const askedUrls = () => fetch.mock.calls.splice(0).map(([url]) => url);

/** The whole app with this phone's map and its own streets service, on Expo's stand-in for the files. */
export function fetchesItsOwnStreets(library) {
  describe('in the whole app', () => {
    const world = setUpWorld();
    let host;
    beforeEach(() => {
      if (folder().exists) folder().delete();
      host = fakeTileHost();
    });

    async function show(phone) {
      render(<App loadRuntime={phone.load} services={phone.services} />);
      await wait(100);
      fireEvent(screen.UNSAFE_getByType('MapView'), 'layout', { nativeEvent: { layout: SIZE } });
      library.becomeReady();
      await wait(1000);
      // The coarser streets linger.
      await wait(3000);
      return phone;
    }
    const openAt = async (position) =>
      show(await world.phone({ alertsOffered: true }, { position, streets: createStreets(TILE_URL) }));
    function close(phone) {
      screen.unmount();
      phone.kill();
    }

    /** The library was given files, and every one that it needs for its view is there. */
    function expectSharpStreets() {
      const [[template, zoom], ...others] = library.streets();
      expect([template.split(':')[0], zoom, others]).toEqual(['file', 15, []]);
      for (const tile of tilesIn(rangeOver(boundsOf({ ...library.camera(), ...SIZE }), zoom)))
        expect(Buffer.from(new File(streetTileUrl(template, tile)).bytesSync())).toEqual(host.body);
    }

    test('A18: two people who walk 4 km apart in one region make the same requests', async () => {
      const asked = [];
      for (const bearing of [60, 240]) {
        const start = destination(MIDDLE, bearing, 2000);
        const phone = await openAt(start);
        for (const metres of [400, 800, 1200]) {
          await act(() => phone.moveTo(destination(start, bearing + 80, metres)));
          await wait(1000);
          await wait(3000);
          expectSharpStreets();
        }
        asked.push(askedUrls());
        close(phone);
        folder().delete();
      }
      expect(asked[0].length).toBeGreaterThan(150);
      expect(asked[1]).toEqual(asked[0]);
    });

    test.each([256, 512])(
      'A27: pictures of %i pixels are drawn with all their pixels, on the same ground',
      async (width) => {
        host.body = plainTilePng(width);
        await openAt(MIDDLE);
        expectSharpStreets();
        const tileSizes = (type) =>
          screen.UNSAFE_queryAllByType(type).flatMap(({ props }) => props.tileSize ?? []);
        // Apple's map takes the size in pixels, and MapLibre in points.
        expect([tileSizes('UrlTile'), tileSizes('RasterSource')]).toEqual(
          Platform.OS === 'ios' ? [[width], []] : [[], [256]],
        );
      },
    );

    test('a second opening, elsewhere in the region and with no network, has streets and asks for none', async () => {
      const phone = await openAt(MIDDLE);
      await act(() => phone.runtime.save());
      close(phone);
      askedUrls();
      Object.assign(phone.os, { network: 'down', position: destination(MIDDLE, 90, 3500) });
      await show(phone);
      expectSharpStreets();
      expect(askedUrls()).toEqual([]);

      await act(async () => void resetApp(phone.runtime));
      await wait(10_000);
      expect(
        folder()
          .list()
          .map(({ name }) => name),
      ).toEqual(['host']);
    });

    test('streets come again after Reset App, and after the system has cleared the files', async () => {
      const phone = await openAt(MIDDLE);
      await act(async () => void resetApp(phone.runtime));
      await wait(10_000);
      screen.unmount();
      await show(await phone.subscribe({ alertsOffered: true }));
      expectSharpStreets();

      folder().delete();
      library.drag();
      library.rest(MIDDLE, 16);
      await wait(10_000);
      library.drag();
      library.rest(MIDDLE, 15);
      await wait(1000);
      await wait(3000);
      expectSharpStreets();
    });

    test('the map is covered while iOS shows the app switcher', async () => {
      const { os } = await openAt(MIDDLE);
      expect(screen.queryByTestId('map-cover', { includeHiddenElements: true })).toBeNull();
      act(() => os.listeners.appState.forEach((listener) => listener('inactive')));
      expect(screen.getByTestId('map-cover', { includeHiddenElements: true })).toBeTruthy();
    });
  });
}
