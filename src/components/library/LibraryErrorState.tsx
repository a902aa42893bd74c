import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { loadLibrary } from '@/actions/loadLibrary';
import { EmptyState } from '@/components/EmptyState';
import { useServices } from '@/hooks/useServices';

export const LibraryErrorState = (): ReactElement => {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <EmptyState
      illustration="folder-alert-outline"
      title={t('library.errorTitle')}
      message={t('library.errorMessage')}
      actions={[
        {
          label: t('common.retry'),
          icon: 'refresh',
          onPress: () => void loadLibrary(services),
        },
      ]}
    />
  );
};
