import fc from 'fast-check';
import { pictureWidthOf } from '..';
import { plainTilePng } from './plainTilePng';
import { SAMPLE_PICTURES } from './samplePictures';

const PICTURES = Object.entries({ ...SAMPLE_PICTURES, PNG: plainTilePng(24) });

test.each(PICTURES)('a %s tells its width, unless it is cut short', (_, picture) => {
  expect(pictureWidthOf(picture)).toBe(24);
  for (let length = 0; length < picture.length - 4; length++)
    expect(pictureWidthOf(picture.subarray(0, length))).toBeNull();
});

test('a damaged picture gives a width or null, and never an error', () => {
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)));
  fc.assert(
    fc.property(fc.constantFrom(...PICTURES), damage, ([, picture], changes) => {
      const damaged = Uint8Array.from(picture);
      for (const [at, byte] of changes) damaged[at % damaged.length] = byte;
      expect(pictureWidthOf(damaged) ?? 1).toBeGreaterThan(0);
    }),
    { numRuns: 1000 },
  );
});
