import type { Valkey } from 'iovalkey';
import { MINUTE_MS } from '@cwm/core';
import { from, LiveClient, newHash, until } from '../../__tests__/liveClient';
import { describeWithValkey } from '../../__tests__/withValkey';
import { loneCell, relayFrame, times } from '../../hub/__tests__/testHub';
import { walkerOn, withValkeyService } from './valkeyService';

const PHONES = times(12, (at) => ({
  address: `203.0.113.${at}`,
  device: newHash(),
  channel: newHash(),
  token: `push-token-${at}`,
}));

async function reportFromEach({ url }: { url: string }) {
  const use = async ({ address, device, channel, token }: (typeof PHONES)[number], at: number) => {
    const phone = await LiveClient.connect(url, from(address));
    await phone.join(0, [channel], token);
    await phone.relay(relayFrame(channel, 'fix', 1));
    expect((await phone.report(loneCell(at), 'fight', device)).kind).toBe('reported');
  };
  await Promise.all(PHONES.map(use));
}

const valuesIn = async (admin: Valkey, table: string) => admin.mget(await admin.keys(`cwm1:${table}:*`));

describeWithValkey('someone who reads all of Valkey', () => {
  const { newValkey, newServer, adminOf } = withValkeyService();

  test('cannot work out the name of an address or a device, even with a copy of this server', async () => {
    const valkey = await newValkey();
    const admin = adminOf(valkey);
    const namesUnder = async (secret: string) => {
      const server = await newServer({ ...valkey, secret });
      await reportFromEach(server);
      await server.close();
      const patterns = ['devices:*', 'networks:*', 'shelf:letters:?*', 'shelf:pushTokens:?*'];
      const names = (await Promise.all(patterns.map((pattern) => admin.keys(`cwm1:${pattern}`)))).flat();
      await until(async () => (await admin.info('clients')).includes('connected_clients:1\r'));
      await admin.del((await admin.keys('*')).filter((key) => key !== 'cwm1:service'));
      return { names, salt: await admin.hget('cwm1:service', 'salt') };
    };
    const [real, guessed] = [await namesUnder(newHash()), await namesUnder(newHash())];
    expect(guessed.salt).toBe(real.salt);
    expect(real.names.length).toBeGreaterThan(3 * PHONES.length);
    // A shelf's name has only 18 bits, so one address's two can match by chance.
    expect(guessed.names.filter((name) => real.names.includes(name)).length).toBeLessThanOrEqual(2);
  });

  test('finds no time of a report in the records of devices and address ranges, and no push token', async () => {
    const valkey = await newValkey();
    const [server, admin] = [await newServer(valkey), adminOf(valkey)];
    await reportFromEach(server);
    const { areas } = await walkerOn(server);
    const clues = areas.flatMap(({ updatedAt }) => [updatedAt, Math.floor(updatedAt / MINUTE_MS)]);
    for (const table of ['devices', 'networks', 'pushTokens']) {
      const values = await valuesIn(admin, table);
      expect(values).toHaveLength(PHONES.length);
      const texts = values.flatMap((value) => [value, Buffer.from(value!, 'base64url').toString('latin1')]);
      expect(texts.join()).not.toMatch(new RegExp([...clues, 'push-token'].join('|')));
    }
  });
});

describeWithValkey('a process with another SERVICE_SECRET', () => {
  const { newValkey, newServer, adminOf } = withValkeyService();

  test('is refused while the others run, and after that has their areas and held messages', async () => {
    const valkey = await newValkey();
    const [old, admin, secret] = [await newServer(valkey), adminOf(valkey), newHash()];
    await reportFromEach(old);
    await expect(newServer({ ...valkey, secret })).rejects.toThrow(
      /^SERVICE_SECRET is not that of the other/,
    );
    await old.close();
    await until(async () => (await admin.exists('cwm1:fingerprint')) === 0);
    const { walker, areas } = await walkerOn(await newServer({ ...valkey, secret }));
    expect(areas).toHaveLength(PHONES.length);
    expect(await walker.join(1, [PHONES[0]!.channel], 'token')).toMatchObject([{ type: 'fix' }]);
    expect(await walker.join(0, [PHONES[1]!.channel], 'token')).toEqual([]);
  });
});
