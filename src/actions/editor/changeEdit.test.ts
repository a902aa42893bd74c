import { buildSticker } from '@test/buildSticker';
import { createTestServices } from '@test/createTestServices';
import { seedDraft } from '@test/seedStrips';
import { resetStores } from '@test/zustandMock';

import {
  getEdit,
  removeSticker,
  replaceSticker,
  setCaption,
  setCrop,
  setCustomFrame,
  setDesign,
  setExportOptions,
  swapCells,
} from '@/models/editor/edit';
import { useDraftStore } from '@/stores/draft.store';
import { openTool, useEditorStore } from '@/stores/editor.store';

import { initializeStorage } from '../initializeStorage';
import {
  commitEdit,
  commitPendingEdit,
  previewEdit,
  redoEdit,
  undoEdit,
} from './changeEdit';

const STICKER = buildSticker();

const getDraft = () => useDraftStore.getState().draft;

const startEditing = async () => {
  const services = createTestServices();
  await seedDraft(services, { design: { stickers: [STICKER] } });
  return services;
};

it.each([
  ['a frame', setDesign({ frameId: 'mint' })],
  ['a custom frame', setCustomFrame({ style: 'duotone' })],
  ['a sticker move', replaceSticker(0, { ...STICKER, x: 0.1 })],
  ['a sticker deletion', removeSticker(0)],
  ['a caption', setCaption({ position: 'top' })],
  ['a layout', setDesign({ layoutId: 'grid4' })],
  ['an export option', setExportOptions({ scale: 2 })],
  ['a crop', setCrop(1, { zoom: 2, centerX: 0.3, centerY: 0.5 })],
  ['a swap', swapCells(0, 3)],
])('undoes and redoes %s', async (_, change) => {
  const services = await startEditing();
  const originalEdit = getEdit(getDraft());
  await commitEdit(services, change);

  await undoEdit(services);
  const undoneEdit = getEdit(getDraft());
  await redoEdit(services);

  expect(undoneEdit).toEqual(originalEdit);
  expect(getEdit(getDraft())).toEqual(change(originalEdit));
});

it('records no step for a change that changes nothing', async () => {
  const services = await startEditing();

  await commitEdit(services, setDesign({ frameId: 'white' }));

  expect(useEditorStore.getState().history.past).toEqual([]);
});

it('persists a committed change', async () => {
  const services = await startEditing();
  await commitEdit(services, setDesign({ frameId: 'mint' }));

  resetStores();
  await initializeStorage(services);

  expect(getDraft().design.frameId).toBe('mint');
});

it('commits a drag that ended without a release', async () => {
  const services = await startEditing();
  previewEdit(setDesign({ gap: 44 }));

  await commitPendingEdit(services);

  expect(getDraft().design.gap).toBe(44);
});

it('closes the custom frame tool when undo returns to a preset', async () => {
  const services = await startEditing();
  await commitEdit(services, setCustomFrame({}));
  openTool({ name: 'customFrame' });

  await undoEdit(services);

  expect(useEditorStore.getState().tool).toBeNull();
});
