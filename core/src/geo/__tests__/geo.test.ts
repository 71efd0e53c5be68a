import fc from 'fast-check';
import { bearingDeg, compassPointOf, destination, distanceM } from '../distance';
import {
  blockAround,
  cellBounds,
  cellIdSchema,
  cellOf,
  centreOf,
  nextCentreRegionTile,
  regionTileBounds,
  regionTileIdSchema,
  regionTileOf,
} from '../grid';
import { anywhere, between, fraction, pointIn } from './arbitraries';

const many = { numRuns: 3000 };

test('Paris to London is 344 km, to the north-west', () => {
  const [paris, london] = [
    { lat: 48.8566, lng: 2.3522 },
    { lat: 51.5074, lng: -0.1278 },
  ];
  expect(Math.round(distanceM(paris, london) / 1000)).toBe(344);
  expect(compassPointOf(bearingDeg(paris, london))).toBe('nw');
  expect(compassPointOf(bearingDeg(paris, destination(paris, 359, 100)))).toBe('n');
});

test('distance and bearing undo destination', () => {
  fc.assert(
    fc.property(anywhere, between(1, 359), between(1, 5000), (from, bearing, metres) => {
      const to = destination(from, bearing, metres);
      expect(distanceM(from, to)).toBeCloseTo(metres, 3);
      expect(bearingDeg(from, to)).toBeCloseTo(bearing, 2);
    }),
  );
});

test('the grid names places as the protocol says', () => {
  expect(cellOf({ lat: 0, lng: 0 })).toBe('40000:80000');
  expect(regionTileOf({ lat: 0, lng: 0 })).toBe('1000:2000');
  expect(cellOf({ lat: 0, lng: 180 })).toBe('40000:0');
  expect(cellOf({ lat: 90, lng: -180 })).toBe('79999:0');
});

test('a cell is 248 to 253 m each way and lies in its tile', () => {
  fc.assert(
    fc.property(anywhere, (point) => {
      const cell = cellBounds(cellIdSchema.parse(cellOf(point)));
      const centre = centreOf(cell);
      const widthM = distanceM({ lat: centre.lat, lng: cell.west }, { lat: centre.lat, lng: cell.east });
      expect(widthM).toBeGreaterThan(247.5);
      expect(widthM).toBeLessThan(253.5);
      expect(distanceM(point, centre)).toBeLessThan(178.5);
      expect(regionTileOf(centre)).toBe(regionTileOf(point));
    }),
    many,
  );
});

test.each([
  '',
  '1',
  '1:',
  '01:2',
  '1:-2',
  '1.5:2',
  '80000:0',
  '40000:160000',
  '0:120',
  ' 1:2',
  '1:2:3',
  '1:2\n',
])('%j is not a cell', (id) => expect(cellIdSchema.safeParse(id).success).toBe(false));

test('the subscribed block holds every area within 3 km, even 1 km outside the centre tile', () => {
  const onEdges = fc.oneof(fraction, fc.constantFrom(0, 1));
  const step = (maxM) => fc.tuple(between(0, 360), fc.oneof(between(0, maxM), fc.constant(maxM)));
  fc.assert(
    fc.property(anywhere, onEdges, onEdges, step(1200), step(3000), (place, x, y, walk, reach) => {
      const walker = destination(pointIn(regionTileBounds(regionTileOf(place)), x, y), ...walk);
      const block = blockAround(nextCentreRegionTile(regionTileOf(place), walker));
      expect(block).toHaveLength(9);
      // An area is filed under its cell, whose centre may be 100 m further off than the circle's.
      expect(block).toContain(regionTileOf(destination(walker, reach[0], reach[1] + 100)));
    }),
    many,
  );
});

test('a block at the pole has only real tiles', () => {
  const block = blockAround(regionTileOf({ lat: 90, lng: 10 }));
  expect(block.filter((id) => regionTileIdSchema.safeParse(id).success)).toHaveLength(6);
});

test('the centre tile is kept until the walker is 1 km outside it', () => {
  fc.assert(
    fc.property(anywhere, fc.constantFrom('north', 'east'), (place, side) => {
      const tile = regionTileOf(place);
      const bounds = regionTileBounds(tile);
      const edge = side === 'north' ? pointIn(bounds, 0.5, 1) : pointIn(bounds, 1, 0.5);
      const outside = (metres) => destination(edge, side === 'north' ? 0 : 90, metres);
      expect(nextCentreRegionTile(tile, outside(990))).toBe(tile);
      expect(nextCentreRegionTile(tile, outside(1010))).toBe(regionTileOf(outside(1010)));
    }),
  );
});
