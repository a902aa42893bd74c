import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { StripImage } from '@/components/library/StripImage';
import { PressableScale } from '@/components/PressableScale';
import { useDateLocale } from '@/hooks/useDateLocale';
import { formatDate } from '@/i18n/formatDate';
import type { StripSummary } from '@/models/stripSummary';

/** A tile's width and the gap after it, in points. */
const ITEM_WIDTH = 64;

interface Props {
  summaries: readonly StripSummary[];
  onRemoveStrip: (stripId: string) => void;
  onChooseStrips: () => void;
}

const MISSING_THUMBNAIL = (
  <View className="flex-1 items-center justify-center">
    <Icon name="image-off-outline" color="muted" />
  </View>
);

/** The picked strips in print order. The add button stays in view while they scroll. */
export const PickedStripList = ({
  summaries,
  onRemoveStrip,
  onChooseStrips,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const locale = useDateLocale();

  const renderStrip: ListRenderItem<StripSummary> = ({ item }) => (
    <View className="pr-2 pt-1.5" style={{ width: ITEM_WIDTH }}>
      <PressableScale
        aria-label={t('print.removeStrip', {
          layout: t(`layouts.${item.layoutId}`),
          date: formatDate(new Date(item.createdAt), 'dayWithTime', locale),
        })}
        onPress={() => onRemoveStrip(item.id)}
        className="h-[68px] rounded-xl bg-control p-1.5"
      >
        <StripImage
          stripId={item.id}
          filePath={item.thumbnail.filePath}
          fallback={MISSING_THUMBNAIL}
        />
        <View className="absolute -right-1.5 -top-1.5 size-[22px] items-center justify-center rounded-full border-2 border-surface bg-outline">
          <Icon name="close" size={12} />
        </View>
      </PressableScale>
    </View>
  );

  return (
    <View className="flex-row items-end pb-1 pt-2">
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={summaries}
        renderItem={renderStrip}
        getItemLayout={(_, index) => ({
          index,
          length: ITEM_WIDTH,
          offset: index * ITEM_WIDTH,
        })}
        windowSize={5}
        style={{ flexGrow: 0 }}
      />
      <PressableScale
        aria-label={t('print.chooseStrips')}
        onPress={onChooseStrips}
        className="ml-1.5 h-[68px] w-14 items-center justify-center rounded-xl border border-dashed border-subtle"
      >
        <Icon name="plus" />
      </PressableScale>
    </View>
  );
};
