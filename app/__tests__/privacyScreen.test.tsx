import { clientMessageSchema, letterSchema, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { z } from 'zod';
import { TRANSLATIONS } from '../src/locales/translations';
import { endPairing, startSharing, stopSharing } from '../src/store/contacts/commands';
import { sendReport } from '../src/store/reports/commands';
import { fakePhone } from '../test/fakePhone';
import { happen, openApp } from '../test/openApp';
import { pairPhones } from '../test/pairPhones';
import { pass, rest, restart, setUpWorld } from '../test/world';

// A loopback address stands for OpenStreetMap's servers.
jest.mock('../../core/src/streets/wanted', () => ({
  ...jest.requireActual('../../core/src/streets/wanted'),
  forbidsWholeRegions: (tileUrl) => tileUrl.includes('/osm/'),
}));

const world = setUpWorld();
const { areas, report, contacts, sealed, always } = TRANSLATIONS.en.privacy;
const within = (prefixes, fields) =>
  prefixes.flatMap((prefix) => fields.map((field) => `${prefix}.${field}`));
const FIXES = ['letter.body(fix)', 'letter.body(areaEnter)'];

/**
 * Each sentence of the screen, with what it accounts for. Before a new field is added here, the sentence
 * has to tell of it in every language, and so do docs/privacy.md and docs/privacy-policy.md.
 */
const ACCOUNTS = new Map([
  [areas.squares, ['frame(subscribe).regionTileIds']],
  [areas.since, ['frame(subscribe).since']],
  [areas.rhythm, ['frame(subscribe)']],
  [report.square, ['frame(report)', 'frame(report).cellId', 'frame(report).category']],
  [report.code, ['frame(report).deviceHash']],
  [
    contacts.code,
    [
      'frame(join)',
      'frame(relay).channelId',
      ...within(['frame(join).channels', 'letter'], ['channelId', 'side']),
    ],
  ],
  [contacts.token, ['frame(join).pushToken']],
  [
    contacts.envelope,
    [
      'frame(relay)',
      ...within(['frame(relay)'], ['type', 'sentAt', 'nonce']),
      ...['letter.counter', 'letter.sentAt', 'letter.body(shareStop)', 'letter.body(unpair)'],
    ],
  ],
  [sealed.who, ['frame(relay).ciphertext']],
  [sealed.position, [...FIXES, ...within(FIXES, ['position.lat', 'position.lng', 'at', 'endsAt'])]],
  [
    sealed.entries,
    within(
      [...FIXES, 'letter.body(shareStop)'],
      [
        ...within(['entry'], ['serial', 'category', 'level', 'at', 'isRise']),
        ...within(['more'], [0, 1, 2, 3, 4]),
      ],
    ),
  ],
  [
    sealed.pairing,
    [
      ...['hello', 'accept', 'refuse', 'confirm'].map((type) => `letter.body(${type})`),
      ...within(['letter.body(hello)'], ['publicKey', 'nonce', 'until']),
      ...within(['letter.body(accept)'], ['salt', 'receipt']),
      'letter.body(confirm).isAnswer',
    ],
  ],
  [always.number, within(['frame(subscribe)', 'frame(report)', 'frame(join)', 'frame(relay)'], ['id'])],
]);
const ACCOUNTED = [...ACCOUNTS.values()].flat();
const unaccounted = (fields) => [...new Set(fields)].filter((field) => !ACCOUNTED.includes(field));

/** Every kind of message, and every field, that a schema lets through. */
function fieldsAllowedBy(schema, name) {
  const walk = (node, path) => {
    const options = node.oneOf ?? node.anyOf;
    if (options) return options.flatMap((option) => (option.type === 'null' ? [] : walkOption(option, path)));
    if (node.type === 'array' && !node.prefixItems) return walk(node.items, path);
    const parts = node.properties ?? node.prefixItems;
    return parts ? Object.entries(parts).flatMap(([key, part]) => walk(part, `${path}.${key}`)) : [path];
  };
  const walkOption = (option, path) => {
    const { kind, type, ...fields } = option.properties ?? {};
    const tag = kind ?? type;
    if (!tag) return walk(option, path);
    const properties = kind && type ? { type, ...fields } : fields;
    return (tag.enum ?? [tag.const]).flatMap((value) => [
      `${path}(${value})`,
      ...walk({ properties }, `${path}(${value})`),
    ]);
  };
  return walk(z.toJSONSchema(schema, { io: 'input' }), name);
}

/** The same, for a frame as it went over the wire. */
function fieldsOf({ kind, ...fields }) {
  const walk = (value, path) => {
    if (Array.isArray(value)) return value.flatMap((item) => walk(item, path));
    if (Object(value) !== value) return [path];
    return Object.entries(value).flatMap(([key, inner]) => walk(inner, `${path}.${key}`));
  };
  return [`frame(${kind})`, ...walk(fields, `frame(${kind})`)];
}

const framesSent = () =>
  world.server.frames.flatMap(({ from, text }) => (from === 'app' ? JSON.parse(text) : []));

async function openPrivacy(phone) {
  const app = await openApp(phone);
  await app.tap('Settings');
  await app.tap('What leaves this phone');
  return app;
}

/** The text, whatever stands in its placeholders. */
const filled = (text) => new RegExp(`^${text.replace(/[.()]/g, '\\$&').replace(/{{\w+}}/g, '.+')}$`);
const sentSquares = (app) => app.queryAllByTestId('sent-square', { includeHiddenElements: true }).length;

describe('"What leaves this phone" accounts for', () => {
  test('exactly the frames and sealed letters that the protocol allows, each in a sentence on screen', async () => {
    const allowed = [
      ...fieldsAllowedBy(clientMessageSchema, 'frame'),
      ...fieldsAllowedBy(letterSchema, 'letter'),
    ];
    expect([...ACCOUNTED].sort()).toEqual(allowed.sort());
    const app = await openPrivacy(await world.phone());
    expect([...ACCOUNTS.keys()].filter((text) => !app.shows(filled(text)))).toEqual([]);
  });

  test('all that two phones send as they pair, share, report, restart and part', async () => {
    const [ana, ben] = [await world.phone({ alertsOn: true }), await world.phone()];
    const [benId] = await pairPhones(ana, ben);
    await startSharing(ana.runtime, benId, null);
    await sendReport(ben.runtime, 'fight');
    await rest(ana, 2 * MINUTE_MS);
    await restart(ana);
    stopSharing(ana.runtime, benId);
    await pass(SECOND_MS);
    endPairing(ana.runtime, benId);
    await pass(SECOND_MS);

    const sent = framesSent().flatMap(fieldsOf);
    expect(unaccounted(sent)).toEqual([]);
    expect(ACCOUNTED.filter((field) => field.startsWith('frame') && !sent.includes(field))).toEqual([
      'frame(report).id',
    ]);
    expect(new Set(world.sent('relay').map(({ type }) => type))).toEqual(
      new Set(['pair', 'pairConfirm', 'fix', 'shareStop', 'unpair']),
    );
  });

  test('neither a planted field nor a planted kind of frame', () => {
    const planted = [{ kind: 'join', channels: [{ side: 0, nickname: 'Ben' }] }, { kind: 'ping' }];
    expect(unaccounted(planted.flatMap(fieldsOf))).toEqual(['frame(join).channels.nickname', 'frame(ping)']);
    const wider = letterSchema.extend({ battery: z.number() });
    expect(unaccounted(fieldsAllowedBy(wider, 'letter'))).toEqual(['letter.battery']);
  });
});

test('it draws the squares, names no id of the grid, and shows the codes that were really sent', async () => {
  const [ana, ben] = [await world.phone(), await world.phone()];
  const app = await openPrivacy(ana);
  expect([sentSquares(app), app.shows(/\d+:\d{3}/), app.map().onScreen]).toEqual([9 + 1, false, false]);
  expect([report.noCode, contacts.none, /^Push token:/].map(app.shows)).toEqual([true, true, false]);

  app.unmount();
  await pairPhones(ana, ben);
  await sendReport(ana.runtime, 'fight');
  const later = await openPrivacy(ana);
  const [{ deviceHash }] = world.sent('report');
  const { channels, pushToken } = world
    .sent('join')
    .findLast((join) => join.pushToken === ana.state().settings.pushToken);
  for (const code of [deviceHash, pushToken, ...channels.map(({ channelId }) => channelId)])
    expect(later.shows(new RegExp(`: ${code.slice(0, 12)}…$`))).toBe(true);

  await happen(() => jest.setSystemTime(Date.now() + 61 * MINUTE_MS), SECOND_MS);
  expect(later.shows(report.noCode)).toBe(true);
});

test('without a position it draws no square', async () => {
  const phone = fakePhone(world.server);
  phone.os.access = { ...phone.os.access, foreground: 'denied' };
  await phone.load();
  phone.choose({ ageConfirmed: true });
  expect(sentSquares(await openPrivacy(phone))).toBe(0);
});

test.each([
  [{}, [true, false, false]],
  [{ tileUrl: 'http://127.0.0.1:2/osm/{z}/{x}/{y}.png', edition: 'trial' }, [false, true, true]],
])('it says what this tile host and this edition give away: %j', async (config, expected) => {
  const phone = fakePhone(world.server);
  Object.assign(phone.services.config, config);
  const app = await openPrivacy(await phone.subscribe());
  expect([/loaded whole/, /which streets you look at, and so/, /no secure storage/].map(app.shows)).toEqual(
    expected,
  );
});
