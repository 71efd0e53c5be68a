import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { join } from 'node:path';

const RULES_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** Since Android 12, `allowBackup: false` no longer keeps an app's data from being copied to a new phone. */
const withoutDeviceTransfer: ConfigPlugin = (config) => {
  const withRules = withDangerousMod(config, [
    'android',
    async (project) => {
      const nothing = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
      await XML.writeXMLAsync({
        path: join(project.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES_NAME}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing } },
      });
      return project;
    },
  ]);
  return withAndroidManifest(withRules, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return manifest;
  });
};

export default withoutDeviceTransfer;
