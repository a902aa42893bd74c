import { z } from 'zod';

import { cropSchema, DEFAULT_CROP } from './crop';
import { type Design, designSchema, exportOptionsSchema } from './design';
import { getCutCount } from './layout';

export const FORMAT_VERSION = 1;
export const MAX_NOTE_GRAPHEME_COUNT = 500;

/** Ids name directories, so they exclude separators and dots. */
export const idSchema = z.string().regex(/^[a-z0-9][a-z0-9-]{0,63}$/);

/** A path relative to the directory of its strip or draft. It cannot name anything outside it. */
const filePathSchema = z.string().regex(/^[a-z0-9-]{1,64}\.(jpg|png)$/);

export const imageFileSchema = z.object({
  filePath: filePathSchema,
  width: z.int().positive(),
  height: z.int().positive(),
  bytes: z.int().positive(),
});

const cutSchema = z.object({
  id: idSchema,
  stripId: idSchema,
  /** The cell that shows this cut. */
  index: z.int().nonnegative(),
  ...imageFileSchema.shape,
  retaken: z.boolean(),
  crop: cropSchema.default(DEFAULT_CROP),
});

export const stripFieldsSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  id: idSchema,
  /** UTC with milliseconds, so that string order is time order. */
  createdAt: z.iso.datetime({ precision: 3 }),
  ...designSchema.shape,
  ...exportOptionsSchema.shape,
  ...imageFileSchema.shape,
  thumbnail: imageFileSchema,
  favourite: z.boolean(),
  note: z.string(),
  cuts: z.array(cutSchema),
});

export const stripSchema = stripFieldsSchema.refine(
  (strip) => strip.cuts.length === getCutCount(strip.layoutId),
  { path: ['cuts'], error: 'cuts.length must equal the cut count of layoutId' },
);

export type Strip = z.infer<typeof stripSchema>;

export type ImageFile = z.infer<typeof imageFileSchema>;

/** Returns every image in the strip's directory: the strip, its thumbnail and its cuts. */
export const getStripImageFiles = (strip: Strip): ImageFile[] => [
  strip,
  strip.thumbnail,
  ...strip.cuts,
];

/** Returns only the design fields of `strip`. */
export const getStripDesign = (strip: Strip): Design =>
  designSchema.parse(strip);
