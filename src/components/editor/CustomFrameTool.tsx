import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { previewEdit } from '@/actions/editor/changeEdit';
import { useCommitEdit } from '@/hooks/editor/useCommitEdit';
import {
  type Edit,
  setCustomFrame,
  setCustomFrameColor,
} from '@/models/editor/edit';
import { FRAME_STYLES, resolveFrame } from '@/models/frame';

import { Chip } from '../Chip';
import { ColorSliders } from './ColorSliders';
import { FrameSwatches } from './FrameSwatches';
import { OptionList } from './OptionList';
import { ToolFrame } from './ToolFrame';

interface Props {
  edit: Edit;
}

export const CustomFrameTool = ({ edit }: Props): ReactElement => {
  const { t } = useTranslation();
  const commitEdit = useCommitEdit();
  const [chosenColorIndex, setChosenColorIndex] = useState<0 | 1>(0);
  const frame = resolveFrame(edit.design);
  const colorIndex = frame.style === 'solid' ? 0 : chosenColorIndex;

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
        <FrameSwatches
          edit={edit}
          selectedIndex={colorIndex}
          onSelect={setChosenColorIndex}
        />
        <ColorSliders
          key={colorIndex}
          value={frame.colors[colorIndex]}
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
