import type { ExportFile } from '@/models/exportFileName';
import type { Services } from '@/services/services';

import { deleteTemporaryFile } from './deleteTemporaryFile';
import { createTemporaryPath } from './temporaryFiles';

/** Writes a temporary file, which the caller deletes after sharing or saving it. */
export const writeExportFile = async (
  services: Services,
  fileName: string,
  bytes: Uint8Array,
): Promise<ExportFile> => {
  const path = createTemporaryPath(fileName);
  try {
    await services.files.writeBytes(path, bytes);
  } catch (error) {
    await deleteTemporaryFile(services, path);
    throw error;
  }
  return { path, fileName };
};

export const deleteExportFiles = async (
  services: Services,
  files: readonly ExportFile[],
): Promise<void> => {
  for (const { path } of files) await deleteTemporaryFile(services, path);
};
