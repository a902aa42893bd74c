import { limitLongestEdge } from '@/helpers/rect';
import type { DocumentPickerService } from '@/services/documentPicker.service';
import type { FileService } from '@/services/file.service';
import type { PhotoPickerService } from '@/services/photoPicker.service';

import { drawJpeg, type Jpeg, writeJpeg } from '../browser/drawJpeg';
import { chooseFiles, readBlob } from '../browser/fileTransfer';

const convertToJpeg = async (file: File, maxEdgePx: number): Promise<Jpeg> => {
  const bitmap = await createImageBitmap(file, {
    imageOrientation: 'from-image',
  });
  try {
    const size = limitLongestEdge(bitmap, maxEdgePx);
    return drawJpeg(size, (context) =>
      context.drawImage(bitmap, 0, 0, size.width, size.height),
    );
  } finally {
    bitmap.close();
  }
};

export const createPhotoPickerService = (
  files: FileService,
): PhotoPickerService => ({
  pickPhotos: async (maxCount) => {
    const chosenFiles = await chooseFiles({
      accept: 'image/*',
      multiple: maxCount > 1,
    });
    return chosenFiles.slice(0, maxCount).map((file) => ({
      name: file.name,
      saveAsJpeg: async ({ outputPath, maxEdgePx }) =>
        writeJpeg(files, outputPath, await convertToJpeg(file, maxEdgePx)),
    }));
  },
});

export const createDocumentPickerService = (
  files: FileService,
): DocumentPickerService => ({
  pickZipFile: async () => {
    const [file] = await chooseFiles({ accept: '.zip', multiple: false });
    if (!file) return null;
    return {
      name: file.name,
      byteCount: file.size,
      copyTo: async (targetPath) =>
        files.writeBytes(targetPath, await readBlob(file)),
    };
  },
});
