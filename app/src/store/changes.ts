/** Gives a function that tells whether its arguments differ, by identity, from those of its last call. */
export function changeWatcher(): (...inputs: unknown[]) => boolean {
  let last: unknown[] | null = null;
  return (...inputs) => {
    const hasChanged = last === null || inputs.some((input, index) => input !== last?.[index]);
    last = inputs;
    return hasChanged;
  };
}

/** Whether `other` has each field of `record`, by identity. */
export function isSameRecord<T extends object>(record: T, other: T): boolean {
  for (const key in record) if (record[key] !== other[key]) return false;
  return true;
}
