const { withAndroidManifest } = require('expo/config-plugins');

const FEATURE_NAMES = [
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
  'android.hardware.microphone',
];

/** Google Play infers these features from the permissions, and would hide the app from a tablet that lacks one. */
module.exports = function withOptionalHardware(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    manifestConfig.modResults.manifest['uses-feature'] = FEATURE_NAMES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    return manifestConfig;
  });
};
