import {
  isRetake,
  type PauseReason,
  type Session,
  type SessionPhase,
} from './session';

export type SessionEvent =
  /** The user pressed the shutter or a volume key. */
  | { type: 'press'; nowMs: number }
  | { type: 'tick'; nowMs: number }
  /** The camera reported that the sensor took the photo. */
  | { type: 'shutter'; nowMs: number }
  | { type: 'shotStored'; shotIndex: number }
  | { type: 'shotFailed'; shotIndex: number; reason: PauseReason }
  | { type: 'pause'; reason: PauseReason }
  | { type: 'resume' };

const omitIndex = (shotIndexes: number[], shotIndex: number): number[] =>
  shotIndexes.filter((index) => index !== shotIndex);

const getFinalPhase = (session: Session): SessionPhase => ({
  type: session.storingShotIndexes.length > 0 ? 'storing' : 'finished',
});

/** Counts down to the next pending shot, or captures it at once when `deadlineMs` has passed. */
const scheduleNextShot = (
  session: Session,
  nowMs: number,
  deadlineMs: number,
): Session => {
  const [shotIndex] = session.pendingShotIndexes;
  if (shotIndex === undefined) {
    return { ...session, phase: getFinalPhase(session) };
  }
  // Rounding to whole milliseconds keeps floating-point error from adding a second.
  const remainingSec = Math.ceil(Math.round(deadlineMs - nowMs) / 1000);
  const phase: SessionPhase =
    remainingSec > 0
      ? { type: 'countdown', startMs: nowMs, deadlineMs, remainingSec }
      : { type: 'capturing', shotIndex, deadlineMs };
  return { ...session, phase };
};

const handlePress = (session: Session, nowMs: number): Session => {
  const isManual = session.captureMode === 'manual';
  if (session.phase.type === 'waiting') {
    const delayMs = isManual ? 0 : session.leadInMs;
    return scheduleNextShot(session, nowMs, nowMs + delayMs);
  }
  if (session.phase.type === 'capturing' && isManual) {
    return { ...session, queuedPressCount: session.queuedPressCount + 1 };
  }
  return session;
};

const handleTick = (session: Session, nowMs: number): Session => {
  const { phase } = session;
  if (phase.type !== 'countdown') return session;

  // An early timer still lowers the number, and a late one skips the numbers that have passed.
  const remainingSec = Math.min(
    phase.remainingSec - 1,
    Math.ceil((phase.deadlineMs - nowMs) / 1000),
  );
  return remainingSec > 0
    ? { ...session, phase: { ...phase, remainingSec } }
    : scheduleNextShot(session, phase.deadlineMs, phase.deadlineMs);
};

const handleShutter = (session: Session, nowMs: number): Session => {
  const { phase, intervalMs, queuedPressCount } = session;
  if (phase.type !== 'capturing') return session;

  const nextSession: Session = {
    ...session,
    pendingShotIndexes: omitIndex(session.pendingShotIndexes, phase.shotIndex),
    storingShotIndexes: [...session.storingShotIndexes, phase.shotIndex],
    queuedPressCount: Math.max(0, queuedPressCount - 1),
    shutterCount: session.shutterCount + 1,
  };
  if (session.captureMode === 'auto') {
    // A slow camera still leaves half an interval to change pose.
    const deadlineMs = Math.max(
      phase.deadlineMs + intervalMs,
      nowMs + intervalMs / 2,
    );
    return scheduleNextShot(nextSession, nowMs, deadlineMs);
  }
  return queuedPressCount === 0 && nextSession.pendingShotIndexes.length > 0
    ? { ...nextSession, phase: { type: 'waiting' } }
    : scheduleNextShot(nextSession, nowMs, nowMs);
};

const handleShotStored = (session: Session, shotIndex: number): Session => {
  const nextSession = {
    ...session,
    storingShotIndexes: omitIndex(session.storingShotIndexes, shotIndex),
  };
  return session.phase.type === 'storing'
    ? { ...nextSession, phase: getFinalPhase(nextSession) }
    : nextSession;
};

const handleShotFailed = (
  session: Session,
  shotIndex: number,
  reason: PauseReason,
): Session => ({
  ...session,
  pendingShotIndexes: [
    ...omitIndex(session.pendingShotIndexes, shotIndex),
    shotIndex,
  ].sort((a, b) => a - b),
  storingShotIndexes: omitIndex(session.storingShotIndexes, shotIndex),
  queuedPressCount: 0,
  phase: { type: 'paused', reason },
});

const handlePause = (session: Session, reason: PauseReason): Session => {
  const isComplete = session.pendingShotIndexes.length === 0;
  if (isComplete || session.phase.type === 'paused') return session;

  // A retake has no new cuts to resume or discard, so it waits for the shutter again.
  const phase: SessionPhase = isRetake(session)
    ? { type: 'waiting' }
    : { type: 'paused', reason };
  return { ...session, queuedPressCount: 0, phase };
};

/** Returns the session after `event`, or the same object when its phase ignores the event. */
export const reduceSession = (
  session: Session,
  event: SessionEvent,
): Session => {
  switch (event.type) {
    case 'press':
      return handlePress(session, event.nowMs);
    case 'tick':
      return handleTick(session, event.nowMs);
    case 'shutter':
      return handleShutter(session, event.nowMs);
    case 'shotStored':
      return handleShotStored(session, event.shotIndex);
    case 'shotFailed':
      return handleShotFailed(session, event.shotIndex, event.reason);
    case 'pause':
      return handlePause(session, event.reason);
    case 'resume':
      return session.phase.type === 'paused'
        ? { ...session, phase: { type: 'waiting' } }
        : session;
  }
};
