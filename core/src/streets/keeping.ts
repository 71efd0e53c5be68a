import { blockAround, centreOf, regionTileBounds, regionTileOf, type RegionTileId } from '../geo/grid';
import { asPhoneTime, DAY_MS, hasElapsed, type PhoneTime } from '../time';
import {
  FINEST_BLOCK_ZOOM,
  FINEST_STREET_ZOOM,
  firstZoomOf,
  lastBlockZoomOf,
  lastZoomOf,
  levelOf,
  zoomsBetween,
} from './levels';
import {
  isInRange,
  middleOfStreetTile,
  rangeOver,
  streetTileName,
  streetTileNamed,
  streetTileNamesIn,
  tilesIn,
  type StreetTile,
  type StreetTileRange,
} from './streetTile';
import type { MapView } from './wanted';

export const KEEP_STREETS_MS = 182 * DAY_MS;
export const MAX_OTHER_REGIONS = 12;
export const MAX_STREET_BYTES = 100_000_000;
export const MAX_STREET_TILE_BYTES = 1_000_000;
// A phone's map that is zoomed out on a region reaches this many tiles beyond it.
const OVERVIEW_MARGIN = 4;
// Scaled further than this, a tile is a blur of a few pixels.
const MAX_SCALED_ZOOMS = 5;

export interface KeptStreetTile {
  readonly bytes: number;
  /** Of the picture, in pixels. */
  readonly width: number;
  /** It is also there in night colours, which `bytes` includes. */
  readonly hasNightTwin?: boolean;
  /** By the phone's clock. */
  readonly savedAt: number;
}

/** By `streetTileName`. */
export type KeptStreetTiles = ReadonlyMap<string, KeptStreetTile>;

interface NamedTile extends StreetTile {
  readonly name: string;
  readonly isOld: boolean;
}

type TilesByZoom = readonly (readonly NamedTile[])[];

export interface Keeping {
  /** What the map needs now. It always stays, since it would only be fetched again. */
  readonly wanted: readonly StreetTileRange[];
  /** The walker's region. */
  readonly walkerRegion: RegionTileId | null;
  /** Other tiles stay while the copy is within this size. */
  readonly roomBytes: number;
}

export function isOldStreetTile({ savedAt }: KeptStreetTile, now: PhoneTime): boolean {
  return hasElapsed(KEEP_STREETS_MS, asPhoneTime(savedAt), now);
}

/** Every level of these regions, in the order in which they deserve room. */
export function levelsOfBlock(block: readonly RegionTileId[]): StreetTileRange[] {
  const byRegion = block.map((region) => zoomsBetween(0, lastZoomOf(region)).map((z) => levelOf(region, z)));
  return zoomsBetween(0, FINEST_STREET_ZOOM).flatMap((z) => byRegion.flatMap((levels) => levels[z] ?? []));
}

/** When the region's streets last came, from this zoom on, or 0. No other region shares its middle tiles. */
function fetchedAt(kept: KeptStreetTiles, region: RegionTileId, fromZoom: number): number {
  const { lat, lng } = centreOf(regionTileBounds(region));
  const middles = zoomsBetween(fromZoom, FINEST_STREET_ZOOM).map((z) =>
    rangeOver({ south: lat, north: lat, west: lng, east: lng }, z),
  );
  return Math.max(0, ...streetTileNamesIn(middles).map((name) => kept.get(name)?.savedAt ?? 0));
}

/**
 * The regions to keep beside the block, latest first. They are read from the tiles, so that no list of visits is
 * stored. Sharp streets cost the most to fetch again, so a region that has them outlasts the eight around it.
 */
function otherRegions(
  kept: KeptStreetTiles,
  tiles: TilesByZoom,
  block: readonly RegionTileId[],
): RegionTileId[] {
  const timeOf = (region: RegionTileId): number => fetchedAt(kept, region, firstZoomOf(region) + 1);
  const isSharp = (region: RegionTileId): boolean => fetchedAt(kept, region, lastBlockZoomOf(region) + 1) > 0;
  const hasFirstLevel = (region: RegionTileId): boolean =>
    streetTileNamesIn([levelOf(region, firstZoomOf(region))]).every((name) => kept.has(name));
  const coarse = tiles.slice(0, FINEST_BLOCK_ZOOM + 1).flat();
  return [...new Set(coarse.map((tile) => regionTileOf(middleOfStreetTile(tile))))]
    .filter((region) => !block.includes(region))
    .map((region) => ({
      region,
      rank: isSharp(region) ? Math.max(...blockAround(region).map(timeOf)) + 1 : timeOf(region),
    }))
    .filter(({ region, rank }) => rank > 0 || hasFirstLevel(region))
    .sort((one, other) => other.rank - one.rank)
    .slice(0, MAX_OTHER_REGIONS)
    .map(({ region }) => region);
}

/**
 * The tiles that were fetched for this level. If there are some only along its border, they came with the
 * region next door and would tell of it, unless they are the first in the level's own order.
 */
function fetchedFor(level: StreetTileRange, tiles: TilesByZoom): string[] {
  const there = tiles[level.z]?.filter((tile) => isInRange(tile, level, 0)) ?? [];
  const names = there.map(({ name }) => name);
  if (there.length === 0 || there.some((tile) => isInRange(tile, level, -1))) return names;
  const inOrder = streetTileNamesIn([level]);
  const firstGap = inOrder.findIndex((name) => !names.includes(name));
  return firstGap < 0 ? inOrder : inOrder.slice(0, firstGap);
}

/** The tiles of these regions, after those around them that are wider than a region. */
function tilesOf(regions: readonly RegionTileId[], tiles: TilesByZoom): string[] {
  const levels = levelsOfBlock(regions);
  const firstZoom = Math.min(...regions.map(firstZoomOf));
  return levels.flatMap((level) =>
    level.z < firstZoom
      ? (tiles[level.z] ?? [])
          .filter((tile) => isInRange(tile, level, OVERVIEW_MARGIN))
          .map(({ name }) => name)
      : fetchedFor(level, tiles),
  );
}

/** The names of the tiles to delete. The walker's block stays at any age, to show until it is replaced. */
export function streetTilesToForget(
  kept: KeptStreetTiles,
  { wanted, walkerRegion, roomBytes }: Keeping,
  now: PhoneTime,
): string[] {
  const tiles = zoomsBetween(0, FINEST_STREET_ZOOM).map((): NamedTile[] => []);
  kept.forEach((tile, name) => {
    const { z, x, y } = streetTileNamed(name);
    tiles[z]?.push({ z, x, y, name, isOld: isOldStreetTile(tile, now) });
  });
  const recent = tiles.map((ofZoom) => ofZoom.filter(({ isOld }) => !isOld));
  const block = walkerRegion ? blockAround(walkerRegion) : [];
  const bytesOf = (name: string): number => kept.get(name)?.bytes ?? 0;

  const staying = new Set(streetTileNamesIn(wanted));
  let bytes = [...staying].reduce((sum, name) => sum + bytesOf(name), 0);
  for (const name of [...tilesOf(block, tiles), ...tilesOf(otherRegions(kept, recent, block), recent)]) {
    if (staying.has(name)) continue;
    bytes += bytesOf(name);
    if (bytes > roomBytes) break;
    staying.add(name);
  }
  return [...kept.keys()].filter((name) => !staying.has(name));
}

/** The zooms to draw, coarsest first: the sharpest there is, over coarser ones wherever it has gaps. */
export function zoomsToDraw(kept: KeptStreetTiles, view: MapView): number[] {
  const sharpest = Math.min(FINEST_STREET_ZOOM, Math.round(view.zoom));
  const zooms: number[] = [];
  for (let z = sharpest; z >= Math.max(0, sharpest - MAX_SCALED_ZOOMS); z--) {
    const isThere = tilesIn(rangeOver(view, z)).map((tile) => kept.has(streetTileName(tile)));
    if (isThere.includes(true)) zooms.unshift(z);
    if (!isThere.includes(false)) break;
  }
  return zooms;
}
