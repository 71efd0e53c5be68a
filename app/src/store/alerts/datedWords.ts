// The approach notification for a system that cannot rewrite it unnoticed. Its words give times instead of ages.
import { categoriesOf, type PostedAlert, type ShownArea, type WarningArea } from '@cwm/core';
import { t } from '../../locales/i18n';
import { formatClock } from '../../locales/times';
import type { LocalNotification } from '../../services/types';
import { toPhoneTime } from '../clock/clock';
import type { Runtime } from '../runtime';

export function datedWords(
  { getState, services }: Runtime,
  shown: readonly ShownArea[],
  { repostReasons }: PostedAlert,
  wordsWith: (describeAge: (area: WarningArea) => string) => LocalNotification | null,
): LocalNotification['dated'] {
  const lastReportOf = ({ updatedAt }: WarningArea): string =>
    t('alerts.lastAt', { time: formatClock(toPhoneTime(getState(), updatedAt)) });
  const words = wordsWith((area) =>
    t('area.freshness', { count: area.reportCount, ago: lastReportOf(area) }),
  );
  if (!words) return undefined;
  const areas = shown.map(({ area, approach }) =>
    [area.id, area.level, categoriesOf(area), approach !== null].join(),
  );
  return {
    subtitle: t('alerts.asOf', { time: formatClock(services.system.now()) }),
    body: words.body,
    // Sorted, because their order goes by distance. The reasons say what the walker is inside.
    gist: [...areas, ...repostReasons].sort().join(),
  };
}
