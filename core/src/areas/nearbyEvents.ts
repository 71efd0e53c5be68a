import { sideOf } from '../geo/distance';
import { byUrgency, isInside, type Approach } from './approach';
import { hasFight, type Level } from './warningArea';

const nearestOf = (approaches: readonly Approach[]): Approach | undefined =>
  [...approaches].sort((a, b) => a.edgeM - b.edgeM)[0];

/**
 * The area of an event that the walker meets first, given its areas with the most pressing first: the worst that
 * holds them, or else the nearest. Areas behind a moving walker count only if the most pressing one is behind too.
 */
export function firstMet(approaches: readonly [Approach, ...Approach[]], courseDeg: number | null): Approach {
  const [first] = approaches;
  if (isInside(first)) return first;
  const isBehind = ({ bearingDeg }: Approach): boolean =>
    courseDeg !== null && sideOf(bearingDeg, courseDeg) === 'behind';
  return nearestOf(approaches.filter((other) => isBehind(first) || !isBehind(other))) ?? first;
}

/** The worst fight that holds the walker, or else the nearest. */
export function nearestFight(approaches: readonly Approach[]): Approach | undefined {
  const fights = approaches.filter(({ area }) => hasFight(area));
  return fights.filter(isInside).sort(byUrgency)[0] ?? nearestOf(fights);
}

/** The nearest area of the highest level, if that is above `level`. */
export function worstAbove(approaches: readonly Approach[], level: Level): Approach | undefined {
  return approaches.filter(({ area }) => area.level > level).sort(byUrgency)[0];
}
