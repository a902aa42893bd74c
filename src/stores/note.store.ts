import { create } from 'zustand';

export interface UnsavedNote {
  text: string;
  hasSaveFailed: boolean;
}

/** Notes that are typed but not yet written, by strip id. They outlive the Viewer. */
export const useNoteStore = create<{
  unsavedNotes: Record<string, UnsavedNote | undefined>;
}>(() => ({ unsavedNotes: {} }));

export const setUnsavedNote = (
  stripId: string,
  note: UnsavedNote | undefined,
): void =>
  useNoteStore.setState(({ unsavedNotes }) => ({
    unsavedNotes: { ...unsavedNotes, [stripId]: note },
  }));
