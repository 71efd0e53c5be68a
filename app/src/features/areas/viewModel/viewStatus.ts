import { asOneEvent, type WarningArea, type WarningEvent } from '@cwm/core';
import { describeCategories, describeFreshness, describeSize } from '../../../locales/describe';
import { t } from '../../../locales/i18n';
import { iconCategoryOf } from './selectEvents';
import { asSentences, clearStatus, type AreaStatus, type Status, type StatusWords } from './status';
import type { Surroundings } from './useSurroundings';
import { describeViewDoubt, type ViewDoubt } from './useViewDoubt';

function describeLoadedView(summary: WarningEvent, { eventOf, now }: Surroundings): StatusWords {
  const { areas, level } = summary;
  const headline = areas.every((area) => area.level === level)
    ? t('area.level', { level, advice: t(`levels.${level}`) })
    : t('area.upToLevel', { level });
  const [event, ...otherEvents] = new Set(areas.map(eventOf));
  const isWholeEvent = event?.areas.length === areas.length && otherEvents.length === 0;
  const detail = isWholeEvent ? describeSize(event, now) : describeFreshness(summary, now);
  return { headline, detail };
}

function summaryStatus(summary: WarningEvent, doubt: ViewDoubt | null, around: Surroundings): AreaStatus {
  const { level, categories } = summary;
  const what = describeCategories(categories);
  // "Up to level 1" or "Take care" would also vouch for the ground that is not known.
  const { headline, detail } = doubt
    ? { headline: t('area.levelOnly', { level }), detail: describeViewDoubt(doubt) }
    : describeLoadedView(summary, around);
  return {
    face: 'far',
    category: iconCategoryOf(summary),
    level,
    headline,
    what,
    detail,
    places: [],
    wayOut: null,
    otherCount: 0,
    spoken: asSentences(headline, what, detail),
  };
}

/** What a view of the map holds, given the areas that reach into it. */
export function viewStatus(
  areas: readonly WarningArea[],
  doubt: ViewDoubt | null,
  around: Surroundings,
): Status {
  if (areas.length > 0) return summaryStatus(asOneEvent(areas), doubt, around);
  if (!doubt)
    return clearStatus({ headline: t('view.clear'), detail: t('view.clearDetail') }, around.knownOnlySince);
  return { face: doubt, headline: describeViewDoubt(doubt), detail: t('view.cannotTell'), shortDetail: null };
}
