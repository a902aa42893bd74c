import { Skia } from '@shopify/react-native-skia';

import { STICKER_SET_IDS } from '../sticker';
import { getGlyph, getGlyphIds } from './catalog';
import { GLYPH_VIEWBOX_SIZE } from './glyph';

const computeOverflow = ({ path, strokeWidth = 0 }) => {
  const { x, y, width, height } =
    Skia.Path.MakeFromSVGString(path).computeTightBounds();
  const farEdge = Math.max(x + width, y + height) - GLYPH_VIEWBOX_SIZE;
  return Math.max(-x, -y, farEdge) + strokeWidth / 2;
};

describe.each(STICKER_SET_IDS)('the %s set', (setId) => {
  it('has at least six glyphs', () => {
    expect(getGlyphIds(setId).length).toBeGreaterThanOrEqual(6);
  });

  it('keeps every layer inside the view box, where SVG clips', () => {
    const clippedGlyphIds = getGlyphIds(setId).filter((glyphId) =>
      getGlyph({ setId, glyphId }).some((layer) => computeOverflow(layer) > 0),
    );

    expect(clippedGlyphIds).toEqual([]);
  });
});
