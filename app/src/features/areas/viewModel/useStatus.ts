import type { Bounds } from '@cwm/core';
import { useAppSelector } from '../../../hooks/useRuntime';
import { selectWantedTileIds } from '../../../store/areas/selectors';
import { selectAreasOutage } from '../../../store/link/selectors';
import type { State } from '../../../store/state';
import type { Status } from './status';
import { useAreasOnScreen } from './useAreaRows';
import { useSurroundings } from './useSurroundings';
import { viewStatus, type ViewDoubt } from './viewStatus';
import { walkerStatus } from './walkerStatus';

/** The place that the user has moved the map to. */
export interface LookAhead {
  readonly view: Bounds;
  readonly partlyUnloaded: boolean;
}

/** Whom or what the card speaks of. */
export type StatusSubject = 'walker' | 'view';

function selectViewDoubt(state: State, partlyUnloaded: boolean): ViewDoubt | null {
  if (selectAreasOutage(state)) return 'offline';
  if (partlyUnloaded) return 'notLoaded';
  const wanted = selectWantedTileIds(state);
  const isLoaded = wanted.length > 0 && wanted.every((tileId) => state.region.loadedTileIds.includes(tileId));
  return isLoaded && state.link.status === 'live' ? null : 'loading';
}

/** The card sums up a view that the user has chosen, unless they are inside an area. */
export function useStatus(lookAhead: LookAhead | null): { subject: StatusSubject; status: Status } {
  const around = useSurroundings();
  const inView = useAreasOnScreen(lookAhead?.view ?? null);
  const viewDoubt = useAppSelector((state) => lookAhead && selectViewDoubt(state, lookAhead.partlyUnloaded));
  const status = walkerStatus(around);
  return lookAhead && status.face !== 'inside'
    ? { subject: 'view', status: viewStatus(inView, viewDoubt, around) }
    : { subject: 'walker', status };
}
