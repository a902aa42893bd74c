import { useEffect, useState } from 'react';

import { saveNote } from '@/actions/saveNote';
import { countGraphemes, truncateGraphemes } from '@/helpers/graphemes';
import { MAX_NOTE_GRAPHEME_COUNT } from '@/models/strip';
import { setUnsavedNote } from '@/stores/note.store';

import { useServices } from '../useServices';

const AUTOSAVE_DELAY_MS = 800;

/**
 * Returns the text of a note field and its change handler. The note is saved after a pause in
 * typing, when the app leaves the foreground, and on unmount.
 */
export const useNoteDraft = (
  stripId: string,
  initialText: string,
): [string, (text: string) => void] => {
  const services = useServices();
  const [text, setText] = useState(initialText);

  useEffect(() => {
    const timer = setTimeout(
      () => void saveNote(services, stripId),
      AUTOSAVE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [services, stripId, text]);

  useEffect(() => {
    const removeListener = services.system.addAppStatusListener((status) => {
      if (status !== 'active') void saveNote(services, stripId);
    });
    return () => {
      removeListener();
      void saveNote(services, stripId);
    };
  }, [services, stripId]);

  const changeText = (inputText: string): void => {
    const nextText = truncateGraphemes(inputText, MAX_NOTE_GRAPHEME_COUNT);
    // Truncating an insertion into a full note would delete the note's last character.
    const isFull = countGraphemes(text) >= MAX_NOTE_GRAPHEME_COUNT;
    if (isFull && nextText !== inputText) return;
    setText(nextText);
    setUnsavedNote(stripId, { text: nextText, hasSaveFailed: false });
  };

  return [text, changeText];
};
