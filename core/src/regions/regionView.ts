import type { LatLng } from '../geo/distance';
// Latitude, longitude and zoom, derived from the centres and areas in mledoze/countries (ODbL 1.0).
import views from './regionViews.json';

const VIEWS: Partial<Record<string, number[]>> = views;

/** Where to put the map when the position is not known. An unknown region gets the world. */
export function regionView(region: string | null): LatLng & { readonly zoom: number } {
  const [lat = 25, lng = 0, zoom = 2] = VIEWS[region?.toUpperCase() ?? ''] ?? [];
  return { lat, lng, zoom };
}
