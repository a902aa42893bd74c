import type { ReactElement } from 'react';

import { AppText, type TextColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Makes the button a tab; its parent needs `role="tablist"`. */
  isSelected?: boolean;
  color?: TextColor;
  disabled?: boolean;
}

/** An icon above its label. Buttons share a row by the length of their labels. */
export const ToolbarButton = ({
  icon,
  label,
  onPress,
  isSelected,
  color = 'muted',
  disabled,
}: Props): ReactElement => {
  const contentColor = isSelected ? 'accent' : color;
  return (
    <PressableScale
      role={isSelected === undefined ? 'button' : 'tab'}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={onPress}
      className="min-h-14 min-w-11 shrink grow items-center justify-center gap-1 px-0.5"
    >
      <Icon name={icon} size={24} color={contentColor} />
      <AppText
        size="xs"
        color={contentColor}
        maxFontSizeMultiplier={1.3}
        className="text-center"
      >
        {label}
      </AppText>
    </PressableScale>
  );
};
