import { runBestEffort } from '@/helpers/runBestEffort';
import type { Services } from '@/services/services';

/** Deletes a file from `createTemporaryPath` with its directory. After a failure, the next launch does. */
export const deleteTemporaryFile = async (
  { files }: Services,
  temporaryPath: string,
): Promise<void> => {
  const directoryPath = temporaryPath.slice(0, temporaryPath.lastIndexOf('/'));
  await runBestEffort(() => files.delete(directoryPath));
};
