import { useMemo, useState } from 'react';

import { listViewerStrips } from '@/models/libraryView';
import type { StripSummary } from '@/models/stripSummary';
import { useLibraryStore } from '@/stores/library.store';
import { useLibraryViewStore } from '@/stores/libraryView.store';

interface ViewerPages {
  pages: StripSummary[];
  /** After a deletion it points at the next page, or at the previous one from the end. */
  pageIndex: number;
  setPageIndex: (pageIndex: number) => void;
}

/**
 * Returns the strips to page through, starting at `initialStripId`. They are chosen once, so that a
 * strip that stops matching the filter stays, and only a deleted strip leaves.
 */
export const useViewerPages = (initialStripId: string): ViewerPages => {
  const summaries = useLibraryStore((state) => state.summaries);
  const [pageIds] = useState(() =>
    listViewerStrips(
      summaries,
      useLibraryViewStore.getState(),
      initialStripId,
    ).map(({ id }) => id),
  );
  const [pageIndex, setPageIndex] = useState(() =>
    pageIds.indexOf(initialStripId),
  );
  const pages = useMemo(() => {
    const summariesById = new Map(
      summaries.map((summary) => [summary.id, summary]),
    );
    return pageIds.flatMap((id) => summariesById.get(id) ?? []);
  }, [summaries, pageIds]);

  return {
    pages,
    pageIndex: Math.min(pageIndex, pages.length - 1),
    setPageIndex,
  };
};
