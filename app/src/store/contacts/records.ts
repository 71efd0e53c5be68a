import { MINUTE_MS, type AreaEntry, type Channel, type RelayMessage } from '@cwm/core';

/** Half of a connection's channels. The rest is for farewells and QR codes. */
export const MAX_PAIRINGS = 32;
export const CONFIRM_WITHIN_MS = 10 * MINUTE_MS;
export const SHOWER_SIDE = 0;
export const SCANNER_SIDE = 1;

export interface Share {
  /** Differs for each start, so that work begun for an earlier share can tell. */
  id: number;
  startedAt: number;
  endsAt: number | null;
  /** When a fix last reached the server. */
  lastSentAt: number | null;
  /** The areas that the user is in, as tags that name no place. */
  insideTags: string[];
  lastEntry: AreaEntry | null;
}

export interface PeerFix {
  lat: number;
  lng: number;
  at: number;
  endsAt: number | null;
}

export interface NewPairing extends Channel {
  pairingId: string;
  ownPublicKey: string;
  peerPublicKey: string;
  safetyCode: string;
  createdAt: number;
}

export interface Pairing extends NewPairing {
  /** `comparing`: this user has not confirmed the code. `pending`: only the other has not. */
  state: 'comparing' | 'pending' | 'active';
  peerConfirmed: boolean;
  nickname: string;
  alertsEnabled: boolean;
  /** Of the last letter sealed here. */
  counter: number;
  /** The highest counters received. Apart, so that a confirmation cannot outdate a late `shareStop`. */
  heard: { confirm: number; share: number };
  /** Serials of the last area entry: made here, known to have reached the server, and received. */
  entries: { made: number; sent: number; heard: number };
  /** How often Stop was pressed, so that a start still waiting for the key can tell it was overtaken. */
  stops: number;
  myShare: Share | null;
  theirFix: PeerFix | null;
}

export function unsentEntryOf({ myShare, entries }: Pairing): AreaEntry | null {
  return myShare?.lastEntry && myShare.lastEntry.serial > entries.sent ? myShare.lastEntry : null;
}

/** A `shareStop` or `unpair` that is sent again on each connection. A channel has at most one. */
export interface Farewell extends Channel {
  keepUntil: number;
  /** Stays a draft only while the secret key cannot be read. */
  draft: { type: 'shareStop' | 'unpair'; peerPublicKey: string; counter: number; sentAt: number } | null;
  sealed: RelayMessage | null;
}
