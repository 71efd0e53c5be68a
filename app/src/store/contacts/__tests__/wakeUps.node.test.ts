import { createLocalPushGateway, DAY_MS, MINUTE_MS } from '@cwm/core';
import { pass, setUpWorld } from '../../../../test/world';
import { resetApp } from '../../resetApp';
import { settingsEvents } from '../../account/settingsSlice';
import { contactOf, pairedPhones, restart, share } from './helpers';

const world = setUpWorld();
const tokenOf = (phone) => phone.state().settings.pushToken;
const gatewayWith = (register) => ({
  ...createLocalPushGateway(),
  register,
  unregister: jest.fn(async () => {}),
});

test('two phones have two tokens, and each keeps its own', async () => {
  const { a, b } = await pairedPhones(world);
  const token = tokenOf(a);
  await restart(a);
  expect(tokenOf(a)).toBe(token);
  expect(tokenOf(b)).not.toBe(token);
});

test('the stored "local-1" that every phone had is replaced before it is sent', async () => {
  const { a } = await pairedPhones(world);
  a.runtime.dispatch(settingsEvents.pushTokenIssued('local-1'));
  await pass();
  const earlier = world.sent('join').length;
  await restart(a);
  expect(tokenOf(a)).toMatch(/^local-\w{32}$/);
  expect(world.sent('join').slice(earlier)).toMatchObject([{ pushToken: tokenOf(a) }]);
});

test('a gateway that is away holds nothing up, and is asked again', async () => {
  const register = jest.fn().mockRejectedValueOnce(new Error('away')).mockResolvedValue('first');
  const { a, b } = await pairedPhones(world, { push: gatewayWith(register) });
  await share(b);
  expect([tokenOf(a), contactOf(a).theirFix]).toEqual([null, expect.anything()]);
  await pass(MINUTE_MS);
  expect(world.sent('join').at(-1).pushToken).toBe('first');
});

test('a token that the gateway has replaced reaches the server at the next start, or within a day', async () => {
  const register = jest.fn().mockResolvedValue('first');
  const { a, b } = await pairedPhones(world, { push: gatewayWith(register) });
  b.kill();
  register.mockResolvedValue('second');
  await restart(a);
  expect(world.sent('join').at(-1).pushToken).toBe('second');
  register.mockResolvedValue('third');
  jest.setSystemTime(Date.now() + DAY_MS);
  await pass(MINUTE_MS);
  expect([world.sent('join').at(-1).pushToken, register.mock.calls.length]).toEqual(['third', 3]);
});

test('Reset App gives the token up, and keeps none that arrives late', async () => {
  const register = jest.fn().mockResolvedValue('first');
  const push = gatewayWith(register);
  const { a } = await pairedPhones(world, { push });
  register.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 5000, 'late')));
  await restart(a);
  await resetApp(a.runtime);
  await pass(MINUTE_MS);
  expect([tokenOf(a), push.unregister.mock.calls]).toEqual([null, [['first']]]);
});
