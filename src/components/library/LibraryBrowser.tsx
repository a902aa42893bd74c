import { useRouter } from 'expo-router';
import {
  type ReactElement,
  useCallback,
  useDeferredValue,
  useMemo,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { useBackGuard } from '@/hooks/useBackGuard';
import { useStripSelection } from '@/hooks/useStripSelection';
import { EMPTY_FILTER, listVisibleStrips } from '@/models/libraryView';
import type { StripSummary } from '@/models/stripSummary';
import {
  updateLibraryFilter,
  useLibraryViewStore,
} from '@/stores/libraryView.store';

import { LibraryHeader } from './LibraryHeader';
import { StripGrid } from './StripGrid';
import { StripToolbar } from './StripToolbar';
import { useStripDeletion } from './useStripDeletion';

/** Lets the last row scroll clear of the camera button. */
const CAMERA_BUTTON_CLEARANCE = 88;

interface Props {
  /** Newest first, and not empty. */
  summaries: readonly StripSummary[];
  onOpenCamera: () => void;
}

/** The Library once it has strips: filters, grid and selection. */
export const LibraryBrowser = ({
  summaries,
  onOpenCamera,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  // The filter and sort controls are painted first, and the grid follows.
  const view = useDeferredValue(useLibraryViewStore());
  const visibleStrips = useMemo(
    () => listVisibleStrips(summaries, view),
    [summaries, view],
  );
  const selection = useStripSelection(visibleStrips);
  const { requestDeletion, deletionSheets } = useStripDeletion(
    selection.endSelection,
  );
  const isSelecting = selection.selectedIds !== undefined;
  const hasVisibleStrips = visibleStrips.length > 0;

  useBackGuard(isSelecting, selection.endSelection);

  const openViewer = useCallback(
    (stripId: string) => router.navigate(`/viewer/${stripId}`),
    [router],
  );

  return (
    <>
      <LibraryHeader
        selection={selection}
        hasVisibleStrips={hasVisibleStrips}
      />
      {hasVisibleStrips ? (
        <StripGrid
          // Another filter or order starts at the top.
          key={JSON.stringify(view)}
          summaries={visibleStrips}
          selectedIds={selection.selectedIds}
          onPressStrip={isSelecting ? selection.toggleStrip : openViewer}
          onLongPressStrip={selection.toggleStrip}
          bottomPadding={
            isSelecting ? undefined : insets.bottom + CAMERA_BUTTON_CLEARANCE
          }
        />
      ) : (
        <EmptyState
          illustration="filter-off-outline"
          title={t('library.noMatchTitle')}
          message={t('library.noMatchMessage')}
          actions={[
            {
              label: t('library.clearFilters'),
              onPress: () => updateLibraryFilter(EMPTY_FILTER),
            },
          ]}
        />
      )}
      {isSelecting && (
        <StripToolbar
          strips={selection.selectedStrips}
          onDelete={requestDeletion}
        />
      )}
      {!isSelecting && hasVisibleStrips && (
        <View
          className="absolute"
          style={{ right: insets.right + 20, bottom: insets.bottom + 16 }}
        >
          <PressableScale
            aria-label={t('common.openCamera')}
            pressedScale={0.9}
            onPress={onOpenCamera}
            className="size-[60px] items-center justify-center rounded-full bg-accent"
            style={{ boxShadow: '0 4px 16px rgba(0, 0, 0, 0.6)' }}
          >
            <Icon name="camera" size={26} color="onAccent" />
          </PressableScale>
        </View>
      )}
      {deletionSheets}
    </>
  );
};
