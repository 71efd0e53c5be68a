import { SECOND_MS } from '@cwm/core';
import { LOOPBACK, type Network } from './network';

/** What things cost, in units of roughly 20 µs of the process's time. */
export const WORK = {
  connection: 8,
  frame: 1,
  perFrameByte: 1 / 512,
  tile: 1,
  channel: 2,
  /** A frame that is sent in answer, and each byte of it that has to be serialised first. */
  answer: 1,
  perAnswerByte: 1 / 4096,
  loadedArea: 1 / 4,
  report: 8,
  relay: 8,
  httpRequest: 100,
} as const;

export const WORK_WINDOW_MS = 10 * SECOND_MS;
/** For an IPv4 address or a /64, a /56 and a /48. The first is enough for 3,000 phones to connect at once. */
export const WORK_PER_WINDOW = [150_000, 175_000, 200_000] as const;

/** Keeps one network from taking the process's time, however many connections it spreads its frames over. */
export class WorkLimit {
  private readonly spent = new Map<string, number>();
  private window: ReturnType<typeof setTimeout> | undefined;

  charge(network: Network, units: number): void {
    if (network === LOOPBACK) return;
    for (const prefix of network) this.spent.set(prefix, (this.spent.get(prefix) ?? 0) + units);
    this.window ??= setTimeout(() => this.clear(), WORK_WINDOW_MS).unref();
  }

  /** How much of its allowance the network has used. Over 1 is too much. */
  loadOf(network: Network): number {
    let load = 0;
    network.forEach((prefix, at) => {
      const allowance = WORK_PER_WINDOW[network.length - 1 - at] ?? Infinity;
      load = Math.max(load, (this.spent.get(prefix) ?? 0) / allowance);
    });
    return load;
  }

  clear(): void {
    clearTimeout(this.window);
    this.window = undefined;
    this.spent.clear();
  }
}
