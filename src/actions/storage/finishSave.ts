import type { Strip } from '@/models/strip';
import type { Services } from '@/services/services';

import { discardDraft } from '../draft';
import { recordStripMade } from '../recordStats';
import { updateSettings } from '../updateSettings';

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
  // Counting follows the discard, so that a kill between the two cannot count the strip twice.
  await discardDraft(services);
  if (isFirstSave) {
    await recordStripMade(services, strip);
  }
};
