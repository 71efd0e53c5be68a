import { REFRESH_INTERVAL_MS, SECOND_MS } from '@cwm/core';
import type { Caps } from './caps';
import type { Connection } from './connection';
import { serverFull, type Refusal } from './frames';

/** A backgrounded Android phone can be a whole interval late with its heartbeat; the rest is margin. */
export const SILENCE_LIMIT_MS = 2.5 * REFRESH_INTERVAL_MS;
export const SILENCE_CHECK_MS = 10 * SECOND_MS;

/** The open connections: how many may come in, and which have gone silent. */
export class Roster {
  readonly connections = new Set<Connection>();
  private readonly perNetwork = new Map<string, number>();
  private silenceCheck: ReturnType<typeof setInterval> | undefined;

  constructor(
    private readonly caps: Caps,
    private readonly now: () => number,
    private readonly onSilent: (connection: Connection) => void,
  ) {}

  get networks(): number {
    return this.perNetwork.size;
  }

  add(connection: Connection): Refusal | undefined {
    if (this.connections.size >= this.caps.connections) return serverFull('connections');
    if (connection.network !== null) {
      const count = this.perNetwork.get(connection.network) ?? 0;
      if (count >= this.caps.connectionsPerNetwork) return serverFull('connections from this address');
      this.perNetwork.set(connection.network, count + 1);
    }
    this.connections.add(connection);
    this.silenceCheck ??= setInterval(() => this.findSilent(), SILENCE_CHECK_MS).unref();
    return undefined;
  }

  /** False when it was already gone. */
  delete(connection: Connection): boolean {
    if (!this.connections.delete(connection)) return false;
    if (connection.network !== null) {
      const count = (this.perNetwork.get(connection.network) ?? 0) - 1;
      if (count > 0) this.perNetwork.set(connection.network, count);
      else this.perNetwork.delete(connection.network);
    }
    if (this.connections.size === 0) {
      clearInterval(this.silenceCheck);
      this.silenceCheck = undefined;
    }
    return true;
  }

  private findSilent(): void {
    const heardSince = this.now() - SILENCE_LIMIT_MS;
    for (const connection of this.connections) {
      if (connection.lastHeardAt < heardSince) this.onSilent(connection);
    }
  }
}
