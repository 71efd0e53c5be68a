import { bearingDeg, distanceM, METRES_PER_DEGREE, sideOf, type LatLng } from '../geo/distance';
import { DAY_MS, MINUTE_MS } from '../time';
import { areaCentre, hasFight, type Level, type WarningArea } from './warningArea';

export const ALERT_REPEAT_MS = 20 * MINUTE_MS;
export const NEARBY_M = 2000;
export const ALERT_RADIUS_M = { min: 100, max: 500, default: 200 } as const;

export interface Approach {
  readonly area: WarningArea;
  /** To the area's edge; negative inside it. */
  readonly edgeM: number;
  /** Of the area's centre. */
  readonly bearingDeg: number;
}

export interface AlertRule {
  readonly alertRadiusM: number;
  readonly minLevel: Level;
}

/** When each area, by id, last sounded. */
export type AlertLog = Readonly<Record<string, number>>;

export function approachTo(position: LatLng, area: WarningArea): Approach {
  const centre = areaCentre(area);
  return {
    area,
    edgeM: distanceM(position, centre) - area.radiusM,
    bearingDeg: bearingDeg(position, centre),
  };
}

/** The areas whose edge is closer than `marginM`. A margin of 0 gives those that hold the position. */
export function areasWithin(position: LatLng, areas: readonly WarningArea[], marginM: number): Approach[] {
  const approaches: Approach[] = [];
  for (const area of areas) {
    const reachM = area.radiusM + marginM;
    // Latitude alone rules out most areas without any trigonometry.
    if (Math.abs(area.centerLat - position.lat) * METRES_PER_DEGREE >= reachM) continue;
    if (distanceM(position, areaCentre(area)) < reachM) approaches.push(approachTo(position, area));
  }
  return approaches;
}

/** What was entered is left only this far beyond its edge, so that a noisy fix on the edge changes nothing. */
export const leaveMarginM = ({ accuracyM }: { readonly accuracyM: number }): number => 50 + accuracyM;

export function byUrgency(a: Approach, b: Approach): number {
  return (
    b.area.level - a.area.level || Number(hasFight(b.area)) - Number(hasFight(a.area)) || a.edgeM - b.edgeM
  );
}

export function isInside(approach: Approach): boolean {
  return approach.edgeM < 0;
}

export function isClose(approach: Approach): boolean {
  return approach.edgeM < ALERT_RADIUS_M.max;
}

/**
 * Areas that hold the walker come first. Those within the usual alert radius follow, then other close ones,
 * each group by urgency, and then the rest by distance. What a moving walker has behind them yields to
 * every area that is about as near.
 */
export function mostPressingFirst(approaches: readonly Approach[], courseDeg: number | null): Approach[] {
  const groupOf = (approach: Approach): number => {
    if (isInside(approach)) return 0;
    const isBehind = courseDeg !== null && sideOf(approach.bearingDeg, courseDeg) === 'behind';
    if (!isClose(approach)) return isBehind ? 6 : 5;
    return (approach.edgeM < ALERT_RADIUS_M.default ? 1 : 2) + (isBehind ? 2 : 0);
  };
  return [...approaches].sort(
    (a, b) => groupOf(a) - groupOf(b) || (isClose(a) ? byUrgency(a, b) : a.edgeM - b.edgeM),
  );
}

export function nearbyAreas(
  position: LatLng,
  areas: readonly WarningArea[],
  courseDeg: number | null = null,
): Approach[] {
  return mostPressingFirst(areasWithin(position, areas, NEARBY_M), courseDeg);
}

export interface AlertQuestion {
  readonly position: LatLng;
  readonly areas: readonly WarningArea[];
  readonly rule: AlertRule;
  readonly log: AlertLog;
  readonly now: number;
  /** The server has not confirmed `now` since the app started or the clock jumped. */
  readonly isTimeGuessed?: boolean;
}

/** The areas to alert about now, most urgent first. */
export function dueAlerts({ position, areas, rule, log, now, isTimeGuessed }: AlertQuestion): Approach[] {
  const recent = recentAlerts(log, now, isTimeGuessed);
  return areasWithin(position, areas, rule.alertRadiusM)
    .filter(({ area }) => area.level >= rule.minLevel && area.expiresAt > now)
    .filter(({ area }) => recent[area.id] === undefined)
    .sort(byUrgency);
}

/**
 * The rows that still bar a repeat, as the same object when that is all of them. A guessed time may be
 * ahead, so it ends no row until a day has passed.
 */
export function recentAlerts(log: AlertLog, now: number, isTimeGuessed = false): AlertLog {
  const rows = Object.entries(log);
  const recent = rows.filter(([, at]) => now - at < (isTimeGuessed ? DAY_MS : ALERT_REPEAT_MS));
  return recent.length === rows.length ? log : Object.fromEntries(recent);
}
