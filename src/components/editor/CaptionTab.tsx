import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCommitEdit } from '@/hooks/editor/useCommitEdit';
import { type Caption, CAPTION_MODES } from '@/models/caption';
import { setCaption } from '@/models/editor/edit';

import { Chip } from '../Chip';
import { CaptionField } from './CaptionField';
import { CaptionFontPicker } from './CaptionFontPicker';
import { CaptionPositionPicker } from './CaptionPositionPicker';
import { OptionList } from './OptionList';

interface Props {
  caption: Caption;
  /** Leaves only the text field, so that the strip keeps the space above the keyboard. */
  isKeyboardVisible: boolean;
}

export const CaptionTab = ({
  caption,
  isKeyboardVisible,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const commitEdit = useCommitEdit();
  // Choosing Text opens the keyboard; returning to this tab does not.
  const [hasChosenMode, setHasChosenMode] = useState(false);

  const selectMode = (mode: Caption['mode']): void => {
    setHasChosenMode(true);
    commitEdit(setCaption({ mode }));
  };

  return (
    <View className="gap-1">
      {!isKeyboardVisible && (
        <OptionList
          label={t('editor.caption.mode')}
          initialScrollFraction={
            CAPTION_MODES.indexOf(caption.mode) / CAPTION_MODES.length
          }
        >
          {CAPTION_MODES.map((mode) => (
            <Chip
              key={mode}
              role="radio"
              label={t(`editor.caption.modes.${mode}`)}
              isSelected={mode === caption.mode}
              onPress={() => selectMode(mode)}
            />
          ))}
        </OptionList>
      )}
      {caption.mode === 'text' && (
        <CaptionField
          text={caption.text}
          autoFocus={hasChosenMode && caption.text === ''}
        />
      )}
      {!isKeyboardVisible && (
        <View className="flex-row gap-4 px-4 py-1">
          <CaptionFontPicker
            value={caption.font}
            onChange={(font) => commitEdit(setCaption({ font }))}
          />
          <CaptionPositionPicker
            value={caption.position}
            onChange={(position) => commitEdit(setCaption({ position }))}
          />
        </View>
      )}
    </View>
  );
};
