import {
  clientMessageSchema,
  parseJson,
  type AreaRandomness,
  type ClientMessage,
  type PushGateway,
  type RegionTileId,
} from '@cwm/core';
import { DEFAULT_CAPS, type Caps } from '../caps';
import type { Store } from '../store/store';
import { NO_TOTALS, type Totals } from '../totals';
import { Connection } from './connection';
import type { Context, Finish } from './context';
import {
  CLOSE_CODES,
  frameOf,
  idIn,
  RANGE_TOO_FAST,
  NOT_TEXT,
  refusal,
  serverFull,
  UNAVAILABLE,
  type Capped,
  type Refusal,
} from './frames';
import { saltedRangeOf } from './addressRange';
import { FLOODING, RateLimits, type RequestKind } from './rateLimits';
import type { Peer } from './peer';
import { Relay } from './relay';
import { reportTransaction } from './reports';
import { Roster } from './roster';
import { Subscriptions } from './subscriptions';
import { RequestQueues } from './requestQueues';
import { SUBSCRIBING_ALLOWANCE, WORK, WorkLimit } from './workLimit';

export interface HubOptions {
  readonly store: Store;
  readonly randomness: AreaRandomness;
  readonly pushGateway: Pick<PushGateway, 'wake'>;
  readonly caps?: Partial<Caps>;
  readonly totals?: Totals;
}

/** One process of the service, with no transport: text frames come in, and frames go out through each `Peer`. */
export class Hub {
  private readonly context: Context;
  private readonly randomness: AreaRandomness;
  private readonly totals: Totals;
  private readonly roster: Roster;
  private readonly rateLimits: RateLimits;
  private readonly requests: RequestQueues;
  private readonly subscriptions: Subscriptions;
  private readonly relay: Relay;

  constructor({ store, randomness, pushGateway, caps, totals = NO_TOTALS }: HubOptions) {
    const evict = (connection: Connection, cap: Capped): void => {
      totals.evicted(cap);
      connection.peer.send(frameOf(serverFull(cap).answer));
      this.drop(connection, CLOSE_CODES.tryLater, 'full');
    };
    this.context = {
      now: () => store.now(),
      store,
      caps: { ...DEFAULT_CAPS, ...caps },
      work: new WorkLimit(SUBSCRIBING_ALLOWANCE),
      evict,
    };
    this.randomness = randomness;
    this.totals = totals;
    this.roster = new Roster(this.context, (silent) => this.drop(silent, CLOSE_CODES.policy, 'silent'));
    this.rateLimits = new RateLimits(this.context, this.roster);
    this.requests = new RequestQueues(this.context);
    this.subscriptions = new Subscriptions(this.context);
    this.relay = new Relay(this.context, pushGateway);
    store.attach({
      onNews: ({ topic, content }) =>
        'area' in content
          ? this.subscriptions.publish(topic as RegionTileId, content)
          : this.relay.deliver(topic, content),
      onEvicted: (table) => totals.evicted(table),
      onLost: () => {
        // Without the store no news arrives, and a phone that stayed connected would take silence for an all-clear.
        for (const connection of this.connections) this.turnAway(connection, UNAVAILABLE);
        this.subscriptions.clear();
      },
    });
  }

  /** Those that only report come last, so that a stopping process takes reports for as long as it can. */
  get connections(): Connection[] {
    return this.roster.all();
  }

  get usage(): Omit<Caps, 'otherSockets' | 'bufferedBytes'> {
    return {
      ...this.roster.usage,
      watchedTiles: this.subscriptions.watchedTiles,
      joinedChannels: this.relay.joinedChannels,
      waitingBytes: this.requests.waitingBytes,
      ...this.context.store.usage,
    };
  }

  /** A peer that is refused is told why and closed, and the connection that comes back is inert. */
  connect(peer: Peer, address: string): Connection {
    const { store, now } = this.context;
    const connection = new Connection(peer, saltedRangeOf(store.secretSalt, address), now());
    if (!store.isReady) this.turnAway(connection, UNAVAILABLE);
    else this.roster.add(connection);
    return connection;
  }

  /** `text` is null for a binary frame. */
  receive(connection: Connection, text: string | null): void {
    if (!this.admitFrame(connection, text)) return;
    this.requests.add(connection, text?.length ?? 0, (next) => this.serve(connection, text, next));
  }

  /** Counts a frame against the rates. The transport calls it itself only for pings and pongs. */
  admitFrame(connection: Connection, text: string | null = null): boolean {
    if (!this.roster.has(connection)) return false;
    const refused = this.rateLimits.countFrame(connection, text?.length ?? 0);
    if (refused === FLOODING) {
      this.totals.refused(refused.cause);
      this.drop(connection, CLOSE_CODES.policy, 'flooding');
    } else if (refused) this.refuse(connection, refused, idIn(text));
    return !refused;
  }

  /** Counts an HTTP request against its address range's allowance. */
  admitRequest(address: string, kind: RequestKind): boolean {
    const refused = this.rateLimits.countRequest(address, kind);
    if (refused) this.totals.refused(refused.cause);
    return !refused;
  }

  drained(connection: Connection): void {
    this.subscriptions.resume(connection);
  }

  /** The client has gone. What it sent before that is still served. */
  disconnect(connection: Connection): void {
    if (this.roster.has(connection)) this.requests.add(connection, 0, () => this.forget(connection));
  }

  /** Tells the client that this process is going away, once what it has sent so far is answered. */
  dismiss(connection: Connection): void {
    if (this.roster.has(connection)) this.requests.add(connection, 0, () => this.sendAway(connection));
  }

  /** Closes every connection and the store, and leaves no timer. */
  stop(): void {
    for (const connection of this.connections) this.sendAway(connection);
    this.subscriptions.clear();
    this.rateLimits.clear();
    this.context.store.close();
  }

  private serve(connection: Connection, text: string | null, next: () => void): void {
    const parsed = text === null ? undefined : parseJson(text, clientMessageSchema);
    if (!parsed?.ok) {
      this.refuse(connection, parsed ? refusal('badFrame', parsed.problem) : NOT_TEXT, idIn(text));
      return next();
    }
    const { id, kind } = parsed.value;
    if ((kind === 'subscribe' || kind === 'join') && !this.roster.isSeated(connection)) {
      if (this.context.work.loadOf(connection.addressRange) > 1) {
        this.refuse(connection, RANGE_TOO_FAST, id);
        return next();
      }
      if (!this.roster.seat(connection)) return this.turnAway(connection, serverFull('connections'), id);
    }
    this.handle(connection, parsed.value, (outcome) => {
      if (outcome && 'cause' in outcome) this.refuse(connection, outcome, id);
      else if (outcome) connection.peer.send(frameOf({ ...outcome, id }));
      else if (id !== undefined && kind !== 'subscribe') connection.peer.send(frameOf({ kind: 'ack', id }));
      next();
    });
  }

  private handle(connection: Connection, message: ClientMessage, finish: Finish): void {
    const { store } = this.context;
    switch (message.kind) {
      case 'subscribe':
        this.relay.renewToken(connection);
        return this.subscriptions.subscribe(connection, message, finish);
      case 'report':
        this.rateLimits.workOf(connection).charge(connection.addressRange, WORK.report);
        return store.transact(
          reportTransaction(store, this.randomness, connection.addressRange, message, finish),
        );
      case 'join':
        return this.relay.join(connection, message.channels, message.pushToken, finish);
      case 'relay':
        return this.relay.forward(connection, message, finish);
    }
  }

  private refuse(connection: Connection, { cause, answer }: Refusal, id?: number): void {
    this.totals.refused(cause);
    connection.peer.send(frameOf({ ...answer, id }));
  }

  private turnAway(connection: Connection, reason: Refusal, id?: number): void {
    this.refuse(connection, reason, id);
    this.drop(connection, CLOSE_CODES.tryLater, reason === UNAVAILABLE ? 'unavailable' : 'full');
  }

  private sendAway(connection: Connection): void {
    // Without Valkey the areas end with this process, so the changes that are still gathering go out now.
    this.subscriptions.bringUpToDate(connection, connection.tileIds);
    this.drop(connection, CLOSE_CODES.goingAway, 'stopping');
  }

  private drop(connection: Connection, code: number, reason: string): void {
    this.forget(connection);
    connection.peer.close(code, reason);
  }

  private forget(connection: Connection): void {
    this.roster.delete(connection);
    this.requests.cancel(connection);
    this.subscriptions.leave(connection);
    this.relay.leave(connection);
  }
}
