import { HOUR_MS, MINUTE_MS, msBetween, plusMs, SECOND_MS, type SteadyTime } from '../time';
import { MAX_STREET_BYTES, MAX_STREET_TILE_BYTES } from './keeping';
import { nextPlan, NO_PLAN, type Plan } from './plan';
import {
  EMPTY_QUEUE,
  firstOf,
  movedToBack,
  refilled,
  without,
  withRefusal,
  withRefusalsDue,
  type Queue,
} from './queue';
import type {
  StreetChore,
  StreetEvent,
  StreetMoment,
  StreetNeeds,
  StreetOutput,
  StreetTileAnswer,
} from './signals';
import { streetTileNamesIn } from './streetTile';

// Fetching and tidying the streets, as a pure state machine with no timers.

const PACES = {
  brisk: { atATime: 4, giveUpMs: 20 * SECOND_MS },
  // On a thin network a lone tile can finish, and leaves room for the warnings.
  careful: { atATime: 1, giveUpMs: MINUTE_MS },
};
const BRISK_WITHIN_MS = SECOND_MS;
const CAREFUL_BEYOND_MS = 5 * SECOND_MS;
// Leaves room for the tiles under way, each with its night twin.
const FULL_BYTES = MAX_STREET_BYTES - 2 * PACES.brisk.atATime * MAX_STREET_TILE_BYTES;
// A full copy is cut to this, so that it is not full again after the next tile.
const ROOMY_BYTES = 0.8 * MAX_STREET_BYTES;

type Phase =
  /** It asks for whatever is due, which may be nothing. */
  | { readonly is: 'fetching' }
  | { readonly is: 'waiting'; readonly until: SteadyTime }
  /** A chore waits for the requests under way, since each of them may still write a file. */
  | { readonly is: 'draining' }
  | { readonly is: 'tidying'; readonly chore: StreetChore }
  /** The plan alone needs more room than there is. */
  | { readonly is: 'full' };

interface Request {
  readonly name: string;
  readonly since: SteadyTime;
  readonly pace: keyof typeof PACES;
  readonly isCancelled: boolean;
}

export interface StreetsMachine {
  readonly phase: Phase;
  /** To be done before anything more is fetched. */
  readonly pendingChore: StreetChore | null;
  /** As they last were. */
  readonly needs: StreetNeeds;
  readonly plan: Plan;
  readonly queue: Queue;
  readonly requests: readonly Request[];
  readonly pace: keyof typeof PACES;
  /** In a row. Requests that fail together count once. */
  readonly failures: number;
  /** Received since a tile was last kept. */
  readonly wastedBytes: number;
}

type Emit = (output: StreetOutput) => void;
type Stage = (machine: StreetsMachine, moment: StreetMoment, emit: Emit) => StreetsMachine;

/** No chore is pending, so a start in the background reads no files. The copy is listed when the app becomes active. */
export function streetsAtStart(needs: StreetNeeds): StreetsMachine {
  return {
    phase: { is: 'fetching' },
    pendingChore: null,
    needs: { ...needs, isAppActive: false },
    plan: NO_PLAN,
    queue: EMPTY_QUEUE,
    requests: [],
    pace: 'brisk',
    failures: 0,
    wastedBytes: 0,
  };
}

function resume(machine: StreetsMachine): StreetsMachine {
  return { ...machine, phase: { is: machine.pendingChore ? 'draining' : 'fetching' } };
}

function scheduleChore(machine: StreetsMachine, chore: StreetChore): StreetsMachine {
  return { ...machine, pendingChore: machine.pendingChore === 'erase' ? 'erase' : chore };
}

/** Ends whatever holds the machine up, short of a chore that is running. */
function endWait(machine: StreetsMachine): StreetsMachine {
  return machine.phase.is === 'tidying' ? machine : resume(machine);
}

function wait(machine: StreetsMachine, forMs: number, { steadyNow }: StreetMoment): StreetsMachine {
  const { phase } = machine;
  if (phase.is === 'draining') return machine;
  const end = plusMs(steadyNow, forMs);
  const until = phase.is === 'waiting' && phase.until > end ? phase.until : end;
  return { ...machine, pace: 'careful', phase: { is: 'waiting', until } };
}

function fail(machine: StreetsMachine, moment: StreetMoment): StreetsMachine {
  const failures = machine.failures + (machine.phase.is === 'waiting' ? 0 : 1);
  return wait({ ...machine, failures }, Math.min(MINUTE_MS, SECOND_MS * 2 ** failures), moment);
}

/** Each megabyte that brought no tile is followed by a wait, twice as long as the last. */
function countWaste(machine: StreetsMachine, answer: StreetTileAnswer, moment: StreetMoment): StreetsMachine {
  if (answer.is === 'kept') return { ...machine, wastedBytes: 0 };
  const counted = { ...machine, wastedBytes: machine.wastedBytes + answer.receivedBytes };
  const [before = 0, after = 0] = [machine, counted].map(({ wastedBytes }) => Math.floor(wastedBytes / 1e6));
  return after > before ? wait(counted, Math.min(HOUR_MS, SECOND_MS * 2 ** after), moment) : counted;
}

/** A tile that fails alone may itself be the trouble, and must not hold up the others. */
function failRequest(machine: StreetsMachine, { name, pace }: Request, moment: StreetMoment): StreetsMachine {
  return fail(pace === 'careful' ? { ...machine, queue: movedToBack(machine.queue, name) } : machine, moment);
}

function answered(
  before: StreetsMachine,
  name: string,
  answer: StreetTileAnswer,
  moment: StreetMoment,
): StreetsMachine {
  const request = before.requests.find((each) => each.name === name);
  if (!request) return before;
  const machine = { ...before, requests: before.requests.filter((each) => each !== request) };
  if (request.isCancelled && answer.is !== 'kept') return machine;
  if (answer.is === 'failed') return failRequest(machine, request, moment);
  // The system may have cleared the files under the app.
  if (answer.is === 'unsaved') return fail(scheduleChore(machine, 'tidy'), moment);

  const tookMs = msBetween(request.since, moment.steadyNow);
  return {
    ...machine,
    queue:
      answer.is === 'kept'
        ? without(machine.queue, name)
        : withRefusal(machine.queue, name, moment.steadyNow),
    pace: tookMs > (machine.pace === 'brisk' ? CAREFUL_BEYOND_MS : BRISK_WITHIN_MS) ? 'careful' : 'brisk',
    failures: 0,
  };
}

function react(machine: StreetsMachine, event: StreetEvent, moment: StreetMoment): StreetsMachine {
  if (event.type === 'answered')
    return countWaste(answered(machine, event.name, event.answer, moment), event.answer, moment);
  if (event.type === 'ticked' || machine.phase.is !== 'tidying') return machine;
  if (!event.hasSucceeded) return fail(scheduleChore(machine, machine.phase.chore), moment);
  return resume({ ...machine, queue: refilled(machine.queue, moment) });
}

const noticeChanges: Stage = (before, moment) => {
  const [was, { needs }] = [before.needs, moment];
  let machine: StreetsMachine = { ...before, needs, plan: nextPlan(before.plan, moment) };
  const startOver = (queue: Queue): StreetsMachine =>
    endWait({ ...machine, failures: 0, queue: refilled(queue, moment) });
  if (needs.clearCount !== was.clearCount) machine = endWait(scheduleChore(machine, 'erase'));
  if (needs.isAppActive !== was.isAppActive || needs.walkerRegion !== was.walkerRegion)
    machine = endWait(scheduleChore(machine, 'tidy'));
  if (needs.connection !== null && needs.connection !== was.connection)
    machine = startOver(withRefusalsDue(machine.queue, moment.steadyNow));
  if (machine.plan.levels !== before.plan.levels)
    machine = startOver({ ...machine.queue, wanted: streetTileNamesIn(machine.plan.levels) });
  return machine;
};

const giveUpRequests: Stage = (machine, moment, emit) => {
  const isUnwanted = !moment.needs.view || machine.pendingChore === 'erase';
  const givenUp = machine.requests.filter(
    ({ isCancelled, since, pace }) =>
      !isCancelled && (isUnwanted || msBetween(since, moment.steadyNow) >= PACES[pace].giveUpMs),
  );
  for (const { name } of givenUp) emit({ type: 'cancel', name });
  const cancelled: StreetsMachine = {
    ...machine,
    requests: machine.requests.map((each) =>
      givenUp.includes(each) ? { ...each, isCancelled: true } : each,
    ),
  };
  return isUnwanted
    ? cancelled
    : givenUp.reduce((state, each) => failRequest(state, each, moment), cancelled);
};

const endWaits: Stage = (machine, moment) => {
  const { phase, queue } = machine;
  const isRefillDue = moment.steadyNow >= queue.refillAt && queue.missing.length === 0;
  const filled = isRefillDue ? { ...machine, queue: refilled(queue, moment) } : machine;
  return phase.is === 'waiting' && moment.steadyNow >= phase.until ? resume(filled) : filled;
};

const fetchWhatIsDue: Stage = (machine, { needs, kept, keptBytes, steadyNow }, emit) => {
  const { phase, queue, requests, pace } = machine;
  if (phase.is !== 'fetching' || needs.isOverAllowance) return machine;
  const due = firstOf(queue, PACES[pace].atATime)
    .filter((name) => !requests.some((request) => request.name === name))
    .slice(0, Math.max(0, PACES[pace].atATime - requests.length));
  if (due.length > 0 && keptBytes > FULL_BYTES) {
    const wantedBytes = queue.wanted.reduce((sum, name) => sum + (kept.get(name)?.bytes ?? 0), 0);
    return wantedBytes > FULL_BYTES
      ? { ...machine, phase: { is: 'full' } }
      : resume(scheduleChore(machine, 'tidy'));
  }
  for (const name of due) emit({ type: 'fetch', name });
  const begun = due.map((name) => ({ name, since: steadyNow, pace, isCancelled: false }));
  return { ...machine, requests: [...requests, ...begun] };
};

const beginChore: Stage = (machine, { needs, keptBytes }, emit) => {
  const { phase, pendingChore, requests, plan } = machine;
  if (phase.is !== 'draining' || !pendingChore || requests.length > 0) return machine;
  const sizeLimit = keptBytes > FULL_BYTES ? ROOMY_BYTES : MAX_STREET_BYTES;
  // Tiles that were fetched as they were viewed would tell what was viewed, so they get no room.
  const roomBytes = needs.mayFetch === 'regions' ? sizeLimit : 0;
  if (pendingChore === 'erase') emit({ type: 'erase' });
  else emit({ type: 'tidy', keeping: { wanted: plan.levels, walkerRegion: needs.walkerRegion, roomBytes } });
  return { ...machine, pendingChore: null, phase: { is: 'tidying', chore: pendingChore } };
};

export function advanceStreets(
  before: StreetsMachine,
  event: StreetEvent,
  moment: StreetMoment,
): { machine: StreetsMachine; outputs: StreetOutput[] } {
  const outputs: StreetOutput[] = [];
  const machine = [noticeChanges, giveUpRequests, endWaits, fetchWhatIsDue, beginChore].reduce(
    (state, stage) => stage(state, moment, (output) => outputs.push(output)),
    react(before, event, moment),
  );
  return { machine, outputs };
}
