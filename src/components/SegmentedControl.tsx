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
  className?: string;
}

export const SegmentedControl = <Value extends string | number>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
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
        className="min-h-11 min-w-11 shrink grow py-1.5"
      >
        <View
          className={`grow justify-center rounded-[10px] px-2.5 ${option === value ? 'bg-outline' : 'bg-transparent'}`}
        >
          <AppText
            size="sm"
            color={option === value ? 'foreground' : 'muted'}
            className="text-center"
          >
            {getOptionLabel(option)}
          </AppText>
        </View>
      </PressableScale>
    ))}
  </View>
);
