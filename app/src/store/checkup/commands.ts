import { t } from '../../locales/i18n';
import type { Versions } from '../../services/types';
import { askPermission, isGranted } from '../device/access';
import { openSystemSettings } from '../device/phone';
import { toastShown } from '../device/screenSlice';
import type { Runtime } from '../runtime';

/** Some makers have removed Android's list. The app's own page of the settings has the same choice. */
export function openBatterySetting(runtime: Runtime): void {
  runtime.services.battery.openSetting().catch(() => openSystemSettings(runtime));
}

/** Both systems refuse location in the background until they have allowed it in front. */
export async function askBackgroundLocation(runtime: Runtime): Promise<void> {
  if (isGranted(runtime, 'foreground') || (await askPermission(runtime, 'foreground')))
    await askPermission(runtime, 'background');
}

export function reconnect({ link }: Runtime): void {
  link.restart();
}

/** Call this only after a tap. */
export function passTextOn({ services, dispatch }: Runtime, text: string): void {
  services.shareSheet.offer(text).then(
    (outcome) => {
      if (outcome === 'copied') dispatch(toastShown(t('checkup.text.copied')));
    },
    () => dispatch(toastShown(t('checkup.text.failed'))),
  );
}

export const versionsOf = ({ services }: Runtime): Versions => services.versions;
