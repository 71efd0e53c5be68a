import { SECOND_MS, WIRE_LIMITS } from '@cwm/core';
import type { Peer } from './peer';
import type { Member } from './relay';
import type { Subscriber } from './subscriptions';

/** Answering a flood frame by frame would take the server's time from everyone else. */
const MAX_FRAMES_OVER_RATE = 1000;
const NONE: readonly never[] = [];

/** All that the hub knows about one connection. */
export class Connection implements Subscriber, Member {
  feeds: Subscriber['feeds'] = NONE;
  answer: Subscriber['answer'] = undefined;
  mailboxes: Member['mailboxes'] = NONE;
  pushToken: Member['pushToken'] = undefined;
  private allowance: number = WIRE_LIMITS.frameBurst;
  private framesOverRate = 0;

  constructor(
    readonly peer: Peer,
    /** Salted; null when exempt from the limits per network. */
    readonly network: string | null,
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
