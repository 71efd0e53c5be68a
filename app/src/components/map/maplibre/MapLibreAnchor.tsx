import { wrapLng } from '@cwm/core';
import { Marker } from '@maplibre/maplibre-react-native';
import type { ReactElement } from 'react';
import type { AnchorProps } from '../markers/MapMarkers';

/** Has no press handler: a marker's press bubbles up to the map's, with the finger's position. */
export function MapLibreAnchor({ place, drop, zIndex, children }: AnchorProps): ReactElement {
  return (
    <Marker lngLat={[wrapLng(place.lng), place.lat]} offset={[0, drop]} style={{ zIndex }}>
      {children}
    </Marker>
  );
}
