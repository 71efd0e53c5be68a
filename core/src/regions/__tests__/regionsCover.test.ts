import fc from 'fast-check';
import { between } from '../../geo/__tests__/arbitraries';
import { blockAround, regionsCover, regionTileOf } from '../../index';

const around = ({ lat, lng }, degrees) => ({
  south: lat - degrees,
  north: lat + degrees,
  west: lng - degrees,
  east: lng + degrees,
});

test('a block covers a view in its middle, also past longitude 180, and not once its middle is missing', () => {
  const lngs = fc.oneof(between(-540, 540), between(179.99, 180.01));
  fc.assert(
    fc.property(between(-80, 80), lngs, between(0.001, 0.08), (lat, lng, degrees) => {
      const block = blockAround(regionTileOf({ lat, lng }));
      const view = around({ lat, lng }, degrees);
      expect([regionsCover(block, view), regionsCover(block.slice(1), view)]).toEqual([true, false]);
    }),
  );
});
