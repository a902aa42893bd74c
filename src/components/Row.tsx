import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface RowProps {
  label: string;
  icon?: IconName;
  description?: string;
  /** The control or value at the end of the row. */
  children?: ReactNode;
  /** Moves a wide control to its own line when it does not fit beside the label. */
  isWrapping?: boolean;
}

export const Row = ({
  label,
  icon,
  description,
  children,
  isWrapping = false,
}: RowProps): ReactElement => (
  <View
    className={`min-h-12 flex-row content-center items-center justify-end gap-x-3 py-0.5 ${isWrapping ? 'flex-wrap' : 'flex-nowrap'}`}
  >
    <View className="shrink grow flex-row items-center gap-3 py-1.5">
      {icon && <Icon name={icon} size={20} color="muted" />}
      <View className="shrink">
        <AppText>{label}</AppText>
        {description !== undefined && (
          <AppText size="xs" color="muted">
            {description}
          </AppText>
        )}
      </View>
    </View>
    {children}
  </View>
);
