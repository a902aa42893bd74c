import { create } from 'zustand';

import {
  EMPTY_FILTER,
  type LibraryFilter,
  type LibraryView,
} from '@/models/libraryView';

/** The Library's filter and order, which the Viewer follows. They last until the app quits. */
export const useLibraryViewStore = create<LibraryView>(() => ({
  filter: EMPTY_FILTER,
  sortOrder: 'newest',
}));

export const updateLibraryFilter = (patch: Partial<LibraryFilter>): void =>
  useLibraryViewStore.setState(({ filter }) => ({
    filter: { ...filter, ...patch },
  }));

/** Returns the new order. */
export const toggleSortOrder = (): LibraryView['sortOrder'] => {
  const isNewestFirst = useLibraryViewStore.getState().sortOrder === 'newest';
  const sortOrder = isNewestFirst ? 'oldest' : 'newest';
  useLibraryViewStore.setState({ sortOrder });
  return sortOrder;
};
