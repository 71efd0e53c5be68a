/** How pale a colour is at night, by its red, from none to full in twentieths. */
export const NIGHT_CURVE: readonly number[] = [...Array<number>(16).fill(0), 0.03, 0.06, 0.09, 0.17, 0.52];
/** How much of the day's colour is left, so that parks and water can still be told. */
export const NIGHT_TRACE = 0.1;
/** A PNG chunk of our own, laid out like the palette, in which a tile can bring its colours for the night. */
export const NIGHT_PALETTE_CHUNK = 'niTE';

const PNG_START = [0x89, 0x50, 0x4e, 0x47];
const COLOUR_TYPE_AT = 25;
const PALETTE_TYPE = 3;
const FIRST_CHUNK_AT = 8;

/** White, yellow and orange roads are all full of red, and blocks, parks and water are not. */
function paleness(red: number): number {
  const along = (red / 255) * (NIGHT_CURVE.length - 1);
  const [below = 0, above = below] = NIGHT_CURVE.slice(Math.floor(along));
  return 255 * (below + (above - below) * (along % 1));
}

function crc32(bytes: Uint8Array): number {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
  }
  return ~crc >>> 0;
}

/** A view of the chunk's data. A chunk is its length, its name, its data, and a checksum of the last two. */
function findChunk(png: Uint8Array, name: string): Uint8Array | undefined {
  const view = new DataView(png.buffer);
  for (let start = FIRST_CHUNK_AT; start + 12 <= png.length; start += 12 + view.getUint32(start)) {
    const end = start + 8 + view.getUint32(start);
    if (String.fromCharCode(...png.subarray(start + 4, start + 8)) === name && end + 4 <= png.length)
      return png.subarray(start + 8, end);
  }
  return undefined;
}

function guessNightPalette(day: Uint8Array): Uint8Array {
  return day.map((value, at) => {
    const red = day[at - (at % 3)] ?? 0;
    return Math.round((1 - NIGHT_TRACE) * paleness(red) + NIGHT_TRACE * value);
  });
}

/**
 * The same tile with pale streets between dark blocks, which the phones' map libraries cannot make of it.
 * Only its palette is rewritten, so this is null for anything but a PNG that has one, as OSM's tiles do.
 */
export function nightTwinOf(picture: Uint8Array): Uint8Array | null {
  if (PNG_START.some((byte, at) => picture[at] !== byte) || picture[COLOUR_TYPE_AT] !== PALETTE_TYPE)
    return null;
  const twin = new Uint8Array(picture);
  const palette = findChunk(twin, 'PLTE');
  if (!palette) return null;
  const brought = findChunk(twin, NIGHT_PALETTE_CHUNK);
  palette.set(brought?.length === palette.length ? brought : guessNightPalette(palette));
  const end = palette.byteOffset + palette.length;
  new DataView(twin.buffer).setUint32(end, crc32(twin.subarray(palette.byteOffset - 4, end)));
  return twin;
}
