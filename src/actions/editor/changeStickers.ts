import { i18n } from '@/i18n/i18n';
import { removeSticker, setDesign } from '@/models/editor/edit';
import { createSticker } from '@/models/editor/stickerPlacement';
import { MAX_STICKER_COUNT, type Sticker } from '@/models/sticker';
import type { Services } from '@/services/services';
import { useDraftStore } from '@/stores/draft.store';
import { deselectSticker, selectSticker } from '@/stores/editor.store';
import { showToast } from '@/stores/toast.store';

import { commitEdit } from './changeEdit';

/** Adds `glyph` at a free position and selects it. At `MAX_STICKER_COUNT` it shows a toast instead. */
export const addSticker = async (
  services: Services,
  glyph: Pick<Sticker, 'setId' | 'glyphId'>,
): Promise<void> => {
  const design = useDraftStore.getState().draft?.design;
  if (!design) return;
  if (design.stickers.length >= MAX_STICKER_COUNT) {
    const max = MAX_STICKER_COUNT;
    showToast('info', i18n.t('editor.stickers.limit', { max }));
    return;
  }
  const stickers = [...design.stickers, createSticker(design, glyph)];
  selectSticker(stickers.length - 1);
  await commitEdit(services, setDesign({ stickers }));
};

export const deleteSticker = async (
  services: Services,
  stickerIndex: number,
): Promise<void> => {
  deselectSticker();
  await commitEdit(services, removeSticker(stickerIndex));
};
