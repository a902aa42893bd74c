import { useRouter } from 'expo-router';
import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { StripToolbar } from '@/components/library/StripToolbar';
import { useStripDeletion } from '@/components/library/useStripDeletion';
import { Panel } from '@/components/Panel';
import { useBackGuard } from '@/hooks/useBackGuard';
import type { StripSummary } from '@/models/stripSummary';
import { useNoteStore } from '@/stores/note.store';

import { NoteEditor } from './NoteEditor';
import { NoteRow } from './NoteRow';

interface Props {
  summary: StripSummary;
  isEditingNote: boolean;
  onEditingNoteChange: (isEditingNote: boolean) => void;
  pageButtons: ReactNode;
}

/** The note above the toolbar, or the note's editor instead of both. */
export const ViewerControls = ({
  summary,
  isEditingNote,
  onEditingNoteChange,
  pageButtons,
}: Props): ReactElement => {
  const router = useRouter();
  const { requestDeletion, deletionSheets } = useStripDeletion();
  const { id } = summary;
  const note = useNoteStore(
    (state) => state.unsavedNotes[id]?.text ?? summary.note,
  );
  const closeEditor = (): void => onEditingNoteChange(false);

  useBackGuard(isEditingNote, closeEditor);

  if (isEditingNote) {
    return (
      <Panel>
        <NoteEditor
          key={id}
          stripId={id}
          initialText={note}
          onDone={closeEditor}
        />
      </Panel>
    );
  }
  return (
    <View>
      <View className="w-full max-w-content flex-row items-center self-center px-5 pb-1.5">
        <NoteRow
          stripId={id}
          text={note}
          onEdit={() => onEditingNoteChange(true)}
        />
        {pageButtons}
      </View>
      <StripToolbar
        strips={[summary]}
        onMakeGif={() => router.navigate(`/gif/${id}`)}
        onDelete={requestDeletion}
      />
      {deletionSheets}
    </View>
  );
};
