import { divIcon, marker } from 'leaflet';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { AnchorProps } from '../markers/MapMarkers';
import { useLayer, useLngInView } from './leafletContext';

// Leaflet adds a marker's distance from the top to its z-index.
const Z_STEP = 10_000;

export function LeafletAnchor({ place, size, drop, zIndex, onPress, children }: AnchorProps): ReactElement {
  const { lat } = place;
  const lng = useLngInView(place.lng);
  const [{ host, layer }] = useState(() => {
    const html = Object.assign(document.createElement('div'), { className: 'map-anchor' });
    const iconAnchor: [number, number] = [size.width / 2, size.height / 2 - drop];
    const icon = divIcon({ html, className: '', iconSize: [size.width, size.height], iconAnchor });
    return { host: html, layer: marker({ lat, lng }, { icon, interactive: false, keyboard: false }) };
  });
  useEffect(() => {
    layer.setLatLng({ lat, lng }).setZIndexOffset(zIndex * Z_STEP);
  }, [layer, lat, lng, zIndex]);
  useLayer(layer);

  // A pointer's click goes on to the map, with its position. One from a keyboard has none.
  const onClick = useEffectEvent((event: MouseEvent) => {
    if (event.detail > 0) return;
    event.stopPropagation();
    onPress();
  });
  useEffect(() => {
    const listener = (event: MouseEvent): void => onClick(event);
    host.addEventListener('click', listener);
    return () => host.removeEventListener('click', listener);
  }, [host]);

  return createPortal(children, host);
}
