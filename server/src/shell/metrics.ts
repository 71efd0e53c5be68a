import { createServer, type Server } from 'node:http';
import { collectDefaultMetrics, Counter, Gauge, Registry } from 'prom-client';
import type { Caps } from '../caps';
import type { Totals } from '../totals';

const MAX_SCRAPERS = 16;

export interface Readings {
  readonly isReady: boolean;
  readonly caps: Caps;
  readonly usage: Caps;
}

export interface Metrics extends Totals {
  /** Not yet listening. */
  readonly server: Server;
}

/** Prometheus metrics. They are totals only, with no place, channel or address. */
export function createMetrics(read: () => Readings): Metrics {
  const registry = new Registry();
  const registers = [registry];
  // Memory, CPU, open files and the event loop's delay.
  collectDefaultMetrics({ register: registry });
  const ready = new Gauge({ name: 'cwm_ready', help: '1 while this process takes connections.', registers });
  const byCap = { labelNames: ['cap'], registers };
  const used = new Gauge({ name: 'cwm_cap_used', help: 'How much of each cap is in use.', ...byCap });
  const limit = new Gauge({ name: 'cwm_cap_limit', help: 'The size of each cap.', ...byCap });
  const evictions = new Counter({
    name: 'cwm_evictions_total',
    help: 'What heavy users lost to make room.',
    ...byCap,
  });
  const refusals = new Counter({
    name: 'cwm_refusals_total',
    help: 'Refused frames, requests and connections.',
    labelNames: ['cause'],
    registers,
  });

  const server = createServer(async (request, response) => {
    if (request.url?.split('?')[0] !== '/metrics') {
      response.writeHead(404).end();
      return;
    }
    const { isReady, caps, usage } = read();
    ready.set(Number(isReady));
    for (const cap of Object.keys(usage) as (keyof Caps)[]) {
      used.set({ cap }, usage[cap]);
      limit.set({ cap }, caps[cap]);
    }
    response.setHeader('Content-Type', registry.contentType).end(await registry.metrics());
  });
  server.maxConnections = MAX_SCRAPERS;
  return { server, refused: (cause) => refusals.inc({ cause }), evicted: (cap) => evictions.inc({ cap }) };
}
