import { Mutex } from 'async-mutex';

import { runBestEffort } from '@/helpers/runBestEffort';
import { i18n } from '@/i18n/i18n';
import type { Settings } from '@/models/settings';
import type { Services } from '@/services/services';
import { useSettingsStore } from '@/stores/settings.store';
import { showToast } from '@/stores/toast.store';

import { writeLibraryRecord } from './storage/libraryRecords';
import { getLibraryRecordLocation } from './storage/locations';
import { openLibrary } from './storage/openLibrary';

const settingsMutex = new Mutex();

/** Changes the store synchronously, then persists it. Never rejects: a failed write shows a toast. */
export const updateSettings = async (
  services: Services,
  patch: Partial<Settings>,
): Promise<void> => {
  useSettingsStore.setState(patch);
  const isPersisted = await runBestEffort(() =>
    settingsMutex.runExclusive(async () => {
      const libraryId = await openLibrary(services);
      await writeLibraryRecord(
        services,
        getLibraryRecordLocation(libraryId, 'settings'),
        useSettingsStore.getState(),
      );
    }),
  );
  if (!isPersisted) showToast('error', i18n.t('persistence.settingsNotSaved'));
};
