import { createId } from '@/helpers/createId';
import type { Services } from '@/services/services';

export const TEMPORARY_DIRECTORY = 'cache/temporary';
const EXPIRED_DIRECTORY = 'cache/expired';

/** Returns an unused path that ends in `fileName`. The next launch deletes the file. */
export const createTemporaryPath = (fileName: string): string =>
  `${TEMPORARY_DIRECTORY}/${createId()}/${fileName}`;

/** Sets the last run's files aside with one rename, so that launch does not wait for their deletion. */
export const expireTemporaryFiles = async ({
  files,
}: Services): Promise<void> => {
  if (await files.exists(TEMPORARY_DIRECTORY)) {
    await files.move(TEMPORARY_DIRECTORY, `${EXPIRED_DIRECTORY}/${createId()}`);
  }
};

export const purgeExpiredFiles = ({ files }: Services): Promise<void> =>
  files.delete(EXPIRED_DIRECTORY);
