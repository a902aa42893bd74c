import { runBestEffort } from '@/helpers/runBestEffort';
import type { Services } from '@/services/services';
import { useDraftStore } from '@/stores/draft.store';
import { useSettingsStore } from '@/stores/settings.store';
import { useStatsStore } from '@/stores/stats.store';

import {
  deleteOtherDrafts,
  type DraftRecord,
  hasDraftRecord,
  readDraftRecord,
} from './storage/draftRecord';
import { finishSave } from './storage/finishSave';
import { readSettings, readStats } from './storage/libraryRecords';
import { openLibrary } from './storage/openLibrary';
import { findStrip } from './storage/stripRecords';
import { expireTemporaryFiles } from './temporaryFiles';

const loadSettings = async (services: Services): Promise<void> => {
  const settings = await readSettings(services, await openLibrary(services));
  if (settings) useSettingsStore.setState(settings);
};

const loadStats = async (services: Services): Promise<void> => {
  const stats = await readStats(services, await openLibrary(services));
  if (stats) useStatsStore.setState(stats);
};

/** Discards a draft whose save committed before the app was killed, so that it is not saved twice. */
const resolvePendingSave = async (
  services: Services,
  { draft, pendingSave }: DraftRecord,
): Promise<void> => {
  if (!pendingSave) return;
  const libraryId = await openLibrary(services);
  const strip = await findStrip(services, libraryId, pendingSave.stripId);
  if (strip?.filePath === pendingSave.filePath)
    await finishSave(services, strip, draft.id);
};

const loadDraft = async (services: Services): Promise<void> => {
  const record = await readDraftRecord(services);
  if (!record) {
    // A record that is present but unreadable still owns its shots.
    if (!(await hasDraftRecord(services)))
      await deleteOtherDrafts(services, null);
    return;
  }
  useDraftStore.setState({ draft: record.draft, isResumePending: true });
  await resolvePendingSave(services, record);
  await deleteOtherDrafts(services, record.draft);
};

/**
 * Loads what the first screen needs: settings, stats and the draft. Its cost does not depend on the
 * strip count. Never rejects: a store whose data cannot be read keeps its defaults.
 */
export const initializeStorage = async (services: Services): Promise<void> => {
  await Promise.allSettled([
    loadSettings(services),
    loadStats(services),
    expireTemporaryFiles(services),
  ]);
  await runBestEffort(() => loadDraft(services));
};
