import { createLocalPushGateway } from '../pushGateway';

test('a wake-up reaches only its own token, without content, until unsubscribed', () => {
  const gateway = createLocalPushGateway();
  const [mine, theirs] = [gateway.register(), gateway.register()];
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
