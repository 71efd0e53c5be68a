import { t } from '../../locales/i18n';
import { readAccess } from '../device/access';
import { notify } from '../device/notifications';
import { toastShown } from '../device/screenSlice';
import type { Runtime } from '../runtime';

export async function sendTestAlert(runtime: Runtime): Promise<void> {
  await readAccess(runtime);
  const channel = `level${runtime.getState().settings.minLevel}` as const;
  const shown = await notify(runtime, {
    channel,
    title: t('alerts.test.title'),
    body: t('alerts.test.body'),
  });
  runtime.dispatch(toastShown(t(shown ? 'alerts.test.sent' : 'alerts.test.failed')));
}
