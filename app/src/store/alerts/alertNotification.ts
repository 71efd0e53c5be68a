import { hasFight, type ShownArea, type Situation, type WarningArea, type WayOut } from '@cwm/core';
import { describeApproach, describeArea, describeFreshness, describeWayOut } from '../../locales/describe';
import { t } from '../../locales/i18n';
import type { LocalNotification } from '../../services/types';
import { channelOfLevel } from '../device/notifications';

const MAX_OTHERS = 3;

/** The words of the standing notification. Its title, colour and tap are the news's. Null when nothing is in range. */
export function alertNotificationOf(
  shown: readonly ShownArea[],
  news: ShownArea | null,
  way: WayOut | null,
  { position, courseDeg, audibleLevels, now }: Situation,
  describeAge = (area: WarningArea): string => describeFreshness(area, now),
): LocalNotification | null {
  const describe = ({ area, approach }: ShownArea): string =>
    approach ? describeApproach(approach, courseDeg) : describeArea(area);
  const lead = news ?? shown[0];
  if (!lead) return null;
  const worst = shown.reduce((worse, other) => (other.area.level > worse.area.level ? other : worse), lead);
  // A fight must not end up in "and 5 more".
  const rest = shown
    .filter((other) => other !== lead && other !== worst)
    .sort((a, b) => Number(hasFight(b.area)) - Number(hasFight(a.area)));
  const advice = t(`levels.${worst.area.level}`);
  const where = [way && describeWayOut(way), !position && t('alerts.lastKnown')];
  // "Take care" must not be the first thing read while something worse is in range.
  const head =
    worst === lead
      ? [[advice, ...where], [describeAge(lead.area)]]
      : [[describe(worst), advice], [describeAge(worst.area)], where];
  const lines = [
    ...head.map((parts) => parts.filter(Boolean).join(' · ')),
    ...rest.slice(0, MAX_OTHERS).map(describe),
    rest.length > MAX_OTHERS && t('alerts.more', { count: rest.length - MAX_OTHERS }),
  ];
  // News on a muted channel must not take a worse warning out of sight.
  const { level } = (news && audibleLevels.includes(news.area.level) ? news : worst).area;
  return {
    channel: channelOfLevel(level),
    title: describe(lead),
    body: lines.filter(Boolean).join('\n'),
    namesFight: hasFight(lead.area),
    target: { areaId: lead.area.id },
  };
}
