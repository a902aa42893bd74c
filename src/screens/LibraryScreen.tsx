import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { BlankStripsIllustration } from '@/components/library/BlankStripsIllustration';
import { LibraryBrowser } from '@/components/library/LibraryBrowser';
import { LibraryErrorState } from '@/components/library/LibraryErrorState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { useOpenCameraAction } from '@/components/useOpenCameraAction';
import { useLibraryStore } from '@/stores/library.store';

export const LibraryScreen = (): ReactElement => {
  const { t } = useTranslation();
  const openCameraAction = useOpenCameraAction();
  const { status, summaries } = useLibraryStore();

  if (status === 'ready' && summaries.length > 0) {
    return (
      <Screen>
        <LibraryBrowser
          summaries={summaries}
          onOpenCamera={openCameraAction.onPress}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header title={t('common.library')} />
      {status === 'loading' && <LoadingState />}
      {status === 'error' && <LibraryErrorState />}
      {status === 'ready' && (
        <EmptyState
          illustration={<BlankStripsIllustration />}
          title={t('library.emptyTitle')}
          message={t('library.emptyMessage')}
          actions={[openCameraAction]}
        />
      )}
    </Screen>
  );
};
