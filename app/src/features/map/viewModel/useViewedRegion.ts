import { blockAround, centreOf, tileOf, type Bounds, type MapView, type TileId } from '@cwm/core';
import { useEffect, useState } from 'react';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { regionViewed } from '../../../store/areas/regionSlice';
import { selectWantedTileIds } from '../../../store/areas/selectors';
import { selectLocationProblem } from '../../../store/device/selectors';

interface ViewedRegion {
  readonly view: MapView | null;
  readonly setView: (view: MapView) => void;
  /** The view reaches past everything that is subscribed. */
  readonly partlyUnloaded: boolean;
}

function isCovered({ south, west, north, east }: Bounds, tileIds: readonly TileId[]): boolean {
  return [south, north].every((lat) => [west, east].every((lng) => tileIds.includes(tileOf({ lat, lng }))));
}

/** Loads the region that the user has moved the map to, beside the walker's own. */
export function useViewedRegion(following: boolean): ViewedRegion {
  const { dispatch } = useRuntime();
  const [view, setView] = useState<MapView | null>(null);
  const centreTileId = useAppSelector((state) => state.region.centreTileId);
  const wantedTileIds = useAppSelector(selectWantedTileIds);
  const isBrowsing = useAppSelector(selectLocationProblem) !== null || !following;

  // Looking around inside the walker's block sends nothing, so it cannot narrow down where they are.
  const isElsewhere = view && isBrowsing && !isCovered(view, centreTileId ? blockAround(centreTileId) : []);
  const viewedTileId = isElsewhere ? tileOf(centreOf(view)) : null;
  useEffect(() => void dispatch(regionViewed(viewedTileId)), [viewedTileId, dispatch]);

  return {
    view,
    setView,
    partlyUnloaded: view !== null && wantedTileIds.length > 0 && !isCovered(view, wantedTileIds),
  };
}
