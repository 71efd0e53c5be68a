import fc from 'fast-check';
import { ShortNumberInfo } from 'google-libphonenumber';
import { bearingDeg, COMPASS_POINTS, destination, distanceM, wrapLng } from '../../geo/distance';
import { cellBounds, cellOf, centreOf } from '../../geo/grid';
import { areasInBounds } from '../areasInBounds';
import { cellsAround } from '../cellsAround';
import { countryAt } from '../countryAt';
import { emergencyNumberFor } from '../emergencyNumber';
import { regionView } from '../regionView';
import views from '../regionViews.json';

test('every region gets a number that libphonenumber knows as an emergency number there', () => {
  const shortNumbers = ShortNumberInfo.getInstance();
  const known = Object.keys(views).filter((region) => shortNumbers.getExampleShortNumber(region) !== '');
  const wrong = known.filter((region) => !shortNumbers.isEmergencyNumber(emergencyNumberFor(region), region));
  expect(known.length).toBeGreaterThan(200);
  // It lists no emergency number at all for Guinea.
  expect(wrong).toEqual(['GN']);
});

test.each([
  ['US', '911'],
  ['gb', '999'],
  ['AU', '000'],
  ['DE', '112'],
  ['419', '112'],
  ['', '112'],
  [null, '112'],
])('region %j dials %s', (region, number) => {
  expect(emergencyNumberFor(region)).toBe(number);
});

test('a region centres the map on itself, and an unknown one on the world', () => {
  expect(regionView('DE')).toMatchObject({ lat: 51, lng: 9 });
  expect(regionView('419').zoom).toBe(2);
});

test.each([
  ['America/New_York', 'BR', 'US'],
  // Zones that share another country's rules, and an old name that browsers still give.
  ['Europe/Oslo', 'US', 'NO'],
  ['America/Nassau', 'CA', 'BS'],
  ['Asia/Calcutta', 'GB', 'IN'],
  // The north of Vietnam has Bangkok's zone, but no Australian's phone has Tokyo's at home.
  ['Asia/Bangkok', 'VN', 'VN'],
  ['Asia/Bangkok', 'US', 'TH'],
  ['Europe/Belgrade', 'XK', 'XK'],
  ['Asia/Tokyo', 'AU', 'JP'],
  ['Etc/GMT+3', 'br', 'BR'],
  ['Nowhere/Known', null, null],
  [null, 'DE', 'DE'],
])('a phone in time zone %j with region %j is in %j', (timeZone, region, country) => {
  expect(countryAt({ timeZone, region })).toBe(country);
});

test('every time zone of a place has a country', () => {
  const zones = Intl.supportedValuesOf('timeZone').filter((zone) => zone.includes('/'));
  expect(zones.filter((timeZone) => !countryAt({ timeZone, region: null }))).toEqual([]);
});

// In steps of a cell's height, so that the rows where the columns shift are met too.
const places = fc.record({
  lat: fc.integer({ min: -35_000, max: 35_000 }).map((row) => (row + 0.5) * 0.00225),
  lng: fc.oneof(fc.double({ min: -180, max: 179.999, noNaN: true }), fc.constant(179.9999)),
});

test('the cells around a cell are eight others, each close by and in its direction', () => {
  fc.assert(
    fc.property(places, (place) => {
      const own = cellOf(place);
      const around = cellsAround(own);
      expect(new Set([own, ...Object.values(around)]).size).toBe(9);
      COMPASS_POINTS.forEach((point, index) => {
        const [from, to] = [own, around[point]].map((cellId) => centreOf(cellBounds(cellId)));
        expect(distanceM(from!, to!)).toBeLessThan(460);
        expect(Math.abs(wrapLng(bearingDeg(from!, to!) - 45 * index))).toBeLessThan(30);
      });
    }),
    { numRuns: 500 },
  );
});

test('an area is within bounds as soon as its circle is, across the date line too', () => {
  fc.assert(
    fc.property(places, fc.constantFrom(0, 90, 180, 270), ({ lat, lng }, bearing) => {
      const bounds = { south: lat - 0.01, north: lat + 0.01, west: lng - 0.01, east: lng + 0.01 };
      const radians = (bearing * Math.PI) / 180;
      const edge = { lat: lat + 0.01 * Math.cos(radians), lng: lng + 0.01 * Math.sin(radians) };
      const [reaching, clear] = [390, 410].map((metres): any => {
        const centre = destination(edge, bearing, metres);
        return { centerLat: centre.lat, centerLng: centre.lng, radiusM: 400, level: 3 };
      });
      expect(areasInBounds(bounds, [reaching, clear])).toEqual([reaching]);
    }),
  );
});
