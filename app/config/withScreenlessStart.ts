import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

// - With scenes, neither the launch options nor the app's state tell why iOS launched the app. So this runs
//   at every launch, and whichever comes second, it or the scene, finds the other's host and keeps it.
// - It is queued so that a scene which is about to connect goes first.
// - In a debug build the development launcher chooses the bundle.
// - `RCTDevMenuConfiguration.default()` is nil in a release build, and Swift would trap on passing it.
const START_JAVASCRIPT = `#if !DEBUG
    DispatchQueue.main.async {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration()
      )
    }
#endif`;

/**
 * Expo starts JavaScript only for a scene, and iOS connects none when it relaunches an ended app for a fix.
 * The location task would never run. Prebuild fails if Expo's template no longer has the anchor line.
 */
const withScreenlessStart: ConfigPlugin = (config) =>
  withAppDelegate(config, (appDelegate) => {
    appDelegate.modResults.contents = CodeGenerator.mergeContents({
      src: appDelegate.modResults.contents,
      newSrc: START_JAVASCRIPT,
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      tag: 'screenless-start',
      comment: '//',
    }).contents;
    return appDelegate;
  });

export default withScreenlessStart;
