// What alerts keep in ordinary storage: area ids, which name no place, and nothing that stems from an own report.
import { z } from 'zod';
import { isNews, toldOf, toldSchema, type ToldArea } from './alertNews';
import { heardSchema } from './alertRest';
import type { WarningArea } from './warningArea';

export const alertMemorySchema = z.object({
  /** The AlertLog: when each area, by id, last sounded. */
  log: z.record(z.string(), z.number()),
  /** What the user knows of each area. Out of range, a row lasts as long as the AlertLog row of `soundId`. */
  told: z.record(z.string(), toldSchema.extend({ soundId: z.string().nullable() })).default({}),
  /** The areas in the notification. */
  shownIds: z.array(z.string()).readonly().default([]),
  /** Null unless the user is resting. */
  rest: heardSchema.nullable().default(null),
});
export type AlertMemory = z.infer<typeof alertMemorySchema>;

export const alertMemoryOf = ({ log, told, shownIds, rest }: AlertMemory): AlertMemory => ({
  log,
  told,
  shownIds,
  rest,
});

export function toldAreas(told: AlertMemory['told'], areas: readonly WarningArea[]): ToldArea[] {
  return areas.flatMap((area) => {
    const row = told[area.id];
    return row ? { ...row, area } : [];
  });
}

/** Forgets each area that has left the notification, once the sound that stood for it is 20 minutes old. */
export function withoutOldTold(memory: AlertMemory): AlertMemory {
  const rows = Object.entries(memory.told).filter(
    ([id, { soundId }]) => memory.shownIds.includes(id) || (soundId !== null && soundId in memory.log),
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
  const soundId = Object.entries(log).sort(([, a], [, b]) => b - a)[0]?.[0] ?? null;
  const knownNow = [...known, ...sounding.map((area) => ({ area, ...toldOf(area, 'sounded') }))];
  const told = { ...memory.told };
  for (const area of inRange.filter((other) => !isNews(other, knownNow))) {
    const hasSounded = sounding.includes(area) || told[area.id]?.fightSounded;
    told[area.id] = { ...toldOf(area, hasSounded ? 'sounded' : 'silently'), soundId };
  }
  return { log, told };
}

/** When the older of a cell's two areas ends, their one warning goes on under the other's id. */
export function underCurrentIds(
  memory: AlertMemory,
  shown: readonly WarningArea[],
  inRange: readonly WarningArea[],
  now: number,
): AlertMemory {
  const currentId = (id: string): string => {
    const cellId = shown.find((area) => area.id === id && area.expiresAt > now)?.cellId;
    return inRange.find((area) => area.cellId === cellId)?.id ?? id;
  };
  const rekeyed = <Row>(rows: Record<string, Row>): Record<string, Row> =>
    Object.fromEntries(Object.entries(rows).map(([id, row]) => [currentId(id), row]));
  const { log, told, shownIds, rest } = memory;
  return { log: rekeyed(log), told: rekeyed(told), shownIds: shownIds.map(currentId), rest };
}
