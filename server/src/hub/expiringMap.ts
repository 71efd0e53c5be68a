/**
 * A map whose entries go a fixed time after they were last set. That keeps them in order of expiry,
 * so one timer serves them all and expiring looks only at what is due.
 */
export class ExpiringMap<Key, Value> {
  private readonly entries = new Map<Key, { readonly value: Value; readonly expiresAt: number }>();
  private nextExpiryAt = Infinity;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly lifetimeMs: number,
    private readonly now: () => number,
    private readonly onExpired?: (values: Value[]) => void,
  ) {}

  get size(): number {
    return this.entries.size;
  }

  get(key: Key): Value | undefined {
    return this.entries.get(key)?.value;
  }

  set(key: Key, value: Value, now: number): void {
    const expiresAt = now + this.lifetimeMs;
    this.entries.delete(key);
    this.entries.set(key, { value, expiresAt });
    if (this.nextExpiryAt === Infinity) this.wakeAt(expiresAt, now);
  }

  delete(key: Key): void {
    this.entries.delete(key);
  }

  /** Costs one comparison unless something is due, so callers need not trust the timer to be punctual. */
  expire(now: number): void {
    if (now >= this.nextExpiryAt) this.removeDue(now);
  }

  clear(): void {
    this.entries.clear();
    this.wakeAt(Infinity, 0);
  }

  private removeDue(now: number): void {
    const expired: Value[] = [];
    let nextExpiryAt = Infinity;
    for (const [key, { value, expiresAt }] of this.entries) {
      if (expiresAt > now) {
        nextExpiryAt = expiresAt;
        break;
      }
      this.entries.delete(key);
      expired.push(value);
    }
    this.wakeAt(nextExpiryAt, now);
    if (expired.length > 0) this.onExpired?.(expired);
  }

  private wakeAt(time: number, now: number): void {
    clearTimeout(this.timer);
    this.nextExpiryAt = time;
    if (time === Infinity) return;
    // A clock that was set back must not ask for a longer delay than a timer can hold.
    const delayMs = Math.min(time - now, this.lifetimeMs);
    this.timer = setTimeout(() => this.removeDue(this.now()), delayMs).unref();
  }
}
