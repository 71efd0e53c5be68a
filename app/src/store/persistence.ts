import { SECOND_MS, tileOfCell, blockAround, type WarningArea } from '@cwm/core';
import type { Store } from '@reduxjs/toolkit';
import { createPersistoid, createTransform, getStoredState } from 'redux-persist';
import type { KeyValueStorage } from '../services/types';
import type { State } from './createStore';
import { deviceChanged } from './slices/device';

/** Raise this, and migrate in `readRecord`, whenever a stored slice changes shape. */
export const FORMAT_VERSION = 1;

/** The position and everything else that is not named here stays in memory. */
const USER_SLICES = ['alerts', 'contacts', 'entitlement', 'reports', 'settings', 'sync'] as const;
const USER_RECORD = 'user';
// A record of its own: it is large, changes often, and the server can replace it.
const AREA_RECORD = 'areas';
// Android cannot read back a value of more than 2 MB.
const MAX_CACHED_AREAS = 5000;

async function readRecord(storage: KeyValueStorage, key: string): Promise<Partial<State>> {
  const record = (await getStoredState({ key, storage })) as
    (Partial<State> & { version: unknown }) | undefined;
  if (!record) return {};
  const { version, ...slices } = record;
  if (version !== FORMAT_VERSION) throw new Error(`Stored data has the unknown format ${String(version)}`);
  return slices;
}

/**
 * Rejects when the user's record cannot be read. `persistReducer` would go on and overwrite it with
 * the defaults, which is why reading and writing are separate steps here.
 */
export async function readStoredState(storage: KeyValueStorage): Promise<Partial<State>> {
  const [user, cache] = await Promise.all([
    readRecord(storage, USER_RECORD),
    readRecord(storage, AREA_RECORD).catch(() => ({})),
  ]);
  return { ...cache, ...user };
}

export async function eraseStoredState(storage: KeyValueStorage): Promise<void> {
  await Promise.all([USER_RECORD, AREA_RECORD].map((key) => storage.removeItem(`persist:${key}`)));
}

// Only the walker's own block, so that the places looked at on the map leave no trace.
function areasToCache({ areas, sync: { centreTileId } }: State): WarningArea[] {
  const block = new Set(centreTileId && blockAround(centreTileId));
  return areas.filter((area) => block.has(tileOfCell(area.cellId))).slice(-MAX_CACHED_AREAS);
}

export interface Persistence {
  /** Writes what is waiting. False when the user's record could not be written. */
  save(): Promise<boolean>;
  stop(): void;
}

/** Call this only with a store that was made from a successful read. */
export function persistChanges(store: Store<State>, storage: KeyValueStorage): Persistence {
  const reportingStorage: KeyValueStorage = {
    ...storage,
    async setItem(key, value) {
      const [write] = await Promise.allSettled([storage.setItem(key, value)]);
      store.dispatch(deviceChanged({ saveFailed: write.status === 'rejected' }));
    },
  };
  const userWriter = createPersistoid({ key: USER_RECORD, storage: reportingStorage });
  const areaWriter = createPersistoid({
    key: AREA_RECORD,
    storage,
    throttle: 2 * SECOND_MS,
    transforms: [createTransform(() => areasToCache(store.getState()), null, { whitelist: ['areas'] })],
  });
  const userRecord = (state: State): object => ({
    version: FORMAT_VERSION,
    ...Object.fromEntries(USER_SLICES.map((name) => [name, state[name]])),
  });

  let written = store.getState();
  const stop = store.subscribe(() => {
    const state = store.getState();
    if (USER_SLICES.some((name) => state[name] !== written[name])) userWriter.update(userRecord(state));
    if (state.areas !== written.areas) areaWriter.update({ version: FORMAT_VERSION, areas: state.areas });
    written = state;
  });

  return {
    async save() {
      if (store.getState().device.saveFailed) {
        // The writer skips slices that it has seen, so a retry needs one that looks new.
        userWriter.update({ ...userRecord(store.getState()), settings: { ...store.getState().settings } });
      }
      await Promise.all([userWriter.flush(), areaWriter.flush()]);
      return !store.getState().device.saveFailed;
    },
    stop,
  };
}
