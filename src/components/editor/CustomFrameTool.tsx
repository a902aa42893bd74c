import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { previewEdit } from '@/actions/editor/changeEdit';
import { useCommitEdit } from '@/hooks/editor/useCommitEdit';
import { setCustomFrame, setCustomFrameColor } from '@/models/editor/edit';
import { type Frame, FRAME_STYLES } from '@/models/frame';

import { Chip } from '../Chip';
import { PressableScale } from '../PressableScale';
import { ColorSliders } from './ColorSliders';
import { OptionList } from './OptionList';
import { ToolFrame } from './ToolFrame';

interface Props {
  /** The frame as shown, which follows a drag. */
  frame: Frame;
  /** The frame before the drag. */
  committedFrame: Frame;
}

export const CustomFrameTool = ({
  frame,
  committedFrame,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const commitEdit = useCommitEdit();
  const [chosenColorIndex, setChosenColorIndex] = useState<0 | 1>(0);
  const isSolid = frame.style === 'solid';
  const colorIndices = isSolid ? ([0] as const) : ([0, 1] as const);
  const colorIndex = isSolid ? 0 : chosenColorIndex;

  return (
    <ToolFrame title={t('editor.customFrame.title')}>
      <OptionList isSingleRow label={t('editor.customFrame.style')}>
        {FRAME_STYLES.map((style) => (
          <Chip
            key={style}
            role="radio"
            label={t(`editor.customFrame.styles.${style}`)}
            isSelected={style === frame.style}
            onPress={() => commitEdit(setCustomFrame({ style }))}
          />
        ))}
      </OptionList>
      <View className="flex-row gap-3 pl-3 pr-4">
        <View role="radiogroup" className="w-14 gap-1">
          {colorIndices.map((index) => (
            <PressableScale
              key={index}
              role="radio"
              aria-label={t('editor.customFrame.color', { number: index + 1 })}
              aria-checked={index === colorIndex}
              onPress={() => setChosenColorIndex(index)}
              className={`flex-1 rounded-[18px] border-2 p-0.5 ${index === colorIndex ? 'border-accent' : 'border-transparent'}`}
            >
              <View
                className="flex-1 rounded-tile border border-white/20"
                style={{ backgroundColor: frame.colors[index] }}
              />
            </PressableScale>
          ))}
        </View>
        <ColorSliders
          key={colorIndex}
          value={committedFrame.colors[colorIndex]}
          onChange={(color) =>
            previewEdit(setCustomFrameColor(colorIndex, color))
          }
          onCommit={(color) =>
            commitEdit(setCustomFrameColor(colorIndex, color))
          }
        />
      </View>
    </ToolFrame>
  );
};
