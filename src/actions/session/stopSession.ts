import { discardDraft } from '@/actions/draft';
import { i18n } from '@/i18n/i18n';
import { isRetake } from '@/models/camera/session';
import type { Services } from '@/services/services';
import { useDraftStore } from '@/stores/draft.store';
import {
  dispatchSessionEvent,
  endSession,
  useSessionStore,
} from '@/stores/session.store';
import { showToast } from '@/stores/toast.store';

/** Ends any session, and deletes the draft with its shots. Never rejects. */
export const discardSession = (services: Services): Promise<void> => {
  const hasShots = useDraftStore.getState().draft?.shots.some(Boolean);
  if (hasShots) showToast('info', i18n.t('session.discarded'));
  endSession();
  return discardDraft(services);
};

/** Stops the timer. A session without a cut has nothing to resume, so it is discarded. */
export const stopSession = async (services: Services): Promise<void> => {
  const { session } = useSessionStore.getState();
  const shotCount = useDraftStore.getState().draft?.shots.length;
  if (!isRetake(session) && session?.pendingShotIndexes.length === shotCount) {
    await discardSession(services);
  } else {
    dispatchSessionEvent({ type: 'pause', reason: 'stopped' });
  }
};
