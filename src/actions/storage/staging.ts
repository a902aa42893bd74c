import { createId } from '@/helpers/createId';
import { runBestEffort } from '@/helpers/runBestEffort';
import type { Services } from '@/services/services';

/**
 * Holds only what can be deleted at any launch. It is on the library's volume, so a move in or out
 * is one atomic rename.
 */
const STAGING_DIRECTORY = 'documents/staging';

export const createStagingPath = (): string =>
  `${STAGING_DIRECTORY}/${createId()}`;

/** Call it only with the library lock, which every user of staging holds. Never rejects. */
export const purgeStaging = async ({ files }: Services): Promise<void> => {
  await runBestEffort(() => files.delete(STAGING_DIRECTORY));
};

/** Removes a directory in one step. `purgeStaging` frees its space. */
export const moveToStaging = async (
  { files }: Services,
  directoryPath: string,
): Promise<void> => {
  if (await files.exists(directoryPath)) {
    await files.move(directoryPath, createStagingPath());
  }
};
