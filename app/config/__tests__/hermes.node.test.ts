import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

const ROOT = join(__dirname, '../../..');
const LACKING = [
  'list.toSorted();',
  'list.toReversed();',
  'list.with(0, 1);',
  'set.union(set);',
  'Object.groupBy(list, String);',
  'Promise.withResolvers();',
  'new Intl.Segmenter();',
  'map.values().filter(Boolean);',
  '/[a]/v.test(text);',
];
const PRESENT = [
  '[...list].sort();',
  'z.union([]);',
  'Object.values(map).filter(Boolean);',
  'map.keys().next();',
];

function bannedIn(path) {
  const lines = [...LACKING, ...PRESENT];
  const { stdout } = spawnSync(
    process.execPath,
    ['node_modules/eslint/bin/eslint.js', '--stdin', '--stdin-filename', path, '--format', 'json'],
    { cwd: ROOT, input: lines.join('\n'), encoding: 'utf8' },
  );
  const [{ messages }] = JSON.parse(stdout);
  return messages
    .filter(({ ruleId }) => ruleId === 'no-restricted-syntax')
    .map(({ line }) => lines[line - 1]);
}

test.each([
  ['app/src/store/state.ts', LACKING],
  ['core/src/time.ts', LACKING],
  ['app/src/services/location.web.ts', []],
])('ESLint bans what Hermes lacks only in code that runs on a phone: %s', (path, banned) => {
  expect(bannedIn(path)).toEqual(banned);
});
