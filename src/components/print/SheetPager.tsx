import { Mutex } from 'async-mutex';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  type ListRenderItem,
  type ScrollViewProps,
  View,
} from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { clamp } from '@/helpers/clamp';
import { useElementSize } from '@/hooks/useElementSize';
import { SHEET_SIZE } from '@/models/printSheet';

import { SheetPreview } from './SheetPreview';

const SHEET_ASPECT_RATIO = SHEET_SIZE.width / SHEET_SIZE.height;

/** The space around a sheet in its page, in points. */
const PAGE_PADDING = { x: 16, y: 2 };

/** The current sheet and one on each side hold images; the others are unmounted. */
const MOUNTED_PAGE_COUNT = 3;

interface Props {
  /** The strip id of each tile of each sheet. */
  sheets: readonly (readonly string[])[];
  hasCutMarks: boolean;
  onRemoveStrip: (stripId: string) => void;
}

/** The sheets side by side, paged by a swipe or by the buttons under them. */
export const SheetPager = ({
  sheets,
  hasCutMarks,
  onRemoveStrip,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<readonly string[]>>(null);
  const contentWidthRef = useRef(0);
  const [pageSize, handleLayout] = useElementSize();
  const [renderMutex] = useState(() => new Mutex());
  const [storedIndex, setSheetIndex] = useState(0);
  const lastIndex = sheets.length - 1;
  const sheetIndex = clamp(storedIndex, 0, lastIndex);
  const hasSeveralSheets = sheets.length > 1;

  const showSheet = (index: number): void => {
    setSheetIndex(index);
    listRef.current?.scrollToIndex({ index, animated: false });
  };

  // A rotation resizes the pages, which leaves the scroll offset on another sheet.
  const isResized = (contentWidth: number): boolean =>
    Math.abs(contentWidth - contentWidthRef.current) > 1;

  const handleContentSizeChange = (contentWidth: number): void => {
    if (!isResized(contentWidth)) return;
    contentWidthRef.current = contentWidth;
    showSheet(sheetIndex);
  };

  const handleScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    const { contentOffset, contentSize } = nativeEvent;
    if (isResized(contentSize.width)) return;
    setSheetIndex(
      Math.round((contentOffset.x / contentSize.width) * sheets.length),
    );
  };

  const renderPage: ListRenderItem<readonly string[]> = ({ item, index }) =>
    pageSize && (
      <View
        aria-hidden={index !== sheetIndex}
        className="items-center justify-center px-4"
        style={pageSize}
      >
        <SheetPreview
          stripIds={item}
          position={index + 1}
          hasCutMarks={hasCutMarks}
          maxSize={{
            width: pageSize.width - 2 * PAGE_PADDING.x,
            height: pageSize.height - 2 * PAGE_PADDING.y,
          }}
          renderMutex={renderMutex}
          onRemoveStrip={onRemoveStrip}
        />
      </View>
    );

  return (
    <View className="flex-1 justify-center pb-1">
      <View
        className="flex-1"
        // Keeps the text close under the sheet on a tall screen.
        style={pageSize && { maxHeight: pageSize.width / SHEET_ASPECT_RATIO }}
        onLayout={handleLayout}
      >
        {pageSize && (
          <FlatList
            ref={listRef}
            horizontal
            pagingEnabled
            scrollEnabled={hasSeveralSheets}
            tabIndex={hasSeveralSheets ? 0 : -1}
            showsHorizontalScrollIndicator={false}
            data={sheets}
            renderItem={renderPage}
            keyExtractor={(stripIds) => stripIds.join()}
            getItemLayout={(_, index) => ({
              index,
              length: pageSize.width,
              offset: index * pageSize.width,
            })}
            initialNumToRender={1}
            windowSize={MOUNTED_PAGE_COUNT}
            onContentSizeChange={handleContentSizeChange}
            onScroll={handleScroll}
            className="absolute inset-0"
          />
        )}
      </View>
      <View className="flex-row items-center justify-center gap-4 px-4 py-1.5">
        {hasSeveralSheets && (
          <IconButton
            icon="chevron-left"
            label={t('print.previous')}
            disabled={sheetIndex === 0}
            onPress={() => showSheet(sheetIndex - 1)}
          />
        )}
        <View className="min-w-32 shrink items-center">
          {hasSeveralSheets && (
            <AppText aria-live="polite" size="sm" weight="bold">
              {t('print.position', {
                position: sheetIndex + 1,
                totalCount: sheets.length,
              })}
            </AppText>
          )}
          <AppText size="xs" color="muted" className="text-center">
            {t('print.format')}
          </AppText>
        </View>
        {hasSeveralSheets && (
          <IconButton
            icon="chevron-right"
            label={t('print.next')}
            disabled={sheetIndex === lastIndex}
            onPress={() => showSheet(sheetIndex + 1)}
          />
        )}
      </View>
    </View>
  );
};
