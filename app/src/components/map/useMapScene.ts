import { cellBounds, type Bounds, type LatLng, type WarningArea } from '@cwm/core';
import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { areasInView, badgedAreas } from './geometry/areasInView';
import { areasUnder, pinUnder } from './geometry/underFinger';
import { veilAround } from './geometry/veil';
import type { WarningMapProps } from './mapProps';
import { BADGE_SIZE } from './markers/markers.styles';
import { useTileWatch } from './tiles/useTileWatch';
import { useCamera, type CameraTracking, type JumpTo } from './useCamera';

export interface MapScene extends CameraTracking {
  readonly circles: readonly WarningArea[];
  readonly badges: readonly WarningArea[];
  readonly veil: readonly Bounds[];
  readonly cell: Bounds | null;
  /** The walker, unless the phone gave no accuracy: no library can draw an endless circle. */
  readonly halo: WarningMapProps['walker'];
  readonly tilesWanted: boolean;
  /** Rises when the tile host is back, since no library asks again for a tile that failed. */
  readonly tileRound: number;
  /** A tap, which a contact's pin takes before the areas beneath it. */
  readonly pressAt: (finger: LatLng) => void;
  readonly pressAreasAt: (finger: LatLng) => void;
}

/** Everything that the three maps decide alike. What is left to each is drawing it. */
export function useMapScene(props: WarningMapProps, jumpTo: JumpTo | null): MapScene {
  const { areas, loadedTileIds, outlinedCellId, onScreen, tileUrl, onTilesAvailableChange } = props;
  const camera = useCamera(props, jumpTo);
  const { view } = camera;

  const circles = useMemo(() => (view ? areasInView(areas, view) : []), [areas, view]);
  const badges = useMemo(() => (view ? badgedAreas(circles, view, BADGE_SIZE) : []), [circles, view]);
  const veil = useMemo(() => veilAround(loadedTileIds), [loadedTileIds]);
  const cell = useMemo(() => (outlinedCellId ? cellBounds(outlinedCellId) : null), [outlinedCellId]);
  const tileRound = useTileWatch(tileUrl, onScreen ? view : null, onTilesAvailableChange);

  // Read at the tap, so that the handlers stay the same and no marker redraws for them.
  const current = useRef({ props, view });
  useLayoutEffect(() => {
    current.current = { props, view };
  });

  const pressAreasAt = useCallback((finger: LatLng) => {
    const now = current.current;
    const found = now.view ? areasUnder(finger, now.props.areas, now.view.zoom) : [];
    if (found.length > 0) now.props.onAreasPress(found);
  }, []);

  const pressAt = useCallback(
    (finger: LatLng) => {
      const now = current.current;
      const pin = now.view && pinUnder(finger, now.props.contacts, now.view.zoom);
      if (pin) now.props.onContactPress(pin.id);
      else pressAreasAt(finger);
    },
    [pressAreasAt],
  );

  const halo = Number.isFinite(props.walker?.accuracyM) ? props.walker : null;
  const tilesWanted = onScreen && view !== null;
  return { ...camera, circles, badges, veil, cell, halo, tilesWanted, tileRound, pressAt, pressAreasAt };
}
