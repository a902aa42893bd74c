import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedProps,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '@/theme/tokens';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface Props {
  diameter: number;
  strokeWidth: number;
  trackColor: string;
  /** From 0 to 1, clockwise from the top. */
  progress: DerivedValue<number>;
}

/** Draws behind the content of a parent that is `diameter` wide and high. */
export const ProgressRing = ({
  diameter,
  strokeWidth,
  trackColor,
  progress,
}: Props): ReactElement => {
  const radius = (diameter - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: diameter / 2, cy: diameter / 2, r: radius, strokeWidth };
  const arcProps = useAnimatedProps(
    () => ({
      strokeDashoffset: circumference * (1 - progress.get()),
      // A round cap would leave a dot at 0.
      strokeOpacity: progress.get() > 0 ? 1 : 0,
    }),
    [circumference, progress],
  );

  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}
    >
      <Svg width={diameter} height={diameter}>
        <Circle {...circle} fill="none" stroke={trackColor} />
        <AnimatedCircle
          {...circle}
          fill="none"
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={arcProps}
        />
      </Svg>
    </View>
  );
};
