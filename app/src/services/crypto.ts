import * as Crypto from 'expo-crypto';
import type { CryptoService } from './types';

export const crypto: CryptoService = {
  // Not getRandomBytes, which may use Math.random in a development build.
  randomBytes: (length) => Crypto.getRandomValues(new Uint8Array(length)),
  randomUuid: () => Crypto.randomUUID(),
  sha256: async (bytes) => new Uint8Array(await Crypto.digest(Crypto.CryptoDigestAlgorithm.SHA256, bytes)),
};
