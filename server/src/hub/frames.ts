import { numberedSchema, parseJson, WIRE_LIMITS, type ServerMessage, type RegionTileId } from '@cwm/core';

/** A message serialised once, however many connections get it. */
export interface Frame {
  readonly text: string;
  /** The encoded WebSocket frame, which the transport keeps here for the next connection. */
  bytes?: Uint8Array;
}

export function frameOf(message: ServerMessage): Frame {
  return { text: JSON.stringify(message), bytes: undefined };
}

/** An `areas` message from areas that are JSON already, so that each is serialised once for a whole crowd. */
export function areasFrameOf(tileId: RegionTileId, areaTexts: Iterable<string>): Frame {
  return {
    text: `{"kind":"areas","tileId":"${tileId}","areas":[${[...areaTexts].join()}]}`,
    bytes: undefined,
  };
}

/** The `id` of a frame that is refused before it is understood, if it can be read. */
export function idIn(text: string | null): number | undefined {
  const parsed = parseJson(text ?? '', numberedSchema);
  return parsed.ok ? parsed.value.id : undefined;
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

export const TOO_FAST = refusal('tooFast', `Send at most ${WIRE_LIMITS.framesPerSecond} frames a second.`);
export const RANGE_TOO_FAST = refusal(
  'tooFast',
  'This network is asking for too much just now.',
  'networkTooFast',
);
export const NOT_TEXT = refusal('badFrame', 'Frames must be JSON text, not binary.');
export const UNAVAILABLE = refusal('unavailable', 'The server is not up to date just now.');

export const CLOSE_CODES = { goingAway: 1001, policy: 1008, tooBig: 1009, tryLater: 1013 } as const;
