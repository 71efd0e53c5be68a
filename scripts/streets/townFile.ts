import { createHash } from 'node:crypto';
import { statSync } from 'node:fs';
import { Compression, tileIdToZxy, TileType, type Header, type PMTiles } from 'pmtiles';
import { z } from 'zod';
import { FINEST_STREET_ZOOM, latOfMercator, type Bounds, type StreetTile } from '@cwm/core';
import { entriesOf, openArchive, readPart } from './archive';
import { DrawError } from './drawError';

export interface TownFile {
  readonly bounds: Bounds;
  /** Whom the file asks to be credited, as plain text. */
  readonly credit: string;
  readonly checksum: string;
  vectorTile(tile: StreetTile): Promise<ArrayBuffer | undefined>;
}

/** The most street tiles of the finest zoom. That is a square of about 400 km in the middle latitudes. */
const MAX_STREET_TILES = 1_000_000;
/** The schema has its side streets and their names only from this zoom on. */
const FULL_DETAIL_ZOOM = 14;
const RASTER_TYPES = [TileType.Png, TileType.Jpeg, TileType.Webp, TileType.Avif];

/** Files that are easily taken for the right one, by how they start. */
const MISTAKEN_FILES: readonly (readonly [RegExp, string])[] = [
  [/^$/, 'is empty'],
  [/^SQLite format 3/, 'is an MBTiles file, which has to be converted to PMTiles first'],
  [/^.{6}OSMHeader|<osm\s/s, 'is an OpenStreetMap extract, which has to be made into vector tiles first'],
  [/^.PNG|^\xff\xd8\xff|^II\*|^MM.\*/s, 'is a raster picture, and streets are drawn from vector tiles'],
  [/^\s*<(!doctype|html)/i, 'is a web page, so its download has probably failed'],
  [/^PK|^.\x8b/s, 'is compressed, and has to be unpacked first'],
  [/^PM[^T]/, 'is in an old version of PMTiles, and has to be converted to version 3'],
  [/^(?!PMTiles)/, 'is not a PMTiles file'],
];

const layersSchema = z.object({ vector_layers: z.array(z.object({ id: z.string() })).default([]) });
// A file that was converted from MBTiles can keep its layers as text, under `json`.
const metadataSchema = layersSchema.extend({
  json: z.string().catch('{}'),
  attribution: z.string().catch(''),
});

function checkKind(path: string): void {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) throw new DrawError('does not exist');
  if (stats.isDirectory()) throw new DrawError('is a folder, where the map file has to come first');
  const start = readPart(path, 0, 256).toString('latin1');
  const mistake = MISTAKEN_FILES.find(([pattern]) => pattern.test(start));
  if (mistake) throw new DrawError(mistake[1]);
}

function checkHeader(header: Header, bytes: number): void {
  const wanted = Math.max(
    header.jsonMetadataOffset + header.jsonMetadataLength,
    header.leafDirectoryOffset + (header.leafDirectoryLength ?? 0),
    header.tileDataOffset + (header.tileDataLength ?? 0),
  );
  if (bytes < wanted) throw new DrawError(`is damaged: it is cut short, at ${bytes} of ${wanted} bytes`);
  if (RASTER_TYPES.includes(header.tileType))
    throw new DrawError('holds raster pictures, and streets are drawn from vector tiles');
  if (header.tileType !== TileType.Mvt) throw new DrawError('does not hold vector tiles in the MVT format');
  if ([header.internalCompression, header.tileCompression].includes(Compression.Zstd))
    throw new DrawError('is compressed with zstd, and only gzip and Brotli can be read');
}

function checkSchema(metadata: z.infer<typeof metadataSchema>, { maxZoom }: Header): void {
  const layers = [metadata, layersSchema.parse(JSON.parse(metadata.json))].flatMap((each) =>
    each.vector_layers.map(({ id }) => id),
  );
  if (!layers.includes('transportation')) {
    const others = layers.length > 0 ? `only ${layers.join(', ')}` : 'nor any other';
    throw new DrawError(`is not in the OpenMapTiles schema: it names no layer "transportation", ${others}`);
  }
  if (maxZoom < FULL_DETAIL_ZOOM)
    throw new DrawError(`stops at zoom ${maxZoom}, and side streets need zoom ${FULL_DETAIL_ZOOM}`);
}

/**
 * The ground under the finest vector tiles. The header alone will not do, since many name the whole world, or
 * nothing.
 */
async function groundOf(archive: PMTiles, header: Header): Promise<Bounds> {
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for await (const { tileId, runLength } of entriesOf(archive, header)) {
    for (let id = tileId; id < tileId + runLength; id++) {
      const [zoom, x, y] = tileIdToZxy(id);
      if (zoom !== header.maxZoom) continue;
      [left, right] = [Math.min(left, x), Math.max(right, x + 1)];
      [top, bottom] = [Math.min(top, y), Math.max(bottom, y + 1)];
      if ((right - left) * (bottom - top) * 4 ** (FINEST_STREET_ZOOM - zoom) > MAX_STREET_TILES)
        throw new DrawError('covers more than a million street tiles, so the town has to be cut out of it');
    }
  }
  if (left > right) throw new DrawError(`holds no tile of zoom ${header.maxZoom}`);
  const lngAt = (x: number): number => 360 * (x / 2 ** header.maxZoom - 0.5);
  const latAt = (y: number): number => latOfMercator(2 * Math.PI * (0.5 - y / 2 ** header.maxZoom));
  // Just inside the vector tiles' borders, which would count for their neighbours too.
  const hair = 1e-6;
  const tiled = {
    south: latAt(bottom - hair),
    west: lngAt(left + hair),
    north: latAt(top + hair),
    east: lngAt(right - hair),
  };
  const stated = {
    south: Math.max(tiled.south, header.minLat),
    west: Math.max(tiled.west, header.minLon),
    north: Math.min(tiled.north, header.maxLat),
    east: Math.min(tiled.east, header.maxLon),
  };
  return stated.south < stated.north && stated.west < stated.east ? stated : tiled;
}

/** It unpacks every vector tile, and so finds damage before hours are spent on drawing. */
async function checksumOf(archive: PMTiles, header: Header): Promise<string> {
  const hash = createHash('sha256');
  for await (const { tileId, runLength, offset, length } of entriesOf(archive, header)) {
    const { data } = await archive.source.getBytes(header.tileDataOffset + offset, length);
    const tile = await archive.decompress(data, header.tileCompression);
    hash.update(`${tileId}+${runLength}`).update(new Uint8Array(tile));
  }
  return hash.digest('hex');
}

async function read(path: string): Promise<TownFile> {
  checkKind(path);
  const archive = openArchive(path);
  const header = await archive.getHeader();
  checkHeader(header, statSync(path).size);
  const metadata = metadataSchema.parse(await archive.getMetadata());
  checkSchema(metadata, header);
  return {
    bounds: await groundOf(archive, header),
    credit: metadata.attribution.replace(/<[^<>]*>/g, '').replaceAll('&copy;', '©'),
    checksum: await checksumOf(archive, header),
    vectorTile: async (tile) => (await archive.getZxy(tile.z, tile.x, tile.y))?.data,
  };
}

/** Rejects with the cause, unless streets can be drawn from the file. */
export async function openTownFile(path: string): Promise<TownFile> {
  try {
    return await read(path);
  } catch (error) {
    const { message, syscall } = error as NodeJS.ErrnoException;
    const cause =
      error instanceof DrawError ? message : `${syscall ? 'cannot be read' : 'is damaged'} (${message})`;
    throw new DrawError(`"${path}" ${cause}.\ndocs/streets.md says how to make the file.`);
  }
}
