import { getStoredState } from 'redux-persist';
import type { KeyValueStorage } from '../../services/types';
import type { State } from '../createStore';
import { AREA_RECORD, migrate, USER_RECORD, type StoredRecord } from './formats';

async function readRecord(storage: KeyValueStorage, key: string): Promise<Partial<State>> {
  const record = (await getStoredState({ key, storage })) as StoredRecord | undefined;
  if (!record) return {};
  const { version: _, cache, ...slices } = migrate(record);
  return { ...slices, ...cache };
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
