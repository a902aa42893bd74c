import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Header } from '@/components/Header';
import { LibraryErrorState } from '@/components/library/LibraryErrorState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { StripNotFoundState } from '@/components/StripNotFoundState';
import { StripViewer } from '@/components/viewer/StripViewer';
import { useLibraryStore } from '@/stores/library.store';

export const ViewerScreen = (): ReactElement => {
  const { id, saved } = useLocalSearchParams<{ id: string; saved?: string }>();
  const status = useLibraryStore((state) => state.status);
  const summary = useLibraryStore((state) =>
    state.summaries.find((strip) => strip.id === id),
  );

  // It outlives the strip, so that the Viewer stays open on a neighbour after a deletion.
  const [lastSummary, setLastSummary] = useState(summary);
  if (summary && summary !== lastSummary) setLastSummary(summary);

  if (lastSummary && lastSummary.id === id) {
    return (
      <Screen background="black">
        <StripViewer
          // Edit again returns to this screen with another id or file, which is printed anew.
          key={`${id} ${lastSummary.filePath} ${saved}`}
          initialStripId={id}
          isJustSaved={saved === '1'}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header />
      {status === 'loading' && <LoadingState />}
      {status === 'error' && <LibraryErrorState />}
      {status === 'ready' && <StripNotFoundState />}
    </Screen>
  );
};
