import { isClose, isInside, NEARBY_M, type WarningArea, type WayOut } from '@cwm/core';
import { useTranslation } from 'react-i18next';
import {
  describeApproach,
  describeArea,
  describeDistance,
  describeFreshness,
  describeWayOut,
  describeWhere,
} from '../../../locales/describe';
import { useSurroundings, type Doubt } from './useSurroundings';

interface Words {
  readonly headline: string;
  readonly detail: string;
}

export interface AreaStatus extends Words {
  readonly face: 'inside' | 'close' | 'far';
  readonly area: WarningArea;
  /** What the area is, and inside it what to do. */
  readonly what: string;
  readonly wayOut: WayOut | null;
  readonly otherCount: number;
  /** All of it as one reading, in the alerts' words. */
  readonly spoken: string;
}

export interface QuietStatus extends Words {
  readonly face: Doubt | 'clear';
  /** What is left of the detail when large text leaves no room for it. */
  readonly shortDetail: string | null;
}

/** What the card says: that the walker is inside, near or clear of an area, or why that is not known. */
export function useStatus(): AreaStatus | QuietStatus {
  const { t } = useTranslation();
  const { nearby, wayOut, courseDeg, doubt, knownOnlySince: time, now } = useSurroundings();
  const [first] = nearby;

  if (first) {
    const { area } = first;
    const advice = isInside(first) ? t(`levels.${area.level}`) : null;
    const detail = describeFreshness(area, now);
    const count = t('status.count', { count: nearby.length });
    const face = isClose(first) ? 'close' : 'far';
    return {
      face: isInside(first) ? 'inside' : face,
      area,
      headline: isInside(first) ? t('status.inside') : describeWhere(first, courseDeg),
      what: [describeArea(area), advice?.replaceAll(' ', '\u00a0')].filter(Boolean).join(' · '),
      detail,
      wayOut,
      otherCount: nearby.length - 1,
      spoken: [describeApproach(first, courseDeg), advice, wayOut && describeWayOut(wayOut), detail, count]
        .filter(Boolean)
        .join('. '),
    };
  }
  if (doubt) {
    const detail = t(doubt === 'weak' ? 'status.weakDetail' : 'status.cannotTell');
    return { face: doubt, headline: t(`status.${doubt}`), detail, shortDetail: null };
  }
  const clear = t('status.clearDetail', { distance: describeDistance(NEARBY_M) });
  const since = time && t('status.since', { time });
  return {
    face: 'clear',
    headline: t('status.clear'),
    detail: since ? `${clear} ${since}` : clear,
    shortDetail: since,
  };
}
