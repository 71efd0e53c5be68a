import type { Category, Level, WayOut } from '@cwm/core';
import { t } from '../../../locales/i18n';
import type { Doubt } from './useSurroundings';
import type { WorstPlace } from './worstPlaces';

export interface StatusWords {
  readonly headline: string;
  readonly detail: string;
}

export interface AreaStatus extends StatusWords {
  readonly face: 'inside' | 'close' | 'far';
  readonly category: Category;
  readonly level: Level;
  /** What is going on, and inside it what to do. */
  readonly what: string;
  readonly places: readonly WorstPlace[];
  /** Inside an area: the way out, or why there is none. */
  readonly wayOut: WayOut | 'noWayOut' | 'tooImpreciseForWayOut' | null;
  /** How many other events are nearby. */
  readonly otherCount: number;
  /** All of it as one reading, in the alerts' words. */
  readonly spoken: string;
}

export interface QuietStatus extends StatusWords {
  readonly face: Doubt | 'clear' | 'notLoaded';
  /** What is left of the detail when large text leaves no room for it. */
  readonly shortDetail: string | null;
}

export type Status = AreaStatus | QuietStatus;

export const asSentences = (...parts: readonly (string | null | false)[]): string =>
  parts.flatMap((part) => (part ? part.replace(/\.$/, '') : [])).join('. ');

/** A server that has just started cannot vouch for the time before, and the all-clear says so. */
export function clearStatus({ headline, detail }: StatusWords, knownOnlySince: string | null): QuietStatus {
  const since = knownOnlySince && t('status.since', { time: knownOnlySince });
  return { face: 'clear', headline, detail: since ? `${detail} ${since}` : detail, shortDetail: since };
}
