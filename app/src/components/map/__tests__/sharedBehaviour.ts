import { areaCentre, cellOf, centreOf, destination, distanceM } from '@cwm/core';
import { screen, within } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { lightTheme } from '../../../theme/theme';
import { areaAt, crowd, FILES, HOME, NIGHT_FILES, pinAt } from './fixtures';
import { all, mountMap, wait } from './phoneMap';

const ELSEWHERE = destination(HOME, 90, 8000);
const onWalker = (place, zoom = null) => ({ ...place, zoom, isFollowed: true });
const hidden = { includeHiddenElements: true };

/** What both phones' maps must do. `library` speaks to the mocked map library in its own terms. */
export function behavesLikeAWarningMap(library) {
  async function open(changes) {
    const map = await mountMap(changes);
    library.becomeReady();
    await wait(0);
    return map;
  }
  const expectCamera = (place, zoom) => {
    expect(distanceM(library.camera().centre, place)).toBeLessThan(1);
    expect(library.camera().zoom).toBeCloseTo(zoom);
  };

  test('goes to the latest focus once ready, at the zoom of an earlier one', async () => {
    const { update } = await mountMap({ focus: { ...HOME, zoom: 13 } });
    update({ focus: { ...ELSEWHERE, zoom: null } });
    expect(library.camera()).toBeNull();
    library.becomeReady();
    expectCamera(ELSEWHERE, 13);
  });

  test('a fix of unknown accuracy has a dot and no halo', async () => {
    const { update } = await open({ areas: [] });
    expect(library.polygons('accuracy-halo').length).toBe(1);
    update({ walker: { ...HOME, accuracyM: Infinity } });
    expect(library.polygons('accuracy-halo').length).toBe(0);
    expect(screen.getByTestId('walker')).toBeTruthy();
  });

  test("follows at the user's zoom, and takes only gestures for the user's moves", async () => {
    const { props, update } = await open();
    update({ focus: { ...ELSEWHERE, zoom: null } });
    library.rest(ELSEWHERE, 15);
    expect(props.onUserMove).not.toHaveBeenCalled();

    library.drag();
    library.drag();
    library.rest(HOME, 17);
    expect(props.onUserMove).toHaveBeenCalledTimes(1);
    expect(distanceM(centreOf(props.onViewChange.mock.lastCall[0]), HOME)).toBeLessThan(1);
    update({ focus: { ...ELSEWHERE, zoom: null } });
    expectCamera(ELSEWHERE, 17);
  });

  test('new insets move the focus between them, unless the user has moved the map', async () => {
    const { update } = await open();
    update({ insets: { top: 0, bottom: 200 } });
    expectCamera(destination(HOME, 180, 377.3), 15);
    library.drag();
    library.rest(ELSEWHERE, 15);
    update({ insets: { top: 0, bottom: 400 } });
    expectCamera(ELSEWHERE, 15);
  });

  test('of 2,000 areas it mounts those in view, and others before a drag ends', async () => {
    const areas = [...crowd(2000), areaAt('there', ELSEWHERE, 3)];
    await open({ areas });
    const furthestDrawnM = () =>
      library
        .polygons('zone-3')
        .flat(2)
        .reduce((most, corner) => Math.max(most, distanceM(HOME, corner)), 0);
    expect(furthestDrawnM()).toBeGreaterThan(1600);
    expect(furthestDrawnM()).toBeLessThan(3600);
    expect(screen.getByLabelText('Area crowd-2')).toBeTruthy();
    library.drag();
    library.move(ELSEWHERE, 15);
    expect(screen.queryByLabelText('Area crowd-2')).toBeNull();
    library.rest(HOME, 9);
    expect(furthestDrawnM()).toBeGreaterThan(13_000);
    expect(screen.getAllByTestId('area-badge').length).toBeLessThan(20);
  });

  test('a drag tells what it passes, and is no rest though the insets change under it', async () => {
    const { props, update } = await open();
    props.onViewChange.mockClear();
    library.drag();
    library.move(ELSEWHERE, 15);
    update({ insets: { top: 0, bottom: 200 } });
    expect(distanceM(centreOf(props.onViewPassing.mock.lastCall[0]), ELSEWHERE)).toBeLessThan(1);
    expect(props.onViewChange).not.toHaveBeenCalled();
  });

  test('one update redraws one badge', async () => {
    const [first, ...others] = [-1000, 0, 1000].map((metres) =>
      areaAt(`${metres}`, destination(HOME, 0, metres)),
    );
    const { update } = await open({ areas: [first, ...others], walker: null });
    const before = new Set(all('Marker'));
    update({ areas: [{ ...first, category: 'police' }, ...others] });
    expect([before.size, all('Marker').filter((marker) => !before.has(marker)).length]).toEqual([3, 1]);
  });

  test('a march is one shape with one badge, and a fight that it outnumbers has a badge of its own', async () => {
    const areas = [-500, -250, 0, 250, 500].map((metres) => ({
      ...areaAt(`${metres}`, destination(HOME, 0, metres), 3),
      category: 'gathering',
      ...(metres === 250 && { otherCategories: ['fight'] }),
    }));
    await open({ areas });
    expect(library.polygons('zone-3')).toHaveLength(1);
    const [fight, march, ...others] = screen.getAllByTestId('area-badge');
    expect([
      within(fight).queryAllByText('Fight'),
      within(march).queryAllByText('Level 3'),
      others,
    ]).toMatchObject([{ length: 1 }, { length: 1 }, []]);
    expect(fight).toHaveAccessibleName('Area 250');
    expect(march).toHaveAccessibleName(/^Event of/);
  });

  test('the way out is a straight arrow from the walker to its end', async () => {
    const { update } = await open({ wayOut: { metres: 300, direction: 'sw', worseAtM: null } });
    const [[[tip, ...corners]]] = library.polygons('way-out');
    expect(distanceM(tip, destination(HOME, 225, 300))).toBeLessThan(1);
    expect(Math.min(...corners.map((corner) => distanceM(corner, HOME)))).toBeLessThan(15);
    update({ wayOut: null });
    expect(library.polygons('way-out')).toEqual([]);
  });

  test('a short way out is drawn long enough to be seen, but never into something worse', async () => {
    const wayOut = { metres: 20, direction: 's', worseAtM: null };
    const lengthsM = () => library.polygons('way-out').map(([[tip]]) => Math.round(distanceM(HOME, tip)));
    const { update } = await open({ wayOut });
    expect(lengthsM()).toEqual([166]);
    update({ wayOut: { ...wayOut, worseAtM: 120 } });
    expect(lengthsM()).toEqual([90]);
    update({ wayOut: { ...wayOut, worseAtM: 60 } });
    expect(lengthsM()).toEqual([]);
  });

  test('A9: the levels differ by numeral and by outline', async () => {
    await open({
      areas: [1, 2, 3].map((level) => areaAt(`${level}`, destination(HOME, level * 120, 500), level)),
    });
    for (const level of ['1', '2', '3']) {
      expect(within(screen.getByLabelText(`Area ${level}`)).getByText(`Level ${level}`)).toBeTruthy();
    }
    expect(library.outlines()).toEqual([
      { width: 2.5, dash: [2.5, 4] },
      { width: 3, dash: [12, 6] },
      { width: 4, dash: undefined },
    ]);
  });

  test('a tap gives every area under it, a pin before them, and nothing on open ground', async () => {
    const [low, high] = [areaAt('low', HOME, 1), areaAt('high', destination(HOME, 0, 500), 3)];
    const { props } = await open({ areas: [low, high], contacts: [pinAt('ana', areaCentre(high))] });
    library.tap(destination(HOME, 0, 200));
    library.tap(destination(HOME, 180, 600));
    library.tap(areaCentre(high));
    expect(props.onAreasPress.mock.calls).toEqual([[[high, low]]]);
    expect(props.onContactPress.mock.calls).toEqual([['ana']]);
  });

  test('a stale contact is grey, and the walker is drawn only with a position', async () => {
    const { update } = await open({ contacts: [pinAt('ana', HOME), pinAt('bo', HOME, true)] });
    const disc = (id) => screen.getByRole('button', { name: `Contact ${id}` }).findAllByType('View')[1];
    expect(disc('ana')).toHaveStyle({ backgroundColor: lightTheme.accent, width: 48 });
    expect(disc('bo')).toHaveStyle({ backgroundColor: lightTheme.muted });
    expect(screen.getByTestId('walker')).toBeTruthy();
    update({ walker: null });
    expect(screen.queryByTestId('walker')).toBeNull();
  });

  test('off screen it does not move, and it catches up on return', async () => {
    const { update } = await open();
    update({ onScreen: false, focus: { ...ELSEWHERE, zoom: null } });
    expectCamera(HOME, 15);
    update({ onScreen: true });
    expectCamera(ELSEWHERE, 15);
  });

  test('it draws the streets from files, finer over coarser, and reads them again when there are more', async () => {
    const { update } = await open({ streetLayers: [], areas: [areaAt('a', HOME)] });
    expect(library.streets()).toEqual([]);
    expect(library.polygons('zone-2')).toHaveLength(1);
    const layers = (revision) => [
      { zoom: 13, revision: 1 },
      { zoom: 15, revision },
    ];
    update({ streetLayers: layers(1) });
    expect(library.streets()).toEqual([
      [FILES, 13],
      [FILES, 15],
    ]);
    const mounts = library.tileMounts();
    update({ streetLayers: layers(1) });
    expect(library.tileMounts()).toBe(mounts);
    update({ streetLayers: layers(2) });
    expect(library.tileMounts()).toBe(mounts + 2);
  });

  test("at night it draws the tiles' night twins, and dims the day's where they have none", async () => {
    useColorScheme.mockReturnValue('dark');
    const { update } = await open({ streetLayers: [{ zoom: 15, revision: 0, hasNightTwins: true }] });
    expect([library.streets(), library.isDimmed()]).toEqual([[[NIGHT_FILES, 15]], false]);
    update({ streetLayers: [{ zoom: 15, revision: 0, hasNightTwins: false }] });
    await wait(3000);
    expect([library.streets(), library.isDimmed()]).toEqual([[[FILES, 15]], true]);
  });

  test('drawn streets stay beneath new ones until those have had time to load', async () => {
    const { update } = await open({ streetLayers: [{ zoom: 14, revision: 1 }] });
    const mounts = library.tileMounts();
    update({ streetLayers: [{ zoom: 15, revision: 1 }] });
    await wait(2000);
    expect([library.streets().map(([, zoom]) => zoom), library.tileMounts() - mounts]).toEqual([[14, 15], 1]);
    await wait(1000);
    expect([library.streets().map(([, zoom]) => zoom), library.tileMounts() - mounts]).toEqual([[15], 1]);
  });

  test('A15: the dot shows which way the walker faces, and the map has a scale', async () => {
    const { update } = await open();
    expect(screen.queryByTestId('heading')).toBeNull();
    expect(screen.getByTestId('map-scale', hidden)).toHaveTextContent('200 m');
    expect(screen.getByTestId('scale-bar', hidden).props.style[1].width).toBeCloseTo(53, 0);
    update({ headingDeg: 45, usesFeet: true });
    expect(screen.getByTestId('heading')).toHaveStyle({ transform: [{ rotate: '45deg' }] });
    expect(screen.getByTestId('map-scale', hidden)).toHaveTextContent('1000 ft');
  });

  test('a pinch keeps the map on the walker, at the new zoom, and no fix interrupts it', async () => {
    const { props, update } = await open({ focus: onWalker(HOME, 15) });
    const [fingers, stepOn] = [destination(HOME, 0, 300), destination(HOME, 90, 20)];
    library.drag();
    library.move(fingers, 16);
    update({ focus: onWalker(stepOn) });
    expectCamera(fingers, 16);
    library.rest(fingers, 17);
    expectCamera(stepOn, 17);
    update({ focus: onWalker(HOME) });
    expectCamera(HOME, 17);
    expect(props.onUserMove).not.toHaveBeenCalled();
    // Else the streets would be fetched for a place that the map only passed.
    for (const [view] of props.onViewChange.mock.calls)
      expect(distanceM(centreOf(view), HOME)).toBeLessThan(25);
  });

  test('a double tap that comes as no gesture is kept too', async () => {
    const { props, update } = await open({ focus: onWalker(HOME, 15) });
    await wait(2000);
    library.rest(destination(HOME, 0, 300), 16);
    update({ focus: onWalker(HOME) });
    expectCamera(HOME, 16);
    expect(props.onUserMove).not.toHaveBeenCalled();
  });

  test.each([
    [60, 'rest'],
    [600, 'move'],
  ])('a drag of %i m stops following at its %s', async (metres, event) => {
    const { props } = await open({ focus: onWalker(HOME, 15) });
    library.drag();
    library[event](destination(HOME, 0, metres), 15);
    expect(props.onUserMove).toHaveBeenCalledTimes(1);
  });

  test('a touch that moves nothing does not stop following', async () => {
    const { update } = await open({ focus: onWalker(HOME, 15) });
    library.drag();
    await wait(2000);
    update({ focus: onWalker(ELSEWHERE) });
    expectCamera(ELSEWHERE, 15);
  });

  test('a chosen area is marked, and fitted into what a sheet leaves of the map', async () => {
    const area = areaAt('a', ELSEWHERE, 3);
    const { update } = await open({ areas: [area], focus: { ...ELSEWHERE, zoom: 15, fitRadiusM: 400 } });
    expectCamera(ELSEWHERE, 15);
    expect(library.polygons('mark')).toEqual([]);
    update({ markedCellId: area.cellId, insets: { top: 350, bottom: 350 } });
    expectCamera(ELSEWHERE, 14.25);
    const [[ring]] = library.polygons('mark');
    expect(new Set(ring.map((point) => Math.round(distanceM(ELSEWHERE, point))))).toEqual(new Set([400]));
  });

  test('after a fitted area, following goes back to the zoom from before it', async () => {
    const { update } = await open({ focus: onWalker(HOME, 17) });
    update({ focus: { ...ELSEWHERE, zoom: 15, fitRadiusM: 400 } });
    expectCamera(ELSEWHERE, 15);
    update({ focus: onWalker(HOME) });
    expectCamera(HOME, 17);
  });

  test('a lower level is cut out where red lies over it', async () => {
    await open({ areas: [{ ...areaAt('red', HOME, 3), radiusM: 150 }, areaAt('orange', HOME, 2)] });
    const radii = (name) =>
      library.polygons(name).map((rings) => rings.map(([point]) => Math.round(distanceM(HOME, point))));
    expect([radii('zone-2'), radii('zone-3')]).toEqual([[[340, 150]], [[150]]]);
  });

  test('people who stand together are drawn apart, tied to their place, and tapped where they are drawn', async () => {
    const { props } = await open({ contacts: [pinAt('ana', HOME), pinAt('bo', HOME)] });
    const [ana, bo, walker] = library.markerPlaces();
    expect(Math.min(distanceM(ana, bo), distanceM(ana, walker), distanceM(bo, walker))).toBeGreaterThan(200);
    const tiedTo = library.polygons('standing-at').map(([[corner]]) => Math.round(distanceM(HOME, corner)));
    expect(new Set(tiedTo)).toEqual(new Set([19]));
    library.tap(bo);
    library.tap(ana);
    expect(props.onContactPress.mock.calls).toEqual([['bo'], ['ana']]);
  });

  test('while squares are offered, a tap chooses one of them and opens nothing', async () => {
    const around = [0, 90, 180, 270].map((bearing) => destination(HOME, bearing, 250));
    const { props } = await open({
      areas: [areaAt('a', HOME, 3)],
      contacts: [pinAt('ana', around[1])],
      outlinedCellId: cellOf(HOME),
      offeredCellIds: around.map(cellOf),
    });
    expect(library.polygons('offered-cells')).toHaveLength(4);
    for (const place of [around[1], ELSEWHERE, HOME]) library.tap(place);
    expect(props.onCellPress.mock.calls).toEqual([[cellOf(around[1])], [cellOf(ELSEWHERE)], [cellOf(HOME)]]);
    expect(props.onAreasPress).not.toHaveBeenCalled();
    expect(props.onContactPress).not.toHaveBeenCalled();
  });
}
