import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { computeContainedRect, type Size } from '@/helpers/rect';
import { scaleSize } from '@/helpers/scaleSize';
import { useElementSize } from '@/hooks/useElementSize';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useIsWide } from '@/hooks/useIsWide';
import {
  computeBalancedRowWidth,
  computeSlotSize,
} from '@/models/camera/slotSize';
import { type Draft, getShotSource } from '@/models/draft';
import { LAYOUTS } from '@/models/layout';
import { findCellIndex, hasExtraShots } from '@/models/shotPicking';

import { type ShotAction, ShotTile } from './ShotTile';

const EDGE_PADDING = 16;
const TILE_GAP = 6;
const MIN_TILE_EDGE = 44;
/** A row that scrolls shows part of a fifth tile, so that the user sees that there are more. */
const MAX_VISIBLE_TILE_COUNT = 4.5;
/** A row's share of the screen's height, and its least height in points. */
const ROW_HEIGHT = { fraction: 0.125, min: 72 };
/** A tablet gives more shots than this the height of two rows. */
const MAX_TABLET_ROW_LENGTH = 6;

const computeRowTileSize = (
  area: Size,
  cell: Size,
  shotCount: number,
): Size => {
  const visibleCount = Math.min(shotCount, MAX_VISIBLE_TILE_COUNT);
  const { width, height } = computeContainedRect(cell, {
    width: Math.floor((area.width + TILE_GAP) / visibleCount - TILE_GAP),
    height: area.height,
  });
  return { width, height };
};

/** The tiles fill `area`, and overflow it rather than become too small to tap. */
const computeGridTileSize = (
  area: Size,
  cell: Size,
  shotCount: number,
): Size => {
  const { width } = computeSlotSize(area, cell, shotCount, TILE_GAP);
  const minScale = MIN_TILE_EDGE / Math.min(cell.width, cell.height);
  return scaleSize(cell, Math.max(width / cell.width, minScale));
};

interface Props {
  draft: Draft;
  action: ShotAction;
  onPressShot: (shotIndex: number) => void;
}

/** The shots in one scrolling row, or in wrapped rows on a wide screen. */
export const ShotRow = ({
  draft,
  action,
  onPressShot,
}: Props): ReactElement => {
  const isWide = useIsWide();
  const isLandscape = useIsLandscape();
  const frame = useSafeAreaFrame();
  const [measuredSize, handleLayout] = useElementSize();

  const { cell } = LAYOUTS[draft.design.layoutId];
  const shotCount = draft.shots.length;
  const rowHeight = Math.max(
    frame.height * ROW_HEIGHT.fraction,
    ROW_HEIGHT.min,
  );
  const rowCount = isWide && shotCount > MAX_TABLET_ROW_LENGTH ? 2 : 1;
  const area = {
    width: (measuredSize?.width ?? frame.width) - 2 * EDGE_PADDING,
    height:
      isLandscape && measuredSize ? measuredSize.height : rowCount * rowHeight,
  };
  const tileSize = isWide
    ? computeGridTileSize(area, cell, shotCount)
    : computeRowTileSize(area, cell, shotCount);
  const gridWidth = computeBalancedRowWidth(
    area.width,
    tileSize.width,
    shotCount,
    TILE_GAP,
  );

  // Without extra shots the row follows the strip, whose cuts the Editor can swap.
  const shotIndexes = hasExtraShots(draft)
    ? [...draft.shots.keys()]
    : draft.cells.map((cell) => cell.shotIndex);

  const tiles = shotIndexes.map((shotIndex, index) => {
    const shot = draft.shots[shotIndex];
    if (!shot) return null;
    const cellIndex = findCellIndex(draft, shotIndex);
    const crop = draft.cells[cellIndex]?.crop;
    return (
      <ShotTile
        key={shotIndex}
        source={getShotSource(draft.id, shot, crop)}
        size={tileSize}
        number={index + 1}
        action={action}
        cellIndex={cellIndex}
        isRetaken={shot.retaken}
        onPress={() => onPressShot(shotIndex)}
      />
    );
  });

  return (
    <View onLayout={handleLayout} className={isLandscape ? 'flex-1' : 'shrink'}>
      <ScrollView
        horizontal={!isWide}
        alwaysBounceVertical={false}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow items-center justify-center"
      >
        <View
          className="flex-row justify-center"
          style={[
            { gap: TILE_GAP },
            isWide
              ? { flexWrap: 'wrap', width: gridWidth }
              : { paddingHorizontal: EDGE_PADDING },
          ]}
        >
          {tiles}
        </View>
      </ScrollView>
    </View>
  );
};
