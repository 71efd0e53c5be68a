import {
  advanceLink,
  isLinkBusy,
  LINK_AT_START,
  linkViewOf,
  type AreaOutput,
  type LinkEvent,
  type LinkNeeds,
  type LinkOutput,
  type RelayMessage,
  type ReportMessage,
  type Ticket,
} from '@cwm/core';
import type { Connection, ReportAnswer } from '../../services/network';
import { isSameRecord } from '../changes';
import type { Effect, Need, Runtime, ServerLink } from '../runtime';
import { linkMoved } from './linkSlice';

interface DrivenLink extends ServerLink {
  /** Opens, refreshes, retries or closes the connection, as the state and the time require. */
  readonly maintain: Effect;
  readonly stop: () => void;
}

/** Feeds the state machine its events, and carries out what it puts out. */
export function createServerLink(
  runtime: Omit<Runtime, 'link' | 'stop'>,
  selectNeeds: Need<LinkNeeds>,
): DrivenLink {
  const { getState, dispatch, services } = runtime;
  const relayListeners = new Set<(message: RelayMessage) => void>();
  const areaListeners = new Set<(output: AreaOutput) => void>();
  const waiting = new WeakMap<Ticket, (hasSucceeded: boolean) => void>();
  // An output can cause an event, which has to wait for the outputs after it.
  const events: LinkEvent[] = [];
  let machine = LINK_AT_START;
  let socket: Connection | null = null;
  let endWait: (() => void) | null = null;

  function carryOut(output: LinkOutput): void {
    switch (output.type) {
      case 'open':
        socket = services.network.connect({
          onOpen: () => feed({ type: 'opened' }),
          onMessage: (message) => feed({ type: 'heard', message }),
          onLost: () => feed({ type: 'lost' }),
        });
        return;
      case 'close':
        return socket?.close();
      case 'send':
        return socket?.send(output.message);
      case 'settled':
        return waiting.get(output.ticket)?.(output.hasSucceeded);
      case 'relay':
        return relayListeners.forEach((listener) => listener(output.message));
      default:
        return areaListeners.forEach((listener) => listener(output));
    }
  }

  function publish(): void {
    const view = linkViewOf(machine);
    if (!isSameRecord(view, getState().link)) dispatch(linkMoved(view));
    if (!isLinkBusy(machine)) {
      endWait?.();
      endWait = null;
    } else if (!endWait) {
      void runtime.track(new Promise<void>((resolve) => (endWait = resolve)));
    }
  }

  function feed(event: LinkEvent): void {
    if (events.push(event) > 1) return;
    // Together, since areas mean nothing without the clock, nor "live" without the areas.
    runtime.together(() => {
      try {
        for (const next of events) {
          const serverNow = runtime.now();
          const needs = selectNeeds(getState());
          const result = advanceLink(machine, next, {
            needs,
            serverNow,
            steadyNow: runtime.steadyNow(),
            random: Math.random(),
          });
          machine = result.machine;
          result.outputs.forEach(carryOut);
        }
      } finally {
        events.length = 0;
      }
      publish();
    });
  }

  function request(eventFor: (ticket: Ticket) => LinkEvent): Promise<boolean> {
    const ticket = {};
    const outcome = new Promise<boolean>((resolve) => waiting.set(ticket, resolve));
    feed(eventFor(ticket));
    // The tick closes the connection, if it was open for this request alone.
    return runtime.track(outcome.finally(runtime.tick));
  }

  async function report(message: ReportMessage): Promise<ReportAnswer> {
    const answer = await services.network.report(message);
    // The standing connection may be just as dead, and would not show it before its next refresh.
    if (answer.kind === 'notSent' || answer.kind === 'unanswered') feed({ type: 'reportConnectionFailed' });
    if (answer.kind === 'error') feed({ type: 'checkNowAsked' });
    return answer;
  }

  const unsubscribes = [
    services.system.onNetworkChange((connected) => feed({ type: connected ? 'restarted' : 'networkLost' })),
    services.system.onAppStateChange((appState) => appState === 'active' && feed({ type: 'checkNowAsked' })),
  ];

  return {
    send: (message) => request((ticket) => ({ type: 'relayAsked', message, ticket })),
    roundTrip: () => request((ticket) => ({ type: 'roundTripAsked', ticket })),
    report,
    onRelay(listener) {
      relayListeners.add(listener);
    },
    onAreas(listener) {
      areaListeners.add(listener);
    },
    restart: () => feed({ type: 'restarted' }),
    maintain: () => feed({ type: 'ticked' }),
    stop() {
      unsubscribes.forEach((unsubscribe) => unsubscribe());
      feed({ type: 'stopped' });
      // Work that was under way must not bring the link up again.
      events.push({ type: 'stopped' });
    },
  };
}
