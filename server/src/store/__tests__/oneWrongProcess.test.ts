import { catchUpFrom, HOUR_MS, SECOND_MS } from '@cwm/core';
import { LiveClient, until } from '../../__tests__/liveClient';
import { describeWithValkey } from '../../__tests__/withValkey';
import { areasIn, cell, kindsOf, tile, times } from '../../hub/__tests__/testHub';
import { Distance } from '../valkey/distance';
import { healthOf, walkerOn, withValkeyService } from './valkeyService';

/** Whatever a process does during `act`, it does on a machine whose clock is this far ahead. */
async function withClockAhead<Result>(aheadMs: number, act: () => Promise<Result>) {
  const { now } = Date;
  const spies = [
    jest.spyOn(Date, 'now').mockImplementation(() => now() + aheadMs),
    jest.spyOn(performance, 'timeOrigin', 'get').mockReturnValue(now() - performance.now() + aheadMs),
  ];
  const result = await act();
  spies.forEach((spy) => spy.mockRestore());
  return result;
}

describeWithValkey('beside a good process', () => {
  const { log, newValkey, newServer, adminOf, slowWireTo } = withValkeyService();

  test('one whose clock is 70 s behind hides no fight from a phone that catches up', async () => {
    const valkey = await newValkey();
    const good = await newServer(valkey);
    const { now } = await (await LiveClient.connect(good.url)).subscribe(tile(0));
    const { areaId } = await withClockAhead(-70 * SECOND_MS, async () =>
      (await LiveClient.connect((await newServer(valkey)).url)).report(cell(0)),
    );
    const phone = await LiveClient.connect(good.url);
    const since = catchUpFrom({ tileIds: [tile(0)], at: now, expiredBy: now }, [tile(0)], now);
    phone.send({ kind: 'subscribe', regionTileIds: [tile(0)], since });
    await phone.next('subscribed');
    expect(areasIn(phone.received)).toMatchObject([{ id: areaId }]);
    expect(log).toEqual([expect.stringMatching(/^This machine's clock is \d\d s behind Valkey's/)]);
  });

  test('one whose clock is an hour ahead shows a fight, and adds a weather report to it', async () => {
    const valkey = await newValkey();
    const good = await newServer(valkey);
    const reporter = await LiveClient.connect(good.url);
    await reporter.report(cell(0));
    const fight = { id: (await reporter.report(cell(0))).areaId, category: 'fight', level: 3 };
    await withClockAhead(HOUR_MS, async () => {
      const { walker, areas } = await walkerOn(await newServer(valkey));
      expect(areas).toMatchObject([fight]);
      await walker.report(cell(0), 'weather');
    });
    const { areas } = await walkerOn(good);
    expect(areas).toMatchObject([{ ...fight, reportCount: 3 }]);
    expect(areas[0].updatedAt).toBeLessThan(Date.now() + 5 * SECOND_MS);
  });

  test('one whose machine was paused for 70 s stamps its very next report with the right time', async () => {
    const server = await newServer(await newValkey());
    const reporter = await LiveClient.connect(server.url);
    const [uptime, before] = [performance.now.bind(performance), Date.now()];
    jest.spyOn(performance, 'now').mockImplementation(() => uptime() - 70 * SECOND_MS);
    await reporter.report(cell(0));
    expect((await walkerOn(server)).areas[0].updatedAt).toBeGreaterThan(before - 5 * SECOND_MS);
  });

  test('one that comes to be 150 ms from Valkey closes its phones and says why, until it is near again', async () => {
    const valkey = await newValkey();
    const wire = await slowWireTo(valkey, 0);
    const [good, other] = [await newServer(valkey), await newServer(wire)];
    const { walker } = await walkerOn(other);
    wire.delayMs = 150;
    expect([await walker.closed, await healthOf(other), await healthOf(good)]).toEqual([1013, 503, 200]);
    expect(log).toEqual([expect.stringMatching(/^Valkey takes over 100 ms to answer this process/)]);
    wire.delayMs = 0;
    await until(async () => (await healthOf(other)) === 200);
  });

  test('those that start 150 ms from Valkey serve only once no nearer one does', async () => {
    const valkey = await newValkey();
    const good = await newServer(valkey);
    const [wire, admin] = [await slowWireTo(valkey, 150), adminOf(valkey)];
    await until(async () => (await admin.exists('cwm1:near')) === 1);
    const far = await Promise.all(times(2, () => newServer(wire)));
    expect(await Promise.all(far.map(healthOf))).toEqual([503, 503]);
    await good.close();
    await until(() => far.every((server) => server.read().isReady));
    const reporters = await Promise.all(times(40, (at) => LiveClient.connect(far[at % 2]!.url)));
    const answers = await Promise.all(reporters.map((reporter) => reporter.report(cell(0))));
    expect(kindsOf(answers)).toEqual(times(40, () => 'reported'));
  });

  test('one that is alone keeps its phones when Valkey slows down during a mass expiry', async () => {
    const valkey = await newValkey();
    const [wire, admin] = [await slowWireTo(valkey, 0), adminOf(valkey)];
    const server = await newServer(wire);
    await until(async () => (await admin.pttl('cwm1:near')) > 1500);
    wire.delayMs = 105;
    await admin.zadd('cwm1:due:devices', ...times(8000, (at) => [0, `expired-${at}`]).flat());
    await until(async () => (await admin.exists('cwm1:due:devices')) === 0);
    expect([await healthOf(server), log]).toEqual([200, []]);
  });

  test('one that is only busy does not take itself for far', async () => {
    const admin = adminOf(await newValkey());
    await admin.ping();
    const distance = new Distance();
    const measured = distance.measure(admin.ping());
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 500);
    await measured;
    expect(distance.isNear).toBe(true);
  });
});
