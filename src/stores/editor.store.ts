import { create } from 'zustand';

import type { Edit } from '@/models/editor/edit';
import { EMPTY_HISTORY, type History } from '@/models/editor/history';

type EditorTab = 'frame' | 'filter' | 'stickers' | 'caption' | 'layout';

/** A task whose controls replace the tabs until the user is done. */
type EditorTool =
  | { name: 'customFrame' }
  | { name: 'sticker' }
  | { name: 'cut'; cellIndex: number };

interface EditorState {
  history: History<Edit>;
  /** The result of a drag in progress. It is shown, but neither persisted nor in the history. */
  pendingEdit: Edit | null;
  tab: EditorTab;
  tool: EditorTool | null;
  selectedStickerIndex: number | null;
}

export const useEditorStore = create<EditorState>(() => ({
  history: EMPTY_HISTORY,
  pendingEdit: null,
  tab: 'frame',
  tool: null,
  selectedStickerIndex: null,
}));

export const resetEditor = (): void =>
  useEditorStore.setState(useEditorStore.getInitialState());

export const selectTab = (tab: EditorTab): void =>
  useEditorStore.setState({ tab, selectedStickerIndex: null });

export const openTool = (tool: EditorTool): void =>
  useEditorStore.setState((state) => ({
    tool,
    selectedStickerIndex:
      tool.name === 'sticker' ? state.selectedStickerIndex : null,
  }));

export const closeTool = (): void => useEditorStore.setState({ tool: null });

export const selectSticker = (selectedStickerIndex: number): void =>
  useEditorStore.setState({ selectedStickerIndex });

export const deselectSticker = (): void =>
  useEditorStore.setState((state) => ({
    selectedStickerIndex: null,
    tool: state.tool?.name === 'sticker' ? null : state.tool,
  }));
