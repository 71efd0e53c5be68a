import { isInside, wayOut, type AlertDecision, type Situation } from '@cwm/core';
import { describeApproach, describeArea, describeFreshness, describeWayOut } from '../../locales/describe';
import { t } from '../../locales/i18n';
import type { LocalNotification } from '../../services/types';
import { channelOfLevel } from '../device/notifications';

const MAX_OTHERS = 3;

/** The words of the standing notification. Null when nothing is in range. */
export function alertNotificationOf(
  shown: AlertDecision['shown'],
  { position, courseDeg, areas, now }: Situation,
): LocalNotification | null {
  const describe = ({ area, approach }: (typeof shown)[number]): string =>
    approach ? describeApproach(approach, courseDeg) : describeArea(area);
  const [lead, ...others] = shown;
  if (!lead) return null;
  const worst = others.reduce((worse, other) => (other.area.level > worse.area.level ? other : worse), lead);
  const rest = others.filter((other) => other !== worst);
  const way = position && lead.approach && isInside(lead.approach) ? wayOut(position, areas) : null;
  const advice = t(`levels.${worst.area.level}`);
  const where = [way && describeWayOut(way), !position && t('alerts.lastKnown')];
  // "Take care" must not be the first thing read while something worse is in range.
  const head =
    worst === lead
      ? [[advice, ...where], [describeFreshness(lead.area, now)]]
      : [[describe(worst), advice], [describeFreshness(worst.area, now)], where];
  const lines = [
    ...head.map((parts) => parts.filter(Boolean).join(' · ')),
    ...rest.slice(0, MAX_OTHERS).map(describe),
    rest.length > MAX_OTHERS && t('alerts.more', { count: rest.length - MAX_OTHERS }),
  ];
  return {
    channel: channelOfLevel(worst.area.level),
    title: describe(lead),
    body: lines.filter(Boolean).join('\n'),
    target: { areaId: lead.area.id },
  };
}
