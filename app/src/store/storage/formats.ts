import type { State } from '../createStore';
import { NO_COVERAGE } from '../slices/coverage';

/** Raise this, and add a migration, whenever a stored slice changes shape. */
export const FORMAT_VERSION = 2;

/** The position and everything else that is not named here stays in memory. */
export const USER_SLICES = ['alerts', 'contacts', 'entitlement', 'reports', 'settings', 'sync'] as const;
export const USER_RECORD = 'user';
// A record of its own: it is large, changes often, and the server can replace it.
export const AREA_RECORD = 'areas';

export type AreaCache = Pick<State, 'areas' | 'coverage'>;

/** Either record. The cache is one value, so that its areas and their coverage are written together. */
export type StoredRecord = Partial<State> & { readonly version: unknown; readonly cache?: AreaCache };

function fromFormat1({ areas, contacts, ...rest }: StoredRecord): StoredRecord {
  return {
    ...rest,
    version: 2,
    ...(areas && { cache: { areas, coverage: NO_COVERAGE } }),
    ...(contacts && { contacts: { ...contacts, unconfirmedNicknames: [] } }),
  };
}

/** Throws for a format that this version of the app does not know. */
export function migrate(record: StoredRecord): StoredRecord {
  if (record.version === FORMAT_VERSION) return record;
  if (record.version === 1) return migrate(fromFormat1(record));
  throw new Error(`Stored data has the unknown format ${String(record.version)}`);
}
