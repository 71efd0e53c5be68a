import { centreOf, regionView, regionTileBounds, type LatLng } from '@cwm/core';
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
  /** From the user's drag until `recentre`. A sheet that takes the map elsewhere does not count. */
  readonly isMovedByUser: boolean;
  readonly recentre: () => void;
  readonly onUserMove: () => void;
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
  const regionId = lastViewedTileId ?? (selectLocationProblem(state) ? null : centreTileId);
  return regionId
    ? { ...centreOf(regionTileBounds(regionId)), zoom: TOWN_ZOOM }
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
  const isLeftToUser = userMove !== null && (subject === null || subject === userMove.awayFrom);

  useEffect(() => {
    if (isLeftToUser) return;
    const [hasMoved, hasLocationChanged] = [changeWatcher(), changeWatcher()];
    hasLocationChanged(selectLocationProblem(store.getState()));
    const hasFound = subject ? { current: false } : hasFoundWalker;
    const keepUp = (): void => {
      const state = store.getState();
      const place = placeOf(subject, state);
      // At a start, a denied location is known only a moment later, and then the map opens elsewhere.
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
  }, [subject, isLeftToUser, store]);

  return {
    focus,
    following: !subject && !userMove,
    isMovedByUser: userMove !== null,
    recentre: useCallback(() => setUserMove(null), []),
    onUserMove: useCallback(() => setUserMove({ awayFrom: subject }), [subject]),
  };
}
