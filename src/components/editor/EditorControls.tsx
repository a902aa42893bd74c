import type { ReactElement } from 'react';

import { type Draft, getDraftCellSources } from '@/models/draft';
import { resolveFrame } from '@/models/frame';
import { LAYOUTS } from '@/models/layout';
import { useEditorStore } from '@/stores/editor.store';

import { CustomFrameTool } from './CustomFrameTool';
import { CutTool } from './CutTool';
import { EditorTabs } from './EditorTabs';
import { StickerTool } from './StickerTool';

interface Props {
  /** Includes the drag in progress. */
  draft: Draft;
  committedDraft: Draft;
}

/** Shows the open tool, or else the tabs. */
export const EditorControls = ({
  draft,
  committedDraft,
}: Props): ReactElement => {
  const tool = useEditorStore((state) => state.tool);
  const stickerIndex = useEditorStore((state) => state.selectedStickerIndex);
  const { design } = draft;

  if (tool?.name === 'customFrame') {
    return (
      <CustomFrameTool
        frame={resolveFrame(design)}
        committedFrame={resolveFrame(committedDraft.design)}
      />
    );
  }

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
    const sources = getDraftCellSources(draft);
    const source = sources[tool.cellIndex];
    if (source) {
      return (
        <CutTool
          sources={sources}
          source={source}
          cell={LAYOUTS[design.layoutId].cell}
          cellIndex={tool.cellIndex}
        />
      );
    }
  }

  return <EditorTabs draft={draft} />;
};
