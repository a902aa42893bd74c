import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';

export const CrashScreen = ({ retry }: ErrorBoundaryProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState
        illustration="alert-circle-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        onRetry={retry}
      />
    </Screen>
  );
};
