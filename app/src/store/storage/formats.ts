import {
  meteredDaySchema,
  reportMemorySchema,
  storedContactsSchema,
  regionTileIdSchema,
  type WarningArea,
} from '@cwm/core';
import { getStoredState } from 'redux-persist';
import { z } from 'zod';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import { entitlementSchema } from '../account/entitlementSlice';
import { selectAlertsActive } from '../account/selectors';
import { settingsSchema } from '../account/settingsSlice';
import { NO_ALERTS, storedAlertsSchema } from '../alerts/alertsSlice';
import { NO_STATUS, storedStatusSchema } from '../alerts/statusSlice';
import { areaCacheSchema, type AreaCache } from '../areas/cache';
import { regionSlice } from '../areas/regionSlice';
import { restoreCheckup, storedArrivalsSchema } from '../checkup/checkupSlice';
import { clockSlice } from '../clock/clockSlice';
import { storedFailuresSchema } from '../failures/failuresSlice';
import { reportsSlice } from '../reports/reportsSlice';
import type { State } from '../state';
import { streetsSlice } from '../streets/streetsSlice';

/** Raise this, and read the old shape beside the new, whenever a stored shape changes. */
export const FORMAT_VERSION = 4;

export const USER_RECORD = 'user';
// A record of its own: it is large, changes often, and the server can replace it.
export const AREA_RECORD = 'areas';
/** The areas that have changed since `AREA_RECORD` was written, in the same shape and with its serial. */
export const AREA_CHANGES_RECORD = 'area-changes';

export const storageKeyOf = (record: string): string => `persist:${record}`;

const inEveryFormat = {
  alerts: storedAlertsSchema,
  alertStatus: storedStatusSchema.default(NO_STATUS),
  arrivals: storedArrivalsSchema,
  contacts: storedContactsSchema,
  entitlement: entitlementSchema,
  failures: storedFailuresSchema,
  settings: settingsSchema,
};

const userSchema = z.union([
  z.object({
    version: z.literal([3, FORMAT_VERSION]),
    ...inEveryFormat,
    clockOffsetMs: z.number(),
    centreTileId: regionTileIdSchema.nullable(),
    lastViewedTileId: regionTileIdSchema.nullable().default(null),
    isOsmAccepted: z.boolean().default(false),
    meteredStreets: meteredDaySchema.nullable().catch(null),
    reports: z.undefined().optional(),
  }),
  z
    .object({
      version: z.literal(2),
      ...inEveryFormat,
      sync: z.object({ centreTileId: regionTileIdSchema.nullable(), clockOffsetMs: z.number() }),
      lastViewedTileId: z.null().default(null),
      // From here they move to secure storage.
      reports: reportMemorySchema,
    })
    .transform(({ sync, alerts, ...rest }) => {
      // Format 2 noted these two by the phone's clock.
      const [lastRunAt = null, pausedAt = null] = [alerts.lastRunAt, alerts.pausedAt].map(
        (at) => at && at + sync.clockOffsetMs,
      );
      return {
        ...rest,
        ...sync,
        alerts: { ...alerts, lastRunAt, pausedAt },
        isOsmAccepted: false,
        meteredStreets: null,
      };
    }),
]);

const counters = { serial: z.int().default(0), changesWritten: z.int().default(0) };

const areasSchema = z.union([
  z.object({ version: z.literal([3, FORMAT_VERSION]), ...counters, cache: areaCacheSchema }),
  z.object({
    version: z.literal(2),
    ...counters,
    cache: areaCacheSchema.omit({ synced: true }).transform((cache) => ({
      ...cache,
      synced: cache.coverage.at > 0 ? { at: cache.coverage.at, centreTileId: null } : null,
    })),
  }),
]);

/** The position and everything else that is not named here stays in memory. */
export function userRecordOf(state: State): Record<string, unknown> {
  const { alerts, alertStatus, clock, contacts, entitlement, failures, region, settings, streets } = state;
  return {
    version: FORMAT_VERSION,
    // With alerts off the app does not run in a pocket, so it could not erase the AlertLog on time.
    alerts: selectAlertsActive(state) ? alerts : NO_ALERTS,
    alertStatus,
    arrivals: state.checkup.storedArrivals,
    clockOffsetMs: clock.offsetMs,
    contacts,
    entitlement,
    failures,
    settings,
    centreTileId: region.centreTileId,
    lastViewedTileId: region.lastViewedTileId,
    isOsmAccepted: streets.isOsmAccepted,
    meteredStreets: streets.metered,
  };
}

async function readRecord<T>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<T>,
): Promise<T | undefined> {
  return schema.optional().parse(await getStoredState({ key, storage }));
}

/** What `AREA_RECORD` holds, and how many areas have been written as changes to it. */
export interface WholeCache {
  readonly serial: number;
  readonly areas: readonly WarningArea[];
  readonly changesWritten: number;
}

const NO_WHOLE_CACHE: WholeCache = { serial: 0, areas: [], changesWritten: 0 };

interface StoredAreas {
  readonly wholeCache: WholeCache;
  readonly hasUnreadableAreas: boolean;
}

/** A record that is damaged, or holds changes to another cache, is passed over: the server makes up for it. */
async function readAreas(storage: KeyValueStorage): Promise<StoredAreas & { cache?: AreaCache }> {
  const [whole, later] = await Promise.all(
    [AREA_RECORD, AREA_CHANGES_RECORD].map((key) => readRecord(storage, key, areasSchema).catch(() => null)),
  );
  const hasUnreadableAreas = whole === null || later === null;
  if (!whole) return { wholeCache: NO_WHOLE_CACHE, hasUnreadableAreas };
  const changes = later?.serial === whole.serial ? later.cache : { ...whole.cache, areas: [] };
  const byId = new Map([...whole.cache.areas, ...changes.areas].map((area) => [area.id, area]));
  return {
    cache: { ...changes, areas: [...byId.values()] },
    wholeCache: {
      serial: whole.serial,
      areas: whole.cache.areas,
      changesWritten: later?.changesWritten ?? 0,
    },
    hasUnreadableAreas,
  };
}

export interface StoredState extends StoredAreas {
  readonly state: Partial<State>;
  /** The user's record is in today's format. */
  readonly isCurrent: boolean;
}

/**
 * Rejects when the user's record cannot be read, is damaged or is from a newer version. `persistReducer`
 * would go on and overwrite it with the defaults, which is why reading and writing are separate steps.
 */
export async function readStoredState(storage: KeyValueStorage): Promise<StoredState> {
  const [user, { cache, ...storedAreas }] = await Promise.all([
    readRecord(storage, USER_RECORD, userSchema),
    readAreas(storage),
  ]);
  if (!user) return { state: {}, isCurrent: true, ...storedAreas };
  const {
    version,
    arrivals,
    centreTileId,
    lastViewedTileId,
    clockOffsetMs,
    isOsmAccepted,
    meteredStreets,
    reports,
    ...slices
  } = user;
  const { areas = [], ...known } = cache ?? {};
  const state = {
    ...slices,
    areas,
    checkup: restoreCheckup(arrivals),
    clock: { ...clockSlice.getInitialState(), offsetMs: clockOffsetMs },
    region: { ...regionSlice.getInitialState(), ...known, centreTileId, lastViewedTileId },
    reports: { ...reportsSlice.getInitialState(), ...reports },
    streets: { ...streetsSlice.getInitialState(), isOsmAccepted, metered: meteredStreets },
  };
  return { state, isCurrent: version === FORMAT_VERSION, ...storedAreas };
}

export async function eraseStoredState(storage: KeyValueStorage): Promise<void> {
  await Promise.all(
    [USER_RECORD, AREA_RECORD, AREA_CHANGES_RECORD].map((key) => storage.removeItem(storageKeyOf(key))),
  );
}
