import { hex } from '@scure/base';
import { DAY_MS } from '../time';

export type Sha256 = (bytes: Uint8Array<ArrayBuffer>) => Promise<Uint8Array>;

/** Changes at UTC midnight, so that one person's reports cannot be linked across days. */
export async function dailyDeviceHash(deviceId: string, now: number, sha256: Sha256): Promise<string> {
  const utcDay = Math.floor(now / DAY_MS);
  return hex.encode(await sha256(new TextEncoder().encode(`report:${deviceId}:${utcDay}`)));
}
