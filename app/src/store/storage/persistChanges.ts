import { hasElapsed, SECOND_MS, type SteadyTime } from '@cwm/core';
import type { Store } from '@reduxjs/toolkit';
import { createPersistoid } from 'redux-persist';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import { isSameRecord } from '../changes';
import type { Clock } from '../clock/clock';
import { writeFailed, writeSucceeded } from '../device/deviceSlice';
import type { Effect, Runtime } from '../runtime';
import type { State } from '../state';
import { succeeds } from '../timing';
import { createAreaWriter } from './areaWriter';
import { USER_RECORD, userRecordOf, type StoredState } from './formats';

const SAVE_AGAIN_MS = 5 * SECOND_MS;

interface Persistence {
  /** Writes what is waiting. False when the user's record could not be written. */
  readonly save: () => Promise<boolean>;
  readonly maintain: (runtime: Runtime) => Effect;
  readonly stop: () => void;
}

/** Call this only with a store that was made from a successful read. */
export function persistChanges(
  store: Store<State>,
  storage: KeyValueStorage,
  clock: Clock,
  stored: StoredState,
): Persistence {
  const { steadyNow } = clock;
  const { getState, dispatch } = store;
  const setItem = async (key: string, value: string): Promise<void> => {
    dispatch((await succeeds(storage.setItem(key, value))) ? writeSucceeded() : writeFailed());
  };
  const userWriter = createPersistoid({ key: USER_RECORD, storage: { ...storage, setItem } });
  const areaWriter = createAreaWriter(getState, storage, clock, stored.wholeCache);

  let user = stored.isCurrent ? userRecordOf(getState()) : {};
  let writtenFailures = getState().failures;
  const noteUserChanges = (): void => {
    const record = userRecordOf(getState());
    const { failures } = getState();
    // A failure that only repeats is worth no write of its own. It goes along with the next one.
    const hasNewFailure = failures.some(({ name }) => !writtenFailures.some((row) => row.name === name));
    if (!hasNewFailure && isSameRecord<typeof user>({ ...record, failures: user.failures }, user)) return;
    user = record;
    writtenFailures = failures;
    userWriter.update(record);
  };
  noteUserChanges();

  async function save(): Promise<boolean> {
    // The writer skips slices that it has seen, so a retry needs one that looks new.
    if (getState().device.saveFailed) userWriter.update({ ...user, settings: { ...getState().settings } });
    await Promise.all([userWriter.flush(), areaWriter.save()]);
    return !getState().device.saveFailed;
  }

  return {
    save,
    maintain({ track }) {
      let triedAt: SteadyTime | null = null;
      return () => {
        areaWriter.maintain();
        // A Stop or a setting that storage has missed would be undone by the next start of the app.
        if (!getState().device.saveFailed || !hasElapsed(SAVE_AGAIN_MS, triedAt, steadyNow())) return;
        triedAt = steadyNow();
        void track(save());
      };
    },
    stop: store.subscribe(noteUserChanges),
  };
}
