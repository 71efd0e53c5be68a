import { t, wordsOf } from '../../locales/i18n';
import { readAccess } from '../device/access';
import { channelOfLevel, notify, withdraw } from '../device/notifications';
import { toastShown } from '../device/screenSlice';
import type { Runtime } from '../runtime';
import { selectCanNotify } from './selectors';

const TEST_ALERT_ID = 'test';

/** Each one replaces the last. One that fails leaves no banner or notification to say that alerts work. */
export async function sendTestAlert(runtime: Runtime): Promise<void> {
  await readAccess(runtime);
  const channel = channelOfLevel(runtime.getState().settings.minLevel);
  const isShown =
    selectCanNotify(runtime.getState(), [channel]) &&
    (await notify(runtime, { id: TEST_ALERT_ID, channel, ...wordsOf('alerts.test') }));
  if (!isShown) withdraw(runtime, TEST_ALERT_ID);
  runtime.dispatch(toastShown(t(isShown ? 'alerts.test.sent' : 'alerts.test.failed')));
}
