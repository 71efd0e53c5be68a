import type { LatLng, WarningArea } from '@cwm/core';
import { circle, latLng, polygon, polyline, type PathOptions } from 'leaflet';
import { memo, use, useEffect, useMemo, useState } from 'react';
import { lngNear } from '../geometry/viewport';
import type { ShapeStyle } from '../shapeStyles';
import type { Drawing } from '../useDrawings';
import { useLayer, useLngInView, ViewLngContext } from './leafletContext';

function pathOptions({ fill, outline, outlineWidth, dash }: ShapeStyle): PathOptions {
  return {
    fillColor: fill,
    fillOpacity: 1,
    color: outline,
    weight: outlineWidth,
    dashArray: dash?.join(' '),
    lineCap: 'butt',
    interactive: false,
  };
}

/** One path for the whole drawing, which stays mounted and so keeps its place in the stack. */
export const Shapes = memo(function Shapes(drawing: Drawing): null {
  const { name, style } = drawing;
  const viewLng = use(ViewLngContext);
  const paths = useMemo(() => ('lines' in drawing ? drawing.lines : drawing.polygons.flat()), [drawing]);
  const [layer] = useState(() => {
    const options = { ...pathOptions(style), className: name, smoothFactor: 0 };
    return 'lines' in drawing ? polyline([], options) : polygon([], options);
  });
  useEffect(() => {
    layer.setStyle(pathOptions(style));
  }, [layer, style]);
  useEffect(() => {
    const inWorld = (path: readonly LatLng[], turns: number): LatLng[] => {
      const firstLng = path[0]?.lng ?? 0;
      const shift = lngNear(firstLng, viewLng) - firstLng + 360 * turns;
      return path.map(({ lat, lng }) => latLng(lat, lng + shift));
    };
    // The veil spans the world, so more than one copy of it can be in view. The even-odd rule cuts the holes.
    const worlds = name === 'veil' ? [-1, 0, 1] : [0];
    layer.setLatLngs(worlds.flatMap((turns) => paths.map((path) => inWorld(path, turns))));
  }, [layer, name, paths, viewLng]);
  useLayer(layer);
  return null;
});

/** Unpainted: it gives a mouse the pointing hand over an area. */
export const AreaTarget = memo(function AreaTarget({ area }: { area: WarningArea }): null {
  const { centerLat: lat, radiusM: radius, level } = area;
  const lng = useLngInView(area.centerLng);
  const layer = useMemo(
    () => circle({ lat, lng }, { className: 'warning-circle', radius, stroke: false, fillOpacity: 0 }),
    [lat, lng, radius],
  );
  useLayer(layer);
  useEffect(() => layer.getElement()?.setAttribute('data-level', String(level)), [layer, level]);
  return null;
});
