import { PNG } from 'pngjs';
import { nightTwinOf } from '@cwm/core';
import { indexOfInk, PALETTE } from '../palette';
import { streetPicture } from '../picture';

const TIMES = ['day', 'night'] as const;

function luminance(colour) {
  const [red, green, blue] = colour.map((value) => ((value / 255 + 0.055) / 1.055) ** 2.4);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(TIMES)('by %s a tile is a valid PNG of 512 pixels in that palette', (time) => {
  const colourAt = (x, y) => (x + 3 * y) % PALETTE.day.length;
  const picture = streetPicture(colourAt);
  const { width, height, data } = PNG.sync.read(
    time === 'day' ? picture : Buffer.from(nightTwinOf(picture)!),
  );
  expect([width, height]).toEqual([512, 512]);
  for (let at = 0; at < 512 * 512; at += 997) {
    const colour = [...data.subarray(4 * at, 4 * at + 3)];
    expect(colour).toEqual(PALETTE[time][colourAt(at % 512, Math.floor(at / 512))]);
  }
});

test.each(TIMES)('by %s no colour leans to yellow, orange or red', (time) => {
  for (const [red, , blue] of PALETTE[time]) expect(red).toBeLessThanOrEqual(blue);
});

test.each(TIMES)('by %s names have a contrast of 4.5 on whatever they can lie on', (time) => {
  for (const ink of ['name', 'station'] as const) {
    for (const base of ['ground', 'building', 'street', 'park', 'water'] as const) {
      const pair = [ink, base].map((each) => luminance(PALETTE[time][indexOfInk(each)]) + 0.05);
      expect(Math.max(...pair) / Math.min(...pair)).toBeGreaterThan(4.5);
    }
  }
});
