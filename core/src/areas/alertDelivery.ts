// When the one standing notification is written, and how.
import { hasElapsed, SECOND_MS } from '../time';
import type { AlertDecision, Situation } from './alertPolicy';
import { isInside, leaveMarginM } from './approach';

/** Distances and ages change all the time. They are rewritten this often at most. */
export const ALERT_REFRESH_MS = 10 * SECOND_MS;

/** `refresh` is silent too, and only rewrites a notification that the user has not swiped away. */
export type Delivery = 'sound' | 'silent' | 'refresh';

export interface AlertTold {
  /** What the user has been told. One more is news, and brings back even a notification that was swiped away. */
  readonly facts: ReadonlySet<string>;
  /** Its areas in order, and whether the walker is in each. A change of this is written at once. */
  readonly outline: string;
  readonly at: number;
}

function factsOf({ shown }: AlertDecision, { position }: Situation, before: AlertTold | null): Set<string> {
  const facts = shown.flatMap(({ area: { cellId, level, category }, approach }) => {
    const entered = `${cellId} entered`;
    const reachM = position && before?.facts.has(entered) ? leaveMarginM(position) : 0;
    return [`${cellId} ${level} ${category}`, ...(approach && approach.edgeM < reachM ? [entered] : [])];
  });
  return new Set(facts);
}

/** A null delivery leaves the notification as it is. */
export function nextDelivery(
  last: AlertTold | null,
  decision: AlertDecision,
  situation: Situation,
  phoneNow: number,
): { delivery: Delivery | null; told: AlertTold } {
  const facts = factsOf(decision, situation, last);
  const outline = decision.shown
    .map(({ area, approach }) => `${area.id} ${approach && isInside(approach)}`)
    .join();
  const told = { facts, outline, at: phoneNow };
  if (decision.sounding.length > 0) return { delivery: 'sound', told };
  if (!last || [...facts].some((fact) => !last.facts.has(fact))) return { delivery: 'silent', told };
  const isOutdated = outline !== last.outline || hasElapsed(ALERT_REFRESH_MS, last.at, phoneNow);
  return isOutdated ? { delivery: 'refresh', told } : { delivery: null, told: { ...last, facts } };
}
