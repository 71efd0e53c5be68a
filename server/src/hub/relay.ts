import type { Channel, PushGateway, RelayMessage } from '@cwm/core';
import { Shares } from '../collections/shares';
import type { Letter } from '../store/store';
import { NONE, type Connection, type Mailbox } from './connection';
import { makeRoom, type Context, type Finish } from './context';
import { frameOf, refusal, serverFull, type Frame } from './frames';
import { letterPlace, letterPlaces, posting, PUSH_TOKEN_RENEWAL_MS, tokenPlace, tokenPuts } from './letters';
import { salted } from './network';
import { WORK } from './workLimit';

/** Otherwise one frame could be made to go out thousands of times. */
export const CONNECTIONS_PER_SIDE = 16;
const NOT_JOINED = refusal('notJoined', 'Join the channel before relaying on it.');

function frameFor({ channelId }: Mailbox, { nonce, ciphertext, type, sentAt }: Letter): Frame {
  return frameOf({ kind: 'relay', channelId, nonce, ciphertext, type, sentAt });
}

function newerOf(a: Letter | undefined, b: Letter | undefined): Letter | undefined {
  return a && b && b.arrival > a.arrival ? b : (a ?? b);
}

/** Passes sealed messages between the two sides of a channel. */
export class Relay {
  private readonly mailboxes = new Map<string, Mailbox>();
  private readonly shares = new Shares<Connection>();
  private lastArrival = 0;

  constructor(
    private readonly context: Context,
    private readonly pushGateway: Pick<PushGateway, 'wake'>,
  ) {}

  get joinedChannels(): number {
    return this.shares.total;
  }

  join(member: Connection, channels: readonly Channel[], token: string | undefined, finish: Finish): void {
    const { store, work, now } = this.context;
    // One side per channel, or a relay frame would not say which way it goes. The last one named counts.
    const sides = new Map(channels.map(({ channelId, side }) => [channelId, side]));
    const before = member.mailboxes;
    if (!makeRoom(this.context, 'joinedChannels', this.shares, member, () => sides.size - before.length)) {
      return finish(serverFull('joinedChannels'));
    }
    work.charge(member.network, sides.size * WORK.channel);

    const mailboxes = [...sides].map(([channelId, side]) => this.enter(member, channelId, side));
    const givenUp = before.filter((mailbox) => !mailboxes.includes(mailbox));
    for (const mailbox of givenUp) this.exit(member, mailbox);
    member.mailboxes = mailboxes;
    member.tokenKeptAt = token === undefined ? undefined : now();
    member.earlyLetters = new Map();
    this.shares.set(member, member.network, mailboxes.length);
    // Listening comes before reading, or a letter could fall between the two.
    store.catchUp(() => this.collect(member, mailboxes, givenUp, token, finish));
  }

  forward(member: Connection, message: RelayMessage, finish: Finish): void {
    const { store, work, now } = this.context;
    const { channelId, nonce, ciphertext, type, sentAt } = message;
    const own = member.mailboxes.find((mailbox) => mailbox.channelId === channelId);
    if (!own) return finish(NOT_JOINED);
    work.charge(member.network, WORK.relay);

    const key = this.keyOf(channelId, 1 - own.side);
    const tokenKey = this.tokenKeyOf({ key });
    // The clock orders the letters of several processes, and the count those of one millisecond.
    this.lastArrival = Math.max(this.lastArrival + 1, now() * 1000);
    const letter: Letter = { nonce, ciphertext, type, sentAt, arrival: this.lastArrival };
    store.transact({
      sender: member.network[0],
      reads: [tokenPlace(tokenKey)],
      decide: (read, time) => ({
        result: read('pushTokens', tokenKey),
        ...posting({ from: own.key, to: key }, letter, member.network, time),
      }),
      done: (push, wasHeard) => {
        finish();
        if (push && !wasHeard) this.pushGateway.wake(push.token);
      },
    });
  }

  deliver(key: string, letter: Letter): void {
    const mailbox = this.mailboxes.get(key);
    if (!mailbox) return;
    const frame = frameFor(mailbox, letter);
    for (const { earlyLetters, peer } of mailbox.members) {
      if (earlyLetters) earlyLetters.set(letterPlace(key, letter.type).key, letter);
      else peer.send(frame);
    }
  }

  leave(member: Connection): void {
    for (const mailbox of member.mailboxes) this.exit(member, mailbox);
    member.mailboxes = NONE;
    this.shares.delete(member);
    // It tells when someone last sent a letter.
    if (this.mailboxes.size === 0 && this.lastArrival < this.context.now() * 1000) this.lastArrival = 0;
  }

  /** Keeps a connected phone's push token from expiring. */
  renewToken(member: Connection): void {
    const { mailboxes, network, tokenKeptAt = Infinity } = member;
    if (this.context.now() - tokenKeptAt < PUSH_TOKEN_RENEWAL_MS) return;
    member.tokenKeptAt = this.context.now();
    const keys = mailboxes.map(this.tokenKeyOf);
    this.context.store.transact({
      sender: network[0],
      reads: keys.map(tokenPlace),
      decide: (read, now) => ({
        result: undefined,
        puts: keys.flatMap((key) => {
          const kept = read('pushTokens', key);
          return kept ? tokenPuts([key], kept.token, network, read, now) : [];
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
    const { network } = member;
    const letters = mailboxes.flatMap((mailbox) =>
      letterPlaces(mailbox.key).map((place) => ({ mailbox, place })),
    );
    const tokened = token ? mailboxes.map(this.tokenKeyOf) : [];
    const untokened = (token ? givenUp : [...givenUp, ...mailboxes]).map(this.tokenKeyOf);
    const tokenPlaces = [...tokened, ...untokened].map(tokenPlace);
    this.context.store.transact({
      sender: network[0],
      reads: [...letters.map(({ place }) => place), ...tokenPlaces],
      decide: (read, now) => {
        const held = letters.map(({ mailbox, place: { key } }) => ({
          mailbox,
          key,
          letter: read('letters', key),
        }));
        const deletes = untokened.filter((key) => read('pushTokens', key)).map(tokenPlace);
        const puts = token ? tokenPuts(tokened, token, network, read, now) : [];
        return { result: { held, tokensWritten: deletes.length + puts.length }, deletes, puts };
      },
      done: ({ held, tokensWritten }) => {
        const frames = held
          .flatMap(({ mailbox, key, letter: stored }) => {
            const letter = newerOf(stored, member.earlyLetters?.get(key));
            return letter ? { mailbox, letter } : [];
          })
          .sort((a, b) => a.letter.arrival - b.letter.arrival)
          .map(({ mailbox, letter }) => frameFor(mailbox, letter));
        member.earlyLetters = undefined;
        this.context.work.charge(network, frames.length * WORK.answer + tokensWritten * WORK.pushToken);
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
      const oldest = others.find(({ network }) => network[0] === member.network[0]) ?? others[0];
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

  /** A token names a phone, so whoever reads the store must not be able to tell its mailbox. */
  private readonly tokenKeyOf = ({ key }: Pick<Mailbox, 'key'>): string =>
    salted(this.context.store.secretSalt, key);

  private keyOf(channelId: string, side: number): string {
    return salted(this.context.store.salt, `${side}${channelId}`);
  }
}
