import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { countGraphemes } from '@/helpers/graphemes';
import { useNoteDraft } from '@/hooks/viewer/useNoteDraft';
import { MAX_NOTE_GRAPHEME_COUNT } from '@/models/strip';
import { useNoteStore } from '@/stores/note.store';
import { colors } from '@/theme/tokens';

interface Props {
  stripId: string;
  initialText: string;
  onDone: () => void;
}

/** The note's field. It is short enough to fit above the keyboard in landscape. */
export const NoteEditor = ({
  stripId,
  initialText,
  onDone,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const [text, changeText] = useNoteDraft(stripId, initialText);
  const hasSaveFailed = useNoteStore(
    (state) => state.unsavedNotes[stripId]?.hasSaveFailed,
  );
  const length = countGraphemes(text);

  return (
    <View className="w-full max-w-content gap-2 self-center px-4 pb-1 pt-2">
      <View className="flex-row items-center gap-3 pl-1">
        <AppText weight="bold" className="flex-1">
          {t('note.title')}
        </AppText>
        <AppText
          size="xs"
          color={length < MAX_NOTE_GRAPHEME_COUNT ? 'muted' : 'dangerText'}
        >
          {t('note.length', { length, maxLength: MAX_NOTE_GRAPHEME_COUNT })}
        </AppText>
        <Button isCompact label={t('common.done')} onPress={onDone} />
      </View>
      <TextInput
        autoFocus
        multiline
        aria-label={t('note.title')}
        placeholder={t('note.placeholder')}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        textAlignVertical="top"
        maxFontSizeMultiplier={1.5}
        value={text}
        onChangeText={changeText}
        className="h-[90px] rounded-tile bg-control px-3.5 py-3 font-medium text-base text-foreground"
      />
      {hasSaveFailed && (
        <AppText role="alert" size="xs" color="dangerText" className="px-1">
          {t('note.saveFailed')}
        </AppText>
      )}
    </View>
  );
};
