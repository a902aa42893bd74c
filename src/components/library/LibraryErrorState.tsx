import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { loadLibrary } from '@/actions/loadLibrary';
import { ErrorState } from '@/components/ErrorState';
import { useServices } from '@/hooks/useServices';

export const LibraryErrorState = (): ReactElement => {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <ErrorState
      illustration="folder-alert-outline"
      title={t('library.errorTitle')}
      message={t('library.errorMessage')}
      onRetry={() => void loadLibrary(services)}
    />
  );
};
