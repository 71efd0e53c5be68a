import { endpointsFrom, isWebExport, legalUrlsFrom } from '../withEndpoints';
import { EMBED_CONFIG, EXPO, scratchProject } from './scratchProject';

const OWN = {
  SERVER_URL: 'wss://127.0.0.1:8443',
  TILE_URL: 'https://127.0.0.1:8443/{z}/{x}/{y}.png',
  TERMS_URL: 'https://127.0.0.1:8443/terms',
  PRIVACY_POLICY_URL: 'https://127.0.0.1:8443/privacy',
};
const release = (env) => endpointsFrom({ NODE_ENV: 'production', ...OWN, ...env });

test('development needs no setting', () => {
  expect(endpointsFrom({ NODE_ENV: 'development' })).toEqual({
    serverUrl: 'ws://127.0.0.1:8080/v1',
    tileUrl: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
  });
});

test.each([
  ['wss://a.example', 'wss://a.example/v1'],
  ['wss://a.example/', 'wss://a.example/v1'],
  ['wss://a.example/v1', 'wss://a.example/v1'],
  ['wss://a.example:8443/map/', 'wss://a.example:8443/map/v1'],
])('the server %s is reached at %s', (SERVER_URL, expected) => {
  expect(release({ SERVER_URL }).serverUrl).toBe(expected);
});

test.each(['wss://a.example/map/v1', ' HTTPS://A.example/map/ '])(
  'from SERVER_URL=%j alone, a release has its streets and both pages',
  (SERVER_URL) => {
    const environment = { NODE_ENV: 'production', SERVER_URL, TILE_URL: '' };
    expect({ ...endpointsFrom(environment), ...legalUrlsFrom(environment) }).toEqual({
      serverUrl: 'wss://a.example/map/v1',
      tileUrl: 'https://a.example/map/streets/{z}/{x}/{y}.png',
      tileCredit: '© OpenMapTiles',
      terms: 'https://a.example/map/terms',
      privacyPolicy: 'https://a.example/map/privacy',
    });
  },
);

test('the other settings override what follows from SERVER_URL', () => {
  const environment = { NODE_ENV: 'production', ...OWN, SERVER_URL: 'wss://a.example' };
  expect(endpointsFrom(environment)).toEqual({ serverUrl: 'wss://a.example/v1', tileUrl: OWN.TILE_URL });
  expect(legalUrlsFrom(environment)).toEqual({ terms: OWN.TERMS_URL, privacyPolicy: OWN.PRIVACY_POLICY_URL });
  expect(release({ TILE_CREDIT: '© Our Town' }).tileCredit).toBe('© Our Town');
});

test.each([
  [{ SERVER_URL: undefined }, /needs SERVER_URL/],
  [{ SERVER_URL: 'ws://a.example' }, /SERVER_URL must be .* wss:/],
  [{ SERVER_URL: 'wss://' }, /SERVER_URL must be/],
  [{ SERVER_URL: 'http://a.example' }, /SERVER_URL must be .* https:/],
  [{ TILE_URL: 'http://a.example/{z}/{x}/{y}.png' }, /TILE_URL must be .* https:/],
  [{ TILE_URL: 'https://a.example/{z}/{x}.png' }, /must hold/],
  [{ TILE_URL: 'https://a.example/{z}/{x}/{y}{r}.png' }, /no other placeholder/],
  [{ TILE_URL: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png' }, /its own TILE_URL/],
  [{ TILE_URL: 'https://B.Tile.OSM.org:443/{z}/{x}/{y}.png' }, /its own TILE_URL/],
])('a release refuses %j', (env, message) => {
  expect(() => release(env)).toThrow(message);
});

test.each([
  [{ TERMS_URL: 'terms.html' }, /TERMS_URL must be/],
  [{ PRIVACY_POLICY_URL: 'http://a.example/privacy' }, /PRIVACY_POLICY_URL must be .* https:/],
])('a release refuses the legal pages %j', (env, message) => {
  expect(() => legalUrlsFrom({ NODE_ENV: 'production', ...OWN, ...env })).toThrow(message);
});

test('a development build takes the legal pages that it is given, and checks them', () => {
  expect(legalUrlsFrom({ TERMS_URL: OWN.TERMS_URL })).toEqual({
    terms: OWN.TERMS_URL,
    privacyPolicy: 'http://127.0.0.1:8080/privacy',
  });
  expect(() => legalUrlsFrom({ TERMS_URL: 'terms.html' })).toThrow(/TERMS_URL must be/);
});

test.each([
  ['export -p web', true],
  ['export --platform web --output-dir dist', true],
  ['export --platform=web', true],
  ['export', false],
  ['export -p all', false],
  ['export -p web -p ios', false],
  ['export -p ios --output-dir web', false],
  ['export:embed --platform web', false],
])('`expo %s` is a web export: %s', (command, expected) => {
  expect(isWebExport(command.split(' '))).toBe(expected);
});

describe("through Expo's own build steps", () => {
  let project;
  beforeAll(() => (project = scratchProject()));
  afterAll(() => project.remove());
  const embed = (platform, mode, env) =>
    project.run([EMBED_CONFIG, project.root, 'assets', platform, 'false', mode], env);

  test.each([
    'export -p ios -p android',
    'export:embed --platform android --dev false --bundle-output out.js',
  ])('`expo %s` refuses without the settings', (command) => {
    const { status, stderr } = project.run([EXPO, ...command.split(' ')]);
    expect(stderr).toContain('A release build needs SERVER_URL');
    expect(status).not.toBe(0);
  });

  test.each(['android', 'ios'])('a release build for %s refuses without them and embeds them', (platform) => {
    const refused = embed(platform, 'production');
    expect(refused.stderr).toContain('A release build needs SERVER_URL');
    expect(refused.status).not.toBe(0);

    expect(embed(platform, 'production', { SERVER_URL: OWN.SERVER_URL }).status).toBe(0);
    expect(JSON.parse(project.read('assets/app.config')).extra).toEqual({
      serverUrl: 'wss://127.0.0.1:8443/v1',
      tileUrl: 'https://127.0.0.1:8443/streets/{z}/{x}/{y}.png',
      tileCredit: '© OpenMapTiles',
      legalUrls: { terms: OWN.TERMS_URL, privacyPolicy: OWN.PRIVACY_POLICY_URL },
    });
  });

  test('a debug build takes plain loopback addresses', () => {
    expect(embed('android', 'development', { TILE_URL: 'http://127.0.0.1:9/{z}/{x}/{y}.png' }).status).toBe(
      0,
    );
    expect(JSON.parse(project.read('assets/app.config')).extra.serverUrl).toBe('ws://127.0.0.1:8080/v1');
  });
});
