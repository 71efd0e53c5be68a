import { SECOND_MS, WIRE_LIMITS, type RegionTileId } from '@cwm/core';
import type { HeldMessage } from '../store/store';
import type { Frame } from './frames';
import type { AddressRange } from './addressRange';
import type { Peer } from './peer';

/** After this many frames over its rate a connection is closed, since refusing each takes time from others. */
const MAX_FRAMES_OVER_RATE = 1000;
/** One empty list for all, where a new one for each connection would cost memory. */
export const NONE: readonly never[] = [];

/** One side of one channel, with this process's connections on it. */
export interface Mailbox {
  /** A salted hash of the channel and the side, which names the mailbox in the store. */
  readonly key: string;
  readonly channelId: string;
  readonly side: number;
  /** There can be several: a dead one not yet noticed, or two scanners of one QR code. */
  members: readonly Connection[];
}

/** What a connection is still owed in answer to its `subscribe`. */
export interface Answer {
  /** The region tiles whose areas it lacks, each with the rest of its pages. */
  readonly snapshots: Map<RegionTileId, Iterator<Frame, void>>;
  /** The ids of the `subscribed` frames that end it: more than one only if the client did not wait. */
  readonly endings: (number | undefined)[];
}

/** All that the hub knows about one connection. */
export class Connection {
  tileIds: readonly RegionTileId[] = NONE;
  answer: Answer | undefined = undefined;
  mailboxes: readonly Mailbox[] = NONE;
  /** When its push token was last stored. Undefined when it has none. */
  tokenKeptAt: number | undefined = undefined;
  /** Relay messages that arrive during a `join`, by their keys. They must not overtake those in the store. */
  messagesDuringJoin: Map<string, HeldMessage> | undefined = undefined;
  private allowance: number = WIRE_LIMITS.frameBurst;
  private framesOverRate = 0;

  constructor(
    readonly peer: Peer,
    /** Salted hashes, so that no address is kept. */
    readonly addressRange: AddressRange,
    public lastHeardAt: number,
  ) {}

  /** Counts a frame against the connection's rate, as a token bucket. */
  countFrame(now: number): 'allowed' | 'tooFast' | 'flooding' {
    const earned = (Math.max(0, now - this.lastHeardAt) * WIRE_LIMITS.framesPerSecond) / SECOND_MS;
    this.lastHeardAt = now;
    this.allowance = Math.min(WIRE_LIMITS.frameBurst, this.allowance + earned);
    if (this.allowance === WIRE_LIMITS.frameBurst) this.framesOverRate = 0;
    if (this.allowance < 1) return ++this.framesOverRate > MAX_FRAMES_OVER_RATE ? 'flooding' : 'tooFast';
    this.allowance -= 1;
    return 'allowed';
  }
}
