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
const BUSY_ABOVE = 4 * FULL_COST;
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

/**
 * A report costs in full, unless it changes little in an area that a busy network has paid for lately. So a crowd
 * pays once for each of its few areas, and a vandal for each of many, with no record of who reported where.
 */
export function costOf(before: Tables['areas'] | undefined, after: WarningArea): number {
  const isPaidFor = before?.paidIn !== undefined && after.updatedAt < forgottenAt(before.paidIn);
  if (!isPaidFor || before.area.id !== after.id || after.level > before.area.level) return FULL_COST;
  const addedLife = (after.expiresAt - before.area.expiresAt) / AREA_LIFETIME_MS;
  return Math.max(LEAST_COST, Math.ceil(FULL_COST * addedLife));
}

/** Whether this report makes the next ones cheap. An ordinary one must not, or a vandal could ride on it. */
export function paysForOthers(spending: Spending, cost: number, now: number): boolean {
  return cost === FULL_COST && affordableAt(spending, 0, BUSY_ABOVE) > now;
}

/** Only the minute is kept, since an exact time would tie a network to an area. */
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
