import { cellBounds, cellOf, destination } from '@cwm/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { areaAt, crowd, FILES, HOME, pinAt, SIZE } from './fixtures';
import { all, emit, mountMap, wait } from './phoneMap';
import { behavesLikeAWarningMap } from './sharedBehaviour';
import { fetchesItsOwnStreets } from './streetsBehaviour';

const mockNative = { region: null, durations: [], tileMounts: 0 };

jest.mock('react-native-maps', () => {
  const { createElement, useEffect, useImperativeHandle } = require('react');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      animateToRegion(region, duration) {
        mockNative.region = region;
        mockNative.durations.push(duration);
      },
      setCamera: ({ center }) => (mockNative.region = { ...mockNative.region, ...center }),
    }));
    return createElement('MapView', props);
  }
  function UrlTile(props) {
    useEffect(() => {
      mockNative.tileMounts++;
    }, []);
    return createElement('UrlTile', props);
  }
  return {
    __esModule: true,
    default: MapView,
    UrlTile,
    Polygon: 'Polygon',
    Polyline: 'Polyline',
    Marker: 'Marker',
  };
});

const WORLD_SPAN = (360 * SIZE.width) / 256;
const coordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const place = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });
const drawn = (name, type) =>
  screen
    .UNSAFE_getAllByProps({ name })[0]
    .findAllByType(type)
    .map(({ props }) => props);

function report(event, place, zoom) {
  mockNative.region = { ...coordinate(place), longitudeDelta: WORLD_SPAN / 2 ** zoom, latitudeDelta: 1 };
  // Apple's map says this of gestures too.
  emit(event, mockNative.region, { isGesture: false });
}

const library = {
  becomeReady: () => emit('onMapReady'),
  camera: ({ region } = mockNative) =>
    region && {
      centre: { lat: region.latitude, lng: region.longitude },
      zoom: Math.log2(WORLD_SPAN / region.longitudeDelta),
    },
  drag: () => emit('onPanDrag', { nativeEvent: {} }),
  move: (place, zoom) => report('onRegionChange', place, zoom),
  rest: (place, zoom) => report('onRegionChangeComplete', place, zoom),
  tap: (place) => emit('onPress', { nativeEvent: { action: 'press', coordinate: coordinate(place) } }),
  polygons: (name) =>
    drawn(name, 'Polygon').map(({ coordinates, holes }) =>
      [coordinates, ...holes].map((ring) => ring.map(place)),
    ),
  markerPlaces: () => all('Marker').map((marker) => place(marker.coordinate)),
  outlines: () => all('Polyline').map((line) => ({ width: line.strokeWidth, dash: line.lineDashPattern })),
  streets: () =>
    all('UrlTile')
      .filter(({ offlineMode }) => !offlineMode)
      .map(({ urlTemplate, maximumNativeZ }) => [urlTemplate, maximumNativeZ]),
  isDimmed: () => screen.UNSAFE_queryAllByProps({ name: 'shade' }).length > 0,
  tileMounts: () => mockNative.tileMounts,
};

async function open(changes) {
  const map = await mountMap(changes);
  library.becomeReady();
  return map;
}

beforeEach(() => Object.assign(mockNative, { region: null, durations: [], tileMounts: 0 }));

behavesLikeAWarningMap(library);
fetchesItsOwnStreets(library);

test("Apple's tiles are replaced even before there are streets, and no overlay has a cache folder", async () => {
  const { update } = await open({ streetLayers: [] });
  const [ground] = all('UrlTile');
  expect(ground).toMatchObject({ shouldReplaceMapContent: true, offlineMode: true });
  update({ streetLayers: [{ zoom: 14, revision: 1 }] });
  expect(all('UrlTile')).toEqual([ground, { urlTemplate: FILES, maximumNativeZ: 14 }]);
  expect(mockNative.tileMounts).toBe(2);
});

test("Apple's map is given no place before it is ready, no user location, and north stays up", async () => {
  const { props } = await mountMap();
  library.rest({ lat: 40, lng: -100 }, 3);
  expect(props.onViewChange).not.toHaveBeenCalled();
  const [map] = all('MapView');
  expect(map).toMatchObject({ rotateEnabled: false, pitchEnabled: false });
  expect(
    Object.keys(map).filter((name) => /^(initial|region$|camera$|provider)|UserLocation/.test(name)),
  ).toEqual([]);
});

test('a centre past longitude 180 is wrapped, and no move is animated', async () => {
  await open({ focus: { lat: -16.8, lng: 180.01, zoom: 15 } });
  expect(mockNative.region.longitude).toBeCloseTo(-179.99);
  expect(mockNative.durations).toEqual([0]);
});

test("a pinch and a double tap are the user's moves, and one finger down is not", async () => {
  const { props, update } = await open();
  fireEvent(screen.root, 'touchStart', { nativeEvent: { touches: [{}] } });
  expect(props.onUserMove).not.toHaveBeenCalled();
  fireEvent(screen.root, 'touchStart', { nativeEvent: { touches: [{}, {}] } });
  library.rest(HOME, 14);
  update({ focus: { ...HOME, zoom: 15 } });
  emit('onDoublePress', { nativeEvent: {} });
  expect(props.onUserMove).toHaveBeenCalledTimes(2);
});

test('a tap on a marker counts once, though the map hears it too', async () => {
  const area = areaAt('a', HOME);
  const { props } = await open({
    areas: [area],
    walker: null,
    contacts: [pinAt('ana', destination(HOME, 0, 900))],
  });
  for (const marker of all('Marker')) {
    act(() => marker.onPress());
    emit('onPress', { nativeEvent: { action: 'marker-press', coordinate: marker.coordinate } });
    emit('onMarkerPress');
    await wait(350);
    emit('onPress', { nativeEvent: { action: 'press', coordinate: marker.coordinate } });
  }
  expect(props.onAreasPress.mock.calls).toEqual([[[area]]]);
  expect(props.onContactPress.mock.calls).toEqual([['ana']]);
  await wait(1000);
  library.tap(HOME);
  expect(props.onAreasPress).toHaveBeenCalledTimes(2);
});

test('a tap inside a polygon counts once, though the polygon hears it too', async () => {
  const { props } = await open({ areas: [areaAt('a', HOME)], loadedRegionIds: [] });
  emit('onPress', { nativeEvent: { action: 'polygon-press', coordinate: coordinate(HOME) } });
  library.tap(HOME);
  expect(props.onAreasPress).toHaveBeenCalledTimes(1);
});

test('one update redraws one circle', async () => {
  const [first, second] = [areaAt('a', HOME), areaAt('b', destination(HOME, 0, 1000))];
  const { update } = await open({ areas: [first, second] });
  const before = new Set(all('Polygon'));
  update({ areas: [{ ...first, level: 3, radiusM: 400 }, second] });
  expect(drawn('zone-3', 'Polygon')).toHaveLength(1);
  expect(all('Polygon').filter((shape) => !before.has(shape))).toEqual(drawn('zone-3', 'Polygon'));
});

test('a fix or a new heading redraws no zone', async () => {
  const { update } = await open({ areas: crowd(2000) });
  const before = new Set([...all('Polygon'), ...all('Polyline')]);
  const walker = { ...destination(HOME, 0, 1), accuracyM: Infinity };
  update({ walker, focus: { ...walker, zoom: null }, headingDeg: 90 });
  expect([...all('Polygon'), ...all('Polyline')].filter((shape) => !before.has(shape))).toEqual([]);
});

test('with nothing loaded the veil spans the world, and the cell is outlined', async () => {
  await open({ walker: null, loadedRegionIds: [], outlinedCellId: cellOf(HOME) });
  const { west, east } = cellBounds(cellOf(HOME));
  const spans = all('Polygon').map(({ coordinates }) =>
    coordinates.slice(0, 2).map(({ longitude }) => longitude),
  );
  expect(spans).toEqual([
    [-180, -60],
    [-60, 60],
    [60, 180],
    [west, east],
  ]);
});
