import type { LatLng } from '@cwm/core';

/** Where the demo's walker begins: a street corner in San Francisco. */
export const START: LatLng = { lat: 37.7665, lng: -122.4475 };
