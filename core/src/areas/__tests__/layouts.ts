import fc from 'fast-check';
import { anywhere, between, fraction } from '../../geo/__tests__/arbitraries';
import { areasWithin, CATEGORIES, cellOf, destination, LEVELS, type WarningArea } from '../../index';

export const HERE = { lat: 37.7665, lng: -122.4475 };

export function areaAt(from, bearing, metres, radiusM = 340, level = 2, more = {}): WarningArea {
  const centre = destination(from, bearing, metres);
  return {
    id: `${bearing} ${metres}`,
    cellId: cellOf(centre),
    centerLat: centre.lat,
    centerLng: centre.lng,
    radiusM,
    level: level as WarningArea['level'],
    category: 'gathering',
    reportCount: 1,
    updatedAt: 0,
    expiresAt: 1,
    ...more,
  };
}

/** The highest level within `marginM` of the place; 0 on open ground. */
export const levelAt = (place, areas, marginM = 0) =>
  Math.max(0, ...areasWithin(place, areas, marginM).map(({ area }) => area.level));

const spot = fc.record({
  bearing: between(0, 360),
  share: fraction,
  level: fc.constantFrom(...LEVELS),
  category: fc.constantFrom(...CATEGORIES),
  hidesFight: fc.nat(9).map((die) => die === 0),
});

/** From 1 to 60 areas, packed or scattered around a walker who is inside the first. */
export const layouts = fc
  .noBias(
    fc.tuple(
      anywhere.filter(({ lat }) => Math.abs(lat) < 80),
      between(500, 2500),
      fc.array(spot, { minLength: 1, maxLength: 60, size: 'max' }),
    ),
  )
  .map(([here, spreadM, spots]) => ({
    here,
    areas: spots.map(({ bearing, share, level, category, hidesFight }, index) =>
      areaAt(here, bearing, Math.sqrt(share) * (index === 0 ? 260 : spreadM), 220 + 60 * level, level, {
        id: `area ${index}`,
        category,
        ...(hidesFight && category !== 'fight' && { otherCategories: ['fight'] }),
      }),
    ),
  }));
