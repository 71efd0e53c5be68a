import { DAY_MS, type Channel, type PushGateway, type RelayMessage } from '@cwm/core';
import type { Caps } from './caps';
import { ExpiringMap } from './expiringMap';
import { frameOf, refusal, serverFull, type Refusal } from './frames';
import { HeldMessages } from './heldMessages';
import type { Peer } from './peer';

const PUSH_TOKEN_LIFETIME_MS = 7 * DAY_MS;

export interface Member {
  readonly peer: Peer;
  mailboxes: readonly string[];
  pushToken: string | undefined;
}

const mailboxOf = (channelId: string, side: number): string => `${side}${channelId}`;

/** Passes sealed messages between the two sides of a channel. */
export class Relay {
  /** A side can have several connections: a dead one not yet noticed, or two scanners of one QR code. */
  private readonly present = new Map<string, readonly Peer[]>();
  private readonly absentTokens: ExpiringMap<string, string>;
  private readonly held: HeldMessages;
  private joined = 0;

  constructor(
    private readonly caps: Caps,
    private readonly pushGateway: PushGateway,
    now: () => number,
  ) {
    this.absentTokens = new ExpiringMap(PUSH_TOKEN_LIFETIME_MS, now);
    this.held = new HeldMessages(caps.heldRelayBytes, now);
  }

  get usage(): Pick<Caps, 'joinedChannels' | 'heldRelayBytes' | 'pushTokens'> {
    return {
      joinedChannels: this.joined,
      heldRelayBytes: this.held.bytes,
      pushTokens: this.absentTokens.size,
    };
  }

  join(member: Member, channels: readonly Channel[], pushToken: string | undefined): Refusal | undefined {
    // One side per channel, or a relay frame would not say which way it goes. The last one named counts.
    const sides = new Map(channels.map(({ channelId, side }) => [channelId, side]));
    if (this.joined - member.mailboxes.length + sides.size > this.caps.joinedChannels) {
      return serverFull('channels');
    }

    this.vacate(member);
    member.mailboxes = [...sides].map(([channelId, side]) => mailboxOf(channelId, side));
    member.pushToken = pushToken;
    this.joined += member.mailboxes.length;
    for (const mailbox of member.mailboxes) {
      this.present.set(mailbox, (this.present.get(mailbox) ?? []).concat(member.peer));
      this.absentTokens.delete(mailbox);
    }
    const texts = this.held.textsFor(member.mailboxes);
    if (texts.length > 0) member.peer.sendAll(texts.map((text) => ({ text })));
    return undefined;
  }

  forward(member: Member, message: RelayMessage, now: number): Refusal | undefined {
    const { channelId, type } = message;
    const side = [0, 1].find((candidate) => member.mailboxes.includes(mailboxOf(channelId, candidate)));
    if (side === undefined) return refusal('notJoined', 'Join the channel before relaying on it.');

    const mailbox = mailboxOf(channelId, 1 - side);
    const recipients = this.present.get(mailbox) ?? [];
    const frame = frameOf(message);
    if (this.held.hasRoomFor(mailbox, type, frame.text)) this.held.hold(mailbox, type, frame.text, now);
    // Full queues do not stop two phones that are both online.
    else if (recipients.length > 0) this.held.dropSuperseded(mailbox, type);
    else return serverFull('held messages');

    for (const peer of recipients) peer.send(frame);
    const token = recipients.length === 0 ? this.absentTokens.get(mailbox) : undefined;
    if (token !== undefined) this.pushGateway.wake(token);
    return undefined;
  }

  /** The connection is gone, so its token is now the only way to reach that phone. */
  leave(member: Member, now: number): void {
    const { mailboxes, pushToken } = member;
    this.vacate(member);
    if (pushToken === undefined) return;
    for (const mailbox of mailboxes) {
      if (this.present.has(mailbox) || this.absentTokens.size >= this.caps.pushTokens) continue;
      this.absentTokens.set(mailbox, pushToken, now);
    }
  }

  expire(now: number): void {
    this.held.expire(now);
    this.absentTokens.expire(now);
  }

  clear(): void {
    this.held.clear();
    this.absentTokens.clear();
  }

  private vacate(member: Member): void {
    for (const mailbox of member.mailboxes) {
      const others = this.present.get(mailbox)?.filter((peer) => peer !== member.peer) ?? [];
      if (others.length > 0) this.present.set(mailbox, others);
      else this.present.delete(mailbox);
    }
    this.joined -= member.mailboxes.length;
    member.mailboxes = [];
  }
}
