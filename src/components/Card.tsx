import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface Props {
  /** A section heading above the card. */
  title?: string;
  children: ReactNode;
}

export const Card = ({ title, children }: Props): ReactElement => (
  <View className="gap-2">
    {title !== undefined && (
      <AppText
        role="heading"
        size="sm"
        weight="bold"
        color="muted"
        className="px-1"
      >
        {title}
      </AppText>
    )}
    <View className="rounded-card bg-surface px-4 py-1">{children}</View>
  </View>
);
