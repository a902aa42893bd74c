import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SHEET_SIZE } from '@/models/printSheet';
import {
  computeCutLines,
  CUT_MARK_STYLE,
  type PrintTile,
} from '@/models/printTile';

/** At their printed width the marks would be thinner than a point on screen. */
const PREVIEW_WIDTH_FACTOR = 2;

interface Props {
  tiles: readonly PrintTile[];
}

/** An overlay that fills the sheet's preview, so that switching the marks decodes no photo. */
export const CutMarks = ({ tiles }: Props): ReactElement => {
  const { width, dashLength, lineColor, dashColor } = CUT_MARK_STYLE;
  const pathData = computeCutLines(tiles)
    .map(([start, end]) => `M${start.x} ${start.y}L${end.x} ${end.y}`)
    .join('');
  return (
    <Svg
      viewBox={`0 0 ${SHEET_SIZE.width} ${SHEET_SIZE.height}`}
      strokeWidth={width * PREVIEW_WIDTH_FACTOR}
      style={StyleSheet.absoluteFill}
    >
      <Path d={pathData} stroke={lineColor} />
      <Path
        d={pathData}
        stroke={dashColor}
        strokeDasharray={[dashLength, dashLength]}
      />
    </Svg>
  );
};
