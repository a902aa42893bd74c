import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { runBestEffort } from '@/helpers/runBestEffort';

import type { HapticsService, VibrationName } from '../haptics.service';

/**
 * Alternating pause and pulse lengths in ms. Android 13 and later drop short vibrations while touch
 * feedback is off, so each pattern ends with a pause that makes it longer than a second.
 */
const ANDROID_PATTERNS: Record<VibrationName, number[]> = {
  shutter: [0, 60, 1000],
  finish: [0, 40, 80, 40, 80, 120, 1000],
};

const vibrateDevice = async (name: VibrationName): Promise<void> => {
  if (Platform.OS === 'android') {
    Vibration.vibrate(ANDROID_PATTERNS[name]);
  } else if (name === 'shutter') {
    // iOS can suppress haptics while the camera is active, but not the system vibration.
    Vibration.vibrate();
  } else {
    await notificationAsync(NotificationFeedbackType.Success);
  }
};

export const hapticsService: HapticsService = {
  playVibration: (name) => void runBestEffort(() => vibrateDevice(name)),
};
