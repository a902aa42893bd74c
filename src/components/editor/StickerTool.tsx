import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { deleteSticker } from '@/actions/editor/changeStickers';
import { useCommitEdit } from '@/hooks/editor/useCommitEdit';
import { useServices } from '@/hooks/useServices';
import type { Design } from '@/models/design';
import { replaceSticker } from '@/models/editor/edit';
import {
  type StickerDelta,
  transformSticker,
} from '@/models/editor/stickerTransform';
import type { Sticker } from '@/models/sticker';
import { computeStripGeometry } from '@/models/stripGeometry';
import { selectSticker } from '@/stores/editor.store';

import { IconButton } from '../IconButton';
import { getStickerLabel } from './getStickerLabel';
import { MoveButtons } from './MoveButtons';
import { ToolFrame } from './ToolFrame';

/** In pixels at 1×. */
const MOVE_STEP_PX = 30;

const TRANSFORM_BUTTONS = [
  { name: 'smaller', icon: 'minus', delta: { scaleFactor: 1 / 1.2 } },
  { name: 'larger', icon: 'plus', delta: { scaleFactor: 1.2 } },
  { name: 'rotateLeft', icon: 'rotate-left', delta: { rotation: -15 } },
  { name: 'rotateRight', icon: 'rotate-right', delta: { rotation: 15 } },
] as const;

interface Props {
  design: Design;
  sticker: Sticker;
  stickerIndex: number;
}

/** Does with buttons everything that the gestures and handles do. */
export const StickerTool = ({
  design,
  sticker,
  stickerIndex,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const services = useServices();
  const commitEdit = useCommitEdit();
  const { width, height } = computeStripGeometry(design);
  const stickerCount = design.stickers.length;

  const applyDelta = (delta: StickerDelta): void =>
    commitEdit(replaceSticker(stickerIndex, transformSticker(sticker, delta)));

  return (
    <ToolFrame title={getStickerLabel(t, sticker, stickerIndex)}>
      <View className="flex-row justify-between px-4">
        <MoveButtons
          onMove={({ x, y }) =>
            applyDelta({
              x: (x * MOVE_STEP_PX) / width,
              y: (y * MOVE_STEP_PX) / height,
            })
          }
        />
        <IconButton
          icon="skip-next-outline"
          label={t('editor.stickers.next')}
          disabled={stickerCount === 1}
          onPress={() => selectSticker((stickerIndex + 1) % stickerCount)}
        />
      </View>
      <View className="flex-row justify-between px-4">
        {TRANSFORM_BUTTONS.map(({ name, icon, delta }) => (
          <IconButton
            key={name}
            icon={icon}
            label={t(`editor.stickers.${name}`)}
            onPress={() => applyDelta(delta)}
          />
        ))}
        <IconButton
          icon="trash-can-outline"
          color="dangerText"
          label={t('editor.stickers.delete')}
          onPress={() => void deleteSticker(services, stickerIndex)}
        />
      </View>
    </ToolFrame>
  );
};
