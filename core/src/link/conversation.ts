import type { WarningArea } from '../areas/warningArea';
import { distanceM, type LatLng } from '../geo/distance';
import {
  REFRESH_INTERVAL_MS,
  type RelayMessage,
  type ServerMessage,
  type StandingMessage,
} from '../protocol/messages';
import { hasElapsed, SECOND_MS, type SteadyTime } from '../time';
import { isRetryDue, retryDelayMs, type Download, type Emit, type Moment, type Ticket } from './signals';

// What is said on one open socket.

const REFRESH_AFTER_M = 1000;
const HOLD_AREAS_MS = 2 * SECOND_MS;
// A refused letter that still matters is sent again well within this.
const RELAY_REFUSAL_STANDS_MS = 30 * SECOND_MS;

/** The newest `subscribe` or `join`. Each replaces the one before, so a refused one is simply made again. */
interface Standing {
  readonly id: number;
  /** Tells whether the same is still wanted. */
  readonly key: string;
  readonly sentAt: SteadyTime;
  /** How long after `sentAt` it is due again. Null until it is answered. */
  readonly lastsMs: number | null;
  /** In a row. */
  readonly refusals: number;
}

export interface Conversation {
  /** Ids start anew on each connection, or the server could tell that two are one phone's. */
  readonly lastId: number;
  /** Since when an answer has been owed and nothing heard. */
  readonly quietSince: SteadyTime | null;
  readonly subscription: (Standing & { readonly download: Download; readonly walker: LatLng | null }) | null;
  readonly hasSubscribed: boolean;
  readonly isRefreshAsked: boolean;
  /** Held briefly during a download, so that areas which arrive together make one notification. */
  readonly heldAreas: readonly WarningArea[];
  readonly membership: Standing | null;
  readonly relays: readonly { readonly id: number; readonly ticket: Ticket }[];
  /** Null once a later one is accepted, or nobody has tried again for a while. */
  readonly relayRefusedAt: SteadyTime | null;
}

export const NEW_CONVERSATION: Conversation = {
  lastId: 0,
  quietSince: null,
  subscription: null,
  hasSubscribed: false,
  isRefreshAsked: false,
  heldAreas: [],
  membership: null,
  relays: [],
  relayRefusedAt: null,
};

const isAwaited = (request: Standing | null): boolean => request?.lastsMs === null;

export const isRefused = (request: Standing | null): boolean => request !== null && request.refusals > 0;

export const isAnswerOwed = (talk: Conversation): boolean =>
  isAwaited(talk.subscription) || isAwaited(talk.membership) || talk.relays.length > 0;

/** The first `subscribe` has had its answer. Nothing else is sent before, since that tells the time. */
export const isGreeted = (talk: Conversation): boolean => talk.hasSubscribed || isRefused(talk.subscription);

export const isCaughtUp = (talk: Conversation): boolean =>
  isGreeted(talk) && !talk.isRefreshAsked && !isAwaited(talk.subscription) && !isAwaited(talk.membership);

function hasRunOut(request: Standing, moment: Moment): boolean {
  const { lastsMs, sentAt } = request;
  if (lastsMs === null) return false;
  return isRefused(request)
    ? isRetryDue(sentAt, lastsMs, moment)
    : hasElapsed(lastsMs, sentAt, moment.steadyNow);
}

function ask(talk: Conversation, message: StandingMessage, moment: Moment, emit: Emit): Conversation {
  const id = talk.lastId + 1;
  emit({ type: 'send', message: { ...message, id } });
  return { ...talk, lastId: id, quietSince: isAnswerOwed(talk) ? talk.quietSince : moment.steadyNow };
}

function renewed(before: Standing | null, id: number, key: string, sentAt: SteadyTime): Standing {
  return { id, key, sentAt, lastsMs: null, refusals: before?.refusals ?? 0 };
}

function subscribeIfDue(talk: Conversation, moment: Moment, emit: Emit): Conversation {
  const { tileIds, walker } = moment.needs;
  const last = talk.subscription;
  const key = tileIds.join();
  const hasMoved = walker && last?.walker && distanceM(last.walker, walker) >= REFRESH_AFTER_M;
  const isDue = last?.key !== key || talk.isRefreshAsked || hasMoved || hasRunOut(last, moment);
  if (!isDue || isAwaited(last)) return talk;

  const since = talk.hasSubscribed ? undefined : moment.needs.since;
  if (!talk.hasSubscribed && since === undefined) emit({ type: 'fullDownloadBegan' });
  const asked = ask(talk, { kind: 'subscribe', regionTileIds: [...tileIds], since }, moment, emit);
  const download = { tileIds, since, sentAt: moment.serverNow };
  const subscription = { ...renewed(last, asked.lastId, key, moment.steadyNow), download, walker };
  return { ...asked, subscription, isRefreshAsked: false };
}

function joinIfDue(talk: Conversation, moment: Moment, emit: Emit): Conversation {
  const { channels, pushToken } = moment.needs;
  const last = talk.membership;
  const key = channels.map(({ channelId }) => `${channelId}${pushToken}`).join();
  const isDue = key !== (last?.key ?? '') || (last && hasRunOut(last, moment));
  if (!isDue || !isGreeted(talk)) return talk;
  const asked = ask(talk, { kind: 'join', channels: [...channels], pushToken }, moment, emit);
  return { ...asked, membership: renewed(last, asked.lastId, key, moment.steadyNow) };
}

/** Sends whichever of `subscribe` and `join` is due, and forgets an old refusal. */
export function keepUp(before: Conversation, moment: Moment, emit: Emit): Conversation {
  const isRefusalOver = hasElapsed(RELAY_REFUSAL_STANDS_MS, before.relayRefusedAt, moment.steadyNow);
  const talk = isRefusalOver ? { ...before, relayRefusedAt: null } : before;
  return joinIfDue(subscribeIfDue(talk, moment, emit), moment, emit);
}

export function sendRelay(
  talk: Conversation,
  message: RelayMessage,
  ticket: Ticket,
  moment: Moment,
  emit: Emit,
): Conversation {
  const asked = ask(joinIfDue(talk, moment, emit), message, moment, emit);
  return { ...asked, relays: [...talk.relays, { id: asked.lastId, ticket }] };
}

/** Hands on the areas that were held, and fails the relays that have no answer. */
export function giveUp(talk: Conversation, emit: Emit): void {
  for (const { ticket } of talk.relays) emit({ type: 'settled', ticket, hasSucceeded: false });
  releaseAreas(talk, emit);
}

function releaseAreas(talk: Conversation, emit: Emit): Conversation {
  if (talk.heldAreas.length > 0) emit({ type: 'areas', areas: talk.heldAreas });
  return { ...talk, heldAreas: [] };
}

function answered(
  talk: Conversation,
  id: number | undefined,
  isAccepted: boolean,
  moment: Moment,
  emit: Emit,
): Conversation {
  const outcome = (request: Standing, lastsMs: number): Pick<Standing, 'lastsMs' | 'refusals'> => {
    const refusals = isAccepted ? 0 : request.refusals + 1;
    return { refusals, lastsMs: isAccepted ? lastsMs : retryDelayMs(refusals, moment) };
  };
  const { subscription, membership, relays } = talk;
  if (subscription && subscription.id === id)
    return {
      ...releaseAreas(talk, emit),
      subscription: { ...subscription, ...outcome(subscription, REFRESH_INTERVAL_MS) },
      hasSubscribed: talk.hasSubscribed || isAccepted,
    };
  if (membership && membership.id === id)
    return { ...talk, membership: { ...membership, ...outcome(membership, Infinity) } };
  const relay = relays.find((waiting) => waiting.id === id);
  if (!relay) return talk;
  emit({ type: 'settled', ticket: relay.ticket, hasSucceeded: isAccepted });
  return {
    ...talk,
    relays: relays.filter((waiting) => waiting !== relay),
    relayRefusedAt: isAccepted ? null : moment.steadyNow,
  };
}

export function hear(before: Conversation, message: ServerMessage, moment: Moment, emit: Emit): Conversation {
  const talk = { ...before, quietSince: moment.steadyNow };
  const { subscription } = talk;
  switch (message.kind) {
    case 'areas': {
      const holding = { ...talk, heldAreas: talk.heldAreas.concat(message.areas) };
      // On a slow link, a warning must not wait for the rest of the download.
      const mayWait =
        isAwaited(subscription) && !hasElapsed(HOLD_AREAS_MS, subscription?.sentAt ?? null, moment.steadyNow);
      return mayWait ? holding : releaseAreas(holding, emit);
    }
    case 'subscribed': {
      const after = answered(talk, message.id, true, moment, emit);
      const { now, knownSince } = message;
      if (subscription && subscription.id === message.id)
        emit({ type: 'subscribed', download: subscription.download, now, knownSince });
      return after;
    }
    case 'ack':
    case 'error':
      return answered(talk, message.id, message.kind === 'ack', moment, emit);
    case 'areaRemoved':
      emit({ type: 'areaRemoved', id: message.id });
      return talk;
    case 'relay':
      emit({ type: 'relay', message });
      return talk;
    default:
      return talk;
  }
}
