import { Map as LeafletMap, svg, type LatLngExpression, type LeafletMouseEvent, type Point } from 'leaflet';
import { useCallback, useEffect, useMemo, useRef, useState, type RefCallback } from 'react';
import { ZOOM, type Camera } from '../geometry/viewport';
import type { WarningMapProps } from '../mapProps';
import type { JumpTo } from '../useCamera';
import { useMapScene, type MapScene } from '../useMapScene';

interface LeafletScene {
  readonly attach: RefCallback<HTMLDivElement>;
  readonly map: LeafletMap | null;
  readonly scene: MapScene;
}

class ExactMap extends LeafletMap {
  /** A fitted zoom has a fraction. The user's own zooms stay whole, where street tiles are sharpest. */
  jumpTo(centre: LatLngExpression, zoom: number): void {
    this.options.zoomSnap = 0;
    this.setView(centre, zoom, { animate: false });
    this.options.zoomSnap = 1;
  }

  /** Leaflet would round each corner of a shape to a whole pixel, which makes a curve wobble. */
  override latLngToLayerPoint(place: LatLngExpression): Point {
    return this.project(place).subtract(this.getPixelOrigin());
  }
}

function openMap(container: HTMLElement): ExactMap {
  return new ExactMap(container, {
    attributionControl: false,
    zoomControl: false,
    boxZoom: false,
    trackResize: false,
    fadeAnimation: false,
    minZoom: ZOOM.min,
    maxZoom: ZOOM.max,
    // Shapes are clipped anew only when a drag ends, so draw as far as one drag can go.
    renderer: svg({ padding: 1 }),
  }).setView([0, 0], ZOOM.min);
}

/** Opens a Leaflet map in the attached element, and ties its camera and its clicks to the scene. */
export function useLeafletMap(props: WarningMapProps): LeafletScene {
  const [map, setMap] = useState<ExactMap | null>(null);
  const jumping = useRef(false);

  const attach = useCallback((container: HTMLDivElement) => {
    const opened = openMap(container);
    setMap(opened);
    return () => {
      opened.remove();
    };
  }, []);

  const jumpTo = useMemo<JumpTo | null>(
    () =>
      map &&
      (({ centre, zoom }) => {
        // Leaflet fires the same events as for a gesture, but before this returns.
        jumping.current = true;
        map.invalidateSize({ animate: false });
        map.jumpTo(centre, zoom);
        jumping.current = false;
      }),
    [map],
  );

  const scene = useMapScene(props, jumpTo);
  const { view, isFollowing, onGesture, onMove, onRest, pressAt } = scene;

  useEffect(() => {
    if (props.onScreen) map?.invalidateSize({ animate: false });
  }, [map, props.onScreen, view?.width, view?.height]);

  useEffect(() => {
    if (!map) return;
    const camera = (): Camera => ({ centre: map.getCenter(), zoom: map.getZoom() });
    const handlers = {
      movestart: () => jumping.current || onGesture(),
      move: () => jumping.current || onMove(camera()),
      moveend: () => {
        if (!jumping.current) onRest(camera());
        // Leaflet reads these as each gesture begins.
        const about = isFollowing() ? 'center' : true;
        Object.assign(map.options, { scrollWheelZoom: about, doubleClickZoom: about, touchZoom: about });
      },
      click: ({ originalEvent }: LeafletMouseEvent) => {
        // The second click of a double click zooms.
        if (originalEvent.detail < 2) pressAt(map.mouseEventToLatLng(originalEvent));
      },
    };
    map.on(handlers);
    return () => {
      map.off(handlers);
    };
  }, [map, isFollowing, onGesture, onMove, onRest, pressAt]);

  return { attach, map, scene };
}
