import {
  HOUR_MS,
  MAX_STREET_TILE_BYTES,
  MINUTE_MS,
  SECOND_MS,
  streetTileName,
  streetTileUrl,
} from '@cwm/core';
import { plainTilePng } from '../../../../../core/src/streets/__tests__/plainTilePng';
import { fakeTileHost } from '../../../../test/fakeTileHost';
import { HOME, pass } from '../../../../test/world';
import { fetchPicture } from '../../../services/streetsAnswer';
import { look, setUpWalkers, STREET_LEVELS } from './walkers';

const walker = setUpWalkers();
const PICTURE = plainTilePng(512, 21_000);

/** A walker whose requests go through the code that reads a real host's answers. */
async function walkerWith(hostChanges) {
  const host = fakeTileHost({ body: PICTURE, ...hostChanges });
  const walking = await walker();
  const { phone, streets } = walking;
  streets.fetch = (tile, signal) =>
    fetchPicture(streetTileUrl(phone.services.config.tileUrl, tile), { signal }, async (picture, width) => {
      const kept = { bytes: picture.length, width, savedAt: Date.now() };
      streets.kept.set(streetTileName(tile), kept);
      return kept;
    });
  return { ...walking, host };
}

test.each([
  ['404', { status: 404, body: Buffer.from('Not found') }],
  ['200 with nothing', { body: Buffer.alloc(0) }],
  ['200 with junk', { body: Buffer.alloc(500, 'junk') }],
  ['200 with half a picture', { body: PICTURE.subarray(0, 10_000) }],
])('a host that answers %s for 10 s leaves no gap a minute later', async (_, fault) => {
  const { phone, streets, host, report, zooms } = await walkerWith(fault);
  await look(phone, HOME, 15, 10 * SECOND_MS);
  expect([streets.kept.size, report().isUnavailable]).toEqual([0, true]);
  Object.assign(host, { status: 200, body: PICTURE });
  await pass(MINUTE_MS);
  expect([streets.kept.size, zooms()]).toEqual([STREET_LEVELS.length, [15]]);
});

test('at 32 kbit/s, nine tenths of what ten minutes bring are kept, one tile at a time', async () => {
  const { phone, streets, zooms } = await walkerWith({ bytesPerSecond: 4000 });
  await look(phone, HOME, 15, 10 * MINUTE_MS);
  expect(streets.kept.size * PICTURE.length).toBeGreaterThan(0.9 * 4000 * 600);
  // The first four were given up, and one is under way.
  expect(fetch).toHaveBeenCalledTimes(streets.kept.size + 4 + 1);
  expect(zooms()).toEqual([14]);
});

test.each([true, false])(
  'pictures just over the size limit cost under 20 MB an hour (the host tells their length: %s)',
  async (tellsLength) => {
    const { phone, report } = await walkerWith({
      body: plainTilePng(512, MAX_STREET_TILE_BYTES + 1),
      tellsLength,
    });
    await look(phone, HOME, 15, 5 * MINUTE_MS);
    expect(fetch.mock.calls.length).toBeLessThan(10);
    await pass(HOUR_MS);
    expect(fetch.mock.calls.length).toBeLessThan(20);
    expect(fetch.mock.calls.filter(([, { signal }]) => !signal.aborted)).toEqual([]);
    expect(report().isUnavailable).toBe(true);
  },
);

test('a body without end is broken off at the size limit', async () => {
  const host = fakeTileHost({ body: Buffer.alloc(20 * MAX_STREET_TILE_BYTES), tellsLength: false });
  const answer = await fetchPicture(
    'http://127.0.0.1:2/',
    { signal: new AbortController().signal },
    jest.fn(),
  );
  expect(answer.is).toBe('refused');
  expect(host.sentBytes).toBeLessThan(1.1 * MAX_STREET_TILE_BYTES);
});
