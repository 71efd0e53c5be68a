import { MINUTE_MS, SECOND_MS } from '@cwm/core';
import { pass, setUpWorld } from '../../../../test/world';
import { selectLocationProblem } from '../selectors';

const world = setUpWorld();

test.each([
  ['within 5 s in front', true, () => pass(5 * SECOND_MS)],
  ['within a minute in a pocket', false, () => pass(MINUTE_MS)],
  ['at once on coming to the front', false, (phone) => (phone.setInFront(true), pass())],
])('a permission that was taken away is noticed %s', async (_, inFront, then) => {
  const phone = await world.phone({ alertsOn: true });
  phone.setInFront(inFront);
  await pass();
  phone.os.access = { ...phone.os.access, foreground: 'denied' };
  await then(phone);
  expect(selectLocationProblem(phone.state())).toBe('denied');
});

test('when the phone gives no answer about location, the last one stands', async () => {
  const phone = await world.phone();
  const { access } = phone.state().device;
  phone.services.location.getAccess = () => Promise.reject(new Error('busy'));
  await pass(MINUTE_MS);
  expect(phone.state().device.access).toBe(access);
});
