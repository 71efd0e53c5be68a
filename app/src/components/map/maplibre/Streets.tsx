import { Layer, RasterSource } from '@maplibre/maplibre-react-native';
import { memo, type ReactElement } from 'react';
import { useTheme } from '../../../theme/theme';
import { STREET_TILE_POINTS } from '../geometry/viewport';
import { useStreetFiles, type StreetsProps } from '../streetFiles';
import { useLayerSets } from '../useLayerSets';
import { LOWEST_SHAPE_LAYER } from './layers';

// Each names every property, since the library does not reset one that is left out.
const AS_IT_IS = {
  'raster-contrast': 0,
  'raster-brightness-max': 1,
  'raster-saturation': 0,
  'raster-fade-duration': 0,
};
// Mid grey becomes black and white becomes mid grey: dim, with the streets as distinct as by day.
const DIMMED = {
  ...AS_IT_IS,
  'raster-contrast': 0.9,
  'raster-brightness-max': 0.095,
  'raster-saturation': -0.4,
};

export const Ground = memo(function Ground(): ReactElement {
  return <Layer id="ground" type="background" paint={{ 'background-color': useTheme().page }} />;
});

/**
 * MapLibre reads a `file://` street tile itself, without its HTTP client and its cache. Its `tileSize` is in points,
 * so a picture of 512 pixels is drawn twice as sharp.
 */
const Sources = memo(function Sources({
  setId,
  ...streets
}: StreetsProps & { setId: number }): ReactElement[] {
  const { template, needsDimming } = useStreetFiles(streets);
  // Each goes in just under the shapes, and so over those that were mounted before it.
  return streets.layers.map(({ zoom }) => {
    const id = `streets ${setId} ${zoom} ${template}`;
    return (
      <RasterSource key={id} id={id} tiles={[template]} tileSize={STREET_TILE_POINTS} maxzoom={zoom}>
        <Layer id={id} type="raster" beforeId={LOWEST_SHAPE_LAYER} paint={needsDimming ? DIMMED : AS_IT_IS} />
      </RasterSource>
    );
  });
});

export function Streets({ source, layers }: StreetsProps): ReactElement[] {
  return useLayerSets(layers).map((set) => (
    <Sources key={set.id} setId={set.id} source={source} layers={set.layers} />
  ));
}
