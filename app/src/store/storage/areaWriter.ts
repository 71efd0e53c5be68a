// Keeps the stored areas up to date without wearing the phone out. In a crowd the whole cache is hundreds of
// kilobytes and changes every second, so it is written rarely, and the areas that have changed since go beside it.
import {
  categoriesOf,
  hasElapsed,
  MINUTE_MS,
  msBetween,
  SECOND_MS,
  type SteadyTime,
  type WarningArea,
} from '@cwm/core';
import { createPersistoid } from 'redux-persist';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import { areaCacheOf, type AreaCache } from '../areas/cache';
import { changeWatcher } from '../changes';
import type { Clock } from '../clock/clock';
import { selectIsDozing } from '../needs';
import type { State } from '../state';
import { succeeds } from '../timing';
import { AREA_CHANGES_RECORD, AREA_RECORD, FORMAT_VERSION, storageKeyOf, type WholeCache } from './formats';

// Writing thousands of areas takes long enough to hold up the circle that has just arrived.
const WRITE_AFTER_MS = 2 * SECOND_MS;
// The cache only has to outlive the process, and an older one catches up.
const DOZING_WRITE_EVERY_MS = 20 * MINUTE_MS;
// The next write waits this long for each area written. At about 260 bytes an area, that is 8 MB an hour.
const PAUSE_PER_AREA_MS = 120;
// The app may be ended after a save, so a save may write this much early. That is added to the next wait.
const SAVE_EARLY_MS = MINUTE_MS;
const SMALL_CACHE_AREAS = 50;
const RENEWAL_SLACK_MS = 5 * MINUTE_MS;

export interface AreaWriter {
  /** Writes the changes once that is due. */
  readonly maintain: () => void;
  /** The same, for an app that may be about to end. */
  readonly save: () => Promise<void>;
}

/** From the stored copy, a restarted app would play this warning down, or withdraw it while it is live. */
function isUnderstated(area: WarningArea, stored: WarningArea | undefined, now: number): boolean {
  if (!stored || stored.level < area.level) return true;
  if (categoriesOf(area).some((category) => !categoriesOf(stored).includes(category))) return true;
  const renewedByMs = area.expiresAt - stored.expiresAt;
  return renewedByMs > RENEWAL_SLACK_MS || (renewedByMs > 0 && stored.expiresAt - now < RENEWAL_SLACK_MS);
}

async function writeRecord(
  storage: KeyValueStorage,
  key: string,
  { serial, changesWritten }: WholeCache,
  cache: AreaCache,
): Promise<boolean> {
  let isWritten = false;
  const setItem = async (name: string, value: string): Promise<void> => {
    isWritten = await succeeds(storage.setItem(name, value));
  };
  const writer = createPersistoid({ key, storage: { ...storage, setItem } });
  writer.update({ version: FORMAT_VERSION, serial, changesWritten, cache });
  await writer.flush();
  return isWritten;
}

export function createAreaWriter(
  getState: () => State,
  storage: KeyValueStorage,
  clock: Clock,
  atStart: WholeCache,
): AreaWriter {
  let whole = atStart;
  let written = {
    areas: getState().areas,
    region: getState().region,
    at: null as SteadyTime | null,
    pauseMs: 0,
  };
  let changedAt: SteadyTime | null = null;
  let writing: Promise<unknown> = Promise.resolve();
  const hasChanged = changeWatcher();
  hasChanged(getState().areas, getState().region.synced, getState().region.centreTileId);

  const pauseLeftMs = (): number =>
    written.at === null ? 0 : Math.max(0, written.pauseMs - msBetween(written.at, clock.steadyNow()));
  // The block that the walker has left must leave no trace.
  const hasMoved = ({ region }: State): boolean => region.centreTileId !== written.region.centreTileId;

  /** That is not worth writing a large cache for, since the next start drops the ended areas itself. */
  function haveAreasOnlyEnded({ areas, region }: State): boolean {
    if (areas.length <= SMALL_CACHE_AREAS || region.synced !== written.region.synced) return false;
    const stored = new Set(written.areas);
    return areas.every((area) => stored.has(area));
  }

  function isShownAreaUnderstated(state: State): boolean {
    const { shownIds } = state.alerts;
    if (shownIds.length === 0) return false;
    const shown = new Set(shownIds);
    const stored = new Map(written.areas.filter(({ id }) => shown.has(id)).map((area) => [area.id, area]));
    const now = clock.now();
    return state.areas.some((area) => shown.has(area.id) && isUnderstated(area, stored.get(area.id), now));
  }

  async function writeWhole(cache: AreaCache): Promise<boolean> {
    whole = { serial: whole.serial + 1, areas: cache.areas, changesWritten: 0 };
    // Together, so that the removal cannot hit changes that are written later.
    const [isWritten] = await Promise.all([
      writeRecord(storage, AREA_RECORD, whole, cache),
      succeeds(storage.removeItem(storageKeyOf(AREA_CHANGES_RECORD))),
    ]);
    return isWritten;
  }

  async function write(state: State): Promise<void> {
    const cache = areaCacheOf(state);
    const inWhole = new Set(whole.areas);
    const changed = cache.areas.filter((area) => !inWhole.has(area));
    const isSmall = cache.areas.length <= SMALL_CACHE_AREAS;
    whole = { ...whole, changesWritten: whole.changesWritten + changed.length };
    // Once the changes have cost as much as the whole, that is written. So it at most doubles the bytes.
    const isWholeDue = isSmall || hasMoved(state) || whole.changesWritten >= cache.areas.length;
    const pauseMs = pauseLeftMs() + (isSmall ? cache.areas : changed).length * PAUSE_PER_AREA_MS;
    written = { areas: state.areas, region: state.region, at: clock.steadyNow(), pauseMs };
    changedAt = null;
    const isWritten = await (isWholeDue
      ? writeWhole(cache)
      : writeRecord(storage, AREA_CHANGES_RECORD, whole, { ...cache, areas: changed }));
    if (isWritten) return;
    // What storage holds is an older cache, which catches up. The next try writes everything.
    whole = { ...whole, areas: [] };
    changedAt ??= clock.steadyNow();
  }

  function writeIfDue(afterMs: number, earlyMs: number): void {
    const state = getState();
    const now = clock.steadyNow();
    if (hasChanged(state.areas, state.region.synced, state.region.centreTileId)) changedAt ??= now;
    if (changedAt === null || !hasElapsed(afterMs, changedAt, now)) return;
    const isDue = selectIsDozing(state)
      ? hasElapsed(DOZING_WRITE_EVERY_MS, written.at, now)
      : pauseLeftMs() <= earlyMs;
    if (isDue && haveAreasOnlyEnded(state)) changedAt = null;
    else if (isDue || hasMoved(state) || isShownAreaUnderstated(state))
      writing = Promise.all([writing, write(state)]).then(() => undefined);
  }

  return {
    maintain: () => writeIfDue(WRITE_AFTER_MS, 0),
    async save() {
      writeIfDue(0, SAVE_EARLY_MS);
      await writing;
    },
  };
}
