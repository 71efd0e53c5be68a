import { DEFAULT_SETTINGS, readSettings } from '../settings';

test('missing and blank settings mean the defaults', () => {
  expect(readSettings({})).toEqual(DEFAULT_SETTINGS);
  expect(readSettings({ PORT: '', HOST: ' ', TILE_URL: '', TRUST_PROXY: '' })).toEqual(DEFAULT_SETTINGS);
});

test.each([
  [{ PORT: ' 9000 ' }, { port: 9000 }],
  [{ PORT: '0' }, { port: 0 }],
  [{ HOST: '0.0.0.0' }, { host: '0.0.0.0' }],
  [{ HOST: ' LocalHost ' }, { host: 'LocalHost' }],
  [{ HOST: '[::1]' }, { host: '::1' }],
  [{ TRUST_PROXY: ' True ' }, { trustProxy: true }],
  [{ MAX_CONNECTIONS: '50000' }, { maxConnections: 50_000 }],
  [{ HOST: '0.0.0.0', METRICS_PORT: '9100' }, { metrics: { host: '127.0.0.1', port: 9100 } }],
  [{ TRUST_PROXY: '1' }, { trustProxy: true }],
  [{ TRUST_PROXY: 'OFF' }, { trustProxy: false }],
  [{ TILE_URL: ' HTTP://127.0.0.1:9/{Z}/{ x }/{Y}.png ' }, { tileUrl: 'HTTP://127.0.0.1:9/{z}/{x}/{y}.png' }],
])('%j is understood', (environment, settings) => {
  expect(readSettings(environment)).toMatchObject(settings);
});

test.each([
  ['PORT', 'eighty', 'whole number'],
  ['PORT', '65536', 'whole number'],
  ['PORT', '-1', 'whole number'],
  ['PORT', '80\n80', 'whole number'],
  ['HOST', 'http://localhost', 'host name'],
  ['HOST', 'localhost:8080', 'host name'],
  ['MAX_CONNECTIONS', '0', 'whole number from 1'],
  ['METRICS_PORT', 'on', 'whole number'],
  ['VALKEY_URL', 'localhost:6379', 'redis://'],
  ['VALKEY_URL', 'redis://localhost:99999', 'redis://'],
  ['TRUST_PROXY', 'maybe', 'true or false'],
  ['TILE_URL', 'localhost/{z}/{x}/{y}.png', 'http://'],
  ['TILE_URL', 'file:///tiles/{z}/{x}/{y}.png', 'http://'],
  ['TILE_URL', 'http://127.0.0.1/tiles', '{z}'],
  ['TILE_URL', 'http://{s}.localhost/{z}/{x}/{y}', 'no other placeholder'],
  ['TILE_URL', 'http://localhost/{z}/{x}/{y}{r}', 'no other placeholder'],
  ['TILE_URL', 'http://localhost;script-src/{z}/{x}/{y}', 'address'],
])('%s=%j is refused in one line that names it', (name, value, rule) => {
  const read = () => readSettings({ [name]: value });
  expect(read).toThrow(new RegExp(`^${name} must [^\\n]*$`));
  expect(read).toThrow(rule);
});

test('a wrong VALKEY_URL is not repeated, since it can hold a password', () => {
  expect(() => readSettings({ VALKEY_URL: 'http://:secret@localhost' })).toThrow(
    /^(?!.*secret)VALKEY_URL must/,
  );
});
