import { compassPoint, distanceM, METRES_PER_DEGREE, type CompassPoint, type LatLng } from '../geo/distance';
import { MINUTE_MS } from '../time';
import { areaCentre, type Level, type WarningArea } from './warningArea';

export const ALERT_REPEAT_MS = 20 * MINUTE_MS;
export const NEARBY_M = 2000;
export const ALERT_RADIUS_M = { min: 100, max: 500, default: 200 } as const;

export interface Approach {
  readonly area: WarningArea;
  /** To the area's edge; negative inside it. */
  readonly edgeM: number;
  readonly direction: CompassPoint;
}

export interface AlertRule {
  readonly alertRadiusM: number;
  readonly minLevel: Level;
}

/** When each area, by id, last raised an alert. */
export type AlertLog = Readonly<Record<string, number>>;

export function approachTo(position: LatLng, area: WarningArea): Approach {
  const centre = areaCentre(area);
  return {
    area,
    edgeM: distanceM(position, centre) - area.radiusM,
    direction: compassPoint(position, centre),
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

export function byUrgency(a: Approach, b: Approach): number {
  return b.area.level - a.area.level || a.edgeM - b.edgeM;
}

export function isInside(approach: Approach): boolean {
  return approach.edgeM < 0;
}

export function isClose(approach: Approach): boolean {
  return approach.edgeM < ALERT_RADIUS_M.max;
}

/** Areas that hold the walker, then close ones, each by urgency; then the rest by distance. */
export function nearbyAreas(position: LatLng, areas: readonly WarningArea[]): Approach[] {
  const nearby = areasWithin(position, areas, NEARBY_M);
  return [
    ...nearby.filter(isInside).sort(byUrgency),
    ...nearby.filter((approach) => isClose(approach) && !isInside(approach)).sort(byUrgency),
    ...nearby.filter((approach) => !isClose(approach)).sort((a, b) => a.edgeM - b.edgeM),
  ];
}

export interface AlertQuestion {
  readonly position: LatLng;
  readonly areas: readonly WarningArea[];
  readonly rule: AlertRule;
  readonly log: AlertLog;
  readonly now: number;
}

/** The areas to alert about now, most urgent first. */
export function dueAlerts({ position, areas, rule, log, now }: AlertQuestion): Approach[] {
  return areasWithin(position, areas, rule.alertRadiusM)
    .filter(({ area }) => area.level >= rule.minLevel && area.expiresAt > now)
    .filter(({ area }) => !isRecentAlert(log[area.id], now))
    .sort(byUrgency);
}

/** A time far in the future comes from a wrong clock, and must not silence an area until then. */
export function isRecentAlert(alertedAt: number | undefined, now: number): boolean {
  return alertedAt !== undefined && Math.abs(now - alertedAt) < ALERT_REPEAT_MS;
}
