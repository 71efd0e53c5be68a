import { areaCentre, type Bounds, type LatLng, type WarningArea } from '@cwm/core';
import { memo, type ReactElement } from 'react';
import { Circle, Polygon, UrlTile, type MapCircleProps } from 'react-native-maps';
import { useTheme } from '../../../theme/theme';
import { cornersOf } from '../geometry/rings';
import { useShapeStyles, type ShapeStyle } from '../shapeStyles';
import { MAX_TILE_ZOOM } from '../tiles/tileRequests';
import { toCoordinate } from './region';

/** The library cannot recolour tiles, so at night they are dimmed against the map's dark ground. */
const NIGHT_TILE_OPACITY = 0.4;

function paint({ fill, outline, outlineWidth, dash }: ShapeStyle): Omit<MapCircleProps, 'center' | 'radius'> {
  return {
    fillColor: fill,
    strokeColor: outline,
    strokeWidth: outlineWidth,
    lineDashPattern: dash && [...dash],
  };
}

/** Stays mounted while paused: without it the map would load Apple's own tiles of the place. */
export function Tiles({ url, paused }: { url: string; paused: boolean }): ReactElement {
  return (
    <UrlTile
      urlTemplate={url}
      shouldReplaceMapContent
      maximumNativeZ={MAX_TILE_ZOOM}
      offlineMode={paused}
      opacity={useTheme().dark ? NIGHT_TILE_OPACITY : 1}
    />
  );
}

export const Veil = memo(function Veil({ patches }: { patches: readonly Bounds[] }): ReactElement[] {
  const { veil } = useShapeStyles();
  return patches.map((patch) => (
    <Polygon
      key={`${patch.south} ${patch.west}`}
      coordinates={cornersOf(patch).map(toCoordinate)}
      {...paint(veil)}
    />
  ));
});

export const AreaCircle = memo(function AreaCircle({ area }: { area: WarningArea }): ReactElement {
  const style = useShapeStyles().areas[area.level];
  return <Circle center={toCoordinate(areaCentre(area))} radius={area.radiusM} {...paint(style)} />;
});

export function CellOutline({ cell }: { cell: Bounds }): ReactElement {
  return <Polygon coordinates={cornersOf(cell).map(toCoordinate)} {...paint(useShapeStyles().cell)} />;
}

export function Halo({ walker }: { walker: LatLng & { accuracyM: number } }): ReactElement {
  return <Circle center={toCoordinate(walker)} radius={walker.accuracyM} {...paint(useShapeStyles().halo)} />;
}
