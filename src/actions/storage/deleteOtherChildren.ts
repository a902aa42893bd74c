import type { Services } from '@/services/services';

/** Deletes each child of `directoryPath` whose name is not in `retainedNames`. */
export const deleteOtherChildren = async (
  { files }: Services,
  directoryPath: string,
  retainedNames: readonly string[],
): Promise<void> => {
  for (const name of await files.listDirectory(directoryPath)) {
    if (!retainedNames.includes(name))
      await files.delete(`${directoryPath}/${name}`);
  }
};
