import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';

interface Props {
  icon: IconName;
  label: string;
  description: string;
  isPrimary?: boolean;
  onPress: () => void;
}

/** A button that says what its choice does to the library. */
export const RestoreModeButton = ({
  icon,
  label,
  description,
  isPrimary = false,
  onPress,
}: Props): ReactElement => {
  const labelColor = isPrimary ? 'onAccent' : 'foreground';
  return (
    <PressableScale
      aria-label={label}
      accessibilityHint={description}
      pressedScale={0.97}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-tile p-3 ${isPrimary ? 'bg-accent' : 'bg-control'}`}
    >
      <View className="w-12 items-center">
        <Icon name={icon} size={24} color={labelColor} />
      </View>
      <View className="flex-1 gap-0.5">
        <AppText weight="bold" color={labelColor}>
          {label}
        </AppText>
        <AppText size="xs" color={isPrimary ? 'onAccent' : 'muted'}>
          {description}
        </AppText>
      </View>
    </PressableScale>
  );
};
