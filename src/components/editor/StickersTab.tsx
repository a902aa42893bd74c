import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addSticker } from '@/actions/editor/changeStickers';
import { useIsWide } from '@/hooks/useIsWide';
import { useServices } from '@/hooks/useServices';
import { STICKER_SET_IDS, type StickerSetId } from '@/models/sticker';
import { getGlyphIds } from '@/models/stickers/catalog';
import { openTool, selectSticker, useEditorStore } from '@/stores/editor.store';

import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { PressableScale } from '../PressableScale';
import { StickerGlyph } from '../StickerGlyph';
import { OptionList } from './OptionList';

interface Props {
  stickerCount: number;
}

export const StickersTab = ({ stickerCount }: Props): ReactElement => {
  const { t } = useTranslation();
  const services = useServices();
  const glyphSize = useIsWide() ? 60 : 46;
  const selectedIndex = useEditorStore((state) => state.selectedStickerIndex);
  const [setId, selectSet] = useState<StickerSetId>('hearts');

  const openStickerTool = (): void => {
    selectSticker(selectedIndex ?? stickerCount - 1);
    openTool({ name: 'sticker' });
  };

  return (
    <View className="gap-1">
      <OptionList label={t('editor.stickers.sets')}>
        {STICKER_SET_IDS.map((id) => (
          <Chip
            key={id}
            role="radio"
            label={t(`stickers.sets.${id}`)}
            isSelected={id === setId}
            onPress={() => selectSet(id)}
          />
        ))}
      </OptionList>
      <View className="flex-row items-center">
        <View className="flex-1">
          <OptionList key={setId}>
            {getGlyphIds(setId).map((glyphId) => (
              <PressableScale
                key={glyphId}
                aria-label={t(`stickers.glyphs.${glyphId}`)}
                pressedScale={0.85}
                onPress={() => void addSticker(services, { setId, glyphId })}
                className="p-0.5"
              >
                <StickerGlyph
                  setId={setId}
                  glyphId={glyphId}
                  size={glyphSize}
                />
              </PressableScale>
            ))}
          </OptionList>
        </View>
        <View className="border-l border-control pl-2 pr-4">
          <IconButton
            icon="cursor-move"
            label={t('editor.stickers.adjust')}
            disabled={stickerCount === 0}
            onPress={openStickerTool}
          />
        </View>
      </View>
    </View>
  );
};
