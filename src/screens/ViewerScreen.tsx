import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { LibraryErrorState } from '@/components/library/LibraryErrorState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { StripViewer } from '@/components/viewer/StripViewer';
import { useLibraryStore } from '@/stores/library.store';

export const ViewerScreen = (): ReactElement => {
  const { t } = useTranslation();
  const router = useRouter();
  const { id, saved } = useLocalSearchParams<{ id: string; saved?: string }>();
  const status = useLibraryStore((state) => state.status);
  const isInLibrary = useLibraryStore((state) =>
    state.summaries.some((summary) => summary.id === id),
  );

  // Once found, the Viewer stays open on a neighbour when this strip is deleted.
  const [foundId, setFoundId] = useState<string | null>(null);
  if (isInLibrary && foundId !== id) setFoundId(id);

  if (foundId === id) {
    return (
      <Screen background="black">
        <StripViewer key={id} initialStripId={id} isJustSaved={saved === '1'} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header />
      {status === 'loading' && <LoadingState />}
      {status === 'error' && <LibraryErrorState />}
      {status === 'ready' && (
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
      )}
    </Screen>
  );
};
