import { createDraftFromStrip, type Draft } from '@/models/draft';
import { areEditsEqual } from '@/models/editor/edit';
import type { Services } from '@/services/services';
import { useSettingsStore } from '@/stores/settings.store';

import { readStrip } from '../readStrip';

/**
 * Compares `draft` with the strip that it edits, because the undo history does not survive a restart.
 * Resolves with true when that strip cannot be read, since the draft may then be the only copy.
 */
export const hasUnsavedChanges = (
  services: Services,
  draft: Draft,
  sourceStripId: string,
): Promise<boolean> =>
  readStrip(services, sourceStripId).then(
    (strip) =>
      !areEditsEqual(
        draft,
        createDraftFromStrip(strip, useSettingsStore.getState()),
      ),
    () => true,
  );
