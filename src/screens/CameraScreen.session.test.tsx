import { openCamera, pressVolumeKey } from '@test/cameraScreenSupport';
import { pressButton } from '@test/controls';
import { advanceTime, reportLayout } from '@test/renderApp';
import {
  getPhase,
  getShots,
  getSoundNames,
  listShotFiles,
} from '@test/sessionSupport';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { pressShutter } from '@/actions/session/startSession';

const countSounds = (services, name) =>
  getSoundNames(services).filter((soundName) => soundName === name).length;

const openReview = async () => {
  const services = await openCamera({ draft: { stage: 'review' } });
  await pressButton('Resume');
  await advanceTime(500);
  await reportLayout();
  return services;
};

test('acceptance 1: one tap takes four cuts at 3, 5, 7 and 9 s and opens Review', async () => {
  const services = await openCamera();
  const tapMs = performance.now();

  await pressButton('Shutter');
  await advanceTime(10_000);

  const requestTimesMs = services.camera.requestTimesMs.map(
    (timeMs) => timeMs - tapMs,
  );
  expect(requestTimesMs).toEqual([3000, 5000, 7000, 9000]);
  expect(screen).toHavePathname('/review');
});

test('acceptance 1: each cut has its own flash, sound and vibration', async () => {
  const services = await openCamera();
  const flashViews = new Set();
  await pressButton('Shutter');

  for (const delayMs of [3000, 2000, 2000, 2000]) {
    await advanceTime(delayMs);
    flashViews.add(screen.getByTestId('capture-flash'));
  }

  expect(flashViews.size).toBe(4);
  expect(countSounds(services, 'shutter')).toBe(4);
  expect(services.haptics.playVibration.mock.calls.flat()).toEqual([
    'shutter',
    'shutter',
    'shutter',
    'shutter',
    'finish',
  ]);
});

test('acceptance 2: reshooting cut 3 changes only cut 3 and marks it retaken', async () => {
  await openReview();
  const [first, second, third, fourth] = getShots();

  await pressButton('Reshoot cut 3');
  await pressButton('Shutter');
  await advanceTime(4000);

  expect(getShots()).toEqual([
    first,
    second,
    expect.objectContaining({ retaken: true }),
    fourth,
  ]);
  expect(getShots()[2].filePath).not.toBe(third.filePath);
  expect(screen).toHavePathname('/review');
});

test('acceptance 3: nine volume key presses at volume 1.0 fill the 3×3 layout and open Review', async () => {
  const services = await openCamera({
    settings: { captureMode: 'manual', lastLayoutId: 'grid9' },
    volume: 1,
  });

  for (let index = 0; index < 9; index++) await pressVolumeKey(services);
  await advanceTime(500);

  expect(getShots().filter(Boolean)).toHaveLength(9);
  expect(screen).toHavePathname('/review');
});

test('acceptance 4: a session selects the media channel and plays tick, shutter and finish', async () => {
  const services = await openCamera({ settings: { lastLayoutId: 'strip2' } });

  await pressButton('Shutter');
  await advanceTime(5000);

  expect(services.sound.prepareSounds).toHaveBeenCalled();
  expect(getSoundNames(services)).toEqual([
    'tick',
    'tick',
    'tick',
    'shutter',
    'tick',
    'tick',
    'shutter',
    'finish',
  ]);
});

test('with 800 ms of capture latency, the flash and sound follow the capture', async () => {
  const services = await openCamera({ camera: { shutterLatencyMs: 800 } });
  await pressButton('Shutter');

  await advanceTime(3799);
  expect(screen.queryByTestId('capture-flash')).toBeNull();
  expect(countSounds(services, 'shutter')).toBe(0);

  await advanceTime(1);
  expect(screen.getByTestId('capture-flash')).toBeOnTheScreen();
  expect(countSounds(services, 'shutter')).toBe(1);
});

test('a double tap starts one session', async () => {
  const services = await openCamera();

  await pressButton('Shutter');
  await advanceTime(150);
  await pressButton('Stop');
  await advanceTime(10_000);

  expect(services.camera.requestTimesMs).toHaveLength(4);
});

test('a double tap starts one session when its second tap is handled late', async () => {
  const services = await openCamera();
  const secondTap = { timeStamp: performance.now() + 150 };

  await pressButton('Shutter');
  await advanceTime(900);
  fireEvent.press(screen.getByRole('button', { name: 'Stop' }), secondTap);
  await advanceTime(10_000);

  expect(services.camera.requestTimesMs).toHaveLength(4);
});

describe('a press after the last cut keeps the cuts', () => {
  const shootOnlyCut = async () => {
    const services = await openCamera({
      settings: { captureMode: 'manual', lastLayoutId: 'square' },
    });
    await pressButton('Shutter');
    return { services, shots: getShots() };
  };

  test('when it arrives before Review has rendered', async () => {
    const { services, shots } = await shootOnlyCut();

    await act(async () => {
      jest.advanceTimersByTime(500);
      await pressShutter(services);
    });

    expect(getShots()).toEqual(shots);
    expect(screen).toHavePathname('/review');
  });

  test('when the finger lifts after Review has rendered', async () => {
    const { services, shots } = await shootOnlyCut();
    await advanceTime(500);

    await act(() => pressShutter(services));

    expect(getShots()).toEqual(shots);
  });
});

test('the session ends when Review opens', async () => {
  await openCamera({ settings: { lastLayoutId: 'square' } });
  await pressButton('Shutter');
  await advanceTime(3000);

  await advanceTime(500);

  expect(getPhase()).toBeUndefined();
});

test('a volume key starts an auto session and then does nothing', async () => {
  const services = await openCamera();
  const pressMs = performance.now();

  await pressVolumeKey(services);
  await pressVolumeKey(services);
  await advanceTime(2000);

  expect(services.camera.requestTimesMs).toEqual([pressMs + 3000]);
});

test('a volume key does nothing while a sheet is open', async () => {
  const services = await openCamera();
  await pressButton(/^Timer/);

  await pressVolumeKey(services);

  expect(getPhase()).toBeUndefined();
});

test('a volume key does nothing while the photo picker is open', async () => {
  const services = await openCamera();
  services.photoPicker.pickPhotos.mockReturnValue(new Promise(() => {}));
  await pressButton('Import photos');

  await pressVolumeKey(services);

  expect(getPhase()).toBeUndefined();
});

test.each(['keepScreenAwake', 'lockOrientation'])(
  '%s lasts as long as the session',
  async (requestName) => {
    const services = await openCamera();
    await pressButton('Shutter');
    const [{ value: release }] = services.display[requestName].mock.results;

    await advanceTime(8000);
    expect(release).not.toHaveBeenCalled();

    await pressButton('Cancel');
    expect(release).toHaveBeenCalledTimes(1);
  },
);

test('the screen lights a front camera without a flash, and the brightness is restored', async () => {
  const services = await openCamera({
    settings: { flash: 'on' },
    camera: { capabilities: { hasFlash: false } },
  });
  await pressButton('Shutter');

  await advanceTime(3000);
  expect(screen.getByTestId('screen-flash')).toBeOnTheScreen();

  await advanceTime(300);
  expect(screen.queryByTestId('screen-flash')).toBeNull();
  expect(
    services.display.maximizeBrightness.mock.results[0].value,
  ).toHaveBeenCalled();
});

test('Cancel discards the cuts', async () => {
  const services = await openCamera();
  await pressButton('Shutter');
  await advanceTime(5000);

  await pressButton('Cancel');

  expect(await listShotFiles(services)).toEqual([]);
  expect(screen.getByRole('button', { name: 'Shutter' })).toBeEnabled();
});

test('the Android back button cancels the session', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openCamera();
  await pressButton('Shutter');
  const [, handleBack] = addListener.mock.lastCall;

  await act(async () => handleBack());
  platform.restore();

  expect(getPhase()).toBeUndefined();
});

test('a press right after cancelling a retake keeps the cuts', async () => {
  const services = await openReview();
  const shots = getShots();
  await pressButton('Reshoot cut 3');

  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    await pressShutter(services);
  });

  expect(getShots()).toEqual(shots);
  expect(screen).toHavePathname('/review');
});

test('the shutter offers to resume a draft that a link to the Camera has left', async () => {
  await openReview();
  act(() => router.dismissTo('/'));
  await advanceTime(500);

  await pressButton('Shutter');
  await advanceTime(500);

  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

test('cancelling a retake returns to Review with the old cut', async () => {
  await openReview();
  const shots = getShots();
  await pressButton('Reshoot cut 3');
  await pressButton('Shutter');

  await pressButton('Cancel');

  expect(getShots()).toEqual(shots);
  expect(screen).toHavePathname('/review');
});
