import type { Sticker, StickerSetId } from '../sticker';
import { CONFETTI_GLYPHS } from './confetti';
import { CORNER_GLYPHS } from './corners';
import type { Glyph } from './glyph';
import { HEART_GLYPHS } from './hearts';
import { RIBBON_GLYPHS } from './ribbon';
import { SPARKLE_GLYPHS } from './sparkle';
import { STAR_GLYPHS } from './stars';

/** Strips store these keys, so a released glyph is never renamed or removed. */
const GLYPHS = {
  hearts: HEART_GLYPHS,
  stars: STAR_GLYPHS,
  confetti: CONFETTI_GLYPHS,
  ribbon: RIBBON_GLYPHS,
  corners: CORNER_GLYPHS,
  sparkle: SPARKLE_GLYPHS,
};

export type GlyphId = {
  [SetId in StickerSetId]: keyof (typeof GLYPHS)[SetId];
}[StickerSetId];

export type GlyphReference = Pick<Sticker, 'setId' | 'glyphId'>;

export const getGlyphIds = (setId: StickerSetId): GlyphId[] =>
  Object.keys(GLYPHS[setId]) as GlyphId[];

/** Returns no layers for a glyph that this version lacks, so that the rest of its strip still draws. */
export const getGlyph = ({ setId, glyphId }: GlyphReference): Glyph =>
  Object.entries(GLYPHS[setId]).find(([id]) => id === glyphId)?.[1] ?? [];
