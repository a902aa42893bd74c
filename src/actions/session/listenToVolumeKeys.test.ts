import { createTestVolume } from '@test/createTestVolume';

import { useVolumeStore } from '@/stores/volume.store';

import { listenToVolumeKeys } from './listenToVolumeKeys';

let stopListening;

const startListening = async (initialVolume) => {
  const volume = createTestVolume(initialVolume);
  const onPress = jest.fn();
  const controller = new AbortController();
  const listening = listenToVolumeKeys({ volume }, onPress, controller.signal);
  stopListening = () => {
    controller.abort();
    return listening;
  };
  await jest.advanceTimersByTimeAsync(300);
  return { volume, onPress };
};

const sendKeyEvents = async (volume, { count, intervalMs, direction = 1 }) => {
  for (let index = 0; index < count; index++) {
    volume.sendKeyEvent(direction);
    await jest.advanceTimersByTimeAsync(intervalMs);
  }
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => stopListening?.());

test.each([
  ['up at volume 1.0', 1, 1],
  ['down at volume 0', 0, -1],
])(
  'nine presses of volume %s give nine presses',
  async (_name, initialVolume, direction) => {
    const { volume, onPress } = await startListening(initialVolume);

    await sendKeyEvents(volume, { count: 9, intervalMs: 700, direction });

    expect(onPress).toHaveBeenCalledTimes(9);
  },
);

test('a held key gives one press', async () => {
  const { volume, onPress } = await startListening(0.5);

  await sendKeyEvents(volume, { count: 1, intervalMs: 500 });
  await sendKeyEvents(volume, { count: 40, intervalMs: 50 });

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('key down plus key up gives one press', async () => {
  const { volume, onPress } = await startListening(0.5);

  await sendKeyEvents(volume, { count: 2, intervalMs: 120 });

  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([0, 0.5, 1])(
  'a volume of %d is restored afterwards',
  async (initialVolume) => {
    const { volume } = await startListening(initialVolume);
    await sendKeyEvents(volume, { count: 3, intervalMs: 700 });

    await stopListening();

    expect(await volume.getVolume()).toBe(initialVolume);
  },
);

test('the volume HUD is hidden only while listening', async () => {
  const { volume } = await startListening(0.5);

  await stopListening();

  expect(volume.setVolumeHudVisible.mock.calls).toEqual([[false], [true]]);
});

test('the volume HUD returns when the volume cannot be restored', async () => {
  const volume = createTestVolume(1);
  volume.setVolume.mockRejectedValue(new Error('Refused'));

  await expect(
    listenToVolumeKeys({ volume }, jest.fn(), new AbortController().signal),
  ).rejects.toThrow('Refused');

  expect(volume.setVolumeHudVisible).toHaveBeenLastCalledWith(true);
});

test('raising a volume of 0 mutes the app', async () => {
  await startListening(0);

  expect(useVolumeStore.getState().isMuted).toBe(true);
});

test('a listener that starts as another stops restores the volume of the user', async () => {
  const { volume } = await startListening(1);
  const controller = new AbortController();

  void stopListening();
  const listening = listenToVolumeKeys(
    { volume },
    jest.fn(),
    controller.signal,
  );
  await jest.advanceTimersByTimeAsync(300);
  controller.abort();
  await listening;

  expect(await volume.getVolume()).toBe(1);
});
