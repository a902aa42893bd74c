import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { LoadingState } from '@/components/LoadingState';
import { PressableScale } from '@/components/PressableScale';
import { computeContainedRect } from '@/helpers/rect';
import { useGifPlayer } from '@/hooks/gif/useGifPlayer';
import { useElementSize } from '@/hooks/useElementSize';
import type { GifPlayback } from '@/models/gif';
import { getCutCount, type LayoutId, LAYOUTS } from '@/models/layout';

import { GifTimeline } from './GifTimeline';

/** The timeline's share of the height, and its limit in points. */
const TIMELINE_HEIGHT = { fraction: 0.18, max: 60 };
const TIMELINE_GAP = 10;

interface Props {
  layoutId: LayoutId;
  /** The cuts that have loaded, in cut order. */
  uris: readonly string[];
  playback: GifPlayback;
}

export const GifPreview = ({
  layoutId,
  uris,
  playback,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const [measuredSize, handleLayout] = useElementSize();
  const cutCount = getCutCount(layoutId);
  const { cutIndex, isPlaying, togglePlaying } = useGifPlayer(
    cutCount,
    uris.length,
    playback,
  );

  const { cell } = LAYOUTS[layoutId];
  const box = measuredSize ?? { width: 0, height: 0 };
  const timelineHeight = Math.min(
    box.height * TIMELINE_HEIGHT.fraction,
    TIMELINE_HEIGHT.max,
  );
  const { width, height } = computeContainedRect(cell, {
    width: box.width,
    height: Math.max(0, box.height - timelineHeight - TIMELINE_GAP),
  });

  return (
    <View className="flex-1 px-4 pb-3">
      <View className="flex-1" onLayout={handleLayout}>
        {measuredSize && (
          <View
            className="absolute inset-0 items-center justify-center"
            style={{ gap: TIMELINE_GAP }}
          >
            <PressableScale
              aria-label={t(isPlaying ? 'gif.pause' : 'gif.play')}
              pressedScale={0.99}
              onPress={togglePlaying}
              className="overflow-hidden rounded-card bg-surface"
              style={{ width, height }}
            >
              {uris.length === 0 && <LoadingState />}
              {/* Every frame stays mounted, so that none is decoded again when its turn comes. */}
              {uris.map((uri, index) => (
                <Image
                  key={index}
                  aria-hidden
                  alt=""
                  source={{ uri }}
                  cachePolicy="none"
                  style={[
                    StyleSheet.absoluteFill,
                    { opacity: index === cutIndex ? 1 : 0 },
                  ]}
                />
              ))}
              <View className="absolute bottom-2 right-2 size-8 items-center justify-center rounded-full bg-black/60">
                <Icon name={isPlaying ? 'pause' : 'play'} size={18} />
              </View>
            </PressableScale>
            <GifTimeline
              uris={uris}
              cutCount={cutCount}
              activeIndex={cutIndex}
              cell={cell}
              maxSize={{ width: box.width, height: timelineHeight }}
            />
          </View>
        )}
      </View>
    </View>
  );
};
