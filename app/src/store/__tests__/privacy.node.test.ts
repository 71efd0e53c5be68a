import {
  ALERT_REPEAT_MS,
  blockAround,
  cellBounds,
  cellOf,
  destination,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  regionTileBounds,
  regionTileOf,
} from '@cwm/core';
import { anywhere, fraction, pointIn } from '../../../../core/src/geo/__tests__/arbitraries';
import { findPlaces, readRecord } from '../../../test/findPlaces';
import { HOME, pass, setUpWorld } from '../../../test/world';
import { resetApp } from '../resetApp';
import { settingsEvents } from '../account/settingsSlice';
import { sendReport } from '../reports/commands';
import fc from 'fast-check';

const world = setUpWorld();
const spot = fc.tuple(fraction, fraction);

/** The frames that a new user's phone sends from this position. */
async function framesFrom(position, act = async (_phone) => undefined) {
  const before = world.server.frames.length;
  const phone = await world.phone({ alertsOn: true }, { position });
  await act(phone);
  phone.kill();
  return world.server.frames.slice(before).flatMap(({ from, text }) => (from === 'app' ? text : []));
}

test('two people anywhere in one cell send the same report, apart from the hash', () =>
  fc.assert(
    fc.asyncProperty(anywhere, spot, spot, async (place, ...spots) => {
      const reports = [];
      for (const [x, y] of spots) {
        const frames = await framesFrom(pointIn(cellBounds(cellOf(place)), x, y), (phone) =>
          sendReport(phone.runtime, 'police'),
        );
        reports.push(frames.at(-1).replace(/[0-9a-f]{64}/, 'HASH'));
      }
      expect(reports).toEqual(
        Array(2).fill(
          `{"kind":"report","cellId":"${cellOf(place)}","category":"police","deviceHash":"HASH"}`,
        ),
      );
    }),
    { numRuns: 50 },
  ));

test('two people who open the app anywhere in one tile send the same subscription', () =>
  fc.assert(
    fc.asyncProperty(anywhere, spot, spot, async (place, first, second) => {
      const from = ([x, y]) => framesFrom(pointIn(regionTileBounds(regionTileOf(place)), x, y));
      const frames = await from(first);
      expect(await from(second)).toEqual(frames);
      expect(JSON.parse(frames.at(-1)).regionTileIds).toEqual(blockAround(regionTileOf(place)));
    }),
    { numRuns: 50 },
  ));

test('a position slipped into a message does not leave the phone', async () => {
  const { services, state } = await world.phone();
  const message = { kind: 'report', cellId: cellOf(HOME), category: 'fight', deviceHash: 'a'.repeat(64) };
  await services.network.report({ ...message, ...HOME, position: state().position.held[0] });
  expect(world.sent('report')).toEqual([message]);
});

describe('an hour of walking with alerts on', () => {
  /** Gives every trace finer than a region tile in the frames sent and in every write to storage. */
  async function walk(atEachStep = (_phone) => undefined) {
    const phone = await world.phone({ alertsOn: true });
    let reportedCell;
    for (let elapsed = 0; elapsed < HOUR_MS; elapsed += 30 * SECOND_MS) {
      const metres = 1.4 * (elapsed / SECOND_MS);
      if (elapsed % (10 * MINUTE_MS) === 0) world.reportAt(45, metres + 800);
      phone.setInFront(elapsed < 20 * MINUTE_MS);
      await phone.moveTo(destination(HOME, 45, metres));
      if (elapsed === 15 * MINUTE_MS) {
        await sendReport(phone.runtime, 'weather');
        reportedCell = cellOf(phone.os.position);
      }
      atEachStep(phone);
      await pass(30 * SECOND_MS);
    }

    const { frames } = world.server;
    const publicAreas = frames.flatMap(
      ({ from, text }) => (from === 'server' && JSON.parse(text).areas) || [],
    );
    const writes = [...phone.os.storage.writes, ...phone.os.secureStorage.writes].map((write) => ({
      ...write,
      record: readRecord(write.value),
    }));
    const logRows = writes.flatMap(({ record, at }) =>
      Object.values(record.alerts?.log ?? {}).map((alertedAt) => ({ ageMs: at - alertedAt })),
    );
    const sent = frames.flatMap(({ from, text }) => (from === 'app' ? JSON.parse(text) : []));
    return {
      phone,
      reportedCell,
      logRows,
      writes,
      traces: findPlaces([sent, writes.map(({ record }) => record)], publicAreas),
    };
  }

  test('leaves nothing finer than a region tile, but the one report and recent AlertLog rows', async () => {
    const { phone, reportedCell, logRows, writes, traces } = await walk();
    expect(phone.os.notifications.length).toBeGreaterThanOrEqual(4);
    expect(writes.length).toBeGreaterThan(60);
    expect(traces).toEqual([reportedCell]);
    expect(logRows.length).toBeGreaterThan(0);
    expect(logRows.filter(({ ageMs }) => ageMs >= ALERT_REPEAT_MS)).toEqual([]);

    await pass(HOUR_MS);
    expect(readRecord(phone.os.storage.items.get('persist:areas')).cache.areas).toEqual([]);
    expect(phone.os.secureStorage.items.size).toBe(0);
    expect(readRecord(phone.os.storage.items.get('persist:user')).alerts.log).toEqual({});
  });

  test.each([
    [
      'a stored position',
      (phone) => phone.runtime.dispatch(settingsEvents.pushTokenIssued({ ...phone.os.position })),
    ],
    [
      'a stored cell',
      (phone) => phone.runtime.dispatch(settingsEvents.pushTokenIssued(cellOf(phone.os.position))),
    ],
    [
      'a position in a frame',
      (phone) =>
        phone.services.network.report({
          kind: 'report',
          cellId: cellOf(phone.os.position),
          category: 'fight',
          deviceHash: 'a'.repeat(64),
        }),
    ],
  ])('the check finds a planted leak: %s', async (_, plant) => {
    expect((await walk(plant)).traces.length).toBeGreaterThan(1);
  });
});

test.each([false, true])(
  'a reporter’s ordinary storage holds nothing that a bystander’s does not (alerts on: %s)',
  async (alertsOn) => {
    const [reporter, bystander] = [await world.phone({ alertsOn }), await world.phone({ alertsOn })];
    await pass(MINUTE_MS + 1234);
    await sendReport(reporter.runtime, 'fight');
    const [{ id, cellId, updatedAt }] = (await pass(5 * SECOND_MS), reporter.state().areas);
    const stored = async ({ runtime, os }) => {
      await runtime.save();
      return Object.fromEntries([...os.storage.items].map(([key, text]) => [key, readRecord(text)]));
    };
    const leaves = (value, path = '') =>
      Object(value) === value
        ? Object.entries(value).flatMap(([key, inner]) => leaves(inner, `${path}/${key}`))
        : `${path}=${value}`;
    expect(leaves(await stored(bystander))).toEqual(expect.arrayContaining(leaves(await stored(reporter))));

    await resetApp(reporter.runtime);
    await pass();
    const left = JSON.stringify([await stored(reporter), [...reporter.os.secureStorage.items]]);
    expect([id, cellId, String(updatedAt).slice(0, -4)].filter((trace) => left.includes(trace))).toEqual([]);
  },
);
