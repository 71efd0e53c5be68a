import {
  blockAround,
  centreOf,
  regionsCover,
  regionTileOf,
  type Bounds,
  type MapView,
  type RegionTileId,
} from '@cwm/core';
import { useCallback, useEffect, useState } from 'react';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { regionViewed, regionViewedWithoutLocation } from '../../../store/areas/regionSlice';
import { selectShownRegionTileIds } from '../../../store/areas/selectors';
import { selectWantedRegionTileIds } from '../../../store/needs';
import { selectLocationProblem } from '../../../store/device/selectors';
import { selectAreasOutage } from '../../../store/link/selectors';

/** Zoomed out further than this, the map shows no one town, so its region is not remembered. */
const PLACE_ZOOM = 10;

interface ViewedRegion {
  /** Where the map last came to rest. Only this decides what is loaded. */
  readonly view: MapView | null;
  /** The same, but it also keeps up during a drag. */
  readonly visibleBounds: Bounds | null;
  readonly onViewChange: (view: MapView) => void;
  readonly onViewPassing: (bounds: Bounds) => void;
  /** The regions that the map does not grey out. */
  readonly shownRegionIds: readonly RegionTileId[];
  /** Part of the view is grey, and is not about to load. */
  readonly partlyUnloaded: boolean;
}

/** Loads the region that the user has moved the map to, beside the walker's own. */
export function useViewedRegion(following: boolean): ViewedRegion {
  const { dispatch } = useRuntime();
  const [view, setView] = useState<MapView | null>(null);
  const [passing, setPassing] = useState<Bounds | null>(null);
  const walkerRegionId = useAppSelector((state) => state.region.centreTileId);
  const wantedRegionIds = useAppSelector(selectWantedRegionTileIds);
  const shownRegionIds = useAppSelector(selectShownRegionTileIds);
  const expectedRegionIds = useAppSelector(selectAreasOutage) ? shownRegionIds : wantedRegionIds;
  const lacksLocation = useAppSelector(selectLocationProblem) !== null;
  const isBrowsing = lacksLocation || !following;

  // Looking around inside the walker's block sends nothing, so it cannot narrow down where they are.
  const isElsewhere =
    view && isBrowsing && !regionsCover(walkerRegionId ? blockAround(walkerRegionId) : [], view);
  const viewedRegionId = isElsewhere ? regionTileOf(centreOf(view)) : null;
  useEffect(() => {
    dispatch(regionViewed(viewedRegionId));
  }, [viewedRegionId, dispatch]);

  const regionIdToKeep =
    lacksLocation && view && view.zoom >= PLACE_ZOOM ? regionTileOf(centreOf(view)) : null;
  useEffect(() => {
    if (regionIdToKeep) dispatch(regionViewedWithoutLocation(regionIdToKeep));
  }, [regionIdToKeep, dispatch]);

  return {
    view,
    visibleBounds: passing ?? view,
    onViewChange: useCallback((atRest) => {
      setView(atRest);
      setPassing(null);
    }, []),
    onViewPassing: setPassing,
    shownRegionIds,
    partlyUnloaded: view !== null && wantedRegionIds.length > 0 && !regionsCover(expectedRegionIds, view),
  };
}
