import type { ServerMessage } from '@cwm/core';

/** A message serialised once, however many connections get it. */
export interface Frame {
  readonly text: string;
  /** Left here by the transport, so that it encodes once too. */
  bytes?: Uint8Array;
}

export function frameOf(message: ServerMessage): Frame {
  return { text: JSON.stringify(message), bytes: undefined };
}

/** How each cap that can refuse a client is named to it. */
const CAPPED = {
  connections: 'connections',
  spareConnections: 'connections',
  connectionsPerSide: 'connections on this channel',
  watchedTiles: 'tiles',
  joinedChannels: 'channels',
  waitingBytes: 'frames',
  areas: 'areas',
  devices: 'reporters',
  networks: 'reporters',
} as const;
export type Capped = keyof typeof CAPPED;

export interface Refusal {
  /** For the operator's totals. */
  readonly cause: string;
  readonly answer: Extract<ServerMessage, { kind: 'error' | 'rateLimited' }>;
}

export function refusal(
  code: 'badFrame' | 'tooFast' | 'notJoined' | 'serverFull' | 'unavailable',
  message: string,
  cause: string = code,
): Refusal {
  return { cause, answer: { kind: 'error', code, message } };
}

export function serverFull(cap: Capped): Refusal {
  return refusal('serverFull', `The server cannot take more ${CAPPED[cap]} just now.`, cap);
}

export const CLOSE_CODES = { goingAway: 1001, policy: 1008, tooBig: 1009, tryLater: 1013 } as const;
