// What the one standing notification holds, and when it sounds.
import { HOUR_MS } from '../time';
import type { PrecisePosition } from '../walker/precisePosition';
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
import { isOwnWarning, type OwnReport } from './ownReports';
import type { Level, WarningArea } from './warningArea';

/** What has to outlive the app's process. */
export interface AlertMemory {
  /** Only alerts that sounded are logged, so one that a rest kept silent is still due afterwards. */
  readonly log: AlertLog;
  /** The level that each logged area had then. */
  readonly levels: Readonly<Record<string, Level>>;
  /** The areas in the notification. */
  readonly shownIds: readonly string[];
}

/** What has sounded since the walker came to rest. */
export interface Rest {
  readonly soundedLevel: number;
  readonly lastInRangeAt: number;
}

export interface Situation {
  readonly position: PrecisePosition | null;
  readonly courseDeg: number | null;
  readonly isResting: boolean;
  /** One per cell. */
  readonly areas: readonly WarningArea[];
  readonly ownReports: readonly OwnReport[];
  readonly rule: AlertRule & { readonly soundsOnRise: boolean };
  /** The notification takes its highest level's channel. On a muted one, alerts stay due. */
  readonly audibleLevels: readonly number[];
  readonly now: number;
  readonly isTimeGuessed: boolean;
}

export interface AlertDecision {
  readonly memory: AlertMemory;
  readonly rest: Rest | null;
  /** Most pressing first. Without a position, those that were shown when it was lost, with no approach. */
  readonly shown: readonly { readonly area: WarningArea; readonly approach: Approach | null }[];
  /** The areas that make it sound now. */
  readonly sounding: readonly WarningArea[];
}

function remember(
  { levels }: AlertMemory,
  log: AlertLog,
  shown: readonly WarningArea[],
  sounding: readonly WarningArea[],
  now: number,
): AlertMemory {
  return {
    log: { ...log, ...Object.fromEntries(sounding.map(({ id }) => [id, now])) },
    levels: Object.fromEntries([
      ...Object.entries(levels).filter(([id]) => id in log),
      ...sounding.map(({ id, level }) => [id, level] as const),
    ]),
    shownIds: shown.map(({ id }) => id).sort(),
  };
}

export function decideAlert(
  memory: AlertMemory,
  restBefore: Rest | null,
  situation: Situation,
): AlertDecision {
  const { position, rule, ownReports, now } = situation;
  const log = recentAlerts(memory.log, now, situation.isTimeGuessed);
  const counts = (area: WarningArea): boolean => area.level >= rule.minLevel && area.expiresAt > now;
  const wasShown = ({ id }: WarningArea): boolean => memory.shownIds.includes(id);

  // Taking the notification away would read as an all-clear.
  if (!position) {
    const kept = situation.areas
      .filter((area) => wasShown(area) && counts(area))
      .sort((a, b) => b.level - a.level);
    const shown = kept.map((area) => ({ area, approach: null }));
    return { memory: remember(memory, log, kept, [], now), rest: restBefore, shown, sounding: [] };
  }

  const isNews = (area: WarningArea): boolean => !isOwnWarning(area, ownReports);
  const inRange = areasWithin(position, situation.areas, rule.alertRadiusM + leaveMarginM(position)).filter(
    ({ area, edgeM }) => counts(area) && (wasShown(area) || (edgeM < rule.alertRadiusM && isNews(area))),
  );
  const areas = inRange.map(({ area }) => area);
  const due = dueAlerts({ ...situation, position, areas, log }).map(({ area }) => area);
  const hasRisen = ({ id, level }: WarningArea): boolean => level > (memory.levels[id] ?? level);
  const raised = areas.filter(
    (area) => isNews(area) && (due.includes(area) || (rule.soundsOnRise && hasRisen(area))),
  );

  const rest =
    situation.isResting && restBefore && now - restBefore.lastInRangeAt < HOUR_MS ? restBefore : null;
  const soundedLevel = rest?.soundedLevel ?? 0;
  const isAudible = situation.audibleLevels.includes(Math.max(...areas.map(({ level }) => level)));
  const sounding = isAudible && raised.some(({ level }) => level > soundedLevel) ? raised : [];
  const restAfter = {
    soundedLevel: Math.max(soundedLevel, ...sounding.map(({ level }) => level)),
    lastInRangeAt: rest && areas.length === 0 ? rest.lastInRangeAt : now,
  };
  return {
    memory: remember(memory, log, areas, sounding, now),
    rest: situation.isResting ? restAfter : null,
    shown: mostPressingFirst(inRange, situation.courseDeg).map((approach) => ({
      area: approach.area,
      approach,
    })),
    sounding,
  };
}

/** After a server restart a cell can hold two areas. They are one warning, so what is known of one holds for both. */
export function sharedAmongTwins(memory: AlertMemory, areas: readonly WarningArea[]): AlertMemory {
  const log = { ...memory.log };
  const levels = { ...memory.levels };
  const shownIds = new Set(memory.shownIds);
  for (const { id, cellId, level } of areas.filter((area) => area.id in memory.log)) {
    for (const twin of areas.filter((area) => area.cellId === cellId)) {
      log[twin.id] = Math.max(log[twin.id] ?? 0, log[id] ?? 0);
      levels[twin.id] ??= levels[id] ?? level;
      if (shownIds.has(id)) shownIds.add(twin.id);
    }
  }
  return { log, levels, shownIds: [...shownIds] };
}
