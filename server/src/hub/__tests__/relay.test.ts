import { DAY_MS, MINUTE_MS, type RelayType } from '@cwm/core';
import type { Caps } from '../../caps';
import { weightOf } from '../heldMessages';
import { LOOPBACK } from '../addressRange';
import { CONNECTIONS_PER_SIDE } from '../relay';
import { createTestHub, hex, kindsOf, relayFrame, times, withFixedClock } from './testHub';

withFixedClock();

const [CHANNEL, OTHER] = [hex(1), hex(2)];
const timesOf = (messages: any[]) => messages.map(({ sentAt }) => sentAt);

function withSender(caps?: Partial<Caps>) {
  const testHub = createTestHub(caps);
  const sender = testHub.connect();
  sender.join(0, [CHANNEL, OTHER]);
  return { ...testHub, sender };
}

test('a message goes to every connection on the other side only, without unknown fields', () => {
  const { connect, sender } = withSender();
  const [contact, twin, sameSide, stranger] = [connect(), connect(), connect(), connect()];
  contact.join(1, [CHANNEL]);
  twin.join(1, [CHANNEL, CHANNEL]);
  sameSide.join(0, [CHANNEL]);
  stranger.join(1, [OTHER]);
  const message = relayFrame(CHANNEL, 'fix', 1);

  expect(sender.say({ ...message, extra: 'ignored' })).toEqual([]);
  expect([contact, twin, sameSide, stranger].map((client) => client.take())).toEqual([
    [message],
    [message],
    [],
    [],
  ]);
  expect(sender.join(0, [CHANNEL])).toEqual([]);
});

test('joining replaces the channels, and relaying on any other is refused', () => {
  const { connect, sender } = withSender();
  sender.join(0, [OTHER]);
  expect(kindsOf(sender.say(relayFrame(CHANNEL, 'fix', 1)))).toEqual(['notJoined']);
  const contact = connect();
  expect(contact.join(1, [CHANNEL])).toEqual([]);
  contact.say(relayFrame(CHANNEL, 'fix', 2));
  expect(sender.take()).toEqual([]);
});

test('each join hands over the newest message per type in arrival order, delivered before or not', () => {
  const { connect, sender } = withSender();
  const contact = connect();
  contact.join(1, [CHANNEL]);
  sender.say(relayFrame(CHANNEL, 'fix', 1));
  sender.say(relayFrame(CHANNEL, 'pairConfirm', 2));
  sender.say(relayFrame(OTHER, 'fix', 3));
  sender.say(relayFrame(CHANNEL, 'fix', 4));
  contact.take();
  expect(timesOf(contact.join(1, [CHANNEL, OTHER]))).toEqual([2, 3, 4]);
  expect(timesOf(connect().join(1, [OTHER, CHANNEL]))).toEqual([2, 3, 4]);
});

test.each<[RelayType, number]>([
  ['pair', 5 * MINUTE_MS],
  ['pairConfirm', DAY_MS],
  ['fix', DAY_MS],
  ['areaEnter', 15 * MINUTE_MS],
  ['shareStop', 7 * DAY_MS],
  ['unpair', 7 * DAY_MS],
])('%s is held for %d ms', (type, heldMs) => {
  const { hub, connect, sender } = withSender();
  sender.say(relayFrame(CHANNEL, type, 1));
  jest.advanceTimersByTime(heldMs - 1);
  expect(connect().join(1, [CHANNEL])).toHaveLength(1);
  jest.advanceTimersByTime(1);
  expect(hub.usage.letters).toBe(0);
  expect(connect().join(1, [CHANNEL])).toEqual([]);
});

test.each<[RelayType, string, number[]]>([
  ['shareStop', "its own side's fix", [1]],
  ['unpair', 'the fixes of both sides', []],
])('%s drops %s, but not a later one', (type, _, contactsFixes) => {
  const { connect, sender } = withSender();
  const contact = connect();
  contact.join(1, [CHANNEL]);
  contact.say(relayFrame(CHANNEL, 'fix', 1));
  sender.say(relayFrame(CHANNEL, 'fix', 2));
  sender.say(relayFrame(CHANNEL, type, 3));
  expect(timesOf(connect().join(0, [CHANNEL]))).toEqual(contactsFixes);
  expect(timesOf(connect().join(1, [CHANNEL]))).toEqual([3]);
  sender.say(relayFrame(CHANNEL, 'fix', 4));
  expect(timesOf(connect().join(1, [CHANNEL]))).toEqual([3, 4]);
});

describe('a wake-up', () => {
  function withSleeper() {
    const testHub = withSender();
    const token = 'sleeper';
    const onWake = jest.fn();
    testHub.pushGateway.onWake(token, onWake);
    const contact = testHub.connect();
    contact.join(1, [CHANNEL], token);
    return { ...testHub, contact, token, onWake };
  }

  test('is sent, with no content, only when a message is held for an absent side', () => {
    const { connect, sender, contact, token, onWake } = withSleeper();
    sender.say(relayFrame(CHANNEL, 'fix', 1));
    expect(onWake).not.toHaveBeenCalled();
    contact.leave();
    sender.say(relayFrame(CHANNEL, 'fix', 2));
    sender.say(relayFrame(OTHER, 'fix', 3));
    expect(onWake.mock.calls).toEqual([[]]);
    expect(timesOf(connect().join(1, [CHANNEL], token))).toEqual([2]);
    sender.say(relayFrame(CHANNEL, 'fix', 4));
    expect(onWake).toHaveBeenCalledTimes(1);
  });

  test('is not sent for a channel that the phone gave up', () => {
    const { sender, contact, token, onWake } = withSleeper();
    contact.join(1, [], token);
    contact.leave();
    sender.say(relayFrame(CHANNEL, 'fix', 1));
    expect(onWake).not.toHaveBeenCalled();
  });

  test('still reaches a phone that was connected for longer than a token lasts', () => {
    const { sender, contact, onWake } = withSleeper();
    for (let beat = 0; beat < (8 * DAY_MS) / (2 * MINUTE_MS); beat++) {
      jest.advanceTimersByTime(2 * MINUTE_MS);
      [sender, contact].forEach((client) => client.subscribe());
    }
    contact.leave();
    sender.say(relayFrame(CHANNEL, 'fix', 1));
    expect(onWake).toHaveBeenCalledTimes(1);
  });

  test('has its token forgotten after 7 days away', () => {
    const { hub, contact } = withSleeper();
    contact.leave();
    jest.advanceTimersByTime(7 * DAY_MS - 1);
    expect(hub.usage.pushTokens).toBeGreaterThan(0);
    jest.advanceTimersByTime(1);
    expect(hub.usage.pushTokens).toBe(0);
  });
});

test('with full queues, a stop replaces its fix and no other, and any further message ousts the oldest', () => {
  const { connect, sender } = withSender({ letters: 2 * weightOf(8, LOOPBACK) });
  const held = () => timesOf(connect().join(1, [CHANNEL, OTHER]));
  sender.say(relayFrame(OTHER, 'fix', 1));
  sender.say(relayFrame(CHANNEL, 'fix', 2));
  sender.say(relayFrame(CHANNEL, 'shareStop', 3));
  expect(held()).toEqual([1, 3]);
  expect(sender.say(relayFrame(CHANNEL, 'fix', 4))).toEqual([]);
  expect(held()).toEqual([3, 4]);
});

describe('the fix of a phone that died hours ago', () => {
  function withDeadPhones(count: number) {
    const { hub, connect } = createTestHub({ letters: 100 * weightOf(8, LOOPBACK) });
    const send = (address: string, index: number, type: RelayType = 'fix') => {
      const phone = connect(address);
      phone.join(0, [hex(index)]);
      phone.say(relayFrame(hex(index), type, index));
      phone.leave();
    };
    const heldOf = (first: number, length: number) =>
      times(length, (at) => connect().join(1, [hex(first + at)])).flat();
    times(count, (at) => send(`10.0.0.${at}`, 1000 + at));
    jest.advanceTimersByTime(DAY_MS / 2);
    return { hub, send, heldOf };
  }

  test.each<RelayType>(['shareStop', 'unpair'])('is taken away by %s', (type) => {
    const { send, heldOf } = withDeadPhones(1);
    expect(heldOf(1000, 1)).toMatchObject([{ type: 'fix' }]);
    send('192.0.2.1', 1000, type);
    expect(heldOf(1000, 1)).toMatchObject([{ type }]);
  });

  test('gives way to the live fixes of a crowd behind one address, oldest first', () => {
    const { hub, send, heldOf } = withDeadPhones(100);
    const full = hub.usage.letters;
    times(20, (at) => send('192.0.2.1', 2000 + at));
    expect(heldOf(2000, 20)).toHaveLength(20);
    expect(timesOf(heldOf(1000, 100))).toEqual(times(80, (at) => 1020 + at));
    expect(hub.usage.letters).toBe(full);
  });

  test('does not give way to a flood', () => {
    const { send, heldOf } = withDeadPhones(50);
    times(500, (at) => send('192.0.2.1', 2000 + at));
    expect(heldOf(1000, 50)).toHaveLength(50);
  });
});

test('a ciphertext may have 2,048 characters', () => {
  const { sender } = withSender();
  expect(sender.say(relayFrame(CHANNEL, 'fix', 1, 'A'.repeat(2048)))).toEqual([]);
  expect(kindsOf(sender.say(relayFrame(CHANNEL, 'fix', 1, 'A'.repeat(2052))))).toEqual(['badFrame']);
});

test('a crowd on one side of a channel ousts its own oldest connections, and not the contact', () => {
  const { connect, sender } = withSender();
  const contact = connect('192.0.2.1');
  contact.join(1, [CHANNEL]);
  const crowd = times(100, () => connect('198.51.100.1'));
  crowd.forEach((client) => client.join(1, [CHANNEL]));
  sender.say(relayFrame(CHANNEL, 'fix', 1));
  expect(timesOf(contact.take())).toEqual([1]);
  expect(crowd.filter(({ isOpen }) => isOpen)).toEqual(crowd.slice(1 - CONNECTIONS_PER_SIDE));
});

test('past the cap on joined channels, the earlier join stands', () => {
  const { sender } = withSender({ joinedChannels: 2 });
  expect(kindsOf(sender.join(0, [hex(3), hex(4), hex(5)]))).toEqual(['serverFull']);
  expect(sender.say(relayFrame(CHANNEL, 'fix', 1))).toEqual([]);
  expect(sender.join(0, [hex(3), hex(4)])).toEqual([]);
});
