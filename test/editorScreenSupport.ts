import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { readStrip } from '@/actions/readStrip';
import { getStripFilePath } from '@/actions/stripPaths';
import { useDraftStore } from '@/stores/draft.store';
import { useLibraryStore } from '@/stores/library.store';

import { waitForUiUpdate } from './controls';
import { createTestServices } from './createTestServices';
import { decodeImage } from './images';
import { advanceTime, renderApp, reportLayout } from './renderApp';
import { seedDraft } from './seedStrips';

export const getDraft = () => useDraftStore.getState().draft;

/** Opens the Editor directly above the Camera, as Resume does. `draftOptions` are those of `seedDraft`. */
export const openEditor = async (draftOptions) => {
  const services = createTestServices();
  await seedDraft(services, draftOptions);
  await renderApp(services, '/editor');
  await reportLayout();
  await waitForUiUpdate();
  return services;
};

/** Drags a pan gesture from `origin` by `translation`, in points, over several events. */
export const dragGesture = async (testId, origin, translation) => {
  const createEvent = (state, fraction) => ({
    state,
    ...origin,
    translationX: translation.x * fraction,
    translationY: translation.y * fraction,
  });
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      createEvent(State.BEGAN, 0),
      ...[0, 0.25, 0.5, 1].map((fraction) =>
        createEvent(State.ACTIVE, fraction),
      ),
      createEvent(State.END, 1),
    ]),
  );
  await advanceTime(20);
};

/** Returns the newest strip's record and its decoded file. */
export const readSavedStrip = async (services) => {
  const [{ id }] = useLibraryStore.getState().summaries;
  const strip = await readStrip(services, id);
  const bytes = await services.files.readBytes(
    getStripFilePath(id, strip.filePath),
  );
  return { strip, image: await decodeImage(bytes) };
};
