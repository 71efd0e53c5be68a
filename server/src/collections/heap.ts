/** An item that knows its index in its heap, so that it can be moved or removed without a search. */
export interface HeapItem {
  /** -1 while it is in no heap. */
  at: number;
}

export type Precedes<Item> = (a: Item, b: Item) => boolean;

/** Adds the item to a binary heap, or moves it to where it now belongs. The first item is `heap[0]`. */
export function settle<Item extends HeapItem>(heap: Item[], item: Item, precedes: Precedes<Item>): void {
  if (item.at < 0) item.at = heap.push(item) - 1;
  for (;;) {
    const parent = item.at > 0 ? heap[(item.at - 1) >> 1] : undefined;
    if (!parent || !precedes(item, parent)) break;
    swap(heap, item, parent);
  }
  for (;;) {
    const left = heap[2 * item.at + 1];
    const right = heap[2 * item.at + 2];
    const child = left && right && precedes(right, left) ? right : left;
    if (!child || !precedes(child, item)) break;
    swap(heap, item, child);
  }
}

export function remove<Item extends HeapItem>(heap: Item[], item: Item, precedes: Precedes<Item>): void {
  const last = heap.pop();
  if (last && last !== item) {
    last.at = item.at;
    heap[last.at] = last;
    settle(heap, last, precedes);
  }
  item.at = -1;
}

function swap<Item extends HeapItem>(heap: Item[], a: Item, b: Item): void {
  const { at } = a;
  a.at = b.at;
  b.at = at;
  heap[a.at] = a;
  heap[b.at] = b;
}
