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

export type ErrorCode = 'badFrame' | 'tooFast' | 'notJoined' | 'serverFull';

export type Refusal = Extract<ServerMessage, { kind: 'error' | 'rateLimited' }>;

export function refusal(code: ErrorCode, message: string): Refusal {
  return { kind: 'error', code, message };
}

export function serverFull(things: string): Refusal {
  return refusal('serverFull', `The server cannot take more ${things} just now.`);
}

export const CLOSE_CODES = { goingAway: 1001, policy: 1008, tooBig: 1009, tryLater: 1013 } as const;
