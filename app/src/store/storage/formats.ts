import { reportMemorySchema, storedContactsSchema, tileIdSchema } from '@cwm/core';
import { getStoredState } from 'redux-persist';
import { z } from 'zod';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import { entitlementSchema } from '../account/entitlementSlice';
import { selectAlertsActive } from '../account/selectors';
import { settingsSchema } from '../account/settingsSlice';
import { NO_ALERTS, storedAlertsSchema } from '../alerts/alertsSlice';
import { areaCacheSchema } from '../areas/cache';
import { regionSlice } from '../areas/regionSlice';
import { clockSlice } from '../clock/clockSlice';
import { reportsSlice } from '../reports/reportsSlice';
import type { State } from '../state';
import { streetsSlice } from '../streets/streetsSlice';

/** Raise this, and read the old shape beside the new, whenever a stored shape changes. */
export const FORMAT_VERSION = 4;

export const USER_RECORD = 'user';
// A record of its own: it is large, changes often, and the server can replace it.
export const AREA_RECORD = 'areas';

const inEveryFormat = {
  alerts: storedAlertsSchema,
  contacts: storedContactsSchema,
  entitlement: entitlementSchema,
  settings: settingsSchema,
};

const userSchema = z.union([
  z.object({
    version: z.literal([3, FORMAT_VERSION]),
    ...inEveryFormat,
    clockOffsetMs: z.number(),
    centreTileId: tileIdSchema.nullable(),
    lastViewedTileId: tileIdSchema.nullable().default(null),
    isOsmAccepted: z.boolean().default(false),
    reports: z.undefined().optional(),
  }),
  z
    .object({
      version: z.literal(2),
      ...inEveryFormat,
      sync: z.object({ centreTileId: tileIdSchema.nullable(), clockOffsetMs: z.number() }),
      lastViewedTileId: z.null().default(null),
      // From here they move to secure storage.
      reports: reportMemorySchema,
    })
    .transform(({ sync, alerts, ...rest }) => {
      // Format 2 noted these two by the phone's clock.
      const [lastRunAt = null, pausedAt = null] = [alerts.lastRunAt, alerts.pausedAt].map(
        (at) => at && at + sync.clockOffsetMs,
      );
      return { ...rest, ...sync, alerts: { ...alerts, lastRunAt, pausedAt }, isOsmAccepted: false };
    }),
]);

const areasSchema = z.union([
  z.object({ version: z.literal([3, FORMAT_VERSION]), cache: areaCacheSchema }),
  z.object({
    version: z.literal(2),
    cache: areaCacheSchema.omit({ synced: true }).transform((cache) => ({
      ...cache,
      synced: cache.coverage.at > 0 ? { at: cache.coverage.at, centreTileId: null } : null,
    })),
  }),
]);

/** The position and everything else that is not named here stays in memory. */
export function userRecordOf(state: State): Record<string, unknown> {
  const { alerts, clock, contacts, entitlement, region, settings, streets } = state;
  return {
    version: FORMAT_VERSION,
    // With alerts off the app does not run in a pocket, so it could not erase the AlertLog on time.
    alerts: selectAlertsActive(state) ? alerts : NO_ALERTS,
    clockOffsetMs: clock.offsetMs,
    contacts,
    entitlement,
    settings,
    centreTileId: region.centreTileId,
    lastViewedTileId: region.lastViewedTileId,
    isOsmAccepted: streets.isOsmAccepted,
  };
}

async function readRecord<T>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<T>,
): Promise<T | undefined> {
  return schema.optional().parse(await getStoredState({ key, storage }));
}

/**
 * Rejects when the user's record cannot be read, is damaged or is from a newer version. `persistReducer`
 * would go on and overwrite it with the defaults, which is why reading and writing are separate steps.
 */
export async function readStoredState(
  storage: KeyValueStorage,
): Promise<{ state: Partial<State>; isCurrent: boolean }> {
  const [user, cached] = await Promise.all([
    readRecord(storage, USER_RECORD, userSchema),
    readRecord(storage, AREA_RECORD, areasSchema).catch(() => undefined),
  ]);
  if (!user) return { state: {}, isCurrent: true };
  const { version, centreTileId, lastViewedTileId, clockOffsetMs, isOsmAccepted, reports, ...slices } = user;
  const { areas = [], ...known } = cached?.cache ?? {};
  const state = {
    ...slices,
    areas,
    clock: { ...clockSlice.getInitialState(), offsetMs: clockOffsetMs },
    region: { ...regionSlice.getInitialState(), ...known, centreTileId, lastViewedTileId },
    reports: { ...reportsSlice.getInitialState(), ...reports },
    streets: { ...streetsSlice.getInitialState(), isOsmAccepted },
  };
  return { state, isCurrent: version === FORMAT_VERSION };
}

export async function eraseStoredState(storage: KeyValueStorage): Promise<void> {
  await Promise.all([USER_RECORD, AREA_RECORD].map((key) => storage.removeItem(`persist:${key}`)));
}
