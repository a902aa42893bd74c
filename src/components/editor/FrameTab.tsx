import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCommitEdit } from '@/hooks/editor/useCommitEdit';
import type { Design } from '@/models/design';
import { setCustomFrame, setDesign } from '@/models/editor/edit';
import { PRESET_FRAME_IDS, PRESET_FRAMES } from '@/models/frame';
import { openTool } from '@/stores/editor.store';

import { FrameSwatch } from '../FrameSwatch';
import { Icon } from '../Icon';
import { OptionList } from './OptionList';
import { OptionTile, TILE_PICTURE_SIZE } from './OptionTile';

const SPECTRUM = [
  '#FF6F9C',
  '#FFB84D',
  '#5FE0A0',
  '#4DA3FF',
  '#B76BFF',
] as const;

interface Props {
  design: Design;
}

export const FrameTab = ({ design }: Props): ReactElement => {
  const { t } = useTranslation();
  const commitEdit = useCommitEdit();
  const { frameId, customFrame } = design;
  const presetIndex = PRESET_FRAME_IDS.findIndex((id) => id === frameId);

  const openCustomFrame = (): void => {
    commitEdit(setCustomFrame({}));
    openTool({ name: 'customFrame' });
  };

  return (
    <OptionList
      label={t('editor.tabs.frame')}
      initialScrollFraction={(presetIndex + 1) / (PRESET_FRAME_IDS.length + 1)}
    >
      <OptionTile
        label={t('frames.custom')}
        isSelected={frameId === 'custom'}
        onPress={openCustomFrame}
      >
        {customFrame ? (
          <FrameSwatch frame={customFrame} size={TILE_PICTURE_SIZE} />
        ) : (
          <LinearGradient
            colors={SPECTRUM}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 1 }}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View className="absolute size-7 items-center justify-center rounded-full bg-black/40">
          <Icon
            name={customFrame ? 'pencil' : 'plus'}
            size={18}
            color="white"
          />
        </View>
      </OptionTile>
      {PRESET_FRAME_IDS.map((presetId) => (
        <OptionTile
          key={presetId}
          label={t(`frames.${presetId}`)}
          isSelected={presetId === frameId}
          onPress={() => commitEdit(setDesign({ frameId: presetId }))}
        >
          <FrameSwatch
            frame={PRESET_FRAMES[presetId]}
            size={TILE_PICTURE_SIZE}
          />
        </OptionTile>
      ))}
    </OptionList>
  );
};
