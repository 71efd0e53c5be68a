import { SOCKET_PATH } from '@cwm/core';
import type { AppConfig } from './types';

// The server writes these into the page that it serves.
const meta = (name: string): string =>
  document.querySelector<HTMLMetaElement>(`meta[name="${name}"]`)?.content ?? '';

export const config: AppConfig = {
  serverUrl: window.location.origin.replace(/^http/, 'ws') + SOCKET_PATH,
  tileUrl: meta('tile-url'),
  edition: meta('edition') === 'demo' ? 'demo' : 'trial',
};
