import type { Bounds, LatLng, WarningArea } from '@cwm/core';
import { circle, polygon, tileLayer, type PathOptions } from 'leaflet';
import { memo, useEffect, useMemo } from 'react';
import { useTheme } from '../../../theme/theme';
import { cornersOf } from '../geometry/rings';
import { ZOOM } from '../geometry/viewport';
import { useShapeStyles, type ShapeStyle } from '../shapeStyles';
import { TILE_REFERRER_POLICY } from '../tiles/tileLoads.web';
import { MAX_TILE_ZOOM } from '../tiles/tileRequests';
import { useLayer, useLngInView } from './leafletContext';

function pathOptions({ fill, outline, outlineWidth, dash }: ShapeStyle, className: string): PathOptions {
  return {
    className,
    fillColor: fill,
    fillOpacity: 1,
    color: outline,
    weight: outlineWidth,
    dashArray: dash?.join(' '),
    lineCap: 'butt',
    interactive: false,
  };
}

function shifted(bounds: Bounds, degrees: number): LatLng[] {
  return cornersOf({ ...bounds, west: bounds.west + degrees, east: bounds.east + degrees });
}

export function Tiles({ url }: { url: string }): null {
  const { dark } = useTheme();
  const layer = useMemo(
    () =>
      tileLayer(url, {
        maxNativeZoom: MAX_TILE_ZOOM,
        maxZoom: ZOOM.max,
        referrerPolicy: TILE_REFERRER_POLICY,
        updateWhenIdle: false,
        updateWhenZooming: false,
      }),
    [url],
  );
  useLayer(layer);
  useEffect(() => {
    layer.getContainer()?.classList.toggle('night-tiles', dark);
  }, [layer, dark]);
  return null;
}

export function Veil({ patches }: { patches: readonly Bounds[] }): null {
  const { veil } = useShapeStyles();
  const meridian = useLngInView(0);
  const layer = useMemo(() => {
    const worlds = [meridian - 360, meridian, meridian + 360];
    const rings = worlds.flatMap((world) => patches.map((patch) => [shifted(patch, world)]));
    return polygon(rings, { ...pathOptions(veil, 'veil'), smoothFactor: 0 });
  }, [patches, meridian, veil]);
  useLayer(layer);
  useEffect(() => void layer.bringToBack(), [layer]);
  return null;
}

export const AreaCircle = memo(function AreaCircle({ area }: { area: WarningArea }): null {
  const { centerLat: lat, radiusM: radius, level } = area;
  const lng = useLngInView(area.centerLng);
  const style = useShapeStyles().areas[level];
  const layer = useMemo(
    () => circle({ lat, lng }, { ...pathOptions(style, 'warning-circle'), radius, interactive: true }),
    [lat, lng, radius, style],
  );
  useLayer(layer);
  useEffect(() => layer.getElement()?.setAttribute('data-level', String(level)), [layer, level]);
  return null;
});

export function CellOutline({ cell }: { cell: Bounds }): null {
  const style = useShapeStyles().cell;
  const world = useLngInView(cell.west) - cell.west;
  useLayer(
    useMemo(() => polygon(shifted(cell, world), pathOptions(style, 'outlined-cell')), [cell, world, style]),
  );
  return null;
}

export function Halo({ lat, lng, accuracyM }: LatLng & { accuracyM: number }): null {
  const style = useShapeStyles().halo;
  const lngInView = useLngInView(lng);
  const layer = useMemo(
    () => circle({ lat, lng: lngInView }, { ...pathOptions(style, 'accuracy-halo'), radius: accuracyM }),
    [lat, lngInView, accuracyM, style],
  );
  useLayer(layer);
  return null;
}
