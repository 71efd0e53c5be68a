import { createLocalPushGateway } from '../pushGateway';

test('a wake-up reaches only its own token, without content, until unsubscribed', async () => {
  const gateway = createLocalPushGateway();
  const [mine, theirs] = [await gateway.register(), await gateway.register()];
  const [onMine, onTheirs] = [jest.fn(), jest.fn()];
  const unsubscribe = gateway.onWake(mine, onMine);
  gateway.onWake(theirs, onTheirs);

  gateway.wake(mine);
  gateway.wake('unknown');
  unsubscribe();
  gateway.wake(mine);

  expect(onMine.mock.calls).toEqual([[]]);
  expect(onTheirs).not.toHaveBeenCalled();
});

test('each phone has a token of its own, which lasts across its restarts', async () => {
  const [first, second] = await Promise.all([1, 2].map(() => createLocalPushGateway().register(null)));
  expect(first).not.toBe(second);
  expect(await createLocalPushGateway().register(first)).toBe(first);
});

test('a token that was given up wakes nobody', async () => {
  const gateway = createLocalPushGateway();
  const [token, onWake] = [await gateway.register(), jest.fn()];
  gateway.onWake(token, onWake);
  await gateway.unregister(token);
  gateway.wake(token);
  expect(onWake).not.toHaveBeenCalled();
});
