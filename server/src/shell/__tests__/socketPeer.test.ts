import { Duplex } from 'node:stream';
import type { WebSocket } from 'ws';
import { CLOSE_GRACE_MS, SLOW_READER, SocketPeer, WRITE_BYTES } from '../socketPeer';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }));
afterEach(() => jest.useRealTimers());

/** A peer on a real stream whose other end reads only when told to. */
function stalledPeer() {
  const unread: (() => void)[] = [];
  const stream = new Duplex({ writableHighWaterMark: 1000, write: (_, __, done) => unread.push(done) });
  const terminate = jest.fn();
  const onDrained = jest.fn();
  const onBuffered = jest.fn();
  const webSocket = {
    OPEN: 1,
    readyState: 1,
    close() {},
    terminate,
  };
  const peer = new SocketPeer(webSocket as unknown as WebSocket, stream, {
    onDrained,
    onBuffered,
    onClosing() {},
  });
  const readAll = () => {
    while (unread.length > 0) unread.shift()?.();
  };
  return {
    peer,
    terminate,
    onDrained,
    readAll,
    buffered: () => onBuffered.mock.lastCall?.[1] ?? 0,
    send: (bytes: number) => peer.send({ text: 'x'.repeat(bytes) }),
  };
}

test('a reader that stays congested is cut off', () => {
  const { send, terminate } = stalledPeer();
  send(1000);
  jest.advanceTimersByTime(SLOW_READER.stalledMs - 1);
  send(1);
  expect(terminate).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(terminate).toHaveBeenCalled();
});

test('a reader that catches up is forgiven, and the hub hears of it each time', () => {
  const { peer, send, readAll, terminate, onDrained } = stalledPeer();
  for (const round of [1, 2]) {
    peer.sendAll([{ text: 'x'.repeat(600) }, { text: 'x'.repeat(600) }]);
    for (let sent = 2; sent < SLOW_READER.backlogWrites; sent++) send(1);
    expect(peer.isCongested).toBe(true);
    readAll();
    expect([peer.isCongested, onDrained.mock.calls.length]).toEqual([false, round]);
  }
  jest.advanceTimersByTime(SLOW_READER.stalledMs);
  expect(terminate).not.toHaveBeenCalled();
});

test.each([
  ['bytes', [SLOW_READER.backlogBytes - 10]],
  ['writes', [1000, ...Array(SLOW_READER.backlogWrites - 1).fill(1)]],
])('one past the backlog limit in %s cuts off at once', (_, sizes) => {
  const { send, terminate } = stalledPeer();
  sizes.forEach((size) => send(size));
  expect(terminate).not.toHaveBeenCalled();
  send(1);
  expect(terminate).toHaveBeenCalled();
});

test('a close that is never answered is forced', () => {
  const { peer, terminate } = stalledPeer();
  peer.close(1008, 'silent');
  jest.advanceTimersByTime(CLOSE_GRACE_MS);
  expect(terminate).toHaveBeenCalled();
});

test('what waits to go out, or is half received, is weighed until it is gone', () => {
  const { peer, send, readAll, buffered } = stalledPeer();
  send(10);
  expect(buffered()).toBe(12 + WRITE_BYTES);
  peer.send({ text: 'shared with others', bytes: Buffer.alloc(10_000) });
  expect(buffered()).toBe(12 + 2 * WRITE_BYTES);
  readAll();
  expect(buffered()).toBe(0);
  peer.noteChunk(15_000);
  expect(buffered()).toBeGreaterThan(12_000);
  peer.noteMessage();
  peer.noteChunk(1000);
  expect(buffered()).toBe(0);
});

test('a frame that comes a byte at a time is cut off long before its end', () => {
  const { peer, terminate } = stalledPeer();
  for (let bytes = 0; bytes < 200; bytes++) peer.noteChunk(1);
  expect(terminate).toHaveBeenCalled();
});

test('ws reads back frames of each length that has a header of its own', async () => {
  const receiver = new (require('ws').Receiver)();
  const texts = [1, 125, 126, 65_535, 65_536].map((bytes) => 'é'.repeat(bytes >> 1).padEnd((bytes + 1) >> 1));
  const heard: string[] = [];
  receiver.on('message', (data) => heard.push(String(data)));
  const events = { onDrained() {}, onBuffered() {}, onClosing() {} };
  const peer = new SocketPeer({ OPEN: 1, readyState: 1 } as unknown as WebSocket, receiver, events);
  for (const text of texts) peer.send({ text });
  expect(heard).toEqual(texts);
});
