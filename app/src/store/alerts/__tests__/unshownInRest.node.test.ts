import { MINUTE_MS, SECOND_MS } from '@cwm/core';
import { pass, rest, setUpWorld } from '../../../../test/world';

const world = setUpWorld();

test('in a rest, a notification that could not be shown has not sounded, and sounds once it can', async () => {
  const phone = await world.phone({ alertsOn: true });
  phone.setInFront(false);
  await rest(phone, 31 * MINUTE_MS);
  const storedRest = phone.state().alerts.rest;
  expect(storedRest).not.toBeNull();
  const show = jest.spyOn(phone.services.notifications, 'show').mockRejectedValue(new Error('busy'));
  world.reportAt(0, 100);
  void phone.runtime.link.roundTrip();
  await pass(SECOND_MS);
  expect(show).toHaveBeenCalled();
  expect(phone.state().alerts.rest).toEqual(storedRest);

  show.mockRestore();
  await rest(phone, MINUTE_MS);
  expect(phone.os.notifications).toMatchObject([{ id: 'approach', channel: 'level2' }]);
});
