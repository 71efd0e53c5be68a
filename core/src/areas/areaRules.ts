import { pointInDisc, type LatLng } from '../geo/distance';
import { cellBounds, centreOf, type CellId } from '../geo/grid';
import { MINUTE_MS } from '../time';
import {
  areaCentre,
  CATEGORIES,
  categoriesBeside,
  type Category,
  type Level,
  type WarningArea,
} from './warningArea';

export const AREA_LIFETIME_MS = 30 * MINUTE_MS;
export const MAX_JITTER_M = 100;
export const CATEGORY_WEIGHTS: Record<Category, number> = { fight: 3, police: 2, gathering: 1, weather: 1 };
// Half a cell's diagonal plus the jitter is 278 m, so even the smallest circle holds its reporter.
const RADIUS_M: Record<Level, number> = { 1: 280, 2: 340, 3: 400 };

type MinuteCounts = Record<Category, number> & { readonly minute: number };

/** An area with what is left of its reports: a count per category and minute. */
export interface TalliedArea {
  readonly area: WarningArea;
  readonly minutes: readonly MinuteCounts[];
}

export interface Report {
  readonly cellId: CellId;
  readonly category: Category;
  readonly receivedAt: number;
}

/** Both must come from a secure source. */
export interface AreaRandomness {
  newId(): string;
  /** Uniform in [0, 1). */
  random(): number;
}

export function levelOfScore(score: number): Level {
  if (score < 3) return 1;
  return score < 6 ? 2 : 3;
}

/** The most that one report can make of a cell whose area has this level, or that has none. */
export function highestLevelAfter(level: Level | null, category: Category): Level {
  const highestScore = level === null ? 0 : 3 * level - 1;
  return levelOfScore(highestScore + CATEGORY_WEIGHTS[category]);
}

function countReport(minutes: readonly MinuteCounts[], report: Report): MinuteCounts[] {
  const minute = Math.floor(report.receivedAt / MINUTE_MS);
  // The minute on the boundary still counts: a level may stay high a little long, never drop early.
  const oldestMinute = minute - AREA_LIFETIME_MS / MINUTE_MS;
  const current = minutes.find((counts) => counts.minute === minute) ?? {
    minute,
    fight: 0,
    police: 0,
    gathering: 0,
    weather: 0,
  };
  return [
    ...minutes.filter((counts) => counts !== current && counts.minute >= oldestMinute),
    { ...current, [report.category]: current[report.category] + 1 },
  ];
}

function summarise(
  minutes: readonly MinuteCounts[],
): Pick<WarningArea, 'category' | 'otherCategories' | 'level' | 'reportCount'> {
  let score = 0;
  let reportCount = 0;
  const counted: Category[] = [];
  let leader: { category: Category; count: number } = { category: CATEGORIES[0], count: 0 };
  for (const category of CATEGORIES) {
    const count = minutes.reduce((sum, counts) => sum + counts[category], 0);
    score += count * CATEGORY_WEIGHTS[category];
    reportCount += count;
    if (count > 0) counted.push(category);
    if (count > leader.count) leader = { category, count };
  }
  return {
    category: leader.category,
    ...categoriesBeside(leader.category, counted),
    level: levelOfScore(score),
    reportCount,
  };
}

function jitteredCentre(cellId: CellId, randomness: AreaRandomness): LatLng {
  const centre = pointInDisc(centreOf(cellBounds(cellId)), MAX_JITTER_M, () => randomness.random());
  // Six decimals are 0.1 m; more would only lengthen every frame.
  return { lat: Number(centre.lat.toFixed(6)), lng: Number(centre.lng.toFixed(6)) };
}

/** Adds a report to its cell's area, or opens a new area when the cell has no live one. */
export function foldReport(
  previous: TalliedArea | undefined,
  report: Report,
  randomness: AreaRandomness,
): TalliedArea {
  const live = previous && previous.area.expiresAt > report.receivedAt ? previous : undefined;
  const centre = live ? areaCentre(live.area) : jitteredCentre(report.cellId, randomness);
  const minutes = countReport(live?.minutes ?? [], report);
  const summary = summarise(minutes);
  const area: WarningArea = {
    id: live?.area.id ?? randomness.newId(),
    cellId: report.cellId,
    centerLat: centre.lat,
    centerLng: centre.lng,
    radiusM: RADIUS_M[summary.level],
    ...summary,
    updatedAt: report.receivedAt,
    expiresAt: report.receivedAt + AREA_LIFETIME_MS,
  };
  return { area, minutes };
}
