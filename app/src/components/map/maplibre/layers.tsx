import { GeoJSONSource, Layer } from '@maplibre/maplibre-react-native';
import { memo, type ReactElement } from 'react';
import type { ShapeStyle } from '../shapeStyles';
import type { Drawing } from '../useDrawings';
import { featureCollection, lineFeature, polygonFeature } from './geoJson';

export const LOWEST_SHAPE_LAYER = 'veil-fill';

interface SourceProps {
  readonly id: string;
  readonly data: string;
  readonly style: ShapeStyle;
  readonly isFilled: boolean;
}

const Source = memo(function Source({ id, data, style, isFilled }: SourceProps): ReactElement {
  const { fill, outline, outlineWidth, dash } = style;
  // MapLibre measures dashes in line widths.
  const dashes = dash && { 'line-dasharray': dash.map((length) => length / outlineWidth) };
  return (
    // Any tolerance would simplify small circles away when zoomed out.
    <GeoJSONSource id={id} data={data} tolerance={0}>
      {isFilled && (
        <Layer id={`${id}-fill`} type="fill" paint={{ 'fill-color': fill, 'fill-antialias': false }} />
      )}
      <Layer
        id={`${id}-outline`}
        type="line"
        paint={{ 'line-color': outline, 'line-width': outlineWidth, ...dashes }}
      />
    </GeoJSONSource>
  );
});

export const Shapes = memo(function Shapes(drawing: Drawing): ReactElement {
  const features = 'lines' in drawing ? drawing.lines.map(lineFeature) : drawing.polygons.map(polygonFeature);
  return (
    <Source
      id={drawing.name}
      data={featureCollection(features)}
      style={drawing.style}
      isFilled={'polygons' in drawing}
    />
  );
});
