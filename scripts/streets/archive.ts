import { closeSync, openSync, readSync, statSync } from 'node:fs';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { Compression, PMTiles, type Entry, type Header } from 'pmtiles';

/** Fewer bytes come back where the file ends. */
export function readPart(path: string, offset: number, length: number): Buffer {
  const bytes = Buffer.alloc(Math.min(length, statSync(path).size));
  const file = openSync(path, 'r');
  try {
    return bytes.subarray(0, readSync(file, bytes, 0, bytes.length, offset));
  } finally {
    closeSync(file);
  }
}

async function decompress(bytes: ArrayBuffer, compression: Compression): Promise<ArrayBuffer> {
  if (compression === Compression.Gzip) return new Uint8Array(gunzipSync(bytes)).buffer;
  if (compression === Compression.Brotli) return new Uint8Array(brotliDecompressSync(bytes)).buffer;
  return bytes;
}

export function openArchive(path: string): PMTiles {
  const getBytes = async (offset: number, length: number): Promise<{ data: ArrayBuffer }> => ({
    data: new Uint8Array(readPart(path, offset, length)).buffer,
  });
  return new PMTiles({ getKey: () => path, getBytes }, undefined, decompress);
}

/** Every run of vector tiles that the archive's directories list. */
export async function* entriesOf(
  archive: PMTiles,
  header: Header,
  offset = header.rootDirectoryOffset,
  length = header.rootDirectoryLength,
): AsyncGenerator<Entry> {
  for (const entry of await archive.cache.getDirectory(archive.source, offset, length, header)) {
    if (entry.runLength > 0) yield entry;
    else yield* entriesOf(archive, header, header.leafDirectoryOffset + entry.offset, entry.length);
  }
}
