import type { ServerResponse } from 'node:http';
import { escapeHtml } from '../escapeHtml';
import type { Settings } from '../settings';
import { LEGAL_TEXTS } from './texts';

export type LegalPages = ReadonlyMap<string, (response: ServerResponse) => void>;

const HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'Cache-Control': 'no-cache',
  'X-Content-Type-Options': 'nosniff',
};

const STYLE = `
  :root { color-scheme: light dark; --page: #f5f0fa; --card: #fff; --line: #e0d0f0; --text: #2a0045; --accent: #7b1db2 }
  @media (prefers-color-scheme: dark) {
    :root { --page: #141217; --card: #1e1e22; --line: #2e2e38; --text: #f0e6ff; --accent: #c084fc }
  }
  body { max-width: 42rem; margin: auto; padding: 1rem 1.25rem 3rem; background: var(--page); color: var(--text);
    font: 1rem/1.55 system-ui, sans-serif; overflow-wrap: break-word }
  h2 { margin-top: 2rem; font-size: 1.2rem }
  h2, a { color: var(--accent) }
  ul { padding-left: 1.25rem }
  li { margin: 0.4rem 0 }
  table, tbody, tr, td { display: block }
  thead { display: none }
  tr, blockquote { margin: 0.75rem 0; padding: 0.4rem 1rem; border: 1px solid var(--line); border-radius: 1rem;
    background: var(--card) }
  td, blockquote p { margin: 0.5rem 0 }
  td::before { content: attr(data-heading) ": "; font-weight: bold }`;

function pageOf(body: string): string {
  const title = /<h1>(.*)<\/h1>/.exec(body)?.[1];
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Community Warning Map</title><style>${STYLE}</style></head>
<body><main>${body}</main></body></html>`;
}

/** The privacy policy and the terms, by their paths, with the operator's details written in as plain text. */
export function createLegalPages({ operatorName, operatorContact }: Settings): LegalPages {
  const fillIn = (_: string, detail: string): string =>
    escapeHtml((detail === 'NAME' ? operatorName : operatorContact) ?? 'not given');
  return new Map(
    Object.entries(LEGAL_TEXTS).map(([path, text]) => {
      const page = pageOf(text.replace(/\{OPERATOR_(NAME|CONTACT)\}/g, fillIn));
      return [path, (response) => response.writeHead(200, HEADERS).end(page)];
    }),
  );
}
