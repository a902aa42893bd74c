import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { getGlyph, type GlyphReference } from '@/models/stickers/catalog';
import { GLYPH_VIEWBOX_SIZE } from '@/models/stickers/glyph';

interface Props extends GlyphReference {
  size: number;
}

export const StickerGlyph = memo(function StickerGlyph({
  size,
  ...reference
}: Props): ReactElement {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${GLYPH_VIEWBOX_SIZE} ${GLYPH_VIEWBOX_SIZE}`}
    >
      {getGlyph(reference).map(({ path, color, strokeWidth }, index) => (
        <Path
          key={index}
          d={path}
          fill={strokeWidth === undefined ? color : 'none'}
          stroke={strokeWidth === undefined ? 'none' : color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
});
