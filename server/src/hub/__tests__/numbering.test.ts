import { MINUTE_MS, serverMessageSchema, WIRE_LIMITS } from '@cwm/core';
import { cell, createTestHub, hex, relayFrame, START, tile, withFixedClock } from './testHub';

withFixedClock();

const CHANNEL = hex(1);
const joinFrame = (side: number, id: number) => ({
  kind: 'join',
  channels: [{ channelId: CHANNEL, side }],
  id,
});

test('a numbered relay is acknowledged, and its number is neither forwarded nor held', () => {
  const { connect } = createTestHub();
  const [sender, contact] = [connect(), connect()];
  expect(sender.say(joinFrame(0, 0))).toEqual([{ kind: 'ack', id: 0 }]);
  contact.join(1, [CHANNEL]);
  const heldMessage = relayFrame(CHANNEL, 'fix', 1);
  expect(sender.say({ ...heldMessage, id: 7 })).toEqual([{ kind: 'ack', id: 7 }]);
  expect(contact.take()).toEqual([heldMessage]);
  expect(connect().say(joinFrame(1, 8))).toEqual([heldMessage, { kind: 'ack', id: 8 }]);
});

test('every answer carries the number of the frame that it answers', () => {
  const client = createTestHub().connect();
  jest.advanceTimersByTime(MINUTE_MS);
  const report = { kind: 'report', cellId: cell(0), category: 'fight', deviceHash: hex(1) };
  const frames = [
    { kind: 'subscribe', regionTileIds: [tile(1)] },
    report,
    report,
    relayFrame(CHANNEL, 'fix', 1),
    { kind: 'nonsense' },
  ];
  const answers = frames.flatMap((frame, id) => client.say({ ...frame, id }));
  expect(answers).toMatchObject([
    { id: 0, kind: 'subscribed', now: START + MINUTE_MS, knownSince: START },
    { id: 1, kind: 'reported' },
    { id: 2, kind: 'rateLimited', scope: 'device' },
    { id: 3, code: 'notJoined' },
    { id: 4, code: 'badFrame' },
  ]);
  expect(answers.map((answer) => serverMessageSchema.parse(answer))).toEqual(answers);

  for (let sent = 0; sent < WIRE_LIMITS.frameBurst; sent++) client.subscribe();
  expect(client.say({ ...report, id: 5 })).toMatchObject([{ id: 5, code: 'tooFast' }]);
});

test.each([-1, 1.5, 2 ** 31, '1'])('the number %j is refused and not echoed', (id) => {
  const answers = createTestHub().connect().say({ kind: 'subscribe', regionTileIds: [], id });
  expect(answers).toEqual([{ kind: 'error', code: 'badFrame', message: expect.stringMatching(/^id: /) }]);
});
