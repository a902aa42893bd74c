import { runBestEffort } from '@/helpers/runBestEffort';
import { i18n } from '@/i18n/i18n';
import { type Draft, getDraftDirectory } from '@/models/draft';
import type { Services } from '@/services/services';
import { useDraftStore } from '@/stores/draft.store';
import { showToast } from '@/stores/toast.store';

import {
  deleteDraftRecord,
  deleteOtherDrafts,
  draftMutex,
  writeDraftRecord,
} from './storage/draftRecord';

/**
 * Creates the directory of `draft`, persists it, puts it in the store and deletes any other draft.
 * Rejects when it cannot be written, and the previous draft then stays.
 */
export const startDraft = (services: Services, draft: Draft): Promise<void> =>
  draftMutex.runExclusive(async () => {
    await services.files.createDirectory(getDraftDirectory(draft.id));
    await writeDraftRecord(services, { draft });
    useDraftStore.setState({ draft, isResumePending: false });
    await runBestEffort(() => deleteOtherDrafts(services, draft));
  });

/**
 * Changes the store synchronously, then persists it. Does nothing without a draft.
 * Never rejects: a failed write shows a toast, and the next change writes the whole draft again.
 */
export const updateDraft = async (
  services: Services,
  update: (draft: Draft) => Draft,
): Promise<void> => {
  const previousDraft = useDraftStore.getState().draft;
  if (!previousDraft) return;
  const draft = update(previousDraft);
  useDraftStore.setState({ draft });

  const isPersisted = await runBestEffort(() =>
    draftMutex.runExclusive(async () => {
      // A later change has its own write in the queue, so a burst of changes is written once.
      if (useDraftStore.getState().draft !== draft) return;
      await writeDraftRecord(services, { draft });
    }),
  );
  if (!isPersisted) showToast('error', i18n.t('persistence.draftNotSaved'));
};

export const setDraftStage = (
  services: Services,
  stage: Draft['stage'],
): Promise<void> => updateDraft(services, (draft) => ({ ...draft, stage }));

/**
 * Empties the store synchronously, then deletes the draft and its shots.
 * Never rejects: the next launch offers or deletes whatever remains.
 */
export const discardDraft = async (services: Services): Promise<void> => {
  const { draft } = useDraftStore.getState();
  useDraftStore.setState({ draft: null, isResumePending: false });
  await runBestEffort(() =>
    draftMutex.runExclusive(async () => {
      // A `startDraft` that was still in the queue has set the store since.
      useDraftStore.setState({ draft: null });
      await deleteDraftRecord(services);
      if (draft) await services.files.delete(getDraftDirectory(draft.id));
    }),
  );
};
