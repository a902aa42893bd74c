import { createTestServices } from '@test/createTestServices';
import { findInkBounds } from '@test/pixels';
import { buildDesign, exportAndDecode } from '@test/stripScene';

import { runWithDisposal } from '@/helpers/disposal';
import { CAPTION_FONTS } from '@/models/caption';

import { loadCaptionFonts } from './captionFonts';
import { fitParagraph } from './fitParagraph';

const MIXED_TEXT = '우리 東京 你好 Việt 👩‍👩‍👧';
const BOX = { width: 500, height: 136 };
const PREFERRED_FONT_SIZE = 50;

/** Everything under the last cut of the default strip. */
const BOTTOM_AREA = { x: 0, y: 1612, width: 600, height: 188 };

const loadFonts = (text, font) =>
  loadCaptionFonts(
    createTestServices(),
    buildDesign({ caption: { mode: 'text', text, font } }).caption,
  );

const measureText = (text, { provider, families }) =>
  runWithDisposal((track) => {
    const style = { fontFamilies: families, fontSize: PREFERRED_FONT_SIZE };
    const paragraph = fitParagraph(track, { text, style, provider, box: BOX });
    return {
      lineWidths: paragraph.getLineMetrics().map(({ width }) => width),
      // Only CanvasKit's own paragraph reports this.
      missingCodePoints: paragraph.ref.unresolvedCodepoints(),
    };
  });

describe('fonts', () => {
  it.each(CAPTION_FONTS)(
    'has a glyph for every script and emoji in font %i',
    async (font) => {
      const fonts = await loadFonts(MIXED_TEXT, font);

      expect(measureText(MIXED_TEXT, fonts).missingCodePoints).toEqual([]);
    },
  );

  it('lacks Hangul when only the fonts of a Latin caption are loaded', async () => {
    const fonts = await loadFonts('hello', 2);

    expect(measureText('우리', fonts).missingCodePoints).toHaveLength(2);
  });

  it.each([
    ['우리', 'NanumPenScript'],
    ['ありがとう', 'Yomogi'],
    ['你好', 'MaShanZheng'],
  ])('writes %s by hand with %s', async (text, expectedFamily) => {
    const { families } = await loadFonts(text, 2);

    expect(families.slice(0, 2)).toEqual(['DancingScript', expectedFamily]);
  });
});

describe('fitting', () => {
  it('shrinks a slightly long caption to one line', async () => {
    const text = 'The best day of summer';

    const { lineWidths } = measureText(text, await loadFonts(text, 0));

    expect(lineWidths).toHaveLength(1);
    expect(lineWidths[0]).toBeGreaterThan(BOX.width * 0.95);
  });

  it('wraps a long caption to two lines of similar width', async () => {
    const text = 'Happy birthday to our dearest Anna';

    const { lineWidths } = measureText(text, await loadFonts(text, 0));

    expect(lineWidths).toHaveLength(2);
    expect(Math.min(...lineWidths) / Math.max(...lineWidths)).toBeGreaterThan(
      0.7,
    );
  });

  it.each([
    ['W', 0],
    ['國', 1],
    ['뷁', 2],
    ['👩‍👩‍👧', 2],
  ])(
    'fits 40 × %s in font %i on the narrowest strip',
    async (character, font) => {
      const caption = { mode: 'text', text: character.repeat(40), font };

      const image = await exportAndDecode({
        caption,
        margin: 0,
        radius: 0,
        watermark: true,
      });

      const ink = findInkBounds(
        image,
        { x: 0, y: 1582, width: 540, height: 158 },
        '#FFFFFF',
      );
      const clearances = [
        ink.left,
        540 - ink.right,
        ink.top - 1580,
        1740 - ink.bottom,
      ];
      expect(Math.min(...clearances)).toBeGreaterThanOrEqual(10);
    },
  );
});

describe('placement', () => {
  it('centres the caption', async () => {
    const { left, right } = findInkBounds(
      await exportAndDecode(),
      BOTTOM_AREA,
      '#FFFFFF',
    );

    expect(Math.abs((left + right) / 2 - 300)).toBeLessThan(4);
  });

  it('draws a top caption above the first cut', async () => {
    const image = await exportAndDecode({ caption: { position: 'top' } });

    expect(
      findInkBounds(image, { x: 0, y: 0, width: 600, height: 180 }, '#FFFFFF'),
    ).not.toBeNull();
  });

  it('shows the caption on a black frame', async () => {
    const image = await exportAndDecode({ frameId: 'black' });

    expect(findInkBounds(image, BOTTOM_AREA, '#111111')).not.toBeNull();
  });

  it('draws the watermark alone when there is no caption', async () => {
    const image = await exportAndDecode({
      caption: { mode: 'none' },
      watermark: true,
    });

    expect(findInkBounds(image, BOTTOM_AREA, '#FFFFFF')).not.toBeNull();
  });

  it('draws nothing for blank text', async () => {
    const image = await exportAndDecode({
      caption: { mode: 'text', text: '  ' },
    });

    expect(findInkBounds(image, BOTTOM_AREA, '#FFFFFF')).toBeNull();
  });
});
