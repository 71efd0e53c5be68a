import { SECOND_MS } from '@cwm/core';
import type { Store } from '@reduxjs/toolkit';
import { createPersistoid, createTransform } from 'redux-persist';
import type { KeyValueStorage } from '../../services/types';
import { changeWatcher } from '../changeWatcher';
import type { State } from '../createStore';
import { selectAlertsActive } from '../selectors';
import { deviceChanged } from '../slices/device';
import { AREA_RECORD, FORMAT_VERSION, USER_RECORD, USER_SLICES } from './formats';
import { areaCacheOf, userSlicesOf } from './whatIsStored';

interface Persistence {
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
    // Worked out when it is written, not at each of the changes before.
    transforms: [createTransform(() => areaCacheOf(store.getState()), null, { whitelist: ['cache'] })],
  });
  const userRecord = (state: State): object => ({ version: FORMAT_VERSION, ...userSlicesOf(state) });

  const userWatcher = changeWatcher();
  const cacheWatcher = changeWatcher();
  const findChanges = (state: State): { user: boolean; cache: boolean } => ({
    user: userWatcher(...USER_SLICES.map((name) => state[name])),
    cache: cacheWatcher(state.areas, state.reports, selectAlertsActive(state)),
  });
  findChanges(store.getState());

  const stop = store.subscribe(() => {
    const changed = findChanges(store.getState());
    if (changed.user) userWriter.update(userRecord(store.getState()));
    if (changed.cache) areaWriter.update({ version: FORMAT_VERSION, cache: {} });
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
