import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FrameSwatch } from '@/components/FrameSwatch';
import { LayoutDiagram } from '@/components/LayoutDiagram';
import { FRAME_IDS, resolveFrame } from '@/models/frame';
import { LAYOUT_IDS } from '@/models/layout';
import { filterStrips, type LibraryFilter } from '@/models/libraryView';
import { useLibraryStore } from '@/stores/library.store';
import {
  updateLibraryFilter,
  useLibraryViewStore,
} from '@/stores/libraryView.store';

import { FilterSheet } from './FilterSheet';

export type FilterSheetName = 'layout' | 'frame';

interface Props {
  openSheet: FilterSheetName | null;
  onClose: () => void;
}

export const FilterSheets = ({ openSheet, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const summaries = useLibraryStore((state) => state.summaries);
  const filter = useLibraryViewStore((state) => state.filter);
  const countStrips = (patch: Partial<LibraryFilter>): number =>
    filterStrips(summaries, { ...filter, ...patch }).length;

  // Counting reads the whole library for each option, so only the open sheet has options.
  const layoutIds = openSheet === 'layout' ? LAYOUT_IDS : [];
  const frameIds = openSheet === 'frame' ? FRAME_IDS : [];

  return (
    <>
      <FilterSheet
        isOpen={openSheet === 'layout'}
        onClose={onClose}
        title={t('library.layout')}
        options={layoutIds.map((layoutId) => ({
          id: layoutId,
          name: t(`layouts.${layoutId}`),
          picture: (
            <LayoutDiagram
              layoutId={layoutId}
              maxWidth={48}
              maxHeight={48}
              frameColor={layoutId === filter.layoutId ? 'accent' : 'muted'}
            />
          ),
          stripCount: countStrips({ layoutId }),
        }))}
        selectedId={filter.layoutId}
        onSelect={(layoutId) => updateLibraryFilter({ layoutId })}
      />
      <FilterSheet
        isOpen={openSheet === 'frame'}
        onClose={onClose}
        title={t('library.frame')}
        options={frameIds.map((frameId) => ({
          id: frameId,
          name: t(`frames.${frameId}`),
          picture: (
            <FrameSwatch
              frame={resolveFrame({ frameId, customFrame: null })}
              size={42}
            />
          ),
          stripCount: countStrips({ frameId }),
        }))}
        selectedId={filter.frameId}
        onSelect={(frameId) => updateLibraryFilter({ frameId })}
      />
    </>
  );
};
