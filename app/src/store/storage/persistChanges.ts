import { hasElapsed, MINUTE_MS, SECOND_MS } from '@cwm/core';
import type { Store } from '@reduxjs/toolkit';
import { createPersistoid } from 'redux-persist';
import type { Services } from '../../services/types';
import { areaCacheOf } from '../areas/cache';
import { changeWatcher, isSameRecord } from '../changes';
import { writeFailed, writeSucceeded } from '../device/deviceSlice';
import { selectIsDozing } from '../needs';
import type { Effect, Runtime } from '../runtime';
import type { State } from '../state';
import { succeeds } from '../timing';
import { AREA_RECORD, FORMAT_VERSION, USER_RECORD, userRecordOf } from './formats';

const SAVE_AGAIN_MS = 5 * SECOND_MS;
// Writing thousands of areas takes long enough to hold up the circle that has just arrived.
const CACHE_AFTER_MS = 2 * SECOND_MS;
// The cache only has to outlive the process, and an older one catches up.
const DOZING_CACHE_EVERY_MS = 20 * MINUTE_MS;

interface Persistence {
  /** Writes what is waiting. False when the user's record could not be written. */
  readonly save: () => Promise<boolean>;
  readonly maintain: (runtime: Runtime) => Effect;
  readonly stop: () => void;
}

/** Call this only with a store that was made from a successful read. */
export function persistChanges(
  store: Store<State>,
  { storage, system }: Services,
  isStoredCurrent: boolean,
): Persistence {
  const { getState, dispatch } = store;
  const setItem = async (key: string, value: string): Promise<void> =>
    void dispatch((await succeeds(storage.setItem(key, value))) ? writeSucceeded() : writeFailed());
  const userWriter = createPersistoid({ key: USER_RECORD, storage: { ...storage, setItem } });
  // A cache that was not written is an older one, which catches up.
  const setCache = (key: string, value: string): Promise<boolean> => succeeds(storage.setItem(key, value));
  const areaWriter = createPersistoid({ key: AREA_RECORD, storage: { ...storage, setItem: setCache } });

  let user = isStoredCurrent ? userRecordOf(getState()) : {};
  const noteUserChanges = (): void => {
    const record = userRecordOf(getState());
    if (!isSameRecord(record, user)) userWriter.update((user = record));
  };
  noteUserChanges();

  const cacheSources = (): unknown[] => [getState().areas, getState().region.synced];
  const hasCacheChanged = changeWatcher();
  hasCacheChanged(...cacheSources());
  let changedAt: number | null = null;
  let cached: { at: number | null; shownIds: readonly string[] } = {
    at: null,
    shownIds: getState().alerts.shownIds,
  };
  const noteCacheChanges = (afterMs: number): void => {
    const now = system.now();
    if (hasCacheChanged(...cacheSources())) changedAt ??= now;
    if (changedAt === null || !hasElapsed(afterMs, changedAt, now)) return;
    const { shownIds } = getState().alerts;
    // Without its area, a restarted app would withdraw a live warning.
    const isNeeded = shownIds.some((id) => !cached.shownIds.includes(id));
    if (!isNeeded && selectIsDozing(getState()) && !hasElapsed(DOZING_CACHE_EVERY_MS, cached.at, now)) return;
    changedAt = null;
    cached = { at: now, shownIds };
    areaWriter.update({ version: FORMAT_VERSION, cache: areaCacheOf(getState()) });
  };

  async function save(): Promise<boolean> {
    // The writer skips slices that it has seen, so a retry needs one that looks new.
    if (getState().device.saveFailed) userWriter.update({ ...user, settings: { ...getState().settings } });
    noteCacheChanges(0);
    await Promise.all([userWriter.flush(), areaWriter.flush()]);
    return !getState().device.saveFailed;
  }

  return {
    save,
    maintain({ track }) {
      let triedAt: number | null = null;
      return () => {
        noteCacheChanges(CACHE_AFTER_MS);
        // A Stop or a setting that storage has missed would be undone by the next start of the app.
        if (!getState().device.saveFailed || !hasElapsed(SAVE_AGAIN_MS, triedAt, system.now())) return;
        triedAt = system.now();
        void track(save());
      };
    },
    stop: store.subscribe(noteUserChanges),
  };
}
