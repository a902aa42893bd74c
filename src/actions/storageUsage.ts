import { z } from 'zod';

import { sumBy } from '@/helpers/sumBy';
import { imageFileSchema, stripFieldsSchema } from '@/models/strip';
import type { Services } from '@/services/services';

import { runWithLibraryLock } from './storage/libraryLock';
import { readLibraryContents } from './storage/stripRecords';

const LOW_STORAGE_BYTE_COUNT = 100_000_000;

const imageSizeSchema = imageFileSchema.pick({ bytes: true });
const stripSizeSchema = stripFieldsSchema
  .pick({ id: true, bytes: true })
  .extend({ thumbnail: imageSizeSchema, cuts: z.array(imageSizeSchema) });

export interface StorageUsage {
  /** Strip images and their thumbnails. */
  stripByteCount: number;
  cutByteCount: number;
  freeByteCount: number | null;
}

/** Resolves with null when the system does not report free space. Never rejects. */
export const getFreeByteCount = ({ files }: Services): Promise<number | null> =>
  files.getFreeByteCount().catch(() => null);

/** Sums the sizes in the records. Rejects when the library cannot be read. */
export const getStorageUsage = (services: Services): Promise<StorageUsage> =>
  runWithLibraryLock(services, async (libraryId) => {
    const { records } = await readLibraryContents(
      services,
      libraryId,
      stripSizeSchema,
    );
    return {
      stripByteCount: sumBy(
        records,
        (strip) => strip.bytes + strip.thumbnail.bytes,
      ),
      cutByteCount: sumBy(records, ({ cuts }) =>
        sumBy(cuts, (cut) => cut.bytes),
      ),
      freeByteCount: await getFreeByteCount(services),
    };
  });

/** Returns whether less than 100 MB is free. Never rejects. */
export const isStorageLow = async (services: Services): Promise<boolean> =>
  ((await getFreeByteCount(services)) ?? Infinity) < LOW_STORAGE_BYTE_COUNT;
