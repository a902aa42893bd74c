import {
  Skia,
  type SkParagraph,
  type SkTextStyle,
  type SkTypefaceFontProvider,
  TextAlign,
} from '@shopify/react-native-skia';

import type { Track } from '@/helpers/disposal';
import type { Size } from '@/helpers/rect';

const LINE_HEIGHT = 1.2;
const MAX_LINE_COUNT = 2;
/** Text wraps once one line would need less than this fraction of the preferred font size. */
const MIN_SINGLE_LINE_SCALE = 0.68;
const SHRINK_FACTOR = 0.94;
/** Ends the search for text that fits at no legible size. */
const MIN_FONT_SIZE = 6;

interface ParagraphOptions {
  text: string;
  /** `fontSize` is the preferred size, in pixels. */
  style: SkTextStyle & { fontSize: number };
  provider: SkTypefaceFontProvider;
  box: Size;
}

const getLineCount = (paragraph: SkParagraph): number =>
  paragraph.getLineMetrics().length;

/** Lays out at the narrowest width that takes two lines, so that no word stands alone on the second. */
const balanceLines = (paragraph: SkParagraph, maxWidth: number): void => {
  const minWidth = Math.max(
    paragraph.getMaxIntrinsicWidth() / MAX_LINE_COUNT,
    paragraph.getMinIntrinsicWidth() + 1,
  );
  for (let width = minWidth; width < maxWidth; width /= SHRINK_FACTOR) {
    paragraph.layout(width);
    if (getLineCount(paragraph) <= MAX_LINE_COUNT) return;
  }
  paragraph.layout(maxWidth);
};

/** Returns `text` laid out and centred within `box`. It shrinks first, then wraps to two lines. */
export const fitParagraph = (
  track: Track,
  { text, style, provider, box }: ParagraphOptions,
): SkParagraph => {
  const layOutText = (fontSize: number): SkParagraph => {
    const builder = track(
      Skia.ParagraphBuilder.Make(
        // Hinting would place glyphs differently at each export scale.
        { textAlign: TextAlign.Center, disableHinting: true },
        provider,
      ),
    );
    builder.pushStyle({
      ...style,
      fontSize,
      heightMultiplier: LINE_HEIGHT,
      halfLeading: true,
    });
    const paragraph = track(builder.addText(text).build());
    paragraph.layout(box.width);
    return paragraph;
  };

  const preferredParagraph = layOutText(style.fontSize);
  if (getLineCount(preferredParagraph) === 1) return preferredParagraph;

  const singleLineSize = Math.floor(
    (style.fontSize * (box.width - 1)) /
      preferredParagraph.getMaxIntrinsicWidth(),
  );
  const minSingleLineSize = style.fontSize * MIN_SINGLE_LINE_SCALE;
  if (singleLineSize >= minSingleLineSize) return layOutText(singleLineSize);

  let fontSize = Math.min(
    minSingleLineSize,
    box.height / (MAX_LINE_COUNT * LINE_HEIGHT),
    Math.max(MIN_FONT_SIZE, singleLineSize * MAX_LINE_COUNT),
  );
  let paragraph = layOutText(fontSize);
  while (getLineCount(paragraph) > MAX_LINE_COUNT && fontSize > MIN_FONT_SIZE) {
    fontSize *= SHRINK_FACTOR;
    paragraph = layOutText(fontSize);
  }
  if (getLineCount(paragraph) > 1) balanceLines(paragraph, box.width);
  return paragraph;
};
