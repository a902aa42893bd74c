import type { Mutex } from 'async-mutex';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View, type ViewStyle } from 'react-native';

import { computeContainedRect, type Rect, type Size } from '@/helpers/rect';
import { scaleSize } from '@/helpers/scaleSize';
import { usePrintPreview } from '@/hooks/print/usePrintPreview';
import { SHEET_SIZE } from '@/models/printSheet';
import { colors } from '@/theme/tokens';

import { CutMarks } from './CutMarks';
import { SheetPreviewError } from './SheetPreviewError';
import { TileThumbnail } from './TileThumbnail';

const FADE_DURATION_MS = 120;

interface Props {
  /** The strip of each tile. Key the component by it. */
  stripIds: readonly string[];
  /** The sheet's number, from 1. */
  position: number;
  hasCutMarks: boolean;
  maxSize: Size;
  renderMutex: Mutex;
  onRemoveStrip: (stripId: string) => void;
}

/** Rounds each edge to a whole point, so that no seam shows between neighbouring tiles. */
const getTileStyle = (rect: Rect, scale: number): ViewStyle => {
  const left = Math.round(rect.x * scale);
  const top = Math.round(rect.y * scale);
  return {
    left,
    top,
    width: Math.round((rect.x + rect.width) * scale) - left,
    height: Math.round((rect.y + rect.height) * scale) - top,
  };
};

export const SheetPreview = ({
  stripIds,
  position,
  hasCutMarks,
  maxSize,
  renderMutex,
  onRemoveStrip,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { tiles, uriByStripId, failure, retry } = usePrintPreview(
    stripIds,
    renderMutex,
  );

  if (failure) {
    return (
      <SheetPreviewError
        error={failure.error}
        position={position}
        onRetry={retry}
        onRemoveStrip={onRemoveStrip}
      />
    );
  }

  const scale =
    computeContainedRect(SHEET_SIZE, maxSize).width / SHEET_SIZE.width;
  const isLoading = stripIds.some((stripId) => !uriByStripId.has(stripId));
  return (
    // The outline shows the edge of a dark frame against the screen.
    <View
      accessible
      role="img"
      aria-label={t('print.preview', { position })}
      aria-busy={isLoading}
      className="border border-outline bg-control"
    >
      <View
        className="items-center justify-center"
        style={scaleSize(SHEET_SIZE, scale)}
      >
        {tiles.map((tile, index) => (
          <View
            key={index}
            aria-hidden
            className="absolute"
            style={getTileStyle(tile.rect, scale)}
          >
            <TileThumbnail tile={tile} sheetScale={scale} />
            <Image
              alt=""
              source={uriByStripId.get(tile.strip.id)}
              cachePolicy="none"
              contentFit="fill"
              transition={FADE_DURATION_MS}
              style={{ flex: 1 }}
            />
          </View>
        ))}
        {hasCutMarks && <CutMarks tiles={tiles} />}
        {isLoading && (
          <View className="size-11 items-center justify-center rounded-full bg-surface">
            <ActivityIndicator aria-hidden color={colors.accent} />
          </View>
        )}
      </View>
    </View>
  );
};
