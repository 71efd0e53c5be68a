import { base64 } from '@scure/base';
import { z } from 'zod';
import type { Services } from '../../services/types';
import { untilItWorks } from '../timing';
import nacl from 'tweetnacl';

const STORAGE_KEY = 'identity';

export interface DeviceIdentity {
  readonly deviceId: string;
  readonly keyPair: nacl.BoxKeyPair;
  readonly createdAt: number;
}

export interface IdentityKeeper {
  /** Makes one on first use. Rejects when secure storage cannot be read just now. */
  get(): Promise<DeviceIdentity>;
  erase(): Promise<void>;
}

const storedSchema = z.object({ deviceId: z.string(), secretKey: z.base64(), createdAt: z.number() });

export function createIdentityKeeper({ secureStorage, crypto, system }: Services): IdentityKeeper {
  const create = async (): Promise<string> => {
    const secretKey = base64.encode(crypto.randomBytes(nacl.box.secretKeyLength));
    const text = JSON.stringify({ deviceId: crypto.randomUuid(), secretKey, createdAt: system.now() });
    await secureStorage.setItem(STORAGE_KEY, text);
    return text;
  };
  // A read that fails is not "no key yet": a new identity would cut off every contact.
  const load = async (): Promise<DeviceIdentity> => {
    const text = (await secureStorage.getItem(STORAGE_KEY)) ?? (await create());
    const { secretKey, ...stored } = storedSchema.parse(JSON.parse(text));
    return { ...stored, keyPair: nacl.box.keyPair.fromSecretKey(base64.decode(secretKey)) };
  };

  let loadOnce = untilItWorks(load);
  return {
    get: () => loadOnce(),
    async erase() {
      await secureStorage.removeItem(STORAGE_KEY);
      loadOnce = untilItWorks(load);
    },
  };
}
