import { create } from 'zustand';

import type { Draft } from '@/models/draft';

interface DraftState {
  /** Change it with `startDraft`, `updateDraft` and `discardDraft`, which also persist it. */
  draft: Draft | null;
  /** True while the user has to choose between resuming and discarding `draft`. */
  isResumePending: boolean;
}

export const useDraftStore = create<DraftState>(() => ({
  draft: null,
  isResumePending: false,
}));

export const showResumePrompt = (): void =>
  useDraftStore.setState({ isResumePending: true });

export const dismissResumePrompt = (): void =>
  useDraftStore.setState({ isResumePending: false });
