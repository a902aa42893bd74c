import type { Strip } from '@/models/strip';
import type { Services } from '@/services/services';
import { useDraftStore } from '@/stores/draft.store';

import { discardDraft } from '../draft';
import { recordStripMade } from '../recordStats';
import { updateSettings } from '../updateSettings';
import { readDraftRecord } from './draftRecord';

/** The steps after `strip` is committed. Launch runs them if the app was killed first. Never rejects. */
export const finishSave = async (
  services: Services,
  strip: Strip,
  draftId: string,
): Promise<void> => {
  const { frameId, customFrame, filterId, caption } = strip;
  await updateSettings(services, {
    lastStyle: { frameId, customFrame, filterId, font: caption.font },
  });
  // A draft that was started during the save has already replaced the saved one.
  if (useDraftStore.getState().draft?.id === draftId)
    await discardDraft(services);

  // While the saved draft's record remains, the next launch repeats these steps and counts the strip.
  const isRepeated = (await readDraftRecord(services))?.draft.id === draftId;
  const isFirstSave = strip.id === draftId;
  if (isFirstSave && !isRepeated) await recordStripMade(services, strip);
};
