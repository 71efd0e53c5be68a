import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { isLeaving } from './geometry/areasInView';
import {
  boundsOf,
  cameraOn,
  clamp,
  offsetOf,
  ZOOM,
  zoomToFit,
  type Camera,
  type Size,
  type Viewport,
} from './geometry/viewport';
import type { MapFocus, WarningMapProps } from './mapProps';

/** Moves the library's camera at once. An animation could be cut short by the next fix. */
export type JumpTo = (view: Viewport, zoomChanges: boolean) => void;

/** A smaller change is the library's rounding. */
const ZOOM_NOISE = 0.05;
/** Points that two fingers may drift before they are seen to pinch. */
const PINCH_DRIFT = 48;
/** A gesture that has been silent for this long is over, since not every one ends with an event. */
const GESTURE_MS = 1500;
/** For this long after a jump, the library may still report the zoom that it had before. */
const ECHO_MS = 1000;

/** The focus that the map keeps to, until the user moves it away. */
interface HeldFocus {
  readonly focus: MapFocus;
  /** Kept here, so that a late event from the library cannot change the zoom at which the map follows. */
  readonly zoom: number;
  /** Where the map went for it; null until it has. */
  readonly shown: Camera | null;
}

export interface CameraTracking {
  /** Null until the map has gone to its first focus. */
  readonly view: Viewport | null;
  /** Whether a zoom would keep the map where it is. */
  readonly isFollowing: () => boolean;
  readonly onLayout: (event: LayoutChangeEvent) => void;
  readonly onGesture: () => void;
  readonly onMove: (camera: Camera) => void;
  readonly onRest: (camera: Camera) => void;
}

const isZoomed = (from: Camera, to: Camera): boolean => Math.abs(to.zoom - from.zoom) > ZOOM_NOISE;

function drift(from: Camera, to: Camera): number {
  const { x, y } = offsetOf(from, to.centre);
  return Math.hypot(x, y);
}

/** Sends the map to each new focus and keeps track of what it shows. `jumpTo` is null until it is ready. */
export function useCamera(props: WarningMapProps, jumpTo: JumpTo | null): CameraTracking {
  const { focus, insets, onScreen, onUserMove, onViewChange, onViewPassing } = props;
  const { top, bottom } = insets;
  const [size, setSize] = useState<Size | null>(null);
  const [view, setView] = useState<Viewport | null>(null);
  const [zoomsByUser, setZoomsByUser] = useState(0);
  const latest = useRef<Viewport | null>(null);
  /** Null once the user has moved the map away from the focus. */
  const held = useRef<HeldFocus | null>(null);
  const gestureAt = useRef(-Infinity);
  const zoomedAt = useRef(-Infinity);

  const settle = useCallback(
    (next: Viewport) => {
      latest.current = next;
      gestureAt.current = -Infinity;
      setView(next);
      onViewChange({ ...boundsOf(next), zoom: next.zoom });
    },
    [onViewChange],
  );

  useEffect(() => {
    const before = held.current;
    // The zoom that fits a circle is not remembered, so the next focus goes back to the zoom from before.
    const named = focus.fitRadiusM ? null : focus.zoom;
    const zoom = named ?? before?.zoom ?? latest.current?.zoom ?? ZOOM.street;
    held.current = { focus, zoom, shown: before?.shown ?? null };
  }, [focus]);

  useEffect(() => {
    if (!jumpTo || !size || !onScreen) return;
    if (!held.current) {
      // The card, and so the insets, can change in the middle of a drag. That is no rest.
      const { current } = latest;
      if (current && (current.width !== size.width || current.height !== size.height))
        settle({ ...current, ...size });
      return;
    }
    const { focus: place, zoom, shown } = held.current;
    // A fix must not pull the map from under the user's fingers.
    if (shown && place.isFollowed && performance.now() - gestureAt.current < GESTURE_MS) return;
    const fitting = place.fitRadiusM ? zoomToFit(place, place.fitRadiusM, size, { top, bottom }) : ZOOM.max;
    const wished = place.fitRadiusM ? (place.zoom ?? zoom) : zoom;
    const next = {
      ...cameraOn(place, clamp(Math.min(wished, fitting), ZOOM.min, ZOOM.max), { top, bottom }),
      ...size,
    };
    const zoomChanges = !latest.current || isZoomed(latest.current, next);
    if (zoomChanges) zoomedAt.current = performance.now();
    held.current = { ...held.current, shown: next };
    settle(next);
    jumpTo(next, zoomChanges);
  }, [focus, top, bottom, size, onScreen, zoomsByUser, jumpTo, settle]);

  const handlers = useMemo(() => {
    const isFollowing = (): boolean => held.current?.focus.isFollowed ?? false;
    const isInGesture = (): boolean => gestureAt.current > -Infinity;
    const releaseFocus = (): void => {
      held.current = null;
      gestureAt.current = -Infinity;
      onUserMove();
    };
    return {
      isFollowing,
      onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
        const { width, height } = layout;
        // A browser lays out a covered screen at no size.
        if (width === 0 || height === 0) return;
        setSize((old) => (old?.width === width && old.height === height ? old : { width, height }));
      },
      onGesture: () => {
        if (!held.current?.shown) return;
        if (isFollowing()) gestureAt.current = performance.now();
        else releaseFocus();
      },
      onMove: (camera: Camera) => {
        const shown = held.current?.shown;
        if (shown && isInGesture()) {
          gestureAt.current = performance.now();
          if (!isZoomed(shown, camera) && drift(shown, camera) > PINCH_DRIFT) releaseFocus();
        }
        if (latest.current === null || !isLeaving(latest.current, camera)) return;
        latest.current = { ...latest.current, ...camera };
        setView(latest.current);
        if (!held.current) onViewPassing(boundsOf(latest.current));
      },
      onRest: (camera: Camera) => {
        if (latest.current === null) return;
        const hold = held.current;
        // Android reports a double tap as no gesture at all.
        const isEcho = !isInGesture() && performance.now() - zoomedAt.current < ECHO_MS;
        if (hold?.shown && isZoomed(hold.shown, camera) && !isEcho) {
          if (isFollowing()) {
            held.current = { ...hold, zoom: camera.zoom };
            latest.current = { ...latest.current, ...camera };
            gestureAt.current = -Infinity;
            // The view is reported once it is back on the walker.
            return setZoomsByUser((count) => count + 1);
          }
          releaseFocus();
        } else if (hold?.shown && isInGesture() && drift(hold.shown, camera) > 1) releaseFocus();
        settle({ ...latest.current, ...camera });
      },
    };
  }, [onUserMove, onViewPassing, settle]);

  return { view, ...handlers };
}
