import type { ReactElement } from 'react';

import type { ColorToken } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface Props {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** Makes the button a switch, drawn in `activeColor` while on. */
  isChecked?: boolean;
  activeColor?: ColorToken;
  color?: ColorToken;
  /** Read after the label, for a button that cycles through values. */
  valueText?: string;
  disabled?: boolean;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  isChecked,
  activeColor = 'accent',
  color = 'foreground',
  valueText,
  disabled,
}: Props): ReactElement => (
  <PressableScale
    role={isChecked === undefined ? 'button' : 'switch'}
    aria-label={label}
    aria-checked={isChecked}
    accessibilityValue={{ text: valueText }}
    disabled={disabled}
    pressedScale={0.9}
    onPress={onPress}
    className="size-11 items-center justify-center rounded-full bg-control"
  >
    <Icon name={icon} color={isChecked ? activeColor : color} />
  </PressableScale>
);
