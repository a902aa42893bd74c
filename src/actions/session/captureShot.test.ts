import { seedDraft } from '@test/seedStrips';
import {
  getPhase,
  getShots,
  listShotFiles,
  setUpSession,
} from '@test/sessionSupport';

import { useDraftStore } from '@/stores/draft.store';
import { dispatchSessionEvent, endSession } from '@/stores/session.store';
import { useToastStore } from '@/stores/toast.store';

import { startRetake } from './startRetake';
import { pressShutter, resumeSession } from './startSession';
import { discardSession } from './stopSession';

const getShotFiles = () =>
  getShots()
    .filter(Boolean)
    .map((shot) => shot.filePath)
    .sort();

describe('starting', () => {
  test('two presses at once start one session', async () => {
    const services = setUpSession();
    const createDirectory = jest.spyOn(services.files, 'createDirectory');

    await Promise.all([pressShutter(services), pressShutter(services)]);

    const draftPaths = createDirectory.mock.calls.filter(([path]) =>
      path.includes('drafts/'),
    );
    expect(draftPaths).toHaveLength(1);
  });

  test('a draft that cannot be written starts nothing and says so', async () => {
    const services = setUpSession();
    jest
      .spyOn(services.files, 'createDirectory')
      .mockRejectedValue(new Error('EIO'));

    await pressShutter(services);

    expect(getPhase()).toBeUndefined();
    expect(useToastStore.getState().toast.tone).toBe('error');
  });
});

describe('cancelling', () => {
  test.each([
    ['before its capture event', 3100],
    ['while its file is written', 3600],
  ])(
    'cancel during a capture, %s, leaves no file',
    async (_name, cancelTimeMs) => {
      const services = setUpSession({
        camera: { shutterLatencyMs: 500, writeLatencyMs: 500 },
      });
      await pressShutter(services);
      await jest.advanceTimersByTimeAsync(cancelTimeMs);

      await discardSession(services);
      await jest.advanceTimersByTimeAsync(2000);

      expect(await services.files.listDirectory('documents/drafts')).toEqual(
        [],
      );
    },
  );

  test('the session after a cancel has none of the old cuts', async () => {
    const services = setUpSession({ camera: { writeLatencyMs: 1000 } });
    await pressShutter(services);
    await jest.advanceTimersByTimeAsync(5500);
    await discardSession(services);

    await pressShutter(services);
    await jest.advanceTimersByTimeAsync(2000);

    expect(getShots()).toEqual([null, null, null, null]);
    expect(await listShotFiles(services)).toEqual([]);
  });

  test('cancel leaves no timer running', async () => {
    const services = setUpSession();
    await pressShutter(services);
    await jest.advanceTimersByTimeAsync(3500);

    await discardSession(services);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('pausing', () => {
  test('a photo already taken is kept', async () => {
    const services = setUpSession({ camera: { writeLatencyMs: 500 } });
    await pressShutter(services);
    await jest.advanceTimersByTimeAsync(3100);

    dispatchSessionEvent({ type: 'pause', reason: 'interrupted' });
    await jest.advanceTimersByTimeAsync(1000);

    expect(getShotFiles()).toHaveLength(1);
  });

  test('a photo taken after the pause is dropped', async () => {
    const services = setUpSession({ camera: { shutterLatencyMs: 500 } });
    await pressShutter(services);
    await jest.advanceTimersByTimeAsync(3100);

    dispatchSessionEvent({ type: 'pause', reason: 'interrupted' });
    await jest.advanceTimersByTimeAsync(1000);

    expect(await listShotFiles(services)).toEqual([]);
  });
});

describe('a failed capture', () => {
  const failSecondCapture = async (services, capturePhoto) => {
    await pressShutter(services);
    await jest.advanceTimersByTimeAsync(4000);
    services.camera.controller.capturePhoto.mockImplementationOnce(
      capturePhoto,
    );
    await jest.advanceTimersByTimeAsync(1000);
  };
  const rejectCapture = () => Promise.reject(new Error('Capture failed'));

  test('is retried without losing the other cuts', async () => {
    const services = setUpSession();
    await failSecondCapture(services, rejectCapture);
    const [firstShot] = getShots();

    resumeSession(useDraftStore.getState().draft);
    await jest.advanceTimersByTimeAsync(7000);

    expect(getShots()[0]).toBe(firstShot);
    expect(getPhase()).toEqual({ type: 'finished' });
  });

  test('times out when the camera never responds', async () => {
    const services = setUpSession();
    await failSecondCapture(services, () => new Promise(() => {}));

    await jest.advanceTimersByTimeAsync(10_000);

    expect(getPhase()).toEqual({ type: 'paused', reason: 'captureFailed' });
  });

  test('has the reason storageFull when the disk is full', async () => {
    const services = setUpSession();

    await failSecondCapture(services, () => {
      jest.spyOn(services.files, 'getFreeByteCount').mockResolvedValue(0);
      return rejectCapture();
    });

    expect(getPhase()).toEqual({ type: 'paused', reason: 'storageFull' });
  });
});

describe('a retake', () => {
  const setUpRetake = async (camera) => {
    const services = setUpSession({ camera });
    const draft = await seedDraft(services, { stage: 'review' });
    startRetake(2);
    return { services, draft };
  };

  test('waits for the shutter, then counts the lead-in only', async () => {
    const { services } = await setUpRetake();
    await jest.advanceTimersByTimeAsync(60_000);

    await pressShutter(services);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(services.camera.requestTimesMs).toEqual([63_000]);
  });

  test('deletes the replaced file', async () => {
    const { services } = await setUpRetake();

    await pressShutter(services);
    await jest.advanceTimersByTimeAsync(3000);

    expect(await listShotFiles(services)).toEqual(getShotFiles());
    expect(getShotFiles()).not.toContain('shot-2.jpg');
  });

  test('keeps the replaced file while the persisted draft still names it', async () => {
    const { services } = await setUpRetake();
    jest
      .spyOn(services.files, 'writeText')
      .mockRejectedValue(new Error('ENOSPC'));

    await pressShutter(services);
    await jest.advanceTimersByTimeAsync(3000);

    expect(await listShotFiles(services)).toContain('shot-2.jpg');
  });

  test('keeps the old cut when it is cancelled during the capture', async () => {
    const { services, draft } = await setUpRetake({ writeLatencyMs: 500 });
    await pressShutter(services);
    await jest.advanceTimersByTimeAsync(3100);

    endSession();
    await jest.advanceTimersByTimeAsync(1000);

    expect(getShots()).toEqual(draft.shots);
    expect(await listShotFiles(services)).toEqual(getShotFiles());
  });
});
