import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StickerGlyph } from '@/components/StickerGlyph';
import { PRESET_FRAMES } from '@/models/frame';

/** In drawing order, so that the middle print is in front. Offsets are points from the centre. */
const PRINTS = [
  {
    frameId: 'sky',
    setId: 'stars',
    glyphId: 'smilingStar',
    x: -72,
    y: 8,
    degrees: -12,
  },
  {
    frameId: 'cream',
    setId: 'hearts',
    glyphId: 'heartGlasses',
    x: 72,
    y: 8,
    degrees: 12,
  },
  {
    frameId: 'blush',
    setId: 'hearts',
    glyphId: 'smilingHeart',
    x: 0,
    y: -4,
    degrees: 0,
  },
] as const;

/** Three fanned prints, each with a sticker for its photo. */
export const WelcomeIllustration = (): ReactElement => (
  <View aria-hidden className="h-28 w-64 items-center justify-center">
    {PRINTS.map(({ frameId, x, y, degrees, ...glyph }) => (
      <View
        key={frameId}
        className="absolute rounded-lg border-2 border-background px-1.5 pb-5 pt-1.5"
        style={{
          backgroundColor: PRESET_FRAMES[frameId].colors[0],
          transform: [
            { translateX: x },
            { translateY: y },
            { rotate: `${degrees}deg` },
          ],
        }}
      >
        <View className="rounded-sm bg-control p-2">
          <StickerGlyph {...glyph} size={60} />
        </View>
      </View>
    ))}
  </View>
);
