import { SECOND_MS } from '@cwm/core';
import type { Store } from '@reduxjs/toolkit';
import { selectIsAwake } from './needs';
import type { Effect } from './runtime';
import type { State } from './state';

// Far more than any real chain of effects takes.
const MAX_ROUNDS = 50;

export interface EffectLoop {
  start(effects: readonly Effect[]): void;
  tick(): void;
  together(changes: () => void): void;
  stop(): void;
}

/** The one path that every fix, server message, setting and second goes through. */
export function createEffectLoop(store: Store<State>): EffectLoop {
  let effects: readonly Effect[] = [];
  let timer: ReturnType<typeof setInterval> | undefined;
  let seen = store.getState();
  let busy = false;
  let due = false;

  const setTimer = (wanted: boolean): void => {
    if (wanted) {
      timer ??= setInterval(tick, SECOND_MS);
    } else {
      clearInterval(timer);
      timer = undefined;
    }
  };

  // A fault in one effect must not cost the walker an alert from another.
  const runGuarded = (effect: Effect): void => {
    try {
      effect();
    } catch (error) {
      console.error(error);
    }
  };

  const runUntilSettled = (): void => {
    let running = effects;
    for (let round = 1; due; round++) {
      due = false;
      const restless = running.filter((effect) => {
        const before = store.getState();
        runGuarded(effect);
        return store.getState() !== before;
      });
      if (round % MAX_ROUNDS > 0) continue;
      // Left to run, they would freeze the app. They sit out the rest of this pass only.
      console.error(
        new Error(`Effects ${restless.map((effect) => effects.indexOf(effect)).join()} do not settle`),
      );
      running = restless.length > 0 ? running.filter((effect) => !restless.includes(effect)) : [];
    }
  };

  const together = (changes: () => void): void => {
    if (busy) return changes();
    busy = true;
    try {
      changes();
      runUntilSettled();
    } finally {
      busy = false;
    }
    setTimer(effects.length > 0 && selectIsAwake(store.getState()));
  };

  function tick(): void {
    together(() => (due = true));
  }

  const unsubscribe = store.subscribe(() => {
    if (store.getState() === seen) return;
    seen = store.getState();
    tick();
  });

  return {
    start(all) {
      effects = all;
      tick();
    },
    tick,
    together,
    stop() {
      effects = [];
      unsubscribe();
      setTimer(false);
    },
  };
}
