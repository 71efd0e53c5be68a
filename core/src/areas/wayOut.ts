import {
  COMPASS_POINTS,
  distanceM,
  RADIANS_PER_DEGREE,
  type CompassPoint,
  type LatLng,
} from '../geo/distance';
import { areasWithin, isInside, NEARBY_M, type Approach } from './approach';
import { hasFight, LEVELS, type Level, type WarningArea } from './warningArea';

/** A way has to reach ground with this much room all round. Anything narrower is a sliver between circles. */
export const WAY_OUT_ROOM_M = 30;
/** The length that is given reaches the last edge, or this close to the ground with room if that is further. */
const LAST_STEPS_M = 40;
/** Fixes this close together may be of someone who stands still. */
const JITTER_M = 40;

/** What a way costs beyond its length, in metres of walking. */
const COST = {
  perMetreOfFight: 2,
  perLevelAtTheEnd: 25,
  brushingAHigherLevel: 200,
  changingDirection: 60,
} as const;

export interface WayOut {
  readonly metres: number;
  readonly direction: CompassPoint;
  /** The level that it leads out of: the highest that holds the walker. */
  readonly level: Level;
  /** False when it ends in an area of a lower level. */
  readonly leavesEveryArea: boolean;
  /** How far the same line runs before it enters a higher level or another fight. Null if it meets neither. */
  readonly worseAtM: number | null;
  /** Where the walker stood when the directions were last compared. */
  readonly chosenAt: LatLng;
}

interface Candidate {
  readonly way: Omit<WayOut, 'chosenAt'>;
  readonly cost: number;
}

/** The part of a straight line from the walker that lies in an area, in metres along the line. */
interface Crossing {
  readonly area: WarningArea;
  readonly from: number;
  readonly to: number;
}

export const bearingOf = (direction: CompassPoint): number => 45 * COMPASS_POINTS.indexOf(direction);

/** In the order in which the line meets them. `marginM` widens every area. */
function crossingsAlong(around: readonly Approach[], bearing: number, marginM = 0): Crossing[] {
  const crossings: Crossing[] = [];
  for (const { area, edgeM, bearingDeg } of around) {
    const angle = (bearingDeg - bearing) * RADIANS_PER_DEGREE;
    const along = (edgeM + area.radiusM) * Math.cos(angle);
    const aside = (edgeM + area.radiusM) * Math.sin(angle);
    const halfChord = Math.sqrt((area.radiusM + marginM) ** 2 - aside ** 2);
    if (along + halfChord > 0) crossings.push({ area, from: along - halfChord, to: along + halfChord });
  }
  return crossings.sort((a, b) => a.from - b.from);
}

/** How far the line runs, without a break, through areas of this level or a higher one. */
function metresInside(crossings: readonly Crossing[], level: Level): number {
  return crossings.reduce(
    (reached, { area, from, to }) =>
      area.level >= level && from <= reached ? Math.max(reached, to) : reached,
    0,
  );
}

/** How much of the line's first `metres` lies in any of these crossings. */
function metresCovered(crossings: readonly Crossing[], metres: number): number {
  let covered = 0;
  let reached = 0;
  for (const { from, to } of crossings) {
    covered += Math.max(0, Math.min(to, metres) - Math.max(from, reached));
    reached = Math.max(reached, to);
  }
  return covered;
}

/** Null when the line enters a higher level, or finds no room within 2 km. */
function wayAlong(around: readonly Approach[], level: Level, direction: CompassPoint): Candidate | null {
  const widened = crossingsAlong(around, bearingOf(direction), WAY_OUT_ROOM_M);
  const toRoomM = metresInside(widened, level);
  const crossings = crossingsAlong(around, bearingOf(direction));
  const crossed = crossings.filter(({ from }) => from < toRoomM);
  if (toRoomM >= NEARBY_M || crossed.some(({ area }) => area.level > level)) return null;

  const edges = crossed.filter(({ area }) => area.level === level).map(({ to }) => to);
  const metres = Math.max(toRoomM - LAST_STEPS_M, ...edges);
  const endLevel = Math.max(0, ...crossed.filter(({ to }) => to > metres).map(({ area }) => area.level));
  const fights = crossed.filter(({ area }) => hasFight(area));
  // An area whose centre is already behind the walker only falls further back.
  const brushesHigherLevel = widened.some(
    ({ area, from, to }) => area.level > level && from < toRoomM && (from + to) / 2 > -WAY_OUT_ROOM_M,
  );
  const cost =
    toRoomM +
    COST.perMetreOfFight * metresCovered(fights, toRoomM) +
    COST.perLevelAtTheEnd * endLevel +
    (brushesHigherLevel ? COST.brushingAHigherLevel : 0);
  const worse = crossings.find(({ area, from }) => from > metres && (area.level > level || hasFight(area)));
  const way = { metres, direction, level, leavesEveryArea: endLevel === 0, worseAtM: worse?.from ?? null };
  return { way, cost };
}

/** Every way out from this place, the best first. */
function waysFrom(place: LatLng, areas: readonly WarningArea[], held?: CompassPoint): Candidate[] {
  const around = areasWithin(place, areas, NEARBY_M + WAY_OUT_ROOM_M);
  const holding = around.filter(isInside);
  const level = LEVELS.findLast((each) => holding.some(({ area }) => area.level === each));
  if (!level) return [];
  const costOf = ({ way, cost }: Candidate): number =>
    cost + (way.direction === held ? 0 : COST.changingDirection);
  return COMPASS_POINTS.flatMap((direction) => wayAlong(around, level, direction) ?? []).sort(
    (a, b) => costOf(a) - costOf(b),
  );
}

/**
 * A straight line out of the level that the walker is in, along one of the eight directions that can be
 * said, and never through a higher level. It knows no streets. Null outside every area, and when there is no
 * such line. Given the `previous` answer, it keeps its direction while the fixes only jitter.
 */
export function wayOut(
  position: LatLng,
  areas: readonly WarningArea[],
  previous: WayOut | null = null,
): WayOut | null {
  const ways = waysFrom(position, areas, previous?.direction);
  // For someone who has not moved, the directions are compared from the same spot, so only news changes them.
  const spot = previous && distanceM(position, previous.chosenAt) < JITTER_M ? previous.chosenAt : null;
  const [bestThere] = spot ? waysFrom(spot, areas, previous?.direction) : [];
  const kept = ways.find(({ way }) => way.direction === bestThere?.way.direction);
  const chosen = kept ?? ways[0];
  return chosen ? { ...chosen.way, chosenAt: (kept && spot) ?? position } : null;
}

const RING_BEARINGS = Array.from({ length: 24 }, (_, step) => 15 * step);

/** The level that holds someone wherever they are within `accuracyM` of the place. Null if they may be outside. */
export function certainLevel(place: LatLng, accuracyM: number, areas: readonly WarningArea[]): Level | null {
  if (accuracyM > NEARBY_M) return null;
  const around = areasWithin(place, areas, accuracyM);
  const lines = RING_BEARINGS.map((bearing) => crossingsAlong(around, bearing));
  return LEVELS.findLast((level) => lines.every((line) => metresInside(line, level) > accuracyM)) ?? null;
}
