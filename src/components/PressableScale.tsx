import { cssInterop } from 'nativewind';
import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_IN_DURATION_MS = 60;
const PRESS_OUT_DURATION_MS = 160;

interface Props extends Omit<
  PressableProps,
  'style' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  /** Use a value near 1 for wide targets. */
  pressedScale?: number;
}

/** The base of every control: it dims and shrinks while pressed, and fades while disabled. */
export const PressableScale = ({
  style,
  pressedScale = 0.95,
  disabled,
  ...pressableProps
}: Props): ReactElement => {
  const pressProgress = useSharedValue(0);
  const scaleRange = useReducedMotion() ? 0 : 1 - pressedScale;
  const baseOpacity = disabled ? 0.4 : 1;
  const pressStyle = useAnimatedStyle(
    () => ({
      opacity: baseOpacity * (1 - 0.25 * pressProgress.get()),
      transform: [{ scale: 1 - scaleRange * pressProgress.get() }],
    }),
    [baseOpacity, scaleRange, pressProgress],
  );

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() =>
        pressProgress.set(withTiming(1, { duration: PRESS_IN_DURATION_MS }))
      }
      onPressOut={() =>
        pressProgress.set(withTiming(0, { duration: PRESS_OUT_DURATION_MS }))
      }
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
};

cssInterop(PressableScale, { className: 'style' });
