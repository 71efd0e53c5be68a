import type { LatLng } from '@cwm/core';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { isLeaving } from './geometry/areasInView';
import { boundsOf, cameraOn, clamp, ZOOM, type Camera, type Size, type Viewport } from './geometry/viewport';
import type { WarningMapProps } from './mapProps';

/**
 * Moves the library's camera at once. An animation could be cut short by the next fix, and would fetch
 * the tiles of every place on the way.
 */
export type JumpTo = (view: Viewport, zoomChanges: boolean) => void;

interface HeldFocus {
  readonly place: LatLng;
  /** Kept here, so that a late event from the library cannot change the zoom at which the map follows. */
  readonly zoom: number;
  /** The map has yet to go to this zoom, even if a later focus named none. */
  readonly zoomIsDue: boolean;
}

export interface CameraTracking {
  /** Null until the map has gone to its first focus. */
  readonly view: Viewport | null;
  readonly onLayout: (event: LayoutChangeEvent) => void;
  readonly onGesture: () => void;
  readonly onMove: (camera: Camera) => void;
  readonly onRest: (camera: Camera) => void;
}

/** Sends the map to each new focus and keeps track of what it shows. `jumpTo` is null until it is ready. */
export function useCamera(props: WarningMapProps, jumpTo: JumpTo | null): CameraTracking {
  const { focus, insets, onScreen, onUserMove, onViewChange } = props;
  const { top, bottom } = insets;
  const [size, setSize] = useState<Size | null>(null);
  const [view, setView] = useState<Viewport | null>(null);
  const latest = useRef<Viewport | null>(null);
  /** Null once the user has moved the map away from the focus. */
  const held = useRef<HeldFocus | null>(null);
  const inGesture = useRef(false);

  const settle = useCallback(
    (next: Viewport) => {
      latest.current = next;
      inGesture.current = false;
      setView(next);
      onViewChange(boundsOf(next));
    },
    [onViewChange],
  );

  useEffect(() => {
    const zoom = focus.zoom ?? held.current?.zoom ?? latest.current?.zoom ?? ZOOM.street;
    const zoomIsDue = focus.zoom !== null || (held.current?.zoomIsDue ?? latest.current === null);
    held.current = { place: focus, zoom: clamp(zoom, ZOOM.min, ZOOM.max), zoomIsDue };
  }, [focus]);

  useEffect(() => {
    if (!jumpTo || !size || !onScreen) return;
    if (held.current) {
      const { place, zoom, zoomIsDue } = held.current;
      const next = { ...cameraOn(place, zoom, { top, bottom }), ...size };
      held.current = { place, zoom, zoomIsDue: false };
      settle(next);
      jumpTo(next, zoomIsDue);
    } else if (latest.current) {
      settle({ ...latest.current, ...size });
    }
  }, [focus, top, bottom, size, onScreen, jumpTo, settle]);

  const handlers = useMemo(
    () => ({
      onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
        const { width, height } = layout;
        // A browser lays out a covered screen at no size.
        if (width === 0 || height === 0) return;
        setSize((old) => (old?.width === width && old.height === height ? old : { width, height }));
      },
      onGesture: () => {
        if (latest.current === null || inGesture.current) return;
        inGesture.current = true;
        held.current = null;
        onUserMove();
      },
      onMove: (camera: Camera) => {
        if (latest.current === null || !isLeaving(latest.current, camera)) return;
        latest.current = { ...latest.current, ...camera };
        setView(latest.current);
      },
      onRest: (camera: Camera) => {
        if (latest.current !== null) settle({ ...latest.current, ...camera });
      },
    }),
    [onUserMove, settle],
  );

  return { view, ...handlers };
}
