import { areaCentre, cellBounds, type CellId, type LatLng, type WarningArea } from '@cwm/core';
import { useMemo } from 'react';
import { arrowCorners } from './geometry/arrow';
import type { PlacedPin } from './geometry/pins';
import { circleRing, cornersOf } from './geometry/rings';
import { veilAround } from './geometry/veil';
import { metresPerPoint, roughLng, type Viewport } from './geometry/viewport';
import { zonesOf, type Polygon } from './geometry/zones';
import type { WarningMapProps } from './mapProps';
import { useShapeStyles, type ShapeStyle } from './shapeStyles';
import { useSameItems } from './useSameItems';

/** Below this zoom a circle is a dot, too small for an outline. */
export const OUTLINE_ZOOM = 12.5;
const CLOSE_ZOOM = 15.5;
/** Enough for a circle to look round. */
const SIDES = { distant: 12, usual: 48, close: 128 };
/** The radius of the dot at a contact's true place, when their pin had to step aside. A leader line joins them. */
const STANDING_AT_POINTS = 5;
const NONE: readonly never[] = [];

/** Shapes in one style. Their arrays stay the same for as long as they have not changed. */
export type Drawing = { readonly name: string; readonly style: ShapeStyle } & (
  { readonly polygons: readonly Polygon[] } | { readonly lines: readonly (readonly LatLng[])[] }
);

function useSquares(cellIds: readonly CellId[]): readonly Polygon[] {
  const same = useSameItems(cellIds);
  return useMemo(() => same.map((cellId) => [cornersOf(cellBounds(cellId))]), [same]);
}

function useDisc(centre: LatLng | null | undefined, radiusM = Infinity): readonly Polygon[] {
  const { lat, lng } = centre ?? { lat: 0, lng: 0 };
  // A phone may give no accuracy, and no library can draw an endless circle.
  return useMemo(
    () => (Number.isFinite(radiusM) ? [[circleRing({ lat, lng }, radiusM)]] : NONE),
    [lat, lng, radiusM],
  );
}

/** Everything that is drawn between the streets and the markers: always the same names, from the bottom up. */
export function useDrawings(
  props: WarningMapProps,
  view: Viewport | null,
  circles: readonly WarningArea[],
  pins: readonly PlacedPin[],
): readonly Drawing[] {
  const { loadedRegionIds, walker, wayOut, outlinedCellId, offeredCellIds = NONE, markedCellId } = props;
  const styles = useShapeStyles();
  const zoom = view?.zoom ?? 0;
  const isDistant = zoom < OUTLINE_ZOOM;
  const sides = SIDES[isDistant ? 'distant' : zoom < CLOSE_ZOOM ? 'usual' : 'close'];
  const nearLng = roughLng(view?.centre.lng ?? 0);

  const zones = useMemo(() => zonesOf(circles, nearLng, sides), [circles, nearLng, sides]);
  const veil = useMemo(
    () => veilAround(loadedRegionIds).map((patch) => [cornersOf(patch)]),
    [loadedRegionIds],
  );
  const offered = useSquares(offeredCellIds);
  const cell = useSquares(outlinedCellId ? [outlinedCellId] : NONE);
  const halo = useDisc(walker, walker?.accuracyM);
  const arrow = useMemo(() => {
    const corners = walker && wayOut && !isDistant && arrowCorners(walker, wayOut, zoom);
    return corners ? [[corners]] : NONE;
  }, [walker, wayOut, isDistant, zoom]);
  const marked = circles.find(({ cellId }) => cellId === markedCellId);
  const mark = useDisc(marked && areaCentre(marked), marked?.radiusM);
  const moved = useSameItems(pins.filter(({ pin, place }) => place !== pin));
  const { leaders, standingAt } = useMemo(
    () => ({
      leaders: moved.length > 0 ? moved.map(({ pin, place }) => [pin, place]) : NONE,
      standingAt:
        moved.length > 0
          ? moved.map(({ pin }) => [circleRing(pin, STANDING_AT_POINTS * metresPerPoint(pin.lat, zoom))])
          : NONE,
    }),
    [moved, zoom],
  );

  return [
    { name: 'veil', style: styles.veil, polygons: veil },
    ...zones.map(({ level, polygons }) => ({
      name: `zone-${level}`,
      style: styles.levels[level][isDistant ? 'distantZone' : 'zone'],
      polygons,
    })),
    ...zones.map(({ level, edges }) => ({
      name: `edge-${level}`,
      style: styles.levels[level].edge,
      lines: isDistant ? NONE : edges,
    })),
    { name: 'mark-casing', style: styles.markCasing, polygons: mark },
    { name: 'mark', style: styles.mark, polygons: mark },
    { name: 'offered-cells', style: styles.offeredCell, polygons: offered },
    { name: 'outlined-cell', style: styles.cell, polygons: cell },
    { name: 'accuracy-halo', style: styles.halo, polygons: halo },
    { name: 'way-out', style: styles.wayOut, polygons: arrow },
    { name: 'leaders', style: styles.leader, lines: leaders },
    { name: 'standing-at', style: styles.standingAt, polygons: standingAt },
  ];
}
