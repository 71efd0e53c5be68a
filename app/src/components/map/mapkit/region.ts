import { wrapLng, type LatLng } from '@cwm/core';
import type { LatLng as Coordinate, Region } from 'react-native-maps';
import { boundsOf, TILE_SIZE, type Camera, type Viewport } from '../geometry/viewport';

export function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

export function fromCoordinate({ latitude, longitude }: Coordinate): LatLng {
  return { lat: latitude, lng: longitude };
}

/** Apple's map ignores a centre past ±180. */
export function centreCoordinate({ centre }: Camera): Coordinate {
  return { latitude: centre.lat, longitude: wrapLng(centre.lng) };
}

export function regionOf(view: Viewport): Region {
  const { south, west, north, east } = boundsOf(view);
  return { ...centreCoordinate(view), latitudeDelta: north - south, longitudeDelta: east - west };
}

export function cameraOf(region: Region, width: number): Camera {
  return {
    centre: fromCoordinate(region),
    zoom: Math.log2((360 * width) / TILE_SIZE / region.longitudeDelta),
  };
}
