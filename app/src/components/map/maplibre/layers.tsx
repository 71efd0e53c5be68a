import { LEVELS } from '@cwm/core';
import { GeoJSONSource, Layer, RasterSource } from '@maplibre/maplibre-react-native';
import { memo, useMemo, type ReactElement } from 'react';
import { useTheme } from '../../../theme/theme';
import { circleRing, cornersOf } from '../geometry/rings';
import { TILE_SIZE } from '../geometry/viewport';
import { useShapeStyles, type ShapeStyle } from '../shapeStyles';
import { MAX_TILE_ZOOM } from '../tiles/tileRequests';
import type { MapScene } from '../useMapScene';
import { areaFeature, featureCollection, polygonFeature } from './geoJson';

const GROUND_LAYER = 'ground';
// Each names every property, since the library does not reset one that is left out.
const DAY_TILES = {
  'raster-brightness-min': 0,
  'raster-brightness-max': 1,
  'raster-hue-rotate': 0,
  'raster-saturation': 0,
};
// A minimum above the maximum inverts lightness, and the hues are turned back.
const NIGHT_TILES = {
  'raster-brightness-min': 0.9,
  'raster-brightness-max': 0.08,
  'raster-hue-rotate': 180,
  'raster-saturation': -0.55,
};

export const Ground = memo(function Ground(): ReactElement {
  return <Layer id={GROUND_LAYER} type="background" paint={{ 'background-color': useTheme().page }} />;
});

export const Tiles = memo(function Tiles({ url }: { url: string }): ReactElement {
  const paint = useTheme().dark ? NIGHT_TILES : DAY_TILES;
  return (
    <RasterSource id="tiles" tiles={[url]} tileSize={TILE_SIZE} maxzoom={MAX_TILE_ZOOM}>
      <Layer id="tiles" type="raster" afterId={GROUND_LAYER} paint={paint} />
    </RasterSource>
  );
});

interface PolygonsProps {
  readonly id: string;
  readonly data: string;
  readonly style: ShapeStyle;
}

const Polygons = memo(function Polygons({ id, data, style }: PolygonsProps): ReactElement {
  const { fill, outline, outlineWidth, dash } = style;
  // MapLibre measures dashes in line widths.
  const dashes = dash && { 'line-dasharray': dash.map((length) => length / outlineWidth) };
  return (
    // Any tolerance would simplify small circles away when zoomed out.
    <GeoJSONSource id={id} data={data} tolerance={0}>
      <Layer id={`${id}-fill`} type="fill" paint={{ 'fill-color': fill, 'fill-antialias': false }} />
      <Layer
        id={`${id}-outline`}
        type="line"
        paint={{ 'line-color': outline, 'line-width': outlineWidth, ...dashes }}
      />
    </GeoJSONSource>
  );
});

type ShapesProps = Pick<MapScene, 'veil' | 'circles' | 'cell' | 'halo'>;

/** Layers stack in the order of their mounting, so each stays mounted even when it is empty. */
export function Shapes({ veil, circles, cell, halo }: ShapesProps): ReactElement {
  const styles = useShapeStyles();
  const veilData = useMemo(() => featureCollection(veil.map(cornersOf).map(polygonFeature)), [veil]);
  const levels = useMemo(
    () =>
      LEVELS.map((level) => ({
        level,
        data: featureCollection(circles.filter((area) => area.level === level).map(areaFeature)),
      })),
    [circles],
  );
  const cellData = featureCollection(cell ? [polygonFeature(cornersOf(cell))] : []);
  const haloData = featureCollection(halo ? [polygonFeature(circleRing(halo, halo.accuracyM))] : []);
  return (
    <>
      <Polygons id="veil" data={veilData} style={styles.veil} />
      {levels.map(({ level, data }) => (
        <Polygons key={level} id={`level-${level}`} data={data} style={styles.areas[level]} />
      ))}
      <Polygons id="cell" data={cellData} style={styles.cell} />
      <Polygons id="halo" data={haloData} style={styles.halo} />
    </>
  );
}
