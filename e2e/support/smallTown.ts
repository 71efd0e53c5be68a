import { gzipSync } from 'node:zlib';
import { geoJSONToTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { zxyToTileId } from 'pmtiles';
import { rangeOver, tilesIn } from '@cwm/core';
import { HOME } from './browserPhone';

/** Two sheets wide at the finest zoom. They meet in the middle of a vector tile, where names would cross. */
export const SMALL_TOWN = {
  south: HOME.lat - 0.0015,
  north: HOME.lat + 0.0015,
  west: HOME.lng - 0.037,
  east: HOME.lng + 0.021,
};
export const PARK = { lat: HOME.lat, lng: HOME.lng - 0.002 };
export const LAKE = { lat: HOME.lat, lng: HOME.lng + 0.002 };

const feature = (type, coordinates, properties) => ({
  type: 'Feature',
  geometry: { type, coordinates },
  properties,
});
const patch = ({ lat, lng }, properties) => {
  const corners = [-1, 1, 1, -1, -1].map((east, at) => [
    lng + east * 0.0005,
    lat + (at & 2 ? 0.0003 : -0.0003),
  ]);
  return feature('Polygon', [corners], properties);
};

// Names of different lengths fall in different places, and so some across every border.
const STREETS = [-13, -10, -7, 7, 10, 13].map((row, index) =>
  feature(
    'LineString',
    [SMALL_TOWN.west, SMALL_TOWN.east].map((lng) => [lng, HOME.lat + row * 0.0001]),
    { class: 'minor', name: `Long ${'and Long '.repeat(index)}Street` },
  ),
);
const LAYERS = {
  transportation: STREETS,
  transportation_name: STREETS,
  landcover: [patch(PARK, { class: 'grass' })],
  water: [patch(LAKE, { class: 'lake' })],
  poi: [
    feature('Point', [HOME.lng, HOME.lat], {
      class: 'railway',
      subclass: 'station',
      'name:latin': 'Central',
    }),
  ],
};

function vectorTile({ z, x, y }) {
  const layers = Object.entries(LAYERS).map(([name, features]) => [
    name,
    geoJSONToTile({ type: 'FeatureCollection', features } as any, z, x, y, { clip: true }),
  ]);
  return fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: 4096 });
}

const varint = (value: number): number[] =>
  value < 128 ? [value] : [128 + (value % 128), ...varint(Math.floor(value / 128))];

/** A made-up town around HOME as a PMTiles file. The options make the ways in which such a file can be unfit. */
export function smallTownFile({
  metadata = { vector_layers: Object.keys(LAYERS).map((id) => ({ id })) } as object,
  tileType = 1,
  maxZoom = 14,
  statedBounds = SMALL_TOWN,
  moreTiles = [] as { z: number; x: number; y: number }[],
  contentOf = vectorTile,
} = {}): Buffer {
  const tiles = [...tilesIn(rangeOver(SMALL_TOWN, maxZoom)), ...moreTiles]
    .map((tile) => ({ id: zxyToTileId(tile.z, tile.x, tile.y), bytes: gzipSync(contentOf(tile)) }))
    .sort((a, b) => a.id - b.id);
  // Its columns are the step from the last id, the run's length, the bytes, and 0 for "right after the last".
  const directory = [
    tiles.length,
    ...tiles.map(({ id }, at) => id - (tiles[at - 1]?.id ?? 0)),
    ...tiles.map(() => 1),
    ...tiles.map(({ bytes }) => bytes.length),
    ...tiles.map((_, at) => (at === 0 ? 1 : 0)),
  ];
  const sections = [
    gzipSync(Buffer.from(directory.flatMap(varint))),
    gzipSync(JSON.stringify(metadata)),
    Buffer.alloc(0),
    Buffer.concat(tiles.map(({ bytes }) => bytes)),
  ];
  const header = Buffer.alloc(127);
  header.write('PMTiles\x03');
  let offset = header.length;
  for (const [at, { length }] of sections.entries()) {
    header.writeUInt32LE(offset, 8 + 16 * at);
    header.writeUInt32LE(length, 16 + 16 * at);
    offset += length;
  }
  const GZIP = 2;
  header.set([1, GZIP, GZIP, tileType, maxZoom, maxZoom], 96);
  const { west, south, east, north } = statedBounds;
  [west, south, east, north].forEach((degrees, at) => header.writeInt32LE(degrees * 1e7, 102 + 4 * at));
  return Buffer.concat([header, ...sections]);
}
