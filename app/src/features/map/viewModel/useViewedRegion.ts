import {
  blockAround,
  centreOf,
  regionsCover,
  tileOf,
  type Bounds,
  type MapView,
  type TileId,
} from '@cwm/core';
import { useCallback, useEffect, useState } from 'react';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { regionViewed, regionViewedWithoutLocation } from '../../../store/areas/regionSlice';
import { selectShownTileIds } from '../../../store/areas/selectors';
import { selectWantedTileIds } from '../../../store/needs';
import { selectLocationProblem } from '../../../store/device/selectors';
import { selectAreasOutage } from '../../../store/link/selectors';

/** Further out, the middle of the map is no place that the user has chosen. */
const PLACE_ZOOM = 10;

interface ViewedRegion {
  /** Where the map last came to rest. Only this decides what is loaded. */
  readonly view: MapView | null;
  /** The same, but it also keeps up during a drag. */
  readonly visibleBounds: Bounds | null;
  readonly onViewChange: (view: MapView) => void;
  readonly onViewPassing: (bounds: Bounds) => void;
  /** The region tiles that the map does not grey out. */
  readonly shownTileIds: readonly TileId[];
  /** Part of the view is grey, and is not about to load. */
  readonly partlyUnloaded: boolean;
}

/** Loads the region that the user has moved the map to, beside the walker's own. */
export function useViewedRegion(following: boolean): ViewedRegion {
  const { dispatch } = useRuntime();
  const [view, setView] = useState<MapView | null>(null);
  const [passing, setPassing] = useState<Bounds | null>(null);
  const centreTileId = useAppSelector((state) => state.region.centreTileId);
  const wantedTileIds = useAppSelector(selectWantedTileIds);
  const shownTileIds = useAppSelector(selectShownTileIds);
  const expectedTileIds = useAppSelector(selectAreasOutage) ? shownTileIds : wantedTileIds;
  const lacksLocation = useAppSelector(selectLocationProblem) !== null;
  const isBrowsing = lacksLocation || !following;

  // Looking around inside the walker's block sends nothing, so it cannot narrow down where they are.
  const isElsewhere =
    view && isBrowsing && !regionsCover(centreTileId ? blockAround(centreTileId) : [], view);
  const viewedTileId = isElsewhere ? tileOf(centreOf(view)) : null;
  useEffect(() => {
    dispatch(regionViewed(viewedTileId));
  }, [viewedTileId, dispatch]);

  const tileIdToKeep = lacksLocation && view && view.zoom >= PLACE_ZOOM ? tileOf(centreOf(view)) : null;
  useEffect(() => {
    if (tileIdToKeep) dispatch(regionViewedWithoutLocation(tileIdToKeep));
  }, [tileIdToKeep, dispatch]);

  return {
    view,
    visibleBounds: passing ?? view,
    onViewChange: useCallback((atRest) => {
      setView(atRest);
      setPassing(null);
    }, []),
    onViewPassing: setPassing,
    shownTileIds,
    partlyUnloaded: view !== null && wantedTileIds.length > 0 && !regionsCover(expectedTileIds, view),
  };
}
