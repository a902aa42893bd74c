import { createTestServices } from '@test/createTestServices';
import { seedStrip } from '@test/seedStrips';

import { setUnsavedNote, useNoteStore } from '@/stores/note.store';

import { readStrip } from './readStrip';
import { saveNote } from './saveNote';

const typeNote = (stripId, text) =>
  setUnsavedNote(stripId, { text, hasSaveFailed: false });

test('writes the note without its surrounding white space', async () => {
  const services = createTestServices();
  const { id } = await seedStrip(services);
  typeNote(id, ' First snow\n');

  await saveNote(services, id);

  expect((await readStrip(services, id)).note).toBe('First snow');
});

test('keeps text that was typed during the write', async () => {
  const services = createTestServices();
  const { id } = await seedStrip(services);
  typeNote(id, 'First');

  const savePromise = saveNote(services, id);
  typeNote(id, 'First snow');
  await savePromise;

  expect(useNoteStore.getState().unsavedNotes[id].text).toBe('First snow');
});
