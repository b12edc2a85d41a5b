const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const INSERTIONS = [
  {
    tag: 'nibfolio-discard-replayed-intent',
    anchor: /super\.onCreate\(/,
    offset: 0,
    newSrc: `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) {
      setIntent(android.content.Intent.makeMainActivity(componentName))
    }`,
  },
  {
    tag: 'nibfolio-keep-new-intent',
    anchor: /^class MainActivity/,
    offset: 1,
    newSrc: `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`,
  },
];

/**
 * Android restores an activity with the intent that first started it, and React Native drops a new intent that
 * arrives before JavaScript runs. So `getInitialURL` would repeat an old "Open in Nibfolio" and miss a new one.
 */
module.exports = function withCurrentLaunchIntent(config) {
  return withMainActivity(config, (activityConfig) => {
    const { modResults } = activityConfig;
    for (const insertion of INSERTIONS) {
      modResults.contents = CodeGenerator.mergeContents({
        ...insertion,
        src: modResults.contents,
        comment: '//',
      }).contents;
    }
    return activityConfig;
  });
};
