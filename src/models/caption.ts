import { z } from 'zod';

export const CAPTION_MODES = ['none', 'date', 'datetime', 'text'] as const;
export const CAPTION_POSITIONS = ['top', 'bottom'] as const;

/** 0 is Plus Jakarta Sans, 1 is Playfair Display and 2 is Dancing Script. */
export const CAPTION_FONTS = [0, 1, 2] as const;

export const MAX_CAPTION_GRAPHEME_COUNT = 40;

export const captionSchema = z.object({
  mode: z.enum(CAPTION_MODES),
  text: z.string(),
  position: z.enum(CAPTION_POSITIONS),
  font: z.literal(CAPTION_FONTS),
  /** The capture time, formatted once so that a later locale or time zone does not change the strip. */
  dateText: z.string(),
  dateTimeText: z.string(),
});

export type Caption = z.infer<typeof captionSchema>;

/** `locale` is the device's BCP 47 tag, which can differ from the app's language. */
export const createDateCaption = (
  capturedAt: Date,
  locale: string,
  font: Caption['font'],
): Caption => {
  const dateOptions = {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  } as const;
  return {
    mode: 'date',
    text: '',
    position: 'bottom',
    font,
    dateText: capturedAt.toLocaleDateString(locale, dateOptions),
    dateTimeText: capturedAt.toLocaleString(locale, {
      ...dateOptions,
      hour: 'numeric',
      minute: '2-digit',
    }),
  };
};

/**
 * Returns the text to draw, as one line in NFC. Fonts draw composed Vietnamese and Hangul best, and
 * lack the narrow space that `Intl` puts before "PM".
 */
export const getCaptionText = (caption: Caption): string => {
  const text = {
    none: '',
    date: caption.dateText,
    datetime: caption.dateTimeText,
    text: caption.text,
  }[caption.mode];
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
};
