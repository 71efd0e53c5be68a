import { SECOND_MS } from '@cwm/core';
import { LOOPBACK, type AddressRange } from './addressRange';

/**
 * What things cost, in units of roughly 20 µs of the process's time or 4 µs of Valkey's, whose one core serves all
 * processes.
 */
export const WORK = {
  handshake: 8,
  frame: 1,
  perFrameByte: 1 / 512,
  regionTile: 1,
  /** Listening to one channel, and reading what is held for it. */
  channel: 5,
  /** Storing one channel's push token, and deleting it later. */
  pushToken: 8,
  /** A frame that is sent in answer, and each byte of it that has to be serialised first. */
  answer: 1,
  perAnswerByte: 1 / 4096,
  /** Fetching a region tile that nobody watched from the store, and each of its areas. */
  loadedRegionTile: 4,
  loadedArea: 1 / 4,
  report: 8,
  relay: 16,
  httpRequest: 100,
} as const;

export const WORK_WINDOW_MS = 10 * SECOND_MS;
/** The work that an IPv4 address or a /64 may cause in each window by subscribing, relaying and loading pages. */
export const SUBSCRIBING_ALLOWANCE = 150_000;
/** The same for connecting and reporting, which are kept apart so that a busy address range can still report. */
export const REPORTING_ALLOWANCE = 50_000;
/** The allowances of a /64, a /56 and a /48, as multiples of those two. */
const WIDER_BY = [1, 1.15, 1.3] as const;
const PARTS_OF_A_PREFIX = 256;

/** Keeps one address range from taking the process's time, however many connections it spreads its frames over. */
export class WorkLimit {
  private readonly spent = new Map<string, number>();
  private window: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly allowance: number) {}

  charge(addressRange: AddressRange, units: number): void {
    if (addressRange === LOOPBACK) return;
    for (let level = 0; level < addressRange.length; level++) {
      const prefix = addressRange[addressRange.length - 1 - level] ?? '';
      const spent = (this.spent.get(prefix) ?? 0) + units;
      this.spent.set(prefix, spent);
      // This prefix is being refused already, and must not use up the allowance of the wider ones.
      if (spent > this.allowanceAt(level)) break;
    }
    this.window ??= setTimeout(() => this.clear(), WORK_WINDOW_MS).unref();
  }

  /**
   * The part of the allowance that is spent, so over 1 is too much. A wider prefix's load counts only for those
   * who took more than an equal part of it.
   */
  loadOf(addressRange: AddressRange): number {
    let [load, partSpent] = [0, Infinity];
    for (let level = 0; level < addressRange.length; level++) {
      const spent = this.spent.get(addressRange[addressRange.length - 1 - level] ?? '') ?? 0;
      load = Math.max(load, Math.min(spent, partSpent * PARTS_OF_A_PREFIX) / this.allowanceAt(level));
      partSpent = spent;
    }
    return load;
  }

  clear(): void {
    clearTimeout(this.window);
    this.window = undefined;
    this.spent.clear();
  }

  private allowanceAt(level: number): number {
    return this.allowance * (WIDER_BY[level] ?? 1);
  }
}
