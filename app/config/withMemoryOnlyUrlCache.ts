import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

/**
 * react-native-maps fetches tiles through iOS's shared URL cache, which would keep each tile's address and
 * time on disk: a diary of places. Prebuild fails if Expo's template no longer has the anchor line.
 */
const withMemoryOnlyUrlCache: ConfigPlugin = (config) =>
  withAppDelegate(config, (appDelegate) => {
    appDelegate.modResults.contents = CodeGenerator.mergeContents({
      src: appDelegate.modResults.contents,
      newSrc: '    URLCache.shared = URLCache(memoryCapacity: 16 * 1024 * 1024, diskCapacity: 0)',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'memory-only-url-cache',
      comment: '//',
    }).contents;
    return appDelegate;
  });

export default withMemoryOnlyUrlCache;
