// Two phones spend an evening under faults. SIMULATION_RUNS sets how many evenings, and PROPERTY_SEED which.
import {
  approachTo,
  areaCentre,
  CATEGORY_WEIGHTS,
  distanceM,
  heaviestCategoryOf,
  MINUTE_MS,
  SECOND_MS,
} from '@cwm/core';
import fc from 'fast-check';
import { findPlaces, readRecord } from '../../../../test/findPlaces';
import { pass, setUpWorld } from '../../../../test/world';
import { selectIsUpToDate } from '../../areas/selectors';
import { selectIsSharing } from '../../contacts/selectors';
import { selectRestState } from '../../position/selectors';
import { beginEvening, MOVES } from './evening';

const RUNS = Number(process.env.SIMULATION_RUNS ?? 15);
// A silent socket is noticed within 75 s, and a resting phone checks within 5 minutes.
const DELAY_MS = { awake: 75 * SECOND_MS, resting: 5 * MINUTE_MS };
const world = setUpWorld();
const ago = (time) => Date.now() - time;
const seen = { allClears: 0, dueAlerts: 0, runningShares: 0, endedShares: 0 };

const weightOf = (area) => CATEGORY_WEIGHTS[heaviestCategoryOf(area)];
const areasOlderThan = (evening, ageMs) =>
  [...evening.areas.values()].filter(
    ({ updatedAt, expiresAt }) => ago(updatedAt) > ageMs && ago(expiresAt) < -5 * SECOND_MS,
  );

const PROMISES = {
  'no all-clear that the server would contradict'(evening, { phone }) {
    if (!phone.os.inFront || !selectIsUpToDate(phone.state())) return true;
    seen.allClears++;
    return areasOlderThan(evening, DELAY_MS.awake).every(({ id }) =>
      phone.state().areas.some((area) => area.id === id),
    );
  },
  'every due alert'(evening, { phone, cutOffAt, clockMovedAt, reportedCells, sounds, restPlace }) {
    const isResting = selectRestState(phone.state()) !== 'moving';
    const delayMs = DELAY_MS[isResting ? 'resting' : 'awake'];
    if (ago(cutOffAt) <= delayMs) return true;
    // A row of the AlertLog outlasts a wrong clock, so its repeat may come late.
    const repeatMs =
      (ago(clockMovedAt) < Infinity ? 60 : 20.5) * MINUTE_MS +
      (ago(cutOffAt) < 60 * MINUTE_MS ? ago(cutOffAt) : 0);
    const { areas, alerts } = phone.state();
    const idsIn = (cellId) => areas.filter((area) => area.cellId === cellId).map(({ id }) => id);
    const staysOn = restPlace !== null && distanceM(restPlace, phone.os.position) < 100;
    const reported = areas.filter(({ cellId }) => reportedCells.has(cellId));
    const named = sounds.flatMap((sound) => (ago(sound.at) < repeatMs + 20 * MINUTE_MS ? sound.named : []));
    const hasSounded = sounds.some((sound) => ago(sound.at) < repeatMs);
    return areasOlderThan(evening, delayMs)
      .filter((area) => approachTo(phone.os.position, area).edgeM < 200 && idsIn(area.cellId).length < 2)
      .every((area) => {
        seen.dueAlerts++;
        if (!phone.os.tray.has('approach')) return false;
        if (reported.some((own) => approachTo(areaCentre(own), area).edgeM < own.radiusM)) return true;
        const wasTold =
          named.some(({ level }) => level >= area.level) &&
          named.some((other) => weightOf(other) >= weightOf(area));
        // An area that got worse within its 20 minutes may have to wait.
        const isBarred = area.id in alerts.log;
        return alerts.shownIds.includes(area.id) && (staysOn || (hasSounded && (wasTold || isBarred)));
      });
  },
  'no repeat while storage works'(_, { sounds, storageFailedAt }) {
    const isRepeat = (first, second) =>
      first.lead.id === second.lead.id &&
      second.lead.level <= first.lead.level &&
      weightOf(second.lead) <= weightOf(first.lead) &&
      second.at - first.at < 20 * MINUTE_MS &&
      storageFailedAt < first.at;
    return !sounds.some((second, index) => sounds.slice(0, index).some((first) => isRepeat(first, second)));
  },
  'no fix after a share’s end'(_, { share, fixesSentAt }) {
    if (share && ago(share.until) > 0) seen.endedShares++;
    return (fixesSentAt.at(-1) ?? -Infinity) <= (share?.until ?? -Infinity);
  },
  'no share cut short'(_, { phone, share, storageFailedAt, clockMovedAt, cutOffAt }) {
    if (!share || ago(share.until) >= 0 || storageFailedAt >= share.from) return true;
    // With the server out of reach a moved clock has to be believed, and ending early is the safe side.
    if (clockMovedAt >= share.from && cutOffAt >= clockMovedAt) return true;
    // After a restart, a clock that was wrong all along looks just like one that was moved since.
    if (share.wasKilledUncorrected) return true;
    seen.runningShares++;
    return selectIsSharing(phone.state());
  },
};

function check(evening, person) {
  if (!person.isRunning) return;
  const broken = Object.keys(PROMISES).find((promise) => !PROMISES[promise](evening, person));
  if (broken) throw new Error(`Broken at ${new Date().toTimeString()}: ${broken}`);
}

/** Places finer than a region in the frames or in ordinary storage, but for reported cells and a contact's fix. */
function leaksOf({ people }, frames) {
  const messages = frames.map(({ from, text }) => ({ from, ...JSON.parse(text) }));
  const sent = messages.filter(({ from, kind }) => from === 'app' && kind !== 'report');
  const stored = people.flatMap(({ phone }) =>
    [...new Set(phone.os.storage.writes.map(({ value }) => value))].map(readRecord),
  );
  for (const { contacts } of stored) contacts?.pairings.forEach((pairing) => delete pairing.theirFix);
  return findPlaces(
    [sent, stored],
    messages.flatMap(({ areas }) => areas ?? []),
  );
}

test(
  'through any faults, two phones keep every promise',
  async () => {
    const move = fc.tuple(fc.constantFrom(...MOVES), fc.nat(1), fc.nat(10));
    await fc.assert(
      fc.asyncProperty(fc.array(move, { maxLength: 40, size: 'max' }), async (story) => {
        world.server.stop();
        jest.clearAllTimers();
        world.server.frames.length = 0;
        world.server.start();
        const { evening, moves } = await beginEvening(world, check);
        try {
          for (const [name, who, size] of [...story, ['wait', 0, 3]]) {
            await moves[name](evening.people[who], size);
            await pass(1);
          }
          expect(leaksOf(evening, world.server.frames)).toEqual([]);
        } finally {
          evening.people.forEach(({ phone }) => phone.kill());
        }
      }),
      { numRuns: RUNS },
    );
    expect(Object.keys(seen).filter((kind) => seen[kind] === 0)).toEqual([]);
  },
  RUNS * MINUTE_MS,
);
