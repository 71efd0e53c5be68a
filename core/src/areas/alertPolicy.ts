// What the one standing notification holds, and when it sounds.
import type { StayFacts } from '../walker/motion';
import type { PrecisePosition } from '../walker/precisePosition';
import { toldAreas, underCurrentIds, withoutOldTold, withTold, type AlertMemory } from './alertMemory';
import { isNews, newsAmong, worstFirst, type ToldArea } from './alertNews';
import { afterSound, disturbsRest, nextVisit, restToStore, resumedRest, type Visit } from './alertRest';
import {
  areasWithin,
  dueAlerts,
  isInside,
  leaveMarginM,
  mostPressingFirst,
  recentAlerts,
  type AlertLog,
  type AlertRule,
  type Approach,
} from './approach';
import type { WarningArea } from './warningArea';

export interface Situation {
  readonly position: PrecisePosition | null;
  readonly courseDeg: number | null;
  readonly stay: StayFacts | null;
  /** One per cell. */
  readonly areas: readonly WarningArea[];
  /** Set while the app is between two checks of the server. An area that has ended since may have been renewed. */
  readonly uncheckedSince: number | null;
  /** What the user knows from their own reports. */
  readonly reported: readonly ToldArea[];
  readonly rule: AlertRule & { readonly soundsOnRise: boolean };
  /** A sound takes its level's channel. News on a muted one waits. */
  readonly audibleLevels: readonly number[];
  readonly now: number;
  readonly isTimeGuessed: boolean;
}

type Located = Situation & { readonly position: PrecisePosition; readonly stay: StayFacts };

export interface ShownArea {
  readonly area: WarningArea;
  /** Null while the position is lost. */
  readonly approach: Approach | null;
}

export interface AlertDecision {
  readonly memory: AlertMemory;
  /** Null until the first fix. */
  readonly visit: Visit | null;
  /** Most pressing first. */
  readonly shown: readonly ShownArea[];
  /** The areas that make it sound now, worst first. */
  readonly sounding: readonly WarningArea[];
  /** News that may not sound yet, worst first. It sounds once it may. */
  readonly waiting: readonly WarningArea[];
}

/** What the next decision needs of the last, beside the stored memory. */
export type LastDecision = Pick<AlertDecision, 'visit' | 'shown'>;
export const NO_DECISION: LastDecision = { visit: null, shown: [] };

const areasOf = (shown: readonly Pick<ShownArea, 'area'>[]): WarningArea[] => shown.map(({ area }) => area);
const idsOf = (areas: readonly WarningArea[]): string[] => areas.map(({ id }) => id).sort();
const idsOnShow = ({ shownIds }: AlertMemory, { shown }: LastDecision): Set<string> =>
  new Set([...shownIds, ...idsOf(areasOf(shown))]);

/** The areas that may show. One that is on show stays until the server has confirmed its end. */
function countingAreas(last: LastDecision, { areas, rule, uncheckedSince, now }: Situation): WarningArea[] {
  const live = areas.filter(({ level, expiresAt }) => level >= rule.minLevel && expiresAt > now);
  const mayBeRenewed = ({ cellId, expiresAt }: WarningArea): boolean =>
    expiresAt > (uncheckedSince ?? now) && expiresAt <= now && !live.some((area) => area.cellId === cellId);
  return live.concat(areasOf(last.shown).filter(mayBeRenewed));
}

/** A sound needs a due area in range, and news. After 20 minutes without a sound, all but own reports is news again. */
function soundingAreas(
  inRange: readonly Approach[],
  known: readonly ToldArea[],
  log: AlertLog,
  visit: Visit,
  situation: Located,
): WarningArea[] {
  const { stay, rule, audibleLevels, reported, now } = situation;
  const areas = areasOf(inRange);
  const isAnyDue = dueAlerts({ ...situation, areas, log }).length > 0;
  if (!isAnyDue && !rule.soundsOnRise) return [];

  const isResting = visit.isRest && !stay.isSettingOff;
  const audible = areas
    .filter(({ level, expiresAt }) => audibleLevels.includes(level) && expiresAt > now)
    .filter((area) => !isResting || disturbsRest(area, visit.heard));
  const news = newsAmong(audible, known);
  // A few steps within a rally are no reason to be told of it again.
  const isUnderWay = !visit.isRest || (stay.isSettingOff && !inRange.some(isInside));
  const isReminderDue = isAnyDue && isUnderWay && Object.keys(log).length === 0;
  return news.length === 0 && isReminderDue ? newsAmong(audible, reported) : news;
}

/** A rest's place is not stored. After a restart, the same areas in range are the sign that it goes on. */
function storedVisit(
  { rest, shownIds }: AlertMemory,
  inRange: readonly WarningArea[],
  { areas, stay }: Located,
): Visit | null {
  if (!rest) return null;
  const expected = areas.filter(({ id }) => shownIds.includes(id));
  return idsOf(expected).join() === idsOf(inRange).join() ? resumedRest(rest, stay) : null;
}

function decideAt(stored: AlertMemory, last: LastDecision, situation: Located): AlertDecision {
  const { position, stay, rule, reported, now } = situation;
  const near = areasWithin(position, situation.areas, rule.alertRadiusM + leaveMarginM(position));
  const memory = underCurrentIds(stored, areasOf(last.shown), areasOf(near), now);
  const shownIds = idsOnShow(memory, last);
  const shown = mostPressingFirst(
    near.filter(({ area, edgeM }) => edgeM < rule.alertRadiusM || shownIds.has(area.id)),
    situation.courseDeg,
  );

  const told = toldAreas(memory.told, situation.areas);
  const known = [...told, ...reported];
  // An area that only an own report keeps quiet is not stored: an id with no sound behind it would betray that report.
  const storable = areasOf(shown).filter(
    (area) => memory.shownIds.includes(area.id) || isNews(area, told) === isNews(area, known),
  );
  const visitBefore = last.visit ?? storedVisit(memory, storable, situation);
  const visitSoFar = nextVisit(visitBefore, stay, storable.length === 0, now);
  const sounding = soundingAreas(shown, known, memory.log, visitSoFar, situation);
  const visit = afterSound(visitSoFar, sounding);
  const after = withTold(memory, told, storable, sounding, now);
  return {
    memory: { ...after, shownIds: idsOf(storable), rest: restToStore(visit, stay) },
    visit,
    shown: shown.map((approach) => ({ area: approach.area, approach })),
    sounding,
    waiting: newsAmong(storable, [...known, ...toldAreas(after.told, storable)]),
  };
}

/** Without a position the notification stays, because taking it away would read as an all-clear. */
function decideUnlocated(
  memory: AlertMemory,
  last: LastDecision,
  areas: readonly WarningArea[],
): AlertDecision {
  const shownIds = idsOnShow(memory, last);
  const kept = areas.filter(({ id }) => shownIds.has(id)).sort(worstFirst);
  return {
    memory: { ...memory, shownIds: idsOf(kept).filter((id) => memory.shownIds.includes(id)) },
    visit: last.visit,
    shown: kept.map((area) => ({ area, approach: null })),
    sounding: [],
    waiting: [],
  };
}

export function decideAlert(stored: AlertMemory, last: LastDecision, situation: Situation): AlertDecision {
  const { position, stay, now, isTimeGuessed } = situation;
  const memory = withoutOldTold({ ...stored, log: recentAlerts(stored.log, now, isTimeGuessed) });
  const areas = countingAreas(last, situation);
  const decision =
    position && stay
      ? decideAt(memory, last, { ...situation, position, stay, areas })
      : decideUnlocated(memory, last, areas);
  return { ...decision, memory: withoutOldTold(decision.memory) };
}
