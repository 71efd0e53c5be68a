import { asSteadyTime, DAY_MS, HOUR_MS, plusMs, SECOND_MS, type SteadyTime } from '../time';
import { isOldStreetTile } from './keeping';
import type { StreetMoment } from './signals';

interface Refusal {
  readonly count: number;
  readonly askAgainAt: SteadyTime;
}

/** The street tiles to ask for, by name. A tile stays in its list until it has been answered. */
export interface Queue {
  /** All that the plan names, in its order. */
  readonly wanted: readonly string[];
  readonly missing: readonly string[];
  /** Old tiles, and refused ones whose time has come. They go after the missing ones. */
  readonly again: readonly string[];
  readonly refusals: ReadonlyMap<string, Refusal>;
  /** When the next refused tile is due. */
  readonly refillAt: SteadyTime;
}

const NEVER = asSteadyTime(Infinity);

const earlierOf = (a: SteadyTime, b: SteadyTime): SteadyTime => (a < b ? a : b);

export const EMPTY_QUEUE: Queue = {
  wanted: [],
  missing: [],
  again: [],
  refusals: new Map(),
  refillAt: NEVER,
};

/** Works the lists out anew, from what the copy holds. */
export function refilled(queue: Queue, { kept, phoneNow, steadyNow }: StreetMoment): Queue {
  const refusals = new Map(
    [...queue.refusals].filter(([, { askAgainAt }]) => steadyNow < plusMs(askAgainAt, DAY_MS)),
  );
  const missing: string[] = [];
  const again: string[] = [];
  let refillAt = NEVER;
  for (const name of queue.wanted) {
    const [tile, refusal] = [kept.get(name), refusals.get(name)];
    if (tile && !isOldStreetTile(tile, phoneNow)) continue;
    if (refusal && steadyNow < refusal.askAgainAt) refillAt = earlierOf(refillAt, refusal.askAgainAt);
    else (tile || refusal ? again : missing).push(name);
  }
  return { wanted: queue.wanted, missing, again, refusals, refillAt };
}

export function without(queue: Queue, name: string): Queue {
  const isOther = (other: string): boolean => other !== name;
  return { ...queue, missing: queue.missing.filter(isOther), again: queue.again.filter(isOther) };
}

/** No refusal is final: an overloaded host answers 404 for tiles that it has. */
export function withRefusal(queue: Queue, name: string, steadyNow: SteadyTime): Queue {
  const before = queue.refusals.get(name)?.count ?? 0;
  const askAgainAt = plusMs(steadyNow, Math.min(HOUR_MS, 10 * SECOND_MS * 4 ** before));
  return {
    ...without(queue, name),
    refusals: new Map(queue.refusals).set(name, { count: before + 1, askAgainAt }),
    refillAt: earlierOf(queue.refillAt, askAgainAt),
  };
}

export function withRefusalsDue(queue: Queue, steadyNow: SteadyTime): Queue {
  const due = [...queue.refusals].map(
    ([name, { count }]) => [name, { count, askAgainAt: steadyNow }] as const,
  );
  return { ...queue, refusals: new Map(due) };
}

export function isQueued({ missing, again }: Queue, name: string): boolean {
  return missing.includes(name) || again.includes(name);
}

export function movedToBack(queue: Queue, name: string): Queue {
  if (!isQueued(queue, name)) return queue;
  const rest = without(queue, name);
  return { ...rest, again: [...rest.again, name] };
}

export function firstOf({ missing, again }: Queue, count: number): string[] {
  return [...missing.slice(0, count), ...again.slice(0, count)].slice(0, count);
}
