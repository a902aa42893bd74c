import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { computeContainedRect, type Size } from '@/helpers/rect';

/** The ring and its padding on both sides of a thumbnail, in points. */
const RING_SPACE = 8;

interface Props {
  /** The cuts that have loaded, in cut order. */
  uris: readonly string[];
  cutCount: number;
  activeIndex: number;
  /** Gives the aspect ratio of a thumbnail. */
  cell: Size;
  maxSize: Size;
}

/** The strip's cuts in a row, with a ring around the one that the preview shows. */
export const GifTimeline = ({
  uris,
  cutCount,
  activeIndex,
  cell,
  maxSize,
}: Props): ReactElement => {
  const { width, height } = computeContainedRect(cell, {
    width: maxSize.width / cutCount - RING_SPACE,
    height: maxSize.height - RING_SPACE,
  });

  return (
    <View aria-hidden className="flex-row">
      {Array.from({ length: cutCount }, (_, index) => (
        <View
          key={index}
          className={`rounded-[10px] border-2 p-0.5 ${index === activeIndex ? 'border-accent opacity-100' : 'border-transparent opacity-60'}`}
        >
          <View className="overflow-hidden rounded-md bg-control">
            <Image
              alt=""
              source={uris[index]}
              cachePolicy="none"
              style={{ width, height }}
            />
          </View>
        </View>
      ))}
    </View>
  );
};
