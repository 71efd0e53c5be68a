import fc from 'fast-check';
import { nightTwinOf } from '../night';
import { palettePng } from './palettePng';

const rgb = (hex) => [...Buffer.from(hex, 'hex')];
// From OpenStreetMap's standard style.
const ROADS = ['ffffff', 'f7fabf', 'fcd6a4', 'f9b29c'].map(rgb);
const GROUND = ['f2efe9', 'e0dfdf', 'd9d0c9', 'c8facc', 'aad3df'].map(rgb);
const DAY = palettePng([...ROADS, ...GROUND]);

function paletteOf(png) {
  const start = Buffer.from(png).indexOf('PLTE') + 4;
  return [...ROADS, ...GROUND].map((_, index) => [...png.subarray(start + 3 * index, start + 3 * index + 3)]);
}

test('at night every road is paler than any ground, and none has the colour of a level', () => {
  const colours = paletteOf(nightTwinOf(DAY));
  const [roads, ground] = [colours.slice(0, ROADS.length), colours.slice(ROADS.length)];
  expect(Math.min(...roads.flat())).toBeGreaterThan(Math.max(...ground.flat()) + 20);
  expect(roads[0]).toEqual([145, 145, 145]);
  for (const colour of colours) expect(Math.max(...colour) - Math.min(...colour)).toBeLessThan(12);
});

test('the twin is a whole PNG that differs only in its palette, and the picture is untouched', () => {
  const picture = Buffer.from(DAY);
  const twin = nightTwinOf(picture);
  expect(Buffer.from(twin)).toEqual(palettePng(paletteOf(twin)));
  expect(picture).toEqual(DAY);
});

test('other pictures have none, and no damage makes it throw', () => {
  expect(nightTwinOf(Buffer.from(DAY).fill(2, 25, 26))).toBeNull();
  expect(nightTwinOf(Buffer.from('ffd8ffe0', 'hex'))).toBeNull();
  const anywhere = fc.nat(DAY.length - 1);
  fc.assert(
    fc.property(anywhere, anywhere, fc.nat(255), (length, at, byte) => {
      const damaged = Buffer.from(DAY)
        .fill(byte, at, at + 1)
        .subarray(0, length);
      expect((nightTwinOf(damaged) ?? damaged).length).toBe(length);
    }),
  );
});
