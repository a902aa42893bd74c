import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Text, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { CountdownPhase } from '@/models/camera/session';
import { useSessionStore } from '@/stores/session.store';
import { colors, fontFamilies } from '@/theme/tokens';

import { ProgressRing } from './ProgressRing';

interface Props {
  diameter: number;
}

const RunningRing = ({
  diameter,
  countdown: { startMs, deadlineMs, remainingSec },
}: Props & { countdown: CountdownPhase }): ReactElement => {
  const progress = useSharedValue(1);
  const numberScale = useSharedValue(1);
  const numberStyle = useAnimatedStyle(
    () => ({ transform: [{ scale: numberScale.get() }] }),
    [numberScale],
  );

  useEffect(() => {
    const remainingMs = Math.max(0, deadlineMs - performance.now());
    progress.set(remainingMs / (deadlineMs - startMs));
    // The arc is the clock itself, so it also runs with Reduce Motion.
    progress.set(
      withTiming(0, {
        duration: remainingMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress, startMs, deadlineMs]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(String(remainingSec));
    numberScale.set(
      withSequence(
        withTiming(1.22, { duration: 110 }),
        withTiming(1, { duration: 420, easing: Easing.out(Easing.cubic) }),
      ),
    );
  }, [numberScale, remainingSec]);

  const fontSize = diameter * (remainingSec < 10 ? 0.62 : 0.5);
  return (
    <View
      accessible
      role="timer"
      className="items-center justify-center rounded-full bg-black/65"
      style={{ width: diameter, height: diameter }}
    >
      <ProgressRing
        diameter={diameter}
        strokeWidth={diameter / 20}
        trackColor={colors.subtle}
        progress={progress}
      />
      <Animated.View style={numberStyle}>
        <Text
          allowFontScaling={false}
          style={{
            color: colors.white,
            fontFamily: fontFamilies.extrabold,
            fontSize,
            includeFontPadding: false,
            // The font's digits sit below the middle of its line box.
            marginTop: -0.08 * fontSize,
          }}
        >
          {remainingSec}
        </Text>
      </Animated.View>
    </View>
  );
};

/** The only component that renders again on a countdown tick. */
export const CountdownRing = ({ diameter }: Props): ReactElement | null => {
  const countdown = useSessionStore(({ session }) =>
    session?.phase.type === 'countdown' ? session.phase : null,
  );
  return countdown && <RunningRing diameter={diameter} countdown={countdown} />;
};
