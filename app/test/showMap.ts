import type { LatLng } from '@cwm/core';
import { boundsOf } from '../src/components/map/geometry/viewport';
import type { Runtime } from '../src/store/runtime';
import { streetsViewed } from '../src/store/streets/streetsSlice';

/** Tells the store that a map of a phone's size shows this place. */
export function showMap({ dispatch }: Runtime, centre: LatLng, zoom: number, isFollowing: boolean): void {
  dispatch(streetsViewed({ ...boundsOf({ centre, zoom, width: 390, height: 844 }), zoom, isFollowing }));
}
