import dns from 'node:dns';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createServer } from 'node:tls';
import fc from 'fast-check';
import { readSettings } from '../settings';
import { withValkeyService } from '../store/__tests__/valkeyService';
import { describeWithValkey, SERVICE_SECRET } from './withValkey';

const settingsOf = (VALKEY_URL: string) => readSettings({ VALKEY_URL, SERVICE_SECRET }).valkey!;

test.each([
  ['redis://:secret@10.0.0.1:6379/2', 'redis://:secret@10.0.0.1:6379/2'],
  [' ValkeyS://localhost ', 'rediss://localhost'],
  ['redis://map:a:b@[::1]:6379', 'redis://map:a%3Ab@[::1]:6379'],
])('VALKEY_URL=%j means %s', (typed, url) => {
  expect(settingsOf(typed)).toEqual({ url, secret: SERVICE_SECRET });
});

test('any password can be written percent-encoded, and one without a % also as it is', () => {
  const passwordIn = (typed: string) =>
    decodeURIComponent(new URL(settingsOf(`redis://:${typed}@localhost:6379/1`).url).password);
  fc.assert(
    fc.property(fc.string(), (password) => {
      expect(passwordIn(encodeURIComponent(password))).toBe(password);
      expect(passwordIn(password.replaceAll('%', 'é'))).toBe(password.replaceAll('%', 'é'));
    }),
  );
});

test.each([
  ['missing', '', /^With VALKEY_URL, SERVICE_SECRET must be 32 or more/],
  ['short', 'hunter2', /^(?!.*hunter2)With VALKEY_URL, SERVICE_SECRET must be 32 or more/],
  ["Valkey's password", SERVICE_SECRET, /^SERVICE_SECRET must not be Valkey's password/],
])('a SERVICE_SECRET that is %s is refused', (_, secret, line) => {
  const VALKEY_URL = `redis://:${SERVICE_SECRET}@localhost`;
  expect(() => readSettings({ VALKEY_URL, SERVICE_SECRET: secret })).toThrow(line);
});

describeWithValkey('VALKEY_URL', () => {
  const { log, cleanUps, newValkey, newServer } = withValkeyService();

  test.each(['100%sure', '50%', 'a/b+c==', 'p@ss#1?', 'pä%ff'])(
    'takes the password %s as it is',
    async (password) => {
      const { port } = await newValkey(['--requirepass', password]);
      const server = await newServer(settingsOf(`redis://:${password}@127.0.0.1:${port}/1`));
      expect(server.read().isReady).toBe(true);
    },
  );

  test.each([
    ['reads as percent-encoded', [], /WRONGPASS.*write that as %25\.$/],
    ['goes to a Valkey without AUTH', ['--rename-command', 'AUTH', ''], /unknown command 'auth'\.$|NOAUTH/],
  ])('with a password that %s names the cause and not the password', async (_, flags, line) => {
    const { port } = await newValkey(['--requirepass', 'hunter%41', ...flags]);
    const error = await newServer(settingsOf(`redis://:hunter%41@127.0.0.1:${port}`)).catch(
      (caught) => caught,
    );
    expect(error.message).toMatch(line);
    expect([error.message, ...log].join()).not.toContain('hunter');
  });

  test('reaches a name that has only an IPv6 address', async () => {
    const { port } = await newValkey();
    // IPv6's way of writing 127.0.0.1, which works also where the loopback interface has no ::1.
    const address = '::ffff:127.0.0.1';
    jest.spyOn(dns, 'lookup').mockImplementation(((name: string, options: any, answer: any) => {
      const found = name === 'valkey.test' ? { address, family: 6 } : { address: name, family: 4 };
      if (options.family === 4 && found.family === 6) answer(new Error('ENOTFOUND'));
      else if (options.all) answer(null, [found]);
      else (answer ?? options)(null, found.address, found.family);
    }) as any);
    const server = await newServer(settingsOf(`redis://valkey.test:${port}`));
    expect([server.read().isReady, log]).toEqual([true, []]);
  });

  test.each([
    ['localhost', ['localhost']],
    ['127.0.0.1', []],
  ])('with rediss://%s asks for the certificate of %j', async (host, names) => {
    const asked = new Set<string>();
    const gateway = createServer({
      SNICallback(name, answer) {
        asked.add(name);
        answer(new Error('It has no certificate.'));
      },
    }).listen(0, '127.0.0.1');
    await once(gateway, 'listening');
    cleanUps.push(() => gateway.close());
    await newServer(settingsOf(`rediss://${host}:${(gateway.address() as AddressInfo).port}`));
    expect([...asked]).toEqual(names);
  });
});
