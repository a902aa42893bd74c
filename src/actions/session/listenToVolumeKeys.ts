import { Mutex } from 'async-mutex';

import { waitForDelayOrAbort } from '@/helpers/waitForDelayOrAbort';
import {
  getBaselineVolume,
  isBaselineEcho,
  isNewKeyPress,
} from '@/models/camera/volumeKey';
import type { Services } from '@/services/services';
import { useVolumeStore } from '@/stores/volume.store';

/** The system applies a new volume asynchronously. */
const VOLUME_UPDATE_DELAY_MS = 300;

// A listener that started before the previous one had restored the volume would take the baseline for the user's own.
const listenerMutex = new Mutex();

/** Returns the baseline as the system has rounded it. */
const applyBaselineVolume = async (
  { volume }: Services,
  originalVolume: number,
  signal: AbortSignal,
): Promise<number> => {
  const baselineVolume = getBaselineVolume(originalVolume);
  if (baselineVolume === originalVolume) return baselineVolume;
  await volume.setVolume(baselineVolume);
  await waitForDelayOrAbort(VOLUME_UPDATE_DELAY_MS, signal);
  return volume.getVolume();
};

const reportPressesUntilAborted = (
  { volume }: Services,
  baselineVolume: number,
  onPress: () => void,
  signal: AbortSignal,
): Promise<void> =>
  new Promise((resolve, reject) => {
    let previousChangeMs: number | null = null;
    const removeListener = volume.addVolumeListener((newVolume) => {
      if (isBaselineEcho(newVolume, baselineVolume)) return;
      const nowMs = performance.now();
      const isPress = isNewKeyPress(nowMs, previousChangeMs);
      previousChangeMs = nowMs;
      volume.setVolume(baselineVolume).catch((error: unknown) => {
        removeListener();
        reject(error);
      });
      if (isPress) onPress();
    });
    signal.addEventListener('abort', () => {
      removeListener();
      resolve();
    });
  });

/**
 * Calls `onPress` once for each press of a volume key until `signal` aborts, and then restores the
 * user's volume. The system reports only volume changes, so each change is undone at once.
 */
export const listenToVolumeKeys = (
  services: Services,
  onPress: () => void,
  signal: AbortSignal,
): Promise<void> =>
  listenerMutex.runExclusive(async () => {
    const { volume } = services;
    const originalVolume = await volume.getVolume();
    if (signal.aborted) return;
    useVolumeStore.setState({ isMuted: originalVolume === 0 });
    try {
      await volume.setVolumeHudVisible(false);
      const baselineVolume = await applyBaselineVolume(
        services,
        originalVolume,
        signal,
      );
      if (signal.aborted) return;
      await reportPressesUntilAborted(
        services,
        baselineVolume,
        onPress,
        signal,
      );
    } finally {
      useVolumeStore.setState({ isMuted: false });
      await volume
        .setVolume(originalVolume)
        // Last, because setting the volume hides the HUD again on iOS.
        .finally(() => volume.setVolumeHudVisible(true));
    }
  });
