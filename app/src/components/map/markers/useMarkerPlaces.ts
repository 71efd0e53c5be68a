import type { WarningArea } from '@cwm/core';
import { useMemo } from 'react';
import { arrowBoxes } from '../geometry/arrow';
import { placeBadges, type PlacedBadge } from '../geometry/badgePlaces';
import { placePins, type PlacedPin } from '../geometry/pins';
import { offsetOf, type Viewport } from '../geometry/viewport';
import type { WarningMapProps } from '../mapProps';
import { badgeRoom, pinRoom, SCALE_BOX, WALKER_ROOM } from './markers.styles';

export interface MarkerPlaces {
  readonly badges: readonly PlacedBadge[];
  readonly pins: readonly PlacedPin[];
}

/** The walker's dot stays where it is, pins make way for it, and badges make way for both. */
export function useMarkerPlaces(
  props: WarningMapProps,
  view: Viewport | null,
  circles: readonly WarningArea[],
): MarkerPlaces {
  const { walker, wayOut, contacts, markedCellId = null } = props;
  const { top, bottom } = props.insets;
  // A marker would take the tap that is meant for a square.
  const isChoosingSquare = (props.offeredCellIds?.length ?? 0) > 0;

  return useMemo(() => {
    if (!view || isChoosingSquare) return { badges: [], pins: [] };
    const dot = walker && { ...offsetOf(view, walker), ...WALKER_ROOM };
    const window = { x: 0, y: (top - bottom) / 2, width: view.width, height: view.height - top - bottom };
    const pins = placePins(contacts, view, dot, window, pinRoom);
    const scale = {
      ...SCALE_BOX,
      x: SCALE_BOX.left + (SCALE_BOX.width - view.width) / 2,
      y: top + SCALE_BOX.top + (SCALE_BOX.height - view.height) / 2,
    };
    const arrow = walker && wayOut ? arrowBoxes(walker, wayOut, view) : [];
    const badges = placeBadges(circles, view, {
      sizeOf: badgeRoom,
      window,
      obstacles: [scale, ...(dot ? [dot] : []), ...arrow, ...pins.map(({ box }) => box)],
      markedCellId,
    });
    return { badges, pins };
  }, [view, isChoosingSquare, walker, wayOut, contacts, circles, top, bottom, markedCellId]);
}
