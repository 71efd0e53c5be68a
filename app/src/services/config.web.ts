import { SOCKET_PATH } from '@cwm/core';
import type { AppConfig } from './types';

// The server writes these into the page that it serves.
const meta = (name: string): string =>
  document.querySelector<HTMLMetaElement>(`meta[name="${name}"]`)?.content ?? '';

const tileUrl = meta('tile-url');

export const config: AppConfig = {
  serverUrl: window.location.origin.replace(/^http/, 'ws') + SOCKET_PATH,
  tileUrl: tileUrl.startsWith('/') ? window.location.origin + tileUrl : tileUrl,
  tileCredit: meta('tile-credit') || undefined,
  edition: meta('edition') === 'demo' ? 'demo' : 'trial',
};
