import { isSendDue, type LetterKind, type RelayMessage, type SendAttempt } from '@cwm/core';
import type { Action } from '@reduxjs/toolkit';
import { selectConnectionId } from '../link/selectors';
import type { Effect, Runtime } from '../runtime';
import { selectChannels } from './selectors';

export interface Envelope {
  readonly sealed: RelayMessage;
  /** The event to dispatch once the server has it. */
  readonly delivered?: Action;
}

export interface Posting {
  readonly kind: LetterKind;
  readonly channelId: string;
  /** A function seals anew for each attempt. It gives null when it cannot just now. */
  readonly envelope: Envelope | (() => Promise<Envelope | null>);
  /** Asked last thing before the letter leaves. Once it is false, the letter is dropped. */
  readonly isWanted: () => boolean;
}

/** The one way out for letters. Like the relay, it holds a channel's newest letter of each kind. */
export interface Outbox {
  /** Sends at once if it can, and again whenever `isSendDue` says so. */
  post(posting: Posting): void;
  holds(kind: LetterKind, channelId: string): boolean;
  readonly maintain: Effect;
}

interface Slot {
  readonly posting: Posting;
  last: SendAttempt | null;
}

const keyOf = (kind: LetterKind, channelId: string): string => `${kind} ${channelId}`;

export function createOutbox({ getState, dispatch, link, steadyNow, track }: Runtime): Outbox {
  const slots = new Map<string, Slot>();

  async function send(slot: Slot, connectionId: number): Promise<void> {
    const { envelope: source, isWanted } = slot.posting;
    const attempt = { connectionId, at: steadyNow(), isAcknowledged: false };
    slot.last = attempt;
    // One that is sealed already leaves without a pause, in which a resting phone would hang up.
    const envelope = typeof source === 'function' ? await source() : source;
    if (!envelope || !isWanted()) return;
    attempt.isAcknowledged = await link.send(envelope.sealed);
    if (attempt.isAcknowledged && envelope.delivered) dispatch(envelope.delivered);
  }

  function sendIfDue(slot: Slot): void {
    const { kind, channelId } = slot.posting;
    const connectionId = selectConnectionId(getState());
    if (connectionId === null || !isSendDue(kind, slot.last, connectionId, steadyNow())) return;
    if (selectChannels(getState()).some((joined) => joined.channelId === channelId))
      void track(send(slot, connectionId));
  }

  return {
    post(posting) {
      const slot = { posting, last: null };
      slots.set(keyOf(posting.kind, posting.channelId), slot);
      sendIfDue(slot);
    },
    holds: (kind, channelId) => slots.get(keyOf(kind, channelId))?.posting.isWanted() ?? false,
    maintain() {
      for (const [key, slot] of slots) {
        if (slot.posting.isWanted()) sendIfDue(slot);
        else slots.delete(key);
      }
    },
  };
}
