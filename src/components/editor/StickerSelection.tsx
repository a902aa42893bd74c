import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { deleteSticker } from '@/actions/editor/changeStickers';
import type { StickerDrag } from '@/hooks/editor/useStickerGestures';
import { useServices } from '@/hooks/useServices';
import type { StripViewport } from '@/models/editor/stickerGeometry';
import type { Sticker } from '@/models/sticker';

import { Icon, type IconName } from '../Icon';
import { PressableScale } from '../PressableScale';
import { StickerHandle } from './StickerHandle';
import { StickerOverlay } from './StickerOverlay';

const HandleBadge = ({ icon }: { icon: IconName }): ReactElement => (
  <View className="m-2.5 size-6 items-center justify-center rounded-full border border-black/20 bg-white">
    <Icon name={icon} size={15} color="background" />
  </View>
);

interface Props {
  sticker: Sticker;
  stickerIndex: number;
  viewport: StripViewport;
  drag: SharedValue<StickerDrag | null>;
  resizeGesture: PanGesture;
}

export const StickerSelection = ({
  sticker,
  stickerIndex,
  viewport,
  drag,
  resizeGesture,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const services = useServices();
  const shownSticker = useDerivedValue(() => {
    const current = drag.get();
    return current?.index === stickerIndex ? current.sticker : sticker;
  });

  return (
    <>
      <StickerOverlay
        setId={sticker.setId}
        glyphId={sticker.glyphId}
        sticker={shownSticker}
        viewport={viewport}
      />
      <StickerHandle name="delete" sticker={shownSticker} viewport={viewport}>
        <PressableScale
          aria-label={t('common.delete')}
          onPress={() => void deleteSticker(services, stickerIndex)}
        >
          <HandleBadge icon="close" />
        </PressableScale>
      </StickerHandle>
      <StickerHandle name="resize" sticker={shownSticker} viewport={viewport}>
        <GestureDetector gesture={resizeGesture}>
          <View aria-hidden collapsable={false} testID="sticker-resize-handle">
            <HandleBadge icon="arrow-top-left-bottom-right" />
          </View>
        </GestureDetector>
      </StickerHandle>
    </>
  );
};
