import { MAX_STREET_TILE_BYTES, pictureWidthOf, type KeptStreetTile, type StreetTileAnswer } from '@cwm/core';

const TRY_LATER = [408, 429];

type SavePicture = (picture: Uint8Array<ArrayBuffer>, width: number) => Promise<KeptStreetTile>;

/** Null as soon as it is known to be too large for a tile. */
async function readBody(response: Response): Promise<Uint8Array<ArrayBuffer> | null> {
  if (Number(response.headers.get('Content-Length')) > MAX_STREET_TILE_BYTES) return null;
  const reader = response.body?.getReader();
  const chunks: { at: number; bytes: Uint8Array }[] = [];
  let length = 0;
  for (let chunk = await reader?.read(); chunk && !chunk.done; chunk = await reader?.read()) {
    chunks.push({ at: length, bytes: chunk.value });
    length += chunk.value.length;
    if (length > MAX_STREET_TILE_BYTES) return null;
  }
  const body = new Uint8Array(length);
  chunks.forEach(({ at, bytes }) => body.set(bytes, at));
  return body;
}

/** Asks the host for a street tile, and saves it if it is a picture. Rejects when there is no answer. */
export async function fetchPicture(
  url: string,
  init: RequestInit & { readonly signal: AbortSignal },
  save: SavePicture,
): Promise<StreetTileAnswer> {
  const download = new AbortController();
  init.signal.addEventListener('abort', () => download.abort());
  const response = await fetch(url, { ...init, signal: download.signal, credentials: 'omit' });
  const body = await readBody(response);
  if (!body) download.abort();
  // Of a download that was broken off, this much may have been on its way already.
  const receivedBytes = body?.length ?? MAX_STREET_TILE_BYTES;
  if (response.status >= 500 || TRY_LATER.includes(response.status)) return { is: 'failed', receivedBytes };
  // A Wi-Fi sign-in page comes with status 200, and a broken host calls anything a picture.
  const width = body && response.ok ? pictureWidthOf(body) : null;
  if (!body || width === null) return { is: 'refused', receivedBytes };
  return save(body, width).then(
    (tile) => ({ is: 'kept', tile, receivedBytes }),
    () => ({ is: 'unsaved', receivedBytes }),
  );
}
