import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';
import type { Table } from '../store';

/** A device's or an address range's times would match those of its areas, and a push token names a phone. */
const ENCRYPTED_TABLES: readonly Table[] = ['devices', 'networks', 'pushTokens'];
const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
/** Enough for a device's three times, so that a record's length does not tell how often it reported. */
const PADDED_TO = 48;

/** What the processes keep from anyone who reads Valkey, by means of a secret that Valkey is never sent. */
export class ServiceSecret {
  /** Tells whether two processes have the same secret. It is the only part that Valkey may see. */
  readonly fingerprint: string;
  readonly salt: string;
  private readonly key: Buffer;

  constructor(secret: string) {
    const derive = (purpose: string): Buffer => createHmac('sha256', secret).update(purpose).digest();
    this.fingerprint = derive('fingerprint').toString('base64url');
    this.salt = derive('salt').toString('base64url');
    this.key = derive('key');
  }

  /** The text that Valkey keeps for a value. */
  encode(table: Table, value: unknown): string {
    const json = JSON.stringify(value);
    if (!ENCRYPTED_TABLES.includes(table)) return json;
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, this.key, nonce);
    const encrypted = cipher.update(json.padEnd(PADDED_TO), 'utf8');
    return Buffer.concat([nonce, encrypted, cipher.final(), cipher.getAuthTag()]).toString('base64url');
  }

  decode(table: Table, text: string): unknown {
    if (!ENCRYPTED_TABLES.includes(table)) return JSON.parse(text);
    const bytes = Buffer.from(text, 'base64url');
    const decipher = createDecipheriv(CIPHER, this.key, bytes.subarray(0, NONCE_BYTES));
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const json = Buffer.concat([decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]);
    return JSON.parse(json.toString());
  }
}
