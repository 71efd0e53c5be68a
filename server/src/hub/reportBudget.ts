import { AREA_LIFETIME_MS, MINUTE_MS, type WarningArea } from '@cwm/core';
import type { Tables } from '../store/store';
import { LOOPBACK, type Network } from './network';

export type Spending = Tables['networks'];

/** What it costs to open an area. Costs are whole numbers, so that sums are exact. */
const FULL_COST = 1800;
/** Lets 500 people report five cells, while a /48 cannot invent enough devices to fill their table. */
const LEAST_COST = FULL_COST / 150;
/** What an IPv4 address or a /56 may spend within an area's lifetime. */
const BUDGET = 30 * FULL_COST;
const BUDGETS_IN_A_48 = 10;

export interface Account {
  /** The salted prefix. */
  readonly key: string;
  readonly budget: number;
}

/** The budgets that a report is paid from. A /64 needs none of its own, since its /56 has no more than one address. */
export function accountsOf(network: Network): Account[] {
  if (network === LOOPBACK) return [];
  return network.slice(0, 2).map((key, at) => ({
    key,
    budget: at === 0 && network.length > 1 ? BUDGETS_IN_A_48 * BUDGET : BUDGET,
  }));
}

/** A report costs as much as it changes. `before` is the cell's area until now, if it had one. */
export function costOf(before: WarningArea | undefined, after: WarningArea): number {
  if (before?.id !== after.id || after.level > before.level) return FULL_COST;
  const addedLife = (after.expiresAt - before.expiresAt) / AREA_LIFETIME_MS;
  // While an area has few reports, one more can change what it says.
  const sway = 1 / before.reportCount ** 2;
  return Math.max(LEAST_COST, Math.ceil(FULL_COST * Math.max(addedLife, sway)));
}

/** Only the minute is kept, so that no time ties a network to an area. */
export function forgottenAt(minute: number): number {
  return (minute + 1) * MINUTE_MS + AREA_LIFETIME_MS;
}

/** When the cost fits the budget. A network that has spent nothing may always report. */
export function affordableAt(spending: Spending, cost: number, budget: number): number {
  let total = cost;
  const tooMuch = spending.findLast(([, spent]) => (total += spent) > budget);
  return tooMuch ? forgottenAt(tooMuch[0]) : -Infinity;
}

export function spend(spending: Spending, cost: number, minute: number): Spending {
  const others = spending.filter(([past]) => past !== minute && forgottenAt(past) > minute * MINUTE_MS);
  const spent = spending.find(([past]) => past === minute)?.[1] ?? 0;
  return others.concat([[minute, spent + cost]]);
}

/** Budgets shrink as the second half of a table fills, which keeps its last places for those who used least. */
export function shareOfBudget(used: number, cap: number): number {
  return Math.min(1, 2 * (1 - used / cap));
}
