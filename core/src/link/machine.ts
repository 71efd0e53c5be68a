import type { ServerMessage } from '../protocol/messages';
import { hasElapsed, SECOND_MS, type SteadyTime } from '../time';
import {
  giveUp,
  hear,
  isAnswerOwed,
  isCaughtUp,
  isGreeted,
  isRefused,
  keepUp,
  NEW_CONVERSATION,
  sendRelay,
  type Conversation,
} from './conversation';
import {
  isRetryDue,
  retryDelayMs,
  type Emit,
  type LinkEvent,
  type LinkOutput,
  type LinkView,
  type Moment,
  type Ticket,
} from './signals';

// The link as a pure state machine. It has no timers, because Android stops them in the background.

const SLOW_AFTER_MS = 6 * SECOND_MS;
const DEAD_AFTER_MS = 12 * SECOND_MS;

type Socket =
  | { readonly is: 'closed' }
  | { readonly is: 'waiting'; readonly since: SteadyTime; readonly forMs: number }
  | { readonly is: 'opening'; readonly since: SteadyTime }
  | { readonly is: 'open'; readonly talk: Conversation };

export interface Machine {
  readonly socket: Socket;
  /** How many sockets have been opened. */
  readonly connection: number;
  /** In a row, since the server last accepted a request. */
  readonly failures: number;
  /** From the first failure to the next answer, through every retry. */
  readonly isOffline: boolean;
  readonly roundTrips: readonly { readonly ticket: Ticket; readonly since: SteadyTime }[];
}

export const LINK_AT_START: Machine = {
  socket: { is: 'closed' },
  connection: 0,
  failures: 0,
  isOffline: false,
  roundTrips: [],
};

const talking = (machine: Machine, talk: Conversation): Machine => ({
  ...machine,
  socket: { is: 'open', talk },
});

function close(machine: Machine, emit: Emit): Machine {
  const { socket } = machine;
  if (socket.is === 'open') giveUp(socket.talk, emit);
  if (socket.is === 'open' || socket.is === 'opening') emit({ type: 'close' });
  return { ...machine, socket: { is: 'closed' } };
}

function fail(machine: Machine, moment: Moment, emit: Emit): Machine {
  const failures = machine.failures + 1;
  const socket = { is: 'waiting', since: moment.steadyNow, forMs: retryDelayMs(failures, moment) } as const;
  return { ...close(machine, emit), socket, failures, isOffline: true };
}

/** Skips the wait before the next attempt, or checks a connection that looks fine. */
function hurry(machine: Machine, emit: Emit): Machine {
  const { socket } = machine;
  if (socket.is === 'open') return talking(machine, { ...socket.talk, isRefreshAsked: true });
  return socket.is === 'waiting' ? close(machine, emit) : machine;
}

function heard(
  machine: Machine,
  talk: Conversation,
  message: ServerMessage,
  moment: Moment,
  emit: Emit,
): Machine {
  // It names no request, so whatever the server has turned away, it is more than one of them.
  if (message.kind === 'error' && message.id === undefined) return fail(machine, moment, emit);
  const isAccepted = message.kind === 'subscribed' || message.kind === 'ack';
  return {
    ...talking(machine, hear(talk, message, moment, emit)),
    failures: isAccepted ? 0 : machine.failures,
    isOffline: machine.isOffline && !isAccepted && message.kind !== 'error',
  };
}

function react(machine: Machine, event: LinkEvent, moment: Moment, emit: Emit): Machine {
  const talk = machine.socket.is === 'open' ? machine.socket.talk : null;
  switch (event.type) {
    case 'ticked':
      return machine;
    case 'opened':
      return talking(machine, NEW_CONVERSATION);
    case 'heard':
      return talk ? heard(machine, talk, event.message, moment, emit) : machine;
    case 'lost':
      return fail(machine, moment, emit);
    case 'restarted':
    case 'stopped':
      return close(machine, emit);
    case 'networkLost':
      return { ...close(machine, emit), isOffline: true };
    case 'checkNowAsked':
      return hurry(machine, emit);
    case 'reportConnectionFailed':
      return { ...hurry(machine, emit), isOffline: true };
    case 'roundTripAsked':
      return {
        ...hurry(machine, emit),
        roundTrips: [...machine.roundTrips, { ticket: event.ticket, since: moment.steadyNow }],
      };
    case 'relayAsked':
      if (talk && statusOf(machine) === 'live')
        return talking(machine, sendRelay(talk, event.message, event.ticket, moment, emit));
      emit({ type: 'settled', ticket: event.ticket, hasSucceeded: false });
      return machine;
  }
}

/** A dead link can look open, so it is judged by how long an answer has been owed. */
function judgeSilence(machine: Machine, moment: Moment, emit: Emit): Machine {
  const { socket } = machine;
  const isOwed = socket.is === 'opening' || (socket.is === 'open' && isAnswerOwed(socket.talk));
  if (!isOwed) return machine;
  const since = socket.is === 'open' ? socket.talk.quietSince : socket.since;
  if (hasElapsed(DEAD_AFTER_MS, since, moment.steadyNow)) return fail(machine, moment, emit);
  return hasElapsed(SLOW_AFTER_MS, since, moment.steadyNow) ? { ...machine, isOffline: true } : machine;
}

function meetNeeds(machine: Machine, moment: Moment, emit: Emit): Machine {
  const { socket } = machine;
  if (!moment.needs.isWanted && machine.roundTrips.length === 0) {
    const isFinishing = socket.is === 'open' && isGreeted(socket.talk) && isAnswerOwed(socket.talk);
    return isFinishing ? machine : { ...close(machine, emit), isOffline: false };
  }
  if (socket.is === 'open') return talking(machine, keepUp(socket.talk, moment, emit));
  if (socket.is === 'opening') return machine;
  if (socket.is === 'waiting' && !isRetryDue(socket.since, socket.forMs, moment)) return machine;
  emit({ type: 'open' });
  return {
    ...machine,
    socket: { is: 'opening', since: moment.steadyNow },
    connection: machine.connection + 1,
  };
}

function settleRoundTrips(machine: Machine, { steadyNow }: Moment, emit: Emit): Machine {
  const { socket } = machine;
  const isAnswered = socket.is === 'open' && isCaughtUp(socket.talk);
  const hasSucceeded = isAnswered && !isRefused(socket.talk.membership);
  const over = machine.roundTrips.filter(
    ({ since }) => isAnswered || hasElapsed(SLOW_AFTER_MS, since, steadyNow),
  );
  for (const { ticket } of over) emit({ type: 'settled', ticket, hasSucceeded });
  return { ...machine, roundTrips: machine.roundTrips.filter((trip) => !over.includes(trip)) };
}

export function advanceLink(
  before: Machine,
  event: LinkEvent,
  moment: Moment,
): { machine: Machine; outputs: LinkOutput[] } {
  const outputs: LinkOutput[] = [];
  const emit: Emit = (output) => {
    outputs.push(output);
  };
  const stages = event.type === 'stopped' ? [] : [judgeSilence, meetNeeds, settleRoundTrips];
  const machine = stages.reduce(
    (state, stage) => stage(state, moment, emit),
    react(before, event, moment, emit),
  );
  return { machine, outputs };
}

function phaseOf({ socket }: Machine): LinkView['phase'] {
  if (socket.is === 'closed' || socket.is === 'waiting') return socket.is;
  return socket.is === 'open' && isGreeted(socket.talk) ? 'talking' : 'greeting';
}

function statusOf(machine: Machine): LinkView['status'] {
  if (machine.isOffline) return 'offline';
  return ({ closed: 'idle', waiting: 'offline', greeting: 'connecting', talking: 'live' } as const)[
    phaseOf(machine)
  ];
}

/** An answer is on its way, which a background task should wait for. */
export function isLinkBusy({ socket, roundTrips }: Machine): boolean {
  return (
    roundTrips.length > 0 || socket.is === 'opening' || (socket.is === 'open' && isAnswerOwed(socket.talk))
  );
}

export function linkViewOf(machine: Machine): LinkView {
  const talk = machine.socket.is === 'open' ? machine.socket.talk : NEW_CONVERSATION;
  return {
    phase: phaseOf(machine),
    status: statusOf(machine),
    connection: machine.connection,
    areRegionTilesRefused: isRefused(talk.subscription),
    areChannelsRefused: isRefused(talk.membership),
    wasRelayRefused: talk.relayRefusedAt !== null,
  };
}
