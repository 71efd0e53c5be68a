import { forbidsWholeRegions, type StreetNeeds } from '@cwm/core';
import type { StreetSource } from '../../services/streetsTypes';
import type { AppConfig } from '../../services/types';
import { selectLocationProblem } from '../device/selectors';
import { selectConnectionId } from '../link/selectors';
import { selectWalker } from '../position/selectors';
import type { Runtime } from '../runtime';
import type { State } from '../state';

/** The demo's position is made up, so it need not ask. */
export function selectMustAskForOsm({ streets }: State, { tileUrl, edition }: AppConfig): boolean {
  return !streets.isOsmAccepted && edition !== 'demo' && forbidsWholeRegions(tileUrl);
}

export function selectStreetNeeds(state: State, config: AppConfig, isOverAllowance: boolean): StreetNeeds {
  const { device, region, streets } = state;
  const hostAllows = forbidsWholeRegions(config.tileUrl) ? 'view' : 'regions';
  return {
    // Not merely in front: iOS ends an app from its switcher without a word.
    isAppActive: device.isActive,
    view: device.isActive ? streets.view : null,
    walkerRegion: region.centreTileId,
    walker: selectWalker(state),
    canLocate: selectLocationProblem(state) === null,
    isReporting: streets.isReporting,
    mayFetch: selectMustAskForOsm(state, config) ? 'nothing' : hostAllows,
    clearCount: streets.clearCount,
    connection: selectConnectionId(state),
    isOverAllowance,
  };
}

export const streetSourceOf = ({ services }: Runtime): StreetSource => services.streets.source;
