import { MINUTE_MS, SECOND_MS, regionTileOf } from '@cwm/core';
import { startSharing } from '../src/store/contacts/commands';
import { happen, openApp, subscribedApp, wait } from '../test/openApp';
import { pairPhones } from '../test/pairPhones';
import { reopenAfter } from '../test/reopen';
import { HOME, setUpWorld } from '../test/world';

const world = setUpWorld();
const STILL_SEEN = /last position/;

async function resetOffline() {
  const [ana, ben] = [await world.phone(), await world.phone()];
  const [benId] = await pairPhones(ana, ben);
  await startSharing(ana.runtime, benId, null);
  const app = await openApp(ana);
  await happen(() => ana.setNetwork('down'));
  await app.tap('Settings');
  await app.tap(/^Reset App/);
  await app.tap('Erase everything');
  await wait(SECOND_MS);
  return { app, ben };
}

test('the question before Reset App says that the subscription goes on', async () => {
  const app = await subscribedApp(world);
  await app.tap('Settings');
  await app.tap(/^Reset App/);
  expect(app.shows(/A subscription goes on until you cancel it/)).toBe(true);
});

test('after a reset while offline, the user is told that the contact still sees them, for as long as that is so', async () => {
  const { app: before, ben } = await resetOffline();
  expect([before.shows('Continue'), before.shows(STILL_SEEN), before.shows(/Ben/)]).toEqual([
    true,
    true,
    false,
  ]);
  const app = await reopenAfter(before, 5 * MINUTE_MS);
  expect([app.shows(STILL_SEEN), ben.state().contacts.pairings.length]).toEqual([true, 1]);
  await happen(() => app.phone.setNetwork('up'), 20 * SECOND_MS);
  expect([app.shows(STILL_SEEN), ben.state().contacts.pairings.length]).toEqual([false, 0]);
});

test('a fix after the reset does not put the region tile back into storage', async () => {
  const { app } = await resetOffline();
  await happen(() => app.phone.setInFront(false));
  // The location task runs on, to get the farewell out.
  expect(app.os.task).not.toBeNull();
  await happen(() => app.phone.moveTo(HOME), 15 * SECOND_MS);
  expect([...app.os.storage.items.values()].join()).not.toContain(regionTileOf(HOME));
});
