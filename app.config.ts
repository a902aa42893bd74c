// Expo compiles only this file. The hook lets it import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import permissionPrompts from './assets/permissionPrompts.json';
import { version } from './package.json';
import { colors } from './src/theme/tokens';

const APP_ID = 'app.fourcut.booth';

const locales = Object.fromEntries(
  Object.entries(permissionPrompts).map(([locale, { camera, gallery }]) => [
    locale,
    {
      ios: {
        NSCameraUsageDescription: camera,
        NSPhotoLibraryAddUsageDescription: gallery,
      },
    },
  ]),
);

const config: ExpoConfig = {
  name: 'Four Cut',
  slug: 'four-cut',
  scheme: 'fourcut',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.background,
  primaryColor: colors.accent,
  icon: './assets/images/icon.png',
  updates: { enabled: false },
  locales,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // iPadOS interrupts the camera, and ignores the orientation lock, beside another app.
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      backgroundImage: './assets/images/adaptive-background.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
    },
    permissions: [
      'android.permission.CAMERA',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.VIBRATE',
    ],
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.WAKE_LOCK',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  // expo-audio is left out on purpose: its plugin adds the microphone and background playback.
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 180,
        backgroundColor: colors.background,
      },
    ],
    [
      'expo-localization',
      { supportedLocales: Object.keys(locales), supportsRTL: false },
    ],
    [
      'expo-image-picker',
      {
        // VisionCamera has no plugin, and this one writes the same Info.plist key.
        cameraPermission: permissionPrompts.en.camera,
        photosPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        savePhotosPermission: permissionPrompts.en.gallery,
        photosPermission: false,
        granularPermissions: [],
      },
    ],
    ['./plugins/withAsyncStorageSize', { sizeMb: 512 }],
    './plugins/withoutICloudBackup',
    './plugins/withReleasePermissions',
  ],
};

export default config;
