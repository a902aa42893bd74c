import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { memo, type ReactElement, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { useDateLocale } from '@/hooks/useDateLocale';
import { formatRelativeDay } from '@/i18n/formatDate';
import {
  buildGridItems,
  computeColumnCount,
  type GridItem,
} from '@/models/stripGrid';
import type { StripSummary } from '@/models/stripSummary';

import { StripTile } from './StripTile';

interface Props {
  /** In either time order. */
  summaries: readonly StripSummary[];
  /** Makes every tile a checkbox. */
  selectedIds?: ReadonlySet<string>;
  onPressStrip: (stripId: string) => void;
  onLongPressStrip?: (stripId: string) => void;
  /** Points of scrollable space after the last row. */
  bottomPadding?: number;
}

/** A virtualised grid under date headers, as wide as the screen's safe area. */
export const StripGrid = memo(function StripGrid({
  summaries,
  selectedIds,
  onPressStrip,
  onLongPressStrip,
  bottomPadding = 16,
}: Props): ReactElement {
  const locale = useDateLocale();
  const { left, right } = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const columnCount = computeColumnCount({
    width: width - left - right,
    height,
  });
  // The screen around the grid is painted before the strips are grouped and their tiles mount.
  const deferredSummaries = useDeferredValue(summaries, []);
  const items = useMemo(
    () => buildGridItems(deferredSummaries, columnCount),
    [deferredSummaries, columnCount],
  );

  const renderItem: ListRenderItem<GridItem> = ({ item }) =>
    item.type === 'header' ? (
      <AppText
        role="heading"
        size="sm"
        weight="bold"
        color="muted"
        className="px-5 pb-1 pt-3"
      >
        {formatRelativeDay(new Date(item.startsAt), locale)}
      </AppText>
    ) : (
      <View className="flex-row px-3">
        {item.strips.map((summary, columnIndex) => (
          // The column index is the key, so that a recycled row reuses its tiles.
          <View
            key={columnIndex}
            className="p-1"
            style={{ width: `${100 / columnCount}%` }}
          >
            <StripTile
              summary={summary}
              locale={locale}
              isSelected={selectedIds?.has(summary.id)}
              onPress={onPressStrip}
              onLongPress={onLongPressStrip}
            />
          </View>
        ))}
      </View>
    );

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      indicatorStyle="white"
      contentContainerStyle={{ paddingBottom: bottomPadding }}
    />
  );
});
