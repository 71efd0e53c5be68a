import { areaCentre, type LatLng, type WarningArea } from '@cwm/core';
import { circleRing } from '../geometry/rings';
import type { Polygon } from '../geometry/zones';

// MapLibre takes its shapes as text, so they are kept as text and an unchanged area is never written twice.
const rimFeatures = new WeakMap<WarningArea, string>();

/** Six decimals are a tenth of a metre. */
function position({ lat, lng }: LatLng): number[] {
  return [Number(lng.toFixed(6)), Number(lat.toFixed(6))];
}

function feature(type: 'Polygon' | 'LineString', coordinates: unknown): string {
  return JSON.stringify({ type: 'Feature', properties: {}, geometry: { type, coordinates } });
}

export function polygonFeature(rings: Polygon): string {
  return feature(
    'Polygon',
    rings.map((ring) => [...ring, ...ring.slice(0, 1)].map(position)),
  );
}

export function lineFeature(line: readonly LatLng[]): string {
  return feature('LineString', line.map(position));
}

export function rimFeature(area: WarningArea): string {
  const rim = rimFeatures.get(area) ?? polygonFeature([circleRing(areaCentre(area), area.radiusM)]);
  rimFeatures.set(area, rim);
  return rim;
}

export function featureCollection(features: readonly string[]): string {
  return `{"type":"FeatureCollection","features":[${features.join()}]}`;
}
