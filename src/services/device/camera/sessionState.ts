import type { CameraStatus } from '../../camera.service';

export type SessionEvent =
  'started' | 'stopped' | 'interruptionStarted' | 'interruptionEnded' | 'error';

export interface SessionState {
  isRunning: boolean;
  isInterrupted: boolean;
  hasFailed: boolean;
}

export const INITIAL_SESSION_STATE: SessionState = {
  isRunning: false,
  isInterrupted: false,
  hasFailed: false,
};

/**
 * The flags are independent because the order of events differs: Android stops before it reports an
 * interruption, and iOS stops afterwards or not at all.
 */
const CHANGES: Record<SessionEvent, Partial<SessionState>> = {
  started: { isRunning: true, isInterrupted: false, hasFailed: false },
  stopped: { isRunning: false },
  interruptionStarted: { isInterrupted: true },
  interruptionEnded: { isInterrupted: false },
  error: { hasFailed: true },
};

export const reduceSessionState = (
  state: SessionState,
  event: SessionEvent,
): SessionState => ({ ...state, ...CHANGES[event] });

export const getStatusType = (
  { isRunning, isInterrupted, hasFailed }: SessionState,
  isActive: boolean,
): Exclude<CameraStatus['type'], 'unavailable'> => {
  if (!isActive) return 'starting';
  if (hasFailed) return 'failed';
  if (isInterrupted) return 'interrupted';
  return isRunning ? 'running' : 'starting';
};
