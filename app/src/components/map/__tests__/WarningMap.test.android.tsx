import { cellOf, distanceM, tileBounds, tileOf } from '@cwm/core';
import { OfflineManager, TransformRequestManager } from '@maplibre/maplibre-react-native';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { useColorScheme } from 'react-native';
import { darkTheme } from '../../../theme/theme';
import { clearTileCache } from '../tileCache';
import { areaAt, crowd, HOME, TILE_URL } from './fixtures';
import { all, emit, mountMap, wait } from './phoneMap';
import { behavesLikeAWarningMap } from './sharedBehaviour';

const mockNative = { stop: null, tileMounts: 0 };

jest.mock('react-native/Libraries/Utilities/useColorScheme', () => ({
  __esModule: true,
  default: jest.fn(),
}));
jest.mock('@maplibre/maplibre-react-native', () => {
  const { createElement, useEffect, useImperativeHandle } = require('react');
  function Camera({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ jumpTo: (stop) => (mockNative.stop = stop) }));
    return createElement('Camera', props);
  }
  function RasterSource(props) {
    useEffect(() => void mockNative.tileMounts++, []);
    return createElement('RasterSource', props);
  }
  return {
    Camera,
    RasterSource,
    Map: 'MapView',
    GeoJSONSource: 'GeoJSONSource',
    Layer: 'Layer',
    Marker: 'Marker',
    LogManager: { onLog: jest.fn() },
    TransformRequestManager: { addHeader: jest.fn() },
    OfflineManager: {
      setMaximumAmbientCacheSize: jest.fn(async () => {}),
      resetDatabase: jest.fn(async () => {}),
    },
  };
});

const LEVEL_SOURCES = ['level-1', 'level-2', 'level-3'];
const byId = (type, id) => all(type).find((props) => props.id === id);
const rings = (id) =>
  JSON.parse(byId('GeoJSONSource', id).data).features.map(({ geometry }) => geometry.coordinates[0]);

function report(event, { lat, lng }, zoom) {
  mockNative.stop = { center: [lng, lat], zoom: zoom - 1 };
  emit(event, { nativeEvent: mockNative.stop });
}

const library = {
  becomeReady: () => emit('onDidFinishLoadingStyle'),
  camera: ({ stop } = mockNative) =>
    stop && { centre: { lng: stop.center[0], lat: stop.center[1] }, zoom: stop.zoom + 1 },
  drag: () => emit('onRegionWillChange', { nativeEvent: { userInteraction: true, animated: false } }),
  move: (place, zoom) => report('onRegionIsChanging', place, zoom),
  rest: (place, zoom) => report('onRegionDidChange', place, zoom),
  tap: ({ lat, lng }) => emit('onPress', { nativeEvent: { lngLat: [lng, lat] } }),
  circleCount: () => LEVEL_SOURCES.flatMap(rings).length,
  haloCount: () => rings('halo').length,
  outlines: () =>
    LEVEL_SOURCES.map((id) => {
      const { 'line-width': width, 'line-dasharray': dash } = byId('Layer', `${id}-outline`).paint;
      return { width, dash: dash?.map((length) => length * width) };
    }),
  requestsTiles: () => all('RasterSource').length > 0,
  tileMounts: () => mockNative.tileMounts,
};

async function open(changes) {
  const map = await mountMap(changes);
  library.becomeReady();
  return map;
}

beforeEach(() => {
  Object.assign(mockNative, { stop: null, tileMounts: 0 });
  useColorScheme.mockReturnValue('light');
});

behavesLikeAWarningMap(library);

test('tiles stop at zoom 16, the style names no server, and north stays up', async () => {
  await open();
  expect(all('RasterSource')).toMatchObject([{ tiles: [TILE_URL], tileSize: 256, maxzoom: 16 }]);
  const [map] = all('MapView');
  expect(map.mapStyle).toEqual({ version: 8, sources: {}, layers: [] });
  expect(map).toMatchObject({ touchRotate: false, touchPitch: false, attribution: false, logo: false });
});

test('no tile is requested before the disk cache is off and the app is named', async () => {
  let finish;
  OfflineManager.setMaximumAmbientCacheSize.mockReturnValueOnce(new Promise((resolve) => (finish = resolve)));
  await open();
  expect(library.requestsTiles()).toBe(false);
  finish();
  await wait(0);
  expect(library.requestsTiles()).toBe(true);
  expect(OfflineManager.setMaximumAmbientCacheSize).toHaveBeenCalledWith(0);
  expect(TransformRequestManager.addHeader.mock.lastCall).toMatchObject([
    { name: 'User-Agent', value: 'CommunityWarningMap/1' },
  ]);
});

test('clearing the cache deletes the database', async () => {
  await clearTileCache();
  expect(OfflineManager.resetDatabase).toHaveBeenCalledTimes(1);
});

test("a move that the app started is not the user's", async () => {
  const { props } = await open();
  emit('onRegionWillChange', { nativeEvent: { userInteraction: false, animated: true } });
  emit('onRegionWillChange', { nativeEvent: { userInteraction: true, animated: true } });
  expect(props.onUserMove).not.toHaveBeenCalled();
});

test("a late event from the map's first position does not change the zoom at which it follows", async () => {
  const { update } = await open();
  library.rest({ lat: 0, lng: 0 }, 1);
  update({ focus: { ...HOME, zoom: null } });
  expect(library.camera().zoom).toBe(15);
});

test('shapes are closed rings with longitude first', async () => {
  await open({ areas: [areaAt('a', HOME, 3)], outlinedCellId: cellOf(HOME), loadedTileIds: [tileOf(HOME)] });
  const [circle] = rings('level-3');
  expect(circle.at(-1)).toEqual(circle[0]);
  expect(new Set(circle.map(([lng, lat]) => Math.round(distanceM(HOME, { lat, lng }))))).toEqual(
    new Set([400]),
  );
  expect(rings('cell')).toMatchObject([{ length: 5 }]);
  const { west, south } = tileBounds(tileOf(HOME));
  expect(rings('veil').flat()).toContainEqual([expect.closeTo(west, 5), expect.closeTo(south, 5)]);
});

test("an update sends only its level's shapes, and one out of view sends none", async () => {
  const areas = crowd(2000);
  const { update } = await open({ areas });
  const sentAfter = (changed) => {
    const before = new Set(all('GeoJSONSource'));
    update({ areas: areas.map((area) => (area.id === changed.id ? changed : area)) });
    return all('GeoJSONSource')
      .filter((source) => !before.has(source))
      .map(({ id }) => id);
  };
  expect(sentAfter({ ...areas[1999], radiusM: 150 })).toEqual([]);
  expect(sentAfter({ ...areas[0], radiusM: 150 })).toEqual(['level-1']);
});

test.each(['light', 'dark'])("the %s layers are valid by MapLibre's style specification", async (scheme) => {
  useColorScheme.mockReturnValue(scheme);
  await open();
  const sources = {
    raster: { type: 'raster', tiles: [TILE_URL] },
    shapes: { type: 'geojson', data: 'shapes' },
  };
  const layers = all('Layer').map(({ id, type, paint }) => ({
    id,
    type,
    paint,
    ...(type !== 'background' && { source: type === 'raster' ? 'raster' : 'shapes' }),
  }));
  expect(layers).toHaveLength(14);
  expect(validateStyleMin({ version: 8, sources, layers })).toEqual([]);
});

test('at night the tiles are inverted over a dark ground', async () => {
  useColorScheme.mockReturnValue('dark');
  await open();
  const { paint, afterId } = byId('Layer', 'tiles');
  expect(paint['raster-brightness-min']).toBeGreaterThan(paint['raster-brightness-max']);
  expect(byId('Layer', afterId).paint['background-color']).toBe(darkTheme.page);
});
