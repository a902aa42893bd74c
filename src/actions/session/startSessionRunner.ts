import { getNextTickMs, type Session } from '@/models/camera/session';
import type { Services } from '@/services/services';
import { getCameraController } from '@/stores/camera.store';
import { dispatchSessionEvent, useSessionStore } from '@/stores/session.store';

import { captureShot } from './captureShot';
import { playFeedback } from './playFeedback';

/** Starts the side effects of the session's phase. `signal` aborts when that phase ends. */
const runPhase = (
  services: Services,
  session: Session,
  signal: AbortSignal,
): void => {
  const { phase } = session;
  if (phase.type === 'countdown') {
    const timer = setTimeout(
      () => dispatchSessionEvent({ type: 'tick', nowMs: performance.now() }),
      getNextTickMs(phase) - performance.now(),
    );
    signal.addEventListener('abort', () => clearTimeout(timer));
    playFeedback(services, 'tick');
  } else if (phase.type === 'capturing') {
    void captureShot(services, session, phase.shotIndex, signal);
  } else if (phase.type === 'finished') {
    playFeedback(services, 'finish');
  }
};

/**
 * Connects the session machine to timers, the camera and the sounds. It runs outside React, so that
 * no deadline waits for a render. Returns the function that stops it.
 */
export const startSessionRunner = (services: Services): (() => void) => {
  let phaseController = new AbortController();

  const unsubscribe = useSessionStore.subscribe(({ session }, previous) => {
    if (session?.phase === previous.session?.phase) return;
    phaseController.abort();
    phaseController = new AbortController();
    if (session) {
      runPhase(services, session, phaseController.signal);
    } else {
      void getCameraController()?.resetFocus();
    }
  });

  return () => {
    unsubscribe();
    phaseController.abort();
  };
};
