import { MAX_TILE_BYTES, type KeptTile } from '@cwm/core';

const NO_SUCH_TILE = [204, 404, 410];
const TRY_LATER = [408, 429];

export interface TileAnswer {
  readonly kind: KeptTile['kind'];
  readonly body: Uint8Array<ArrayBuffer>;
}

/** Rejects when the host is busy or broken. */
export async function readAnswer(response: Response): Promise<TileAnswer> {
  const { status } = response;
  const body = new Uint8Array(await response.arrayBuffer());
  if (NO_SUCH_TILE.includes(status)) return { kind: 'blank', body: new Uint8Array() };
  if (status >= 500 || TRY_LATER.includes(status)) throw new Error(`The tile host answered ${status}`);
  // Some hosts answer 403 for a tile that they lack, and others for a key that has lapsed.
  if (!response.ok || body.length > MAX_TILE_BYTES) return { kind: 'unclear', body: new Uint8Array() };
  // A Wi-Fi sign-in page comes with status 200.
  if (/^text\/|json/.test(response.headers.get('Content-Type') ?? '')) throw new Error('Not a picture');
  return { kind: body.length > 0 ? 'picture' : 'blank', body };
}
