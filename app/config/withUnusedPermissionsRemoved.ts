import { AndroidConfig, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** By what brings them into the merged manifest. */
const UNUSED_ON_ANDROID = {
  "Expo's template and expo-file-system": [
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ],
  'NetInfo and MapLibre': ['android.permission.ACCESS_WIFI_STATE'],
  'androidx.biometric, in expo-secure-store': [
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
  ],
  'the install referrer, in expo-application': [
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ],
  'Firebase Messaging, in expo-notifications': [
    'android.permission.WAKE_LOCK',
    'com.google.android.c2dm.permission.RECEIVE',
  ],
  'ShortcutBadger, in expo-notifications': [
    'android.permission.READ_APP_BADGE',
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
  ],
};

/** List it before the libraries' plugins: the earlier a plugin is listed, the later it edits a file. */
const withUnusedPermissionsRemoved: ConfigPlugin = (config) =>
  withInfoPlist(
    AndroidConfig.Permissions.withBlockedPermissions(config, Object.values(UNUSED_ON_ANDROID).flat()),
    (plist) => {
      // expo-task-manager adds background fetch, which a location task does not need.
      plist.modResults.UIBackgroundModes = plist.modResults.UIBackgroundModes?.filter(
        (mode) => mode !== 'fetch',
      );
      // Expo registers the bundle id as a URL scheme, and the app has no deep links.
      delete plist.modResults.CFBundleURLTypes;
      return plist;
    },
  );

export default withUnusedPermissionsRemoved;
