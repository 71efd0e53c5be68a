import { destination, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { fireEvent } from '@testing-library/react-native';
import * as ReactNative from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { happen, openApp, subscribedApp, wait } from '../test/openApp';
import { pairPhones } from '../test/pairPhones';
import { HOME, setUpWorld } from '../test/world';

const world = setUpWorld();
const EMPTY = 'No contacts yet – pair with someone you trust';

afterEach(() => jest.restoreAllMocks());

async function onPairScreen(tab) {
  const app = await subscribedApp(world);
  await app.tap('Contacts');
  expect(app.shows(EMPTY)).toBe(true);
  await app.tap('Pair');
  await app.tap(tab, 'tab');
  return app;
}

const qrOf = (app) => app.UNSAFE_getByType(QRCode).props;

function scan(app, data) {
  const { onBarcodeScanned } = app.getByTestId('camera').props;
  // A camera reports one code several times.
  return happen(() => [1, 2, 3, 4, 5].forEach(() => onBarcodeScanned({ data })));
}

/** Ana shares with Ben, and stands on her Contacts screen. Ben looks at his map. */
async function anaShares(duration) {
  const phones = [await world.phone(), await world.phone({ contactAlertsOn: true })];
  await pairPhones(...phones);
  const [ana, ben] = [await openApp(phones[0]), await openApp(phones[1])];
  await ana.tap('Contacts');
  await ana.tap('Share with Ben');
  expect(['15 min', '1 h', '4 h', '8 h', 'until I stop'].filter((label) => !ana.shows(label))).toEqual([]);
  await ana.tap(duration);
  expect(ben.map().contacts).toMatchObject([{ initials: 'A', age: 'just now', stale: false }]);
  return { ana, ben };
}

test('acceptance 8: after a scan and two confirmations, both list the pairing with the same 6-digit code', async () => {
  const [ana, ben] = [await onPairScreen('Show QR'), await onPairScreen('Scan QR')];
  expect(ana.shows('Expires in 5:00')).toBe(true);
  await scan(ben, qrOf(ana).value);
  const code = ana.getByTestId('safety-code').props.children;
  expect(code).toMatch(/^\d{3} \d{3}$/);
  expect([ben.shows(code), ben.shows(/If the codes differ, cancel/)]).toEqual([true, true]);

  await ana.tap('The codes match');
  expect(ana.shows('Enter a nickname.')).toBe(true);
  await ana.type('Nickname', '  ベン 🌙 ');
  await ana.tap('The codes match');
  expect(ana.shows('Waiting for them to confirm')).toBe(true);
  await ben.type('Nickname', 'Ana');
  await ben.tap('The codes match');

  for (const [app, name] of [
    [ana, 'ベン 🌙'],
    [ben, 'Ana'],
  ]) {
    await app.tap('Not now');
    expect(app.button(`Share with ${name}`)).toBeEnabled();
    await app.tap(new RegExp(`^${name}`));
    expect(app.shows(code)).toBe(true);
  }
});

test('acceptance 9: a QR shown more than 5 minutes ago gives "Code expired"', async () => {
  const [ana, ben] = [await onPairScreen('Show QR'), await onPairScreen('Scan QR')];
  const { value } = qrOf(ana);
  await wait(5 * MINUTE_MS + SECOND_MS);
  await scan(ben, value);
  expect(ben.shows('Code expired – ask for a new one')).toBe(true);

  await ana.tap('Show a new code');
  await ben.tap('Scan again');
  await scan(ben, qrOf(ana).value);
  expect(ben.shows('Compare the safety code')).toBe(true);
  await ben.tap('Cancel');
  expect([ben.shows(EMPTY), ana.shows('The other phone cancelled the pairing.')]).toEqual([true, true]);
});

test('acceptance 10: after a 15-minute share, the contact sees it stop and the marker goes', async () => {
  const { ana, ben } = await anaShares('15 min');
  expect(ana.shows('You share until 22:15')).toBe(true);
  await wait(15 * MINUTE_MS - SECOND_MS);
  expect(ben.map().contacts).toHaveLength(1);
  await wait(SECOND_MS);
  expect(ben.map().contacts).toEqual([]);
  await ben.tap('Contacts');
  expect([ben.shows('Not sharing with you'), ana.shows('You are not sharing')]).toEqual([true, true]);
});

test('acceptance 11: a contact is notified when the sharer enters an area, and a tap shows them on the map', async () => {
  world.reportAt(0, 1000);
  const { ana, ben } = await anaShares('1 h');
  await happen(() => ana.phone.moveTo(destination(HOME, 0, 1000)));
  expect(ben.os.notifications).toMatchObject([
    { title: 'Ana entered a warning area', body: 'Fight · level 2 · at 22:00' },
  ]);
  await happen(() => ben.phone.tapNotification(ben.os.notifications[0]));
  await wait(SECOND_MS);
  expect(ben.shows('Sharing with you until 23:00')).toBe(true);
  const [{ lat, lng }] = ben.map().contacts;
  expect(ben.map()).toMatchObject({ onScreen: true, focus: { lat, lng } });
});

test('acceptance 12: an ended pairing goes on both phones, and no further fix arrives', async () => {
  const { ana, ben } = await anaShares('until I stop');
  await ana.tap(/^Ben/);
  await ana.tap('End Pairing');
  expect(ana.shows('End the pairing with Ben?')).toBe(true);
  await ana.tap('End Pairing');
  const relayed = world.sent('relay').length;
  await happen(() => ana.phone.moveTo(destination(HOME, 0, 500)), 5 * MINUTE_MS);
  expect(world.sent('relay')).toHaveLength(relayed);
  expect([ana.shows(EMPTY), ben.shows('Contact ended pairing: Ana'), ben.map().contacts]).toEqual([
    true,
    true,
    [],
  ]);
  await ben.tap('Contacts');
  expect(ben.shows(EMPTY)).toBe(true);
});

test('a fix older than 15 minutes is greyed as stale', async () => {
  const { ana, ben } = await anaShares('1 h');
  await happen(() => ana.phone.setNetwork('down'), 16.2 * MINUTE_MS);
  expect(ben.map().contacts).toMatchObject([{ stale: true, age: '16 minutes ago · stale' }]);
  expect(ana.shows('Your position last went out 16 minutes ago. The app is offline.')).toBe(true);
  expect(ana.shows('Offline – no positions or alerts are sent or received')).toBe(true);
});

test('the map says who can see the user, and offers Stop', async () => {
  const { ana, ben } = await anaShares('until I stop');
  await ana.tap('Back');
  expect(ana.shows('Sharing your location with Ben')).toBe(true);
  await ana.tap('Stop');
  expect([ana.shows(/^Sharing your location/), ben.map().contacts]).toEqual([false, []]);
});

test('a rename shows in the list, and a bad one says why and changes nothing', async () => {
  const { ana } = await anaShares('1 h');
  await ana.tap(/^Ben/);
  await ana.type('Nickname', 'Benji');
  fireEvent(ana.getByLabelText('Nickname'), 'blur');
  await ana.type('Nickname', 'x'.repeat(31));
  expect(ana.shows('Use at most 30 characters.')).toBe(true);
  await ana.tap('Back');
  expect(ana.shows('Benji')).toBe(true);
});

test('one contact’s alert, tapped on another’s page, leaves that page for the map', async () => {
  const ana = await world.phone({ contactAlertsOn: true });
  await pairPhones(ana, await world.phone());
  const [pairingId] = await pairPhones(ana, await world.phone(), ['Ana', 'Cleo']);
  const app = await openApp(ana);
  await app.tap('Contacts');
  expect(app.shows(/alerts arrive only while this app is open/)).toBe(true);
  await app.tap(/^Ben/);
  await app.tap('End Pairing');
  await happen(() => ana.tapNotification({ target: { pairingId } }));
  await wait(SECOND_MS);
  expect([/^End the pairing with/, 'Nickname', 'Cleo', 'Not sharing with you'].map(app.shows)).toEqual([
    false,
    false,
    true,
    true,
  ]);
});

test('a pairing that ends while its sheet is on the map gives the Report button back', async () => {
  const { ana, ben } = await anaShares('1 h');
  const [{ id: pairingId }] = ben.map().contacts;
  await happen(() => ben.phone.tapNotification({ target: { pairingId } }), SECOND_MS);
  await wait(SECOND_MS);
  expect(ben.queryByRole('button', { name: 'Report' })).toBeNull();
  await ana.tap(/^Ben/);
  await ana.tap('End Pairing');
  await ana.tap('End Pairing');
  expect(ben.button('Report')).toBeEnabled();
});

test('whoever confirmed a pairing that the other did not is told', async () => {
  const [ana, ben] = [await onPairScreen('Show QR'), await onPairScreen('Scan QR')];
  await scan(ben, qrOf(ana).value);
  await ana.type('Nickname', 'Ben');
  await ana.tap('The codes match');
  await ben.tap('Cancel');
  expect(ana.shows('Not confirmed on the other phone, so pair again: Ben')).toBe(true);
  await ana.tap('OK');
  expect(ana.shows(/^Not confirmed/)).toBe(false);
});

test('in dark mode the QR is black on white, with a quiet margin and a label', async () => {
  jest.spyOn(ReactNative, 'useColorScheme').mockReturnValue('dark');
  const app = await onPairScreen('Show QR');
  expect(app.getByText(/^Expires in/)).toHaveStyle({ color: '#F0E6FF' });
  expect(qrOf(app)).toMatchObject({ color: 'black', backgroundColor: 'white', quietZone: 28 });
  expect(app.getByLabelText('QR code for pairing')).toBeOnTheScreen();
});

test('the camera is asked for after a tap; a refusal is explained, with a settings link', async () => {
  const app = await onPairScreen('Scan QR');
  app.os.access = { ...app.os.access, camera: 'undetermined' };
  app.os.answers.camera = 'denied';
  await wait(5 * SECOND_MS);
  await app.tap('Allow camera');
  await app.tap('Open system settings');
  expect([app.shows(/^Camera access is denied/), app.os.opened]).toEqual([true, ['settings']]);
});
