// What the one standing notification holds, and when it sounds.
import type { StayFacts } from '../walker/motion';
import type { PrecisePosition } from '../walker/precisePosition';
import { toldAreas, withTwinIdsReplaced, withoutOldTold, withTold, type AlertMemory } from './alertMemory';
import { newsAmong, toldOf, worstFirst, type ToldArea } from './alertNews';
import {
  afterSound,
  disturbsRest,
  nextStayAlerts,
  restToStore,
  resumedRest,
  withNothingSounded,
  type StayAlerts,
} from './alertRest';
import {
  areasWithin,
  dueAlerts,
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
  readonly toldByOwnReports: readonly ToldArea[];
  /** The AlertLog's rows that made no sound, because the user knew from their own report. */
  readonly mutedIds: readonly string[];
  /** With `soundsOnRise`, news may sound within an area's 20 minutes. */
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
  /** For secure storage. */
  readonly mutedIds: readonly string[];
  /**
   * Null until the first fix. `user` decides what sounds. `bystander` is someone at the same place who has not
   * reported, and is the one that is stored.
   */
  readonly stayAlerts: Readonly<Record<'user' | 'bystander', StayAlerts>> | null;
  /** Most pressing first. */
  readonly shown: readonly ShownArea[];
  /** The areas that make it sound now, worst first. */
  readonly sounding: readonly WarningArea[];
  /** News that may not sound yet, worst first. It sounds once it may. */
  readonly waiting: readonly WarningArea[];
}

/** What the next decision needs of the last, beside the stored memory. */
export type LastDecision = Pick<AlertDecision, 'stayAlerts' | 'shown'>;
export const NO_DECISION: LastDecision = { stayAlerts: null, shown: [] };

const areasOf = (shown: readonly Pick<ShownArea, 'area'>[]): WarningArea[] => shown.map(({ area }) => area);
const idsOf = (areas: readonly WarningArea[]): string[] => areas.map(({ id }) => id).sort();

/** The areas that may show. One that is on show stays until the server has confirmed its end. */
function showableAreas(last: LastDecision, { areas, rule, uncheckedSince, now }: Situation): WarningArea[] {
  const live = areas.filter(({ level, expiresAt }) => level >= rule.minLevel && expiresAt > now);
  const mayBeRenewed = ({ cellId, expiresAt }: WarningArea): boolean =>
    expiresAt > (uncheckedSince ?? now) && expiresAt <= now && !live.some((area) => area.cellId === cellId);
  return live.concat(areasOf(last.shown).filter(mayBeRenewed));
}

/** A sound needs a due area in range, and news. After 20 minutes without a sound, all but own reports is news again. */
function soundingAreas(
  areas: readonly WarningArea[],
  known: readonly ToldArea[],
  log: AlertLog,
  stayAlerts: StayAlerts,
  situation: Located,
): WarningArea[] {
  const { stay, rule, audibleLevels, toldByOwnReports, now } = situation;
  const isAnyDue = dueAlerts({ ...situation, areas, log }).length > 0;
  if (!isAnyDue && !rule.soundsOnRise) return [];

  const isResting = stayAlerts.isRest && !stay.isSettingOff;
  const audible = areas
    .filter(({ level, expiresAt }) => audibleLevels.includes(level) && expiresAt > now)
    .filter((area) => !isResting || disturbsRest(area, stayAlerts.soundedSoFar));
  const news = newsAmong(audible, known);
  const isReminderDue = isAnyDue && !isResting && Object.keys(log).length === 0;
  if (news.length > 0 || !isReminderDue) return news;
  // On setting off from a rest, the areas that the user rested in are left out of the reminder.
  const restedIn = stayAlerts.isRest ? areasOf(areasWithin(stay.centre, areas, 0)) : [];
  return newsAmong(audible, [
    ...toldByOwnReports,
    ...restedIn.map((area) => ({ area, ...toldOf(area, 'sounded') })),
  ]);
}

/** A rest's place is not stored. After a restart, the same areas in range are the sign that it goes on. */
function restAfterRestart(
  { rest, shownIds }: AlertMemory,
  inRange: readonly WarningArea[],
  { areas, stay }: Located,
): StayAlerts | null {
  if (!rest) return null;
  const expected = areas.filter(({ id }) => shownIds.includes(id));
  return idsOf(expected).join() === idsOf(inRange).join()
    ? resumedRest(rest, stay, inRange.length === 0)
    : null;
}

function decideAt(memory: AlertMemory, last: LastDecision, situation: Located): AlertDecision {
  const { position, stay, rule, toldByOwnReports, mutedIds, now } = situation;
  const near = areasWithin(position, situation.areas, rule.alertRadiusM + leaveMarginM(position));
  const shown = mostPressingFirst(
    near.filter(({ area, edgeM }) => edgeM < rule.alertRadiusM || memory.shownIds.includes(area.id)),
    situation.courseDeg,
  );
  const inRange = areasOf(shown);
  const isClear = inRange.length === 0;
  const resumed = last.stayAlerts ? null : restAfterRestart(memory, inRange, situation);
  // A stored rest counts sounds that an own report muted, and those must not silence a later fight.
  const resumedForUser = resumed && toldByOwnReports.length > 0 ? withNothingSounded(resumed) : resumed;
  const user = nextStayAlerts(last.stayAlerts?.user ?? resumedForUser, stay, isClear, now);
  const bystander = nextStayAlerts(last.stayAlerts?.bystander ?? resumed, stay, isClear, now);

  const toldByAlerts = toldAreas(memory.told, situation.areas);
  const toldOrReported = [
    ...toldByAlerts.filter(({ area }) => !mutedIds.includes(area.id)),
    ...toldByOwnReports,
  ];
  const soundedLog = Object.fromEntries(Object.entries(memory.log).filter(([id]) => !mutedIds.includes(id)));
  const sounding = soundingAreas(inRange, toldOrReported, soundedLog, user, situation);
  // What would sound for a bystander is stored as if it had. A missing row would show who made the report.
  const muted = soundingAreas(inRange, toldByAlerts, memory.log, bystander, {
    ...situation,
    toldByOwnReports: [],
  }).filter((area) => !sounding.includes(area));
  const logged = [...sounding, ...muted];
  const stayAlerts = { user: afterSound(user, sounding), bystander: afterSound(bystander, logged) };
  const after = withTold(memory, toldByAlerts, inRange, logged, now);
  return {
    memory: { ...after, shownIds: idsOf(inRange), rest: restToStore(stayAlerts.bystander, stay) },
    mutedIds: Object.keys(after.log).filter((id) => !(id in soundedLog) && !idsOf(sounding).includes(id)),
    stayAlerts,
    shown: shown.map((approach) => ({ area: approach.area, approach })),
    sounding,
    waiting: newsAmong(inRange, [...toldOrReported, ...toldAreas(after.told, inRange)]),
  };
}

/** Without a position the notification stays, because taking it away would read as an all-clear. */
function decideUnlocated(
  memory: AlertMemory,
  { stayAlerts }: LastDecision,
  { areas, mutedIds }: Situation,
): AlertDecision {
  const kept = areas.filter(({ id }) => memory.shownIds.includes(id)).sort(worstFirst);
  return {
    memory: { ...memory, shownIds: idsOf(kept) },
    mutedIds,
    stayAlerts,
    shown: kept.map((area) => ({ area, approach: null })),
    sounding: [],
    waiting: [],
  };
}

export function decideAlert(stored: AlertMemory, last: LastDecision, situation: Situation): AlertDecision {
  const { position, stay, now, isTimeGuessed } = situation;
  const areas = showableAreas(last, situation);
  const recent = withoutOldTold({ ...stored, log: recentAlerts(stored.log, now, isTimeGuessed) });
  const memory = withTwinIdsReplaced(recent, areasOf(last.shown), areas, now);
  const decision =
    position && stay
      ? decideAt(memory, last, { ...situation, position, stay, areas })
      : decideUnlocated(memory, last, { ...situation, areas });
  return { ...decision, memory: withoutOldTold(decision.memory) };
}
