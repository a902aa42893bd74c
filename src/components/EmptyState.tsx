import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLandscape } from '@/hooks/useIsLandscape';

import { AppText } from './AppText';
import type { ButtonProps } from './Button';
import { ButtonStack } from './ButtonStack';
import { Icon, type IconName } from './Icon';

interface Props {
  /** An icon in a circle, or a picture of its own. */
  illustration: IconName | ReactElement;
  title: string;
  message: string;
  actions?: readonly ButtonProps[];
  children?: ReactNode;
}

/** Fills the screen below its header, for an empty, denied or failed state. */
export const EmptyState = ({
  illustration,
  title,
  message,
  actions = [],
  children,
}: Props): ReactElement => {
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  return (
    <ScrollView contentContainerClassName="grow justify-center">
      <View
        className={`items-center justify-center px-6 pt-2 ${isLandscape ? 'flex-row gap-12' : 'flex-col gap-6'}`}
        style={{ paddingBottom: insets.bottom + 24 }}
      >
        {typeof illustration === 'string' ? (
          <View className="size-28 items-center justify-center rounded-full bg-control">
            <Icon name={illustration} size={52} color="accent" />
          </View>
        ) : (
          illustration
        )}
        <View className="w-full max-w-80 shrink gap-6">
          <View className="gap-2">
            <AppText
              role="heading"
              size="xl"
              weight="extrabold"
              className="text-center"
            >
              {title}
            </AppText>
            <AppText color="muted" className="max-w-72 self-center text-center">
              {message}
            </AppText>
          </View>
          {children}
          <ButtonStack actions={actions} />
        </View>
      </View>
    </ScrollView>
  );
};
