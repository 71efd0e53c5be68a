import { crc32, deflateSync } from 'node:zlib';

export const PNG_START = Buffer.from('89504e470d0a1a0a', 'hex');

export function chunk(name: string, data: Buffer) {
  const named = Buffer.concat([Buffer.from(name), data]);
  const word = (value: number) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
  return Buffer.concat([word(data.length), named, word(crc32(named))]);
}

/** A PNG of one row, with a pixel in each of these colours. */
export function palettePng(colours: number[][]) {
  return Buffer.concat([
    PNG_START,
    chunk('IHDR', Buffer.from([0, 0, 0, colours.length, 0, 0, 0, 1, 8, 3, 0, 0, 0])),
    chunk('sRGB', Buffer.from([0])),
    chunk('PLTE', Buffer.from(colours.flat())),
    chunk('IDAT', deflateSync(Buffer.from([0, ...colours.keys()]))),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}
