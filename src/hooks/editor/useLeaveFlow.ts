import { useRouter } from 'expo-router';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { discardDraft, setDraftStage } from '@/actions/draft';
import { hasUnsavedChanges } from '@/actions/editor/hasUnsavedChanges';
import type { Draft } from '@/models/draft';

import { useGoBack } from '../useGoBack';
import { useServices } from '../useServices';

interface LeaveFlow {
  isConfirmingDiscard: boolean;
  /** Returns a new strip to Review. Leaves a saved strip's edit, asking first if it has changes. */
  requestLeave: () => void;
  discardChanges: () => void;
  cancelLeave: () => void;
}

export const useLeaveFlow = (draft: Draft): LeaveFlow => {
  const services = useServices();
  const router = useRouter();
  const goBack = useGoBack();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  // A double tap would otherwise go back twice.
  const hasLeftRef = useRef(false);

  const discardChanges = (): void => {
    if (hasLeftRef.current) return;
    hasLeftRef.current = true;
    void discardDraft(services);
    goBack();
  };

  const returnToReview = (): void => {
    void setDraftStage(services, 'review');
    // After a restart Review is not in the stack, and it then replaces the Editor.
    router.dismissTo('/review');
  };

  const leaveEditor = async (): Promise<void> => {
    Keyboard.dismiss();
    if (draft.sourceStripId === null) {
      returnToReview();
    } else if (await hasUnsavedChanges(services, draft, draft.sourceStripId)) {
      setIsConfirmingDiscard(true);
    } else {
      discardChanges();
    }
  };

  return {
    isConfirmingDiscard,
    requestLeave: () => void leaveEditor(),
    discardChanges,
    cancelLeave: () => setIsConfirmingDiscard(false),
  };
};
