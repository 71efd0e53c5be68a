import { asOneEvent, type WarningArea } from '@cwm/core';
import { describeCategories, describeFreshness, describeSize } from '../../../locales/describe';
import { t } from '../../../locales/i18n';
import { asSentences, clearStatus, type AreaStatus, type Status } from './status';
import type { Surroundings } from './useSurroundings';

/** Why the app cannot say that a view is clear. */
export type ViewDoubt = 'offline' | 'loading' | 'notLoaded';

function summaryStatus(areas: readonly WarningArea[], { eventOf, now }: Surroundings): AreaStatus {
  const summary = asOneEvent(areas);
  const { level, categories } = summary;
  const headline = areas.every((area) => area.level === level)
    ? t('area.level', { level, advice: t(`levels.${level}`) })
    : t('area.upToLevel', { level });
  const what = describeCategories(categories);
  const [event, ...otherEvents] = new Set(areas.map(eventOf));
  const isWholeEvent = event?.areas.length === areas.length && otherEvents.length === 0;
  const detail = isWholeEvent ? describeSize(event, now) : describeFreshness(summary, now);
  return {
    face: 'far',
    category: categories[0],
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
  if (areas.length > 0) return summaryStatus(areas, around);
  if (!doubt)
    return clearStatus({ headline: t('view.clear'), detail: t('view.clearDetail') }, around.knownOnlySince);
  const headline = t(doubt === 'notLoaded' ? 'view.notLoaded' : `status.${doubt}`);
  return { face: doubt, headline, detail: t('view.cannotTell'), shortDetail: null };
}
