import { alertShownInFront, bannerEnded, bannerSlice, notificationWithdrawn } from '../bannerSlice';

const approach = (title, level, more = {}) =>
  alertShownInFront({
    id: 'approach',
    channel: `level${level}`,
    title,
    body: '',
    target: { areaId: title },
    ...more,
  });
const fight = (more = {}) => approach('fight', 2, { namesFight: true, ...more });
const contact = (title) =>
  alertShownInFront({ id: title, channel: 'contacts', title, body: '', target: { pairingId: title } });
const testAlert = alertShownInFront({ id: 'test', channel: 'level3', title: 'test', body: '' });

const after = (...events) => events.reduce((banner, event) => bannerSlice.reducer(banner, event), null);

function titlesInTurn(banner) {
  return banner ? [banner.title, ...titlesInTurn(bannerSlice.reducer(banner, bannerEnded()))] : [];
}

test.each([
  ['a contact’s waits for the user’s own', [approach('police', 1), contact('Ben')], ['police', 'Ben']],
  ['lesser news waits for a fight', [fight(), approach('police', 1)], ['fight', 'police']],
  ['a fight shows at once, even over a higher level', [approach('march', 3), fight()], ['fight']],
  ['one that was cut short comes back', [contact('Ben'), fight()], ['fight', 'Ben']],
  ['two contacts each get their turn', [contact('Ben'), contact('Cy')], ['Cy', 'Ben']],
  ['a test alert covers no real one', [contact('Ben'), testAlert, testAlert], ['Ben', 'test']],
  [
    'a withdrawal makes way for the next',
    [fight(), contact('Ben'), notificationWithdrawn('approach')],
    ['Ben'],
  ],
  [
    'one that is withdrawn while it waits never shows',
    [fight(), contact('Ben'), notificationWithdrawn('Ben')],
    ['fight'],
  ],
  ['a refresh raises none', [fight({ delivery: 'refresh' })], []],
  [
    'one that waits is kept true',
    [fight(), approach('police', 1), approach('police', 1, { title: 'nearer', delivery: 'refresh' })],
    ['fight', 'nearer'],
  ],
])('%s', (_, events, titles) => {
  expect(titlesInTurn(after(...events))).toEqual(titles);
});

test('more news prolongs a banner, but not while another waits', () => {
  const { serial } = after(fight());
  expect(after(fight(), fight()).serial).not.toBe(serial);
  expect(after(fight(), contact('Ben'), fight()).serial).toBe(serial);
});
