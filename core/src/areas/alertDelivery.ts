// When the one standing notification is written, how, and which area it is about.
import { hasElapsed, MINUTE_MS, SECOND_MS, type SteadyTime } from '../time';
import { worstFirst } from './alertNews';
import type { AlertDecision, ShownArea, Situation } from './alertPolicy';
import { isInside, leaveMarginM } from './approach';
import { categoriesOf, hasFight, heaviestCategoryOf, LEVELS, type WarningArea } from './warningArea';

/** Distances and ages change all the time. They are rewritten this often at most. */
export const ALERT_REFRESH_MS = 10 * SECOND_MS;
/** News keeps the title long enough for the phone to be taken out and read. */
const HEADLINE_MS = 2 * MINUTE_MS;

/** `refresh` is silent too, and only rewrites a notification that the user has not swiped away. */
export type Delivery = 'sound' | 'silent' | 'refresh';

interface Headline {
  readonly areaId: string;
  /** By the server's clock. */
  readonly since: number;
}

/** What the notification was last written with. */
export interface PostedAlert {
  /** A new entry here posts the notification again, even if it was swiped away. */
  readonly repostReasons: ReadonlySet<string>;
  /** Its areas in order, and whether the walker is in each. A change of this is written at once. */
  readonly contentKey: string;
  readonly headline: Headline | null;
  readonly at: SteadyTime;
}

/** What is worth a look though it makes no sound: news that has to wait, and being inside something worse. */
function repostReasonsOf(
  { shown, waiting }: AlertDecision,
  { position }: Situation,
  last: PostedAlert | null,
): { reason: string; area: WarningArea }[] {
  const news = waiting.map((area) => ({
    reason: `${area.cellId} ${area.level} ${heaviestCategoryOf(area)}`,
    area,
  }));
  const entered = shown.flatMap(({ area, approach }) =>
    [...LEVELS.filter((level) => level <= area.level), ...(hasFight(area) ? ['fight'] : [])]
      .map((what) => ({ reason: `inside ${what}`, area }))
      .filter(
        ({ reason }) =>
          position &&
          approach &&
          approach.edgeM < (last?.repostReasons.has(reason) ? leaveMarginM(position) : 0),
      ),
  );
  return [...news, ...entered];
}

/** From the AlertLog, so that it holds after a restart too. */
function lastSounded({ shown, memory: { log } }: AlertDecision): Headline | null {
  const [newest] = shown
    .map(({ area }) => ({ area, since: log[area.id] ?? 0 }))
    .sort((a, b) => b.since - a.since || worstFirst(a.area, b.area));
  return newest && newest.area.id in log ? { areaId: newest.area.id, since: newest.since } : null;
}

/** A sound always takes the title. Silent news takes it unless the present title is about something worse. */
function nextHeadline(
  last: PostedAlert | null,
  decision: AlertDecision,
  newReasonArea: WarningArea | undefined,
  now: number,
): Headline | null {
  const [sounding] = decision.sounding;
  if (sounding) return { areaId: sounding.id, since: now };
  const before = last ? last.headline : lastSounded(decision);
  const held = decision.shown.find(
    ({ area }) => area.id === before?.areaId && !hasElapsed(HEADLINE_MS, before.since, now),
  );
  if (newReasonArea && (!held || worstFirst(newReasonArea, held.area) <= 0))
    return { areaId: newReasonArea.id, since: now };
  return held ? before : null;
}

export interface NextDelivery {
  /** Null leaves the notification as it is. */
  readonly delivery: Delivery | null;
  /** The news that the title, colour and tap belong to. Null when there is none. */
  readonly news: ShownArea | null;
  readonly posted: PostedAlert;
}

export function nextDelivery(
  last: PostedAlert | null,
  decision: AlertDecision,
  situation: Situation,
  steadyNow: SteadyTime,
): NextDelivery {
  const { shown, sounding, waiting } = decision;
  const noted = repostReasonsOf(decision, situation, last);
  const [newReasonArea] = noted
    .flatMap(({ reason, area }) => (last?.repostReasons.has(reason) ? [] : area))
    .sort(worstFirst);
  const headline = nextHeadline(last, decision, newReasonArea, situation.now);
  // Nothing has called the user to a fight that could not sound, so it keeps the title.
  const newsId = headline?.areaId ?? waiting.find(hasFight)?.id;
  const news = shown.find(({ area }) => area.id === newsId) ?? null;

  const repostReasons = new Set(noted.map(({ reason }) => reason));
  const lines = shown.map(({ area, approach }) => [
    area.id,
    area.level,
    area.category,
    categoriesOf(area),
    approach && isInside(approach),
  ]);
  const posted = { repostReasons, contentKey: [newsId, lines].join(), headline, at: steadyNow };
  if (sounding.length > 0) return { delivery: 'sound', news, posted };
  if (!last || newReasonArea) return { delivery: 'silent', news, posted };
  const isOutdated =
    posted.contentKey !== last.contentKey || hasElapsed(ALERT_REFRESH_MS, last.at, steadyNow);
  return isOutdated
    ? { delivery: 'refresh', news, posted }
    : { delivery: null, news, posted: { ...posted, at: last.at } };
}
