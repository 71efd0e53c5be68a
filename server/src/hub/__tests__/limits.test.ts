import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { SILENCE_CHECK_MS, SILENCE_LIMIT_MS } from '../roster';
import { areasIn, cell, createTestHub, hex, kindsOf, newDevice, tile, withFixedClock } from './testHub';

withFixedClock();

describe('a device', () => {
  test('reports once in 5 minutes and three times an hour; a refusal does not count', () => {
    const { report } = createTestHub();
    const deviceHash = hex(1);
    const reportAfter = (ms: number) => {
      jest.advanceTimersByTime(ms);
      return report(cell(0), { deviceHash }).retryInSeconds ?? 'accepted';
    };
    const waits = [0, 0, 299_500, 500, 5 * MINUTE_MS, 5 * MINUTE_MS, 45 * MINUTE_MS];
    expect(waits.map(reportAfter)).toEqual(['accepted', 300, 1, 'accepted', 'accepted', 2700, 'accepted']);
  });

  test('is the same in upper case', () => {
    const { report } = createTestHub();
    report(cell(0), { deviceHash: hex(1) });
    expect(report(cell(1), { deviceHash: hex(1).toUpperCase() }).kind).toBe('rateLimited');
  });
});

describe('a connection', () => {
  test('sends a burst of 200 frames, then 20 a second', () => {
    const client = createTestHub().connect();
    const accepted = (frames: number) =>
      kindsOf(Array.from({ length: frames }, () => client.subscribe()).flat()).lastIndexOf('subscribed') + 1;
    expect(accepted(250)).toBe(200);
    expect(kindsOf(client.subscribe())).toEqual(['tooFast']);
    jest.advanceTimersByTime(SECOND_MS);
    expect(accepted(50)).toBe(20);
    jest.advanceTimersByTime(MINUTE_MS);
    expect(accepted(250)).toBe(200);
  });

  test('is closed when it goes on flooding', () => {
    const client = createTestHub().connect();
    const answers = Array.from({ length: 5000 }, () => client.say('x')).flat();
    expect(answers).toHaveLength(1200);
    expect(client.closedWith).toBe(1008);
  });

  test('has at most 32 region tiles and 64 channels', () => {
    const client = createTestHub().connect();
    const many = (length: number, name: (index: number) => string) => [...Array(length).keys()].map(name);
    expect(kindsOf(client.subscribe(...many(32, tile)))).toEqual(['subscribed']);
    expect(kindsOf(client.subscribe(...many(33, tile)))).toEqual(['badFrame']);
    expect(client.join(0, many(64, hex))).toEqual([]);
    expect(kindsOf(client.join(0, many(65, hex)))).toEqual(['badFrame']);
  });

  test('survives heartbeats that are a minute late, and is dropped once silent', () => {
    const { hub, connect } = createTestHub();
    const client = connect();
    for (let beat = 0; beat < 5; beat++) {
      expect(kindsOf(client.subscribe(tile(0)))).toEqual(['subscribed']);
      jest.advanceTimersByTime(2 * MINUTE_MS + 10 * SECOND_MS);
    }
    client.subscribe(tile(0));
    jest.advanceTimersByTime(SILENCE_LIMIT_MS + SILENCE_CHECK_MS);
    expect(client.closedWith).toBe(1008);
    expect(hub.usage).toMatchObject({ connections: 0, watchedTiles: 0 });
    expect(client.subscribe(tile(0))).toEqual([]);
  });
});

describe('past a cap', () => {
  test('on areas, existing ones still rise, and the refused device keeps its turn', () => {
    const { connect, report } = createTestHub({ areas: 1 });
    const deviceHash = newDevice();
    report(cell(0));
    expect(report(cell(1), { deviceHash }).code).toBe('serverFull');
    expect(report(cell(0), { deviceHash }).kind).toBe('reported');
    expect(areasIn(connect().subscribe(tile(0)))).toMatchObject([{ level: 3 }]);
  });

  test('on devices, known devices go on, and new ones wait for the hour', () => {
    const { report } = createTestHub({ devices: 1 });
    report(cell(0), { deviceHash: hex(1) });
    expect(report(cell(0)).code).toBe('serverFull');
    jest.advanceTimersByTime(5 * MINUTE_MS);
    expect(report(cell(0), { deviceHash: hex(1) }).kind).toBe('reported');
    jest.advanceTimersByTime(HOUR_MS);
    expect(report(cell(0)).kind).toBe('reported');
  });

  test('on watched region tiles, the old subscription stands, and sharing or swapping a tile works', () => {
    const { connect, report } = createTestHub({ watchedTiles: 1 });
    const walker = connect();
    walker.subscribe(tile(1));
    expect(kindsOf(walker.subscribe(tile(0)))).toEqual(['subscribed']);
    expect(kindsOf(connect().subscribe(tile(0)))).toEqual(['subscribed']);
    expect(kindsOf(walker.subscribe(tile(1)))).toEqual(['serverFull']);
    report(cell(0));
    expect(kindsOf(walker.take())).toEqual(['areas']);
  });
});
