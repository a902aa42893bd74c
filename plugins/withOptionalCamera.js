const { withAndroidManifest } = require('expo/config-plugins');

const FEATURES = [
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
];

/**
 * The CAMERA permission implies a back camera with autofocus, and Google Play would hide the app
 * from other devices. It works with a front camera alone, or with imported photos.
 */
module.exports = (config) =>
  withAndroidManifest(config, (modConfig) => {
    modConfig.modResults.manifest['uses-feature'] = FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    return modConfig;
  });
