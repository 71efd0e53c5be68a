import { centreOf, regionView, tileBounds, type LatLng } from '@cwm/core';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { MapFocus } from '../../../components/map/mapProps';
import { useRuntime } from '../../../hooks/useRuntime';
import { changeWatcher } from '../../../store/changes';
import { selectPairing } from '../../../store/contacts/selectors';
import { selectLocationProblem } from '../../../store/device/selectors';
import { selectWalker } from '../../../store/position/selectors';
import type { State } from '../../../store/state';

const STREET_ZOOM = 15;
const TOWN_ZOOM = 12;

/** What an open sheet speaks of. A circle is brought into view whole, and a contact is followed. */
export type MapSubject =
  | { readonly kind: 'circle'; readonly centre: LatLng; readonly radiusM: number }
  | { readonly kind: 'contact'; readonly pairingId: string };

export interface MapFollowing {
  readonly focus: MapFocus;
  /** The map goes with the walker. */
  readonly following: boolean;
  /** From the user's drag until `follow`. A sheet that takes the map elsewhere does not count. */
  readonly isMovedByUser: boolean;
  readonly follow: () => void;
  readonly letGo: () => void;
}

export const atStreetLevel = ({ lat, lng }: LatLng): MapFocus => ({ lat, lng, zoom: STREET_ZOOM });

function placeOf(subject: MapSubject | null, state: State): LatLng | null {
  if (!subject) return selectWalker(state);
  if (subject.kind === 'circle') return subject.centre;
  return selectPairing(state, subject.pairingId)?.theirFix ?? null;
}

function firstFocus(state: State): MapFocus {
  const walker = selectWalker(state);
  if (walker) return { ...atStreetLevel(walker), isFollowed: true };
  const { lastViewedTileId, centreTileId } = state.region;
  const tileId = lastViewedTileId ?? (selectLocationProblem(state) ? null : centreTileId);
  return tileId
    ? { ...centreOf(tileBounds(tileId)), zoom: TOWN_ZOOM }
    : regionView(state.device.locale.region);
}

/**
 * The map goes to each new `subject`, and without one it follows the walker. It stays where the user
 * moves it, and keeps whatever zoom they choose.
 */
export function useMapFocus(subject: MapSubject | null): MapFollowing {
  const { store } = useRuntime();
  const [focus, setFocus] = useState(() => firstFocus(store.getState()));
  const [userMove, setUserMove] = useState<{ awayFrom: MapSubject | null } | null>(null);
  const hasFoundWalker = useRef(focus.isFollowed ?? false);
  const isLetGo = userMove !== null && (subject === null || subject === userMove.awayFrom);

  useEffect(() => {
    if (isLetGo) return;
    const [hasMoved, hasLocationChanged] = [changeWatcher(), changeWatcher()];
    hasLocationChanged(selectLocationProblem(store.getState()));
    const hasFound = subject ? { current: false } : hasFoundWalker;
    const keepUp = (): void => {
      const state = store.getState();
      const place = placeOf(subject, state);
      // After a restart the phone says only a moment later that location is not to be had.
      if (hasLocationChanged(selectLocationProblem(state)) && !subject && !hasFound.current)
        setFocus(firstFocus(state));
      if (!hasMoved(place?.lat, place?.lng) || !place) return;
      setFocus(
        subject?.kind === 'circle'
          ? { ...atStreetLevel(place), fitRadiusM: subject.radiusM }
          : { ...atStreetLevel(place), ...(hasFound.current && { zoom: null }), isFollowed: true },
      );
      hasFound.current = true;
    };
    keepUp();
    return store.subscribe(keepUp);
  }, [subject, isLetGo, store]);

  return {
    focus,
    following: !subject && !userMove,
    isMovedByUser: userMove !== null,
    follow: useCallback(() => setUserMove(null), []),
    letGo: useCallback(() => setUserMove({ awayFrom: subject }), [subject]),
  };
}
