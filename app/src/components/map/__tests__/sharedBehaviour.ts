import { areaCentre, centreOf, destination, distanceM } from '@cwm/core';
import { screen, within } from '@testing-library/react-native';
import { lightTheme } from '../../../theme/theme';
import { areaAt, crowd, HOME, pinAt } from './fixtures';
import { mountMap, tileHost, wait } from './phoneMap';

const ELSEWHERE = destination(HOME, 90, 8000);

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
    expect(library.haloCount()).toBe(1);
    update({ walker: { ...HOME, accuracyM: Infinity } });
    expect(library.haloCount()).toBe(0);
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
    expect(library.circleCount()).toBeGreaterThan(15);
    expect(library.circleCount()).toBeLessThan(70);
    expect(screen.getByLabelText('Area crowd-2')).toBeTruthy();
    library.drag();
    library.move(ELSEWHERE, 15);
    expect(screen.queryByLabelText('Area crowd-2')).toBeNull();
    library.rest(HOME, 9);
    expect(library.circleCount()).toBe(2001);
    expect(screen.getAllByTestId('area-badge').length).toBeLessThan(20);
  });

  test('one update redraws one badge', async () => {
    const areas = crowd(2000);
    const { props, update } = await open({ areas });
    props.describeArea.mockClear();
    const changed = { ...areas[2], category: 'police' };
    update({ areas: areas.map((area) => (area.id === changed.id ? changed : area)) });
    expect(props.describeArea.mock.calls).toEqual([[changed]]);
  });

  test('A9: the levels differ by numeral and by outline', async () => {
    await open({
      areas: [1, 2, 3].map((level) => areaAt(`${level}`, destination(HOME, level * 120, 500), level)),
    });
    for (const level of ['1', '2', '3']) {
      expect(within(screen.getByLabelText(`Area ${level}`)).getByText(level)).toBeTruthy();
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

  test('off screen it neither moves nor asks for a tile, and it catches up on return', async () => {
    const { update } = await open();
    update({ onScreen: false, focus: { ...ELSEWHERE, zoom: null } });
    await wait(60_000);
    expect(library.requestsTiles()).toBe(false);
    expect(fetch).not.toHaveBeenCalled();
    expectCamera(HOME, 15);
    update({ onScreen: true });
    expect(library.requestsTiles()).toBe(true);
    expectCamera(ELSEWHERE, 15);
  });

  test('when tiles fail it says so and keeps the areas, and it reloads them when they are back', async () => {
    tileHost(() => false);
    const { props } = await open({ areas: [areaAt('a', HOME)] });
    await wait(25_000);
    expect(props.onTilesAvailableChange.mock.calls).toEqual([[false]]);
    expect(library.circleCount()).toBe(1);
    expect(library.tileMounts()).toBe(1);

    tileHost(() => true);
    await wait(60_000);
    expect(props.onTilesAvailableChange.mock.calls).toEqual([[false], [true]]);
    expect(library.tileMounts()).toBe(2);
    expect(fetch).toHaveBeenCalledTimes(1);
    expect(fetch.mock.lastCall[1].headers['Cache-Control']).toBe('no-store');
  });

  test('one missing tile is no outage', async () => {
    tileHost((url) => !url.endsWith('/15/5238/12666.png'));
    const { props } = await open();
    await wait(1000);
    expect(fetch.mock.calls.length).toBeGreaterThan(1);
    expect(props.onTilesAvailableChange.mock.calls).toEqual([[true]]);
  });

  test.each([
    ['never answers', (url, { signal }) => new Promise((_, fail) => signal.addEventListener('abort', fail))],
    ['sends a page', async () => ({ ok: true, headers: new Map([['Content-Type', 'text/html']]) })],
  ])('a tile host that %s is an outage', async (_, host) => {
    globalThis.fetch = host;
    const { props } = await open();
    await wait(11_000);
    expect(props.onTilesAvailableChange.mock.calls).toEqual([[false]]);
  });
}
