import { pressButtonAndWait } from '@test/controls';
import { createTestServices } from '@test/createTestServices';
import { advanceTime, renderApp } from '@test/renderApp';
import { seedStrips } from '@test/seedStrips';
import {
  createBackupBytes,
  createPickedDocument,
} from '@test/storage/backupFiles';
import { getStripIds } from '@test/storage/libraryState';
import { resetStores } from '@test/zustandMock';
import { screen } from '@testing-library/react-native';

import { getStripFilePath } from '@/actions/stripPaths';

let backupBytes;

beforeAll(async () => {
  const otherPhone = createTestServices();
  await seedStrips(otherPhone, [
    { id: 'shared' },
    { id: 'new-1' },
    { id: 'new-2' },
  ]);
  backupBytes = await createBackupBytes(otherPhone);
  resetStores();
});

const openScreen = async (services = createTestServices()) => {
  await seedStrips(services, [{ id: 'local' }, { id: 'shared' }]);
  await renderApp(services, '/backup');
  await advanceTime(500);
  return services;
};

const pickFile = async (services, bytes) => {
  services.documentPicker.pickZipFile.mockResolvedValueOnce(
    createPickedDocument(services, bytes),
  );
  await pressButtonAndWait('Restore');
};

/** Makes the zip step wait until it is cancelled. */
const stallZip = ({ archive }) =>
  jest
    .spyOn(archive, 'createZip')
    .mockImplementation(
      (_sources, _zipPath, { signal }) =>
        new Promise((_resolve, reject) =>
          signal.addEventListener('abort', reject),
        ),
    );

describe('Create backup', () => {
  it('shares one dated zip', async () => {
    const services = await openScreen();

    await pressButtonAndWait('Create backup');

    expect(services.sharing.sharedFiles).toMatchObject([
      { name: expect.stringMatching(/^FourCut-backup-\d{4}-\d\d-\d\d\.zip$/) },
    ]);
  });

  it('says how many strips were left out', async () => {
    const services = await openScreen();
    await services.files.delete(getStripFilePath('local', 'cut-1.jpg'));

    await pressButtonAndWait('Create backup');

    expect(screen.getByText(/^1 strip was left out/)).toBeOnTheScreen();
  });

  it('can share the same zip again after the share sheet failed', async () => {
    const services = await openScreen();
    services.sharing.shareFiles.mockRejectedValueOnce(
      new Error('No share sheet'),
    );
    await pressButtonAndWait('Create backup');

    await pressButtonAndWait('Share again');

    expect(services.sharing.sharedFiles).toHaveLength(1);
  });

  it('shows the progress of the zip', async () => {
    const services = await openScreen();
    const createZipSpy = stallZip(services);
    await pressButtonAndWait('Create backup');
    const [, , { onProgress }] = createZipSpy.mock.lastCall;

    onProgress(0.5);
    await advanceTime(200);

    // The zip is the last 80% of a backup.
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 60,
    });
    // The next test needs the library lock that this backup holds.
    await pressButtonAndWait('Cancel');
  });

  it('shares nothing when it is cancelled', async () => {
    const services = await openScreen();
    stallZip(services);
    await pressButtonAndWait('Create backup');

    await pressButtonAndWait('Cancel');

    expect(screen.getByText('Backup cancelled')).toBeOnTheScreen();
    expect(services.sharing.shareFiles).not.toHaveBeenCalled();
  });

  it('keeps the screen awake only while it runs', async () => {
    const services = await openScreen();
    const releaseScreen = jest.fn();
    services.display.keepScreenAwake.mockReturnValueOnce(releaseScreen);
    stallZip(services);

    await pressButtonAndWait('Create backup');
    const releaseCountWhileRunning = releaseScreen.mock.calls.length;
    await pressButtonAndWait('Cancel');

    expect(releaseCountWhileRunning).toBe(0);
    expect(releaseScreen).toHaveBeenCalledTimes(1);
  });

  it('can be retried after a failure', async () => {
    const services = await openScreen();
    jest
      .spyOn(services.archive, 'createZip')
      .mockRejectedValueOnce(new Error('Disk full'));
    await pressButtonAndWait('Create backup');

    await pressButtonAndWait('Retry');

    expect(services.sharing.sharedFiles).toHaveLength(1);
  });
});

describe('Restore', () => {
  it('shows what the backup holds and what Replace removes', async () => {
    const services = await openScreen();

    await pickFile(services, backupBytes);

    expect(screen.getByText(/^3 strips · \d+ KB$/)).toBeOnTheScreen();
    expect(
      screen.getByText(/^Removes your 2 current strips/),
    ).toBeOnTheScreen();
  });

  it('reports the added and skipped counts of a merge', async () => {
    const services = await openScreen();
    await pickFile(services, backupBytes);

    await pressButtonAndWait('Merge');

    expect(screen.getByText('Added: 2 · Already here: 1')).toBeOnTheScreen();
  });

  it('replaces only after a confirmation', async () => {
    const services = await openScreen();
    await pickFile(services, backupBytes);

    await pressButtonAndWait('Replace');
    const idsBeforeConfirming = getStripIds();
    await pressButtonAndWait('Replace');

    expect(idsBeforeConfirming).toEqual(['local', 'shared']);
    expect(getStripIds()).toEqual(['shared', 'new-1', 'new-2']);
  });

  it('gives the cause when the file cannot be read', async () => {
    const services = await openScreen();

    await pickFile(services, backupBytes.slice(0, 100));

    expect(screen.getByText('Backup could not be read')).toBeOnTheScreen();
    expect(
      screen.getByText(/^This isn’t a complete zip file/),
    ).toBeOnTheScreen();
  });

  it('is not offered while the library cannot be read', async () => {
    const services = createTestServices();
    jest
      .spyOn(services.keyValue, 'multiGet')
      .mockRejectedValue(new Error('I/O error'));

    await openScreen(services);

    expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
