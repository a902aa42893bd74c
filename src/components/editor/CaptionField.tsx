import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { endMergedStep } from '@/actions/editor/changeEdit';
import { countGraphemes, truncateGraphemes } from '@/helpers/graphemes';
import { useCommitEdit } from '@/hooks/editor/useCommitEdit';
import { MAX_CAPTION_GRAPHEME_COUNT } from '@/models/caption';
import { setCaption } from '@/models/editor/edit';
import { colors } from '@/theme/tokens';

import { AppText } from '../AppText';

const truncateCaption = (text: string): string =>
  truncateGraphemes(text, MAX_CAPTION_GRAPHEME_COUNT);

interface Props {
  text: string;
  autoFocus: boolean;
}

/**
 * The strip takes the first 40 graphemes, but the field keeps all that was typed until it loses focus:
 * rewriting its text, or `maxLength`, would end an input method's composition.
 */
export const CaptionField = ({ text, autoFocus }: Props): ReactElement => {
  const { t } = useTranslation();
  const commitEdit = useCommitEdit();
  const [typedText, setTypedText] = useState(text);
  // They differ after an undo or redo.
  const value = truncateCaption(typedText) === text ? typedText : text;
  const length = countGraphemes(value);
  const max = MAX_CAPTION_GRAPHEME_COUNT;

  const handleChangeText = (nextText: string): void => {
    setTypedText(nextText);
    commitEdit(setCaption({ text: truncateCaption(nextText) }), 'captionText');
  };

  const handleBlur = (): void => {
    setTypedText(text);
    endMergedStep();
  };

  return (
    <View className="gap-1 px-4 py-1">
      <View className="flex-row items-center rounded-tile border border-outline bg-background pr-3">
        <TextInput
          aria-label={t('editor.caption.text')}
          placeholder={t('editor.caption.placeholder')}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          returnKeyType="done"
          // In landscape, Android would cover the strip with a full-screen text editor.
          disableFullscreenUI
          maxFontSizeMultiplier={1.5}
          autoFocus={autoFocus}
          value={value}
          onChangeText={handleChangeText}
          onBlur={handleBlur}
          className="min-h-11 min-w-0 flex-1 px-3 font-medium text-[15px] text-foreground outline-none"
        />
        <AppText size="xs" color={length > max ? 'dangerText' : 'muted'}>
          {t('editor.caption.length', { length, max })}
        </AppText>
      </View>
      {length > max && (
        <AppText role="alert" size="xs" color="dangerText" className="px-1">
          {t('editor.caption.limit', { max })}
        </AppText>
      )}
    </View>
  );
};
