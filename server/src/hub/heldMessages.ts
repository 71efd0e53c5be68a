import { CONFIRMATION_HELD_MS, DAY_MS, HOUR_MS, MINUTE_MS, RELAY_TYPES, type RelayType } from '@cwm/core';
import type { Decision, HeldMessage, RecordId, Put, Read } from '../store/store';
import { shortHashesOf, type AddressRange } from './addressRange';

/** How long a relay message of each type is held for a phone that is away. */
const HOLD_MS: Record<RelayType, number> = {
  pair: 5 * MINUTE_MS,
  // Whoever confirmed first may have pocketed the phone, and hears the answer only on opening the app.
  pairConfirm: CONFIRMATION_HELD_MS,
  // A contact often looks late, and a phone that has died sends no other.
  fix: DAY_MS,
  areaEnter: 15 * MINUTE_MS,
  shareStop: 7 * DAY_MS,
  unpair: 7 * DAY_MS,
};
/** An older fix is the first to go from a full store. A phone that still shares has replaced it long before. */
const FIX_STALE_AFTER_MS = 15 * MINUTE_MS;
/** The held messages that a new one of each type deletes. */
const ALSO_DROPS: Partial<Record<RelayType, readonly RelayType[]>> = {
  shareStop: ['fix'],
  // A confirmation that was taken back must not arrive, or it would replace the other phone's working pairing.
  unpair: ['fix', 'pairConfirm'],
};
const RECORD_BYTES = 512;
const BYTES_PER_PREFIX = 256;
const PUSH_TOKEN_LIFETIME_MS = 7 * DAY_MS;
/** A resting phone joins every few minutes, and its token need not be written each time. */
export const PUSH_TOKEN_RENEWAL_MS = HOUR_MS;

/** The sender's own mailbox, and the one that its message goes to. */
type Route = Readonly<Record<'from' | 'to', string>>;
type Writes = Omit<Decision<unknown>, 'result'>;

/** The memory that a record takes with its bookkeeping, so that a cap also bounds many tiny ones. */
export function weightOf(textBytes: number, owner: AddressRange): number {
  return textBytes + RECORD_BYTES + owner.length * BYTES_PER_PREFIX;
}

/** A mailbox holds the newest message of each type. */
export function heldMessageId(mailbox: string, type: RelayType): RecordId<'letters'> {
  return { table: 'letters', key: [mailbox, type].join(':') };
}

export function heldMessageIds(mailbox: string): RecordId<'letters'>[] {
  return RELAY_TYPES.map((type) => heldMessageId(mailbox, type));
}

export function pushTokenId(key: string): RecordId<'pushTokens'> {
  return { table: 'pushTokens', key };
}

/**
 * What to write for one relay message. It is held even when it is delivered, because a socket can die without a
 * sign.
 */
export function writesToHold(
  { from, to }: Route,
  heldMessage: HeldMessage,
  sender: AddressRange,
  now: number,
): Writes {
  const put: Put = {
    ...heldMessageId(to, heldMessage.type),
    value: heldMessage,
    expiresAt: now + HOLD_MS[heldMessage.type],
    staleAt: heldMessage.type === 'fix' ? now + FIX_STALE_AFTER_MS : undefined,
    weight: weightOf(heldMessage.ciphertext.length, sender),
    shelf: shortHashesOf(sender),
  };
  const deletes = ALSO_DROPS[heldMessage.type]?.map((type) => heldMessageId(to, type)) ?? [];
  // The other side sends nothing after an unpair, so it could not take its own fix away.
  if (heldMessage.type === 'unpair') deletes.push(heldMessageId(from, 'fix'));
  return { deletes, puts: [put], news: { topic: to, content: heldMessage } };
}

/** What to write so that this token is kept under each of these keys. */
export function tokenPuts(
  keys: readonly string[],
  token: string,
  owner: AddressRange,
  read: Read,
  now: number,
): Put[] {
  const value = { token, keptAt: now };
  const shelf = shortHashesOf(owner);
  return keys
    .filter((key) => {
      const kept = read('pushTokens', key);
      return kept?.token !== token || now - kept.keptAt >= PUSH_TOKEN_RENEWAL_MS;
    })
    .map((key) => ({
      ...pushTokenId(key),
      value,
      expiresAt: now + PUSH_TOKEN_LIFETIME_MS,
      weight: weightOf(2 * token.length, owner),
      shelf,
    }));
}
