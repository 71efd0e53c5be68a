import { z } from 'zod';
import { distanceM, RADIANS_PER_DEGREE, wrapLng, type LatLng } from './distance';

const ROWS = 80_000;
const CELLS_PER_TILE_SIDE = 40;
const TILE_ROWS = ROWS / CELLS_PER_TILE_SIDE;
const TILE_COLS_AT_EQUATOR = 4000;
const KEEP_CENTRE_TILE_WITHIN_M = 1000;
// No leading zeros, so that each square has exactly one name.
const ID_PATTERN = /^(0|[1-9]\d{0,4}):(0|[1-9]\d{0,5})$/;

export interface Bounds {
  readonly south: number;
  readonly west: number;
  readonly north: number;
  readonly east: number;
}

function tileColsIn(tileRow: number): number {
  const middleLat = -90 + (tileRow + 0.5) * 0.09;
  return Math.max(1, Math.round(TILE_COLS_AT_EQUATOR * Math.cos(middleLat * RADIANS_PER_DEGREE)));
}

function cellColsIn(row: number): number {
  return tileColsIn(Math.floor(row / CELLS_PER_TILE_SIDE)) * CELLS_PER_TILE_SIDE;
}

function rowAndCol(id: string): [row: number, col: number] {
  const colon = id.indexOf(':');
  return [Number(id.slice(0, colon)), Number(id.slice(colon + 1))];
}

function isOnGrid(id: string, rows: number, colsIn: (row: number) => number): boolean {
  const [row, col] = rowAndCol(id);
  return ID_PATTERN.test(id) && row < rows && col < colsIn(row);
}

export const cellIdSchema = z
  .string()
  .refine((id) => isOnGrid(id, ROWS, cellColsIn), 'not a cell of the grid')
  .brand<'CellId'>();
export const regionTileIdSchema = z
  .string()
  .refine((id) => isOnGrid(id, TILE_ROWS, tileColsIn), 'not a region tile of the grid')
  .brand<'RegionTileId'>();

/** A square of about 250 m. */
export type CellId = z.infer<typeof cellIdSchema>;
/** A region of 40 × 40 cells, about 10 km wide. */
export type RegionTileId = z.infer<typeof regionTileIdSchema>;

function colAt(lng: number, cols: number): number {
  const col = Math.floor(((lng + 180) / 360) * cols);
  return ((col % cols) + cols) % cols;
}

export function cellOf({ lat, lng }: LatLng): CellId {
  const row = Math.max(0, Math.min(ROWS - 1, Math.floor(((lat + 90) / 180) * ROWS)));
  return `${row}:${colAt(lng, cellColsIn(row))}` as CellId;
}

export function regionTileOfCell(cellId: CellId): RegionTileId {
  const [row, col] = rowAndCol(cellId);
  return `${Math.floor(row / CELLS_PER_TILE_SIDE)}:${Math.floor(col / CELLS_PER_TILE_SIDE)}` as RegionTileId;
}

export function regionTileOf(point: LatLng): RegionTileId {
  return regionTileOfCell(cellOf(point));
}

function boundsOf(id: string, rows: number, colsIn: (row: number) => number): Bounds {
  const [row, col] = rowAndCol(id);
  const cols = colsIn(row);
  return {
    south: (row / rows) * 180 - 90,
    north: ((row + 1) / rows) * 180 - 90,
    west: (col / cols) * 360 - 180,
    east: ((col + 1) / cols) * 360 - 180,
  };
}

export function cellBounds(cellId: CellId): Bounds {
  return boundsOf(cellId, ROWS, cellColsIn);
}

export function regionTileBounds(tileId: RegionTileId): Bounds {
  return boundsOf(tileId, TILE_ROWS, tileColsIn);
}

export function centreOf({ south, west, north, east }: Bounds): LatLng {
  return { lat: (south + north) / 2, lng: wrapLng((west + east) / 2) };
}

/** The nine tiles to subscribe to. It takes no position, so the block says no more than its centre tile. */
export function blockAround(centreTileId: RegionTileId): RegionTileId[] {
  const [centreRow] = rowAndCol(centreTileId);
  const { lng } = centreOf(regionTileBounds(centreTileId));
  const tileIds = [centreRow - 1, centreRow, centreRow + 1]
    .filter((row) => row >= 0 && row < TILE_ROWS)
    .flatMap((row) => {
      const cols = tileColsIn(row);
      const middle = colAt(lng, cols);
      return [-1, 0, 1].map((step) => `${row}:${(middle + step + cols) % cols}` as RegionTileId);
    });
  // The centre first, since the server sends the tiles in this order.
  return [...new Set([centreTileId, ...tileIds])];
}

function distanceToTileM(point: LatLng, tileId: RegionTileId): number {
  const bounds = regionTileBounds(tileId);
  const middleLng = centreOf(bounds).lng;
  const halfWidth = (bounds.east - bounds.west) / 2;
  return distanceM(point, {
    lat: Math.max(bounds.south, Math.min(bounds.north, point.lat)),
    lng: middleLng + Math.max(-halfWidth, Math.min(halfWidth, wrapLng(point.lng - middleLng))),
  });
}

/** Keeps the current tile until the walker is 1 km outside it, so that living on a border does not show. */
export function nextCentreRegionTile(current: RegionTileId | null, point: LatLng): RegionTileId {
  const keep = current !== null && distanceToTileM(point, current) < KEEP_CENTRE_TILE_WITHIN_M;
  return keep ? current : regionTileOf(point);
}
