import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { PressableScale } from './PressableScale';
import { Row, type RowProps } from './Row';

const THUMB_TRAVEL = 20;

interface Props extends Pick<RowProps, 'label' | 'icon' | 'description'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so that the label is part of the target. */
export const SwitchRow = ({
  value,
  onChange,
  disabled,
  ...rowProps
}: Props): ReactElement => {
  const thumbStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) },
      ],
    }),
    [value],
  );

  return (
    <PressableScale
      role="switch"
      aria-label={rowProps.label}
      aria-checked={value}
      accessibilityHint={rowProps.description}
      disabled={disabled}
      pressedScale={1}
      onPress={() => onChange(!value)}
    >
      <Row {...rowProps}>
        <View
          className={`h-7 w-12 items-start rounded-full p-0.5 ${value ? 'bg-accent' : 'bg-outline'}`}
        >
          <Animated.View style={thumbStyle}>
            <View className="size-6 rounded-full bg-white" />
          </Animated.View>
        </View>
      </Row>
    </PressableScale>
  );
};
