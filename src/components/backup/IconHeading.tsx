import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';

interface Props {
  icon: IconName;
  title: string;
  description: string;
}

export const IconHeading = ({
  icon,
  title,
  description,
}: Props): ReactElement => (
  <View className="flex-row items-center gap-3">
    <View className="size-12 items-center justify-center rounded-full bg-control">
      <Icon name={icon} size={24} color="accent" />
    </View>
    <View className="flex-1 gap-0.5">
      <AppText role="heading" weight="bold">
        {title}
      </AppText>
      <AppText size="sm" color="muted">
        {description}
      </AppText>
    </View>
  </View>
);
