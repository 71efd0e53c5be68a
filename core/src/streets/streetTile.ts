import { RADIANS_PER_DEGREE, type LatLng } from '../geo/distance';
import type { Bounds } from '../geo/grid';

/** Where the square Web Mercator world ends. */
export const MAX_MAP_LAT = 85.0511287798;

/** One picture of the street map, numbered as in a tile URL. A region is a tile of another grid. */
export interface StreetTile {
  readonly z: number;
  readonly x: number;
  readonly y: number;
}

/** A rectangle of tiles, with both ends included. Columns may run on past the edge of the world. */
export interface StreetTileRange {
  readonly z: number;
  readonly left: number;
  readonly right: number;
  readonly top: number;
  readonly bottom: number;
}

export function streetTileName({ z, x, y }: StreetTile): string {
  return `${z}-${x}-${y}`;
}

export function streetTileNamed(name: string): StreetTile {
  const [z = 0, x = 0, y = 0] = name.split('-').map(Number);
  return { z, x, y };
}

export function streetTileUrl(template: string, tile: StreetTile): string {
  return template.replace(/\{([zxy])\}/g, (_, axis: keyof StreetTile) => String(tile[axis]));
}

/** How far north of the equator the map draws a latitude: π at its upper edge. */
export function mercator(lat: number): number {
  return Math.asinh(Math.tan(Math.max(-MAX_MAP_LAT, Math.min(MAX_MAP_LAT, lat)) * RADIANS_PER_DEGREE));
}

export function latOfMercator(northing: number): number {
  return Math.atan(Math.sinh(Math.max(-Math.PI, Math.min(Math.PI, northing)))) / RADIANS_PER_DEGREE;
}

export function middleOfStreetTile({ z, x, y }: StreetTile): LatLng {
  return {
    lat: latOfMercator((0.5 - (y + 0.5) / 2 ** z) * 2 * Math.PI),
    lng: ((x + 0.5) / 2 ** z - 0.5) * 360,
  };
}

export function rangeOver({ south, west, north, east }: Bounds, z: number): StreetTileRange {
  const columnAt = (lng: number): number => Math.floor(2 ** z * (lng / 360 + 0.5));
  const rowAt = (lat: number): number => Math.floor(2 ** z * (0.5 - mercator(lat) / (2 * Math.PI)));
  return { z, left: columnAt(west), right: columnAt(east), top: rowAt(north), bottom: rowAt(south) };
}

/** The fixed order of every request: rows from the north, each from the west. */
export function tilesIn({ z, left, right, top, bottom }: StreetTileRange): StreetTile[] {
  const across = 2 ** z;
  const tiles: StreetTile[] = [];
  for (let y = Math.max(0, top); y <= Math.min(across - 1, bottom); y++) {
    for (let x = left; x <= Math.min(right, left + across - 1); x++)
      tiles.push({ z, x: ((x % across) + across) % across, y });
  }
  return tiles;
}

/** In the order of `tilesIn`, and each name once. */
export function streetTileNamesIn(ranges: readonly StreetTileRange[]): string[] {
  return [...new Set(ranges.flatMap(tilesIn).map(streetTileName))];
}

/** Whether the tile lies in the range once that has grown by `margin` tiles on each side. */
export function isInRange({ z, x, y }: StreetTile, range: StreetTileRange, margin: number): boolean {
  if (z !== range.z || y < range.top - margin || y > range.bottom + margin) return false;
  const across = 2 ** z;
  const fromLeft = (((x - range.left + margin) % across) + across) % across;
  return fromLeft <= range.right - range.left + 2 * margin;
}
