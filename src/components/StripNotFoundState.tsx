import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export const StripNotFoundState = (): ReactElement => {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState
      illustration="image-search-outline"
      title={t('viewer.notFoundTitle')}
      message={t('viewer.notFoundMessage')}
      actions={[
        {
          label: t('common.goToLibrary'),
          onPress: () => router.dismissTo('/library'),
        },
      ]}
    />
  );
};
