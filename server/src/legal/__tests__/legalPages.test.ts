import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { startOnLoopback, TILE_URL } from '../../__tests__/liveClient';
import { readSettings, type RunningServer } from '../../index';

let server: RunningServer;
afterEach(() => server.close());

async function read(path: string, environment = {}) {
  server = await startOnLoopback(readSettings({ PORT: '0', TILE_URL, ...environment }));
  const answer = await fetch(server.url + path);
  expect([answer.status, answer.headers.get('content-type')]).toEqual([200, 'text/html; charset=utf-8']);
  return answer.text();
}

test.each([
  ['/privacy', 'privacy-policy.md'],
  ['/terms', 'terms.md'],
  ['/Terms/?from=poster', 'terms.md'],
])('%s has every section of docs/%s, with no browser build', async (path, source) => {
  const markdown = readFileSync(join(__dirname, '../../../../docs', source), 'utf8');
  expect((await read(path)).match(/(?<=<h\d>)[^<]+/g)).toEqual(markdown.match(/(?<=^#+ ).+/gm));
});

describe.each(['/privacy', '/terms'])('%s', (path) => {
  test('names the operator, whose words stay text', async () => {
    const page = await read(path, {
      OPERATOR_NAME: ' Töölö *Watch* & $& {OPERATOR_CONTACT} ',
      OPERATOR_CONTACT: 'Ana <ana@example.org> [site](x)',
    });
    expect(page).toContain('</strong> Töölö *Watch* &#38; $&#38; {OPERATOR_CONTACT}<br>');
    expect(page).toContain('</strong> Ana &#60;ana@example.org&#62; [site](x)</p>');
  });

  test('says so when no operator is set', async () => {
    expect((await read(path)).match(/<\/strong> not given|OPERATOR/g)).toEqual(
      Array(2).fill('</strong> not given'),
    );
  });
});
