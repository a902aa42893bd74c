import { useState } from 'react';

import { type Draft, getDraftCellSources } from '@/models/draft';
import { useDraftStore } from '@/stores/draft.store';

/**
 * Returns the draft, or null unless every cell has a photo. It keeps the last draft after a save or
 * discard has emptied the store, so that the screen does not change while it slides away.
 */
export const useEditorDraft = (): Draft | null => {
  const draft = useDraftStore((state) => state.draft);
  const [lastDraft, setLastDraft] = useState(draft);
  if (draft && draft !== lastDraft) setLastDraft(draft);

  const shownDraft = draft ?? lastDraft;
  return shownDraft && getDraftCellSources(shownDraft).every(Boolean)
    ? shownDraft
    : null;
};
