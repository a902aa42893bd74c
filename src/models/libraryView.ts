import type { FrameId } from './frame';
import type { LayoutId } from './layout';
import type { StripSummary } from './stripSummary';

/** The conditions combine. A null id matches every strip. */
export interface LibraryFilter {
  isFavouritesOnly: boolean;
  layoutId: LayoutId | null;
  frameId: FrameId | null;
}

export const EMPTY_FILTER: LibraryFilter = {
  isFavouritesOnly: false,
  layoutId: null,
  frameId: null,
};

export interface LibraryView {
  filter: LibraryFilter;
  sortOrder: 'newest' | 'oldest';
}

export const filterStrips = (
  summaries: readonly StripSummary[],
  { isFavouritesOnly, layoutId, frameId }: LibraryFilter,
): StripSummary[] =>
  summaries.filter(
    (summary) =>
      (!isFavouritesOnly || summary.favourite) &&
      (layoutId === null || summary.layoutId === layoutId) &&
      (frameId === null || summary.frameId === frameId),
  );

/** Returns the strips that the Library shows, in its order. `summaries` is newest first. */
export const listVisibleStrips = (
  summaries: readonly StripSummary[],
  { filter, sortOrder }: LibraryView,
): StripSummary[] => {
  const matches = filterStrips(summaries, filter);
  return sortOrder === 'newest' ? matches : matches.reverse();
};

/** Returns the Viewer's pages: the Library's strips, or every strip when the filter hides `stripId`. */
export const listViewerStrips = (
  summaries: readonly StripSummary[],
  view: LibraryView,
  stripId: string,
): StripSummary[] => {
  const visibleStrips = listVisibleStrips(summaries, view);
  return visibleStrips.some(({ id }) => id === stripId)
    ? visibleStrips
    : listVisibleStrips(summaries, { ...view, filter: EMPTY_FILTER });
};
