import { randomBytes, randomInt } from 'node:crypto';
import type { AreaRandomness } from '@cwm/core';

const STEPS = 2 ** 47;

export const secureRandomness: AreaRandomness = {
  newId: () => randomBytes(12).toString('base64url'),
  random: () => randomInt(STEPS) / STEPS,
};

export const newSalt = (): string => randomBytes(24).toString('base64url');
