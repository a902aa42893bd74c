import { setPlatform } from '@test/device/platform';
import { notificationAsync } from 'expo-haptics';
import { Vibration } from 'react-native';

import { hapticsService } from './hapticsService';

jest.mock('expo-haptics', () => ({
  notificationAsync: jest.fn(),
  NotificationFeedbackType: { Success: 'success' },
}));

it.each(['shutter', 'finish'])(
  'uses a pattern over one second for %s on Android',
  (name) => {
    setPlatform('android');

    hapticsService.playVibration(name);

    const [pattern] = Vibration.vibrate.mock.lastCall;
    expect(pattern.reduce((sum, ms) => sum + ms)).toBeGreaterThan(1000);
  },
);

it('uses the system vibration for a shot on iOS', () => {
  setPlatform('ios');

  hapticsService.playVibration('shutter');

  expect(Vibration.vibrate).toHaveBeenCalledWith();
});

it('uses the success haptic for the finish on iOS', () => {
  setPlatform('ios');

  hapticsService.playVibration('finish');

  expect(notificationAsync).toHaveBeenCalledWith('success');
});
