import { cellBounds, cellOf, destination } from '@cwm/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { areaAt, crowd, HOME, pinAt, SIZE, TILE_URL } from './fixtures';
import { all, emit, mountMap, wait } from './phoneMap';
import { behavesLikeAWarningMap } from './sharedBehaviour';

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
    useEffect(() => void mockNative.tileMounts++, []);
    return createElement('UrlTile', props);
  }
  return {
    __esModule: true,
    default: MapView,
    UrlTile,
    Circle: 'Circle',
    Polygon: 'Polygon',
    Marker: 'Marker',
  };
});

const WORLD_SPAN = (360 * SIZE.width) / 256;
const coordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const areaCircles = () => all('Circle').filter(({ radius }) => radius >= 150);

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
  circleCount: () => areaCircles().length,
  haloCount: () => all('Circle').length,
  outlines: () =>
    areaCircles().map((circle) => ({ width: circle.strokeWidth, dash: circle.lineDashPattern })),
  requestsTiles: () => !all('UrlTile')[0].offlineMode,
  tileMounts: () => mockNative.tileMounts,
};

async function open(changes) {
  const map = await mountMap(changes);
  library.becomeReady();
  return map;
}

beforeEach(() => Object.assign(mockNative, { region: null, durations: [], tileMounts: 0 }));

behavesLikeAWarningMap(library);

test("our tiles replace Apple's, stop at zoom 16 and have no cache folder", async () => {
  await open();
  expect(all('UrlTile')).toEqual([
    {
      urlTemplate: TILE_URL,
      shouldReplaceMapContent: true,
      maximumNativeZ: 16,
      offlineMode: false,
      opacity: 1,
    },
  ]);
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
  const { props } = await open();
  fireEvent(screen.root, 'touchStart', { nativeEvent: { touches: [{}] } });
  expect(props.onUserMove).not.toHaveBeenCalled();
  fireEvent(screen.root, 'touchStart', { nativeEvent: { touches: [{}, {}] } });
  library.rest(HOME, 14);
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
  const { props } = await open({ areas: [areaAt('a', HOME)], loadedTileIds: [] });
  emit('onPress', { nativeEvent: { action: 'polygon-press', coordinate: coordinate(HOME) } });
  library.tap(HOME);
  expect(props.onAreasPress).toHaveBeenCalledTimes(1);
});

test('one update redraws one circle', async () => {
  const [first, ...others] = crowd(2000);
  const { update } = await open({ areas: [first, ...others] });
  const before = new Set(areaCircles());
  update({ areas: [{ ...first, level: 3, radiusM: 400 }, ...others] });
  expect(areaCircles().filter((circle) => !before.has(circle))).toMatchObject([{ radius: 400 }]);
});

test('with nothing loaded the veil spans the world, and the cell is outlined', async () => {
  await open({ loadedTileIds: [], outlinedCellId: cellOf(HOME) });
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
