import { type ReactElement, useEffect } from 'react';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { CutThumbnail } from '@/components/CutThumbnail';
import type { Rect, Size } from '@/helpers/rect';
import type { CellSource } from '@/models/cellSource';

export const CUT_TRANSITION_DURATION_MS = 450;
const SLOT_RADIUS = 8;

interface Props {
  source: CellSource;
  /** The viewfinder's crop, relative to the slot. */
  startRect: Rect;
  slotSize: Size;
}

/** Shrinks a cut from the viewfinder into the slot that renders it. */
export const CutTransition = ({
  source,
  startRect,
  slotSize,
}: Props): ReactElement => {
  const { x, y, width, height } = startRect;
  const endScale = slotSize.width / width;
  const progress = useSharedValue(0);
  const transitionStyle = useAnimatedStyle(
    () => ({
      borderRadius: interpolate(
        progress.get(),
        [0, 1],
        [SLOT_RADIUS, SLOT_RADIUS / endScale],
      ),
      transform: [
        { translateX: interpolate(progress.get(), [0, 1], [x, 0]) },
        { translateY: interpolate(progress.get(), [0, 1], [y, 0]) },
        { scale: interpolate(progress.get(), [0, 1], [1, endScale]) },
      ],
    }),
    [progress, x, y, endScale],
  );

  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: CUT_TRANSITION_DURATION_MS,
        easing: Easing.inOut(Easing.cubic),
      }),
    );
  }, [progress]);

  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          left: 0,
          top: 0,
          overflow: 'hidden',
          transformOrigin: 'left top',
          pointerEvents: 'none',
        },
        transitionStyle,
      ]}
    >
      <CutThumbnail
        source={source}
        width={width}
        height={height}
        borderRadius={0}
      />
    </Animated.View>
  );
};
