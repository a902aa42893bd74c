import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';

export const NotFoundScreen = (): ReactElement => {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen>
      <Header />
      <EmptyState
        illustration="link-variant-off"
        title={t('notFound.title')}
        message={t('notFound.message')}
        actions={[
          {
            label: t('common.openCamera'),
            icon: 'camera',
            onPress: () => router.dismissTo('/'),
          },
        ]}
      />
    </Screen>
  );
};
