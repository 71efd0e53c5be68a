import { MINUTE_MS, SECOND_MS } from '@cwm/core';
import { pairPhones } from '../../../test/pairPhones';
import { pass, setUpWorld, southOfEdge } from '../../../test/world';
import { notificationTapped } from '../device/screenSlice';
import { sendReport } from '../reports/commands';
import { createStore } from '../state';
import { resetApp } from '../resetApp';

const world = setUpWorld();

test('after Reset App the state is that of a new install, apart from what the device itself says', async () => {
  world.reportAt(0, 2000);
  const phone = await world.phone({ alertsOn: true });
  const [area] = phone.state().areas;
  await phone.moveTo(southOfEdge(area, 100));
  await sendReport(phone.runtime, 'weather');
  phone.runtime.dispatch(notificationTapped({ areaId: area.id }));
  expect(phone.state().banner).not.toBeNull();

  await resetApp(phone.runtime);
  const fresh = createStore({}).getState();
  const { clock, device, link } = phone.state();
  expect(phone.state()).toEqual({
    ...fresh,
    ...{ clock, device, link },
    pairingFlow: { ...fresh.pairingFlow, turn: expect.any(Number) },
    reports: { ...fresh.reports, isRecalled: true },
    streets: { ...fresh.streets, clearCount: 1 },
  });
});

test.each([
  ['an answer is on its way', (phone) => ((phone.os.bytesPerSecond = 300), phone.setInFront(true))],
  [
    'a farewell keeps the link up and the server is busy',
    async (phone) => (await pairPhones(phone, await world.phone()), (phone.os.refused = ['subscribe'])),
  ],
])('an older area alerts after a Reset App during which %s', async (_, prepare) => {
  world.reportAt(0, 2000);
  await pass(3 * MINUTE_MS);
  const phone = await world.phone();
  const [area] = phone.state().areas;
  await prepare(phone);
  await resetApp(phone.runtime);
  await pass(20 * SECOND_MS);
  await phone.subscribe({ alertsOn: true });
  Object.assign(phone.os, { bytesPerSecond: Infinity, refused: [] });
  await pass(20 * SECOND_MS);
  await phone.moveTo(southOfEdge(area, 50));
  expect(phone.os.notifications).toMatchObject([{ target: { areaId: area.id } }]);
});
