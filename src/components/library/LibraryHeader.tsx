import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Chip } from '@/components/Chip';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import type { StripSelection } from '@/hooks/useStripSelection';
import {
  toggleSortOrder,
  useLibraryViewStore,
} from '@/stores/libraryView.store';
import { showToast } from '@/stores/toast.store';

import { FilterBar } from './FilterBar';
import { type FilterSheetName, FilterSheets } from './FilterSheets';

/** In points at the default text size. Below it, "Select all" is an icon, to leave room for the title. */
const MIN_TEXT_BUTTON_WIDTH = 375;
/** From this width, the filters share the title's row. */
const MIN_SINGLE_ROW_WIDTH = 800;

interface Props {
  selection: StripSelection;
  hasVisibleStrips: boolean;
}

/** The title, its controls and the filters, which stay during selection so that the grid does not jump. */
export const LibraryHeader = ({
  selection,
  hasVisibleStrips,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const sortOrder = useLibraryViewStore((state) => state.sortOrder);
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width / fontScale >= MIN_SINGLE_ROW_WIDTH;
  const isNarrow = width / fontScale < MIN_TEXT_BUTTON_WIDTH;
  const toggleAllLabel = t(
    selection.isAllSelected ? 'library.deselectAll' : 'library.selectAll',
  );
  const [openSheet, setOpenSheet] = useState<FilterSheetName | null>(null);
  const filterBar = <FilterBar onOpenSheet={setOpenSheet} />;
  const count = selection.selectedStrips.length;

  const handleSort = (): void =>
    showToast('info', t(`library.sortOrders.${toggleSortOrder()}`));

  return (
    <>
      {selection.selectedIds ? (
        <Header
          title={
            count > 0
              ? t('library.selectedCount', { count })
              : t('library.selectStrips')
          }
          leading="close"
          onLeadingPress={selection.endSelection}
        >
          {isSingleRow && filterBar}
          {isNarrow ? (
            <IconButton
              icon="check-all"
              color={selection.isAllSelected ? 'accent' : 'foreground'}
              label={toggleAllLabel}
              onPress={selection.toggleAllStrips}
            />
          ) : (
            <Chip label={toggleAllLabel} onPress={selection.toggleAllStrips} />
          )}
        </Header>
      ) : (
        <Header title={t('common.library')}>
          {isSingleRow && filterBar}
          <IconButton
            icon={sortOrder === 'newest' ? 'sort-descending' : 'sort-ascending'}
            label={t('library.sort')}
            valueText={t(`library.sortOrders.${sortOrder}`)}
            color={sortOrder === 'newest' ? 'foreground' : 'accent'}
            onPress={handleSort}
          />
          <IconButton
            icon="checkbox-multiple-marked-outline"
            label={t('library.select')}
            disabled={!hasVisibleStrips}
            onPress={selection.startSelection}
          />
        </Header>
      )}
      {!isSingleRow && filterBar}
      <FilterSheets openSheet={openSheet} onClose={() => setOpenSheet(null)} />
    </>
  );
};
