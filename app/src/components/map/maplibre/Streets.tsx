import { Layer, RasterSource } from '@maplibre/maplibre-react-native';
import { memo, type ReactElement } from 'react';
import { useTheme } from '../../../theme/theme';
import { TILE_SIZE } from '../geometry/viewport';
import { useStreetFiles, type StreetsProps } from '../streetFiles';

const GROUND_LAYER = 'ground';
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
  return <Layer id={GROUND_LAYER} type="background" paint={{ 'background-color': useTheme().page }} />;
});

/** MapLibre reads a `file://` tile itself, past its HTTP client and its cache. */
export const Streets = memo(function Streets(props: StreetsProps): ReactElement[] {
  const { layers } = props;
  const { template, needsDimming } = useStreetFiles(props);
  // Each goes in just above the ground, so the finest is mounted first, and all of them when one changes.
  const set = layers.map(({ zoom, revision }) => `${zoom}.${revision}`).join('-');
  return [...layers].reverse().map(({ zoom }) => {
    const id = `streets ${zoom} of ${set} from ${template}`;
    return (
      <RasterSource key={id} id={id} tiles={[template]} tileSize={TILE_SIZE} maxzoom={zoom}>
        <Layer id={id} type="raster" afterId={GROUND_LAYER} paint={needsDimming ? DIMMED : AS_IT_IS} />
      </RasterSource>
    );
  });
});
