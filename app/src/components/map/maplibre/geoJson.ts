import { areaCentre, type LatLng, type WarningArea } from '@cwm/core';
import { circleRing } from '../geometry/rings';

// MapLibre takes its shapes as text, so they are kept as text and an unchanged area is never written twice.
const areaFeatures = new WeakMap<WarningArea, string>();

/** Six decimals are a tenth of a metre. */
function position({ lat, lng }: LatLng): number[] {
  return [Number(lng.toFixed(6)), Number(lat.toFixed(6))];
}

export function polygonFeature(ring: readonly LatLng[]): string {
  const closed = [...ring, ...ring.slice(0, 1)].map(position);
  return JSON.stringify({
    type: 'Feature',
    properties: {},
    geometry: { type: 'Polygon', coordinates: [closed] },
  });
}

export function areaFeature(area: WarningArea): string {
  const feature = areaFeatures.get(area) ?? polygonFeature(circleRing(areaCentre(area), area.radiusM));
  areaFeatures.set(area, feature);
  return feature;
}

export function featureCollection(features: readonly string[]): string {
  return `{"type":"FeatureCollection","features":[${features.join()}]}`;
}
