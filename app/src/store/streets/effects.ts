import type { Effect, Runtime } from '../runtime';

export const streetEffects = (_: Runtime): Effect[] => [];
