import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { FontService } from '../font.service';

export const fontService: FontService = {
  readFont: async (assetModule) => {
    // No network is used in a release build: Android copies the raw resource into the cache, and
    // iOS returns the file in the app bundle.
    const { name, localUri } =
      await Asset.fromModule(assetModule).downloadAsync();
    if (localUri === null) throw new Error(`Font "${name}" has no localUri`);
    return new File(localUri).bytes();
  },
  getFallbackFonts: () => ({}),
};
