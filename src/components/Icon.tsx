import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

import { colors, type ColorToken } from '@/theme/tokens';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control around it carries the accessibility label. */
export const Icon = ({
  name,
  size = 22,
  color = 'foreground',
}: Props): ReactElement => (
  <MaterialCommunityIcons
    aria-hidden
    name={name}
    size={size}
    color={colors[color]}
  />
);
