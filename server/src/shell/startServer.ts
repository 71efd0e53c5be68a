import { createServer, STATUS_CODES, type IncomingMessage, type Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer } from 'ws';
import { createLocalPushGateway, SECOND_MS, SOCKET_PATH, WIRE_LIMITS, type PushGateway } from '@cwm/core';
import { capsForConnections, DEFAULT_CAPS, type Caps } from '../caps';
import { Hub } from '../hub/hub';
import { createLegalPages } from '../legal/legalPages';
import { secureRandomness } from '../secureRandomness';
import type { Settings } from '../settings';
import { MemoryStore } from '../store/memoryStore';
import { ValkeyStore } from '../store/valkey/valkeyStore';
import { createStreetsHost } from '../streets/streetsHost';
import { NO_TOTALS } from '../totals';
import { createAddressReader } from './clientAddress';
import { drain } from './drain';
import { listen } from './listen';
import { createMetrics, type Readings } from './metrics';
import { createRouter } from './router';
import { Sockets } from './sockets';
import { createWebSite, type WebOptions } from './webSite';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const IDLE_TIMEOUT_MS = 30 * SECOND_MS;
const MAX_HEADERS = 100;
/** The app sends each message whole. A few pieces are allowed for whatever lies between. */
const MAX_FRAGMENTS = 8;

export interface ServerOptions extends Settings {
  readonly web?: WebOptions;
  readonly pushGateway?: Pick<PushGateway, 'wake'>;
  readonly caps?: Partial<Caps>;
}

export interface RunningServer {
  readonly url: string;
  readonly metricsUrl: string | undefined;
  /** Counts of what it holds, beside its caps. */
  read(): Readings;
  /** Tells every client that the server is going away, and resolves when all are gone. */
  close(): Promise<void>;
}

const now = (): number => Date.now();
const warn = (line: string): void => console.warn(line);

function refuseHandshake(stream: Duplex, status: number): void {
  const answer = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\nContent-Length: 0\r\n\r\n`;
  stream.on('error', () => undefined).end(answer, () => stream.destroy());
}

function closeServer(server: Server): Promise<void> {
  return new Promise((resolve) => server.close(() => resolve()).closeAllConnections());
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { host, port, trustProxy, valkey, web, pushGateway = createLocalPushGateway() } = options;
  const webSite = web && createWebSite(web, options);
  const streets = options.streetsDir ? createStreetsHost(options.streetsDir) : undefined;
  const caps = { ...DEFAULT_CAPS, ...capsForConnections(options.maxConnections), ...options.caps };
  const store = valkey
    ? await ValkeyStore.open({ ...valkey, warn, caps: options.caps })
    : new MemoryStore({ now, caps });
  let closed: Promise<void> | undefined;
  const isReady = (): boolean => store.isReady && !closed;
  const read = (): Readings => ({
    isReady: isReady(),
    caps: { ...caps, ...store.caps },
    usage: { ...hub.usage, ...sockets.usage },
  });
  const metrics = options.metrics && { ...options.metrics, ...createMetrics(read) };
  const totals = metrics ?? NO_TOTALS;
  const hub: Hub = new Hub({ store, randomness: secureRandomness, pushGateway, caps, totals });
  const sockets: Sockets = new Sockets(hub, caps, totals);

  const addressOf = createAddressReader(trustProxy, warn);
  const identify = (request: IncomingMessage): string => {
    const address = addressOf(request);
    sockets.reassign(request.socket, address);
    return address;
  };
  const admit = (address: string): boolean => hub.admitRequest(address, 'httpRequest');
  const webSockets = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: WIRE_LIMITS.frameBytes,
    maxFragments: MAX_FRAGMENTS,
    autoPong: false,
    clientTracking: false,
  });
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, connectionsCheckingInterval: REQUEST_TIMEOUT_MS },
    createRouter({ isReady, identify, admit, streets, legalPages: createLegalPages(options), webSite }),
  );
  server.maxHeadersCount = MAX_HEADERS;
  server.timeout = IDLE_TIMEOUT_MS;
  server.on('connection', (socket) => sockets.accept(socket, socket.remoteAddress ?? ''));
  // Node would answer these itself, past every limit.
  server.on('checkExpectation', (request) => request.socket.destroy());
  server.on('upgrade', (request, stream, head) => {
    const address = addressOf(request);
    if (!hub.admitRequest(address, 'handshake')) return refuseHandshake(stream, 429);
    if (!isReady()) {
      totals.refused('unavailable');
      // A status, so that a proxy can try the next process.
      return refuseHandshake(stream, 503);
    }
    webSockets.handleUpgrade(request, stream, head, (socket) => sockets.attach(socket, stream, address));
  });

  const shutDown = async (): Promise<void> => {
    // A process that is alone has nobody to hand its clients to, and must make way for the next.
    if (valkey) await drain(hub);
    webSockets.close();
    const ended = [server, metrics?.server].map((listener) => listener && closeServer(listener));
    hub.stop();
    await Promise.all(ended);
  };
  const close = (): Promise<void> => (closed ??= shutDown());

  try {
    const metricsUrl =
      metrics && `${await listen(metrics.server, metrics.host, metrics.port, 'METRICS_')}/metrics`;
    const url = await listen(server, host, port);
    // A failed accept, as when file descriptors run out, must not end the connections that are open.
    server.on('error', (error: NodeJS.ErrnoException) => warn(`Cannot accept: ${error.code}.`));
    return { url, metricsUrl, read, close };
  } catch (error) {
    await close();
    throw error;
  }
}
