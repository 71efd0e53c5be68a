// When a letter that is still wanted goes out again.
import { hasElapsed, SECOND_MS, type SteadyTime } from '../time';

const RETRY_MS = 10 * SECOND_MS;

/**
 * What happens after the server has acknowledged a letter. With `once`, nothing. Any other is sent again
 * on each connection, since a restarted server forgets it, and also after this many milliseconds.
 */
const REPEATS = {
  // Another scanner's hello can displace it at the relay.
  hello: 3 * SECOND_MS,
  confirmation: 10 * SECOND_MS,
  farewell: Infinity,
  // A hello or a confirmation that comes again gets a new answer.
  answer: 'once',
  fix: 'once',
} as const;

export type LetterKind = keyof typeof REPEATS;

export interface SendAttempt {
  readonly connectionId: number;
  readonly at: SteadyTime;
  readonly isAcknowledged: boolean;
}

/** Until it is acknowledged, every letter is tried on each connection and at least every 10 s. */
export function isSendDue(
  kind: LetterKind,
  last: SendAttempt | null,
  connectionId: number,
  now: SteadyTime,
): boolean {
  if (!last) return true;
  const repeat = REPEATS[kind];
  if (last.isAcknowledged && repeat === 'once') return false;
  const waitMs = Math.min(last.isAcknowledged ? Infinity : RETRY_MS, repeat === 'once' ? Infinity : repeat);
  return last.connectionId !== connectionId || hasElapsed(waitMs, last.at, now);
}
