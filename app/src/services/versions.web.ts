import { version } from '../../package.json';
import type { Versions } from './types';

export const versions: Versions = { app: version, system: 'Web' };
