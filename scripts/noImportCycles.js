// An ESLint rule. `import/no-cycle` passes over imports of types, and those tangle a design just as much.
const { existsSync, readFileSync, statSync } = require('node:fs');
const { dirname, relative, resolve } = require('node:path');
const { preProcessFile } = require('typescript');

const ENDINGS = ['.ts', '.tsx', '/index.ts'];
const known = new Map();

const fileOf = (from, name) =>
  name.startsWith('.')
    ? ENDINGS.map((ending) => resolve(dirname(from), name + ending)).find(existsSync)
    : undefined;

function importsOf(file) {
  const changedAt = statSync(file).mtimeMs;
  if (known.get(file)?.changedAt !== changedAt) {
    const { importedFiles } = preProcessFile(readFileSync(file, 'utf8'));
    known.set(file, {
      changedAt,
      files: importedFiles.flatMap(({ fileName }) => fileOf(file, fileName) ?? []),
    });
  }
  return known.get(file).files;
}

/** The chain of imports from `file` to `goal`, if there is one. */
function chainTo(goal, file, seen) {
  if (file === goal) return [file];
  if (seen.has(file)) return undefined;
  seen.add(file);
  for (const next of importsOf(file)) {
    const chain = chainTo(goal, next, seen);
    if (chain) return [file, ...chain];
  }
  return undefined;
}

module.exports = {
  create({ filename, report }) {
    const seen = new Set();
    const check = ({ source }) => {
      const file = source && fileOf(filename, source.value);
      const chain = file && chainTo(filename, file, seen);
      if (!chain) return;
      report({
        node: source,
        message: `Import cycle: ${chain.map((path) => relative(dirname(filename), path)).join(' → ')}`,
      });
    };
    return { ImportDeclaration: check, ExportNamedDeclaration: check, ExportAllDeclaration: check };
  },
};
