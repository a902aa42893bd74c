import type { Strip } from '@/models/strip';
import type { Services } from '@/services/services';

import { discardDraft } from '../draft';
import { recordStripMade } from '../recordStats';
import { updateSettings } from '../updateSettings';
import { hasDraftRecord } from './draftRecord';

/** The steps after `strip` is committed. Launch runs them if the app was killed first. Never rejects. */
export const finishSave = async (
  services: Services,
  strip: Strip,
  isFirstSave: boolean,
): Promise<void> => {
  const { frameId, customFrame, filterId, caption } = strip;
  await updateSettings(services, {
    lastStyle: { frameId, customFrame, filterId, font: caption.font },
  });
  await discardDraft(services);
  // While the draft's record remains, the next launch repeats these steps and counts the strip.
  const isRepeated = await hasDraftRecord(services).catch(() => true);
  if (isFirstSave && !isRepeated) await recordStripMade(services, strip);
};
