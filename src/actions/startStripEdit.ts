import { runBestEffort } from '@/helpers/runBestEffort';
import {
  createDraftFromStrip,
  getDraftDirectory,
  getShotPath,
} from '@/models/draft';
import type { Services } from '@/services/services';
import { useSettingsStore } from '@/stores/settings.store';

import { startDraft } from './draft';
import { readStrip } from './readStrip';
import { getStripFilePath } from './stripPaths';

/**
 * Starts a draft at the `editing` stage from a saved strip, replacing any other draft. The draft has
 * its own copies of the cuts, so it outlives the strip. Rejects when a cut cannot be copied.
 */
export const startStripEdit = async (
  services: Services,
  stripId: string,
): Promise<void> => {
  const { files } = services;
  const strip = await readStrip(services, stripId);
  const draft = createDraftFromStrip(strip, useSettingsStore.getState());
  try {
    for (const { filePath } of strip.cuts) {
      await files.copy(
        getStripFilePath(stripId, filePath),
        getShotPath(draft.id, filePath),
      );
    }
  } catch (error) {
    await runBestEffort(() => files.delete(getDraftDirectory(draft.id)));
    throw error;
  }
  await startDraft(services, draft);
};
