import { destination, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { pairPhones } from '../../../../test/pairPhones';
import { HOME, pass, rest, setUpWorld } from '../../../../test/world';
import { selectIsUpToDate } from '../../areas/selectors';
import { endPairing, startSharing, stopSharing } from '../../contacts/commands';
import { selectContacts } from '../../contacts/selectors';
import { selectAreasOutage, selectContactsOutage } from '../selectors';

const world = setUpWorld();
const outages = (phone) => [selectAreasOutage(phone.state()), selectContactsOutage(phone.state())];
const markerOn = (phone) => selectContacts(phone.state())[0].theirFix;

async function sharing() {
  const [a, b] = [await world.phone(), await world.phone()];
  const [id] = await pairPhones(a, b);
  await startSharing(a.runtime, id, null);
  await pass();
  return { a, b, id };
}

async function reconnect(phone, ...refused) {
  phone.os.refused = refused;
  phone.setNetwork('up');
  await pass();
}

test('a refused join is shown, leaves the map alone, and is made again on the same connection', async () => {
  const { a, b } = await sharing();
  await reconnect(b, 'join');
  const { connection } = b.state().link;
  await a.moveTo(destination(HOME, 0, 500));
  await pass(MINUTE_MS);
  expect([outages(b), selectIsUpToDate(b.state())]).toEqual([[null, 'busy'], true]);
  const before = markerOn(b);

  b.os.refused = [];
  await pass(15 * SECOND_MS);
  expect([outages(b), b.state().link.connection]).toEqual([[null, null], connection]);
  expect(markerOn(b).lat).toBeGreaterThan(before.lat);
});

test('a refused subscribe is shown and made again, and sharing goes on meanwhile', async () => {
  const { a, b } = await sharing();
  await reconnect(a, 'subscribe');
  await rest(a, 2 * MINUTE_MS);
  expect([outages(a), selectIsUpToDate(a.state())]).toEqual([['busy', null], false]);
  expect(Date.now() - markerOn(b).at).toBeLessThanOrEqual(MINUTE_MS);

  const id = world.reportAt(0, 500);
  a.os.refused = [];
  await pass(15 * SECOND_MS);
  expect([outages(a), selectIsUpToDate(a.state()), a.state().areas[0].id]).toEqual([[null, null], true, id]);
});

test('a refused Stop is shown and sent again', async () => {
  const { a, b, id } = await sharing();
  a.os.refused = ['relay'];
  stopSharing(a.runtime, id);
  await pass(MINUTE_MS);
  expect([outages(a), markerOn(b) !== null]).toEqual([[null, 'busy'], true]);
  a.os.refused = [];
  await pass(15 * SECOND_MS);
  expect([outages(a), markerOn(b)]).toEqual([[null, null], null]);
});

test('a message that is under way when the link drops counts as not delivered, at once', async () => {
  const { a } = await sharing();
  a.setNetwork('silent');
  const outcome = jest.fn();
  void a.runtime.link.send(world.sent('relay').at(-1)).then(outcome);
  await pass();
  a.setNetwork('up');
  await pass();
  expect(outcome.mock.calls).toEqual([[false]]);
});

test('requests are numbered anew on each connection, so that two cannot be linked', async () => {
  const phone = await world.phone();
  await rest(phone, 3 * MINUTE_MS);
  await reconnect(phone);
  expect(world.sent('subscribe').at(-1).id).toBe(1);
});

test('"busy" lasts while letters are refused, and ends when none is left to send', async () => {
  const { a, b } = await sharing();
  await pairPhones(a, await world.phone());
  a.os.refused = ['relay'];
  await rest(a, MINUTE_MS);
  for (let second = 0; second < 70; second++) {
    await pass(SECOND_MS);
    expect(outages(a)).toEqual([null, 'busy']);
  }
  endPairing(b.runtime, selectContacts(b.state())[0].pairingId);
  await pass(30 * SECOND_MS);
  expect(outages(a)).toEqual([null, null]);
});
