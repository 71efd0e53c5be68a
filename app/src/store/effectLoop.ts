import { SECOND_MS } from '@cwm/core';
import type { Store } from '@reduxjs/toolkit';
import type { State } from './createStore';
import type { Effect } from './runtime';
import { selectIsAwake } from './selectors';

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

  const together = (changes: () => void): void => {
    if (busy) return changes();
    busy = true;
    try {
      changes();
      while (due) {
        due = false;
        effects.forEach(runGuarded);
      }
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
