import { startSessionRunner } from '@/actions/session/startSessionRunner';
import { DRAFTS_DIRECTORY } from '@/models/draft';
import { setCameraStatus } from '@/stores/camera.store';
import { useDraftStore } from '@/stores/draft.store';
import { useSessionStore } from '@/stores/session.store';
import { useSettingsStore } from '@/stores/settings.store';

import { createTestServices } from './createTestServices';

let stopRunner;

afterEach(() => stopRunner?.());

/** Returns services with a running camera and session runner, but no screen. The fake clock starts at 0. */
export const setUpSession = ({ settings = {}, camera = {} } = {}) => {
  jest.useFakeTimers();
  const services = createTestServices();
  services.camera.setState(camera);
  useSettingsStore.setState(settings);
  setCameraStatus(services.camera.createRunningStatus());
  stopRunner = startSessionRunner(services);
  return services;
};

export const getPhase = () => useSessionStore.getState().session?.phase;

export const getShots = () => useDraftStore.getState().draft.shots;

export const getSoundNames = ({ sound }) =>
  sound.playSound.mock.calls.map(([name]) => name);

/** Returns the names of the files in every draft directory. */
export const listShotFiles = async ({ files }) => {
  const draftIds = await files.listDirectory(DRAFTS_DIRECTORY);
  const fileNames = await Promise.all(
    draftIds.map((id) => files.listDirectory(`${DRAFTS_DIRECTORY}/${id}`)),
  );
  return fileNames.flat().sort();
};
