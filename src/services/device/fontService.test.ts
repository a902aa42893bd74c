import '@test/device/mockFileSystem';

import { Asset } from 'expo-asset';

import { fileService } from './fileService';
import { fontService } from './fontService';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

it('reads the local copy of a font, not its Android resource name', async () => {
  await fileService.writeBytes('cache/font.ttf', Uint8Array.of(0, 1));
  Asset.fromModule.mockReturnValue({
    downloadAsync: async () => ({
      uri: 'node_modules_font',
      localUri: fileService.getUri('cache/font.ttf'),
    }),
  });

  expect([...(await fontService.readFont(7))]).toEqual([0, 1]);
});
