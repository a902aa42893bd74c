import { createId } from '@/helpers/createId';
import { runBestEffort } from '@/helpers/runBestEffort';
import { i18n } from '@/i18n/i18n';
import {
  createDraft,
  getDraftDirectory,
  getShotPath,
  type Shot,
} from '@/models/draft';
import type { LayoutId } from '@/models/layout';
import { MAX_CUT_EDGE_PX } from '@/models/settings';
import type { PickedPhoto } from '@/services/photoPicker.service';
import type { Services } from '@/services/services';
import { useSettingsStore } from '@/stores/settings.store';

import { startDraft } from './draft';

/** Converted photos in the directory of a draft that has not started yet. */
export interface PhotoImport {
  draftId: string;
  photos: { name: string; shot: Shot }[];
  /** The photos that could not be decoded or written. */
  failedNames: string[];
}

/** Converts one photo at a time, so that only one is decoded in memory. */
export const convertPhotos = async (
  { files }: Services,
  pickedPhotos: readonly PickedPhoto[],
  onProgress: (fraction: number) => void,
): Promise<PhotoImport> => {
  const photoImport: PhotoImport = {
    draftId: createId(),
    photos: [],
    failedNames: [],
  };
  const maxEdgePx = MAX_CUT_EDGE_PX[useSettingsStore.getState().quality];
  await files.createDirectory(getDraftDirectory(photoImport.draftId));

  for (const [index, photo] of pickedPhotos.entries()) {
    const name =
      photo.name ?? i18n.t('import.unnamedPhoto', { number: index + 1 });
    const filePath = `shot-${createId()}.jpg`;
    const outputPath = getShotPath(photoImport.draftId, filePath);
    try {
      const image = await photo.saveAsJpeg({ outputPath, maxEdgePx });
      photoImport.photos.push({
        name,
        shot: { ...image, filePath, retaken: false },
      });
    } catch {
      photoImport.failedNames.push(name);
    }
    onProgress((index + 1) / pickedPhotos.length);
  }
  return photoImport;
};

/** Starts a draft at Review. With more photos than `layoutId` has cells, the user picks among them there. */
export const startImportedDraft = (
  services: Services,
  { draftId, photos }: PhotoImport,
  layoutId: LayoutId,
): Promise<void> =>
  startDraft(services, {
    ...createDraft({
      settings: useSettingsStore.getState(),
      layoutId,
      shotCount: photos.length,
      locale: services.system.getLocales()[0],
    }),
    id: draftId,
    stage: 'review',
    shots: photos.map(({ shot }) => shot),
  });

/** Never rejects: the next launch deletes a directory that no draft owns. */
export const discardImport = async (
  { files }: Services,
  { draftId }: PhotoImport,
): Promise<void> => {
  await runBestEffort(() => files.delete(getDraftDirectory(draftId)));
};
