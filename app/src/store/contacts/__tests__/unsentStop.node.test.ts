import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { HOME, pass, rest, setUpWorld } from '../../../../test/world';
import { endPairing, stopSharing } from '../commands';
import { selectIsStopUnsent } from '../shareHealth';
import { contactOf, moveTo, pairedPhones, relayed, share } from './helpers';

const world = setUpWorld();
const trayOf = (phone) => [...phone.os.tray.values()].map(({ title }) => title);
const seesMarker = (phone) => Boolean(contactOf(phone)?.theirFix);

async function endInTunnel(end, network, durationMs: number | null = null) {
  const { a, b, idOnA } = await pairedPhones(world);
  await share(a, durationMs);
  a.setNetwork(network);
  end(a.runtime, idOnA);
  await pass(SECOND_MS);
  a.setInFront(false);
  await pass();
  return { a, b };
}

describe.each([
  ['Stop', stopSharing],
  ['End Pairing', endPairing],
])('%s without a network, and then the pocket', (_, end) => {
  test.each(['down', 'silent'])(
    'goes out when the network (%s) returns, and the user is told until then',
    async (network) => {
      const { a, b } = await endInTunnel(end, network);
      await rest(a, 10 * MINUTE_MS);
      expect([seesMarker(b), trayOf(a)]).toEqual([true, ['Your Stop has not gone out yet']]);
      expect(a.os.task.notice.title).toBe('Your Stop has not gone out yet');
      a.os.network = 'up';
      await rest(a, MINUTE_MS);
      expect([seesMarker(b), trayOf(a), a.os.task, a.state().link.status]).toEqual([false, [], null, 'idle']);
      expect([relayed(world, 'fix').length, a.os.notifications.length]).toEqual([1, 1]);
    },
  );

  test('goes out from a process that the system starts anew', async () => {
    const { a, b } = await endInTunnel(end, 'down');
    for (const network of ['down', 'up'] as const) {
      a.kill();
      a.os.network = network;
      await moveTo(a, HOME);
      await pass(10 * SECOND_MS);
    }
    expect([seesMarker(b), trayOf(a), a.os.task, a.os.notifications.length]).toEqual([false, [], null, 1]);
  });
});

test('a Stop that the server refuses counts as unsent, and is sent again', async () => {
  const { a, b, idOnA } = await pairedPhones(world);
  await share(a);
  a.os.refused = ['relay'];
  stopSharing(a.runtime, idOnA);
  await pass(MINUTE_MS);
  expect([seesMarker(b), selectIsStopUnsent(a.state())]).toEqual([true, true]);
  a.os.refused = [];
  await pass(10 * SECOND_MS);
  expect([seesMarker(b), selectIsStopUnsent(a.state())]).toEqual([false, false]);
});

test("the app stops trying, and saying so, when the marker goes by itself at the share's end", async () => {
  const { a, b } = await endInTunnel(stopSharing, 'down', 15 * MINUTE_MS);
  await rest(a, 15 * MINUTE_MS);
  expect([seesMarker(b), trayOf(a), a.os.task]).toEqual([false, [], null]);
});

test('after two hours the location task ends, and the Stop waits for the next opening', async () => {
  const { a, b } = await endInTunnel(stopSharing, 'down');
  jest.setSystemTime(Date.now() + 2 * HOUR_MS);
  await rest(a, MINUTE_MS);
  expect([a.os.task, a.state().link.status, trayOf(a).length]).toEqual([null, 'idle', 1]);
  a.setNetwork('up');
  a.setInFront(true);
  await pass();
  expect([seesMarker(b), trayOf(a)]).toEqual([false, []]);
});

test('an unsent End Pairing names its contact, whose nickname is kept no longer than that', async () => {
  const { a } = await endInTunnel(endPairing, 'down');
  expect(a.os.tray.get('unsent-stop').body).toMatch(/^No position is being sent to Ben\./);
  a.setNetwork('up');
  await pass(SECOND_MS);
  expect(a.os.storage.items.get('persist:user')).not.toContain('\\"Ben\\"');
});
