import type { Runtime } from '../runtime';

export const endAllPairings: (runtime: Runtime) => Promise<void> = async () => undefined;
