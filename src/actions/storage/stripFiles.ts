import { getStripImageFiles, type Strip } from '@/models/strip';
import type { Services } from '@/services/services';

import { deleteOtherChildren } from './deleteOtherChildren';
import {
  getStripDirectory,
  getStripLocation,
  STRIP_RECORD_FILE_NAME,
} from './locations';
import { writeRecord } from './records';

/** Returns whether every image of `strip` is in `directoryPath` at its recorded size. */
export const hasAllImages = async (
  { files }: Services,
  directoryPath: string,
  strip: Strip,
): Promise<boolean> => {
  for (const { filePath, bytes } of getStripImageFiles(strip)) {
    const byteCount = await files.getByteCount(`${directoryPath}/${filePath}`);
    if (byteCount !== bytes) return false;
  }
  return true;
};

export const deleteUnreferencedFiles = (
  services: Services,
  directoryPath: string,
  strip: Strip,
): Promise<void> =>
  deleteOtherChildren(services, directoryPath, [
    STRIP_RECORD_FILE_NAME,
    ...getStripImageFiles(strip).map((image) => image.filePath),
  ]);

/**
 * Ends an unfinished overwrite in favour of `strip`: both copies of the record name its images
 * before those of the other version are deleted. Deletes nothing if `strip` itself is incomplete.
 */
export const keepStripVersion = async (
  services: Services,
  libraryId: number,
  strip: Strip,
): Promise<void> => {
  const directoryPath = getStripDirectory(libraryId, strip.id);
  if (!(await hasAllImages(services, directoryPath, strip))) return;
  await writeRecord(services, getStripLocation(libraryId, strip.id), strip);
  await deleteUnreferencedFiles(services, directoryPath, strip);
};
