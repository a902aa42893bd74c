import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  getOrientationAsync,
  lockPlatformAsync,
  unlockAsync,
} from 'expo-screen-orientation';
import { AppState, Platform } from 'react-native';

import { runBestEffort } from '@/helpers/runBestEffort';

import type { DisplayService } from '../display.service';
import { createSharedRequest, type UndoFunction } from './createSharedRequest';

const KEEP_AWAKE_TAG = 'four-cut';
/** `ActivityInfo.SCREEN_ORIENTATION_LOCKED`: the current rotation, whatever it is. */
const ANDROID_ORIENTATION_LOCKED = 14;

const keepScreenAwake = async (): Promise<UndoFunction> => {
  await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  return () => deactivateKeepAwake(KEEP_AWAKE_TAG);
};

const lockOrientation = async (): Promise<UndoFunction> => {
  await lockPlatformAsync({
    screenOrientationConstantAndroid: ANDROID_ORIENTATION_LOCKED,
    screenOrientationArrayIOS: [await getOrientationAsync()],
  });
  return unlockAsync;
};

/** Android overrides the brightness of the app's window only. */
const maximizeWindowBrightness = async (): Promise<UndoFunction> => {
  await setBrightnessAsync(1);
  return restoreSystemBrightnessAsync;
};

/** iOS changes the whole screen, and ignores changes from the background. */
const maximizeScreenBrightness = async (): Promise<UndoFunction> => {
  const originalBrightness = await getBrightnessAsync();
  await setBrightnessAsync(1);
  const subscription = AppState.addEventListener('change', (state) => {
    const brightness = state === 'active' ? 1 : originalBrightness;
    void runBestEffort(() => setBrightnessAsync(brightness));
  });
  return () => {
    subscription.remove();
    return setBrightnessAsync(originalBrightness);
  };
};

export const displayService: DisplayService = {
  keepScreenAwake: createSharedRequest(keepScreenAwake),
  lockOrientation: createSharedRequest(lockOrientation),
  maximizeBrightness: createSharedRequest(() =>
    Platform.OS === 'ios'
      ? maximizeScreenBrightness()
      : maximizeWindowBrightness(),
  ),
};
