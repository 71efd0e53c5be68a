import { isInside, wayOut, type AlertDecision, type Situation } from '@cwm/core';
import { describeApproach, describeArea, describeFreshness, describeWayOut } from '../../locales/describe';
import { t } from '../../locales/i18n';
import type { LocalNotification } from '../../services/types';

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
  const worst = others.reduce(
    (level, { area }) => (area.level > level ? area.level : level),
    lead.area.level,
  );
  const way = position && lead.approach && isInside(lead.approach) ? wayOut(position, areas) : null;
  const lines = [
    [t(`levels.${lead.area.level}`), way && describeWayOut(way), !position && t('alerts.lastKnown')]
      .filter(Boolean)
      .join(' · '),
    describeFreshness(lead.area, now),
    ...others.slice(0, MAX_OTHERS).map(describe),
    others.length > MAX_OTHERS && t('alerts.more', { count: others.length - MAX_OTHERS }),
  ];
  return {
    channel: `level${worst}`,
    title: describe(lead),
    body: lines.filter(Boolean).join('\n'),
    target: { areaId: lead.area.id },
  };
}
