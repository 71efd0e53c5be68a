import { forbidsWholeRegions } from '@cwm/core';
import type { StreetSource } from '../../services/streetsTypes';
import type { AppConfig } from '../../services/types';
import type { Runtime } from '../runtime';
import type { State } from '../state';

/** The demo's position is made up, so it need not ask. */
export function selectMustAskForOsm({ streets }: State, { tileUrl, edition }: AppConfig): boolean {
  return !streets.isOsmAccepted && edition !== 'demo' && forbidsWholeRegions(tileUrl);
}

export const streetSourceOf = ({ services }: Runtime): StreetSource => services.streets.source;
