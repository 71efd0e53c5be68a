import { WIRE_LIMITS } from '@cwm/core';
import { DEFAULT_CAPS } from '../../caps';
import { addressRangeOf } from '../addressRange';
import { WORK_WINDOW_MS, WorkLimit } from '../workLimit';
import { expectOrdinaryUse } from './ordinaryUser';
import {
  areasIn,
  cell,
  createTestHub,
  hex,
  kindsOf,
  newDevice,
  relayFrame,
  tile,
  times,
  withFixedClock,
} from './testHub';

withFixedClock();

const [HEAVY, CARRIER] = ['198.51.100.1', '192.0.2.1'];
const farTile = (index: number) => `${500 + Math.floor(index / 2000)}:${index % 2000}`;
const SENDERS: [string, (index: number) => string, string][] = [
  ['one IPv4 address', () => HEAVY, '198.51.100.2'],
  ['the /64s of one /56', (index) => `2001:db8:0:${(index % 255).toString(16)}::1`, '2001:db8:0:ff::1'],
  ['the /56s of one /48', (index) => `2001:db8:0:${(index % 65_000).toString(16)}::1`, '2001:db8:0:ff00::1'],
];

function expectToldAndClosed(clients: ReturnType<ReturnType<typeof createTestHub>['connect']>[]) {
  const closed = clients.filter(({ isOpen }) => !isOpen);
  expect(closed.length).toBeGreaterThan(0);
  for (const client of closed)
    expect([client.take().at(-1).code, client.closedWith]).toEqual(['serverFull', 1013]);
}

describe.each(SENDERS)('%s', (_, addressAt, neighbour) => {
  test('fills the region tiles, and gives way', () => {
    const testHub = createTestHub();
    const heavy = times(625, (index) => testHub.connect(addressAt(index)));
    heavy.forEach((client, index) => client.subscribe(...times(32, (at) => farTile(32 * index + at))));
    expect(testHub.hub.usage.watchedTiles).toBe(DEFAULT_CAPS.watchedTiles);
    expectOrdinaryUse(testHub);
    expectOrdinaryUse(testHub, neighbour);
    expectToldAndClosed(heavy);
  });

  test('fills the channels, and gives way', () => {
    const testHub = createTestHub({ joinedChannels: 6400 });
    const heavy = times(100, (index) => testHub.connect(addressAt(index)));
    heavy.forEach((client) => client.join(0, times(64, newDevice)));
    expect(testHub.hub.usage.joinedChannels).toBe(6400);
    expectOrdinaryUse(testHub);
    expectOrdinaryUse(testHub, neighbour);
    expectToldAndClosed(heavy);
  });

  test('fills the held messages and push tokens, and ousts only its own', () => {
    const testHub = createTestHub({ letters: 1_000_000, pushTokens: 100_000 });
    const channel = expectOrdinaryUse(testHub);
    const [sleeper, onWake] = [testHub.connect(CARRIER), jest.spyOn(testHub.pushGateway, 'wake')];
    sleeper.join(1, [hex(1)], 'sleeper');
    sleeper.leave();
    times(40, (index) => {
      const client = testHub.connect(addressAt(index));
      const channels = times(64, newDevice);
      client.join(0, channels, 'heavy');
      for (const id of channels) client.say(relayFrame(id, 'unpair', 1, 'A'.repeat(WIRE_LIMITS.ciphertext)));
    });
    expect(testHub.hub.usage.letters).toBeGreaterThan(990_000);
    expect(testHub.hub.usage.letters).toBeLessThanOrEqual(1_000_000);
    expect(testHub.hub.usage.pushTokens).toBeCloseTo(100_000, -4);
    expect(testHub.connect().join(1, [channel])).toMatchObject([{ type: 'fix' }]);
    expectOrdinaryUse(testHub, neighbour);
    const contact = testHub.connect();
    contact.join(0, [hex(1)]);
    contact.say(relayFrame(hex(1), 'fix', 1));
    expect(onWake.mock.calls).toEqual([['sleeper']]);
  });

  test('takes every seat and all the room for visitors, and gives way', () => {
    const testHub = createTestHub({ connections: 1000, spareConnections: 50 });
    const seated = times(1000, (index) => testHub.connect(addressAt(index)));
    seated.forEach((client) => client.subscribe());
    const reporter = testHub.connect(CARRIER);
    const visitors = times(500, (index) => testHub.connect(addressAt(index)));
    expect(testHub.hub.usage).toMatchObject({ connections: 1000, spareConnections: 50 });
    const report = { kind: 'report', cellId: cell(0), category: 'fight', deviceHash: newDevice() };
    expect(kindsOf(reporter.say(report))).toEqual(['reported']);
    expectOrdinaryUse(testHub);
    expectOrdinaryUse(testHub, neighbour);
    expectToldAndClosed(seated);
    expectToldAndClosed(visitors);
  });

  test('asks for too much work over many connections, and is slowed and then shed, but not its neighbour', () => {
    const testHub = createTestHub();
    const bystander = testHub.connect(neighbour);
    bystander.subscribe();
    const heavy = times(200, (index) => testHub.connect(addressAt(index * 301)));
    const frame = JSON.stringify({ kind: 'subscribe', regionTileIds: [] }).padEnd(WIRE_LIMITS.frameBytes);
    const answers = heavy.flatMap((client) => kindsOf(times(100, () => client.say(frame)).flat()));
    expect([...new Set(answers)]).toEqual(['subscribed', 'tooFast']);
    expect(answers.filter((kind) => kind === 'subscribed').length).toBeLessThan(12_000);
    expect(heavy.at(-1)?.closedWith).toBe(1008);
    expect(testHub.hub.admitRequest(addressAt(0), 'httpRequest')).toBe(false);
    expect(kindsOf(bystander.subscribe())).toEqual(['subscribed']);
    expectOrdinaryUse(testHub, neighbour);
    jest.advanceTimersByTime(WORK_WINDOW_MS);
    expect(kindsOf(testHub.connect(addressAt(0)).subscribe())).toEqual(['subscribed']);
  });
});

test('a /64 that floods on and on costs its /56 and /48 no more than its own allowance', () => {
  const work = new WorkLimit(1000);
  const [flooder, busyNeighbour] = [addressRangeOf('2001:db8:0:1::1'), addressRangeOf('2001:db8:0:2::1')];
  work.charge(busyNeighbour, 100);
  times(5000, () => work.charge(flooder, 1));
  expect([work.loadOf(flooder), work.loadOf(busyNeighbour) < 1]).toEqual([5, true]);
});

test('an address range whose phones have used up its work can still connect and report', () => {
  const { hub, connect, report } = createTestHub();
  times(1600, (index) => report(cell(index)));
  let phones = 0;
  while (hub.admitRequest(CARRIER, 'handshake') && connect(CARRIER).subscribe(tile(0)).length > 1) phones++;
  expect(phones).toBeGreaterThan(1000);
  expect(hub.admitRequest(CARRIER, 'handshake')).toBe(true);
  expect(report(cell(1), { address: CARRIER }).kind).toBe('reported');
});

test('3,000 phones behind one address get the map at once, and can report', () => {
  const { hub, connect, report } = createTestHub();
  times(90, (index) => report(cell(160 * index)));
  expect(times(3001, () => hub.admitRequest(CARRIER, 'handshake'))).not.toContain(false);
  const phones = times(3000, () => connect(CARRIER));
  const answers = phones.map((phone) => [
    ...phone.join(0, times(2, newDevice)),
    ...phone.subscribe(...times(9, tile)),
  ]);
  expect(
    answers.filter((answer) => areasIn(answer).length !== 90 || answer.at(-1).kind !== 'subscribed'),
  ).toEqual([]);
  expect(report(cell(1), { address: CARRIER }).kind).toBe('reported');
});

test('a crowd that watches the same few region tiles is not the heavy user of tiles', () => {
  const testHub = createTestHub({ watchedTiles: 9 + 64 });
  const crowd = times(100, () => testHub.connect(CARRIER));
  crowd.forEach((phone) => phone.subscribe(...times(9, tile)));
  crowd.shift()?.leave();
  const heavy = times(2, () => testHub.connect(HEAVY));
  heavy.forEach((client, index) => client.subscribe(...times(32, (at) => farTile(32 * index + at))));
  expectOrdinaryUse(testHub);
  expect(crowd.filter(({ isOpen }) => !isOpen)).toEqual([]);
  expectToldAndClosed(heavy);
});

test('a sender that watches each region tile several times, from two addresses, still gives way', () => {
  const testHub = createTestHub({ watchedTiles: 640 });
  const heavy = times(80, (index) => testHub.connect(index < 40 ? HEAVY : '2001:db8::1'));
  heavy.forEach((client, index) => client.subscribe(...times(32, (at) => farTile((32 * index + at) % 640))));
  expectOrdinaryUse(testHub);
  expectToldAndClosed(heavy);
});

test('ordinary users who share their region tiles are not evicted for nothing', () => {
  const { connect } = createTestHub({ watchedTiles: 90 });
  const phones = times(100, (index) => connect(`10.0.0.${index}`));
  phones.forEach((phone, index) => phone.subscribe(...times(9, (at) => farTile((9 * index + at) % 90))));
  expect(kindsOf(connect(HEAVY).subscribe(tile(0)))).toEqual(['serverFull']);
  expect(phones.filter(({ isOpen }) => !isOpen)).toEqual([]);
});

test('the heaviest address range cannot take a seat from a lighter one, and is told so', () => {
  const { connect } = createTestHub({ connections: 3 });
  const seated = [CARRIER, HEAVY, HEAVY].map((address) => connect(address));
  seated.forEach((client) => client.subscribe());
  for (const address of [HEAVY, CARRIER]) {
    const late = connect(address);
    expect([kindsOf(late.subscribe()), late.closedWith]).toEqual([['serverFull'], 1013]);
  }
  expect(seated.map(({ isOpen }) => isOpen)).toEqual([true, true, true]);
});
