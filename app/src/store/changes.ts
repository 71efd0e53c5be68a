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

/** Whether `other` has each field of `record`, by identity. */
export function isSameRecord<T extends object>(record: T, other: T): boolean {
  for (const key in record) if (record[key] !== other[key]) return false;
  return true;
}
