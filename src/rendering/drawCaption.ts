import {
  FontWeight,
  type SkCanvas,
  Skia,
  type SkParagraph,
} from '@shopify/react-native-skia';

import { runWithDisposal, type Track } from '@/helpers/disposal';
import type { Rect } from '@/helpers/rect';
import { sumBy } from '@/helpers/sumBy';
import { getCaptionText } from '@/models/caption';
import type { Design } from '@/models/design';
import { resolveFrame } from '@/models/frame';
import { LAYOUTS } from '@/models/layout';
import {
  computeCaptionTextRect,
  type StripGeometry,
} from '@/models/stripGeometry';
import { chooseTextColor } from '@/models/textColor';

import { type CaptionFonts, WATERMARK_FAMILY } from './captionFonts';
import { fitParagraph } from './fitParagraph';

/** A brand mark, the same in every language. */
const WATERMARK_TEXT = 'Four Cut';

/**
 * Sizes are fractions of the caption area's height, at which the three fonts look equally large.
 * The weight selects a matching fallback font; a bold one would thicken the CJK handwriting.
 */
const CAPTION_STYLES = {
  0: { size: 0.28, weight: FontWeight.Bold },
  1: { size: 0.31, weight: FontWeight.Medium },
  2: { size: 0.42, weight: FontWeight.Normal },
};
const WATERMARK_FONT_SIZE = 0.13;
const WATERMARK_LETTER_SPACING = 0.012;

/** Pixels at 1×. */
const WATERMARK_GAP = 6;

interface CaptionOptions {
  design: Design;
  geometry: StripGeometry;
  fonts: CaptionFonts;
}

const createParagraphs = (
  track: Track,
  { design, fonts }: CaptionOptions,
  textRect: Rect,
  textColor: string,
): SkParagraph[] => {
  const { provider } = fonts;
  const { captionHeight } = LAYOUTS[design.layoutId];
  const color = Skia.Color(textColor);
  const box = { width: textRect.width, height: textRect.height };
  const paragraphs: SkParagraph[] = [];

  if (design.watermark) {
    const style = {
      color,
      fontFamilies: [WATERMARK_FAMILY],
      fontSize: captionHeight * WATERMARK_FONT_SIZE,
      letterSpacing: captionHeight * WATERMARK_LETTER_SPACING,
    };
    const text = WATERMARK_TEXT;
    const watermark = fitParagraph(track, { text, style, provider, box });
    paragraphs.push(watermark);
    box.height -= watermark.getHeight() + WATERMARK_GAP;
  }

  const text = getCaptionText(design.caption);
  if (text) {
    const { size, weight } = CAPTION_STYLES[fonts.font];
    const style = {
      color,
      fontFamilies: fonts.families,
      fontSize: captionHeight * size,
      fontStyle: { weight },
      locale: fonts.locale,
    };
    paragraphs.unshift(fitParagraph(track, { text, style, provider, box }));
  }
  return paragraphs;
};

/** Draws the caption, and the watermark under it. */
export const drawCaption = (canvas: SkCanvas, options: CaptionOptions): void =>
  runWithDisposal((track) => {
    const { design, geometry } = options;
    const textRect = computeCaptionTextRect(design, geometry);
    if (!textRect) return;

    const centerY = textRect.y + textRect.height / 2;
    const textColor = chooseTextColor(
      resolveFrame(design),
      centerY / geometry.height,
    );
    const paragraphs = createParagraphs(track, options, textRect, textColor);
    const totalHeight =
      sumBy(paragraphs, (paragraph) => paragraph.getHeight()) +
      (paragraphs.length - 1) * WATERMARK_GAP;

    let y = centerY - totalHeight / 2;
    for (const paragraph of paragraphs) {
      const x = (geometry.width - paragraph.getMaxWidth()) / 2;
      paragraph.paint(canvas, x, y);
      y += paragraph.getHeight() + WATERMARK_GAP;
    }
  });
