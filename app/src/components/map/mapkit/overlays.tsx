import type { LatLng } from '@cwm/core';
import { memo, type ReactElement } from 'react';
import { Polygon, Polyline } from 'react-native-maps';
import type { Polygon as Rings } from '../geometry/zones';
import type { ShapeStyle } from '../shapeStyles';
import type { Drawing } from '../useDrawings';
import { toCoordinate } from './region';

/** Names a shape by its corners, so that one which has not changed is not sent to the map again. */
function keyOf(points: readonly LatLng[]): string {
  const sum = (axis: keyof LatLng): string =>
    points.reduce((total, point) => total + point[axis], 0).toFixed(6);
  return `${points.length} ${points[0]?.lat.toFixed(6)} ${sum('lat')} ${sum('lng')}`;
}

const hasSameStyle = (a: { style: ShapeStyle }, b: { style: ShapeStyle }): boolean => a.style === b.style;

const Patch = memo(function Patch({ rings, style }: { rings: Rings; style: ShapeStyle }): ReactElement {
  const [outer = [], ...holes] = rings.map((ring) => ring.map(toCoordinate));
  return (
    <Polygon
      coordinates={outer}
      holes={holes}
      fillColor={style.fill}
      strokeColor={style.outline}
      strokeWidth={style.outlineWidth}
    />
  );
}, hasSameStyle);

const Line = memo(function Line({
  line,
  style,
}: {
  line: readonly LatLng[];
  style: ShapeStyle;
}): ReactElement {
  return (
    <Polyline
      coordinates={line.map(toCoordinate)}
      strokeColor={style.outline}
      strokeWidth={style.outlineWidth}
      lineDashPattern={style.dash && [...style.dash]}
      lineCap="butt"
    />
  );
}, hasSameStyle);

export const Shapes = memo(function Shapes(drawing: Drawing): ReactElement[] {
  const { style } = drawing;
  const shapes =
    'lines' in drawing
      ? drawing.lines.map((line) => <Line key={keyOf(line)} line={line} style={style} />)
      : drawing.polygons.map((rings) => <Patch key={keyOf(rings.flat())} rings={rings} style={style} />);
  // Two people at one place give the same shape twice.
  return [...new Map(shapes.map((shape) => [shape.key, shape])).values()];
});
