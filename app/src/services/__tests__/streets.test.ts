import { Directory, File, Paths } from 'expo-file-system';
import { palettePng } from '../../../../core/src/streets/__tests__/palettePng';
import { createStreets } from '../streets';

const TILE_URL = 'http://127.0.0.1:2/{z}/{x}/{y}.png';
const TILE = { z: 15, x: 1, y: 2 };
const PICTURE = palettePng([[255, 255, 255]]);
const folder = new Directory(Paths.cache, 'streets');
const fileNames = () =>
  folder
    .list()
    .map(({ name }) => name)
    .sort();

async function fetchAnswer(status, body = PICTURE, type = 'image/png') {
  globalThis.fetch = jest.fn(async () => ({
    status,
    ok: status < 300,
    headers: new Map([['Content-Type', type]]),
    arrayBuffer: async () => Uint8Array.from(body).buffer,
  }));
  const streets = createStreets(TILE_URL);
  await streets.list();
  return streets.fetch(TILE, new AbortController().signal);
}

afterEach(() => createStreets(TILE_URL).erase());

test('a tile is asked for by the app’s name, with no cookie and past the HTTP cache', async () => {
  await fetchAnswer(200);
  expect(fetch.mock.calls).toMatchObject([
    [
      'http://127.0.0.1:2/15/1/2.png',
      {
        credentials: 'omit',
        headers: { 'User-Agent': 'CommunityWarningMap/1', 'Cache-Control': 'no-store' },
      },
    ],
  ]);
});

test.each([
  ['a palette PNG', 200, PICTURE, ['night', 'picture'], 2 * PICTURE.length],
  ['a JPEG', 200, Buffer.from('ffd8ffe0', 'hex'), ['picture'], 4],
  ['a 404', 404, PICTURE, ['blank'], 0],
  ['a 403', 403, PICTURE, ['unclear'], 0],
  ['a picture of 2 MB', 200, Buffer.alloc(2e6), ['unclear'], 0],
])(
  '%s is kept as what it is, and listed the same after a restart',
  async (_, status, body, endings, bytes) => {
    const { savedAt, ...answer } = await fetchAnswer(status, body);
    expect(answer).toEqual({ kind: endings.at(-1), bytes, hasNightTwin: endings.length > 1 });
    expect(fileNames()).toEqual([...endings.map((ending) => `15-1-2.${ending}`), 'host']);
    expect([...(await createStreets(TILE_URL).list())]).toMatchObject([['15-1-2', answer]]);
    await createStreets(TILE_URL).forget(['15-1-2']);
    expect(fileNames()).toEqual(['host']);
  },
);

test.each([
  [503, 'image/png'],
  [429, 'image/png'],
  [200, 'text/html'],
])('status %i with %s keeps nothing', async (status, type) => {
  await expect(fetchAnswer(status, PICTURE, type)).rejects.toThrow();
  expect(fileNames()).toEqual(['host']);
});

test('what an interrupted write left is cleared away', async () => {
  await fetchAnswer(404);
  for (const name of ['15-7-7.part', '15-7-7.night']) new File(folder, name).create();
  await createStreets(TILE_URL).list();
  expect(fileNames()).toEqual(['15-1-2.blank', 'host']);
});

test("another tile host's copy is erased", async () => {
  await fetchAnswer(200);
  expect((await createStreets('http://127.0.0.1:3/{z}/{x}/{y}.png').list()).size).toBe(0);
  expect(fileNames()).toEqual(['host']);
});
