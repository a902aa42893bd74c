import '@test/device/mockFileSystem';

import { setPlatform } from '@test/device/platform';
import { getDocumentAsync } from 'expo-document-picker';

import { documentPickerService } from './documentPickerService';
import { fileService } from './fileService';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const pickDocument = async () => {
  await fileService.writeText('cache/picked.zip', 'zip');
  getDocumentAsync.mockResolvedValue({
    assets: [
      { name: 'Backup.zip', uri: fileService.getUri('cache/picked.zip') },
    ],
  });
  return documentPickerService.pickZipFile();
};

it('resolves with null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPickerService.pickZipFile()).toBeNull();
});

it('does not let the picker copy the file', async () => {
  await pickDocument();

  expect(getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ copyToCacheDirectory: false }),
  );
});

it('reports an unknown size as null', async () => {
  expect(await pickDocument()).toMatchObject({
    name: 'Backup.zip',
    byteCount: null,
  });
});

it("moves the picker's own copy on iOS", async () => {
  setPlatform('ios');
  const document = await pickDocument();

  await document.copyTo('documents/staging/backup.zip');

  expect(await fileService.readText('documents/staging/backup.zip')).toBe(
    'zip',
  );
  expect(await fileService.exists('cache/picked.zip')).toBe(false);
});

it("copies the user's file on Android", async () => {
  setPlatform('android');
  const document = await pickDocument();

  await document.copyTo('documents/staging/backup.zip');

  expect(await fileService.readText('documents/staging/backup.zip')).toBe(
    'zip',
  );
  expect(await fileService.exists('cache/picked.zip')).toBe(true);
});
