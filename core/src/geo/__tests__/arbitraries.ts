import fc from 'fast-check';

export const between = (min, max) =>
  fc.integer({ min: 0, max: 1e9 }).map((n) => min + ((max - min) * n) / 1e9);
export const fraction = between(0, 1 - 1e-9);

/** Anywhere up to latitude 85, with a third of the points close to longitude 180. */
export const anywhere = fc.record({
  lat: between(-85, 85),
  lng: fc.oneof(
    between(-180, 180),
    between(-180, 180),
    between(179.8, 180.2).map((lng) => (lng > 180 ? lng - 360 : lng)),
  ),
});

/** A point strictly inside the bounds. */
export const pointIn = ({ south, west, north, east }, x, y) => ({
  lat: south + (north - south) * (0.0001 + 0.9998 * y),
  lng: west + (east - west) * (0.0001 + 0.9998 * x),
});
