import { createId } from '@/helpers/createId';

import type { Settings } from '../settings';

export type PauseReason =
  'stopped' | 'interrupted' | 'captureFailed' | 'storageFull';

/** Times are milliseconds on a monotonic clock. */
export interface CountdownPhase {
  type: 'countdown';
  startMs: number;
  deadlineMs: number;
  /** The number on screen, 1 or more. */
  remainingSec: number;
}

interface CapturingPhase {
  type: 'capturing';
  shotIndex: number;
  /** When the capture was due. The next deadline counts from it, so that delays do not add up. */
  deadlineMs: number;
}

export type SessionPhase =
  /** No timer runs until the user presses the shutter. */
  | { type: 'waiting' }
  | CountdownPhase
  | CapturingPhase
  | { type: 'paused'; reason: PauseReason }
  /** Every photo is taken, and at least one is still being written. */
  | { type: 'storing' }
  | { type: 'finished' };

/** One run of the camera. It fills the missing shots of the draft, or replaces one in a retake. */
export interface Session {
  id: string;
  /** The shot that a retake replaces, or null. */
  retakeIndex: number | null;
  captureMode: Settings['captureMode'];
  leadInMs: number;
  intervalMs: number;
  phase: SessionPhase;
  /** The shots that the camera has yet to take, in ascending order. */
  pendingShotIndexes: number[];
  /** The shots that the camera has taken and the draft does not hold yet. */
  storingShotIndexes: number[];
  /** Manual mode: presses that arrived during a capture. */
  queuedPressCount: number;
  /** The number of capture events from the camera so far. */
  shutterCount: number;
}

interface SessionOptions {
  timer: Pick<Settings, 'leadInSec' | 'intervalSec'>;
  captureMode: Settings['captureMode'];
  shotIndexes: number[];
  retakeIndex?: number | null;
}

export const createSession = ({
  timer,
  captureMode,
  shotIndexes,
  retakeIndex = null,
}: SessionOptions): Session => ({
  id: createId(),
  retakeIndex,
  captureMode,
  leadInMs: timer.leadInSec * 1000,
  intervalMs: timer.intervalSec * 1000,
  phase: { type: shotIndexes.length > 0 ? 'waiting' : 'finished' },
  pendingShotIndexes: shotIndexes,
  storingShotIndexes: [],
  queuedPressCount: 0,
  shutterCount: 0,
});

/** Returns when the countdown's number next changes. For the number 1, this is the deadline. */
export const getNextTickMs = (countdown: CountdownPhase): number =>
  countdown.deadlineMs - (countdown.remainingSec - 1) * 1000;

export const isRetake = (session: Session | null): boolean =>
  session !== null && session.retakeIndex !== null;

export const isTimerRunning = ({ captureMode, phase }: Session): boolean =>
  captureMode === 'auto' &&
  (phase.type === 'countdown' || phase.type === 'capturing');

/** Returns the fraction taken, from 0 to 1, of a draft with `shotCount` shots or of the one retake. */
export const getProgress = (session: Session, shotCount: number): number =>
  1 - session.pendingShotIndexes.length / (isRetake(session) ? 1 : shotCount);
