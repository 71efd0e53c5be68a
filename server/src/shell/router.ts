import type { IncomingMessage, RequestListener } from 'node:http';
import { SOCKET_PATH } from '@cwm/core';
import type { LegalPages } from '../legal/legalPages';
import { streetTileAt, type StreetsHost } from '../streets/streetsHost';

/** Browsers and proxies wait for each answer, but their next request can come just before it has ended. */
const MAX_OPEN_REQUESTS = 2;

export interface RouterOptions {
  readonly isReady: () => boolean;
  /** Counts the request's socket against its client, and gives that client's address. */
  readonly identify: (request: IncomingMessage) => string;
  readonly admit: (address: string) => boolean;
  readonly streets: StreetsHost | undefined;
  readonly legalPages: LegalPages;
  readonly webSite: RequestListener | undefined;
}

/** Serves one request of a socket at a time, so that a socket holds one file at most. */
function oneAtATime(listener: RequestListener): RequestListener {
  const open = new WeakMap<object, number>();
  return (request, response) => {
    const { socket } = request;
    const count = (change: number): number =>
      open.set(socket, (open.get(socket) ?? 0) + change).get(socket) ?? 0;
    if (count(1) > MAX_OPEN_REQUESTS) socket.destroy();
    response.once('close', () => count(-1));
    const serve = (): void => {
      if (!socket.destroyed) listener(request, response);
    };
    if (response.socket) serve();
    else response.once('socket', () => process.nextTick(serve));
  };
}

/** Answers plain HTTP. */
export function createRouter(options: RouterOptions): RequestListener {
  const { isReady, identify, admit, streets, legalPages, webSite } = options;
  return oneAtATime((request, response) => {
    const isRead = request.method === 'GET' || request.method === 'HEAD';
    const path = request.url?.split('?')[0] ?? '';
    const address = identify(request);
    const streetTile = streetTileAt(path);
    // People type these addresses.
    const legalPage = legalPages.get(path.toLowerCase().replace(/\/$/, ''));
    // Streets wait in a queue of their own, so that they never use up an address range's allowance for warnings.
    if (isRead && streets && streetTile) streets(streetTile, address, response);
    else if (!admit(address)) response.writeHead(429, { Connection: 'close' }).end();
    else if (!isRead) response.writeHead(405, { Allow: 'GET, HEAD', Connection: 'close' }).end();
    else if (path === '/healthz' && isReady()) response.end('ok\n');
    else if (path === '/healthz') response.writeHead(503).end('not ready\n');
    else if (path === SOCKET_PATH) response.writeHead(426, { Upgrade: 'websocket' }).end();
    else if (legalPage) legalPage(response);
    else if (webSite) webSite(request, response);
    else response.writeHead(404).end(`The app connects to ${SOCKET_PATH}. For a page, start with --web.\n`);
  });
}
