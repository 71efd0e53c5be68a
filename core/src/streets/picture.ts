// No picture of these formats is shorter, and every fixed place that is read lies within it.
const SHORTEST_BYTES = 30;
const JPEG_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
// Some encoders pad a picture after its closing mark.
const END_WITHIN_BYTES = 64;

const textOf = (bytes: Uint8Array): string => String.fromCharCode(...bytes);

function jpegWidth(view: DataView): number {
  // A segment is its marker and its length. A frame's goes on with the precision, the height and the width.
  for (let at = 2; at + 9 <= view.byteLength; at += 2 + view.getUint16(at + 2)) {
    if (JPEG_FRAME_MARKERS.includes(view.getUint16(at))) return view.getUint16(at + 7);
  }
  return 0;
}

function webpWidth(view: DataView, firstChunk: string): number {
  if (firstChunk === 'VP8 ') return view.getUint16(26, true) & 0x3fff;
  if (firstChunk === 'VP8L') return (view.getUint16(21, true) & 0x3fff) + 1;
  return firstChunk === 'VP8X' ? (view.getUint32(24, true) & 0xffffff) + 1 : 0;
}

/** The width in pixels of a PNG, JPEG or WebP picture. Null for anything else, and for one that is cut short. */
export function pictureWidthOf(bytes: Uint8Array): number | null {
  if (bytes.length < SHORTEST_BYTES) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const [start, end] = [textOf(bytes.subarray(0, 16)), textOf(bytes.subarray(-END_WITHIN_BYTES))];
  if (start.startsWith('\x89PNG') && start.endsWith('IHDR') && end.includes('IEND'))
    return view.getUint32(16) || null;
  if (start.startsWith('\xff\xd8') && end.includes('\xff\xd9')) return jpegWidth(view) || null;
  if (start.startsWith('RIFF') && start.startsWith('WEBP', 8) && view.getUint32(4, true) + 8 <= bytes.length)
    return webpWidth(view, start.slice(12)) || null;
  return null;
}
