import { CodeGenerator, withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';
import { statSync } from 'node:fs';
import { homedir } from 'node:os';
import { resolve } from 'node:path';

type Environment = Readonly<Record<string, string | undefined>>;

interface Publisher {
  readonly appId: string;
  readonly buildNumber: number;
  readonly appleTeamId: string | undefined;
  readonly androidKey: { readonly keystore: string; readonly alias: string } | undefined;
}

const DEFAULT_APP_ID = 'org.communitywarningmap.app';
const RULES = {
  // Android allows no hyphen, and Apple no underscore.
  APP_ID: [
    /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i,
    'look like org.example.warnings: letters and digits, with a letter after each dot',
  ],
  BUILD_NUMBER: [/^0*[1-9]\d{0,8}$/, 'be a whole number from 1 to 999999999'],
  APPLE_TEAM_ID: [/^[a-z\d]{10}$/i, 'be the ten letters and digits of your Apple developer team'],
} as const;

function androidKeyFrom(environment: Environment): Publisher['androidKey'] {
  const [path, alias] = [environment.ANDROID_KEYSTORE?.trim(), environment.ANDROID_KEY_ALIAS?.trim()];
  if (!path && !alias) return undefined;
  if (!path || !alias) throw new Error('ANDROID_KEYSTORE and ANDROID_KEY_ALIAS must be set together');
  // No shell has expanded a path that comes from `.env`.
  const keystore = resolve(path.replace(/^~(?=\/)/, homedir));
  if (!statSync(keystore, { throwIfNoEntry: false })?.isFile())
    throw new Error(`ANDROID_KEYSTORE must name a file, and there is none at ${keystore}`);
  return { keystore, alias };
}

export function publisherFrom(environment: Environment): Publisher {
  const setting = (name: keyof typeof RULES): string | undefined => {
    const [pattern, rule] = RULES[name];
    const value = environment[name]?.trim() || undefined;
    if (value && !pattern.test(value)) throw new Error(`${name} must ${rule}, not ${JSON.stringify(value)}`);
    return value;
  };
  return {
    appId: setting('APP_ID') ?? DEFAULT_APP_ID,
    buildNumber: Number(setting('BUILD_NUMBER') ?? 1),
    appleTeamId: setting('APPLE_TEAM_ID')?.toUpperCase(),
    androidKey: androidKeyFrom(environment),
  };
}

const groovyText = (text: string): string => `'${text.replace(/[\\']/g, '\\$&')}'`;

/** Gradle reads the passwords from its own environment, so that no generated file holds them. */
function signWith(gradle: string, key: Publisher['androidKey']): string {
  const releaseSigning = /(buildTypes \{.*?release \{.*?signingConfig signingConfigs\.)\w+/s;
  if (!releaseSigning.test(gradle))
    throw new Error("Cannot find the release's signingConfig in build.gradle");
  const src = gradle.replace(releaseSigning, key ? '$1release' : '$1debug');
  const tag = 'release-key';
  if (!key) return CodeGenerator.removeContents({ src, tag }).contents;
  const newSrc = `        release {
            storeFile file(${groovyText(key.keystore)})
            storePassword System.getenv('ANDROID_KEYSTORE_PASSWORD')
            keyAlias ${groovyText(key.alias)}
            keyPassword System.getenv('ANDROID_KEY_PASSWORD') ?: System.getenv('ANDROID_KEYSTORE_PASSWORD')
        }`;
  return CodeGenerator.mergeContents({
    src,
    newSrc,
    tag,
    anchor: /signingConfigs \{/,
    offset: 1,
    comment: '//',
  }).contents;
}

/** Takes the app's id, its build number and whose signature it bears from the settings. */
const withPublisher: ConfigPlugin = (config) => {
  const { appId, buildNumber, appleTeamId, androidKey } = publisherFrom(process.env);
  const ios = { ...config.ios, bundleIdentifier: appId, buildNumber: String(buildNumber), appleTeamId };
  const android = { ...config.android, package: appId, versionCode: buildNumber };
  return withAppBuildGradle({ ...config, ios, android }, (gradle) => {
    gradle.modResults.contents = signWith(gradle.modResults.contents, androidKey);
    return gradle;
  });
};

export default withPublisher;
