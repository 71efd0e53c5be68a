import { areaCentre, cellOf, destination, MINUTE_MS, SECOND_MS } from '@cwm/core';
import { HOME, pass, rest, setUpWorld } from '../../../../test/world';
import { contactOf, pairedPhones, share } from '../../contacts/__tests__/helpers';
import { selectOwnCell } from '../../reports/selectors';

const world = setUpWorld();
const titles = (phone) => phone.os.notifications.map(({ title }) => title);

/** Ana has alerts on and shares with Ben. There is a fight this far east of her. */
async function anaAndFarFight(metres, inFront) {
  world.reportAt(90, metres);
  const { a: ana, b: ben } = await pairedPhones(world);
  ana.choose({ alertsOn: true });
  await share(ana);
  ana.setInFront(inFront);
  await rest(ana, MINUTE_MS);
  return { ana, ben, fight: areaCentre(ana.state().areas[0]) };
}

describe.each([
  ['with the map open', true],
  ['in a pocket', false],
])('%s', (_, inFront) => {
  test('one confident fix 6 km away, inside a fight, brings no alert and nothing for a contact', async () => {
    const { ana, ben, fight } = await anaAndFarFight(6000, inFront);
    const { lat, lng } = contactOf(ben).theirFix;
    await pass(15 * SECOND_MS);
    await ana.strayTo(fight, 15);
    await pass(SECOND_MS);
    expect(contactOf(ben).theirFix).toMatchObject({ lat, lng });
    await rest(ana, 2 * MINUTE_MS);
    expect([titles(ana), titles(ben)]).toEqual([[], []]);
  });

  test('no stray fix changes the region', async () => {
    const { ana } = await anaAndFarFight(6000, inFront);
    const { centreTileId } = ana.state().region;
    for (const bearing of [0, 90, 180, 270]) {
      await rest(ana, 15 * SECOND_MS);
      await ana.strayTo(destination(HOME, bearing, 15_000), bearing < 180 ? 15 : 800);
      expect(ana.state().region.centreTileId).toBe(centreTileId);
    }
  });

  test('a second fix there is believed', async () => {
    const { ana, fight } = await anaAndFarFight(6000, inFront);
    await ana.strayTo(fight, 15);
    await pass(2 * SECOND_MS);
    await ana.strayTo(fight, 15);
    await pass();
    expect(titles(ana)).toEqual(['You are inside: Fight · level 2']);
  });
});

test('after 8 minutes underground, the first fix alerts, 8 km on', async () => {
  const { ana, fight } = await anaAndFarFight(8000, false);
  await pass(8 * MINUTE_MS);
  await ana.strayTo(fight, 15);
  expect(titles(ana)).toEqual(['You are inside: Fight · level 2']);
});

test('a stray fix withdraws no warning', async () => {
  const { ana } = await anaAndFarFight(0, false);
  await ana.strayTo(destination(HOME, 0, 6000));
  expect(ana.os.tray.get('approach').title).toBe('You are inside: Fight · level 2');
});

test('a report waits until the next fix has settled where the walker is', async () => {
  const phone = await world.phone();
  await phone.strayTo(destination(HOME, 0, 6000));
  expect(selectOwnCell(phone.state())).toBeNull();
  await rest(phone, 2 * SECOND_MS);
  expect(selectOwnCell(phone.state())).toBe(cellOf(HOME));
});
