import { CONFIRMATION_HELD_MS, DAY_MS, MINUTE_MS, RELAY_TYPES, type RelayType } from '@cwm/core';
import { ExpiringMap } from './expiringMap';

const HOLD_MS: Record<RelayType, number> = {
  pair: 5 * MINUTE_MS,
  // Whoever confirmed first may have pocketed the phone, and hears the answer only on opening the app.
  pairConfirm: CONFIRMATION_HELD_MS,
  fix: 15 * MINUTE_MS,
  areaEnter: 15 * MINUTE_MS,
  shareStop: 7 * DAY_MS,
  unpair: 7 * DAY_MS,
};
/** What an entry costs beyond its text, so that the cap also bounds many tiny messages. */
const ENTRY_OVERHEAD_BYTES = 320;

interface Held {
  readonly text: string;
  readonly arrival: number;
}

const costOf = (text: string | undefined): number => (text ? text.length + ENTRY_OVERHEAD_BYTES : 0);

/** The newest relay message of each type for each mailbox, which is one side of one channel. */
export class HeldMessages {
  private readonly byType: Record<RelayType, ExpiringMap<string, Held>>;
  private arrivals = 0;
  private heldBytes = 0;

  constructor(
    private readonly maxBytes: number,
    now: () => number,
  ) {
    const release = (expired: Held[]): void => {
      for (const { text } of expired) this.heldBytes -= costOf(text);
    };
    const queues = RELAY_TYPES.map((type) => [type, new ExpiringMap(HOLD_MS[type], now, release)]);
    this.byType = Object.fromEntries(queues);
  }

  get bytes(): number {
    return this.heldBytes;
  }

  hasRoomFor(mailbox: string, type: RelayType, text: string): boolean {
    const freed = supersededBy(type).reduce(
      (sum, old) => sum + costOf(this.byType[old].get(mailbox)?.text),
      0,
    );
    return this.heldBytes - freed + costOf(text) <= this.maxBytes;
  }

  dropSuperseded(mailbox: string, type: RelayType): void {
    for (const old of supersededBy(type)) {
      this.heldBytes -= costOf(this.byType[old].get(mailbox)?.text);
      this.byType[old].delete(mailbox);
    }
  }

  hold(mailbox: string, type: RelayType, text: string, now: number): void {
    this.dropSuperseded(mailbox, type);
    this.byType[type].set(mailbox, { text, arrival: this.arrivals++ }, now);
    this.heldBytes += costOf(text);
  }

  /** In arrival order. They stay held, because a socket can die without a sign. */
  textsFor(mailboxes: readonly string[]): string[] {
    return mailboxes
      .flatMap((mailbox) => RELAY_TYPES.flatMap((type) => this.byType[type].get(mailbox) ?? []))
      .sort((a, b) => a.arrival - b.arrival)
      .map(({ text }) => text);
  }

  expire(now: number): void {
    for (const type of RELAY_TYPES) this.byType[type].expire(now);
  }

  clear(): void {
    for (const type of RELAY_TYPES) this.byType[type].clear();
    this.heldBytes = 0;
  }
}

function supersededBy(type: RelayType): RelayType[] {
  // A confirmation that was taken back must not replace a working pairing on its way.
  if (type === 'unpair') return [type, 'fix', 'pairConfirm'];
  return type === 'shareStop' ? [type, 'fix'] : [type];
}
