import { REFRESH_INTERVAL_MS, SECOND_MS } from '@cwm/core';
import type { Caps } from '../caps';
import { UsageTree } from '../collections/usageTree';
import type { Connection } from './connection';
import { makeRoom, type Context } from './context';

/** A backgrounded Android phone can be a whole interval late with its heartbeat; the rest is margin. */
export const SILENCE_LIMIT_MS = 2.5 * REFRESH_INTERVAL_MS;
export const SILENCE_CHECK_MS = 10 * SECOND_MS;

/**
 * The open connections: who may stay, and which have gone silent. Each comes in as a visitor, which is
 * enough to report, and needs a seat to subscribe or join. There is always room for a visitor.
 */
export class Roster {
  private readonly visitors = new UsageTree<Connection>();
  private readonly seated = new UsageTree<Connection>();
  private silenceCheck: ReturnType<typeof setInterval> | undefined;

  constructor(
    private readonly context: Context,
    private readonly onSilent: (connection: Connection) => void,
  ) {}

  get size(): number {
    return this.seated.total + this.visitors.total;
  }

  get usage(): Pick<Caps, 'connections' | 'spareConnections'> {
    const spareConnections = Math.max(0, this.size - this.context.caps.connections);
    return { connections: this.size - spareConnections, spareConnections };
  }

  isSeated(connection: Connection): boolean {
    return this.seated.weightOf(connection) > 0;
  }

  has(connection: Connection): boolean {
    return this.isSeated(connection) || this.visitors.weightOf(connection) > 0;
  }

  /** Visitors come last. */
  all(): Connection[] {
    return [...this.seated.keys(), ...this.visitors.keys()];
  }

  add(connection: Connection): void {
    const { caps, evict } = this.context;
    const heaviest = this.size >= caps.connections + caps.spareConnections && this.visitors.heaviest();
    if (heaviest) evict(heaviest, 'spareConnections');
    this.visitors.set(connection, connection.addressRange, 1);
    this.silenceCheck ??= setInterval(() => this.findSilent(), SILENCE_CHECK_MS).unref();
  }

  /** False when every seat is taken and no other address range has more of them. */
  seat(connection: Connection): boolean {
    if (!makeRoom(this.context, 'connections', this.seated, connection, () => 1)) return false;
    this.visitors.delete(connection);
    this.seated.set(connection, connection.addressRange, 1);
    return true;
  }

  delete(connection: Connection): void {
    this.visitors.delete(connection);
    this.seated.delete(connection);
    if (this.size > 0) return;
    clearInterval(this.silenceCheck);
    this.silenceCheck = undefined;
  }

  private findSilent(): void {
    const heardSince = this.context.now() - SILENCE_LIMIT_MS;
    for (const connection of this.all()) {
      if (connection.lastHeardAt < heardSince) this.onSilent(connection);
    }
  }
}
