import '@test/device/mockFileSystem';

import { shareAsync } from 'expo-sharing';
import Share from 'react-native-share';

import { getFileUri } from './filePaths';
import { sharingService } from './sharingService';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

it('shares one file through expo-sharing', async () => {
  await sharingService.shareFiles(['cache/a.jpg']);

  expect(shareAsync).toHaveBeenCalledWith(getFileUri('cache/a.jpg'));
});

it('shares several files in one sheet that may be cancelled', async () => {
  await sharingService.shareFiles(['cache/a.jpg', 'cache/b.png']);

  expect(Share.open).toHaveBeenCalledWith({
    urls: [getFileUri('cache/a.jpg'), getFileUri('cache/b.png')],
    failOnCancel: false,
  });
});

it.each([[[]], [['cache/a.jpg', 'documents/b.jpg']]])(
  'rejects %j',
  async (paths) => {
    await expect(sharingService.shareFiles(paths)).rejects.toThrow(
      'Expected paths under "cache"',
    );
  },
);
