import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { BlankStripsIllustration } from '@/components/library/BlankStripsIllustration';
import { LibraryBrowser } from '@/components/library/LibraryBrowser';
import { LibraryErrorState } from '@/components/library/LibraryErrorState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { useLibraryStore } from '@/stores/library.store';

export const LibraryScreen = (): ReactElement => {
  const { t } = useTranslation();
  const router = useRouter();
  const { status, summaries } = useLibraryStore();
  const openCamera = (): void => router.dismissTo('/');

  if (status === 'ready' && summaries.length > 0) {
    return (
      <Screen>
        <LibraryBrowser summaries={summaries} onOpenCamera={openCamera} />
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
          actions={[
            {
              label: t('common.openCamera'),
              icon: 'camera',
              onPress: openCamera,
            },
          ]}
        />
      )}
    </Screen>
  );
};
