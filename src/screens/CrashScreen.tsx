import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

export const CrashScreen = ({ retry }: ErrorBoundaryProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        illustration="alert-circle-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        actions={[
          { label: t('common.retry'), icon: 'refresh', onPress: retry },
        ]}
      />
    </Screen>
  );
};
