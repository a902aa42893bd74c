import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';

import { clamp } from '@/helpers/clamp';
import { colors } from '@/theme/tokens';

/** A screen reader crosses the range in at most this many swipes. */
const MAX_ACCESSIBLE_STEP_COUNT = 20;

export interface SliderProps {
  label: string;
  value: number;
  /** The value with its unit, translated. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  /** Called for each value during a drag. */
  onChange: (value: number) => void;
  /** Called once, with the final value of a drag. */
  onCommit?: (value: number) => void;
}

export const Slider = ({
  label,
  value,
  valueText,
  min,
  max,
  step,
  onChange,
  onCommit,
}: SliderProps): ReactElement => {
  const handleAccessibilityAction = (event: AccessibilityActionEvent): void => {
    const direction = event.nativeEvent.actionName === 'increment' ? 1 : -1;
    const stepCount = Math.ceil((max - min) / step / MAX_ACCESSIBLE_STEP_COUNT);
    const nextValue = clamp(value + direction * stepCount * step, min, max);
    onChange(nextValue);
    onCommit?.(nextValue);
  };

  // The wrapper is the accessible element, because the native slider announces only a percentage.
  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.round((max - min) / step)}
      aria-valuenow={Math.round((value - min) / step)}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={handleAccessibilityAction}
      className="grow"
    >
      <View aria-hidden>
        <NativeSlider
          tapToSeek
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.white}
          onValueChange={onChange}
          onSlidingComplete={onCommit}
          style={{ height: 44 }}
        />
      </View>
    </View>
  );
};
