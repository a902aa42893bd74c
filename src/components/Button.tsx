import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

const VARIANTS = {
  primary: { backgroundClass: 'bg-accent', color: 'onAccent' },
  secondary: { backgroundClass: 'bg-control', color: 'foreground' },
  danger: { backgroundClass: 'bg-danger', color: 'white' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Fits a header: 44 points high instead of 52. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  disabled?: boolean;
  className?: string;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  disabled = false,
  className = '',
}: ButtonProps): ReactElement => {
  const { backgroundClass, color } = VARIANTS[variant];
  const heightClass = isCompact ? 'min-h-11' : 'min-h-[52px]';
  return (
    <PressableScale
      aria-busy={isBusy}
      disabled={disabled}
      pressedScale={0.97}
      onPress={isBusy ? undefined : onPress}
      className={`flex-row items-center justify-center gap-2 rounded-tile px-4 py-1 ${heightClass} ${backgroundClass} ${className}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <AppText weight="bold" color={color} className="shrink text-center">
        {label}
      </AppText>
    </PressableScale>
  );
};
