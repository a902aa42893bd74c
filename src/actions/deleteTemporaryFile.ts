import { getParentPath } from '@/helpers/getParentPath';
import { runBestEffort } from '@/helpers/runBestEffort';
import type { Services } from '@/services/services';

/** Deletes a file from `createTemporaryPath` with its directory. After a failure, the next launch does. */
export const deleteTemporaryFile = async (
  { files }: Services,
  temporaryPath: string,
): Promise<void> => {
  await runBestEffort(() => files.delete(getParentPath(temporaryPath)));
};
