import { clamp } from '@/helpers/clamp';
import type { VolumeService } from '@/services/volume.service';

import { useDeviceStore } from '../device/device.store';

/** An iPhone has 16 steps. */
const VOLUME_STEP = 1 / 16;

const setVolume = (volume: number): void => {
  const roundedVolume = Math.round(volume / VOLUME_STEP) * VOLUME_STEP;
  useDeviceStore.setState({ volume: clamp(roundedVolume, 0, 1) });
};

export const pressVolumeKey = (direction: 1 | -1): void =>
  setVolume(useDeviceStore.getState().volume + direction * VOLUME_STEP);

/** As on a phone, the listener receives every change, and no key press at the limit. */
export const createVolumeService = (): VolumeService => {
  window.addEventListener('keydown', ({ key }) => {
    if (key === 'ArrowUp') pressVolumeKey(1);
    if (key === 'ArrowDown') pressVolumeKey(-1);
  });
  return {
    getVolume: () => Promise.resolve(useDeviceStore.getState().volume),
    setVolume: (volume) => Promise.resolve(volume).then(setVolume),
    // A browser has no volume HUD.
    setVolumeHudVisible: () => Promise.resolve(),
    addVolumeListener: (listener) =>
      useDeviceStore.subscribe(({ volume }, previousState) => {
        if (volume !== previousState.volume) listener(volume);
      }),
  };
};
