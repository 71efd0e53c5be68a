import { regionsCover, type Bounds } from '@cwm/core';
import { useAppSelector } from '../../../hooks/useRuntime';
import { t } from '../../../locales/i18n';
import { selectWantedRegionTileIds } from '../../../store/needs';
import { selectAreasOutage } from '../../../store/link/selectors';
import type { State } from '../../../store/state';

/** Why a view of the map may hold more areas than it shows. */
export type ViewDoubt = 'offline' | 'loading' | 'notLoaded';

export const describeViewDoubt = (doubt: ViewDoubt): string =>
  t(doubt === 'notLoaded' ? 'view.notLoaded' : `status.${doubt}`);

function selectViewDoubt(state: State, view: Bounds): ViewDoubt | null {
  if (selectAreasOutage(state)) return 'offline';
  const wanted = selectWantedRegionTileIds(state);
  if (wanted.length > 0 && !regionsCover(wanted, view)) return 'notLoaded';
  const isLoaded = wanted.length > 0 && regionsCover(state.region.loadedRegionTileIds, view);
  return isLoaded && state.link.status === 'live' ? null : 'loading';
}

export function useViewDoubt(view: Bounds | null): ViewDoubt | null {
  return useAppSelector((state) => view && selectViewDoubt(state, view));
}
