// How the server's time and the steady time are worked out from the phone's clock, which anyone can set.
import {
  asSteadyTime,
  CLOCK_SLACK_MS,
  MINUTE_MS,
  msBetween,
  SECOND_MS,
  type PhoneTime,
  type SteadyTime,
} from './time';

/** A smaller move is not matched with an earlier one, since any short sleep would fit it. */
const SMALLEST_UNDONE_MS = 2 * MINUTE_MS;
/** What two opposite moves may add up to. People set a clock to the minute, and the phone sleeps around each. */
const UNDONE_WITHIN_MS = { least: -MINUTE_MS, most: 5 * MINUTE_MS };
const MAX_REMEMBERED_MOVES = 100;

export interface ClockReading {
  readonly phoneNow: PhoneTime;
  readonly uptimeMs: number;
  readonly inFront: boolean;
}

/** The phone's clock ran ahead of its uptime, or fell behind it. */
export interface ClockMove {
  readonly byMs: number;
  /** Uptime stops while a phone sleeps, so in a pocket a move forward has to be taken for time that passed. */
  readonly isTakenForSleep: boolean;
  /** The app's time just after it. */
  readonly at: number;
}

export interface Clocks {
  readonly reading: ClockReading;
  /** The server's clock minus the phone's. */
  readonly offsetMs: number;
  /** The steady clock minus the phone's. */
  readonly steadyOffsetMs: number;
  /** Since the server last told the time. */
  readonly moves: readonly ClockMove[];
}

export const serverTimeOf = ({ reading, offsetMs }: Clocks): number => Number(reading.phoneNow) + offsetMs;

export const steadyTimeOf = ({ reading, steadyOffsetMs }: Clocks): SteadyTime =>
  asSteadyTime(Number(reading.phoneNow) + steadyOffsetMs);

/** The app was in front at both readings, so the phone did not sleep between them. */
export const wasWatched = (earlier: ClockReading, later: ClockReading): boolean =>
  earlier.inFront && later.inFront;

/** How far the clock was set by a move. Zero for one that is taken for sleep. */
const stepOf = ({ byMs, isTakenForSleep }: Omit<ClockMove, 'at'>): number => (isTakenForSleep ? 0 : byMs);

function undoes(move: Omit<ClockMove, 'at'>, earlier: ClockMove): boolean {
  if (move.isTakenForSleep === earlier.isTakenForSleep) return false;
  const sumMs = move.byMs + earlier.byMs;
  const backMs = -Math.min(move.byMs, earlier.byMs);
  return backMs >= SMALLEST_UNDONE_MS && sumMs >= UNDONE_WITHIN_MS.least && sumMs <= UNDONE_WITHIN_MS.most;
}

/**
 * Takes in a new reading, so that a change of the phone's clock moves neither of the other two. `undone` is an
 * earlier move that this one reverses. That shows that the clock was set both times, and that neither was sleep.
 */
export function followClocks(before: Clocks, reading: ClockReading): { clocks: Clocks; undone?: ClockMove } {
  const last = before.reading;
  const byMs = msBetween(last.phoneNow, reading.phoneNow) - (reading.uptimeMs - last.uptimeMs);
  if (Math.abs(byMs) <= CLOCK_SLACK_MS) return { clocks: { ...before, reading } };

  const move = { byMs, isTakenForSleep: byMs > 0 && !wasWatched(last, reading) };
  const undone = before.moves.filter((earlier) => undoes(move, earlier)).at(-1);
  const clocks = {
    reading,
    offsetMs: before.offsetMs + (undone ? stepOf(undone) : -stepOf(move)),
    steadyOffsetMs: before.steadyOffsetMs - stepOf(move),
    moves: before.moves.filter((earlier) => earlier !== undone),
  };
  if (undone || Math.abs(byMs) < SMALLEST_UNDONE_MS) return { clocks, undone };
  const moves = [...clocks.moves, { ...move, at: serverTimeOf(clocks) }].slice(-MAX_REMEMBERED_MOVES);
  return { clocks: { ...clocks, moves } };
}

/**
 * How far the phone's idea of the time is ahead, at the least. The server read its clock at some point
 * of the round trip, so a slow download proves nothing about the clocks.
 */
export function clockAheadMs(sentAt: number, answeredAt: number, serverNow: number): number {
  return Math.max(0, Math.min(sentAt, answeredAt) - serverNow) + Math.min(0, answeredAt - serverNow);
}

const DELIVERED_WITHIN_MS = 30 * SECOND_MS;

/** Android may stamp a fix with satellite time, which is the phone's own plus `offsetMs`. */
export function ageOfFix(takenAt: PhoneTime, { reading, offsetMs }: Clocks): number {
  const ageMs = msBetween(takenAt, reading.phoneNow);
  const isJustTaken = (ms: number): boolean => ms < DELIVERED_WITHIN_MS && ms > -CLOCK_SLACK_MS;
  // Only a stamp from the future, or one that is fresh by satellite time alone, counts as satellite time.
  // Otherwise an old fix would pass as new on a phone whose clock is ahead.
  const isSatelliteTime = ageMs < -CLOCK_SLACK_MS || (!isJustTaken(ageMs) && isJustTaken(ageMs + offsetMs));
  return Math.max(0, isSatelliteTime ? ageMs + offsetMs : ageMs);
}
