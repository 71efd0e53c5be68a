import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

const PLAIN_TILE =
  '<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256"><path d="M0 0h256v256H0z" fill="#eee" stroke="#ccc"/></svg>';

export interface TileHost {
  readonly url: string;
  failing: boolean;
  close(): void;
}

/** Serves the folder in TILES_DIR on loopback, and a plain tile wherever that has none. */
export async function startTileHost(): Promise<TileHost> {
  const fromFolder = process.env.TILES_DIR ? sirv(process.env.TILES_DIR) : null;
  const server = createServer((request, response) => {
    const plain = (): void =>
      void response.writeHead(200, { 'content-type': 'image/svg+xml' }).end(PLAIN_TILE);
    if (host.failing) response.writeHead(503).end();
    else if (fromFolder) fromFolder(request, response, plain);
    else plain();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const host: TileHost = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/{z}/{x}/{y}.png`,
    failing: false,
    close: () => void server.close().closeAllConnections(),
  };
  return host;
}
