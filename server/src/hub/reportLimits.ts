import { HOUR_MS, MINUTE_MS, nextReportAt, recentReportTimes, secondsUntil } from '@cwm/core';
import { ExpiringMap } from './expiringMap';
import { serverFull, type Refusal } from './frames';

const NETWORK_WINDOW_MS = 30 * MINUTE_MS;
const NEW_AREAS_PER_NETWORK = 30;
/** Applies only while the limiter is over half full, so that one sender cannot fill it and silence everyone. */
const REPORTS_PER_NETWORK_WHEN_CROWDED = 200;

interface NetworkCounter {
  readonly endsAt: number;
  newAreas: number;
  reports: number;
}

export interface ReportAttempt {
  /** Salted. */
  readonly device: string;
  /** Salted; null when exempt. */
  readonly network: string | null;
  readonly opensArea: boolean;
}

export class ReportLimits {
  private readonly devices: ExpiringMap<string, readonly number[]>;
  private readonly networks: ExpiringMap<string, NetworkCounter>;

  constructor(
    private readonly maxEntries: number,
    now: () => number,
  ) {
    this.devices = new ExpiringMap(HOUR_MS, now);
    this.networks = new ExpiringMap(NETWORK_WINDOW_MS, now);
  }

  get size(): number {
    return this.devices.size + this.networks.size;
  }

  /** Counts the report, or refuses it and counts nothing. */
  admit({ device, network, opensArea }: ReportAttempt, now: number): Refusal | undefined {
    const times = this.devices.get(device);
    const counter = network === null ? undefined : this.networks.get(network);
    const allowedAt = {
      device: nextReportAt(times ?? []),
      network: this.networkAllowedAt(counter, opensArea),
    };
    const scope = allowedAt.device > now ? 'device' : 'network';
    if (allowedAt[scope] > now)
      return { kind: 'rateLimited', retryInSeconds: secondsUntil(allowedAt[scope], now), scope };

    const isNewNetwork = network !== null && !counter;
    const noRoomForDevice = !times && this.devices.size >= this.maxEntries;
    const noRoomForNetwork = isNewNetwork && this.networks.size >= this.maxEntries;
    if (noRoomForDevice || noRoomForNetwork) return serverFull('reporters');

    this.devices.set(device, recentReportTimes(times ?? [], now).concat(now), now);
    const newAreas = opensArea ? 1 : 0;
    if (counter) {
      counter.reports += 1;
      counter.newAreas += newAreas;
    } else if (isNewNetwork) {
      this.networks.set(network, { endsAt: now + NETWORK_WINDOW_MS, newAreas, reports: 1 }, now);
    }
    return undefined;
  }

  expire(now: number): void {
    this.devices.expire(now);
    this.networks.expire(now);
  }

  clear(): void {
    this.devices.clear();
    this.networks.clear();
  }

  private networkAllowedAt(counter: NetworkCounter | undefined, opensArea: boolean): number {
    if (!counter) return -Infinity;
    const isCrowded = this.devices.size > this.maxEntries / 2;
    const isSpent =
      (opensArea && counter.newAreas >= NEW_AREAS_PER_NETWORK) ||
      (isCrowded && counter.reports >= REPORTS_PER_NETWORK_WHEN_CROWDED);
    return isSpent ? counter.endsAt : -Infinity;
  }
}
