import { act } from '@testing-library/react-native';

import { updateSettings } from '@/actions/updateSettings';

import { createTestServices } from './createTestServices';
import { createTestVolume } from './createTestVolume';
import { advanceTime, renderApp, reportLayout } from './renderApp';
import { seedDraft } from './seedStrips';

/** Launches the app on the Camera. A `draft` is one that the previous launch left behind. */
export const openCamera = async ({
  settings = {},
  camera = {},
  volume = 0.5,
  draft,
} = {}) => {
  const services = createTestServices({ volume: createTestVolume(volume) });
  services.camera.setState(camera);
  await updateSettings(services, settings);
  if (draft) await seedDraft(services, draft);
  await renderApp(services);
  await reportLayout();
  await advanceTime(300);
  return services;
};

export const setAppStatus = (services, status) =>
  act(async () => services.system.setAppStatus(status));

export const setCameraState = (services, patch) =>
  act(async () => services.camera.setState(patch));

export const pressVolumeKey = async (services) => {
  await act(async () => services.volume.sendKeyEvent());
  await advanceTime(700);
};
