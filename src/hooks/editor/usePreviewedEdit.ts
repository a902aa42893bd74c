import type { Edit } from '@/models/editor/edit';
import { useEditorStore } from '@/stores/editor.store';

/**
 * Returns `committedEdit` with the drag in progress. The caller renders on each step of a drag,
 * so only the components that show the dragged value call it.
 */
export const usePreviewedEdit = <T extends Edit>(committedEdit: T): T => {
  const pendingEdit = useEditorStore((state) => state.pendingEdit);
  return { ...committedEdit, ...pendingEdit };
};
