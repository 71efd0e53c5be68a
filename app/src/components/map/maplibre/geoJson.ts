import type { LatLng } from '@cwm/core';
import type { Polygon } from '../geometry/zones';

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

export function featureCollection(features: readonly string[]): string {
  return `{"type":"FeatureCollection","features":[${features.join()}]}`;
}
