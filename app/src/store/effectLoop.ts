import { SECOND_MS } from '@cwm/core';
import type { Store } from '@reduxjs/toolkit';
import { EFFECT_ORDER, type EffectName } from './effectOrder';
import type { EffectFault } from './failures/failureNames';
import { selectIsAwake } from './needs';
import type { Effects } from './runtime';
import type { State } from './state';

// Far more than any real chain of effects takes.
const MAX_ROUNDS = 50;

export interface EffectLoop {
  start(effects: Effects): void;
  tick(): void;
  together(changes: () => void): void;
  stop(): void;
}

/** The one path that every fix, server message, setting and second goes through. */
export function createEffectLoop(
  store: Store<State>,
  onFault: (name: EffectName, fault: EffectFault) => void,
): EffectLoop {
  let effects: Effects | null = null;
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
  const runGuarded = (name: EffectName): void => {
    try {
      effects?.[name]();
    } catch (error) {
      console.error(`The effect ${name} threw`, error);
      onFault(name, 'threw');
    }
  };

  const runUntilSettled = (): void => {
    let running: readonly EffectName[] = EFFECT_ORDER;
    for (let round = 1; due; round++) {
      due = false;
      const unsettled = running.filter((name) => {
        const before = store.getState();
        runGuarded(name);
        return store.getState() !== before;
      });
      if (round % MAX_ROUNDS > 0) continue;
      // Left to run, they would freeze the app. They sit out the rest of this pass only.
      for (const name of unsettled) {
        console.error(`The effect ${name} does not settle`);
        onFault(name, 'neverSettled');
      }
      running = unsettled.length > 0 ? running.filter((name) => !unsettled.includes(name)) : [];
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
    setTimer(effects !== null && selectIsAwake(store.getState()));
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
      effects = null;
      unsubscribe();
      setTimer(false);
    },
  };
}
