import {
  blockAround,
  coverageSchema,
  regionTileOfCell,
  warningAreaSchema,
  type RegionTileId,
  type WarningArea,
} from '@cwm/core';
import { z } from 'zod';
import type { State } from '../state';
import { syncedSchema } from './regionSlice';

// Android cannot read back a value of more than 2 MB.
const MAX_CACHED_AREAS = 5000;

/** One value, so that the areas and what is known of them are written together. */
export const areaCacheSchema = z.object({
  areas: z.array(warningAreaSchema),
  coverage: coverageSchema,
  synced: syncedSchema.nullable(),
});
export type AreaCache = z.infer<typeof areaCacheSchema>;

/** Only the walker's own block, so that the places looked at on the map leave no trace. Their own tile comes first. */
export function areaCacheOf({ areas, region: { centreTileId, coverage, synced } }: State): AreaCache {
  const byTile = new Map<RegionTileId, WarningArea[]>(
    (centreTileId ? blockAround(centreTileId) : []).map((tileId) => [tileId, []]),
  );
  for (const area of areas) byTile.get(regionTileOfCell(area.cellId))?.push(area);
  const inBlock = [...byTile.values()].flat();
  const isWhole = inBlock.length <= MAX_CACHED_AREAS;
  return {
    areas: inBlock.slice(0, MAX_CACHED_AREAS),
    coverage: { ...coverage, tileIds: coverage.tileIds.filter((tileId) => isWhole && byTile.has(tileId)) },
    synced: synced &&
      centreTileId && {
        at: synced.at,
        centreTileId: synced.centreTileId === centreTileId ? centreTileId : null,
      },
  };
}
