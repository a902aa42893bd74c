import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface Props {
  label: string;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for a toggle. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Replaces `label` for screen readers when the visible text is terse. */
  accessibilityLabel?: string;
}

/** A 36-point pill inside a 44-point target. */
export const Chip = ({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  accessibilityLabel,
}: Props): ReactElement => {
  const color = isSelected ? 'accent' : 'foreground';
  return (
    <PressableScale
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      className="min-h-11 justify-center"
    >
      <View
        className={`min-h-9 flex-row items-center gap-1.5 rounded-full px-3.5 ${isSelected ? 'bg-accentSurface' : 'bg-control'}`}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText size="sm" color={color}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </PressableScale>
  );
};
