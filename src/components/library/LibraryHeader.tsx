import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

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
import { type FilterSheetName,FilterSheets } from './FilterSheets';

/** From this width in points, the filters share the title's row. */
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
  const isSingleRow = useSafeAreaFrame().width >= MIN_SINGLE_ROW_WIDTH;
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
          <Chip
            label={t(
              selection.isAllSelected
                ? 'library.deselectAll'
                : 'library.selectAll',
            )}
            onPress={selection.toggleAllStrips}
          />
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
