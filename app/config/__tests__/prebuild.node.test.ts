import plist from '@expo/plist';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { AUTOLINKING, EXPO, scratchProject } from './scratchProject';

const IOS = 'ios/CommunityWarningMap';
const ANDROID = 'android/app/src/main';
let project;

function output(args) {
  const { status, stdout, stderr } = project.run(args, { TILE_URL: 'http://127.0.0.1:9/{z}/{x}/{y}.png' });
  if (status !== 0) throw new Error(stderr);
  return stdout;
}

/** The native source folder of every library that the platform's build links, by package. */
function linkedLibraries(platform) {
  const ask = (command, name) => JSON.parse(output([AUTOLINKING, command, '--platform', name, '--json']));
  const { modules } = ask('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = ask('react-native-config', platform);
  return [
    ...modules.flatMap((module) =>
      (module.projects ?? module.pods).map((part) => [module.packageName, part.sourceDir ?? part.podspecDir]),
    ),
    ...Object.values(dependencies).map(({ name, platforms }) => [name, platforms[platform]?.sourceDir]),
  ];
}

const readIfThere = (path) => (existsSync(path) ? readFileSync(path, 'utf8') : '');
const permissionTags = (manifest) => manifest.match(/<uses-permission[^>]*>/g) ?? [];
const nameIn = (tag) => /android:name="([^"]+)"/.exec(tag)[1];

beforeAll(() => {
  project = scratchProject();
  output([EXPO, 'prebuild', '--no-install']);
});
afterAll(() => project.remove());

describe('Android', () => {
  let manifest, libraries;
  const libraryFiles = (path) => libraries.map(([, folder]) => readIfThere(join(folder, path))).join('\n');
  beforeAll(() => {
    manifest = project.read(`${ANDROID}/AndroidManifest.xml`);
    libraries = linkedLibraries('android');
  });

  test("merged with the libraries' manifests, it asks for exactly these permissions", () => {
    const tags = permissionTags(manifest + libraryFiles('src/main/AndroidManifest.xml'));
    const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameIn);
    const kept = new Set(tags.map(nameIn).filter((name) => !removed.includes(name)));
    expect([...kept].sort()).toEqual(
      [
        'ACCESS_BACKGROUND_LOCATION',
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'ACCESS_NETWORK_STATE',
        'CAMERA',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_LOCATION',
        'INTERNET',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        'VIBRATE',
      ].map((name) => `android.permission.${name}`),
    );
  });

  // These come from Maven, so only a Gradle build sees their manifests.
  test.each([
    ['androidx.biometric', 'android.permission.USE_BIOMETRIC'],
    ['installreferrer', 'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'],
    ['firebase-messaging', 'com.google.android.c2dm.permission.RECEIVE'],
    ['ShortcutBadger', 'android.permission.READ_APP_BADGE'],
  ])('%s is linked, so %s is removed', (dependency, permission) => {
    expect(libraryFiles('build.gradle')).toContain(dependency);
    expect(manifest).toContain(`"${permission}" tools:node="remove"`);
  });

  test('nothing is backed up or moved to a new phone', () => {
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    const rules = project.read(`${ANDROID}/res/xml/data_extraction_rules.xml`);
    expect(rules).not.toContain('<include');
    for (const way of ['cloud-backup', 'device-transfer']) {
      const section = rules.slice(rules.indexOf(`<${way}>`), rules.indexOf(`</${way}>`));
      const excluded = [...section.matchAll(/<exclude domain="(\w+)" path="\."/g)].map(
        ([, domain]) => domain,
      );
      expect(excluded).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
    }
  });

  test('the map is MapLibre, with no Google Maps library or key', () => {
    const names = libraries.map(([name]) => name);
    expect(names).toContain('@maplibre/maplibre-react-native');
    expect(names).not.toContain('react-native-maps');
    expect(libraryFiles('build.gradle') + project.read('android/app/build.gradle')).not.toContain(
      'play-services-maps',
    );
    expect(manifest).not.toMatch(/API_KEY/);
  });

  test('it has no remote push, no updates, no deep link and no cleartext', () => {
    expect(project.read('android/app/build.gradle')).not.toContain('google-services');
    expect(libraries.map(([name]) => name)).not.toContain('expo-updates');
    expect(manifest).toContain('"expo.modules.updates.ENABLED" android:value="false"');
    expect(manifest.slice(manifest.indexOf('<application'))).not.toMatch(
      /android:scheme|usesCleartextTraffic/,
    );
  });

  test('it has a themed icon, a notification icon and a night splash', () => {
    expect(project.read(`${ANDROID}/res/mipmap-anydpi-v26/ic_launcher.xml`)).toContain('<monochrome');
    for (const picture of [
      'drawable-xhdpi/notification_icon.png',
      'drawable-night-xhdpi/splashscreen_logo.png',
    ]) {
      expect(project.read(`${ANDROID}/res/${picture}`)).toContain('PNG');
    }
  });
});

describe('iOS', () => {
  const PERMISSIONS = [
    'NSCameraUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ];
  let info;
  beforeAll(() => (info = plist.parse(project.read(`${IOS}/Info.plist`))));

  test('it asks for location and the camera, and only a debug build for the local network', () => {
    const asked = Object.keys(info).filter((key) => key.includes('UsageDescription'));
    expect(asked.sort()).toEqual([...PERMISSIONS, 'NSLocalNetworkUsageDescription'].sort());
    expect(project.read(`${IOS}.xcodeproj/project.pbxproj`)).toContain(
      'Strip Local Network Keys for Release',
    );
  });

  test('each permission has its own text in four languages', () => {
    expect(info.CFBundleLocalizations).toEqual(['en', 'es', 'fr', 'pt']);
    const texts = info.CFBundleLocalizations.flatMap((language) => {
      const strings = project.read(`${IOS}/Supporting/${language}.lproj/InfoPlist.strings`);
      const entries = [...strings.matchAll(/^"(\w+)" = "([^"]+)";$/gm)];
      expect(entries.map(([, key]) => key).sort()).toEqual(PERMISSIONS);
      return entries.map(([, , text]) => text);
    });
    expect(new Set(texts).size).toBe(12);
  });

  test('location is the one background mode, and time-sensitive alerts the one entitlement', () => {
    expect(info.UIBackgroundModes).toEqual(['location']);
    expect(plist.parse(project.read(`${IOS}/CommunityWarningMap.entitlements`))).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('stored data stays out of backups, and the streets out of the HTTP cache', () => {
    expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
    expect(project.read(`${IOS}/AppDelegate.swift`)).toMatch(/URLCache\.shared = .*diskCapacity: 0\)/);
  });

  test('a release build starts JavaScript with no screen, once it has kept its factory', () => {
    const [, afterFactory] = project.read(`${IOS}/AppDelegate.swift`).split('reactNativeFactory = factory');
    const [launch] = afterFactory.split('return super.application');
    expect(launch).toMatch(/#if !DEBUG\s[^#]*factory\.rootViewFactory\.initializeReactHost\([^#]*#endif/);
    expect(launch).not.toContain('.default()');
  });

  // Nothing here compiles Swift, so an upgrade that changes these has to be noticed this way.
  test('React Native declares that call with the same labels, and never starts a second host', () => {
    const source = (name) =>
      project.read(`node_modules/react-native/Libraries/AppDelegate/${name}`).replace(/\s+/g, ' ');
    const [call] = /initializeReactHost\([^}]*/.exec(project.read(`${IOS}/AppDelegate.swift`));
    const [, declaration] = /initializeReactHostWith([^;]*);/.exec(source('RCTRootViewFactory.h'));
    const labels = (text) => text.toLowerCase().match(/\w+:/g);
    expect(labels(call)).toEqual(labels(declaration));
    expect(source('RCTRootViewFactory.mm')).toContain('if (self.reactHost) { return; }');
  });

  test('the map is react-native-maps, with no MapLibre and no Google Maps', () => {
    const names = linkedLibraries('ios').map(([name]) => name);
    expect(names).toContain('react-native-maps');
    expect(names).not.toContain('@maplibre/maplibre-react-native');
    expect(project.read('ios/Podfile')).not.toMatch(/maplibre|MLRN|google/i);
    expect(info).not.toHaveProperty('GMSApiKey');
  });

  test('it follows the theme, and has no updates, no deep link and no cleartext', () => {
    expect(info.UIUserInterfaceStyle).toBe('Automatic');
    expect(plist.parse(project.read(`${IOS}/Supporting/Expo.plist`)).EXUpdatesEnabled).toBe(false);
    expect(info).not.toHaveProperty('CFBundleURLTypes');
    expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});

test("Android's app switcher keeps no picture", () => {
  expect(project.read('android/app/src/main/java/org/communitywarningmap/app/MainActivity.kt')).toMatch(
    /super\.onCreate\(null\)[^}]*setRecentsScreenshotEnabled\(false\)/,
  );
});
