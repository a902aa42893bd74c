import {
  getPhase,
  getShots,
  getSoundNames,
  setUpSession,
} from '@test/sessionSupport';

import { useStatsStore } from '@/stores/stats.store';
import { useVolumeStore } from '@/stores/volume.store';

import { pressShutter } from './startSession';

const runSession = async (services) => {
  await pressShutter(services);
  await jest.advanceTimersByTimeAsync(20_000);
};

describe('capture times', () => {
  test('a 300 ms camera and timers that fire 40 ms late do not accumulate error', async () => {
    const services = setUpSession({ camera: { shutterLatencyMs: 300 } });
    const setExactTimeout = global.setTimeout;
    const lateTimeout = jest
      .spyOn(global, 'setTimeout')
      .mockImplementation((callback, delayMs) =>
        setExactTimeout(callback, delayMs + 40),
      );

    await runSession(services);
    lateTimeout.mockRestore();

    expect(services.camera.requestTimesMs).toEqual([3040, 5040, 7040, 9040]);
  });

  test('lead-in 0 with interval 1 takes a cut at once and then each second', async () => {
    const services = setUpSession({
      settings: { leadInSec: 0, intervalSec: 1 },
    });

    await runSession(services);

    expect(services.camera.requestTimesMs).toEqual([0, 1000, 2000, 3000]);
    expect(getPhase()).toEqual({ type: 'finished' });
  });

  test('slow image work delays no capture', async () => {
    const services = setUpSession({ camera: { writeLatencyMs: 5000 } });

    await runSession(services);

    expect(services.camera.requestTimesMs).toEqual([3000, 5000, 7000, 9000]);
  });

  test('the session finishes only after its last file is written', async () => {
    const services = setUpSession({ camera: { writeLatencyMs: 5000 } });

    await pressShutter(services);
    await jest.advanceTimersByTimeAsync(13_999);
    const phaseBeforeWrite = getPhase();
    await jest.advanceTimersByTimeAsync(1);

    expect(phaseBeforeWrite).toEqual({ type: 'storing' });
    expect(getPhase()).toEqual({ type: 'finished' });
  });
});

describe('shots', () => {
  test('extra shots are taken after the cuts of the layout', async () => {
    const services = setUpSession({ settings: { extraShotCount: 2 } });

    await runSession(services);

    expect(getShots().filter(Boolean)).toHaveLength(6);
  });

  test.each([
    ['low', 1080],
    ['standard', 1600],
    ['high', 2400],
  ])(
    '%s quality requests a longest edge of %i px',
    async (quality, maxEdgePx) => {
      const services = setUpSession({ settings: { quality, leadInSec: 0 } });

      await pressShutter(services);

      expect(services.camera.controller.capturePhoto).toHaveBeenCalledWith(
        expect.objectContaining({ maxEdgePx }),
      );
    },
  );

  test('each capture counts in the stats', async () => {
    const services = setUpSession();

    await runSession(services);

    expect(useStatsStore.getState().cutsTaken).toBe(4);
  });
});

describe('sound and vibration', () => {
  test('sound off keeps the vibration', async () => {
    const services = setUpSession({ settings: { sound: false } });

    await runSession(services);

    expect(getSoundNames(services)).toEqual([]);
    expect(services.haptics.playVibration).toHaveBeenCalledTimes(5);
  });

  test('vibration off keeps the sound', async () => {
    const services = setUpSession({ settings: { vibration: false } });

    await runSession(services);

    expect(services.haptics.playVibration).not.toHaveBeenCalled();
    expect(getSoundNames(services)).toContain('shutter');
  });

  test('the shutter sound is skipped when the system plays its own', async () => {
    const services = setUpSession({
      camera: { capabilities: { hasSystemShutterSound: true } },
    });

    await runSession(services);

    expect(getSoundNames(services)).not.toContain('shutter');
  });

  test('a user whose volume was 0 hears nothing', async () => {
    const services = setUpSession();
    useVolumeStore.setState({ isMuted: true });

    await runSession(services);

    expect(getSoundNames(services)).toEqual([]);
  });
});
