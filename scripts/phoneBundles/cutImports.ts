// Shows that no bundled code uses what app/metro.config.js cuts out of the libraries.
import { dirname, join } from 'node:path';
import ts from 'typescript';

export interface Source {
  readonly path: string;
  readonly text: string;
}

/** An entry of app/config/unusedModules.json. */
export interface Cut {
  readonly library: string;
  /** For each file of the library, the specifiers that resolve to nothing. */
  readonly imports: Readonly<Partial<Record<string, readonly string[]>>>;
  /** Where the file itself uses the import: the one prop that makes it do so. */
  readonly onlyThrough?: string;
}

const COMPILER = {
  allowJs: true,
  jsx: ts.JsxEmit.Preserve,
  moduleResolution: ts.ModuleResolutionKind.Bundler,
  noLib: true,
  types: [],
};

const parse = ({ path, text }: Source): ts.SourceFile =>
  ts.createSourceFile(path, text, ts.ScriptTarget.Latest, true);

function nodesOf(root: ts.Node): ts.Node[] {
  const nodes = [root];
  for (const node of nodes) ts.forEachChild(node, (child) => void nodes.push(child));
  return nodes;
}

function exportsOf(importer: string, specifier: string): string[] {
  const path = ts.resolveModuleName(specifier, importer, COMPILER, ts.sys).resolvedModule?.resolvedFileName;
  const program = ts.createProgram(path ? [path] : [], COMPILER);
  const file = path && program.getSourceFile(path);
  const module = file && program.getTypeChecker().getSymbolAtLocation(file);
  if (!module) throw new Error(`Cannot read the exports of ${join(dirname(importer), specifier)}`);
  return program
    .getTypeChecker()
    .getExportsOfModule(module)
    .map(({ name }) => name);
}

/** The names that a file passes on from this specifier, and that the cut leaves undefined. */
function namesThrough(file: ts.SourceFile, specifier: string, { onlyThrough }: Cut): string[] {
  const names = file.statements.flatMap((statement) => {
    if (!ts.isImportDeclaration(statement) && !ts.isExportDeclaration(statement)) return [];
    if (statement.moduleSpecifier?.getText().slice(1, -1) !== specifier) return [];
    if (ts.isImportDeclaration(statement)) {
      if (onlyThrough) return onlyThrough;
      throw new Error(`${file.fileName} uses ${specifier} itself, so it cannot be cut`);
    }
    const { exportClause, isTypeOnly } = statement;
    if (isTypeOnly) return [];
    if (!exportClause) return exportsOf(file.fileName, specifier);
    if (ts.isNamespaceExport(exportClause)) return exportClause.name.text;
    return exportClause.elements.map(({ name }) => name.text);
  });
  if (names.length === 0) throw new Error(`${file.fileName} no longer imports ${specifier}`);
  return names;
}

/** Every name that a file may be taking from the library. It errs towards too many. */
function namesTakenBy(file: ts.SourceFile, library: string, isInside: boolean): string[] {
  const nodes = nodesOf(file);
  const isFromLibrary = ({ moduleSpecifier }: ts.ImportDeclaration | ts.ExportDeclaration): boolean => {
    const specifier = moduleSpecifier?.getText().slice(1, -1) ?? '';
    return specifier.startsWith(library) || (isInside && specifier.startsWith('.'));
  };
  const imported = nodes.filter(ts.isImportDeclaration).filter(isFromLibrary).flatMap(nodesOf);
  const namespaces = imported.filter(ts.isNamespaceImport).map(({ name }) => name.text);
  const renamed = nodes.filter(ts.isExportDeclaration).filter(isFromLibrary).flatMap(nodesOf);
  return [
    ...imported
      .filter(ts.isImportSpecifier)
      .filter((specifier) => !ts.isTypeOnlyImportDeclaration(specifier))
      .map(({ propertyName, name }) => (propertyName ?? name).text),
    ...renamed
      .filter(ts.isExportSpecifier)
      .flatMap(({ propertyName, name }) => propertyName?.text ?? (isInside ? [] : name.text)),
    ...nodes
      .filter(ts.isPropertyAccessExpression)
      .filter(({ expression }) => !isInside || namespaces.includes(expression.getText()))
      .map(({ name }) => name.text),
    ...(isInside ? [] : nodes)
      .flatMap((node) =>
        ts.isJsxAttribute(node)
          ? node.name
          : ts.isBindingElement(node)
            ? (node.propertyName ?? node.name)
            : [],
      )
      .map((name) => name.getText()),
  ];
}

/** Metro remembers a resolution for the whole folder, so a cut also hits the file's siblings. */
function assertNoSiblingNeeds(
  importer: Source,
  specifiers: readonly string[],
  sources: readonly Source[],
): void {
  const isTypeOnly = (node: ts.Node): boolean =>
    (ts.isExportDeclaration(node) && node.isTypeOnly) ||
    (ts.isImportDeclaration(node) && node.importClause?.phaseModifier === ts.SyntaxKind.TypeKeyword);
  for (const sibling of sources) {
    if (sibling === importer || dirname(sibling.path) !== dirname(importer.path)) continue;
    const needed = nodesOf(parse(sibling))
      .filter(ts.isStringLiteral)
      .find(({ text, parent }) => specifiers.includes(text) && !isTypeOnly(parent));
    if (needed) throw new Error(`${sibling.path} imports ${needed.text} too, so it cannot be cut`);
  }
}

/** One line for each use, by these bundled sources, of a name that the cut leaves undefined. */
export function usesOfCut(cut: Cut, sources: readonly Source[]): string[] {
  const folder = `/node_modules/${cut.library}/`;
  // Each map library is in one platform's bundle only.
  if (!sources.some(({ path }) => path.includes(folder))) return [];
  const lost = new Set(
    Object.entries(cut.imports).flatMap(([name, specifiers = []]) => {
      const source = sources.find(({ path }) => path.endsWith(folder + name));
      if (!source) throw new Error(`${cut.library}/${name} is not in the bundle any more`);
      assertNoSiblingNeeds(source, specifiers, sources);
      return specifiers.flatMap((specifier) => namesThrough(parse(source), specifier, cut));
    }),
  );
  const mention = new RegExp(`['"]${cut.library}['"/]`);
  return sources.flatMap((source) => {
    const isInside = source.path.includes(folder);
    if (!isInside && !mention.test(source.text)) return [];
    const used = new Set(namesTakenBy(parse(source), cut.library, isInside).filter((name) => lost.has(name)));
    return [...used].map((name) => `${source.path} uses ${name} of ${cut.library}`);
  });
}
