import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const KEEP_NOTHING = `    URLCache.shared = URLCache(memoryCapacity: 16 * 1024 * 1024, diskCapacity: 0)
    HTTPCookieStorage.shared.cookieAcceptPolicy = .never`;

/**
 * react-native-maps fetches tiles through iOS's shared session. Its disk cache would be a diary of places,
 * and a cookie would let the tile host keep one. Prebuild fails if Expo's template loses the anchor line.
 */
const withForgetfulTileRequests: ConfigPlugin = (config) =>
  withAppDelegate(config, (appDelegate) => {
    appDelegate.modResults.contents = CodeGenerator.mergeContents({
      src: appDelegate.modResults.contents,
      newSrc: KEEP_NOTHING,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'forgetful-tile-requests',
      comment: '//',
    }).contents;
    return appDelegate;
  });

export default withForgetfulTileRequests;
