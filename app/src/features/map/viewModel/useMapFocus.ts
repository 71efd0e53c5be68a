import {
  areaCentre,
  centreOf,
  regionView,
  tileBounds,
  type LatLng,
  type PrecisePosition,
  type WarningArea,
} from '@cwm/core';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { MapFocus } from '../../../components/map/mapProps';
import { useRuntime } from '../../../hooks/useRuntime';
import { selectLocationProblem } from '../../../store/device/selectors';
import { selectWalker } from '../../../store/position/selectors';
import type { Runtime } from '../../../store/runtime';

const STREET_ZOOM = 15;
const TOWN_ZOOM = 12;

export interface MapFollowing {
  readonly focus: MapFocus;
  readonly following: boolean;
  readonly follow: () => void;
  readonly letGo: () => void;
  readonly lookAt: (place: LatLng) => void;
  /** Stops following, and brings the whole area into view between the map's insets. */
  readonly showArea: (area: WarningArea) => void;
}

export const atStreetLevel = ({ lat, lng }: LatLng): MapFocus => ({ lat, lng, zoom: STREET_ZOOM });
const onWalker = ({ lat, lng }: LatLng, zoom: number | null): MapFocus => ({
  lat,
  lng,
  zoom,
  isFollowed: true,
});

function firstFocus({ getState }: Runtime): MapFocus {
  const state = getState();
  const walker = selectWalker(state);
  if (walker) return onWalker(walker, STREET_ZOOM);
  const lastTileId = selectLocationProblem(state) ? null : state.region.centreTileId;
  return lastTileId
    ? { ...centreOf(tileBounds(lastTileId)), zoom: TOWN_ZOOM }
    : regionView(state.device.locale.region);
}

/** The map follows the walker until they move it themselves, and keeps whatever zoom they choose. */
export function useMapFocus(): MapFollowing {
  const runtime = useRuntime();
  const [focus, setFocus] = useState(() => firstFocus(runtime));
  const [following, setFollowing] = useState(true);
  const hasFoundWalker = useRef(focus.isFollowed ?? false);

  useEffect(() => {
    if (!following) return;
    let shown: PrecisePosition | null = null;
    let hadProblem = false;
    const keepUp = (): void => {
      // After a restart the phone says only a moment later that location is not to be had.
      const hasProblem = selectLocationProblem(runtime.getState()) !== null;
      if (hasProblem && !hadProblem && !hasFoundWalker.current) setFocus(firstFocus(runtime));
      hadProblem = hasProblem;
      const walker = selectWalker(runtime.getState());
      if (walker && (walker.lat !== shown?.lat || walker.lng !== shown.lng)) {
        setFocus(onWalker(walker, hasFoundWalker.current ? null : STREET_ZOOM));
        hasFoundWalker.current = true;
      }
      shown = walker;
    };
    keepUp();
    return runtime.store.subscribe(keepUp);
  }, [following, runtime]);

  const follow = useCallback(() => setFollowing(true), []);
  const letGo = useCallback(() => setFollowing(false), []);
  const lookAt = useCallback((place: LatLng) => {
    setFollowing(false);
    setFocus(atStreetLevel(place));
  }, []);
  const showArea = useCallback((area: WarningArea) => {
    setFollowing(false);
    setFocus({ ...atStreetLevel(areaCentre(area)), fitRadiusM: area.radiusM });
  }, []);
  return { focus, following, follow, letGo, lookAt, showArea };
}
