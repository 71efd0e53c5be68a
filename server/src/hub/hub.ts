import { createHmac } from 'node:crypto';
import {
  AREA_LIFETIME_MS,
  clientMessageSchema,
  foldReport,
  numberedSchema,
  parseJson,
  WIRE_LIMITS,
  type AreaRandomness,
  type CellId,
  type ClientMessage,
  type PushGateway,
  type ReportMessage,
  type TalliedArea,
} from '@cwm/core';
import { DEFAULT_CAPS, type Caps } from './caps';
import { Connection } from './connection';
import { ExpiringMap } from './expiringMap';
import { CLOSE_CODES, frameOf, refusal, serverFull, type Refusal } from './frames';
import { networkOf } from './network';
import type { Peer } from './peer';
import { Relay } from './relay';
import { ReportLimits } from './reportLimits';
import { Roster } from './roster';
import { Subscriptions } from './subscriptions';

export interface HubOptions {
  readonly now: () => number;
  readonly randomness: AreaRandomness;
  readonly pushGateway: PushGateway;
  readonly caps?: Partial<Caps>;
  /** Since when the service knows of reports. By default that is now. */
  readonly knownSince?: number;
}

export type Usage = Record<
  Exclude<keyof Caps, 'connectionsPerNetwork'> | 'connectedNetworks' | 'tilesWithAreas',
  number
>;

const TOO_FAST = refusal('tooFast', `Send at most ${WIRE_LIMITS.framesPerSecond} frames a second.`);
const NOT_TEXT = refusal('badFrame', 'Frames must be JSON text, not binary.');

function idIn(text: string): number | undefined {
  const parsed = parseJson(text, numberedSchema);
  return parsed.ok ? parsed.value.id : undefined;
}

/** The whole service, with no transport: text frames come in, and frames go out through each `Peer`. */
export class Hub {
  private readonly now: () => number;
  private readonly randomness: AreaRandomness;
  private readonly caps: Caps;
  private readonly salt: string;
  private readonly roster: Roster;
  private readonly areas: ExpiringMap<CellId, TalliedArea>;
  private readonly limits: ReportLimits;
  private readonly subscriptions: Subscriptions;
  private readonly relay: Relay;

  constructor({ now, randomness, pushGateway, caps, knownSince = now() }: HubOptions) {
    this.now = now;
    this.randomness = randomness;
    this.caps = { ...DEFAULT_CAPS, ...caps };
    this.salt = randomness.newId() + randomness.newId();
    this.roster = new Roster(this.caps, now, (silent) => this.drop(silent, CLOSE_CODES.policy, 'silent'));
    this.subscriptions = new Subscriptions(this.caps.watchedTiles, now, knownSince);
    this.areas = new ExpiringMap(AREA_LIFETIME_MS, now, (expired) =>
      this.subscriptions.withdraw(expired.map(({ area }) => area)),
    );
    this.limits = new ReportLimits(this.caps.limiterEntries, now);
    this.relay = new Relay(this.caps, pushGateway, now);
  }

  get usage(): Usage {
    return {
      connections: this.roster.connections.size,
      connectedNetworks: this.roster.networks,
      areas: this.areas.size,
      limiterEntries: this.limits.size,
      watchedTiles: this.subscriptions.watchedTiles,
      tilesWithAreas: this.subscriptions.tilesWithAreas,
      ...this.relay.usage,
    };
  }

  /** Past a cap the peer is told why and closed, and the connection that comes back is inert. */
  connect(peer: Peer, address: string): Connection {
    const network = networkOf(address);
    const connection = new Connection(peer, network === null ? null : this.salted(network), this.now());
    const refused = this.roster.add(connection);
    if (refused) {
      peer.send(frameOf(refused));
      peer.close(CLOSE_CODES.tryLater, 'full');
    }
    return connection;
  }

  /** `text` is null for a binary frame. */
  receive(connection: Connection, text: string | null): void {
    const now = this.now();
    if (!this.admitFrame(connection, now, text)) return;
    if (text === null) return connection.peer.send(frameOf(NOT_TEXT));
    const parsed = parseJson(text, clientMessageSchema);
    if (!parsed.ok)
      return connection.peer.send(frameOf({ ...refusal('badFrame', parsed.problem), id: idIn(text) }));

    const { id, kind } = parsed.value;
    const refused = this.handle(connection, parsed.value, now);
    if (refused) connection.peer.send(frameOf({ ...refused, id }));
    else if (id !== undefined && (kind === 'join' || kind === 'relay'))
      connection.peer.send(frameOf({ kind: 'ack', id }));
  }

  /** Counts a frame against the rate. The transport calls it itself only for pings. */
  admitFrame(connection: Connection, now = this.now(), text: string | null = null): boolean {
    if (!this.roster.connections.has(connection)) return false;
    const verdict = connection.countFrame(now);
    if (verdict === 'tooFast') connection.peer.send(frameOf({ ...TOO_FAST, id: idIn(text ?? '') }));
    if (verdict === 'flooding') this.drop(connection, CLOSE_CODES.policy, 'flooding');
    return verdict === 'allowed';
  }

  drained(connection: Connection): void {
    this.subscriptions.resume(connection);
  }

  disconnect(connection: Connection): void {
    if (!this.roster.delete(connection)) return;
    this.subscriptions.leave(connection);
    this.relay.leave(connection, this.now());
  }

  /** Closes every connection, forgets everything and leaves no timer. */
  stop(): void {
    for (const connection of this.roster.connections)
      this.drop(connection, CLOSE_CODES.goingAway, 'stopping');
    for (const part of [this.areas, this.limits, this.subscriptions, this.relay]) part.clear();
  }

  private handle(connection: Connection, message: ClientMessage, now: number): Refusal | undefined {
    this.areas.expire(now);
    this.limits.expire(now);
    this.relay.expire(now);
    switch (message.kind) {
      case 'subscribe':
        return this.subscriptions.subscribe(connection, message.regionTileIds, message.since, message.id);
      case 'report':
        return this.report(connection, message, now);
      case 'join':
        return this.relay.join(connection, message.channels, message.pushToken);
      case 'relay': {
        const { id, ...letter } = message;
        return this.relay.forward(connection, letter, now);
      }
    }
  }

  private report({ peer, network }: Connection, message: ReportMessage, now: number): Refusal | undefined {
    const { cellId, category, deviceHash } = message;
    const previous = this.areas.get(cellId);
    const opensArea = !previous;
    if (opensArea && this.areas.size >= this.caps.areas) return serverFull('areas');
    const refused = this.limits.admit({ device: this.salted(deviceHash), network, opensArea }, now);
    if (refused) return refused;

    const tallied = foldReport(previous, { cellId, category, receivedAt: now }, this.randomness);
    // Only after the clock was set back can an expired area still be here.
    if (previous && previous.area.id !== tallied.area.id) this.subscriptions.withdraw([previous.area]);
    this.areas.set(cellId, tallied, now);
    peer.send(frameOf({ kind: 'reported', areaId: tallied.area.id, id: message.id }));
    this.subscriptions.publish(tallied.area);
    return undefined;
  }

  private drop(connection: Connection, code: number, reason: string): void {
    this.disconnect(connection);
    connection.peer.close(code, reason);
  }

  private salted(identifier: string): string {
    return createHmac('sha256', this.salt).update(identifier).digest().toString('base64', 0, 12);
  }
}
