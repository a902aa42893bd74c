import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/Chip';
import {
  updateLibraryFilter,
  useLibraryViewStore,
} from '@/stores/libraryView.store';

import type { FilterSheetName } from './FilterSheets';

interface Props {
  onOpenSheet: (name: FilterSheetName) => void;
}

export const FilterBar = ({ onOpenSheet }: Props): ReactElement => {
  const { t } = useTranslation();
  const { isFavouritesOnly, layoutId, frameId } = useLibraryViewStore(
    (state) => state.filter,
  );

  return (
    <View className="min-h-11 shrink">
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
          onPress={() => onOpenSheet('layout')}
        />
        <Chip
          trailingIcon="chevron-down"
          label={frameId ? t(`frames.${frameId}`) : t('library.frame')}
          isSelected={frameId !== null}
          onPress={() => onOpenSheet('frame')}
        />
      </ScrollView>
    </View>
  );
};
