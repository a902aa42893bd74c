import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

/** Returns the manifests that installed packages contribute to a release build. */
const findLibraryManifests = (): string[] => {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .filter((directory) => directory.startsWith('node_modules/'))
    .flatMap((directory) =>
      ['android/src/main', 'android/src/release', 'ReactAndroid/src/main'].map(
        (sourceSet) =>
          path.resolve(directory, sourceSet, 'AndroidManifest.xml'),
      ),
    )
    .filter(existsSync);
};

/**
 * Applies the rule of Gradle's manifest merger: the declaration with the highest priority decides.
 * Returns each remaining permission with its `maxSdkVersion`, or null without one. Manifests inside
 * Maven dependencies are not in `node_modules`, so they are not counted.
 */
export const readReleasePermissions = async (
  appSourceDirectory: string,
): Promise<Record<string, string | null>> => {
  const pathsByAscendingPriority = [
    ...findLibraryManifests(),
    path.join(appSourceDirectory, 'main/AndroidManifest.xml'),
    path.join(appSourceDirectory, 'release/AndroidManifest.xml'),
  ];
  const permissions = new Map<string, string | null>();

  for (const manifestPath of pathsByAscendingPriority) {
    const { manifest } =
      await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    for (const permission of manifest['uses-permission'] ?? []) {
      const attributes: Record<string, string | undefined> = permission.$;
      const name = permission.$['android:name'];
      if (attributes['tools:node'] === 'remove') {
        permissions.delete(name);
      } else {
        permissions.set(name, attributes['android:maxSdkVersion'] ?? null);
      }
    }
  }
  return Object.fromEntries(permissions);
};
