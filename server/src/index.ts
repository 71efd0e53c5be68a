export { readSettings, type Settings } from './settings';
export { startServer, type RunningServer, type ServerOptions } from './shell/startServer';
export type { WebOptions } from './shell/webSite';
export { StartError } from './startError';
