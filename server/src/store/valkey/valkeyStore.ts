import { CLOCK_SLACK_MS, SECOND_MS } from '@cwm/core';
import type { StoreCaps } from '../../caps';
import { StartError } from '../../startError';
import type { AreaState, Store, StoreEvents, Transaction } from '../store';
import { Distance, TooFarError } from './distance';
import { ValkeyConnection, type ValkeyOptions } from './valkeyConnection';

const RETRY_MS = SECOND_MS / 2;

export interface ValkeyStoreOptions extends ValkeyOptions {
  readonly warn: (line: string) => void;
}

/** The store of a service of several processes. It outlasts Valkey's absences, and comes back by itself. */
export class ValkeyStore implements Store {
  private readonly distance = new Distance();
  private valkey: ValkeyConnection;
  private events: StoreEvents | undefined;
  private retry: NodeJS.Timeout | undefined;
  private complaint: string | undefined;

  /** Rejects a Valkey that is unfit. One that cannot be reached is waited for, since it may start later. */
  static open(options: ValkeyStoreOptions): Promise<ValkeyStore> {
    return new Promise((resolve, reject) => {
      const store: ValkeyStore = new ValkeyStore(options, (unfit) =>
        unfit ? reject(unfit) : resolve(store),
      );
    });
  }

  private constructor(
    private readonly options: ValkeyStoreOptions,
    private onFirstAttempt: ((unfit?: StartError) => void) | undefined,
  ) {
    this.valkey = this.connect();
  }

  get isReady(): boolean {
    return this.valkey.isReady;
  }

  get salt(): string {
    return this.valkey.salt;
  }

  get secretSalt(): string {
    return this.valkey.serviceSecret.salt + this.valkey.salt;
  }

  get knownSince(): number {
    return this.valkey.knownSince;
  }

  get caps(): StoreCaps {
    return this.valkey.caps;
  }

  get usage(): StoreCaps {
    return this.valkey.usage;
  }

  private get ready(): ValkeyConnection | undefined {
    return this.valkey.isReady ? this.valkey : undefined;
  }

  now(): number {
    return this.valkey.clock.now();
  }

  attach(events: StoreEvents): void {
    this.events = events;
  }

  transact<Result>(transaction: Transaction<Result>): void {
    this.ready?.transactions.add(transaction);
  }

  listAreas(shelf: string, done: (areas: readonly AreaState[]) => void): void {
    this.ready?.whenAnswered(this.valkey.client.list('areas', shelf, this.salt), (texts) =>
      done(
        texts.map((text): AreaState => JSON.parse(text)).map(({ area, revision }) => ({ area, revision })),
      ),
    );
  }

  listen(topic: string): void {
    this.ready?.topics.want(topic, true);
  }

  unlisten(topic: string): void {
    this.ready?.topics.want(topic, false);
  }

  catchUp(done: () => void): void {
    this.ready?.topics.catchUp(done);
  }

  close(): void {
    clearTimeout(this.retry);
    this.valkey.close();
  }

  private connect(): ValkeyConnection {
    return new ValkeyConnection(this.options, this.distance, {
      onReady: () => {
        if (this.complaint) this.options.warn('Valkey is ready, and so is this process.');
        this.complaint = undefined;
        this.compareClocks();
        this.endAttempt();
      },
      onNews: (news) => this.events?.onNews(news),
      onEvicted: (table) => this.events?.onEvicted(table),
      onFailed: (cause) => this.recover(cause),
    });
  }

  /** Either clock can be the wrong one, and only the operator can tell which. */
  private compareClocks(): void {
    const aheadMs = Date.now() - this.now();
    if (Math.abs(aheadMs) <= CLOCK_SLACK_MS) return;
    const gap = `${Math.round(Math.abs(aheadMs) / SECOND_MS)} s ${aheadMs > 0 ? 'ahead of' : 'behind'}`;
    this.options.warn(`This machine's clock is ${gap} Valkey's. The service goes by Valkey's.`);
  }

  private recover(cause: Error): void {
    const isUnfit = cause instanceof StartError;
    if (isUnfit && this.onFirstAttempt) return this.onFirstAttempt(cause);
    // Valkey's errors can quote a command, and with it a cell, so only their first words are logged.
    const reason = (cause as NodeJS.ErrnoException).code ?? cause.message.split(/[:.,'\n]/)[0];
    const complaint = isUnfit || cause instanceof TooFarError ? cause.message : `Valkey is away (${reason}).`;
    if (complaint !== this.complaint)
      this.options.warn(`${complaint} Taking no connections until that changes.`);
    this.complaint = complaint;
    this.retry = setTimeout(() => (this.valkey = this.connect()), RETRY_MS);
    this.events?.onLost();
    this.endAttempt();
  }

  private endAttempt(): void {
    this.onFirstAttempt?.();
    this.onFirstAttempt = undefined;
  }
}
