import type { ExpoConfig } from 'expo/config';
import colours from './config/colours.json';
import english from './config/permissionTexts/en.json';
import { version } from './package.json';

const LANGUAGES = ['en', 'es', 'fr', 'pt'];
const NOTIFICATION_ICON = './assets/notification-icon.png';

// Expo compiles this file and each plugin, but no TypeScript that they import. So helpers are plugins or JSON.
const config: ExpoConfig = {
  name: 'Community Warning Map',
  slug: 'community-warning-map',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: colours.light.accent,
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./config/permissionTexts/${language}.json`]),
  ),
  updates: { enabled: false },
  ios: {
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      backgroundColor: colours.light.accent,
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    './config/withEndpoints.ts',
    './config/withPublisher.ts',
    './config/withUnusedPermissionsRemoved.ts',
    './config/withoutDeviceTransfer.ts',
    './config/withoutHttpDiskCache.ts',
    './config/withoutRecentsPicture.ts',
    './config/withScreenlessStart.ts',
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: english.ios.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    [
      'expo-notifications',
      { icon: NOTIFICATION_ICON, color: colours.light.accent, enableRemoteNotifications: false },
    ],
    // Its own backup rules would let every other preference through.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-camera',
      {
        cameraPermission: english.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: colours.light.page,
        dark: { image: './assets/splash-dark.png', backgroundColor: colours.dark.page },
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: false }],
  ],
};

export default config;
