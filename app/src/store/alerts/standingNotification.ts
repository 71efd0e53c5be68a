import { isInside, leaveMarginM, SECOND_MS, type AlertDecision, type Situation } from '@cwm/core';
import type { Delivery } from '../../services/types';
import { notify, showBanner, withdraw } from '../device/notifications';
import type { Runtime } from '../runtime';
import { hasElapsed } from '../timing';
import { alertNotificationOf } from './alertNotification';
import { selectCanNotify } from './selectors';

const ID = 'approach';
/** Distances and ages change all the time. They are rewritten this often at most. */
export const REFRESH_MS = 10 * SECOND_MS;

interface Posted {
  /** What the user has been told. One more is news, and brings back even a notification that was swiped away. */
  readonly facts: ReadonlySet<string>;
  /** Its areas in order, and whether the walker is in each. A change of this is written at once. */
  readonly outline: string;
  readonly at: number;
}

function factsOf({ shown }: AlertDecision, { position }: Situation, before: Posted | null): Set<string> {
  const facts = shown.flatMap(({ area: { cellId, level, category }, approach }) => {
    const entered = `${cellId} entered`;
    const reachM = position && before?.facts.has(entered) ? leaveMarginM(position) : 0;
    return [`${cellId} ${level} ${category}`, ...(approach && approach.edgeM < reachM ? [entered] : [])];
  });
  return new Set(facts);
}

function deliveryOf({ sounding }: AlertDecision, next: Posted, last: Posted | null): Delivery | null {
  if (sounding.length > 0) return 'sound';
  if (!last || [...next.facts].some((fact) => !last.facts.has(fact))) return 'silent';
  return next.outline !== last.outline || hasElapsed(REFRESH_MS, last.at, next.at) ? 'refresh' : null;
}

/** Gives a function that makes the one notification say what was decided. It resolves with false when that failed. */
export function standingNotification(
  runtime: Runtime,
): (decision: AlertDecision, situation: Situation) => Promise<boolean> {
  let posted: Posted | null = null;
  let postedText = '';
  // An earlier process may have left one.
  let mayBeOnShow = true;

  return async (decision, situation) => {
    const { shown } = decision;
    if (shown.length === 0) {
      if (mayBeOnShow || posted) withdraw(runtime, ID);
      mayBeOnShow = false;
      posted = null;
      return true;
    }
    const facts = factsOf(decision, situation, posted);
    const outline = shown.map(({ area, approach }) => `${area.id} ${approach && isInside(approach)}`).join();
    const next = { facts, outline, at: runtime.services.system.now() };
    const delivery = deliveryOf(decision, next, posted);
    posted = delivery ? next : posted && { ...posted, facts };
    const words = delivery && alertNotificationOf(shown, situation);
    if (!words || (delivery === 'refresh' && words.title + words.body === postedText)) return true;
    postedText = words.title + words.body;

    const notification = { ...words, id: ID, delivery };
    // It cannot be rewritten on a channel that is switched off, and must not go on saying what it did.
    if (!selectCanNotify(runtime.getState(), [words.channel])) {
      if (mayBeOnShow) withdraw(runtime, ID);
      mayBeOnShow = false;
      showBanner(runtime, notification);
      return true;
    }
    mayBeOnShow = true;
    const isShown = await notify(runtime, notification);
    if (!isShown) posted = null;
    return isShown;
  };
}
