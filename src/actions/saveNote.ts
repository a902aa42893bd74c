import { runBestEffort } from '@/helpers/runBestEffort';
import { i18n } from '@/i18n/i18n';
import type { Services } from '@/services/services';
import { setUnsavedNote, useNoteStore } from '@/stores/note.store';
import { showToast } from '@/stores/toast.store';

import { updateStrip } from './updateStrip';

/** Writes the strip's unsaved note, if it has one. Never rejects: after a failure the text stays in the store. */
export const saveNote = async (
  services: Services,
  stripId: string,
): Promise<void> => {
  const note = useNoteStore.getState().unsavedNotes[stripId];
  if (!note) return;

  const hasSaved = await runBestEffort(() =>
    updateStrip(services, stripId, { note: note.text.trim() }),
  );
  // Text that was typed during the write has a save of its own.
  if (useNoteStore.getState().unsavedNotes[stripId] !== note) return;

  if (hasSaved) {
    setUnsavedNote(stripId, undefined);
  } else {
    setUnsavedNote(stripId, { ...note, hasSaveFailed: true });
    showToast('error', i18n.t('note.saveFailed'));
  }
};
