import { chooseUnits } from '../../locales/describe';
import { chooseLanguage, t } from '../../locales/i18n';
import type { AppState, Locale, Services, Unsubscribe } from '../../services/types';
import type { Runtime } from '../runtime';
import { succeeds } from '../timing';
import { appStateRead } from './deviceSlice';
import { notificationTapped, toastShown } from './screenSlice';

// The system around the app: what it tells, and what the screens ask of it.

/** Takes the services, so that it also serves a screen that has no runtime. */
export function readLocale({ system }: Services): Locale {
  const locale = system.locale();
  chooseLanguage(locale.languages);
  chooseUnits(locale.usesFeet);
  return locale;
}

export function listenToPhone({ services, dispatch, track, save }: Runtime): Unsubscribe[] {
  const read = (appState: AppState): void => {
    dispatch(appStateRead({ appState, locale: readLocale(services) }));
  };
  read(services.system.appState());
  return [
    services.system.onAppStateChange((appState) => {
      read(appState);
      // The writers' timers may not run again.
      if (appState === 'background') void track(save());
    }),
    services.notifications.onTap((target) => dispatch(notificationTapped(target))),
  ];
}

/** False when no dialler opened. */
export function dial({ services }: Pick<Runtime, 'services'>, number: string): Promise<boolean> {
  return succeeds(services.system.dial(number));
}

/** A browser has no settings to open, so there it says where to look. */
export function openSystemSettings({ services, dispatch }: Runtime, page?: 'location'): void {
  services.system.openSettings(page).catch(() => dispatch(toastShown(t('common.settingsByHand'))));
}
