import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { computeContainedRect } from '@/helpers/rect';
import { useElementSize } from '@/hooks/useElementSize';
import { useIsWide } from '@/hooks/useIsWide';
import { type Draft, getShotSource } from '@/models/draft';
import { LAYOUTS } from '@/models/layout';
import { findCellIndex, hasExtraShots } from '@/models/shotPicking';

import { type ShotAction, ShotTile } from './ShotTile';

const EDGE_PADDING = 16;
const TILE_GAP = 8;
const MAX_TILE_HEIGHT_FRACTION = 0.125;
const MIN_TILE_HEIGHT_LIMIT = 72;

interface Props {
  draft: Draft;
  action: ShotAction;
  onPressShot: (shotIndex: number) => void;
}

/** The shots in one scrolling row, or in wrapped rows beside the strip on a wide screen. */
export const ShotRow = ({
  draft,
  action,
  onPressShot,
}: Props): ReactElement => {
  const isWide = useIsWide();
  const frame = useSafeAreaFrame();
  const [rowSize, handleLayout] = useElementSize();

  // A row that scrolls shows part of a fifth tile, so that the user sees that there are more.
  const visibleTileCount = Math.min(draft.shots.length, isWide ? 4 : 4.5);
  const contentWidth = (rowSize?.width ?? frame.width) - 2 * EDGE_PADDING;
  const { width, height } = computeContainedRect(
    LAYOUTS[draft.design.layoutId].cell,
    {
      width: Math.floor(
        (contentWidth + TILE_GAP) / visibleTileCount - TILE_GAP,
      ),
      height: Math.max(
        frame.height * MAX_TILE_HEIGHT_FRACTION,
        MIN_TILE_HEIGHT_LIMIT,
      ),
    },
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
        size={{ width, height }}
        number={index + 1}
        action={action}
        cellIndex={cellIndex}
        isRetaken={shot.retaken}
        onPress={() => onPressShot(shotIndex)}
      />
    );
  });

  return (
    <View onLayout={handleLayout} className="shrink">
      <ScrollView
        horizontal={!isWide}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{
          flexGrow: 1,
          flexDirection: 'row',
          flexWrap: isWide ? 'wrap' : 'nowrap',
          justifyContent: 'center',
          gap: TILE_GAP,
          paddingHorizontal: EDGE_PADDING,
        }}
      >
        {tiles}
      </ScrollView>
    </View>
  );
};
