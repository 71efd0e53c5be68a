import { crc32, deflateSync } from 'node:zlib';
import { NIGHT_PALETTE_CHUNK } from '@cwm/core';
import { PALETTE } from './palette';

export const STREET_TILE_PIXELS = 512;

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
// Four bits a pixel, with a palette, and PNG's only compression, its only filters and no interlacing.
const PIXEL_FORMAT = Buffer.from([4, 3, 0, 0, 0]);
// Each row starts with the number of its filter, and 0 is none.
const ROW_BYTES = 1 + STREET_TILE_PIXELS / 2;

function uint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function chunk(name: string, data: Buffer): Buffer {
  const named = Buffer.concat([Buffer.from(name), data]);
  return Buffer.concat([uint32(data.length), named, uint32(crc32(named))]);
}

/**
 * A street tile as a PNG, from each pixel's place in the palette. It also carries the palette for the night, in a
 * chunk of our own, which image libraries cannot write.
 */
export function streetPicture(colourAt: (x: number, y: number) => number): Buffer {
  const rows = Buffer.alloc(ROW_BYTES * STREET_TILE_PIXELS);
  for (let y = 0; y < STREET_TILE_PIXELS; y++) {
    for (let x = 0; x < STREET_TILE_PIXELS; x += 2)
      rows[y * ROW_BYTES + 1 + x / 2] = (colourAt(x, y) << 4) | colourAt(x + 1, y);
  }
  return Buffer.concat([
    PNG_SIGNATURE,
    chunk('IHDR', Buffer.concat([uint32(STREET_TILE_PIXELS), uint32(STREET_TILE_PIXELS), PIXEL_FORMAT])),
    chunk('PLTE', Buffer.from(PALETTE.day.flat())),
    chunk(NIGHT_PALETTE_CHUNK, Buffer.from(PALETTE.night.flat())),
    chunk('IDAT', deflateSync(rows, { level: 9 })),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}
