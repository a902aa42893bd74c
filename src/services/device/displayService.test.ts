import { flushPromises, setPlatform } from '@test/device/platform';
import {
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockPlatformAsync, unlockAsync } from 'expo-screen-orientation';
import { AppState } from 'react-native';

import { displayService } from './displayService';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => 0.4,
  setBrightnessAsync: jest.fn(async () => {}),
  restoreSystemBrightnessAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-screen-orientation', () => ({
  getOrientationAsync: async () => 3,
  lockPlatformAsync: jest.fn(),
  unlockAsync: jest.fn(),
}));

const requestAndRelease = async (request, whileActive = () => {}) => {
  const release = request();
  await flushPromises();
  whileActive();
  release();
  await flushPromises();
};

it('releases the keep-awake tag that it activated', async () => {
  await requestAndRelease(displayService.keepScreenAwake);

  expect(deactivateKeepAwake.mock.calls).toEqual([
    activateKeepAwakeAsync.mock.lastCall,
  ]);
});

it('locks the current orientation until the release', async () => {
  await requestAndRelease(displayService.lockOrientation);

  expect(lockPlatformAsync).toHaveBeenCalledWith({
    screenOrientationConstantAndroid: 14,
    screenOrientationArrayIOS: [3],
  });
  expect(unlockAsync).toHaveBeenCalledTimes(1);
});

it('returns the brightness to the system on Android', async () => {
  setPlatform('android');

  await requestAndRelease(displayService.maximizeBrightness);

  expect(setBrightnessAsync.mock.calls.flat()).toEqual([1]);
  expect(restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
});

it('restores the original brightness on iOS', async () => {
  setPlatform('ios');

  await requestAndRelease(displayService.maximizeBrightness);

  expect(setBrightnessAsync.mock.calls.flat()).toEqual([1, 0.4]);
});

it('restores the brightness on iOS while the app is inactive', async () => {
  setPlatform('ios');

  await requestAndRelease(displayService.maximizeBrightness, () => {
    const [, emit] = AppState.addEventListener.mock.lastCall;
    emit('inactive');
    emit('active');
  });

  expect(setBrightnessAsync.mock.calls.flat()).toEqual([1, 0.4, 1, 0.4]);
});
