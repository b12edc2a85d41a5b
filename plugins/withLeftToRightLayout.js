const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * With a right-to-left system language, Android would swap `left` and `right` in every style but leave the
 * Skia canvas as it is, so selections, hotspots and text fields would no longer line up with the drawing.
 */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    application.$['tools:replace'] = 'android:supportsRtl';
    return manifestConfig;
  });
};
