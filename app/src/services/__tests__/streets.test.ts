import { Directory, File, Paths } from 'expo-file-system';
import { plainTilePng } from '../../../../core/src/streets/__tests__/plainTilePng';
import { SAMPLE_PICTURES } from '../../../../core/src/streets/__tests__/samplePictures';
import { fakeTileHost } from '../../../test/fakeTileHost';
import { createStreets } from '../streets';

const TILE_URL = 'http://127.0.0.1:2/{z}/{x}/{y}.png';
const TILE = { z: 15, x: 1, y: 2 };
const PICTURE = plainTilePng(512);
const JPEG = SAMPLE_PICTURES.JPEG;
const folder = new Directory(Paths.cache, 'streets');
const tileFiles = () =>
  folder
    .list()
    .map(({ name }) => name)
    .filter((name) => !['host', 'index'].includes(name))
    .sort();
const listAfterRestart = async () => Object.fromEntries(await createStreets(TILE_URL).list());

async function fetchAnswer(status, body = PICTURE, tile = TILE) {
  fakeTileHost({ status, body });
  const streets = createStreets(TILE_URL);
  await streets.list();
  return streets.fetch(tile, new AbortController().signal);
}

afterEach(() => {
  jest.restoreAllMocks();
  return createStreets(TILE_URL).erase();
});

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
  ['a palette PNG', PICTURE, ['night', 'picture'], 512],
  ['a JPEG', JPEG, ['picture'], 24],
])(
  '%s is kept, listed the same after a restart, and forgotten without a trace',
  async (_, body, endings, width) => {
    const { tile } = await fetchAnswer(200, body);
    expect(tile).toMatchObject({
      bytes: endings.length * body.length,
      width,
      hasNightTwin: endings.length > 1,
    });
    expect(tileFiles()).toEqual(endings.map((ending) => `15-1-2.${ending}`));
    expect(await listAfterRestart()).toEqual({ '15-1-2': tile });
    await createStreets(TILE_URL).forget(['15-1-2']);
    expect([tileFiles(), new File(folder, 'index').textSync()]).toEqual([[], '']);
  },
);

test.each([
  [503, 'failed', PICTURE],
  [429, 'failed', PICTURE],
  [404, 'refused', PICTURE],
  [403, 'refused', PICTURE],
  [200, 'refused', Buffer.from('<html>Sign in to use this Wi-Fi network</html>')],
  [200, 'refused', plainTilePng(512, 2e6)],
])(
  'status %i without a usable picture is %s, and leaves the old tile as it was',
  async (status, is, body) => {
    const { tile } = await fetchAnswer(200);
    expect(await fetchAnswer(status, body)).toMatchObject({ is });
    expect(await listAfterRestart()).toEqual({ '15-1-2': tile });
  },
);

test('a new picture replaces the old one and its night twin', async () => {
  await fetchAnswer(200);
  const { tile } = await fetchAnswer(200, JPEG);
  expect([tileFiles(), await listAfterRestart()]).toEqual([['15-1-2.picture'], { '15-1-2': tile }]);
});

test('listing makes no more blocking calls for 50 tiles than for one', async () => {
  const blockingCalls = async () => {
    const spies = [
      jest.spyOn(File.prototype, 'validatePath'),
      ...['exists', 'size', 'lastModified'].map((property) => jest.spyOn(File.prototype, property, 'get')),
    ];
    const { size } = await createStreets(TILE_URL).list();
    const calls = spies.map(({ mock }) => mock.calls.length);
    jest.restoreAllMocks();
    return { size, calls };
  };
  await fetchAnswer(200);
  const { calls } = await blockingCalls();
  for (let x = 2; x <= 50; x++) await fetchAnswer(200, PICTURE, { ...TILE, x });
  expect(await blockingCalls()).toEqual({ size: 50, calls });
});

test('the pictures that version 2 kept are used, and its blanks and junk are dropped', async () => {
  const old = plainTilePng(256);
  folder.create();
  const files = {
    host: TILE_URL,
    '15-1-1.picture': old,
    '15-1-1.night': old,
    '15-1-2.picture': JPEG,
    '15-1-3.blank': '',
    '15-1-4.unclear': '',
    '15-1-5.picture': 'junk that came with status 200 and was kept',
  };
  for (const [name, content] of Object.entries(files)) new File(folder, name).writeSync(content);
  const savedAt = (name) => new File(folder, `${name}.picture`).lastModified;
  const expected = {
    '15-1-1': { bytes: 2 * old.length, width: 256, hasNightTwin: true, savedAt: savedAt('15-1-1') },
    '15-1-2': { bytes: JPEG.length, width: 24, hasNightTwin: false, savedAt: savedAt('15-1-2') },
  };
  expect(await listAfterRestart()).toEqual(expected);
  expect(tileFiles()).toEqual(['15-1-1.night', '15-1-1.picture', '15-1-2.picture']);

  const read = jest.spyOn(File.prototype, 'bytes');
  expect(await listAfterRestart()).toEqual(expected);
  expect(read).not.toHaveBeenCalled();
});

test('where the index and the files differ, the files are right', async () => {
  for (const x of [1, 2, 3]) await fetchAnswer(200, PICTURE, { ...TILE, x });
  for (const name of ['15-1-2.picture', '15-2-2.night']) new File(folder, name).delete();
  const index = new File(folder, 'index');
  index.writeSync(index.textSync().slice(0, -9));
  const listed = await listAfterRestart();
  expect(Object.entries(listed)).toMatchObject([
    ['15-2-2', { bytes: PICTURE.length, hasNightTwin: false }],
    ['15-3-2', { bytes: 2 * PICTURE.length, hasNightTwin: true }],
  ]);
  expect(index.textSync()).not.toContain('15-1-2');
});

test('what an interrupted write left is cleared away', async () => {
  await fetchAnswer(200, JPEG);
  for (const name of ['15-7-7.part', '15-7-7.night']) new File(folder, name).create();
  await listAfterRestart();
  expect(tileFiles()).toEqual(['15-1-2.picture']);
});

test("another tile host's copy is erased", async () => {
  await fetchAnswer(200);
  expect((await createStreets('http://127.0.0.1:3/{z}/{x}/{y}.png').list()).size).toBe(0);
  expect(folder.list().map(({ name }) => name)).toEqual(['host']);
});
