import plist from '@expo/plist';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { publisherFrom } from '../withPublisher';
import { EXPO, scratchProject } from './scratchProject';

test('with no settings it is build 1 of the project’s own id', () => {
  expect(publisherFrom({ APP_ID: ' ' })).toEqual({ appId: 'org.communitywarningmap.app', buildNumber: 1 });
});

test.each([
  [{ APP_ID: 'warnings' }, /APP_ID must look like/],
  [{ APP_ID: 'org.my-town.warnings' }, /APP_ID must look like/],
  [{ APP_ID: 'org.5th.warnings' }, /APP_ID must look like/],
  [{ BUILD_NUMBER: '1.2' }, /BUILD_NUMBER must be a whole number/],
  [{ BUILD_NUMBER: '0' }, /BUILD_NUMBER must be a whole number/],
  [{ APPLE_TEAM_ID: 'Our Town' }, /APPLE_TEAM_ID must be/],
  [{ ANDROID_KEY_ALIAS: 'pilot' }, /must be set together/],
  [{ ANDROID_KEYSTORE: 'missing.keystore', ANDROID_KEY_ALIAS: 'pilot' }, /none at .*missing\.keystore/],
])('%j is refused', (environment, message) => {
  expect(() => publisherFrom(environment)).toThrow(message);
});

describe("prebuild's files", () => {
  let project, gradle;
  beforeAll(() => {
    project = scratchProject();
    writeFileSync(join(project.root, "our town's $&.keystore"), '');
    const { status, stderr } = project.run([EXPO, 'prebuild', '--no-install'], {
      TILE_URL: 'http://127.0.0.1:9/{z}/{x}/{y}.png',
      APP_ID: ' org.example.warnings ',
      BUILD_NUMBER: '17',
      APPLE_TEAM_ID: 'abcde12345',
      ANDROID_KEYSTORE: "our town's $&.keystore",
      ANDROID_KEY_ALIAS: 'pilot',
      ANDROID_KEYSTORE_PASSWORD: 'open sesame',
    });
    if (status !== 0) throw new Error(stderr);
    gradle = project.read('android/app/build.gradle');
  });
  afterAll(() => project.remove());

  test('Android has the id and the build number', () => {
    expect(gradle).toMatch(/applicationId ['"]org\.example\.warnings['"][^}]*versionCode 17\n/);
  });

  test('a release is signed with the key, whose password is not written down', () => {
    expect(gradle).toMatch(
      /signingConfigs \{[^}]*release \{\s*storeFile file\('\/.*\/our town\\'s \$&\.keystore'\)[^}]*keyAlias 'pilot'/,
    );
    expect(gradle).toMatch(
      /buildTypes \{\s*debug \{[^}]*signingConfigs\.debug\s*\}\s*release \{[^}]*signingConfigs\.release\n/,
    );
    expect(gradle).not.toContain('open sesame');
  });

  test('iOS has the id, the build number and the team', () => {
    const xcode = project.read('ios/CommunityWarningMap.xcodeproj/project.pbxproj');
    const valuesOf = (name) => xcode.match(new RegExp(`(?<=${name} = "?)[\\w.]+`, 'g'));
    expect(valuesOf('PRODUCT_BUNDLE_IDENTIFIER')).toEqual(['org.example.warnings', 'org.example.warnings']);
    expect(valuesOf('DEVELOPMENT_TEAM')).toEqual(['ABCDE12345', 'ABCDE12345']);
    expect(plist.parse(project.read('ios/CommunityWarningMap/Info.plist')).CFBundleVersion).toBe('17');
  });
});
