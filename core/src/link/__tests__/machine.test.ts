import fc from 'fast-check';
import { advanceLink, LINK_AT_START, isLinkBusy, linkViewOf } from '../machine';

const RELAY = {
  kind: 'relay',
  channelId: 'a'.repeat(64),
  nonce: 'AAAA',
  ciphertext: 'AAAA',
  type: 'fix',
  sentAt: 0,
};

/** The machine between a server that answers when told to, and callers who note what they hear. */
function rig() {
  const needs = {
    isWanted: true,
    longestRetryMs: [7500, 15_000],
    tileIds: ['1419:505'],
    walker: null,
    channels: [],
  };
  const it = { needs, now: 0, machine: LINK_AT_START, socket: 'none', owed: [], tickets: new Map() };
  const feed = (event) => {
    const before = Object.freeze(it.machine);
    const { machine, outputs } = advanceLink(before, event, {
      needs,
      steadyNow: it.now,
      serverNow: it.now,
      random: 0.5,
    });
    it.machine = machine;
    for (const output of outputs) {
      if (output.type === 'open') expect(it.socket).toBe('none');
      if (output.type === 'send') expect(it.socket).toBe('open');
      if (output.type === 'open' || output.type === 'close')
        Object.assign(it, { socket: output.type === 'open' ? 'opening' : 'none', owed: [] });
      if (output.type === 'send') it.owed.push(output.message);
      if (output.type === 'settled') it.tickets.get(output.ticket).push(output.hasSucceeded);
    }
  };
  const ask = (event) => {
    const ticket = {};
    it.tickets.set(ticket, []);
    feed({ ...event, ticket });
  };
  const answer = (messageFor) =>
    it.owed.length > 0 && feed({ type: 'heard', message: messageFor(it.owed.shift()) });
  const moves = {
    wait: (size) => ((it.now += 1000 * size), feed({ type: 'ticked' })),
    open: () => it.socket === 'opening' && ((it.socket = 'open'), feed({ type: 'opened' })),
    accept: () =>
      answer(({ kind, id }) =>
        kind === 'subscribe' ? { kind: 'subscribed', id, now: it.now } : { kind: 'ack', id },
      ),
    refuse: () => answer(({ id }) => ({ kind: 'error', id, code: 'serverFull', message: '' })),
    lose: () => it.socket !== 'none' && feed({ type: 'lost' }),
    restart: (size) => feed({ type: ['restarted', 'networkLost', 'checkNowAsked'][size % 3] }),
    want: (size) => (needs.isWanted = size > 3),
    pair: (size) => (needs.channels = size % 2 ? [{ channelId: RELAY.channelId, side: 0 }] : []),
    relay: () => ask({ type: 'relayAsked', message: RELAY }),
    roundTrip: () => ask({ type: 'roundTripAsked' }),
  };
  return { it, moves };
}

const stories = fc.array(
  fc.tuple(fc.constantFrom('open', 'accept', 'accept', ...Object.keys(rig().moves)), fc.nat(10)),
  { minLength: 20, maxLength: 80 },
);

function after(story) {
  const { it, moves } = rig();
  for (const [name, size] of story) moves[name](size);
  return { it, moves };
}

test('whatever came before, a link that is not wanted answers each caller once, and closes', () => {
  fc.assert(
    fc.property(stories, (story) => {
      const { it, moves } = after(story);
      moves.want(0);
      for (let second = 0; second < 20; second++) moves.wait(1);
      expect([linkViewOf(it.machine).status, it.socket, isLinkBusy(it.machine)]).toEqual([
        'idle',
        'none',
        false,
      ]);
      expect([...it.tickets.values()].filter((answers) => answers.length !== 1)).toEqual([]);
    }),
    { numRuns: 300 },
  );
});

test('whatever came before, a wanted link is live within 20 s of the server answering again', () => {
  fc.assert(
    fc.property(stories, (story) => {
      const { it, moves } = after(story);
      moves.want(10);
      for (let second = 0; second < 20; second++) {
        moves.wait(1);
        moves.open();
        while (it.owed.length > 0) moves.accept();
      }
      expect(linkViewOf(it.machine)).toMatchObject({
        status: 'live',
        areRegionTilesRefused: false,
        areChannelsRefused: false,
      });
    }),
    { numRuns: 300 },
  );
});

test('after a good connection, the wait before a retry starts small again', () => {
  const { it, moves } = rig();
  for (let attempt = 0; attempt < 6; attempt++) {
    moves.wait(20);
    moves.lose();
  }
  moves.wait(1);
  expect(it.socket).toBe('none');

  moves.wait(20);
  moves.open();
  moves.accept();
  moves.lose();
  moves.wait(1);
  expect(it.socket).toBe('opening');
});
