import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';

import { clamp } from '@/helpers/clamp';
import { colors, type ColorToken } from '@/theme/tokens';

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
  trackColor?: ColorToken;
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
  trackColor = 'outline',
}: SliderProps): ReactElement => {
  // The native slider counts steps from 0, because it reads a value of 0 as "not set".
  const stepCount = Math.round((max - min) / step);
  const stepIndex = Math.round((value - min) / step);
  const getStepValue = (index: number): number =>
    Number((min + clamp(Math.round(index), 0, stepCount) * step).toFixed(6));

  const handleAccessibilityAction = (event: AccessibilityActionEvent): void => {
    const direction = event.nativeEvent.actionName === 'increment' ? 1 : -1;
    const stride = Math.ceil(stepCount / MAX_ACCESSIBLE_STEP_COUNT);
    const nextValue = getStepValue(stepIndex + direction * stride);
    onChange(nextValue);
    onCommit?.(nextValue);
  };

  // The wrapper is the accessible element, because the native slider announces only a percentage.
  return (
    <View
      accessible
      // iOS has no trait for `role="slider"`, so VoiceOver could not adjust it.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={stepIndex}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={handleAccessibilityAction}
      className="grow"
    >
      <View aria-hidden>
        <NativeSlider
          tapToSeek
          value={stepIndex}
          minimumValue={0}
          maximumValue={stepCount}
          step={1}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors[trackColor]}
          thumbTintColor={colors.white}
          onValueChange={(index) => onChange(getStepValue(index))}
          onSlidingComplete={(index) => onCommit?.(getStepValue(index))}
          style={{ height: 44 }}
        />
      </View>
    </View>
  );
};
