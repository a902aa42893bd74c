import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/Chip';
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

export const FilterBar = memo(function FilterBar(): ReactElement {
  const { t } = useTranslation();
  const summaries = useLibraryStore((state) => state.summaries);
  const filter = useLibraryViewStore((state) => state.filter);
  const { isFavouritesOnly, layoutId, frameId } = filter;
  const [openSheet, setOpenSheet] = useState<'layout' | 'frame' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const countStrips = (patch: Partial<LibraryFilter>): number =>
    filterStrips(summaries, { ...filter, ...patch }).length;

  // Counting reads the whole library for each option, so only the open sheet has options.
  const layoutOptions = (openSheet === 'layout' ? LAYOUT_IDS : []).map(
    (id) => ({
      id,
      name: t(`layouts.${id}`),
      picture: (
        <LayoutDiagram
          layoutId={id}
          maxWidth={48}
          maxHeight={48}
          frameColor={id === layoutId ? 'accent' : 'muted'}
        />
      ),
      stripCount: countStrips({ layoutId: id }),
    }),
  );
  const frameOptions = (openSheet === 'frame' ? FRAME_IDS : []).map((id) => ({
    id,
    name: t(`frames.${id}`),
    picture: (
      <FrameSwatch
        frame={resolveFrame({ frameId: id, customFrame: null })}
        size={42}
      />
    ),
    stripCount: countStrips({ frameId: id }),
  }));

  return (
    <View className="shrink">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        <Chip
          role="checkbox"
          icon={isFavouritesOnly ? 'heart' : 'heart-outline'}
          label={t('library.favourites')}
          isSelected={isFavouritesOnly}
          onPress={() =>
            updateLibraryFilter({ isFavouritesOnly: !isFavouritesOnly })
          }
        />
        <Chip
          trailingIcon="chevron-down"
          label={layoutId ? t(`layouts.${layoutId}`) : t('library.layout')}
          isSelected={layoutId !== null}
          onPress={() => setOpenSheet('layout')}
        />
        <Chip
          trailingIcon="chevron-down"
          label={frameId ? t(`frames.${frameId}`) : t('library.frame')}
          isSelected={frameId !== null}
          onPress={() => setOpenSheet('frame')}
        />
      </ScrollView>
      <FilterSheet
        isOpen={openSheet === 'layout'}
        onClose={closeSheet}
        title={t('library.layout')}
        options={layoutOptions}
        selectedId={layoutId}
        onSelect={(id) => updateLibraryFilter({ layoutId: id })}
      />
      <FilterSheet
        isOpen={openSheet === 'frame'}
        onClose={closeSheet}
        title={t('library.frame')}
        options={frameOptions}
        selectedId={frameId}
        onSelect={(id) => updateLibraryFilter({ frameId: id })}
      />
    </View>
  );
});
