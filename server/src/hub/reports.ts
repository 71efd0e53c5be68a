import {
  cellsAround,
  foldReport,
  HOUR_MS,
  MINUTE_MS,
  nextReportAt,
  recentReportTimes,
  secondsUntil,
  regionTileOfCell,
  type AreaRandomness,
  type ReportMessage,
} from '@cwm/core';
import type { Decision, Put, Read, Store, Transaction } from '../store/store';
import { NONE } from './connection';
import type { Finish } from './context';
import { serverFull, type Refusal } from './frames';
import { salted, type AddressRange } from './addressRange';
import {
  accountsOf,
  affordableAt,
  reserveFor,
  makesAreaCheap,
  spend,
  spendingCeiling,
  type Account,
  type Spending,
} from './reportBudget';
import { forgottenAt, priceOf } from './reportCost';

type Outcome = Parameters<Finish>[0];

function rateLimited(scope: 'device' | 'network', until: number, now: number): Refusal {
  const answer = { kind: 'rateLimited', retryInSeconds: secondsUntil(until, now), scope } as const;
  return { cause: `${scope}Limit`, answer };
}

/**
 * Folds a report into its area and counts it against its device and address range, or refuses it and counts
 * nothing.
 */
export function reportTransaction(
  store: Store,
  randomness: AreaRandomness,
  addressRange: AddressRange,
  { cellId, category, deviceHash }: ReportMessage,
  done: Finish,
): Transaction<Outcome> {
  const device = salted(store.secretSalt, deviceHash);
  const accounts = accountsOf(store.secretSalt, addressRange);
  const tileId = regionTileOfCell(cellId);
  const around = Object.values(cellsAround(cellId));

  const decide = (read: Read, now: number): Decision<Outcome> => {
    const times = read('devices', device);
    const deviceFreeAt = nextReportAt(times ?? NONE);
    if (deviceFreeAt > now) return { result: rateLimited('device', deviceFreeAt, now) };

    const previous = read('areas', cellId);
    const { usage, caps } = store;
    const isNewIn = {
      areas: !previous,
      devices: !times,
      networks: accounts.some(({ key }) => !read('networks', key)),
    };
    let ceiling = Infinity;
    for (const table of ['areas', 'devices', 'networks'] as const) {
      if (!isNewIn[table]) continue;
      if (usage[table] >= caps[table]) return { result: serverFull(table) };
      ceiling = Math.min(ceiling, spendingCeiling(usage[table], caps[table]));
    }

    const { area, minutes } = foldReport(previous, { cellId, category, receivedAt: now }, randomness);
    const neighbours = around.flatMap((key) => read('areas', key)?.area ?? []);
    const price = priceOf(previous, area, neighbours);
    const costFor = ({ leastCost }: Account): number => Math.max(leastCost, price.cost);
    const reserve = reserveFor(price, category);
    const spendingOf = (key: string): Spending => read('networks', key) ?? NONE;
    const rangeFreeAt = Math.max(
      ...accounts.map((account) =>
        affordableAt(spendingOf(account.key), costFor(account) + reserve, Math.min(account.budget, ceiling)),
      ),
    );
    if (rangeFreeAt > now) return { result: rateLimited('network', rangeFreeAt, now) };

    const revision = (previous?.revision ?? 0) + 1;
    const minute = Math.floor(now / MINUTE_MS);
    const own = accounts.at(-1);
    const paidIn = own && makesAreaCheap(spendingOf(own.key), price, now) ? minute : previous?.paidIn;
    const puts: Put[] = [
      {
        table: 'areas',
        key: cellId,
        value: { area, minutes, revision, paidIn },
        expiresAt: area.expiresAt,
        weight: 1,
        shelf: [tileId],
      },
      {
        table: 'devices',
        key: device,
        value: recentReportTimes(times ?? NONE, now).concat(now),
        expiresAt: now + HOUR_MS,
        weight: 1,
        shelf: NONE,
      },
      ...accounts.map((account): Put => {
        const { key } = account;
        const value = spend(spendingOf(key), costFor(account), minute);
        return { table: 'networks', key, value, expiresAt: forgottenAt(minute), weight: 1, shelf: NONE };
      }),
    ];
    return {
      result: { kind: 'reported', areaId: area.id },
      puts,
      news: { topic: tileId, content: { area, revision } },
    };
  };

  return {
    reads: [
      { table: 'areas', key: cellId },
      { table: 'devices', key: device },
      ...accounts.map(({ key }) => ({ table: 'networks', key }) as const),
    ],
    peeks: around.map((key) => ({ table: 'areas', key })),
    isUrgent: true,
    sender: addressRange[0],
    // A region tile's reports can wait to be stored together, since its subscribers get them in batches anyway.
    series: tileId,
    decide,
    done,
  };
}
