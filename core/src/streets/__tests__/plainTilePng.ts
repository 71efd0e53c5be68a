import { deflateSync } from 'node:zlib';
import { chunk, PNG_START } from './palettePng';

/** A pale street tile with a grey line along two sides. A comment fills it up to `bytes`. */
export function plainTilePng(width = 256, bytes = 0) {
  const size = [0, 0, width >> 8, width & 0xff];
  // A row is a byte for its filter, and then a bit for each pixel.
  const rows = Array.from({ length: width }, (_, y) =>
    Buffer.from([0, y === 0 ? 0xff : 0x80, ...Array(width / 8 - 1).fill(y === 0 ? 0xff : 0)]),
  );
  const withComment = (length: number) =>
    Buffer.concat([
      PNG_START,
      chunk('IHDR', Buffer.from([...size, ...size, 1, 3, 0, 0, 0])),
      chunk('PLTE', Buffer.from('eeeeeecccccc', 'hex')),
      chunk('tEXt', Buffer.from(`Comment\0${'.'.repeat(length)}`)),
      chunk('IDAT', deflateSync(Buffer.concat(rows))),
      chunk('IEND', Buffer.alloc(0)),
    ]);
  return withComment(Math.max(0, bytes - withComment(0).length));
}
