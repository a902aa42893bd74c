import type { ReactElement } from 'react';

import type { Draft } from '@/models/draft';
import { useEditorStore } from '@/stores/editor.store';

import { CustomFrameTool } from './CustomFrameTool';
import { CutTool } from './CutTool';
import { EditorTabs } from './EditorTabs';
import { StickerTool } from './StickerTool';

interface Props {
  draft: Draft;
}

/** Shows the open tool, or else the tabs. */
export const EditorControls = ({ draft }: Props): ReactElement => {
  const tool = useEditorStore((state) => state.tool);
  const stickerIndex = useEditorStore((state) => state.selectedStickerIndex);
  const { design } = draft;

  if (tool?.name === 'customFrame') return <CustomFrameTool edit={draft} />;

  if (tool?.name === 'sticker' && stickerIndex !== null) {
    const sticker = design.stickers[stickerIndex];
    if (sticker) {
      return (
        <StickerTool
          design={design}
          sticker={sticker}
          stickerIndex={stickerIndex}
        />
      );
    }
  }

  if (tool?.name === 'cut') {
    return <CutTool draft={draft} cellIndex={tool.cellIndex} />;
  }

  return <EditorTabs draft={draft} />;
};
