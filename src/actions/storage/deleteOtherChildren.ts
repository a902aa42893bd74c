import type { Services } from '@/services/services';

/** Deletes each child of `directoryPath` whose name is not in `keptNames`. */
export const deleteOtherChildren = async (
  { files }: Services,
  directoryPath: string,
  keptNames: readonly string[],
): Promise<void> => {
  for (const name of await files.listDirectory(directoryPath)) {
    if (!keptNames.includes(name))
      await files.delete(`${directoryPath}/${name}`);
  }
};
