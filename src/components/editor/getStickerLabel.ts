import type { TFunction } from 'i18next';

import type { Sticker } from '@/models/sticker';
import { getGlyphIds } from '@/models/stickers/catalog';

/** A glyph that this version lacks takes the name of its set. */
export const getStickerLabel = (
  t: TFunction,
  { setId, glyphId }: Sticker,
  stickerIndex: number,
): string => {
  const knownGlyphId = getGlyphIds(setId).find((id) => id === glyphId);
  const name = knownGlyphId
    ? t(`stickers.glyphs.${knownGlyphId}`)
    : t(`stickers.sets.${setId}`);
  return t('editor.stickers.label', { number: stickerIndex + 1, name });
};
