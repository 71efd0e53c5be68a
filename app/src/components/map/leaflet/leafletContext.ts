import type { Layer, Map as LeafletMap } from 'leaflet';
import { createContext, use, useEffect } from 'react';
import { lngNear } from '../geometry/viewport';

export const LeafletMapContext = createContext<LeafletMap | null>(null);
export const ViewLngContext = createContext(0);

/** Leaflet repeats the world side by side but draws a shape once, so each goes to the world that is in view. */
export function useLngInView(lng: number): number {
  return lngNear(lng, use(ViewLngContext));
}

/** Keeps the layer on the map for as long as the component is mounted. */
export function useLayer(layer: Layer): void {
  const map = use(LeafletMapContext);
  useEffect(() => {
    map?.addLayer(layer);
    return () => {
      layer.remove();
    };
  }, [map, layer]);
}
