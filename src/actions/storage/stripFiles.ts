import { getStripImageFiles, type Strip } from '@/models/strip';
import type { Services } from '@/services/services';

import { deleteOtherChildren } from './deleteOtherChildren';
import { STRIP_RECORD_FILE_NAME } from './locations';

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
