/** A queue in which the owners take turns, so that one with many items holds up nobody else. */
export class FairQueue<Item> {
  /** The owner whose turn is next comes first. */
  private readonly byOwner = new Map<string, Item[]>();

  get isEmpty(): boolean {
    return this.byOwner.size === 0;
  }

  add(owner: string, item: Item): void {
    const items = this.byOwner.get(owner) ?? [];
    items.push(item);
    this.byOwner.set(owner, items);
  }

  delete(owner: string, item: Item): void {
    const items = this.byOwner.get(owner) ?? [];
    const at = items.indexOf(item);
    if (at >= 0) items.splice(at, 1);
    if (items.length === 0) this.byOwner.delete(owner);
  }

  take(): Item | undefined {
    const [next] = this.byOwner;
    if (!next) return undefined;
    const [owner, items] = next;
    this.byOwner.delete(owner);
    if (items.length > 1) this.byOwner.set(owner, items);
    return items.shift();
  }
}
