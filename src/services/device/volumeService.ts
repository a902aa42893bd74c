import { Platform } from 'react-native';
import { VolumeManager } from 'react-native-volume-manager';

import { runBestEffort } from '@/helpers/runBestEffort';

import type { VolumeService } from '../volume.service';

/** Android truncates `volume * stepCount`, so a value that it reported can come back a step lower. */
const ANDROID_ROUNDING_OFFSET = 0.002;

export const volumeService: VolumeService = {
  getVolume: async () => (await VolumeManager.getVolume()).volume,
  setVolume: (volume) =>
    VolumeManager.setVolume(
      Platform.OS === 'android' ? volume + ANDROID_ROUNDING_OFFSET : volume,
    ),
  setVolumeHudVisible: (isVisible) =>
    VolumeManager.showNativeVolumeUI({ enabled: isVisible }),
  addVolumeListener: (listener) => {
    // iOS reports changes only while the audio session is active. Android ignores the call.
    void runBestEffort(() => VolumeManager.setActive(true));
    // Android also reports the ring, alarm and call streams. iOS events have no type.
    const subscription = VolumeManager.addVolumeListener(
      ({ volume, type = 'music' }) => {
        if (type === 'music') listener(volume);
      },
    );
    return () => subscription.remove();
  },
};
