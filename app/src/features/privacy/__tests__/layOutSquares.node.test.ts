import { blockAround, cellBounds, cellOf, destination, regionTileBounds, regionTileOf } from '@cwm/core';
import fc from 'fast-check';
import { layOutSquares } from '../viewModel/layOutSquares';

const HAIR = 1e-6;
const inhabited = fc.record({
  lat: fc.double({ min: -80, max: 80, noNaN: true }),
  lng: fc.oneof(fc.double({ min: -180, max: 180, noNaN: true }), fc.constantFrom(-179.99, 179.99)),
});
const holds = (square, { left, top }) =>
  left > square.left - HAIR &&
  left < square.left + square.width + HAIR &&
  top > square.top - HAIR &&
  top < square.top + square.height + HAIR;

test('anywhere, the nine regions fill the picture and the walker is in their own', () =>
  fc.assert(
    fc.property(inhabited, (place) => {
      const { squares, walker } = layOutSquares(
        blockAround(regionTileOf(place)).map(regionTileBounds),
        [],
        place,
      );
      const whole = { left: 0, top: 0, width: 1, height: 1 };
      for (const square of squares) {
        const farCorner = { left: square.left + square.width, top: square.top + square.height };
        expect([holds(whole, square), holds(whole, farCorner), square.width > 0.2]).toEqual([
          true,
          true,
          true,
        ]);
      }
      expect([squares.length, holds(squares[0], walker)]).toEqual([9, true]);
    }),
  ));

test('north is up and east is right, and a walker outside the picture is not drawn', () => {
  const bounds = cellBounds(cellOf({ lat: 10, lng: 10 }));
  const corner = { lat: bounds.north - HAIR, lng: bounds.east - HAIR };
  const { left, top } = layOutSquares([bounds], [], corner).walker;
  expect([Math.round(left), Math.round(top)]).toEqual([1, 0]);
  expect(layOutSquares([bounds], [], destination(corner, 0, 50)).walker).toBeNull();
});
