import type { Effect, Runtime } from '../runtime';

export const contactEffects: (runtime: Runtime) => Effect[] = () => [];
