import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { colors } from '@/theme/tokens';

export const LoadingState = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center justify-center">
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colors.accent}
      />
    </View>
  );
};
