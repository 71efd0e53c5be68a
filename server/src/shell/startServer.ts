import { createServer, type RequestListener } from 'node:http';
import { WebSocketServer } from 'ws';
import { createLocalPushGateway, SECOND_MS, SOCKET_PATH, WIRE_LIMITS, type PushGateway } from '@cwm/core';
import { DEFAULT_CAPS, type Caps } from '../hub/caps';
import { Hub, type Usage } from '../hub/hub';
import { secureRandomness } from '../secureRandomness';
import type { Settings } from '../settings';
import { attachSocket } from './attachSocket';
import { createAddressReader } from './clientAddress';
import { listen } from './listen';
import { createWebSite, type WebOptions } from './webSite';

/** Room above the hub's cap, in which a client can still be told that the server is full. */
const SPARE_SOCKETS = 1000;
const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export interface ServerOptions extends Settings {
  readonly web?: WebOptions;
  readonly pushGateway?: PushGateway;
  readonly caps?: Partial<Caps>;
}

export interface RunningServer {
  readonly url: string;
  /** Counts of what the hub holds. */
  readonly usage: Usage;
  /** Tells every client that the server is going away, and resolves when all are gone. */
  close(): Promise<void>;
}

function createRouter(webSite: RequestListener | undefined): RequestListener {
  return (request, response) => {
    const isRead = request.method === 'GET' || request.method === 'HEAD';
    const path = request.url?.split('?')[0];
    if (!isRead) response.writeHead(405, { Allow: 'GET, HEAD' }).end();
    else if (path === '/healthz') response.end('ok\n');
    else if (path === SOCKET_PATH) response.writeHead(426, { Upgrade: 'websocket' }).end();
    else if (webSite) webSite(request, response);
    else response.writeHead(404).end(`The app connects to ${SOCKET_PATH}. For a page, start with --web.\n`);
  };
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { host, port, tileUrl, trustProxy, web, caps, pushGateway = createLocalPushGateway() } = options;
  const hub = new Hub({ now: () => Date.now(), randomness: secureRandomness, pushGateway, caps });
  const addressOf = createAddressReader(trustProxy, (line) => console.warn(line));
  const webSockets = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: WIRE_LIMITS.frameBytes,
    clientTracking: false,
  });
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, connectionsCheckingInterval: REQUEST_TIMEOUT_MS },
    createRouter(web && createWebSite(web, tileUrl)),
  );
  server.maxConnections = (caps?.connections ?? DEFAULT_CAPS.connections) + SPARE_SOCKETS;
  server.on('upgrade', (request, stream, head) => {
    const address = addressOf(request);
    webSockets.handleUpgrade(request, stream, head, (socket) => attachSocket(hub, socket, stream, address));
  });

  const url = await listen(server, host, port);
  // A failed accept, as when file descriptors run out, must not end the connections that are open.
  server.on('error', (error: NodeJS.ErrnoException) => console.warn(`Cannot accept: ${error.code}.`));

  return {
    url,
    get usage() {
      return hub.usage;
    },
    close: () =>
      new Promise((resolve) => {
        webSockets.close();
        server.close(() => resolve());
        server.closeAllConnections();
        hub.stop();
      }),
  };
}
