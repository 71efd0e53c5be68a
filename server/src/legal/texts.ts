import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import MarkdownIt from 'markdown-it';

/** A phone is too narrow for columns, so each row is shown as a card, in which a cell needs its heading. */
function withHeadingsOnCells(table: string): string {
  const headings = [...table.matchAll(/<th>([^<]*)/g)].map(([, heading]) => heading);
  let cells = 0;
  return table.replaceAll('<td>', () => `<td data-heading="${headings[cells++ % headings.length]}">`);
}

function render(name: string): string {
  const markdown = readFileSync(join(__dirname, '../../../docs', name), 'utf8');
  return new MarkdownIt().render(markdown).replace(/<table>.*?<\/table>/gs, withHeadingsOnCells);
}

/** HTML, by the path of its page. The packed server has this value in place of this module. */
export const LEGAL_TEXTS: Readonly<Record<string, string>> = {
  '/privacy': render('privacy-policy.md'),
  '/terms': render('terms.md'),
};
