import { DAY_MS, MINUTE_MS } from '@cwm/core';
import { capsForValkey, type StoreCaps } from '../../caps';
import { newSalt } from '../../secureRandomness';
import { TABLES, type News, type Table } from '../store';
import { newClient, type Client } from './client';
import { ValkeyClock } from './clock';
import { TooFarError, type Distance } from './distance';
import { explained, inspect } from './inspect';
import type { Pulse } from './scripts';
import { ServiceSecret } from './serviceSecret';
import { Topics, type WhenAnswered } from './topics';
import { Transactions } from './transactions';

const PULSE_MS = 500;
/** Ticks are counted instead of time, so that a busy process does not take its own delay for Valkey's. */
const SILENT_TICKS_UNTIL_LOST = 5;
const PULSE_INPUT = {
  tables: TABLES,
  /** A process counts as being there for this long after its pulse. */
  presenceMs: 4 * PULSE_MS,
  /** After longer than this with no process to take reports, the service cannot vouch for the time before. */
  longestGapMs: MINUTE_MS,
  /** The salt must outlive every record that it names. */
  lifetimeMs: 8 * DAY_MS,
};

export interface ValkeyOptions {
  readonly url: string;
  readonly secret: string;
  readonly caps?: Partial<StoreCaps>;
}

export interface ValkeyEvents {
  onReady(): void;
  onNews(news: News): void;
  onEvicted(table: Table): void;
  onFailed(cause: Error): void;
}

const usageOf = (totals: readonly number[]): StoreCaps =>
  Object.fromEntries(TABLES.map((table, at) => [table, totals[at] ?? 0])) as StoreCaps;

/** One process's two connections to Valkey, from opening them until anything goes wrong. */
export class ValkeyConnection {
  salt = newSalt();
  knownSince = 0;
  caps = capsForValkey(0);
  usage = usageOf([]);
  isReady = false;
  readonly client: Client;
  readonly clock: ValkeyClock;
  readonly serviceSecret: ServiceSecret;
  readonly topics: Topics;
  readonly transactions = new Transactions(this);
  private readonly listener: Client;
  private readonly ticker = setInterval(() => this.tick(), PULSE_MS);
  private isOver = false;
  /** For how many ticks an answer has been awaited. 0 when none is. */
  private silentTicks = 1;

  constructor(
    private readonly options: ValkeyOptions,
    private readonly distance: Distance,
    private readonly events: ValkeyEvents,
  ) {
    this.serviceSecret = new ServiceSecret(options.secret);
    this.client = newClient(options.url);
    this.clock = new ValkeyClock(this.client);
    this.listener = newClient(options.url);
    this.topics = new Topics(this.listener, this.whenAnswered, (news) => this.isOver || events.onNews(news));
    const clients = [this.client, this.listener];
    for (const client of clients) {
      client
        .on('error', (error) => this.fail(error))
        .on('close', () => this.fail(new Error('it closed the connection')));
    }
    this.whenAnswered(Promise.all(clients.map((client) => client.connect())), () =>
      // A topic with no news, which keeps the client from dropping in and out of its subscriber mode.
      this.whenAnswered(this.listener.subscribe(this.topicPrefix), () => this.pulse()),
    );
  }

  get topicPrefix(): string {
    return this.topics.prefix;
  }

  readonly whenAnswered: WhenAnswered = (promise, then) => {
    promise.then(
      (value) => this.isOver || then(value),
      (error) => this.fail(error),
    );
  };

  onCommitted(totals: readonly number[], evictedFrom: readonly Table[]): void {
    this.usage = usageOf(totals);
    for (const table of evictedFrom) this.events.onEvicted(table);
  }

  close(): void {
    this.isOver = true;
    this.isReady = false;
    clearInterval(this.ticker);
    this.client.disconnect();
    this.listener.disconnect();
  }

  private tick(): void {
    if (this.silentTicks === 0) this.pulse();
    else if (this.silentTicks++ >= SILENT_TICKS_UNTIL_LOST) this.fail(new Error('it does not answer'));
  }

  /** The regular check that Valkey is there, safely set up and near enough. */
  private pulse(): void {
    const { client, listener, clock, distance } = this;
    this.silentTicks = 1;
    const checks = Promise.all([distance.measure(clock.correct()), listener.ping(), inspect(client)]);
    // Nothing is written before Valkey has passed, not even the salt.
    this.whenAnswered(checks, ([, , { maxMemory, runId }]) => {
      this.caps = { ...capsForValkey(maxMemory), ...this.options.caps };
      this.runPulseScript(runId);
    });
  }

  /** Tells Valkey that this process is there, and sweeps some expired records out of its indexes. */
  private runPulseScript(runId: string): void {
    const { client, distance, serviceSecret } = this;
    this.silentTicks = 1;
    const own = { runId, salt: newSalt(), fingerprint: serviceSecret.fingerprint, isNear: distance.isNear };
    this.whenAnswered(client.pulse(JSON.stringify({ ...PULSE_INPUT, ...own })), (pulse) =>
      this.onPulse(pulse, runId),
    );
  }

  private onPulse([salt, knownSince, isSwept, isAnyNear, totals]: Pulse, runId: string): void {
    if (this.isReady && salt !== this.salt) return this.fail(new Error('it was emptied'));
    // When no process is near, the far ones go on, since a slow service is better than none.
    if (isAnyNear && this.distance.isFar) return this.fail(new TooFarError());
    this.salt = salt;
    this.knownSince = Number(knownSince);
    this.usage = usageOf(totals);
    this.silentTicks = 0;
    // The distance is not measured again here. Several slow trips in quick succession would make this process
    // far while Valkey still remembers it as near, and it would give way to itself.
    if (!isSwept) return this.runPulseScript(runId);
    if (this.isReady) return;
    if (isAnyNear && !this.distance.hadQuickTrip) return this.pulse();
    this.isReady = true;
    this.events.onReady();
  }

  private fail(cause: unknown): void {
    if (this.isOver) return;
    this.close();
    this.events.onFailed(explained(cause) as Error);
  }
}
