import { t, wordsOf } from '../../locales/i18n';
import { readAccess } from '../device/access';
import { channelOfLevel, notify } from '../device/notifications';
import { toastShown } from '../device/screenSlice';
import type { Runtime } from '../runtime';

export async function sendTestAlert(runtime: Runtime): Promise<void> {
  await readAccess(runtime);
  const channel = channelOfLevel(runtime.getState().settings.minLevel);
  const shown = await notify(runtime, { channel, ...wordsOf('alerts.test') });
  runtime.dispatch(toastShown(t(shown ? 'alerts.test.sent' : 'alerts.test.failed')));
}
