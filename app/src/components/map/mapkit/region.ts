import { wrapLng, type LatLng } from '@cwm/core';
import type { LatLng as Coordinate, Region } from 'react-native-maps';
import { boundsOf, STREET_TILE_POINTS, type Camera, type Viewport } from '../geometry/viewport';

/** Apple's map ignores a place past ±180, and draws a line the short way round the world. */
export function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: Math.abs(lng) > 180 ? wrapLng(lng) : lng };
}

export function fromCoordinate({ latitude, longitude }: Coordinate): LatLng {
  return { lat: latitude, lng: longitude };
}

export function regionOf(view: Viewport): Region {
  const { south, west, north, east } = boundsOf(view);
  return { ...toCoordinate(view.centre), latitudeDelta: north - south, longitudeDelta: east - west };
}

export function cameraOf(region: Region, width: number): Camera {
  return {
    centre: fromCoordinate(region),
    zoom: Math.log2((360 * width) / STREET_TILE_POINTS / region.longitudeDelta),
  };
}
