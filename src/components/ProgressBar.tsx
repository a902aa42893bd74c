import type { ReactElement } from 'react';
import { View } from 'react-native';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export const ProgressBar = ({ label, fraction }: Props): ReactElement => {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-outline"
    >
      <View
        className="h-2 min-w-2 rounded-full bg-accent"
        style={{ width: `${percent}%` }}
      />
    </View>
  );
};
