import { HOUR_MS } from '@cwm/core';
import { remove, settle, type HeapItem } from './heap';

interface Entry<Value> extends HeapItem {
  readonly key: string;
  value: Value;
  expiresAt: number;
}

const expiresFirst = (a: Entry<unknown>, b: Entry<unknown>): boolean => a.expiresAt < b.expiresAt;

/** A map whose entries go at a set time. One timer serves them all, and expiring looks only at what is due. */
export class ExpiringMap<Value> {
  private readonly entries = new Map<string, Entry<Value>>();
  private readonly byExpiry: Entry<Value>[] = [];
  private wakesAt = Infinity;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly now: () => number,
    private readonly onExpired: (entries: readonly { readonly key: string; readonly value: Value }[]) => void,
  ) {}

  get size(): number {
    return this.entries.size;
  }

  get(key: string): Value | undefined {
    return this.entries.get(key)?.value;
  }

  set(key: string, value: Value, expiresAt: number): void {
    const entry = this.entries.get(key) ?? { key, value, expiresAt, at: -1 };
    entry.value = value;
    entry.expiresAt = expiresAt;
    this.entries.set(key, entry);
    settle(this.byExpiry, entry, expiresFirst);
    if (expiresAt < this.wakesAt) this.wakeForNext();
  }

  delete(key: string): void {
    const entry = this.entries.get(key);
    if (!entry) return;
    this.entries.delete(key);
    remove(this.byExpiry, entry, expiresFirst);
    if (this.entries.size === 0) this.wakeForNext();
  }

  /** Costs one comparison unless something is due, so callers need not trust the timer to be punctual. */
  expire(now: number): void {
    if (now >= this.wakesAt) this.removeDue(now);
  }

  clear(): void {
    this.entries.clear();
    this.byExpiry.length = 0;
    this.wakeForNext();
  }

  private removeDue(now: number): void {
    const expired: Entry<Value>[] = [];
    for (let next = this.byExpiry[0]; next && next.expiresAt <= now; next = this.byExpiry[0]) {
      this.delete(next.key);
      expired.push(next);
    }
    this.wakeForNext();
    if (expired.length > 0) this.onExpired(expired);
  }

  private wakeForNext(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.wakesAt = this.byExpiry[0]?.expiresAt ?? Infinity;
    if (this.wakesAt === Infinity) return;
    // A clock that was set back must not ask for a longer delay than a timer can hold.
    const delayMs = Math.min(this.wakesAt - this.now(), HOUR_MS);
    this.timer = setTimeout(() => this.removeDue(this.now()), delayMs).unref();
  }
}
