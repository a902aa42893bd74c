import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { saveNote } from '@/actions/saveNote';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { PressableScale } from '@/components/PressableScale';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useServices } from '@/hooks/useServices';
import { useNoteStore } from '@/stores/note.store';

interface Props {
  stripId: string;
  text: string;
  onEdit: () => void;
}

/** The start of the note, or the invitation to add one. */
export const NoteRow = ({ stripId, text, onEdit }: Props): ReactElement => {
  const { t } = useTranslation();
  const services = useServices();
  const maxLineCount = useIsLandscape() ? 5 : 2;
  const hasSaveFailed = useNoteStore(
    (state) => state.unsavedNotes[stripId]?.hasSaveFailed,
  );

  return (
    <View className="flex-1 flex-row items-center gap-2">
      <PressableScale
        aria-label={text ? t('note.edit', { note: text }) : undefined}
        pressedScale={0.99}
        onPress={onEdit}
        className="min-h-[52px] flex-1 flex-row items-center gap-2.5"
      >
        <Icon
          name={text ? 'note-text-outline' : 'note-plus-outline'}
          size={18}
          color={hasSaveFailed ? 'dangerText' : 'muted'}
        />
        <View className="flex-1">
          <AppText
            size="sm"
            color={text ? 'foreground' : 'muted'}
            numberOfLines={hasSaveFailed ? 1 : maxLineCount}
          >
            {text || t('note.add')}
          </AppText>
          {hasSaveFailed && (
            <AppText size="xs" color="dangerText">
              {t('note.unsaved')}
            </AppText>
          )}
        </View>
      </PressableScale>
      {hasSaveFailed && (
        <IconButton
          icon="refresh"
          label={t('common.retry')}
          onPress={() => void saveNote(services, stripId)}
        />
      )}
    </View>
  );
};
