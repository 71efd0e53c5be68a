import {
  advanceLink,
  isLinkBusy,
  LINK_AT_START,
  linkViewOf,
  type LinkEvent,
  type LinkOutput,
  type RelayMessage,
  type ReportMessage,
  type Ticket,
} from '@cwm/core';
import type { Connection, ReportAnswer } from '../../services/network';
import { areaRemoved, areasReceived } from '../areas/areasSlice';
import { finishDownload } from '../areas/catchUp';
import { coverageLost } from '../areas/regionSlice';
import { isSameRecord } from '../changes';
import { selectLinkNeeds } from '../needs';
import type { Effect, Link, Runtime } from '../runtime';
import { linkMoved } from './linkSlice';

interface DrivenLink extends Link {
  /** Opens, refreshes, retries or closes the connection, as the state and the time require. */
  readonly maintain: Effect;
  readonly stop: () => void;
}

/** Feeds the state machine its events, and carries out what it puts out. */
export function createLink(runtime: Omit<Runtime, 'link' | 'watchClock' | 'stop'>): DrivenLink {
  const { getState, dispatch, services } = runtime;
  const relayListeners = new Set<(message: RelayMessage) => void>();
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
      case 'areas':
        return void dispatch(areasReceived(output.areas));
      case 'areaRemoved':
        return void dispatch(areaRemoved(output.id));
      case 'fullDownloadBegan':
        // What was dropped so far is about to be sent again.
        return void dispatch(coverageLost());
      case 'subscribed':
        if (!finishDownload(runtime, output)) feed({ type: 'restarted' });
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
          const needs = selectLinkNeeds(getState(), serverNow);
          const result = advanceLink(machine, next, {
            needs,
            serverNow,
            phoneNow: services.system.now(),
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
    // The link may have been up for this alone.
    return runtime.track(outcome.finally(runtime.tick));
  }

  async function report(message: ReportMessage): Promise<ReportAnswer> {
    const answer = await services.network.report(message);
    // The standing connection may be just as dead, and would not show it before its next refresh.
    if (answer.kind === 'notSent' || answer.kind === 'unanswered') feed({ type: 'doubted' });
    if (answer.kind === 'error') feed({ type: 'hurried' });
    return answer;
  }

  const unsubscribes = [
    services.system.onNetworkChange((connected) => feed({ type: connected ? 'restarted' : 'networkLost' })),
    services.system.onAppStateChange((appState) => appState === 'active' && feed({ type: 'hurried' })),
  ];

  return {
    send: (message) => request((ticket) => ({ type: 'relayAsked', message, ticket })),
    roundTrip: () => request((ticket) => ({ type: 'roundTripAsked', ticket })),
    report,
    onRelay: (listener) => void relayListeners.add(listener),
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
