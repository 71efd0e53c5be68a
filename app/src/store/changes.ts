import type { Store } from '@reduxjs/toolkit';

/** Gives a function that tells whether its arguments differ, by identity, from those of its last call. */
export function changeWatcher(): (...inputs: unknown[]) => boolean {
  let last: unknown[] | null = null;
  return (...inputs) => {
    const hasChanged = last === null || inputs.some((input, index) => input !== last?.[index]);
    last = inputs;
    return hasChanged;
  };
}

/** Gives a function that tells whether its argument is true and was not at its last call. */
export function riseWatcher(): (isOn: boolean) => boolean {
  const hasChanged = changeWatcher();
  return (isOn) => hasChanged(isOn) && isOn;
}

/** Resolves with the first thing that `select` finds after a change of the state, unless it is cancelled. */
export function nextFound<State, T>(
  store: Store<State>,
  select: (state: State) => T | null,
): { readonly found: Promise<T>; readonly cancel: () => void } {
  let cancel = (): void => undefined;
  const found = new Promise<T>((resolve) => {
    cancel = store.subscribe(() => {
      const value = select(store.getState());
      if (value !== null) resolve(value);
    });
  });
  return { found: found.finally(cancel), cancel };
}

/** Whether `other` has each field of `record`, by identity. */
export function isSameRecord<T extends object>(record: T, other: T): boolean {
  for (const key in record) if (record[key] !== other[key]) return false;
  return true;
}
