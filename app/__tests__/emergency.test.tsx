import { within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { fakePhone } from '../test/fakePhone';
import { freshApp, happen, openApp, subscribedApp } from '../test/openApp';
import { setUpWorld } from '../test/world';

const world = setUpWorld();
const CALL = /^Call emergency number/;

test.each([
  ['A17: a Brazilian phone in New York', 'BR', 'America/New_York', '911, United States'],
  ['an American phone in São Paulo', 'US', 'America/Sao_Paulo', '190, Brazil'],
  ['a phone whose time zone is no country’s', 'AU', 'UTC', '000, Australia'],
  ['a phone that says nothing of where it is', null, null, '112'],
])('%s is offered the local number', async (_, region, timeZone, offer) => {
  const app = await freshApp(world, { region, timeZone });
  await app.tap(`Call emergency number ${offer}`);
  expect(app.os.opened).toEqual([`tel:${offer.split(',')[0]}`]);
});

test('the number follows a journey, and the country is named in the phone’s language', async () => {
  const app = await subscribedApp(world, {}, { languages: ['pt'], region: 'BR', timeZone: 'America/Bahia' });
  expect([app.shows('190'), app.shows('Brasil')]).toEqual([true, true]);
  await happen(() => app.phone.setInFront(false));
  app.os.timeZone = 'America/New_York';
  await happen(() => app.phone.setInFront(true));
  expect([app.shows('911'), app.shows('Estados Unidos')]).toEqual([true, true]);
});

test('every screen, sheet and dialog has the one button, and a tap on it closes nothing', async () => {
  world.reportAt(0, 0);
  const app = await freshApp(world);
  const steps = [
    [/I am 16/, 'checkbox'],
    ['Continue'],
    [/Monthly/],
    [/^You are inside/],
    [/^You are inside/],
    ['Close'],
    ['Close'],
    ['Report'],
    ['Close'],
    ['Contacts'],
    ['Pair'],
    ['Back'],
    ['Back'],
    ['Settings'],
    [/^What leaves/],
    ['Back'],
    [/^Reset App/],
  ] as const;
  for (const [name, role] of steps) {
    await app.tap(name, role);
    expect(app.getAllByRole('button', { name: CALL })).toHaveLength(1);
    await app.tap(CALL);
  }
  expect(app.os.opened).toEqual(steps.map(() => 'tel:911'));
  // A modal covers whatever is outside it.
  expect(within(app.UNSAFE_getByType(Modal)).getByRole('button', { name: CALL })).toBeOnTheScreen();
});

test('the startup error screen has it too', async () => {
  const phone = fakePhone(world.server, { region: 'BR', timeZone: 'Europe/London' });
  phone.os.storage.failReads = true;
  const app = await openApp(phone);
  await app.tap('Call emergency number 999, United Kingdom');
  expect([app.shows('Your saved data could not be read'), app.os.opened]).toEqual([true, ['tel:999']]);
});

test('when the dialler fails, the number stays on screen until it is dismissed', async () => {
  const app = await subscribedApp(world, {}, { region: null });
  app.phone.services.system.dial = () => Promise.reject(new Error('no dialler'));
  await app.tap(CALL);
  await app.tap('Settings');
  await app.tap(/^Reset App/);
  expect(app.shows(/Call 112 from any phone/)).toBe(true);
  await app.tap('OK');
  expect(app.shows(/Call 112 from any phone/)).toBe(false);
});
