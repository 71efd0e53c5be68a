import { remove, settle, type HeapItem } from './heap';

/** Nested groups, widest first, such as a /48, a /56 and a /64. No two groups have the same name. */
export type GroupPath = readonly string[];

interface UsageNode<Holder> extends HeapItem {
  /** A group's name, or the holder. */
  readonly owner: string | Holder;
  readonly parent: UsageNode<Holder> | undefined;
  readonly serial: number;
  weight: number;
  /** A heap, heaviest first. A holder has none. */
  parts: UsageNode<Holder>[] | undefined;
}

const givesWayFirst = (a: UsageNode<unknown>, b: UsageNode<unknown>): boolean =>
  a.weight > b.weight || (a.weight === b.weight && a.serial < b.serial);

/** Who uses how much of one resource, summed over nested groups, so that the heaviest is found at once. */
export class UsageTree<Holder> {
  private readonly groups = new Map<string, UsageNode<Holder>>();
  private readonly holders = new Map<Holder, UsageNode<Holder>>();
  private serials = 0;
  private root = this.newNode('', undefined);

  get total(): number {
    return this.root.weight;
  }

  /** The weight of the heaviest of the widest groups. */
  get heaviestGroupWeight(): number {
    return this.root.parts?.[0]?.weight ?? 0;
  }

  keys(): Iterable<Holder> {
    return this.holders.keys();
  }

  weightOf(holder: Holder): number {
    return this.holders.get(holder)?.weight ?? 0;
  }

  weightOfGroup(name: string): number {
    return this.groups.get(name)?.weight ?? 0;
  }

  /** A holder keeps the path that it was first given, until its weight is 0. */
  set(holder: Holder, path: GroupPath, weight: number): void {
    const change = weight - this.weightOf(holder);
    if (change === 0) return;
    let node = this.holders.get(holder) ?? this.newNode(holder, this.groupAt(path));
    this.holders.set(holder, node);
    for (; node.parent; node = node.parent) {
      node.weight += change;
      this.reorder(node, node.parent);
    }
    node.weight += change;
  }

  delete(holder: Holder): void {
    this.set(holder, [], 0);
  }

  /** The heaviest holder of the heaviest group of the heaviest wider group. Of equals it is the oldest. */
  heaviest(): Holder | undefined {
    return this.total > 0 ? heaviestUnder(this.root) : undefined;
  }

  /** Who has to give way so that `holder` can have `more`: nobody, unless they would still have more than it. */
  heavierThan(holder: Holder, path: GroupPath, more: number): Holder | undefined {
    let group = this.root;
    for (const own of [...path.map((name) => this.groups.get(name)), this.holders.get(holder)]) {
      const heaviest = group.parts?.[0];
      if (heaviest && heaviest.weight > (own?.weight ?? 0) + more) return heaviestUnder(heaviest);
      if (!own) break;
      group = own;
    }
    return undefined;
  }

  /** The holders whose path ends in this group. */
  holdersIn(name: string): Holder[] {
    return this.groups.get(name)?.parts?.map(({ owner }) => owner as Holder) ?? [];
  }

  clear(): void {
    this.groups.clear();
    this.holders.clear();
    this.root = this.newNode('', undefined);
  }

  private groupAt(path: GroupPath): UsageNode<Holder> {
    let parent = this.root;
    for (const name of path) {
      parent = this.groups.get(name) ?? this.newNode(name, parent);
      this.groups.set(name, parent);
    }
    return parent;
  }

  private reorder(node: UsageNode<Holder>, parent: UsageNode<Holder>): void {
    if (!parent.parts) {
      // Most groups have one part, and an array that grows by `push` reserves room for seventeen.
      parent.parts = [node];
      node.at = 0;
    } else if (node.weight > 0) {
      settle(parent.parts, node, givesWayFirst);
    } else {
      remove(parent.parts, node, givesWayFirst);
      if (node.parts) this.groups.delete(node.owner as string);
      else this.holders.delete(node.owner as Holder);
    }
  }

  private newNode(owner: string | Holder, parent: UsageNode<Holder> | undefined): UsageNode<Holder> {
    return { owner, parent, serial: this.serials++, weight: 0, at: -1, parts: undefined };
  }
}

function heaviestUnder<Holder>(node: UsageNode<Holder>): Holder {
  const part = node.parts?.[0];
  return part ? heaviestUnder(part) : (node.owner as Holder);
}
