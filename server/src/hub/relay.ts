import type { Channel, PushGateway, RelayMessage } from '@cwm/core';
import { UsageTree } from '../collections/usageTree';
import type { HeldMessage } from '../store/store';
import { NONE, type Connection, type Mailbox } from './connection';
import { makeRoom, type Context, type Finish } from './context';
import { frameOf, refusal, serverFull, type Frame } from './frames';
import {
  heldMessageId,
  heldMessageIds,
  writesToHold,
  PUSH_TOKEN_RENEWAL_MS,
  pushTokenId,
  tokenPuts,
} from './heldMessages';
import { salted } from './addressRange';
import { WORK } from './workLimit';

/** The most connections on one side of a channel. Without a limit, one frame could go out thousands of times. */
export const CONNECTIONS_PER_SIDE = 16;
const NOT_JOINED = refusal('notJoined', 'Join the channel before relaying on it.');

function frameFor({ channelId }: Mailbox, { nonce, ciphertext, type, sentAt }: HeldMessage): Frame {
  return frameOf({ kind: 'relay', channelId, nonce, ciphertext, type, sentAt });
}

function newerOf(a: HeldMessage | undefined, b: HeldMessage | undefined): HeldMessage | undefined {
  return a && b && b.arrival > a.arrival ? b : (a ?? b);
}

/** Passes sealed messages between the two sides of a channel. */
export class Relay {
  private readonly mailboxes = new Map<string, Mailbox>();
  private readonly channelUsage = new UsageTree<Connection>();
  private lastArrival = 0;

  constructor(
    private readonly context: Context,
    private readonly pushGateway: Pick<PushGateway, 'wake'>,
  ) {}

  get joinedChannels(): number {
    return this.channelUsage.total;
  }

  join(member: Connection, channels: readonly Channel[], token: string | undefined, finish: Finish): void {
    const { store, work, now } = this.context;
    // One side per channel, or a relay frame would not say which way it goes. The last one named counts.
    const sides = new Map(channels.map(({ channelId, side }) => [channelId, side]));
    const before = member.mailboxes;
    if (
      !makeRoom(this.context, 'joinedChannels', this.channelUsage, member, () => sides.size - before.length)
    ) {
      return finish(serverFull('joinedChannels'));
    }
    // Tokens are charged before they are stored, or many joins at once would all slip in under the allowance.
    work.charge(member.addressRange, sides.size * (WORK.channel + (token ? WORK.pushToken : 0)));

    const mailboxes = [...sides].map(([channelId, side]) => this.enter(member, channelId, side));
    const givenUp = before.filter((mailbox) => !mailboxes.includes(mailbox));
    for (const mailbox of givenUp) this.exit(member, mailbox);
    member.mailboxes = mailboxes;
    member.tokenKeptAt = token === undefined ? undefined : now();
    member.messagesDuringJoin = new Map();
    this.channelUsage.set(member, member.addressRange, mailboxes.length);
    // Listening comes before reading, or a message sent between the two would be missed.
    store.catchUp(() => this.collect(member, mailboxes, givenUp, token, finish));
  }

  forward(member: Connection, message: RelayMessage, finish: Finish): void {
    const { store, work, now } = this.context;
    const { channelId, nonce, ciphertext, type, sentAt } = message;
    const own = member.mailboxes.find((mailbox) => mailbox.channelId === channelId);
    if (!own) return finish(NOT_JOINED);
    work.charge(member.addressRange, WORK.relay);

    const key = this.keyOf(channelId, 1 - own.side);
    const tokenKey = this.tokenKeyOf({ key });
    // The clock orders the messages of several processes, and adding 1 orders those of one millisecond.
    this.lastArrival = Math.max(this.lastArrival + 1, now() * 1000);
    const heldMessage: HeldMessage = { nonce, ciphertext, type, sentAt, arrival: this.lastArrival };
    store.transact({
      sender: member.addressRange[0],
      reads: [pushTokenId(tokenKey)],
      decide: (read, time) => ({
        result: read('pushTokens', tokenKey),
        ...writesToHold({ from: own.key, to: key }, heldMessage, member.addressRange, time),
      }),
      done: (push, wasHeard) => {
        finish();
        if (push && !wasHeard) this.pushGateway.wake(push.token);
      },
    });
  }

  deliver(key: string, heldMessage: HeldMessage): void {
    const mailbox = this.mailboxes.get(key);
    if (!mailbox) return;
    const frame = frameFor(mailbox, heldMessage);
    for (const { messagesDuringJoin, peer } of mailbox.members) {
      if (messagesDuringJoin) messagesDuringJoin.set(heldMessageId(key, heldMessage.type).key, heldMessage);
      else peer.send(frame);
    }
  }

  leave(member: Connection): void {
    for (const mailbox of member.mailboxes) this.exit(member, mailbox);
    member.mailboxes = NONE;
    this.channelUsage.delete(member);
    // An idle server forgets this too, since it tells when someone last sent a message.
    if (this.mailboxes.size === 0 && this.lastArrival < this.context.now() * 1000) this.lastArrival = 0;
  }

  /** Keeps a connected phone's push token from expiring. */
  renewToken(member: Connection): void {
    const { mailboxes, addressRange, tokenKeptAt = Infinity } = member;
    if (this.context.now() - tokenKeptAt < PUSH_TOKEN_RENEWAL_MS) return;
    member.tokenKeptAt = this.context.now();
    const keys = mailboxes.map(this.tokenKeyOf);
    this.context.store.transact({
      sender: addressRange[0],
      reads: keys.map(pushTokenId),
      decide: (read, now) => ({
        result: undefined,
        puts: keys.flatMap((key) => {
          const kept = read('pushTokens', key);
          return kept ? tokenPuts([key], kept.token, addressRange, read, now) : [];
        }),
      }),
    });
  }

  /** Hands over what is held for the mailboxes, and leaves the connection's token with them. */
  private collect(
    member: Connection,
    mailboxes: readonly Mailbox[],
    givenUp: readonly Mailbox[],
    token: string | undefined,
    finish: Finish,
  ): void {
    const { addressRange } = member;
    const heldIds = mailboxes.flatMap((mailbox) =>
      heldMessageIds(mailbox.key).map((recordId) => ({ mailbox, recordId })),
    );
    const keysToSet = token ? mailboxes.map(this.tokenKeyOf) : [];
    const keysToClear = (token ? givenUp : [...givenUp, ...mailboxes]).map(this.tokenKeyOf);
    const tokenIds = [...keysToSet, ...keysToClear].map(pushTokenId);
    this.context.store.transact({
      sender: addressRange[0],
      reads: [...heldIds.map(({ recordId }) => recordId), ...tokenIds],
      decide: (read, now) => {
        const held = heldIds.map(({ mailbox, recordId: { key } }) => ({
          mailbox,
          key,
          heldMessage: read('letters', key),
        }));
        const deletes = keysToClear.filter((key) => read('pushTokens', key)).map(pushTokenId);
        const puts = token ? tokenPuts(keysToSet, token, addressRange, read, now) : [];
        return { result: held, deletes, puts };
      },
      done: (held) => {
        const frames = held
          .flatMap(({ mailbox, key, heldMessage: stored }) => {
            const heldMessage = newerOf(stored, member.messagesDuringJoin?.get(key));
            return heldMessage ? { mailbox, heldMessage } : [];
          })
          .sort((a, b) => a.heldMessage.arrival - b.heldMessage.arrival)
          .map(({ mailbox, heldMessage }) => frameFor(mailbox, heldMessage));
        member.messagesDuringJoin = undefined;
        this.context.work.charge(addressRange, frames.length * WORK.answer);
        if (frames.length > 0) member.peer.sendAll(frames);
        finish();
      },
    });
  }

  private enter(member: Connection, channelId: string, side: number): Mailbox {
    const key = this.keyOf(channelId, side);
    const mailbox = this.mailboxes.get(key) ?? { key, channelId, side, members: NONE };
    const others: readonly Connection[] = mailbox.members;
    if (others.includes(member)) return mailbox;
    mailbox.members = others.concat(member);
    this.mailboxes.set(key, mailbox);
    this.context.store.listen(key);
    if (others.length >= CONNECTIONS_PER_SIDE) {
      const oldest =
        others.find(({ addressRange }) => addressRange[0] === member.addressRange[0]) ?? others[0];
      if (oldest) this.context.evict(oldest, 'connectionsPerSide');
    }
    return mailbox;
  }

  private exit(member: Connection, mailbox: Mailbox): void {
    mailbox.members = mailbox.members.filter((other) => other !== member);
    if (mailbox.members.length > 0) return;
    this.mailboxes.delete(mailbox.key);
    this.context.store.unlisten(mailbox.key);
  }

  /** A push token names a phone, so whoever reads the store must not be able to match it with its mailbox. */
  private readonly tokenKeyOf = ({ key }: Pick<Mailbox, 'key'>): string =>
    salted(this.context.store.secretSalt, key);

  private keyOf(channelId: string, side: number): string {
    return salted(this.context.store.salt, `${side}${channelId}`);
  }
}
