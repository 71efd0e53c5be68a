import {
  firstMet,
  hasFight,
  isClose,
  isInside,
  NEARBY_M,
  nearestFight,
  sideOf,
  worstAbove,
  type Approach,
  type Level,
  type WarningEvent,
} from '@cwm/core';
import {
  describeEvent,
  describeDistance,
  describeFreshness,
  describeSize,
  describeWayOut,
  describeWhere,
} from '../../../locales/describe';
import { t } from '../../../locales/i18n';
import { iconCategoryOf } from './selectEvents';
import { asSentences, clearStatus, type AreaStatus, type Status } from './status';
import type { Surroundings } from './useSurroundings';
import { describeWorstPlaces } from './worstPlaces';

type Face = Omit<AreaStatus, 'category' | 'places' | 'otherCount'>;

function insideFace(
  event: WarningEvent,
  level: Level,
  wayOut: NonNullable<AreaStatus['wayOut']>,
  now: number,
): Face {
  const what = describeEvent(event);
  // Several areas have no one advice: "Take care" must not stand beside "up to level 3".
  const advice = event.areas.length === 1 && t(`levels.${level}`);
  const way = typeof wayOut === 'string' ? t(`area.${wayOut}`) : describeWayOut(wayOut);
  return {
    face: 'inside',
    level,
    headline: t('status.inside'),
    what: advice ? `${what} · ${advice.replaceAll(' ', '\u00a0')}` : what,
    detail: describeSize(event, now),
    wayOut,
    spoken: asSentences(t('area.inside', { area: what }), advice, way),
  };
}

function outsideFace(event: WarningEvent, level: Level, met: Approach, around: Surroundings): Face {
  const { courseDeg, hasBeenInside, mayBeInside, now } = around;
  const what = describeEvent(event);
  const where = describeWhere(met, courseDeg);
  const common = { face: isClose(met) ? 'close' : 'far', level, what, wayOut: null } as const;
  const isAhead = courseDeg !== null && sideOf(met.bearingDeg, courseDeg) === 'ahead';
  if (!hasBeenInside || isAhead) {
    const spoken = t('area.approach', { area: what, where });
    return { ...common, headline: where, detail: describeSize(event, now), spoken };
  }
  // To someone who has been following a way out, "20 m west" in large letters reads as the next step.
  const headline = t(mayBeInside ? 'area.maybeInside' : 'area.outside');
  const detail = `${t('area.edge', { where })} · ${describeFreshness(event, now)}`;
  return { ...common, headline, detail, spoken: asSentences(headline, what) };
}

function eventStatus([first, ...rest]: readonly [Approach, ...Approach[]], around: Surroundings): AreaStatus {
  const { nearby, eventOf, wayOut, courseDeg, now } = around;
  const { level } = first.area;
  const event = eventOf(first.area);
  const own = [first, ...rest.filter(({ area }) => eventOf(area) === event)] as const;
  const met = firstMet(own, courseDeg);
  const face = isInside(met)
    ? insideFace(event, level, wayOut ?? 'noWayOut', now)
    : outsideFace(event, level, met, around);
  const isLoneFight = event.areas.length === 1 && hasFight(first.area);
  const fight = isLoneFight ? undefined : nearestFight(nearby);
  const higher = worstAbove([...own, ...nearby.filter(isClose)], met.area.level);
  const places = describeWorstPlaces(fight, higher, courseDeg);
  const count = t('status.count', { count: nearby.length });
  return {
    ...face,
    category: iconCategoryOf(event),
    places,
    otherCount: new Set(nearby.map(({ area }) => eventOf(area))).size - 1,
    spoken: asSentences(face.spoken, ...places.map(({ text }) => text), face.detail, count),
  };
}

/** That the walker is inside, near or clear of an area, or why that is not known. */
export function walkerStatus(around: Surroundings): Status {
  const { nearby, surelyInside, eventOf, doubt, knownOnlySince, now } = around;
  const [first, ...rest] = nearby;
  if (first) return eventStatus([first, ...rest], around);
  if (surelyInside) {
    const event = eventOf(surelyInside.area);
    const face = insideFace(event, surelyInside.level, 'tooImpreciseForWayOut', now);
    const spoken = asSentences(face.spoken, face.detail);
    return { ...face, category: iconCategoryOf(event), places: [], otherCount: 0, spoken };
  }
  if (doubt) {
    const detail = t(doubt === 'weak' ? 'status.weakDetail' : 'status.cannotTell');
    return { face: doubt, headline: t(`status.${doubt}`), detail, shortDetail: null };
  }
  const detail = t('status.clearDetail', { distance: describeDistance(NEARBY_M) });
  return clearStatus({ headline: t('status.clear'), detail }, knownOnlySince);
}
