import { setPlatform } from '@test/device/platform';
import { VolumeManager } from 'react-native-volume-manager';

import { volumeService } from './volumeService';

jest.mock('react-native-volume-manager', () => ({
  VolumeManager: {
    setVolume: jest.fn(),
    setActive: jest.fn(async () => {}),
    addVolumeListener: jest.fn(() => ({ remove: jest.fn() })),
  },
}));

it.each([15, 25, 100, 150])(
  'restores each of %i Android volume steps',
  async (stepCount) => {
    setPlatform('android');
    const steps = Array.from({ length: stepCount + 1 }, (_, step) => step);

    for (const step of steps) {
      await volumeService.setVolume(Math.fround(step / stepCount));
    }

    // The native module truncates a 32-bit product.
    const appliedSteps = VolumeManager.setVolume.mock.calls.map(([volume]) =>
      Math.trunc(Math.fround(Math.fround(volume) * stepCount)),
    );
    expect(appliedSteps).toEqual(steps);
  },
);

it('sets the exact volume on iOS', async () => {
  setPlatform('ios');

  await volumeService.setVolume(0.5);

  expect(VolumeManager.setVolume).toHaveBeenCalledWith(0.5);
});

it('reports changes of the media volume only', () => {
  const listener = jest.fn();
  volumeService.addVolumeListener(listener);
  const [emit] = VolumeManager.addVolumeListener.mock.lastCall;

  emit({ volume: 0.1, type: 'ring' });
  emit({ volume: 0.2, type: 'music' });
  emit({ volume: 0.3 });

  expect(listener.mock.calls.flat()).toEqual([0.2, 0.3]);
});

it('activates the audio session for a listener', () => {
  volumeService.addVolumeListener(jest.fn());

  expect(VolumeManager.setActive).toHaveBeenCalledWith(true);
});

it('removes the subscription', () => {
  const removeListener = volumeService.addVolumeListener(jest.fn());

  removeListener();

  const [{ value: subscription }] =
    VolumeManager.addVolumeListener.mock.results;
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
