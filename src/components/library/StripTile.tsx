import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { formatDate } from '@/i18n/formatDate';
import type { StripSummary } from '@/models/stripSummary';

import { StripImage } from './StripImage';

const LONG_PRESS_MS = 350;

interface Props {
  summary: StripSummary;
  /** The grid reads it once, which saves a native call for each tile. */
  locale: string;
  /** Makes the tile a checkbox. */
  isSelected?: boolean;
  onPress: (stripId: string) => void;
  onLongPress?: (stripId: string) => void;
}

const MissingFile = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center justify-center gap-1.5">
      <Icon name="image-off-outline" size={28} color="muted" />
      <AppText size="xs" color="muted" className="text-center">
        {t('library.missingFile')}
      </AppText>
    </View>
  );
};

const SelectionMark = ({
  isSelected,
}: {
  isSelected: boolean;
}): ReactElement => (
  <View
    className={`absolute right-1 top-1 size-[22px] items-center justify-center rounded-full border-2 ${isSelected ? 'border-accent bg-accent' : 'border-foreground/80 bg-black/40'}`}
  >
    {isSelected && <Icon name="check-bold" size={14} color="onAccent" />}
  </View>
);

/** A strip's thumbnail on a 5:8 tile, as wide as its parent. */
export const StripTile = memo(function StripTile({
  summary,
  locale,
  isSelected,
  onPress,
  onLongPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isCheckbox = isSelected !== undefined;
  const label = t(
    summary.favourite ? 'library.favouriteTile' : 'library.tile',
    {
      layout: t(`layouts.${summary.layoutId}`),
      date: formatDate(new Date(summary.createdAt), 'dayWithTime', locale),
    },
  );

  return (
    <PressableScale
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-label={label}
      aria-checked={isSelected}
      pressedScale={0.96}
      delayLongPress={LONG_PRESS_MS}
      onPress={() => onPress(summary.id)}
      onLongPress={onLongPress && (() => onLongPress(summary.id))}
      className={`aspect-[5/8] w-full rounded-tile border-2 bg-surface p-2 ${isSelected ? 'border-accent' : 'border-surface'}`}
    >
      <StripImage
        stripId={summary.id}
        filePath={summary.thumbnail.filePath}
        fallback={
          <StripImage
            stripId={summary.id}
            filePath={summary.filePath}
            fallback={<MissingFile />}
          />
        }
      />
      {summary.favourite && (
        <View className="absolute bottom-1 left-1 size-[22px] items-center justify-center rounded-full bg-control">
          <Icon name="heart" size={15} color="favourite" />
        </View>
      )}
      {isCheckbox && <SelectionMark isSelected={isSelected} />}
    </PressableScale>
  );
});
