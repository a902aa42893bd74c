import {
  FontWeight,
  type SkCanvas,
  Skia,
  type SkParagraph,
} from '@shopify/react-native-skia';

import type { Rect } from '@/helpers/rect';
import { getCaptionText } from '@/models/caption';
import type { Design } from '@/models/design';
import { resolveFrame } from '@/models/frame';
import { chooseInkColor } from '@/models/inkColor';
import { isLandscape, type StripGeometry } from '@/models/stripGeometry';

import { type CaptionFonts, WATERMARK_FAMILY } from './captionFonts';
import { runWithDisposal, type Track } from '@/helpers/disposal';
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

/** Pixels at 1×. The horizontal padding also leaves room for the swashes of the script font. */
const PADDING = { x: 20, y: 12 };
const WATERMARK_GAP = 6;

interface CaptionOptions {
  design: Design;
  geometry: StripGeometry;
  fonts: CaptionFonts;
}

/** Text looks centred between the photos and the strip's edge, unless perforations line that edge. */
const computeCenterY = (
  { design, geometry }: CaptionOptions,
  captionRect: Rect,
): number => {
  const centerY = captionRect.y + captionRect.height / 2;
  if (resolveFrame(design).style === 'sprocket' && isLandscape(geometry)) {
    return centerY;
  }
  const direction = design.caption.position === 'top' ? -1 : 1;
  return centerY + (direction * geometry.margin) / 2;
};

const createParagraphs = (
  track: Track,
  { design, fonts }: CaptionOptions,
  { width, height }: Rect,
  inkColor: string,
): SkParagraph[] => {
  const { provider } = fonts;
  const color = Skia.Color(inkColor);
  const box = { width: width - 2 * PADDING.x, height: height - 2 * PADDING.y };
  const paragraphs: SkParagraph[] = [];

  if (design.watermark) {
    const style = {
      color,
      fontFamilies: [WATERMARK_FAMILY],
      fontSize: height * WATERMARK_FONT_SIZE,
      letterSpacing: height * WATERMARK_LETTER_SPACING,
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
      fontSize: height * size,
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
    const { captionRect } = geometry;
    if (!captionRect) return;

    const centerY = computeCenterY(options, captionRect);
    const inkColor = chooseInkColor(
      resolveFrame(design),
      centerY / geometry.height,
    );
    const paragraphs = createParagraphs(track, options, captionRect, inkColor);
    const totalHeight = paragraphs.reduce(
      (sum, paragraph) => sum + paragraph.getHeight() + WATERMARK_GAP,
      -WATERMARK_GAP,
    );

    let y = centerY - totalHeight / 2;
    for (const paragraph of paragraphs) {
      const x = (geometry.width - paragraph.getMaxWidth()) / 2;
      paragraph.paint(canvas, x, y);
      y += paragraph.getHeight() + WATERMARK_GAP;
    }
  });
