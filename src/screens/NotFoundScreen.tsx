import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { useOpenCameraAction } from '@/components/useOpenCameraAction';

export const NotFoundScreen = (): ReactElement => {
  const { t } = useTranslation();
  const openCameraAction = useOpenCameraAction();
  return (
    <Screen>
      <Header />
      <EmptyState
        illustration="link-variant-off"
        title={t('notFound.title')}
        message={t('notFound.message')}
        actions={[openCameraAction]}
      />
    </Screen>
  );
};
