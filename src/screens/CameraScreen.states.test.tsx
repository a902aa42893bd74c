import {
  openCamera,
  setAppStatus,
  setCameraState,
} from '@test/cameraScreenSupport';
import { pressButton } from '@test/controls';
import { advanceTime, reportLayout } from '@test/renderApp';
import { getPhase, getShots, listShotFiles } from '@test/sessionSupport';
import { screen } from 'expo-router/testing-library';

import { useDraftStore } from '@/stores/draft.store';

const shootTwoCuts = async () => {
  const services = await openCamera();
  await pressButton('Shutter');
  await advanceTime(5500);
  return services;
};

describe('permission', () => {
  test('acceptance 12: a denied camera shows the explanation and opens the system settings', async () => {
    const services = await openCamera({ camera: { permission: 'denied' } });

    await pressButton('Open Settings');

    expect(screen.getByText('The booth needs your camera')).toBeOnTheScreen();
    expect(services.system.openAppSettings).toHaveBeenCalled();
  });

  test('acceptance 12: the Library opens with the camera denied', async () => {
    await openCamera({ camera: { permission: 'denied' } });

    await pressButton('Go to Library');

    expect(screen).toHavePathname('/library');
  });

  test('the first request follows its explanation', async () => {
    await openCamera({ camera: { permission: 'requestable' } });

    await pressButton('Continue');

    expect(screen.getByRole('button', { name: 'Shutter' })).toBeEnabled();
  });
});

describe('camera status', () => {
  test.each([
    ['running', {}],
    ['denied', { permission: 'denied' }],
    ['absent', { statusType: 'unavailable' }],
  ])(
    'Import photos opens the picker when the camera is %s',
    async (_name, camera) => {
      const services = await openCamera({ camera });

      await pressButton('Import photos');
      await advanceTime(100);

      expect(services.photoPicker.pickPhotos).toHaveBeenCalled();
    },
  );

  test('the shutter is disabled while the camera starts', async () => {
    await openCamera({ camera: { statusType: 'starting' } });

    expect(screen.getByText('Starting the camera')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Shutter' })).toBeDisabled();
  });

  test('Retry starts a failed camera again', async () => {
    const services = await openCamera({ camera: { statusType: 'failed' } });

    await pressButton('Retry');

    expect(services.camera.onPreviewMount).toHaveBeenCalledTimes(2);
  });

  test('a retake without a camera can be cancelled', async () => {
    await openCamera({
      camera: { permission: 'denied' },
      draft: { stage: 'review' },
    });
    await pressButton('Resume');
    await advanceTime(500);
    await reportLayout();
    await pressButton('Reshoot cut 1');

    await pressButton('Cancel');

    expect(screen).toHavePathname('/review');
  });

  test('the camera stops when another screen is in front', async () => {
    const services = await openCamera();

    await pressButton('Library');

    expect(services.camera.getPreviewProps().isActive).toBe(false);
  });
});

describe('low storage', () => {
  const pressShutterOnLowStorage = async () => {
    const services = await openCamera();
    jest.spyOn(services.files, 'getFreeByteCount').mockResolvedValue(64e6);
    await pressButton('Shutter');
  };

  test('under 100 MB free, a warning comes before the session', async () => {
    await pressShutterOnLowStorage();

    expect(screen.getByText(/Only 64 MB is free/)).toBeOnTheScreen();
    expect(getPhase()).toBeUndefined();
  });

  test('Shoot anyway starts the session', async () => {
    await pressShutterOnLowStorage();

    await pressButton('Shoot anyway');

    expect(getPhase().type).toBe('countdown');
  });
});

describe('an interrupted session', () => {
  test('takes no photo after the app goes to the background', async () => {
    const services = await shootTwoCuts();

    await setAppStatus(services, 'background');
    await advanceTime(10_000);

    expect(services.camera.requestTimesMs).toHaveLength(2);
  });

  test('resumes with the cuts that are left', async () => {
    const services = await shootTwoCuts();
    await setAppStatus(services, 'background');
    await setAppStatus(services, 'active');

    await pressButton('Resume');
    await advanceTime(5000);
    await advanceTime(500);

    expect(services.camera.requestTimesMs).toHaveLength(4);
    expect(screen).toHavePathname('/review');
  });

  test('continues while the app is inactive, as under Control Center', async () => {
    const services = await shootTwoCuts();

    await setAppStatus(services, 'inactive');

    expect(getPhase().type).toBe('countdown');
  });

  test('offers Resume when a call takes the camera', async () => {
    const services = await shootTwoCuts();

    await setCameraState(services, { statusType: 'interrupted' });

    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  test('offers Resume after Stop', async () => {
    await shootTwoCuts();

    await pressButton('Stop');

    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  test('offers Retry after a failed capture', async () => {
    const services = await shootTwoCuts();
    services.camera.controller.capturePhoto.mockRejectedValueOnce(
      new Error('Capture failed'),
    );

    await advanceTime(2000);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('a draft found at launch', () => {
  test('resumes shooting at its first missing cut', async () => {
    const services = await openCamera({
      draft: { stage: 'shooting', takenCount: 3 },
    });

    await pressButton('Resume');
    await advanceTime(3000);

    expect(services.camera.requestTimesMs).toHaveLength(1);
    expect(getShots()).not.toContain(null);
  });

  test.each([
    ['review', '/review'],
    ['editing', '/editor'],
  ])('at the %s stage resumes on %s', async (stage, pathname) => {
    await openCamera({ draft: { stage } });

    await pressButton('Resume');

    expect(screen).toHavePathname(pathname);
    expect(useDraftStore.getState().draft.stage).toBe(stage);
  });

  test('is deleted by Discard', async () => {
    const services = await openCamera({ draft: { stage: 'review' } });

    await pressButton('Discard');

    expect(await listShotFiles(services)).toEqual([]);
  });
});
