import { memo, type ReactElement } from 'react';
import { UrlTile } from 'react-native-maps';
import { veilAround } from '../geometry/veil';
import { cornersOf } from '../geometry/rings';
import { useStreetFiles, type StreetsProps } from '../streetFiles';
import { Shapes } from './overlays';

const WORLD = veilAround([]).map((patch) => [cornersOf(patch)]);
/** The library cannot recolour street tiles, so at night a shade lies over those that have no dark copy yet. */
const SHADE = { fill: 'rgba(10, 6, 18, 0.4)', outline: 'transparent', outlineWidth: 0 };

/** An empty overlay that replaces Apple's map. Without it, Apple would be asked for the place in view. */
export const NoAppleMap = memo(function NoAppleMap(): ReactElement {
  // `maximumNativeZ` chooses the library's own overlay class, which alone heeds `offlineMode`.
  return <UrlTile urlTemplate="file:///none" shouldReplaceMapContent maximumNativeZ={1} offlineMode />;
});

/** Without `tileCachePath`, which would log every street tile that is viewed and stamp its file with the time. */
export const Streets = memo(function Streets(props: StreetsProps): ReactElement[] {
  const { template } = useStreetFiles(props);
  // The library crops a coarser picture by `tileSize`, so that has to be its real width.
  return props.layers.map(({ zoom, pictureWidth }) => (
    <UrlTile
      key={`${zoom} ${template}`}
      urlTemplate={template}
      maximumNativeZ={zoom}
      tileSize={pictureWidth}
    />
  ));
});

export function Shade(props: StreetsProps): ReactElement | null {
  return useStreetFiles(props).needsDimming ? <Shapes name="shade" style={SHADE} polygons={WORLD} /> : null;
}
