import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGoBack } from '@/hooks/useGoBack';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  title?: string;
  subtitle?: string;
  leading?: 'back' | 'close';
  /** Replaces going back. */
  onLeadingPress?: () => void;
  /** The controls at the end of the header. */
  children?: ReactNode;
}

export const Header = ({
  title,
  subtitle,
  leading = 'back',
  onLeadingPress,
  children,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const hasSubtitle = subtitle !== undefined;
  return (
    <View className="min-h-[60px] flex-row items-center gap-2 px-4 py-2">
      <IconButton
        icon={leading === 'back' ? 'chevron-left' : 'close'}
        label={t(`common.${leading}`)}
        onPress={onLeadingPress ?? goBack}
      />
      <View className="flex-1 pl-1">
        {title !== undefined && (
          <AppText
            role="heading"
            size={hasSubtitle ? 'base' : 'lg'}
            weight="bold"
          >
            {title}
          </AppText>
        )}
        {hasSubtitle && (
          <AppText size="xs" color="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
};
