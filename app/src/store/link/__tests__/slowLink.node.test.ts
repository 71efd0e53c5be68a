import { MINUTE_MS, SECOND_MS } from '@cwm/core';
import { pass, rest, setUpWorld } from '../../../../test/world';
import { selectIsUpToDate } from '../../areas/selectors';

const world = setUpWorld();
const titles = (phone) => phone.os.notifications.map(({ title }) => title);

/** About 70 kB of areas, none of them near home. */
function crowdTheTown() {
  for (let index = 0; index < 300; index++) world.reportAt(index * 137.5, 3000 + index * 25, 'weather');
}

test('a long download is not taken for a wrong clock, so the next connection only catches up', async () => {
  crowdTheTown();
  await pass(2 * MINUTE_MS);
  const phone = await world.phone({}, { bytesPerSecond: 5000 });
  await pass(10 * SECOND_MS);
  expect(selectIsUpToDate(phone.state())).toBe(false);
  await pass(10 * SECOND_MS);
  expect([selectIsUpToDate(phone.state()), phone.runtime.now()]).toEqual([true, Date.now()]);
  phone.setNetwork('up');
  await pass(SECOND_MS);
  expect(selectIsUpToDate(phone.state())).toBe(true);
});

test('when the system ends the app before any download does, near areas still alert, and the user is told', async () => {
  const phone = await world.phone({ alertsOn: true });
  phone.setInFront(false);
  await rest(phone, MINUTE_MS);
  phone.kill();
  phone.os.bytesPerSecond = 5000;
  crowdTheTown();
  world.reportAt(0, 0);
  await pass(MINUTE_MS);
  for (let minute = 0; minute < 11; minute++) {
    await pass(50 * SECOND_MS);
    void phone.moveTo(phone.os.position);
    await pass(10 * SECOND_MS);
    expect(titles(phone)[0]).toBe('You are inside: Fight · level 2');
    phone.kill();
  }
  expect(titles(phone).slice(1)).toEqual(['Warning areas are out of date']);
});
