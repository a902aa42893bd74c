import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
  /**
   * Spreads the options over the control's width, which `className` or a column must set.
   * In a row without that width, Yoga would give growing options the whole row.
   */
  isStretched?: boolean;
  className?: string;
}

export const SegmentedControl = <Value extends string | number>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
  isStretched = false,
  className = '',
}: Props<Value>): ReactElement => (
  <View
    role="radiogroup"
    aria-label={label}
    className={`max-w-full flex-row px-0.5 ${className}`}
  >
    <View className="absolute inset-x-0 inset-y-1 rounded-xl bg-background" />
    {options.map((option) => (
      <PressableScale
        key={option}
        role="radio"
        aria-checked={option === value}
        onPress={() => onChange(option)}
        className={`min-h-11 min-w-11 shrink py-1.5 ${isStretched ? 'grow' : 'grow-0'}`}
      >
        <View
          className={`grow justify-center rounded-[10px] px-2.5 ${option === value ? 'bg-outline' : 'bg-transparent'}`}
        >
          <AppText
            size="sm"
            color={option === value ? 'foreground' : 'muted'}
            maxFontSizeMultiplier={1.3}
            className="text-center"
          >
            {getOptionLabel(option)}
          </AppText>
        </View>
      </PressableScale>
    ))}
  </View>
);
