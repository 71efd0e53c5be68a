import type { Services } from '../../services/types';

export const eraseStreets = (_: Services): Promise<void> => Promise.resolve();
