import { AREA_LIFETIME_MS, SECOND_MS } from '@cwm/core';
import { pass, setUpWorld } from '../../../../test/world';

const world = setUpWorld();

function bannerAreas(phone) {
  const { banner } = phone.state();
  return banner ? [banner, ...banner.waiting].map(({ target }) => target.areaId) : [];
}

test('the banner of an area goes when the area ends, though another keeps the notification up', async () => {
  const fight = world.reportAt(0, 200, 'fight');
  await pass(AREA_LIFETIME_MS - 10 * SECOND_MS);
  const phone = await world.phone({ alertsOn: true });
  const police = world.reportAt(180, 200, 'police');
  await pass(5 * SECOND_MS);
  expect(bannerAreas(phone)).toEqual([fight]);

  await pass(6 * SECOND_MS);
  expect(phone.os.tray.get('approach').target.areaId).toBe(police);
  expect(bannerAreas(phone)).not.toContain(fight);
});
