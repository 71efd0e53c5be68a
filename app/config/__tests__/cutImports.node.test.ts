import { usesOfCut } from '../../../scripts/phoneBundles/cutImports';

const CUT = { library: 'lib', imports: { 'index.js': ['./fade'] } };
const INDEX = "export { Fade } from './fade'; export { Move } from './move';";
const uses = (path, text, index = INDEX, cut = CUT) =>
  usesOfCut(cut, [
    { path: '/node_modules/lib/index.js', text: index },
    { path, text },
  ]);

test.each([
  ['/app/a.ts', "import { Fade as Appear } from 'lib';"],
  ['/app/a.ts', "import * as lib from 'lib'; lib.Fade;"],
  ['/app/a.ts', "export { Fade } from 'lib';"],
  ['/node_modules/other/a.js', "const { Fade } = require('lib');"],
  ['/node_modules/lib/move.js', "import { Fade } from './index';"],
  ['/node_modules/lib/move.js', "import * as all from './index'; all.Fade();"],
])('a cut name is found in %s: %s', (path, text) => {
  expect(uses(path, text)).toEqual([`${path} uses Fade of lib`]);
});

test.each([
  "import { Move } from 'lib';",
  "import type { Fade } from 'lib';",
  "import { Fade } from 'other';",
])('this uses nothing that was cut: %s', (text) => expect(uses('/app/a.ts', text)).toEqual([]));

test('an import that the library itself uses can be cut only behind a prop that nobody passes', () => {
  const index = "import Fade from './fade';";
  const screen = "import Code from 'lib'; <Code fade />;";
  expect(() => uses('/app/a.tsx', screen, index)).toThrow('cannot be cut');
  expect(uses('/app/a.tsx', screen, index, { ...CUT, onlyThrough: 'fade' })).toHaveLength(1);
});

test('an import that a file in the same folder shares cannot be cut', () => {
  expect(() => uses('/node_modules/lib/move.js', "import fade from './fade';")).toThrow('cannot be cut');
  expect(uses('/node_modules/lib/move.ts', "import type { Fading } from './fade';")).toEqual([]);
});

test('a cut that no longer matches the library fails', () => {
  expect(() => usesOfCut(CUT, [{ path: '/node_modules/lib/main.js', text: INDEX }])).toThrow(
    'not in the bundle',
  );
  expect(() => uses('/app/a.ts', '', "export { Fade } from './fading';")).toThrow('no longer imports');
});
