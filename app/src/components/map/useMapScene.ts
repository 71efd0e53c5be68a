import { cellOf, type LatLng, type WarningArea } from '@cwm/core';
import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { TOUCH_TARGET } from '../../theme/theme';
import { areasInView } from './geometry/areasInView';
import { areasUnder, markerUnder } from './geometry/underFinger';
import type { WarningMapProps } from './mapProps';
import { PIN_TARGET } from './markers/markers.styles';
import { useMarkerPlaces, type MarkerPlaces } from './markers/useMarkerPlaces';
import { useCamera, type CameraTracking, type JumpTo } from './useCamera';
import { useDrawings, type Drawing } from './useDrawings';
import { useSameItems } from './useSameItems';

const BADGE_TARGET = { width: 2 * TOUCH_TARGET, height: TOUCH_TARGET };

export interface MapScene extends CameraTracking, MarkerPlaces {
  /** The areas in view or just outside it. */
  readonly circles: readonly WarningArea[];
  readonly drawings: readonly Drawing[];
  /** A tap, which an offered square takes, or else a contact's pin, or else the areas beneath it. */
  readonly pressAt: (finger: LatLng) => void;
  readonly pressAreasAt: (finger: LatLng) => void;
}

/** Everything that the three maps decide alike. What is left to each is drawing it. */
export function useMapScene(props: WarningMapProps, jumpTo: JumpTo | null): MapScene {
  const { areas } = props;
  const camera = useCamera(props, jumpTo);
  const { view } = camera;
  const circles = useSameItems(useMemo(() => (view ? areasInView(areas, view) : []), [areas, view]));
  const places = useMarkerPlaces(props, view, circles);
  const drawings = useDrawings(props, view, circles, places.pins);

  // Read at the tap, so that the handlers stay the same and no marker redraws for them.
  const current = useRef({ props, view, places });
  useLayoutEffect(() => {
    current.current = { props, view, places };
  });

  const pressAreasAt = useCallback((finger: LatLng) => {
    const now = current.current;
    if (!now.view) return;
    const badge = markerUnder(finger, now.places.badges, now.view.zoom, BADGE_TARGET);
    const badged = badge?.isForEvent ? [badge.area] : badge?.areas;
    const found = areasUnder(finger, now.props.areas, now.view.zoom, badged);
    if (found.length > 0) now.props.onAreasPress(found);
  }, []);

  const pressAt = useCallback(
    (finger: LatLng) => {
      const now = current.current;
      const { offeredCellIds = [], onCellPress, onContactPress } = now.props;
      if (offeredCellIds.length > 0) return onCellPress?.(cellOf(finger));
      const pressed = now.view && markerUnder(finger, now.places.pins, now.view.zoom, PIN_TARGET);
      if (pressed) onContactPress(pressed.pin.id);
      else pressAreasAt(finger);
    },
    [pressAreasAt],
  );

  return { ...camera, ...places, circles, drawings, pressAt, pressAreasAt };
}
