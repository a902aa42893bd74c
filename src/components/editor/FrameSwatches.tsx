import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePreviewedEdit } from '@/hooks/editor/usePreviewedEdit';
import type { Edit } from '@/models/editor/edit';
import { resolveFrame } from '@/models/frame';

import { PressableScale } from '../PressableScale';

interface Props {
  edit: Edit;
  selectedIndex: 0 | 1;
  onSelect: (colorIndex: 0 | 1) => void;
}

/** The frame's one or two colours. The selected one follows the colour sliders. */
export const FrameSwatches = ({
  edit,
  selectedIndex,
  onSelect,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { style, colors } = resolveFrame(usePreviewedEdit(edit).design);
  const colorIndices = style === 'solid' ? ([0] as const) : ([0, 1] as const);

  return (
    <View role="radiogroup" className="w-14 gap-1">
      {colorIndices.map((index) => (
        <PressableScale
          key={index}
          role="radio"
          aria-label={t('editor.customFrame.color', { number: index + 1 })}
          aria-checked={index === selectedIndex}
          onPress={() => onSelect(index)}
          className={`flex-1 rounded-[18px] border-2 p-0.5 ${index === selectedIndex ? 'border-accent' : 'border-transparent'}`}
        >
          <View
            className="flex-1 rounded-tile border border-white/20"
            style={{ backgroundColor: colors[index] }}
          />
        </PressableScale>
      ))}
    </View>
  );
};
