import { MINUTE_MS, type Category } from '@cwm/core';
import type { Tables } from '../store/store';
import { LOOPBACK, salted, type AddressRange } from './addressRange';
import { forgottenAt, FULL_COST, type Price } from './reportCost';

export type Spending = Tables['networks'];

/** What an IPv4 address or a /56 may spend within an area's lifetime. */
const BUDGET = 30 * FULL_COST;
const BUDGET_OF_A_48 = 10 * BUDGET;
/** Lets 500 people report five cells, and bounds how many devices an address range can invent. */
const LEAST_COST = FULL_COST / 150;
/** Holds the devices that a /48 can invent in an hour to under half of their table, where no budget shrinks yet. */
const LEAST_COST_FOR_A_48 = 2 * LEAST_COST;
/** A sender that has spent more than this is busy, as the address of a crowd is. */
const BUSY_ABOVE = 4 * FULL_COST;
/** The last part of a budget, which only a fight or a report with no area beside it may use. */
const RESERVE = 3 * FULL_COST;

export interface Account {
  /** The prefix's hash, hashed again. Held messages are filed by the start of the first, which must not match. */
  readonly key: string;
  readonly budget: number;
  /** What it pays for a report at the least. */
  readonly leastCost: number;
}

/** The budgets that a report is paid from. A /64 needs none, since its whole /56 has the budget of one IPv4 address. */
export function accountsOf(salt: string, addressRange: AddressRange): Account[] {
  if (addressRange === LOOPBACK) return [];
  return addressRange.slice(0, 2).map((prefix, at) => {
    const key = salted(salt, prefix);
    const isA48 = at === 0 && addressRange.length > 1;
    return isA48
      ? { key, budget: BUDGET_OF_A_48, leastCost: LEAST_COST_FOR_A_48 }
      : { key, budget: BUDGET, leastCost: LEAST_COST };
  });
}

/** How much of a budget this report must leave unspent, so that a long march cannot shut out a fight or a new place. */
export function reserveFor({ isBesideArea }: Price, category: Category): number {
  return isBesideArea && category !== 'fight' ? RESERVE : 0;
}

/**
 * Whether this report makes further ones in its area cheap, for everyone. Only a busy sender's does, or a vandal
 * could relabel every honest area for next to nothing.
 */
export function makesAreaCheap(spending: Spending, { isForWholeArea }: Price, now: number): boolean {
  return isForWholeArea && affordableAt(spending, 0, BUSY_ABOVE) > now;
}

/** The time from which the cost fits the budget. An address range that has spent nothing may always report. */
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
 * The most that an address range may have spent and still add to a table. It falls as the table's second half
 * fills, and is the same for all. So it stops whoever is filling the table long before it reaches an ordinary
 * budget.
 */
export function spendingCeiling(used: number, cap: number): number {
  return 2 * (1 - used / cap) * BUDGET_OF_A_48;
}
