import { DAY_MS, HOUR_MS, MINUTE_MS } from '@cwm/core';
import { salted, saltedRangeOf } from '../addressRange';
import {
  cell,
  createTestHub,
  hex,
  reachableValues,
  relayFrame,
  START,
  tile,
  withFixedClock,
} from './testHub';

withFixedClock();

const stringsIn = (root: unknown) => reachableValues(root).filter((value) => typeof value === 'string');

test('the hub keeps neither an address nor a device hash as it came, and salts differently each start', () => {
  const keysAfterReport = () => {
    const { hub, connect } = createTestHub();
    const fresh = stringsIn(hub);
    connect('203.0.113.77').say({ kind: 'report', cellId: cell(0), category: 'fight', deviceHash: hex(1) });
    return stringsIn(hub).filter((value) => !fresh.includes(value));
  };
  const [first, second] = [keysAfterReport(), keysAfterReport()];
  expect(first.join()).not.toMatch(new RegExp(`203\\.0\\.113|${hex(1).slice(-16)}`));
  expect(first.filter((value) => second.includes(value)).sort()).toEqual([tile(0), cell(0), 'fight']);
});

test('an hour after the last report and a day after the last fix, nothing of anyone can be reached from the hub, and no timer runs', () => {
  const { hub, connect, report } = createTestHub();
  const fresh = { strings: stringsIn(hub), usage: hub.usage };
  const sharer = connect('192.0.2.2');
  sharer.join(1, [hex(1)]);
  sharer.say(relayFrame(hex(1), 'fix', 1));
  jest.advanceTimersByTime(DAY_MS - 110 * MINUTE_MS);
  const walker = connect('192.0.2.1');
  walker.subscribe(tile(0), tile(1));
  walker.join(0, [hex(1)]);
  for (let index = 0; index < 100; index++) {
    jest.advanceTimersByTime(index % 2 === 0 ? 10 : MINUTE_MS);
    report(cell(index * 37), { address: `198.51.100.${index}` });
  }
  expect(stringsIn(hub)).toContain(cell(99 * 37));

  jest.advanceTimersByTime(HOUR_MS);
  expect({ strings: stringsIn(hub), usage: hub.usage }).toEqual(fresh);
  const times = reachableValues(hub).filter((value) => Number.isFinite(value) && Number(value) > 1e12);
  expect(times).toEqual([START]);
  expect(jest.getTimerCount()).toBe(0);
});

test('salted names stay the same between versions, which share a Valkey during an upgrade', () => {
  expect(salted('salt', 'device')).toBe('mVAIwY9N04Mn-0zU');
  expect(saltedRangeOf('salt', '192.0.2.1')).toEqual([salted('salt', '192.0.2.1')]);
  expect(saltedRangeOf('salt', '2001:db8::1')[0]).toBe(salted('salt', '32.1.13.184.0.0'));
});
