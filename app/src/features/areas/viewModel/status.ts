import type { Category, Level, WayOut } from '@cwm/core';
import { t } from '../../../locales/i18n';
import type { WalkerDoubt } from './useSurroundings';
import type { WorstPlace } from './worstPlaces';

export interface StatusWords {
  readonly headline: string;
  readonly detail: string;
}

export interface AreaStatus extends StatusWords {
  /** How the card looks: filled with the level's colour, outlined in it, or plain. */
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
  /** What a screen reader says for the whole card. */
  readonly spoken: string;
}

export interface NoAreaStatus extends StatusWords {
  readonly face: WalkerDoubt | 'clear' | 'notLoaded';
  /** What is left of the detail when large text leaves no room for it. */
  readonly shortDetail: string | null;
}

export type Status = AreaStatus | NoAreaStatus;

export const asSentences = (...parts: readonly (string | null | false)[]): string =>
  parts.flatMap((part) => (part ? part.replace(/\.$/, '') : [])).join('. ');

/** A server that has just started cannot vouch for the time before, and the all-clear says so. */
export function clearStatus({ headline, detail }: StatusWords, knownOnlySince: string | null): NoAreaStatus {
  const since = knownOnlySince && t('status.since', { time: knownOnlySince });
  return { face: 'clear', headline, detail: since ? `${detail} ${since}` : detail, shortDetail: since };
}
