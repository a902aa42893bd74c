const { mkdir } = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
} = require('expo/config-plugins');

/** A development build reaches Metro and draws its menu with these, so only release builds remove them. */
const DEVELOPMENT_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const WRITE_STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** Writes the manifest that Gradle merges over every other one in a release build. */
const withReleaseManifest = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const directory = path.join(platformProjectRoot, 'app/src/release');
      await mkdir(directory, { recursive: true });
      await AndroidConfig.Manifest.writeAndroidManifestAsync(
        path.join(directory, 'AndroidManifest.xml'),
        {
          manifest: {
            $: {
              'xmlns:android': 'http://schemas.android.com/apk/res/android',
              'xmlns:tools': 'http://schemas.android.com/tools',
            },
            'uses-permission': DEVELOPMENT_PERMISSIONS.map((name) => ({
              $: { 'android:name': name, 'tools:node': 'remove' },
            })),
          },
        },
      );
      return modConfig;
    },
  ]);

/** Saving to the gallery needs the permission up to Android 10 (API level 29) only. */
const withLimitedStoragePermission = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(
        ({ $ }) => $['android:name'] !== WRITE_STORAGE_PERMISSION,
      ),
      {
        $: {
          'android:name': WRITE_STORAGE_PERMISSION,
          'android:maxSdkVersion': '29',
          'tools:replace': 'android:maxSdkVersion',
        },
      },
    ];
    return modConfig;
  });

module.exports = (config) =>
  withLimitedStoragePermission(withReleaseManifest(config));
