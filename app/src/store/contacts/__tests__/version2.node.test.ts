// The recording holds a QR code, sealed letters and a phone's storage, all made by release 2.0.0.
import { base64urlnopad } from '@scure/base';
import { distanceM, helloKeyOf, MINUTE_MS, parseOffer, sharedKeyOf, unseal, type Offer } from '@cwm/core';
import { fakePhone } from '../../../../test/fakePhone';
import { scanCode, showCode } from '../../../../test/pairPhones';
import { HOME, pass, rest, setUpWorld } from '../../../../test/world';
import format2 from '../../storage/__tests__/storedFormat2.json';
import { confirmPairing, stopSharing } from '../commands';
import { selectNoticeNicknames } from '../selectors';
import { selectIsStopUnsent } from '../shareHealth';
import { contactOf, contactsOf, relayed, share } from './helpers';
import recorded from './recordedVersion2.json';

const world = setUpWorld();

async function replay(letter, side) {
  const socket = world.server.openSocket();
  await pass();
  socket.send(JSON.stringify({ kind: 'join', channels: [{ channelId: letter.channelId, side }] }));
  socket.send(JSON.stringify(letter));
  await pass();
}

test.each([
  ['shows', 0, recorded.shower, recorded.scanner],
  ['scans', 1, recorded.scanner, recorded.shower],
] as const)('a phone that %s pairs and shares both ways with a 2.0.0 phone', async (_, side, own, other) => {
  jest.setSystemTime(recorded.startedAt);
  world.reportAt(0, 0, 'police');
  const phone = fakePhone(world.server);
  phone.os.secureStorage.items.set('identity', own.identity);
  await phone.subscribe({ contactAlertsOn: true });
  await pass();
  jest.spyOn(phone.services.crypto, 'randomBytes').mockReturnValueOnce(base64urlnopad.decode(own.drawn));
  const hear = (type) => replay(other.letters[type], 1 - side);

  if (side === 0) expect(await showCode(phone)).toBe(recorded.code);
  else await scanCode(phone, recorded.code);
  await hear('pair');
  confirmPairing(phone.runtime, 'Kim');
  await hear('pairConfirm');
  await hear('fix');
  expect(contactOf(phone)).toMatchObject({ state: 'active', safetyCode: recorded.safetyCode });
  expect(distanceM(contactOf(phone).theirFix!, HOME)).toBeLessThanOrEqual(50);
  await hear('shareStop');
  expect(contactOf(phone).theirFix).toBeNull();
  expect(phone.os.notifications).toMatchObject([{ title: 'Kim entered a warning area' }]);

  // What this phone says is, field for field, what 2.0.0 said in its place.
  await share(phone);
  stopSharing(phone.runtime, contactOf(phone).pairingId);
  await pass();
  const { secretKey } = (await phone.runtime.identity.get()).keyPair;
  const sharedKey = sharedKeyOf(phone.state().contacts.pairings[0].peerPublicKey, secretKey);
  for (const type of ['pair', 'pairConfirm', 'fix', 'shareStop']) {
    const key = type === 'pair' ? helloKeyOf((parseOffer(recorded.code) as Offer).offerId) : sharedKey;
    const receiver = { channelId: own.letters[type].channelId, side: side === 0 ? 1 : 0 } as const;
    const open = (letter) => unseal(letter, key, receiver)!.body;
    expect(open(relayed(world, type).find((letter) => 'id' in letter))).toEqual(open(own.letters[type]));
  }

  await hear('unpair');
  expect(contactsOf(phone)).toEqual([]);
});

async function openOffline({ savedAt, ...stored }) {
  jest.setSystemTime(savedAt);
  const phone = fakePhone(world.server, { network: 'down' });
  for (const name of ['storage', 'secureStorage'])
    phone.os[name].items = new Map(Object.entries(stored[name]));
  await phone.load();
  await pass();
  return phone;
}

const userRecordOf = ({ storage }) => JSON.parse(storage['persist:user']);
const { farewells } = JSON.parse(userRecordOf(recorded.stored).contacts);

test('format 3 opens with its share, its unsent Stop and End Pairing, and its notice', async () => {
  const phone = await openOffline(recorded.stored);
  expect(contactsOf(phone)).toMatchObject([
    { nickname: 'Ben', myShare: { endsAt: null } },
    { nickname: 'Cleo', myShare: null },
  ]);
  expect([selectIsStopUnsent(phone.state()), selectNoticeNicknames(phone.state(), 'ended')]).toEqual([
    true,
    ['Eve'],
  ]);

  phone.setNetwork('up');
  await rest(phone, 2 * MINUTE_MS);
  for (const { sealed } of farewells) expect(relayed(world, sealed.type)).toMatchObject([sealed]);
  expect([farewells.length, selectIsStopUnsent(phone.state())]).toEqual([2, false]);
  // Still inside the same area, which is no second entry.
  const [{ entries, myShare }] = phone.state().contacts.pairings;
  expect([entries.made, Object.values(myShare!.stay)]).toMatchObject([1, [{ category: 'police', level: 1 }]]);
  expect(relayed(world, 'fix').length).toBeGreaterThan(1);
});

test('format 2 opens with its unsent Stop and its notices', async () => {
  const { channelId, side, keepUntil, sealed } = farewells[0];
  const user = userRecordOf(format2);
  user.contacts = JSON.stringify({
    ...JSON.parse(user.contacts),
    farewells: [{ channelId, side, keepUntil, draft: null, sealed }],
    endedNicknames: ['Eve'],
    unconfirmedNicknames: ['Flo'],
  });
  const phone = await openOffline({ ...format2, storage: { 'persist:user': JSON.stringify(user) } });
  phone.setNetwork('up');
  await pass();
  expect(relayed(world, 'shareStop')).toMatchObject([sealed]);
  expect(phone.state().contacts.notices).toMatchObject([
    { kind: 'ended', nickname: 'Eve' },
    { kind: 'unconfirmed', nickname: 'Flo' },
  ]);
});
