import { readdirSync } from 'node:fs';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@cwm/core';
import { from, LiveClient, newHash, until } from '../../__tests__/liveClient';
import { describeWithValkey, freePort, SERVICE_SECRET } from '../../__tests__/withValkey';
import { DEFAULT_CAPS } from '../../caps';
import { areasIn, cell, kindsOf, loneCell, relayFrame, tile, times } from '../../hub/__tests__/testHub';
import { StartError } from '../../index';
import type { ValkeyStore } from '../valkey/valkeyStore';
import { healthOf, walkerOn, withValkeyService } from './valkeyService';

describeWithValkey('a service on Valkey', () => {
  const { log, cleanUps, newValkey, newServer, newStore, adminOf, slowWireTo } = withValkeyService();

  test.each([
    [['--save', '60', '1'], 'saves to disk. Start it with --save ""'],
    [['--appendonly', 'yes'], 'saves to disk. Start it with --appendonly no'],
    [['--shutdown-on-sigterm', 'save'], 'saves to disk. Start it with --shutdown-on-sigterm default'],
    [['--shutdown-on-sigint', 'save', 'now'], 'saves to disk. Start it with --shutdown-on-sigint default'],
    [['--maxmemory', '16mb'], 'has too little memory. Start it with --maxmemory 256mb or more'],
    [['--maxmemory-policy', 'allkeys-lru'], 'would drop warnings'],
    [['--requirepass', 'secret'], 'refuses this server: NOAUTH'],
    [['--rename-command', 'CONFIG', ''], 'refuses this server: ERR unknown command'],
  ])('started with %j is refused in one line', async (flags, line) => {
    const error = await newServer(await newValkey(flags)).catch((caught) => caught);
    expect(error).toBeInstanceOf(StartError);
    expect(error.message.split('\n')).toEqual([expect.stringContaining(line)]);
  });

  test('takes a password and a database, and keeps apart from a service in another database', async () => {
    const { port } = await newValkey([
      '--requirepass',
      'p@ss',
      '--maxmemory',
      '1gb',
      '--shutdown-on-sigterm',
      'nosave',
    ]);
    const [first, second] = [
      await newServer({ url: `redis://:p%40ss@127.0.0.1:${port}/1` }),
      await newServer({ url: `redis://:p%40ss@127.0.0.1:${port}/2` }),
    ];
    const { walker } = await walkerOn(first);
    await (await LiveClient.connect(second.url)).report(cell(0));
    await walker.subscribe(tile(0));
    expect(areasIn(walker.received)).toEqual([]);
    expect(first.read().caps).toMatchObject({ areas: 4 * DEFAULT_CAPS.areas, pushTokens: 4 * 48 * 2 ** 20 });
    await expect(newServer({ url: `redis://:wrong@127.0.0.1:${port}` })).rejects.toThrow('WRONGPASS');
  });

  test('is given no address, device hash, channel or secret, expires every key and writes no file', async () => {
    const valkey = await newValkey();
    const admin = adminOf(valkey);
    const monitor = await admin.monitor();
    cleanUps.push(() => monitor.disconnect());
    let commands = '';
    monitor.on('monitor', (_, args) => (commands += args.join(' ')));
    const client = await LiveClient.connect((await newServer(valkey)).url, from('203.0.113.77'));
    const [device, channel] = [newHash(), newHash()];
    await client.subscribe(tile(0));
    await client.report(cell(0), 'fight', device);
    await client.join(0, [channel], 'token');
    await client.relay(relayFrame(channel, 'fix', 1));
    await until(() => commands.includes('c2VhbGVk'));
    expect(commands).not.toMatch(new RegExp(`203\\.0\\.113|${device.slice(0, 16)}|${channel.slice(0, 16)}`));
    expect(commands).not.toContain(SERVICE_SECRET);

    const longest = {
      areas: 31 * MINUTE_MS,
      devices: HOUR_MS + MINUTE_MS,
      networks: 32 * MINUTE_MS,
      letters: DAY_MS + MINUTE_MS,
    };
    const keys = await admin.keys('*');
    expect(keys.filter((key) => key.split(':')[1]! in longest)).toHaveLength(4);
    for (const key of keys) {
      const lifetimeMs = await admin.pttl(key);
      expect(lifetimeMs).toBeGreaterThan(0);
      expect(lifetimeMs).toBeLessThanOrEqual(
        Object.entries(longest).find(([table]) => key.includes(table))?.[1] ?? 8 * DAY_MS,
      );
    }
    expect(readdirSync(valkey.folder)).toEqual([]);
  });

  test('sends a change only to the processes that need it', async () => {
    const valkey = await newValkey();
    const [watching, other] = [await newServer(valkey), await newServer(valkey)];
    const { walker } = await walkerOn(watching);
    await (await LiveClient.connect(other.url)).subscribe(tile(1));
    const admin = adminOf(valkey);
    const listeners = async () => (await admin.pubsub('NUMSUB', `cwm1:0:${tile(0)}`))[1];
    expect(await listeners()).toBe(1);
    walker.socket.close();
    await until(async () => (await listeners()) === 0);
  });

  test('that hangs gets no all-clear or thank-you out of a process, which recovers with all it knew', async () => {
    const valkey = await newValkey();
    const server = await newServer(valkey);
    const { walker, knownSince } = await walkerOn(server);
    const reporter = await LiveClient.connect(server.url);
    const { areaId } = await reporter.report(cell(0));
    await walker.next('areas');

    valkey.child.kill('SIGSTOP');
    const answers = await Promise.all([walker.subscribe(tile(0)), reporter.report(cell(1))]);
    expect(kindsOf(answers)).toEqual(['unavailable', 'unavailable']);
    expect([await walker.closed, await healthOf(server)]).toEqual([1013, 503]);
    await expect(LiveClient.connect(server.url)).rejects.toThrow('503');

    valkey.child.kill('SIGCONT');
    await until(async () => (await healthOf(server)) === 200);
    expect(await walkerOn(server)).toMatchObject({ knownSince, areas: [{ id: areaId }] });
    expect(log).toEqual([
      expect.stringMatching(/^Valkey is away/),
      expect.stringMatching(/^Valkey is ready/),
    ]);
  });

  test.each(['restarted', 'emptied'])(
    'that is %s closes every subscriber, and "since when" starts anew',
    async (fault) => {
      const valkey = await newValkey();
      const servers = [await newServer(valkey), await newServer(valkey)];
      const reporter = await LiveClient.connect(servers[0]!.url);
      for (let index = 10; index < 20; index++) await reporter.report(cell(index));
      const before = await Promise.all(servers.map(walkerOn));
      const faultAt = Date.now();
      await (fault === 'emptied' ? adminOf(valkey).flushall() : valkey.stop());
      expect(await Promise.all(before.map(({ walker }) => walker.closed))).toEqual([1013, 1013]);
      if (fault === 'restarted') await newValkey([], valkey.port);

      await until(() => servers.every((server) => server.read().isReady));
      const [first, second] = await Promise.all(servers.map(walkerOn));
      expect(first!.knownSince).toBeGreaterThanOrEqual(faultAt);
      expect(second).toMatchObject({ knownSince: first!.knownSince, areas: [] });
      await first!.walker.report(cell(1));
      expect(await second!.walker.next()).toMatchObject({ areas: [{ cellId: cell(1) }] });
    },
  );

  test('that restarts from an old file does not vouch for the time since that file', async () => {
    const valkey = await newValkey();
    const server = await newServer(valkey);
    await adminOf(valkey).save();
    const restored = await newValkey(['--dir', valkey.folder]);
    const { knownSince } = await walkerOn(server);
    expect((await walkerOn(await newServer(restored))).knownSince).toBeGreaterThan(knownSince);
  });

  test('that no process could reach for minutes keeps its areas, but does not vouch for that time', async () => {
    const valkey = await newValkey();
    const old = await newServer(valkey);
    const { walker, knownSince } = await walkerOn(old);
    await walker.report(cell(0));
    await old.close();
    const admin = adminOf(valkey);
    await until(async () => (await admin.info('clients')).includes('connected_clients:1\r'));
    await admin.hincrby('cwm1:service', 'pulsedAt', -2 * MINUTE_MS);
    const after = await walkerOn(await newServer(valkey));
    expect(after.knownSince).toBeGreaterThan(knownSince);
    expect(after.areas).toHaveLength(1);
  });

  test('gives a distant process its turn at a record that a near one never leaves alone', async () => {
    const valkey = await newValkey();
    const far = await newStore(await slowWireTo(valkey, 40));
    const near = await newStore(valkey);
    const count = (store: ValkeyStore) =>
      new Promise<number>((done) =>
        store.transact({
          reads: [{ table: 'devices', key: 'k' }],
          decide(read, now) {
            const result = (read('devices', 'k')?.[0] ?? 0) + 1;
            const record = { key: 'k', value: [result], expiresAt: now + HOUR_MS, weight: 1, shelf: [] };
            return { result, puts: [{ table: 'devices', ...record }] };
          },
          done,
        }),
      );
    let [nearCounts, isDone] = [0, false];
    const hammering = (async () => {
      for (; !isDone && nearCounts < 10_000; nearCounts++) await count(near);
    })();
    await Promise.all(times(200, () => count(far)));
    isDone = true;
    await hammering;
    expect(nearCounts).toBeLessThan(10_000);
    expect(await count(far)).toBe(201 + nearCounts);
  });

  test('that starts late is waited for, and one that begins to save or replicate is given up', async () => {
    const port = await freePort();
    const server = await newServer({ url: `redis://127.0.0.1:${port}` });
    expect([await healthOf(server), log]).toEqual([503, [expect.stringContaining('ECONNREFUSED')]]);
    const admin = adminOf(await newValkey([], port));
    await until(() => server.read().isReady);
    await admin.config('SET', 'save', '3600 1');
    await until(() => !server.read().isReady);
    expect(log.at(-1)).toContain('saves to disk');
    await admin.config('SET', 'save', '');
    await until(() => server.read().isReady);
    await newValkey(['--replicaof', '127.0.0.1', String(port)]);
    await until(() => !server.read().isReady);
    expect(log.at(-1)).toContain('replicates');
  });

  test('keeps areas, limits and held messages while every process is replaced', async () => {
    const valkey = await newValkey();
    const old = await newServer(valkey);
    const [device, channel] = [newHash(), newHash()];
    const ana = await LiveClient.connect(old.url, from('192.0.2.1'));
    for (let index = 0; index < 30; index++)
      await ana.report(loneCell(index), 'fight', index ? newHash() : device);
    await ana.join(0, [channel]);
    await ana.relay(relayFrame(channel, 'pairConfirm', 1));
    const { knownSince, areas } = await walkerOn(old);
    await old.close();

    const fresh = await newServer(valkey);
    expect(await walkerOn(fresh)).toMatchObject({ knownSince, areas });
    const ben = await LiveClient.connect(fresh.url, from('192.0.2.1'));
    expect(await ben.report(cell(0), 'fight', device)).toMatchObject({ scope: 'device' });
    expect(await ben.report(loneCell(30))).toMatchObject({ scope: 'network' });
    expect(await ben.join(1, [channel])).toEqual([relayFrame(channel, 'pairConfirm', 1)]);
  });

  test('has a stopping process send its clients away one by one, and serve the rest meanwhile', async () => {
    const server = await newServer(await newValkey());
    const clients = await Promise.all(times(300, () => LiveClient.connect(server.url)));
    for (const client of clients) await client.subscribe();
    const closed = server.close();
    expect(server.read()).toMatchObject({ isReady: false, usage: { connections: 299 } });
    expect(await clients.at(-1)!.report(cell(0))).toMatchObject({ kind: 'reported' });
    await closed;
    expect(new Set(await Promise.all(clients.map((client) => client.closed)))).toEqual(new Set([1001]));
  });

  test('has a stopping process answer the reports that it has taken', async () => {
    const server = await newServer(await newValkey());
    const client = await LiveClient.connect(server.url);
    times(4, (at) =>
      client.send({ kind: 'report', cellId: cell(at), category: 'fight', deviceHash: newHash() }),
    );
    await client.next();
    await server.close();
    expect([await client.closed, kindsOf(client.received)]).toEqual([1001, times(4, () => 'reported')]);
  });
});
