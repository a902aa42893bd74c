import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import type { Size } from '@/helpers/rect';

const FEED_STEP_COUNT = 4;
const FEED_MS = 1300;
const RELEASE_MS = 600;

/** In points. The strip falls this far from the slot to its resting position. */
const DROP_DISTANCE = 6;

/** Eases from 0 to 1 and stops briefly after each step, as a printer's rollers advance the paper. */
const easeInSteps = (time: number): number => {
  'worklet';
  const angle = 2 * Math.PI * FEED_STEP_COUNT;
  // Reanimated can pass a negative `time` for the first frame, which would move the strip up.
  return Math.max(0, time - Math.sin(angle * time) / angle);
};

interface Props {
  size: Size;
  /** `waiting` shows only the slot, and `done` only the strip. */
  phase: 'waiting' | 'printing' | 'done';
  onPrinted: () => void;
  children: ReactNode;
}

/** Feeds its content out of a slot, bottom first, and lets it drop with a slight swing. */
export const PrinterMotion = ({
  size,
  phase,
  onPrinted,
  children,
}: Props): ReactElement => {
  const isDone = phase === 'done';
  const feedProgress = useSharedValue(isDone ? 1 : 0);
  const releaseProgress = useSharedValue(isDone ? 1 : 0);
  const handlePrinted = useEffectEvent(onPrinted);

  useEffect(() => {
    if (phase === 'waiting') return undefined;
    if (phase === 'done') {
      feedProgress.set(1);
      releaseProgress.set(1);
      return undefined;
    }
    feedProgress.set(withTiming(1, { duration: FEED_MS, easing: easeInSteps }));
    releaseProgress.set(
      withDelay(FEED_MS, withTiming(1, { duration: RELEASE_MS })),
    );
    const timer = setTimeout(handlePrinted, FEED_MS + RELEASE_MS);
    return () => clearTimeout(timer);
  }, [phase, feedProgress, releaseProgress]);

  const { height } = size;
  const feedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (feedProgress.get() - 1) * height }],
  }));
  const releaseStyle = useAnimatedStyle(() => {
    const progress = releaseProgress.get();
    const degrees = interpolate(progress, [0, 0.3, 0.65, 1], [0, 1.6, -0.8, 0]);
    return {
      transform: [
        {
          translateY: interpolate(
            progress,
            [0, 0.3, 1],
            [-DROP_DISTANCE, 4, 0],
          ),
        },
        { rotate: `${degrees}deg` },
      ],
    };
  });
  const slotStyle = useAnimatedStyle(() => ({
    opacity: interpolate(releaseProgress.get(), [0, 0.3, 1], [1, 1, 0]),
  }));

  return (
    <View style={size}>
      {!isDone && (
        <Animated.View style={[styles.slot, slotStyle]}>
          <View className="h-6 flex-row items-center rounded-full border border-outline bg-control px-[18px]">
            <View className="h-2 flex-1 rounded-full bg-black" />
            <View className="absolute right-[7px] size-1.5 rounded-full bg-accent" />
          </View>
        </Animated.View>
      )}
      <Animated.View style={[styles.clip, releaseStyle]}>
        <Animated.View style={[StyleSheet.absoluteFill, feedStyle]}>
          {children}
        </Animated.View>
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  slot: {
    position: 'absolute',
    top: -DROP_DISTANCE - 12,
    left: -24,
    right: -24,
  },
  clip: { flex: 1, overflow: 'hidden', transformOrigin: 'top' },
});
