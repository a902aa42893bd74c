import { useRouter } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { commitPendingEdit } from '@/actions/editor/changeEdit';
import { type SaveMode, type SaveResult, saveStrip } from '@/actions/saveStrip';
import { isStorageLow } from '@/actions/storageUsage';
import { waitForNextFrame } from '@/helpers/waitForNextFrame';
import type { Draft } from '@/models/draft';
import { UnreadableCutError } from '@/rendering/loadCellImage';
import type { Services } from '@/services/services';
import { deselectSticker } from '@/stores/editor.store';
import { showToast } from '@/stores/toast.store';

import { useServices } from '../useServices';

type SaveFailure = 'storageFull' | 'unreadableCut' | 'unknown';

type SaveState =
  | { status: 'idle' | 'choosingMode' | 'saving' }
  | { status: 'failed'; mode: SaveMode; failure: SaveFailure };

export interface SaveFlow {
  state: SaveState;
  /** Saves a new strip, or asks for the mode when the draft edits a saved one. */
  requestSave: () => void;
  saveDraft: (mode: SaveMode) => void;
  /** Repeats the failed save in the same mode. */
  retrySave: () => void;
  cancelSave: () => void;
}

const classifyFailure = async (
  services: Services,
  error: unknown,
): Promise<SaveFailure> => {
  if (error instanceof UnreadableCutError) return 'unreadableCut';
  return (await isStorageLow(services)) ? 'storageFull' : 'unknown';
};

export const useSaveFlow = (draft: Draft): SaveFlow => {
  const { t } = useTranslation();
  const services = useServices();
  const router = useRouter();
  const [state, setState] = useState<SaveState>({ status: 'idle' });
  // A second tap can arrive before React has rendered the busy state.
  const isSavingRef = useRef(false);

  const showSavedStrip = (
    mode: SaveMode,
    { stripId, isScaleReduced }: SaveResult,
  ): void => {
    const href = `/viewer/${stripId}?saved=1` as const;
    if (mode === 'new') {
      router.dismissTo('/');
      router.push(href);
    } else {
      // Returns to the Viewer that opened the Editor, or replaces the Editor after a restart.
      router.dismissTo(href);
    }
    if (isScaleReduced) showToast('info', t('editor.save.scaleReduced'));
    else showToast('success', t('editor.save.saved'));
  };

  const runSave = async (mode: SaveMode): Promise<void> => {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    setState({ status: 'saving' });
    await commitPendingEdit(services);
    await waitForNextFrame();
    try {
      showSavedStrip(mode, await saveStrip(services, { mode }));
    } catch (error) {
      const failure = await classifyFailure(services, error);
      isSavingRef.current = false;
      setState({ status: 'failed', mode, failure });
    }
  };

  return {
    state,
    requestSave: () => {
      Keyboard.dismiss();
      deselectSticker();
      if (draft.sourceStripId === null) void runSave('new');
      else setState({ status: 'choosingMode' });
    },
    saveDraft: (mode) => void runSave(mode),
    retrySave: () => {
      if (state.status === 'failed') void runSave(state.mode);
    },
    cancelSave: () => setState({ status: 'idle' }),
  };
};
