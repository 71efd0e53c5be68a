import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

/**
 * react-native-maps fetches tiles through iOS's shared session, which keeps cookies. With one, a tile host
 * could tie together every place that a phone has shown.
 */
const withoutCookies: ConfigPlugin = (config) =>
  withAppDelegate(config, (appDelegate) => {
    appDelegate.modResults.contents = CodeGenerator.mergeContents({
      src: appDelegate.modResults.contents,
      newSrc: '    HTTPCookieStorage.shared.cookieAcceptPolicy = .never',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'no-cookies',
      comment: '//',
    }).contents;
    return appDelegate;
  });

export default withoutCookies;
