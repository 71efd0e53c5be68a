import { MINUTE_MS, type Category } from '@cwm/core';
import type { Tables } from '../store/store';
import { LOOPBACK, salted, type Network } from './network';
import { forgottenAt, FULL_COST, type Price } from './reportCost';

export type Spending = Tables['networks'];

/** What an IPv4 address or a /56 may spend within an area's lifetime. */
const BUDGET = 30 * FULL_COST;
const BUDGET_OF_A_48 = 10 * BUDGET;
/** Lets 500 people report five cells, and bounds how many devices a network can invent. */
const LEAST_COST = FULL_COST / 150;
/** Holds the devices that a /48 can invent in an hour to under half of their table, where no budget shrinks yet. */
const LEAST_COST_FOR_A_48 = 2 * LEAST_COST;
const BUSY_ABOVE = 4 * FULL_COST;
const KEPT_FOR_NEWS = 3 * FULL_COST;

export interface Account {
  /** The prefix, salted once more, or the start of it would tie the account to the network's held messages. */
  readonly key: string;
  readonly budget: number;
  /** What it pays for a report at the least. */
  readonly leastCost: number;
}

/** The budgets that a report is paid from. A /64 needs none of its own, since its /56 has no more than one address. */
export function accountsOf(salt: string, network: Network): Account[] {
  if (network === LOOPBACK) return [];
  return network.slice(0, 2).map((prefix, at) => {
    const key = salted(salt, prefix);
    const isA48 = at === 0 && network.length > 1;
    return isA48
      ? { key, budget: BUDGET_OF_A_48, leastCost: LEAST_COST_FOR_A_48 }
      : { key, budget: BUDGET, leastCost: LEAST_COST };
  });
}

/** The end of a budget that this report may not use, so that a long march cannot shut out a fight or a new place. */
export function keptFrom({ isBesideArea }: Price, category: Category): number {
  return isBesideArea && category !== 'fight' ? KEPT_FOR_NEWS : 0;
}

/** Whether this report makes the next ones cheap. An ordinary one must not, or a vandal could ride on it. */
export function paysForOthers(spending: Spending, { isWhole }: Price, now: number): boolean {
  return isWhole && affordableAt(spending, 0, BUSY_ABOVE) > now;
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

/**
 * The most that a network may have spent and still add to a table. It falls as the table's second half fills, and
 * is the same for all. So it stops whoever is filling the table long before it reaches an ordinary budget.
 */
export function spendingCeiling(used: number, cap: number): number {
  return 2 * (1 - used / cap) * BUDGET_OF_A_48;
}
