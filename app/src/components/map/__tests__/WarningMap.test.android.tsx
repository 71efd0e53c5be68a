import { cellOf, distanceM, regionTileBounds, regionTileOf } from '@cwm/core';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { useColorScheme } from 'react-native';
import { darkTheme } from '../../../theme/theme';
import { areaAt, crowd, FILES, HOME } from './fixtures';
import { all, emit, mountMap } from './phoneMap';
import { behavesLikeAWarningMap } from './sharedBehaviour';
import { fetchesItsOwnStreets } from './streetsBehaviour';

const mockNative = { stop: null, tileMounts: 0 };

jest.mock('@maplibre/maplibre-react-native', () => {
  const { createElement, useEffect, useImperativeHandle } = require('react');
  function Camera({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ jumpTo: (stop) => (mockNative.stop = stop) }));
    return createElement('Camera', props);
  }
  function RasterSource(props) {
    useEffect(() => {
      mockNative.tileMounts++;
    }, []);
    return createElement('RasterSource', props);
  }
  return {
    Camera,
    RasterSource,
    Map: 'MapView',
    GeoJSONSource: 'GeoJSONSource',
    Layer: 'Layer',
    Marker: 'Marker',
  };
});

const LEVELS = [1, 2, 3];
const byId = (type, id) => all(type).find((props) => props.id === id);
const shapes = (id) =>
  JSON.parse(byId('GeoJSONSource', id).data).features.map(({ geometry }) => geometry.coordinates);
const rings = (id) => shapes(id).map(([outer]) => outer);
const place = ([lng, lat]) => ({ lat, lng });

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
  polygons: (name) => shapes(name).map((polygon) => polygon.map((ring) => ring.map(place))),
  markerPlaces: () => all('Marker').map(({ lngLat }) => place(lngLat)),
  outlines: () =>
    LEVELS.map((level) => {
      const { 'line-width': width, 'line-dasharray': dash } = byId('Layer', `edge-${level}-outline`).paint;
      return { width, dash: dash?.map((length) => length * width) };
    }),
  streets: () => all('RasterSource').map(({ tiles, maxzoom }) => [...tiles, maxzoom]),
  isDimmed: () => all('Layer').some(({ paint }) => paint['raster-brightness-max'] < 1),
  tileMounts: () => mockNative.tileMounts,
};

async function open(changes) {
  const map = await mountMap(changes);
  library.becomeReady();
  return map;
}

beforeEach(() => {
  Object.assign(mockNative, { stop: null, tileMounts: 0 });
});

behavesLikeAWarningMap(library);
fetchesItsOwnStreets(library);

test('the style names no server, and north stays up', async () => {
  await open();
  expect(all('RasterSource')).toMatchObject([{ tileSize: 256 }]);
  const [map] = all('MapView');
  expect(map.mapStyle).toEqual({ version: 8, sources: {}, layers: [] });
  expect(map).toMatchObject({ touchRotate: false, touchPitch: false, attribution: false, logo: false });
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
  await open({
    areas: [areaAt('a', HOME, 3)],
    outlinedCellId: cellOf(HOME),
    loadedRegionIds: [regionTileOf(HOME)],
  });
  const [circle] = rings('zone-3');
  expect(circle.at(-1)).toEqual(circle[0]);
  expect(new Set(circle.map(([lng, lat]) => Math.round(distanceM(HOME, { lat, lng }))))).toEqual(
    new Set([400]),
  );
  expect(rings('outlined-cell')).toMatchObject([{ length: 5 }]);
  const { west, south } = regionTileBounds(regionTileOf(HOME));
  expect(rings('veil').flat()).toContainEqual([expect.closeTo(west, 5), expect.closeTo(south, 5)]);
});

test('an update out of view sends no shapes, and one in view sends only zones', async () => {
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
  const sent = sentAfter({ ...areas[0], radiusM: 150 });
  expect(sent).toContain('zone-1');
  expect(sent.filter((id) => !/^(zone|edge)-/.test(id))).toEqual([]);
});

test.each(['light', 'dark'])("the %s layers are valid by MapLibre's style specification", async (scheme) => {
  useColorScheme.mockReturnValue(scheme);
  await open();
  const sources = {
    raster: { type: 'raster', tiles: [FILES] },
    shapes: { type: 'geojson', data: 'shapes' },
  };
  const layers = all('Layer').map(({ id, type, paint }) => ({
    id,
    type,
    paint,
    ...(type !== 'background' && { source: type === 'raster' ? 'raster' : 'shapes' }),
  }));
  expect(layers).toHaveLength(28);
  expect(validateStyleMin({ version: 8, sources, layers })).toEqual([]);
});

test('dimmed streets are lighter than the blocks by as much as by day', async () => {
  useColorScheme.mockReturnValue('dark');
  await open();
  const { paint, beforeId } = all('Layer').find(({ type }) => type === 'raster');
  // As MapLibre's raster shader works it out.
  const drawn = (grey) =>
    ((grey - 0.5) / (1 - paint['raster-contrast']) + 0.5) * paint['raster-brightness-max'];
  expect(drawn(1)).toBeLessThan(0.55);
  expect(drawn(1) - drawn(0.85)).toBeGreaterThan(0.14);
  const [ground, , lowestShape] = all('Layer');
  expect([ground.paint['background-color'], lowestShape.id]).toEqual([darkTheme.page, beforeId]);
});
