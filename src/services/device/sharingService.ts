import { shareAsync } from 'expo-sharing';
import Share from 'react-native-share';

import type { SharingService } from '../sharing.service';
import { getFileUri } from './filePaths';

export const sharingService: SharingService = {
  shareFiles: async (paths) => {
    const [firstPath] = paths;
    // On Android, react-native-share silently drops a file outside the cache.
    if (!firstPath || !paths.every((path) => path.startsWith('cache/'))) {
      throw new Error(`Expected paths under "cache", got [${paths.join()}]`);
    }
    // Both libraries take the MIME type from the file extension.
    if (paths.length === 1) {
      await shareAsync(getFileUri(firstPath));
    } else {
      await Share.open({ urls: paths.map(getFileUri), failOnCancel: false });
    }
  },
};
