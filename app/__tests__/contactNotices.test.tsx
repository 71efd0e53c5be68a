import { SECOND_MS } from '@cwm/core';
import { endPairing, leavePairing, startSharing } from '../src/store/contacts/commands';
import { selectContacts, selectPairingFlow } from '../src/store/contacts/selectors';
import { happen, openApp } from '../test/openApp';
import { pairPhones, scanCode } from '../test/pairPhones';
import { setUpWorld } from '../test/world';

const world = setUpWorld();
const OFFER = /^Get alerts about/;
const ALERTS_OFF = /^Contact-in-area alerts are off/;
const TAKEN = /^Another contact has this nickname/;

/** Ana has these contacts, and stands on her Contacts screen. */
async function withContacts(...nicknames) {
  const phone = await world.phone({ alertsOffered: true });
  const others: any[] = [];
  for (const nickname of nicknames) {
    others.push(await world.phone());
    await pairPhones(phone, others.at(-1), ['Ana', nickname]);
  }
  const newcomer = await world.phone();
  const ana = await openApp(phone);
  await ana.tap('Contacts');
  return { ana, others, newcomer };
}

async function compareWith(app, other) {
  await app.tap('Pair');
  await happen(() => scanCode(other, (selectPairingFlow(app.phone.state()) as any).qrText));
}

async function confirmAs(app, nickname) {
  await app.type('Nickname', nickname);
  await app.tap('The codes match');
}

const shareWithAll = ({ phone }) =>
  happen(() =>
    selectContacts(phone.state()).map(({ pairingId }) => startSharing(phone.runtime, pairingId, null)),
  );

describe('contact alerts', () => {
  async function firstPairing(notifications, answer = 'granted') {
    const { ana, newcomer } = await withContacts();
    ana.os.answers.notifications = answer;
    await happen(() => (ana.os.access = { ...ana.os.access, notifications }), 5 * SECOND_MS);
    await compareWith(ana, newcomer);
    await confirmAs(ana, 'Ben');
    expect([ana.shows('Get alerts about Ben?'), ana.os.prompts]).toEqual([true, []]);
    return ana;
  }
  const areOn = ({ phone }) => phone.state().settings.contactAlertsOn;

  test.each([
    ['granted', []],
    ['undetermined', ['notifications']],
  ])(
    'are offered at the first pairing, and one tap turns them on (notifications %s)',
    async (access, prompts) => {
      const ana = await firstPairing(access);
      await ana.tap('Turn on alerts');
      expect([areOn(ana), ana.shows(OFFER), ana.shows(ALERTS_OFF)]).toEqual([true, false, false]);
      expect(ana.os.prompts).toEqual(prompts);
    },
  );

  test('stay off when notifications are refused, until the system settings allow them', async () => {
    const ana = await firstPairing('undetermined', 'denied');
    await ana.tap('Turn on alerts');
    expect([areOn(ana), ana.shows('Notifications are not allowed')]).toEqual([false, true]);
    await ana.tap('Open system settings');
    await happen(() => (ana.os.access = { ...ana.os.access, notifications: 'granted' }), 5 * SECOND_MS);
    expect([ana.os.opened, areOn(ana)]).toEqual([['settings'], true]);
  });

  test('are not offered at a later pairing, where the notice stands above the first card', async () => {
    const { ana, newcomer } = await withContacts('Ben');
    await compareWith(ana, newcomer);
    await confirmAs(ana, 'Cleo');
    const inOrder = ana.getAllByText(/^(Contact-in-area alerts are off|Ben$|Cleo$|Get alerts)/);
    expect(inOrder.map(({ props }) => props.children)).toEqual([
      expect.stringMatching(ALERTS_OFF),
      'Ben',
      'Cleo',
    ]);
  });
});

describe('pairing with the same phone again', () => {
  async function halfWay() {
    const { ana, others } = await withContacts('Ben');
    await shareWithAll(ana);
    await compareWith(ana, others[0]);
    expect(ana.shows(/^You are already paired with this phone, as Ben/)).toBe(true);
    await ana.tap('The codes match');
    expect(ana.getAllByText('Ben')).toHaveLength(1);
    expect(ana.shows('Waiting for them to confirm the new code')).toBe(true);
    return { ana, ben: others[0] };
  }

  test('says that the earlier pairing goes on when the contact cancels', async () => {
    const { ana, ben } = await halfWay();
    await happen(() => leavePairing(ben.runtime));
    const texts = [
      /Your earlier pairing with Ben goes on/,
      'You share until you stop',
      /pair again|^Waiting/,
    ];
    expect(texts.map(ana.shows)).toEqual([true, true, false]);
  });

  test('says that the share has stopped when the contact ends the earlier pairing', async () => {
    const { ana, ben } = await halfWay();
    await happen(() => endPairing(ben.runtime, selectContacts(ben.state())[0].pairingId));
    await happen(() => leavePairing(ben.runtime));
    await ana.tap('Back');
    expect([/Your share with Ben stopped/, /goes on/].map(ana.shows)).toEqual([true, false]);
  });
});

test('an unsent Stop names its contact, apart from the button that stops the other shares', async () => {
  const { ana } = await withContacts('Ben', 'Cleo', 'Dev');
  await shareWithAll(ana);
  await happen(() => ana.phone.setNetwork('down'));
  await ana.tap('Stop sharing with Cleo');
  await ana.tap('Back');
  expect(ana.shows(/^Not told yet that you stopped: Cleo\. /)).toBe(true);
  expect(ana.shows(/^Your location is not going out to Ben, Dev\. The app is offline\.$/)).toBe(true);
  expect(ana.queryByRole('button', { name: 'Stop' })).toBeNull();
  await ana.tap('Stop all');
  expect(ana.shows(/^Not told yet that you stopped: Cleo, Ben, Dev\. /)).toBe(true);
});

test('a second "Mum" is refused, at pairing and at renaming', async () => {
  const { ana, newcomer } = await withContacts('Mum');
  await compareWith(ana, newcomer);
  await confirmAs(ana, ' mum ');
  expect([TAKEN, 'Compare the safety code'].map(ana.shows)).toEqual([true, true]);
  await confirmAs(ana, 'Gran');
  await ana.tap(/^Gran/);
  await ana.type('Nickname', 'GRAN');
  expect(ana.shows(TAKEN)).toBe(false);
  await ana.type('Nickname', 'MUM');
  expect(ana.shows(TAKEN)).toBe(true);
  expect(selectContacts(ana.phone.state()).map(({ nickname }) => nickname)).toEqual(['Mum', 'Gran']);
});

test('two contacts who have one nickname already are pointed out on their pages', async () => {
  const { ana } = await withContacts('Mum', 'Mum');
  await ana.tap(/^Mum/);
  expect(ana.shows(TAKEN)).toBe(true);
});

test('a screen reader gets the safety code digit by digit', async () => {
  const { ana } = await withContacts('Ben');
  await ana.tap(/^Ben/);
  const { props } = ana.getByLabelText(/^\d(, \d){5}$/);
  expect(props['aria-label'].replaceAll(', ', '')).toBe(selectContacts(ana.phone.state())[0].safetyCode);
});

test('the privacy screen says how long the server holds a position', async () => {
  const { ana } = await withContacts();
  await ana.tap('Back');
  await ana.tap('Settings');
  await ana.tap(/^What leaves this phone/);
  expect(ana.shows(/holds your newest position, encrypted, for 24 hours/)).toBe(true);
});
