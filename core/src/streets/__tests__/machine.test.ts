import fc from 'fast-check';
import { destination, regionTileOf } from '../../geo';
import { HOUR_MS } from '../../time';
import {
  advanceStreets,
  levelsFor,
  streetsAtStart,
  streetsStatusOf,
  streetTileNamesIn,
  streetTilesToForget,
} from '..';

const at = (km) => {
  const walker = destination({ lat: 37.7665, lng: -122.4475 }, 90, 1000 * km);
  const { lat, lng } = walker;
  const bounds = { south: lat - 0.1, north: lat + 0.1, west: lng - 0.06, east: lng + 0.06 };
  return {
    walker,
    walkerRegion: regionTileOf(walker),
    view: { ...bounds, zoom: 12, isFollowing: true },
    isAppActive: true,
  };
};

/** Plays the host and the files for a machine, and checks each of its outputs. */
function rig() {
  const kept = new Map();
  const underWay = new Set();
  const needs = { ...at(0), canLocate: true, mayFetch: 'regions', clearCount: 0, connection: 1 };
  const state = { machine: streetsAtStart({ ...needs }), chore: null, now: 0, erasedAtReset: 0 };

  function feed(event = { type: 'ticked' }) {
    const moment = {
      needs: { ...needs },
      kept,
      keptBytes: kept.size,
      phoneNow: 1,
      steadyNow: state.now,
      random: () => 0.5,
    };
    const { machine, outputs } = advanceStreets(state.machine, event, moment);
    state.machine = machine;
    for (const output of outputs.filter(({ type }) => type !== 'cancel')) {
      expect(state.chore).toBeNull();
      if (output.type === 'fetch') {
        const isAllowed = needs.view && !needs.isOverAllowance && state.erasedAtReset === needs.clearCount;
        expect([isAllowed, underWay.size < 4, underWay.has(output.name) || kept.has(output.name)]).toEqual([
          true,
          true,
          false,
        ]);
        underWay.add(output.name);
      } else {
        expect(underWay.size).toBe(0);
        state.chore = { ...output, clearCount: needs.clearCount };
      }
    }
  }

  function answer(is, receivedBytes = 0) {
    const [name] = underWay;
    if (!underWay.delete(name)) return;
    const tile = { bytes: 1, width: 256, savedAt: 1 };
    if (is === 'kept') kept.set(name, tile);
    feed({ type: 'answered', name, answer: { is, tile, receivedBytes } });
  }

  function endChore(hasSucceeded) {
    const { chore } = state;
    if (!chore) return;
    state.chore = null;
    if (hasSucceeded && chore.type === 'erase') {
      kept.clear();
      state.erasedAtReset = chore.clearCount;
    } else if (hasSucceeded) streetTilesToForget(kept, chore.keeping, 1).forEach((name) => kept.delete(name));
    feed({ type: 'choreEnded', hasSucceeded });
  }

  const change = (changes) => (Object.assign(needs, changes), feed());
  const pass = (ms) => ((state.now += ms), feed());
  const count = (counter) => change({ [counter]: needs[counter] + 1 });
  return { kept, underWay, needs, state, answer, endChore, change, pass, count };
}

const step = (name, ...values) => fc.tuple(fc.constant(name), ...values);
const anyStep = fc.oneof(
  {
    weight: 4,
    arbitrary: step(
      'answer',
      fc.constantFrom('kept', 'refused', 'failed', 'unsaved'),
      fc.constantFrom(0, 1e6),
    ),
  },
  { weight: 2, arbitrary: step('endChore', fc.constantFrom(true, true, false)) },
  step('pass', fc.constantFrom(500, 3000, 25_000, 70_000)),
  step('count', fc.constantFrom('clearCount', 'connection')),
  step(
    'change',
    fc.constantFrom(
      at(0),
      at(25),
      { view: null },
      { view: null, isAppActive: false },
      ...[true, false].flatMap((is) => [{ isOverAllowance: is }, { isReporting: is }]),
    ),
  ),
);

test('whatever happens, files are never tidied under a request, no kept tile is fetched, and in the end all have come', () => {
  fc.assert(
    fc.property(fc.array(anyStep, { maxLength: 80, size: 'max' }), (steps) => {
      const streets = rig();
      streets.pass(0);
      for (const [name, ...values] of steps) streets[name](...values);

      streets.change({ ...at(0), isOverAllowance: false, isReporting: false });
      for (let hour = 0; hour < 2; hour++) {
        streets.pass(HOUR_MS);
        while (streets.underWay.size > 0 || streets.state.chore) {
          streets.answer('kept');
          streets.endChore(true);
        }
      }
      const { kept, needs, state } = streets;
      expect(
        streetTileNamesIn(levelsFor(needs.view, needs.walkerRegion)).filter((name) => !kept.has(name)),
      ).toEqual([]);
      expect([streetsStatusOf(state.machine).is, state.erasedAtReset]).toEqual(['settled', needs.clearCount]);
    }),
  );
});
