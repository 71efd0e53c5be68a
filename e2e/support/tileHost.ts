import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { plainTilePng } from '../../core/src/streets/__tests__/plainTilePng';

const PLAIN_TILE = plainTilePng();

export interface TileHost {
  readonly url: string;
  /** The `z/x/y` of every request, in order. */
  readonly asked: string[];
  sentBytes: number;
  failing: boolean;
  allowsCors: boolean;
  /** Shared by all requests. */
  bytesPerSecond: number;
  /** Null answers 404. */
  pictureFor(tile: string): Buffer | null;
  close(): void;
}

function fromFolder(tile: string): Buffer {
  const path = process.env.TILES_DIR && join(process.env.TILES_DIR, `${tile}.png`);
  return path && existsSync(path) ? readFileSync(path) : PLAIN_TILE;
}

/** Serves the folder in TILES_DIR on loopback, and a plain tile wherever that has none. */
export async function startTileHost(): Promise<TileHost> {
  let busyUntil = 0;
  const server = createServer(async (request, response) => {
    const tile = /\d+\/\d+\/\d+/.exec(request.url ?? '')?.[0] ?? '';
    host.asked.push(tile);
    if (host.allowsCors) response.setHeader('access-control-allow-origin', '*');
    const picture = host.failing ? null : host.pictureFor(tile);
    if (!picture) return void response.writeHead(host.failing ? 503 : 404).end();
    busyUntil = Math.max(busyUntil, performance.now()) + (1000 * picture.length) / host.bytesPerSecond;
    if (host.bytesPerSecond < Infinity) await sleep(busyUntil - performance.now());
    host.sentBytes += picture.length;
    response.writeHead(200, { 'content-type': 'image/png' }).end(picture);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const host: TileHost = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/{z}/{x}/{y}.png`,
    asked: [],
    sentBytes: 0,
    failing: false,
    allowsCors: true,
    bytesPerSecond: Infinity,
    pictureFor: fromFolder,
    close: () => void server.close().closeAllConnections(),
  };
  return host;
}
