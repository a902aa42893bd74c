import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCommitEdit } from '@/hooks/editor/useCommitEdit';
import { usePreviewedEdit } from '@/hooks/editor/usePreviewedEdit';
import { DEFAULT_CROP, MAX_CROP_ZOOM } from '@/models/crop';
import { type Draft, getDraftCellSources } from '@/models/draft';
import { type CropDelta, transformCrop } from '@/models/editor/cropTransform';
import { type EditChange, setCrop } from '@/models/editor/edit';
import { LAYOUTS } from '@/models/layout';
import { openTool } from '@/stores/editor.store';

import { IconButton } from '../IconButton';
import { EditSlider } from './EditSlider';
import { MoveButtons } from './MoveButtons';
import { SwapPicker } from './SwapPicker';
import { ToolFrame } from './ToolFrame';

/** As a fraction of the cell's width or height. */
const MOVE_STEP = 0.05;

interface Props {
  draft: Draft;
  cellIndex: number;
}

export const CutTool = ({ draft, cellIndex }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const commitEdit = useCommitEdit();
  const sources = getDraftCellSources(usePreviewedEdit(draft));
  const source = sources[cellIndex];
  if (!source) return null;

  const { cell } = LAYOUTS[draft.design.layoutId];
  const { crop } = source;
  const hasOtherCuts = sources.length > 1;

  const createCropChange = (delta: CropDelta): EditChange =>
    setCrop(cellIndex, transformCrop(source, cell, crop, delta));

  return (
    <ToolFrame title={t('editor.cut.title', { number: cellIndex + 1 })}>
      <View className="flex-row justify-between px-4">
        <MoveButtons
          onMove={({ x, y }) =>
            commitEdit(createCropChange({ x: x * MOVE_STEP, y: y * MOVE_STEP }))
          }
        />
        <IconButton
          icon="restore"
          label={t('editor.cut.reset')}
          onPress={() => commitEdit(setCrop(cellIndex, DEFAULT_CROP))}
        />
        {hasOtherCuts && (
          <IconButton
            icon="skip-next-outline"
            label={t('editor.cut.next')}
            onPress={() =>
              openTool({
                name: 'cut',
                cellIndex: (cellIndex + 1) % sources.length,
              })
            }
          />
        )}
      </View>
      <View>
        <EditSlider
          label={t('editor.cut.zoom')}
          value={crop.zoom}
          valueText={t('editor.cut.zoomValue', { zoom: crop.zoom })}
          min={1}
          max={MAX_CROP_ZOOM}
          step={0.05}
          createChange={(zoom) =>
            createCropChange({ zoomFactor: zoom / crop.zoom })
          }
        />
        {hasOtherCuts && (
          <SwapPicker sources={sources} cell={cell} cellIndex={cellIndex} />
        )}
      </View>
    </ToolFrame>
  );
};
