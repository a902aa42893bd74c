import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import type { Point } from '@/helpers/rect';

const SIZE = 72;
const VISIBLE_MS = 1400;

interface Props {
  point: Point;
}

/** Closes in on `point` when mounted, then fades. */
export const FocusReticle = ({ point }: Props): ReactElement => {
  const scale = useSharedValue(1.4);
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(
    () => ({ opacity: opacity.get(), transform: [{ scale: scale.get() }] }),
    [opacity, scale],
  );

  useEffect(() => {
    scale.set(withTiming(1, { duration: 220 }));
    opacity.set(withDelay(VISIBLE_MS, withTiming(0), ReduceMotion.Never));
  }, [opacity, scale]);

  return (
    <Animated.View
      testID="focus-reticle"
      style={[
        {
          position: 'absolute',
          left: point.x - SIZE / 2,
          top: point.y - SIZE / 2,
          width: SIZE,
          height: SIZE,
          pointerEvents: 'none',
        },
        animatedStyle,
      ]}
    >
      <View className="flex-1 items-center justify-center rounded-card border-2 border-accent">
        <View className="size-1.5 rounded-full bg-accent" />
      </View>
    </Animated.View>
  );
};
