import { readSettings } from '../settings';
import { startLines } from '../startLines';

const WEB = { root: '', edition: 'trial' } as const;

test.each([
  [{ HOST: '0.0.0.0' }, WEB, true],
  [{ HOST: '::' }, WEB, true],
  [{ HOST: 'laptop.local' }, WEB, true],
  [{ HOST: '0.0.0.0', TRUST_PROXY: 'true' }, WEB, false],
  [{ HOST: '0.0.0.0' }, undefined, false],
  [{ HOST: 'LocalHost' }, WEB, false],
  [{}, WEB, false],
])('with %j and the browser build %j, it says that the page needs HTTPS: %s', (environment, web, says) => {
  const lines = startLines(
    { ...readSettings(environment), web },
    { url: 'http://here', metricsUrl: undefined },
  );
  expect(lines.includes('need HTTPS')).toBe(says);
});
