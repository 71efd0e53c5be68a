import { COMPASS_POINTS, wrapLng, type CompassPoint } from '../geo/distance';
import { cellBounds, cellOf, centreOf, type CellId } from '../geo/grid';

/** The eight cells around this one. It goes by place, because columns shift from one row of tiles to the next. */
export function cellsAround(cellId: CellId): Record<CompassPoint, CellId> {
  const bounds = cellBounds(cellId);
  const { lat, lng } = centreOf(bounds);
  const neighbour = (point: CompassPoint): CellId => {
    const step = (more: string, less: string): number =>
      Number(point.includes(more)) - Number(point.includes(less));
    const inRow = cellBounds(cellOf({ lat: lat + step('n', 's') * (bounds.north - bounds.south), lng }));
    const middle = centreOf(inRow);
    return cellOf({ lat: middle.lat, lng: wrapLng(middle.lng + step('e', 'w') * (inRow.east - inRow.west)) });
  };
  const cells = COMPASS_POINTS.map((point) => [point, neighbour(point)]);
  return Object.fromEntries(cells) as Record<CompassPoint, CellId>;
}
