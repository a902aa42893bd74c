import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { startSessionRunner } from '@/actions/session/startSessionRunner';
import { useCameraStore } from '@/stores/camera.store';
import {
  dispatchSessionEvent,
  endSession,
  useSessionStore,
} from '@/stores/session.store';

import { useAppStatus } from '../useAppStatus';
import { useServices } from '../useServices';

/** Long enough for the last cut to reach its slot. */
const REVIEW_DELAY_MS = 500;

/** Runs the Camera's sessions: it holds the display, pauses on an interruption and opens Review at the end. */
export const useSessionLifecycle = (): void => {
  const services = useServices();
  const isFocused = useIsFocused();
  const isInBackground = useAppStatus() === 'background';
  const isCameraLost = useCameraStore(
    ({ status }) => status.type === 'interrupted' || status.type === 'failed',
  );
  const isShooting = useSessionStore(
    ({ session }) => session !== null && session.phase.type !== 'paused',
  );
  const isFinished = useSessionStore(
    ({ session }) => session?.phase.type === 'finished',
  );
  const isInterrupted = !isFocused || isInBackground || isCameraLost;

  useEffect(() => startSessionRunner(services), [services]);

  useEffect(() => {
    if (isFocused && !isInBackground) void services.sound.prepareSounds();
  }, [services, isFocused, isInBackground]);

  useEffect(() => {
    if (!isShooting || !isFocused) return undefined;
    const releaseWakeLock = services.display.keepScreenAwake();
    const releaseOrientation = services.display.lockOrientation();
    return () => {
      releaseWakeLock();
      releaseOrientation();
    };
  }, [services, isShooting, isFocused]);

  useEffect(() => {
    if (isInterrupted) {
      dispatchSessionEvent({ type: 'pause', reason: 'interrupted' });
    }
  }, [isInterrupted]);

  useEffect(() => {
    if (!isFinished) return undefined;
    const timer = setTimeout(() => {
      router.push('/review');
      endSession();
    }, REVIEW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFinished]);
};
