import type { SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/helpers/rect';
import type { CellSource } from '@/models/cellSource';
import type { FileService } from '@/services/file.service';
import type { Services } from '@/services/services';

import { loadCellImage } from './loadCellImage';

interface CacheEntry {
  imagePromise: Promise<SkImage>;
  referenceCount: number;
}

interface CellImageReference {
  image: SkImage;
  /** Releases this reference. The last one disposes the image. */
  dispose: () => void;
}

// A path identifies a file only within one file service.
const entriesByFileService = new WeakMap<
  FileService,
  Map<string, CacheEntry>
>();

const getCellImageKey = (
  { path, crop }: CellSource,
  { width, height }: Size,
): string =>
  [path, crop.zoom, crop.centerX, crop.centerY, width, height].join();

/**
 * Shares one decoded cell among its current users, so the Editor opens with the images of Review,
 * and an export or a GIF uses those of its preview. Nothing stays cached without a user.
 */
export const acquireCellImage = async (
  services: Pick<Services, 'files'>,
  source: CellSource,
  size: Size,
): Promise<CellImageReference> => {
  const entries =
    entriesByFileService.get(services.files) ?? new Map<string, CacheEntry>();
  entriesByFileService.set(services.files, entries);

  const key = getCellImageKey(source, size);
  const entry = entries.get(key) ?? {
    imagePromise: loadCellImage(services, source, size).catch(
      (error: unknown) => {
        entries.delete(key);
        throw error;
      },
    ),
    referenceCount: 0,
  };
  entries.set(key, entry);
  entry.referenceCount += 1;

  const image = await entry.imagePromise;
  return {
    image,
    dispose: () => {
      entry.referenceCount -= 1;
      if (entry.referenceCount > 0) return;
      entries.delete(key);
      image.dispose();
    },
  };
};
