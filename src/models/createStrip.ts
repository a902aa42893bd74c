import { createId } from '@/helpers/createId';

import type { ExportOptions } from './design';
import type { Draft, Shot } from './draft';
import {
  FORMAT_VERSION,
  type ImageFile,
  type Strip,
  stripSchema,
} from './strip';

const REVISION_LENGTH = 8;

/** The fields that a strip keeps when it is saved over. */
export type StripIdentity = Pick<
  Strip,
  'id' | 'createdAt' | 'favourite' | 'note'
>;

interface StripExport {
  image: Omit<ImageFile, 'filePath'>;
  thumbnail: Omit<ImageFile, 'filePath'>;
  scale: ExportOptions['scale'];
}

/** Throws when the cell is empty. */
export const getCellShot = (draft: Draft, cellIndex: number): Shot => {
  const cell = draft.cells[cellIndex];
  const shot = cell && draft.shots[cell.shotIndex];
  if (!shot)
    throw new Error(`Cell ${cellIndex} of draft "${draft.id}" is empty`);
  return shot;
};

/**
 * Builds a record, and throws unless every cell is filled. Each call gives the images new file
 * names, so two versions of a strip can share a directory, and image caches keyed by URI miss.
 */
export const createStrip = (
  draft: Draft,
  { id, createdAt, favourite, note }: StripIdentity,
  { image, thumbnail, scale }: StripExport,
): Strip => {
  const revision = createId().slice(0, REVISION_LENGTH);
  const { format } = draft.exportOptions;
  return stripSchema.parse({
    formatVersion: FORMAT_VERSION,
    id,
    createdAt,
    ...draft.design,
    format,
    scale,
    ...image,
    filePath: `strip-${revision}.${format}`,
    thumbnail: { ...thumbnail, filePath: `thumbnail-${revision}.jpg` },
    favourite,
    note,
    cuts: draft.cells.map(({ crop }, index) => ({
      ...getCellShot(draft, index),
      id: createId(),
      stripId: id,
      index,
      filePath: `cut-${index + 1}-${revision}.jpg`,
      crop,
    })),
  });
};
