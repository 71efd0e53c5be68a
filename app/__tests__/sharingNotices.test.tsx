import { MINUTE_MS, SECOND_MS } from '@cwm/core';
import { storeAnswered } from '../src/store/account/entitlementSlice';
import { happen, openApp, wait } from '../test/openApp';
import { pairPhones } from '../test/pairPhones';
import { setUpWorld } from '../test/world';

const world = setUpWorld();
const SHARING = /Sharing your location with Ben/;
const NOT_GOING_OUT = /Your location is not going out to Ben/;
const STOP_UNSENT = /^Not told yet that you stopped: Ben\./;

/** Ana is paired with Ben, and stands on her Contacts screen. */
async function onContacts() {
  const [phone, ben] = [await world.phone({ alertsOffered: true }), await world.phone()];
  await pairPhones(phone, ben);
  const ana = await openApp(phone);
  await ana.tap('Contacts');
  return { ana, ben };
}

async function share(app, duration = '1 h') {
  await app.tap(/^Share with/);
  await app.tap(duration);
  await wait(SECOND_MS);
}

const setAccess = (phone, change) => (phone.os.access = { ...phone.os.access, ...change });

test.each([
  [
    'location is denied',
    (phone) => setAccess(phone, { foreground: 'denied' }),
    5 * SECOND_MS,
    /no access to your precise/,
  ],
  [
    'location is approximate',
    (phone) => setAccess(phone, { precise: false }),
    5 * SECOND_MS,
    /no access to your precise/,
  ],
  ['fixes are too imprecise', (phone) => (phone.os.accuracyM = 900), 2.2 * MINUTE_MS, /no precise position/],
  ['the phone is offline', (phone) => phone.setNetwork('down'), 0, /The app is offline/],
  [
    'the server refuses the fixes',
    (phone) => (phone.os.refused = ['relay']),
    MINUTE_MS,
    /The server is busy/,
  ],
  [
    'storage is full',
    (phone) => (phone.os.storage.failWrites = true),
    MINUTE_MS,
    /storage cannot be written/,
  ],
])(
  'when %s, the Map and the Paywall say that nothing goes out, and why',
  async (_, breakIt, afterMs, why) => {
    const { ana } = await onContacts();
    await share(ana);
    await ana.tap('Back');
    const shown = () => [SHARING, NOT_GOING_OUT, why].map(ana.shows);
    expect(shown()).toEqual([true, false, false]);
    await happen(() => breakIt(ana.phone), afterMs);
    expect(shown()).toEqual([false, true, true]);
    // The Paywall asks the store again.
    ana.os.storage.items.delete('test-purchase');
    await happen(() => ana.phone.runtime.dispatch(storeAnswered({ entitlement: null, now: Date.now() })));
    expect([ana.queryByTestId('map'), ...shown()]).toEqual([null, false, true, true]);
  },
);

test('with a key that cannot be read, the missing fixes alone give it away', async () => {
  const { ana } = await onContacts();
  await share(ana);
  ana.unmount();
  ana.phone.kill();
  ana.os.secureStorage.failReads = true;
  const reopened = await openApp(ana.phone);
  await wait(2.2 * MINUTE_MS);
  expect([SHARING, NOT_GOING_OUT].map(reopened.shows)).toEqual([false, true]);
  ana.os.secureStorage.failReads = false;
  await wait(5 * SECOND_MS);
  expect([SHARING, NOT_GOING_OUT].map(reopened.shows)).toEqual([true, false]);
});

test('a Stop made offline is shown as unsent on Contacts and the Map, until it has gone', async () => {
  const { ana } = await onContacts();
  await share(ana);
  await happen(() => ana.phone.setNetwork('down'));
  await ana.tap('Stop sharing with Ben');
  expect(ana.shows(STOP_UNSENT)).toBe(true);
  await ana.tap('Back');
  expect(ana.shows(STOP_UNSENT)).toBe(true);
  await happen(() => ana.phone.setNetwork('up'));
  await happen(() => ana.phone.setNetwork('down'));
  expect(ana.shows(STOP_UNSENT)).toBe(false);
});

test('while the server refuses the channels, Contacts says so and claims nothing about the contact', async () => {
  const { ana } = await onContacts();
  const shown = () =>
    ['Not sharing with you', 'Cannot tell if they are sharing', /^Server busy/].map(ana.shows);
  ana.os.refused = ['join'];
  await happen(() => ana.phone.setNetwork('up'));
  expect(shown()).toEqual([false, true, true]);
  await happen(() => (ana.os.refused = []), 15 * SECOND_MS);
  expect(shown()).toEqual([true, false, false]);
  await happen(() => ana.phone.setNetwork('down'));
  expect(shown()).toEqual([false, true, false]);
});

test('a QR code on the screen says when the phone goes offline', async () => {
  const { ana } = await onContacts();
  await ana.tap('Pair');
  await happen(() => ana.phone.setNetwork('down'));
  expect(ana.shows(/^Offline – pairing cannot go on/)).toBe(true);
  await happen(() => ana.phone.setNetwork('up'));
  expect([ana.shows(/^Offline/), ana.shows(/^Expires in/)]).toEqual([false, true]);
});

test('the Share Sheet says that area entries go out too', async () => {
  const { ana } = await onContacts();
  await ana.tap('Share with Ben');
  expect(ana.shows(/also told when you enter a warning area/)).toBe(true);
});

describe('sharing asks for notifications', () => {
  test.each(['granted', 'denied'])('after explaining them, and runs when they are %s', async (answer) => {
    const { ana, ben } = await onContacts();
    // Android 13 says "denied" before it has ever asked.
    await happen(() => setAccess(ana.phone, { notifications: 'denied' }), 5 * SECOND_MS);
    ana.os.answers.notifications = answer;
    await share(ana);
    expect([ana.shows(/Your share runs either way/), ana.os.prompts]).toEqual([true, []]);
    await ana.tap('Continue');
    expect(ana.os.prompts).toEqual(['notifications']);
    expect(ana.shows(/^Your share runs without them/)).toBe(answer === 'denied');
    expect(ben.state().contacts.pairings[0].theirFix).not.toBeNull();
  });

  test('only when it does not have them', async () => {
    const { ana } = await onContacts();
    await share(ana);
    expect(ana.shows('Allow notifications')).toBe(false);
  });
});

test.each([
  ['backspaced to nothing', ['Be', 'B', '']],
  ['typed on past 30 characters', [29, 30, 31, 32].map((length) => 'Ben'.padEnd(length, 'x'))],
])('a nickname that is %s stays as it was', async (_, keystrokes) => {
  const { ana } = await onContacts();
  await ana.tap(/^Ben/);
  for (const text of keystrokes) await ana.type('Nickname', text);
  await ana.tap('Back');
  expect(ana.button('Share with Ben')).toBeEnabled();
});

test('a refused camera is explained, and offered again while the system would still ask', async () => {
  const { ana } = await onContacts();
  ana.os.answers.camera = 'undetermined';
  await happen(() => setAccess(ana.phone, { camera: 'undetermined' }), 5 * SECOND_MS);
  await ana.tap('Pair');
  await ana.tap('Scan QR', 'tab');
  await ana.tap('Allow camera');
  expect(ana.shows(/^Camera access is denied/)).toBe(true);
  ana.os.answers.camera = 'granted';
  await ana.tap('Allow camera');
  expect(ana.getByTestId('camera')).toBeOnTheScreen();
});
