import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { Valkey } from 'iovalkey';
import { LiveClient, startOnLoopback } from '../../__tests__/liveClient';
import { SERVICE_SECRET, startValkey, type ValkeyProcess } from '../../__tests__/withValkey';
import { areasIn, tile } from '../../hub/__tests__/testHub';
import type { RunningServer } from '../../index';
import { ValkeyStore } from '../valkey/valkeyStore';

export const healthOf = async ({ url }: RunningServer) => (await fetch(`${url}/healthz`)).status;

export async function walkerOn({ url }: RunningServer) {
  const walker = await LiveClient.connect(url);
  const { knownSince } = await walker.subscribe(tile(0));
  return { walker, knownSince, areas: areasIn(walker.received) };
}

/** Starts the parts of a service on request, and ends them after each test. `log` has the test's warnings. */
export function withValkeyService() {
  const cleanUps: (() => unknown)[] = [];
  const log: string[] = [];
  beforeEach(() => {
    log.length = 0;
    jest.spyOn(console, 'warn').mockImplementation((line) => log.push(line));
  });
  afterEach(async () => {
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
    jest.restoreAllMocks();
  });

  return {
    log,
    cleanUps,
    async newValkey(flags?: string[], port?: number) {
      const valkey = await startValkey(flags, port);
      cleanUps.push(valkey.stop);
      return valkey;
    },
    async newServer({ url, secret = SERVICE_SECRET }: { url: string; secret?: string }) {
      const server = await startOnLoopback({ valkey: { url, secret }, trustProxy: true });
      cleanUps.push(server.close);
      return server;
    },
    async newStore({ url }: { url: string }) {
      const store = await ValkeyStore.open({ url, secret: SERVICE_SECRET, warn: console.warn });
      cleanUps.push(() => store.close());
      return store;
    },
    adminOf({ url }: ValkeyProcess) {
      const admin = new Valkey(url);
      cleanUps.push(() => admin.disconnect());
      return admin;
    },
    /** A way to Valkey that adds `delayMs` to each round trip. The delay can be changed while it is in use. */
    async slowWireTo({ port }: ValkeyProcess, delayMs: number) {
      const proxy = createServer({ noDelay: true }, (client) => {
        const upstream = connect({ port, host: '127.0.0.1', noDelay: true }).on('error', () => undefined);
        upstream.pipe(client.on('error', () => undefined).on('close', () => upstream.destroy()));
        const underWay: Buffer[] = [];
        client.on('data', (data) => {
          underWay.push(data);
          setTimeout(() => upstream.write(underWay.shift()!), wire.delayMs);
        });
      }).listen(0, '127.0.0.1');
      await once(proxy, 'listening');
      cleanUps.push(() => proxy.close());
      const wire = { url: `redis://127.0.0.1:${(proxy.address() as AddressInfo).port}`, delayMs };
      return wire;
    },
  };
}
