// What alerts keep in ordinary storage: area ids, which the stored areas can place. A reporter keeps what a bystander would.
import { z } from 'zod';
import { isNews, toldOf, toldSchema, type ToldArea } from './alertNews';
import { storedRestSchema } from './alertRest';
import type { WarningArea } from './warningArea';

export const alertMemorySchema = z.object({
  /** The AlertLog: when each area, by id, last sounded. */
  log: z.record(z.string(), z.number()),
  /** What the user knows of each area. Out of range, a row lasts as long as the AlertLog row of `keptWithAreaId`. */
  told: z.record(z.string(), toldSchema.extend({ keptWithAreaId: z.string().nullable() })).default({}),
  /** The areas in the notification. */
  shownIds: z.array(z.string()).readonly().default([]),
  /** Null unless the user is resting. */
  rest: storedRestSchema.nullable().default(null),
});
export type AlertMemory = z.infer<typeof alertMemorySchema>;

export const alertMemoryOf = ({ log, told, shownIds, rest }: AlertMemory): AlertMemory => ({
  log,
  told,
  shownIds,
  rest,
});

export function toldAreas(told: AlertMemory['told'], areas: readonly WarningArea[]): ToldArea[] {
  const found: ToldArea[] = [];
  for (const area of areas) {
    const row = told[area.id];
    if (row) found.push({ ...row, area });
  }
  return found;
}

/** Forgets each area that has left the notification, once the sound that stood for it is 20 minutes old. */
export function withoutOldTold(memory: AlertMemory): AlertMemory {
  const rows = Object.entries(memory.told).filter(
    ([id, { keptWithAreaId }]) =>
      memory.shownIds.includes(id) || (keptWithAreaId !== null && keptWithAreaId in memory.log),
  );
  return { ...memory, told: Object.fromEntries(rows) };
}

/** Logs the areas that sound. The others in range count as told, unless they are still news. */
export function withTold(
  memory: AlertMemory,
  known: readonly ToldArea[],
  inRange: readonly WarningArea[],
  sounding: readonly WarningArea[],
  now: number,
): Pick<AlertMemory, 'log' | 'told'> {
  const log = { ...memory.log, ...Object.fromEntries(sounding.map(({ id }) => [id, now])) };
  const keptWithAreaId = Object.entries(log).sort(([, a], [, b]) => b - a)[0]?.[0] ?? null;
  const knownNow = [...known, ...sounding.map((area) => ({ area, ...toldOf(area, 'sounded') }))];
  const told = { ...memory.told };
  for (const area of inRange.filter((other) => !isNews(other, knownNow))) {
    told[area.id] = {
      ...toldOf(area, sounding.includes(area) ? 'sounded' : 'silently', told[area.id]),
      keptWithAreaId,
    };
  }
  return { log, told };
}

/** When the older of a cell's two areas ends, their one warning goes on under the other's id. */
export function withTwinIdsReplaced(
  memory: AlertMemory,
  shown: readonly WarningArea[],
  areas: readonly WarningArea[],
  now: number,
): AlertMemory {
  const shownIdIn = new Map(
    shown.filter(({ expiresAt }) => expiresAt > now).map(({ cellId, id }) => [cellId, id]),
  );
  const successors = new Map(
    areas.filter(({ cellId }) => shownIdIn.has(cellId)).map(({ cellId, id }) => [shownIdIn.get(cellId), id]),
  );
  const currentId = (id: string): string => successors.get(id) ?? id;
  const { log, told, shownIds, rest } = memory;
  return {
    log: Object.fromEntries(Object.entries(log).map(([id, at]) => [currentId(id), at])),
    told: Object.fromEntries(
      Object.entries(told).map(([id, row]) => [
        currentId(id),
        { ...row, keptWithAreaId: row.keptWithAreaId && currentId(row.keptWithAreaId) },
      ]),
    ),
    shownIds: shownIds.map(currentId),
    rest,
  };
}
