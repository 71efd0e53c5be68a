import { plainTilePng } from '../../core/src/streets/__tests__/plainTilePng';

const CHUNK_BYTES = 16_000;
const SLOW_CHUNK_BYTES = 1000;

/** Takes the place of `fetch`. Bodies come in chunks, over a line that all requests share. */
export function fakeTileHost(changes = {}) {
  const host = {
    status: 200,
    body: plainTilePng() as Uint8Array,
    tellsLength: true,
    bytesPerSecond: Infinity,
    sentBytes: 0,
    ...changes,
  };
  let busyUntil = 0;

  function readerOf(body: Uint8Array, signal: AbortSignal) {
    let at = 0;
    return {
      async read() {
        if (at >= body.length) return { done: true };
        const isSlow = host.bytesPerSecond < Infinity;
        const value = body.subarray(at, (at += isSlow ? SLOW_CHUNK_BYTES : CHUNK_BYTES));
        busyUntil = Math.max(busyUntil, Date.now()) + (1000 * value.length) / host.bytesPerSecond;
        if (isSlow) await new Promise((resolve) => setTimeout(resolve, busyUntil - Date.now()));
        if (signal.aborted) throw new Error('aborted');
        host.sentBytes += value.length;
        return { done: false, value };
      },
    };
  }

  const fetch = jest.fn(async (_, { signal }) => {
    const { status, body, tellsLength } = host;
    return {
      status,
      ok: status < 300,
      headers: new Map(tellsLength ? [['Content-Length', String(body.length)]] : []),
      body: { getReader: () => readerOf(body, signal) },
    };
  });
  Object.assign(globalThis, { fetch });
  return host;
}
