import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

/**
 * `fetch` would leave a second copy of the streets in iOS's shared cache, where Reset App cannot reach it,
 * and it has no option against that. Prebuild fails if Expo's template loses the anchor line.
 */
const withoutHttpDiskCache: ConfigPlugin = (config) =>
  withAppDelegate(config, (appDelegate) => {
    appDelegate.modResults.contents = CodeGenerator.mergeContents({
      src: appDelegate.modResults.contents,
      newSrc: '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'no-http-disk-cache',
      comment: '//',
    }).contents;
    return appDelegate;
  });

export default withoutHttpDiskCache;
