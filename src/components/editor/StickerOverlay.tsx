import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import {
  getStickerCenter,
  getStickerOutlineSize,
  type StripViewport,
} from '@/models/editor/stickerGeometry';
import { type Sticker, STICKER_SIZE_PX } from '@/models/sticker';
import type { GlyphReference } from '@/models/stickers/catalog';
import { colors } from '@/theme/tokens';

import { StickerGlyph } from '../StickerGlyph';

/** The SVG is laid out once at this scale and then transformed, so a pinch needs no React render. */
const LAYOUT_SCALE = 3;

interface Props extends GlyphReference {
  sticker: DerivedValue<Sticker>;
  viewport: StripViewport;
}

/** The selected sticker and its outline. The strip's edges clip the sticker, as in the export. */
export const StickerOverlay = ({
  setId,
  glyphId,
  sticker,
  viewport,
}: Props): ReactElement => {
  const { x: left, y: top, width, height } = viewport;
  const glyphSize = LAYOUT_SCALE * STICKER_SIZE_PX * viewport.pointsPerPixel;

  const glyphStyle = useAnimatedStyle(() => {
    const { x, y, scale, rotation } = sticker.get();
    return {
      transform: [
        { translateX: x * width - glyphSize / 2 },
        { translateY: y * height - glyphSize / 2 },
        { rotate: `${rotation}deg` },
        { scale: scale / LAYOUT_SCALE },
      ],
    };
  });

  const outlineStyle = useAnimatedStyle(() => {
    const center = getStickerCenter(sticker.get(), viewport);
    const size = getStickerOutlineSize(sticker.get(), viewport);
    return {
      width: size,
      height: size,
      transform: [
        { translateX: center.x - size / 2 },
        { translateY: center.y - size / 2 },
        { rotate: `${sticker.get().rotation}deg` },
      ],
    };
  });

  return (
    <View className="absolute inset-0 pointer-events-none">
      <View
        className="absolute overflow-hidden"
        style={{ left, top, width, height }}
      >
        <Animated.View
          style={[{ width: glyphSize, height: glyphSize }, glyphStyle]}
        >
          <StickerGlyph setId={setId} glyphId={glyphId} size={glyphSize} />
        </Animated.View>
      </View>
      <Animated.View
        style={[
          {
            borderRadius: 8,
            borderWidth: 1.5,
            borderColor: colors.white,
            // Keeps the outline visible on a white frame.
            boxShadow: `0 0 2px ${colors.black}`,
          },
          outlineStyle,
        ]}
      />
    </View>
  );
};
