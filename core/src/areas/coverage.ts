import { z } from 'zod';
import { regionTileIdSchema, type RegionTileId } from '../geo/grid';
import { CLOCK_SLACK_MS, MINUTE_MS } from '../time';
import { AREA_LIFETIME_MS } from './areaRules';

/** How complete the known areas are, so that a new connection need not download them all again. */
export const coverageSchema = z.object({
  /** No area of these tiles that was last updated before `at` is missing. */
  tileIds: z.array(regionTileIdSchema).readonly(),
  at: z.number(),
  /** The latest time by which areas were dropped since. A clock that was ahead dropped live ones. */
  expiredBy: z.number(),
});
export type Coverage = z.infer<typeof coverageSchema>;

/** The `since` of a connection's first `subscribe`. Undefined asks for every area. */
export function catchUpFrom(
  coverage: Coverage,
  tileIds: readonly RegionTileId[],
  now: number,
): number | undefined {
  const isCovered = tileIds.length > 0 && tileIds.every((tileId) => coverage.tileIds.includes(tileId));
  if (!isCovered || now - coverage.at >= AREA_LIFETIME_MS) return undefined;
  // An exact time would let the server recognise the phone from its last connection.
  return Math.floor((coverage.at - CLOCK_SLACK_MS) / MINUTE_MS) * MINUTE_MS;
}
