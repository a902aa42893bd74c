import { createTestServices } from '@test/createTestServices';
import { listTemporaryFiles } from '@test/output/listTemporaryFiles';
import { seedStrips } from '@test/seedStrips';

import {
  getStripExportFile,
  saveFilesToGallery,
  shareFiles,
} from './exportFiles';

const CREATED_AT = new Date(2027, 0, 10, 16, 12, 4).toISOString();

const seedExportFiles = async (stripCount) => {
  const services = createTestServices();
  const strips = await seedStrips(
    services,
    Array(stripCount).fill({ createdAt: CREATED_AT }),
  );
  return { services, files: strips.map(getStripExportFile) };
};

/** Returns options that abort the batch after its first file. */
const createAbortingOptions = () => {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: () => controller.abort() };
};

describe('shareFiles', () => {
  test('shares the unchanged file under a readable name', async () => {
    const { services, files } = await seedExportFiles(1);

    await shareFiles(services, files);

    expect(services.sharing.sharedFiles).toEqual([
      {
        name: 'FourCut-2027-01-10-161204.jpg',
        bytes: await services.files.readBytes(files[0].path),
      },
    ]);
  });

  test('gives strips of the same second different names', async () => {
    const { services, files } = await seedExportFiles(2);

    await shareFiles(services, files);

    expect(services.sharing.sharedFiles.map(({ name }) => name)).toEqual([
      'FourCut-2027-01-10-161204.jpg',
      'FourCut-2027-01-10-161204-2.jpg',
    ]);
  });

  test('shares the readable files in one sheet and counts the missing one', async () => {
    const { services, files } = await seedExportFiles(3);
    await services.files.delete(files[1].path);

    const result = await shareFiles(services, files);

    expect(result).toEqual({ succeededCount: 2, failedCount: 1 });
    expect(services.sharing.shareFiles).toHaveBeenCalledTimes(1);
  });

  test('opens no sheet when every file is missing', async () => {
    const { services, files } = await seedExportFiles(1);
    await services.files.delete(files[0].path);

    await shareFiles(services, files);

    expect(services.sharing.shareFiles).not.toHaveBeenCalled();
  });

  test('opens no sheet and keeps no copy after an abort', async () => {
    const { services, files } = await seedExportFiles(2);

    await shareFiles(services, files, createAbortingOptions());

    expect(services.sharing.shareFiles).not.toHaveBeenCalled();
    expect(await listTemporaryFiles(services)).toEqual([]);
  });
});

describe('saveFilesToGallery', () => {
  test('continues after a failure and reports progress for every file', async () => {
    const { services, files } = await seedExportFiles(3);
    services.gallery.saveFile.mockRejectedValueOnce(new Error('No space'));
    const onProgress = jest.fn();

    const result = await saveFilesToGallery(services, files, { onProgress });

    expect(result).toEqual({ succeededCount: 2, failedCount: 1 });
    expect(onProgress.mock.calls).toEqual([[1], [2], [3]]);
  });

  test('deletes its temporary copies, also after a failure', async () => {
    const { services, files } = await seedExportFiles(2);
    services.gallery.saveFile.mockRejectedValueOnce(new Error('No space'));

    await saveFilesToGallery(services, files);

    expect(await listTemporaryFiles(services)).toEqual([]);
  });

  test('skips the remaining files after an abort', async () => {
    const { services, files } = await seedExportFiles(3);

    const result = await saveFilesToGallery(
      services,
      files,
      createAbortingOptions(),
    );

    expect(result).toEqual({ succeededCount: 1, failedCount: 0 });
  });
});
