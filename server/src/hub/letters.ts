import { CONFIRMATION_HELD_MS, DAY_MS, HOUR_MS, MINUTE_MS, RELAY_TYPES, type RelayType } from '@cwm/core';
import type { Decision, Letter, Place, Put, Read } from '../store/store';
import { blurred, type Network } from './network';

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
/** A phone that still shares has replaced its fix long before this. */
const FIX_STALE_AFTER_MS = 15 * MINUTE_MS;
const ALSO_DROPS: Partial<Record<RelayType, readonly RelayType[]>> = {
  shareStop: ['fix'],
  // A confirmation that was taken back must not replace a working pairing on its way.
  unpair: ['fix', 'pairConfirm'],
};
const RECORD_BYTES = 512;
const BYTES_PER_PREFIX = 256;
const PUSH_TOKEN_LIFETIME_MS = 7 * DAY_MS;
/** A resting phone joins every few minutes, and its token need not be written each time. */
export const PUSH_TOKEN_RENEWAL_MS = HOUR_MS;

/** The sender's own mailbox, and the one that its letter goes to. */
type Route = Readonly<Record<'from' | 'to', string>>;
type Writes = Omit<Decision<unknown>, 'result'>;

/** The memory that a record takes with its bookkeeping, so that a cap also bounds many tiny ones. */
export function weightOf(textBytes: number, owner: Network): number {
  return textBytes + RECORD_BYTES + owner.length * BYTES_PER_PREFIX;
}

/** A mailbox holds the newest letter of each type. */
export function letterPlace(mailbox: string, type: RelayType): Place<'letters'> {
  return { table: 'letters', key: [mailbox, type].join(':') };
}

export function letterPlaces(mailbox: string): Place<'letters'>[] {
  return RELAY_TYPES.map((type) => letterPlace(mailbox, type));
}

export function tokenPlace(key: string): Place<'pushTokens'> {
  return { table: 'pushTokens', key };
}

/** A letter is held even when it is delivered, because a socket can die without a sign. */
export function posting({ from, to }: Route, letter: Letter, sender: Network, now: number): Writes {
  const put: Put = {
    ...letterPlace(to, letter.type),
    value: letter,
    expiresAt: now + HOLD_MS[letter.type],
    staleAt: letter.type === 'fix' ? now + FIX_STALE_AFTER_MS : undefined,
    weight: weightOf(letter.ciphertext.length, sender),
    shelf: blurred(sender),
  };
  const deletes = ALSO_DROPS[letter.type]?.map((type) => letterPlace(to, type)) ?? [];
  // The other side sends nothing after an unpair, so it could not take its own fix away.
  if (letter.type === 'unpair') deletes.push(letterPlace(from, 'fix'));
  return { deletes, puts: [put], news: { topic: to, content: letter } };
}

/** What to write so that this token is kept under each of these keys. */
export function tokenPuts(
  keys: readonly string[],
  token: string,
  owner: Network,
  read: Read,
  now: number,
): Put[] {
  const value = { token, keptAt: now };
  const shelf = blurred(owner);
  return keys
    .filter((key) => {
      const kept = read('pushTokens', key);
      return kept?.token !== token || now - kept.keptAt >= PUSH_TOKEN_RENEWAL_MS;
    })
    .map((key) => ({
      ...tokenPlace(key),
      value,
      expiresAt: now + PUSH_TOKEN_LIFETIME_MS,
      weight: weightOf(2 * token.length, owner),
      shelf,
    }));
}
