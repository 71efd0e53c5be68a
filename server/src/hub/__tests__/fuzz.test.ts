import fc from 'fast-check';
import { CATEGORIES, RELAY_TYPES, serverMessageSchema } from '@cwm/core';
import {
  cell,
  createTestHub,
  hex,
  relayFrame,
  tile,
  times,
  withFixedClock,
  type TestClient,
} from './testHub';

withFixedClock();

const FRAMES = 100_000;
const CLIENTS = 6;
// Small enough that the fuzz runs into every one of them.
const CAPS = { areas: 40, devices: 150, watchedTiles: 3, joinedChannels: 8, letters: 5000 };

const channelId = fc.nat(3).map(hex);
const wellFormed: fc.Arbitrary<object> = fc.oneof(
  fc.record({
    kind: fc.constant('subscribe'),
    regionTileIds: fc.array(fc.nat(4).map(tile), { maxLength: 3 }),
  }),
  fc.record({
    kind: fc.constant('report'),
    cellId: fc.nat(80).map((index) => cell(index * 61)),
    category: fc.constantFrom(...CATEGORIES),
    deviceHash: fc.nat(400).map(hex),
  }),
  fc.record({
    kind: fc.constant('join'),
    channels: fc.array(fc.record({ channelId, side: fc.nat(1) }), { maxLength: 3 }),
  }),
  fc.tuple(channelId, fc.constantFrom(...RELAY_TYPES), fc.nat()).map((fields) => relayFrame(...fields)),
);
const junk = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.constantFrom(undefined, '__proto__', 'constructor', '80000:0', '-1:0', '01:1', '0:999999', '\ud800', [
    [],
  ]),
);
const withJunkField = fc.tuple(wellFormed, fc.nat(), junk).map(([message, at, value]) => {
  const keys = [...Object.keys(message), '__proto__', 'pushToken'];
  return JSON.stringify({ ...message, [keys[at % keys.length]!]: value });
});
const asText = wellFormed.map((message) => JSON.stringify(message));
const withJunkText = fc.tuple(asText, fc.nat(200), fc.nat(5), fc.string({ maxLength: 3 }));
const frame = fc.oneof(
  { weight: 40, arbitrary: asText },
  { weight: 30, arbitrary: withJunkField },
  {
    weight: 20,
    arbitrary: withJunkText.map(([text, at, cut, put]) => text.slice(0, at) + put + text.slice(at + cut)),
  },
  { weight: 9, arbitrary: junk.map((value) => JSON.stringify(value) ?? '') },
  { weight: 1, arbitrary: fc.constantFrom('['.repeat(16_000), '['.repeat(8000) + ']'.repeat(8000), '1e999') },
);

/** A hub whose ids and jitter repeat, so that two of them given the same frames send the same bytes. */
function repeatableHub(frameIndex: () => number) {
  const randomness = {
    newId: () => `id${frameIndex()}`,
    random: () => ((frameIndex() * 7919) % 1000) / 1000,
  };
  const { hub, connect } = createTestHub(CAPS, { randomness });
  const open = (at: number) => connect(at % 2 ? '192.0.2.1' : '127.0.0.1');
  return { hub, open, clients: times(CLIENTS, open) };
}

const textsOf = (clients: TestClient[]) =>
  clients.map(({ frames }) =>
    frames
      .splice(0)
      .map(({ text }) => text)
      .join(),
  );

test('100,000 seeded frames crash nothing, and a hub spared the refused ones behaves exactly the same', () => {
  let current = 0;
  const [fuzzed, spared] = [repeatableHub(() => current), repeatableHub(() => current)];
  const outcomes = new Set<string>();
  let accepted = 0;

  fc.sample(frame, FRAMES).forEach((text, index) => {
    current = index;
    const at = index % CLIENTS;
    const sender = fuzzed.clients[at]!;
    fuzzed.hub.receive(sender.connection, text);
    const answer = sender.frames[0] && serverMessageSchema.parse(JSON.parse(sender.frames[0].text));
    const hasEvicted = fuzzed.clients.some(({ isOpen }) => !isOpen);
    if (hasEvicted) {
      outcomes.add('evicted');
      spared.hub.receive(spared.clients[at]!.connection, text);
    } else if (answer?.kind === 'error' || answer?.kind === 'rateLimited') {
      outcomes.add(
        answer.kind === 'error' && answer.code === 'serverFull'
          ? answer.message
          : 'code' in answer
            ? answer.code
            : answer.kind,
      );
      sender.frames.shift();
      // A refused frame still shows that the connection is alive.
      spared.hub.admitFrame(spared.clients[at]!.connection);
    } else {
      accepted += 1;
      spared.hub.receive(spared.clients[at]!.connection, text);
    }
    jest.advanceTimersByTime(index % 5 === 0 ? 700 : 0);
    const [seen, wanted] = [fuzzed, spared].map(({ hub, clients }) =>
      JSON.stringify([textsOf(clients), hub.usage]),
    );
    if (seen !== wanted) expect({ index, text, state: seen }).toEqual({ index, text, state: wanted });
    for (const side of [fuzzed, spared]) {
      side.clients = side.clients.map((client, place) => (client.isOpen ? client : side.open(place)));
    }
  });

  expect(fuzzed.hub.usage.connections).toBe(CLIENTS);
  expect(accepted).toBeGreaterThan(FRAMES / 10);
  expect(accepted).toBeLessThan(FRAMES / 2);
  for (const refusal of [
    'badFrame',
    'notJoined',
    'rateLimited',
    'areas',
    'reporters',
    'tiles',
    'channels',
    'evicted',
  ]) {
    expect([...outcomes].join()).toContain(refusal);
  }
});
