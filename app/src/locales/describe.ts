import { isInside, type Approach, type WarningArea } from '@cwm/core';
import type { LocalNotification } from '../services/types';
import { t } from './i18n';

const MAX_LINES = 3;

/** Rounded down, so that an area is never said to be further away than it is. */
export function describeDistance(metres: number): string {
  return metres < 1000
    ? t('units.metres', { value: Math.max(10, Math.floor(metres / 10) * 10) })
    : t('units.kilometres', { value: Math.floor(metres / 100) / 10 });
}

/** "Fight · level 2" */
export function describeArea({ category, level }: Pick<WarningArea, 'category' | 'level'>): string {
  return t('area.summary', { category: t(`categories.${category}.short`), level });
}

/** "250 m north-east", or "You are inside this area" */
export function describeWhere(approach: Approach): string {
  if (isInside(approach)) return t('area.insideThis');
  return t('area.where', {
    distance: describeDistance(approach.edgeM),
    direction: t(`directions.${approach.direction}`),
  });
}

/** "Fight · level 2 · 250 m north-east", or "You are inside: Fight · level 2" */
export function describeApproach(approach: Approach): string {
  const area = describeArea(approach.area);
  return isInside(approach)
    ? t('area.inside', { area })
    : t('area.approach', { area, where: describeWhere(approach) });
}

export function approachNotification(first: Approach, others: readonly Approach[]): LocalNotification {
  const lines = others.slice(0, MAX_LINES).map(describeApproach);
  if (others.length > MAX_LINES) lines.push(t('alerts.more', { count: others.length - MAX_LINES }));
  return {
    channel: `level${first.area.level}`,
    title: describeApproach(first),
    body: [t(`levels.${first.area.level}`), ...lines].join('\n'),
    target: { areaId: first.area.id },
  };
}
