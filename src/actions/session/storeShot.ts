import { updateDraft } from '@/actions/draft';
import { draftMutex, readDraftRecord } from '@/actions/storage/draftRecord';
import { runBestEffort } from '@/helpers/runBestEffort';
import { DEFAULT_CROP } from '@/models/crop';
import { type Draft, getShotPath, type Shot } from '@/models/draft';
import type { Services } from '@/services/services';
import { useDraftStore } from '@/stores/draft.store';

const replaceShot = (draft: Draft, shotIndex: number, shot: Shot): Draft => {
  const shots = draft.shots.map((oldShot, index) =>
    index === shotIndex ? shot : oldShot,
  );
  return {
    ...draft,
    stage: shots.includes(null) ? 'shooting' : 'review',
    shots,
    // A pan or zoom made for the old photo does not fit the new one.
    cells: draft.cells.map((cell) =>
      cell.shotIndex === shotIndex ? { shotIndex, crop: DEFAULT_CROP } : cell,
    ),
  };
};

/** Keeps the file while the persisted draft names it, as it does after a failed write. */
const deleteUnreferencedShot = (
  services: Services,
  draftId: string,
  { filePath }: Shot,
): Promise<void> =>
  draftMutex.runExclusive(async () => {
    const record = await readDraftRecord(services);
    if (record?.draft.shots.every((shot) => shot?.filePath !== filePath)) {
      await services.files.delete(getShotPath(draftId, filePath));
    }
  });

/** Puts `shot` in the draft, persists it, and then deletes the file that it replaces. Never rejects. */
export const storeShot = async (
  services: Services,
  shotIndex: number,
  shot: Shot,
): Promise<void> => {
  const { draft } = useDraftStore.getState();
  const replacedShot = draft?.shots[shotIndex];
  await updateDraft(services, (current) =>
    replaceShot(current, shotIndex, shot),
  );
  if (replacedShot) {
    await runBestEffort(() =>
      deleteUnreferencedShot(services, draft.id, replacedShot),
    );
  }
};
