import { setUpWorld, southOfEdge } from '../../../../test/world';
import { notificationTapped } from '../../device/screenSlice';
import { sendReport } from '../../reports/commands';
import { createStore } from '../../state';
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
    streets: { ...fresh.streets, resets: 1 },
  });
});
