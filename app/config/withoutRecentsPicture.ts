import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const NO_PICTURE = `    if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)`;

/** Android takes its picture for the app switcher before JavaScript hears that the app has left the front. */
const withoutRecentsPicture: ConfigPlugin = (config) =>
  withMainActivity(config, (activity) => {
    activity.modResults.contents = CodeGenerator.mergeContents({
      src: activity.modResults.contents,
      newSrc: NO_PICTURE,
      anchor: /super\.onCreate\(/,
      offset: 1,
      tag: 'no-recents-picture',
      comment: '//',
    }).contents;
    return activity;
  });

export default withoutRecentsPicture;
