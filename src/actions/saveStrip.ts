import { createStrip, getCellShot } from '@/models/createStrip';
import { type Draft, getDraftCellSources, getShotPath } from '@/models/draft';
import type { ImageFile, Strip } from '@/models/strip';
import type { EncodedImage } from '@/rendering/encodeImage';
import { exportStrip } from '@/rendering/exportStrip';
import type { Services } from '@/services/services';
import { useDraftStore } from '@/stores/draft.store';

import { addStrip, type ImageWriter } from './addStrip';
import { ensureLibraryLoaded } from './loadLibrary';
import { draftMutex, writeDraftRecord } from './storage/draftRecord';
import { finishSave } from './storage/finishSave';
import { openLibrary } from './storage/openLibrary';
import { overwriteStrip } from './storage/overwriteStrip';
import { findStrip } from './storage/stripRecords';

/** `new` and `copy` add a strip. `overwrite` also adds one when the edited strip was deleted. */
export type SaveMode = 'new' | 'overwrite' | 'copy';

export interface SaveResult {
  stripId: string;
  /** True when 2× could not be allocated and the strip was exported at 1×. */
  isScaleReduced: boolean;
}

const describeImage = ({
  width,
  height,
  bytes,
}: EncodedImage): Omit<ImageFile, 'filePath'> => ({
  width,
  height,
  bytes: bytes.length,
});

/** An added strip takes the id of its draft, so saving one draft again cannot make a duplicate. */
const findOverwrittenStrip = async (
  services: Services,
  draft: Draft,
  mode: SaveMode,
): Promise<Strip | null> => {
  const libraryId = await openLibrary(services);
  const sourceStrip =
    mode === 'overwrite' && draft.sourceStripId !== null
      ? await findStrip(services, libraryId, draft.sourceStripId)
      : null;
  return sourceStrip ?? findStrip(services, libraryId, draft.id);
};

/** Lets the next launch tell whether this save committed. Rejects when `draft` is no longer current. */
const writePendingSave = (
  services: Services,
  { id: draftId }: Draft,
  { id: stripId, filePath }: Strip,
): Promise<void> =>
  draftMutex.runExclusive(async () => {
    const { draft } = useDraftStore.getState();
    if (draft?.id !== draftId)
      throw new Error(`Draft "${draftId}" was discarded during its save`);
    await writeDraftRecord(services, {
      draft,
      pendingSave: { stripId, filePath },
    });
  });

const saveDraft = async (
  services: Services,
  draft: Draft,
  mode: SaveMode,
): Promise<SaveResult> => {
  const { files } = services;
  const sources = getDraftCellSources(draft);
  if (!sources.every((source) => source !== null)) {
    throw new Error(`Draft "${draft.id}" has an empty cell`);
  }
  const { image, thumbnail, scale } = await exportStrip(
    services,
    draft.design,
    sources,
    draft.exportOptions,
  );

  await ensureLibraryLoaded(services);
  const oldStrip = await findOverwrittenStrip(services, draft, mode);
  const strip = createStrip(
    draft,
    oldStrip ?? { ...draft, favourite: false, note: '' },
    { image: describeImage(image), thumbnail: describeImage(thumbnail), scale },
  );
  const writeImages: ImageWriter = async (directoryPath) => {
    await files.writeBytes(`${directoryPath}/${strip.filePath}`, image.bytes);
    await files.writeBytes(
      `${directoryPath}/${strip.thumbnail.filePath}`,
      thumbnail.bytes,
    );
    for (const cut of strip.cuts) {
      await files.copy(
        getShotPath(draft.id, getCellShot(draft, cut.index).filePath),
        `${directoryPath}/${cut.filePath}`,
      );
    }
  };

  await writePendingSave(services, draft, strip);
  await (oldStrip ? overwriteStrip : addStrip)(services, strip, writeImages);
  await finishSave(services, strip, draft.id);
  return {
    stripId: strip.id,
    isScaleReduced: scale < draft.exportOptions.scale,
  };
};

let activeSave: Promise<SaveResult> | null = null;

/**
 * Renders the draft, commits it to the library and discards it. A call made while a save is running
 * shares that save. When it rejects, the draft and the library are as they were.
 */
export const saveStrip = async (
  services: Services,
  { mode }: { mode: SaveMode },
): Promise<SaveResult> => {
  if (activeSave) return activeSave;
  const { draft } = useDraftStore.getState();
  if (!draft) throw new Error('saveStrip was called without a draft');
  activeSave = saveDraft(services, draft, mode).finally(() => {
    activeSave = null;
  });
  return activeSave;
};
