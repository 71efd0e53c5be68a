import { useState } from 'react';

/** The array from an earlier render, for as long as it holds the same items. */
export function useSameItems<Item>(items: readonly Item[]): readonly Item[] {
  const [kept, setKept] = useState(items);
  if (kept === items || (kept.length === items.length && kept.every((item, index) => item === items[index])))
    return kept;
  setKept(items);
  return items;
}
