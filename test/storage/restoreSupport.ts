import { recordStripMade } from '@/actions/recordStats';
import { updateSettings } from '@/actions/updateSettings';

import { createTestServices } from '../createTestServices';
import { seedStrips } from '../seedStrips';
import { resetStores } from '../zustandMock';
import { createBackupBytes } from './backupFiles';
import { restartApp, snapshotLibrary } from './libraryState';

const seedLibrary = async (services, { stripIds, note, leadInSec }) => {
  await restartApp(services);
  const overridesList = stripIds.map((id) => ({
    id,
    note,
    layoutId: 'square',
  }));
  for (const strip of await seedStrips(services, overridesList)) {
    await recordStripMade(services, strip);
  }
  await updateSettings(services, { leadInSec });
  return snapshotLibrary(services);
};

export const seedLocalLibrary = (services) =>
  seedLibrary(services, {
    stripIds: ['local', 'shared'],
    note: 'Local',
    leadInSec: 1,
  });

/** Returns the zip and the library of another phone, which has one id in common with `seedLocalLibrary`. */
export const createOtherPhoneBackup = async () => {
  const services = createTestServices();
  const backupLibrary = await seedLibrary(services, {
    stripIds: ['first', 'second', 'shared'],
    note: 'From the backup',
    leadInSec: 9,
  });
  const backupBytes = await createBackupBytes(services);
  resetStores();
  return { backupBytes, backupLibrary };
};
