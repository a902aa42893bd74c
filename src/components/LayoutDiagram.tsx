import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { computeContainedRect } from '@/helpers/rect';
import { DEFAULT_GAP } from '@/models/design';
import { getCutCount, type LayoutId, LAYOUTS } from '@/models/layout';
import { colors, type ColorToken } from '@/theme/tokens';

/** Frame lines keep this width in points, however small the diagram is. */
const LINE_WIDTH = 2;

interface Props {
  layoutId: LayoutId;
  /** The diagram is as large as fits in this box. */
  maxWidth: number;
  maxHeight: number;
  frameColor?: ColorToken;
  cellColor?: ColorToken;
  /** Draws this cell in the accent colour. */
  activeCellIndex?: number;
}

export const LayoutDiagram = ({
  layoutId,
  maxWidth,
  maxHeight,
  frameColor = 'subtle',
  cellColor = 'surface',
  activeCellIndex,
}: Props): ReactElement => {
  const { columnCount, rowCount, cell, captionHeight } = LAYOUTS[layoutId];
  const gridHeight = rowCount * (cell.height + DEFAULT_GAP);
  const stripSize = {
    width: columnCount * (cell.width + DEFAULT_GAP),
    height: gridHeight + captionHeight,
  };
  const { width, height } = computeContainedRect(stripSize, {
    width: maxWidth,
    height: maxHeight,
  });
  const columnPitch = (width - LINE_WIDTH) / columnCount;
  const rowPitch =
    ((height - LINE_WIDTH) * gridHeight) / stripSize.height / rowCount;

  return (
    <Svg aria-hidden width={width} height={height}>
      <Rect width={width} height={height} rx={3} fill={colors[frameColor]} />
      {Array.from({ length: getCutCount(layoutId) }, (_, index) => (
        <Rect
          key={index}
          x={LINE_WIDTH + (index % columnCount) * columnPitch}
          y={LINE_WIDTH + Math.floor(index / columnCount) * rowPitch}
          width={columnPitch - LINE_WIDTH}
          height={rowPitch - LINE_WIDTH}
          rx={1}
          fill={colors[index === activeCellIndex ? 'accent' : cellColor]}
        />
      ))}
    </Svg>
  );
};
