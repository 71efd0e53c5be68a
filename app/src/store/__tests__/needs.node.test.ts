import { MINUTE_MS, SECOND_MS } from '@cwm/core';
import { pairPhones } from '../../../test/pairPhones';
import { pass, rest, setUpWorld } from '../../../test/world';
import { startSharing } from '../contacts/commands';
import { selectIsDozing } from '../needs';

const world = setUpWorld();

test('a resting phone that is sharing does not doze, so it is back within 15 s of an outage', async () => {
  const [phone, contact] = [await world.phone({ alertsOn: true }), await world.phone()];
  const [pairingId] = await pairPhones(phone, contact);
  contact.kill();
  phone.setInFront(false);
  await rest(phone, 31 * MINUTE_MS);
  expect(selectIsDozing(phone.state())).toBe(true);

  await startSharing(phone.runtime, pairingId, null);
  expect(selectIsDozing(phone.state())).toBe(false);
  phone.setNetwork('down');
  await rest(phone, 5 * MINUTE_MS);
  // The system does not announce it, so only the link's own retry can find the network back.
  phone.os.network = 'up';
  await pass(16 * SECOND_MS);
  expect(phone.state().link.status).toBe('live');
});
