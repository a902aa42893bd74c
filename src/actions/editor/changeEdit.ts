import { areEditsEqual, type EditChange, getEdit } from '@/models/editor/edit';
import { recordStep, redoStep, undoStep } from '@/models/editor/history';
import type { Services } from '@/services/services';
import { useDraftStore } from '@/stores/draft.store';
import {
  closeTool,
  deselectSticker,
  useEditorStore,
} from '@/stores/editor.store';

import { updateDraft } from '../draft';

/** Shows one frame of a drag. Nothing is persisted or recorded until `commitEdit`. */
export const previewEdit = (change: EditChange): void => {
  const { draft } = useDraftStore.getState();
  if (!draft) return;
  useEditorStore.setState(({ pendingEdit }) => ({
    pendingEdit: change(pendingEdit ?? getEdit(draft)),
  }));
};

/**
 * Applies `change` to the draft as one undo step, and persists it. Consecutive changes with the same
 * `mergeKey` share a step until `endMergedStep`. Never rejects.
 */
export const commitEdit = async (
  services: Services,
  change: EditChange,
  mergeKey: string | null = null,
): Promise<void> => {
  const { draft } = useDraftStore.getState();
  if (!draft) return;
  const { history, pendingEdit } = useEditorStore.getState();
  const previousEdit = getEdit(draft);
  const edit = change(pendingEdit ?? previousEdit);

  useEditorStore.setState({ pendingEdit: null });
  if (areEditsEqual(edit, previousEdit)) return;
  useEditorStore.setState({
    history: recordStep(history, previousEdit, mergeKey),
  });
  await updateDraft(services, () => ({ ...draft, ...edit }));
};

/** Commits a drag that the system interrupted before its release, so that the draft is what is shown. */
export const commitPendingEdit = (services: Services): Promise<void> =>
  commitEdit(services, (edit) => edit);

export const endMergedStep = (): void =>
  useEditorStore.setState(({ history }) => ({
    history: { ...history, mergeKey: null },
  }));

const restoreStep = async (
  services: Services,
  takeStep: typeof undoStep,
): Promise<void> => {
  const { draft } = useDraftStore.getState();
  const transition =
    draft && takeStep(useEditorStore.getState().history, getEdit(draft));
  if (!transition) return;
  const { history, value: edit } = transition;

  useEditorStore.setState({ history, pendingEdit: null });
  // The selection is an index, which can name another sticker once the count changes.
  if (edit.design.stickers.length !== draft.design.stickers.length) {
    deselectSticker();
  }
  if (
    useEditorStore.getState().tool?.name === 'customFrame' &&
    edit.design.frameId !== 'custom'
  ) {
    closeTool();
  }
  await updateDraft(services, () => ({ ...draft, ...edit }));
};

export const undoEdit = (services: Services): Promise<void> =>
  restoreStep(services, undoStep);

export const redoEdit = (services: Services): Promise<void> =>
  restoreStep(services, redoStep);
