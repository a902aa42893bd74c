import fc from 'fast-check';

import { createSession, getNextTickMs } from './session';
import { reduceSession } from './sessionMachine';

const buildSession = (overrides = {}) =>
  createSession({
    timer: { leadInSec: 3, intervalSec: 2 },
    captureMode: 'auto',
    shotIndexes: [0, 1, 2, 3],
    ...overrides,
  });

const applyEvents = (session, ...events) =>
  events.reduce(reduceSession, session);

const PRESS = { type: 'press', nowMs: 0 };
const FIRST_DEADLINE = { type: 'tick', nowMs: 3000 };

describe('auto mode', () => {
  test('the shutter starts the lead-in', () => {
    const session = applyEvents(buildSession(), PRESS);

    expect(session.phase).toEqual({
      type: 'countdown',
      startMs: 0,
      deadlineMs: 3000,
      remainingSec: 3,
    });
  });

  test('the lead-in shows its full number at a fractional clock time', () => {
    fc.assert(
      fc.property(fc.double({ min: 0, max: 1e9, noNaN: true }), (nowMs) => {
        const session = applyEvents(buildSession(), { type: 'press', nowMs });
        return session.phase.remainingSec === 3;
      }),
      { seed: 1 },
    );
  });

  test('an early timer still lowers the number', () => {
    const session = applyEvents(buildSession(), PRESS, {
      type: 'tick',
      nowMs: 999,
    });

    expect(session.phase.remainingSec).toBe(2);
  });

  test('a late timer skips the numbers that have passed', () => {
    const session = applyEvents(buildSession(), PRESS, {
      type: 'tick',
      nowMs: 2200,
    });

    expect(session.phase.remainingSec).toBe(1);
  });

  test('a late timer does not move the next tick', () => {
    const session = applyEvents(buildSession(), PRESS, {
      type: 'tick',
      nowMs: 1250,
    });

    expect(getNextTickMs(session.phase)).toBe(2000);
  });

  test('the next deadline counts from the previous deadline', () => {
    const session = applyEvents(buildSession(), PRESS, FIRST_DEADLINE, {
      type: 'shutter',
      nowMs: 3900,
    });

    expect(session.phase.deadlineMs).toBe(5000);
  });

  test('a slow camera leaves half an interval before the next cut', () => {
    const session = applyEvents(buildSession(), PRESS, FIRST_DEADLINE, {
      type: 'shutter',
      nowMs: 4600,
    });

    expect(session.phase.deadlineMs).toBe(5600);
  });

  test.each([
    ['a countdown', [PRESS]],
    ['a capture', [PRESS, FIRST_DEADLINE]],
  ])('a press during %s changes nothing', (_name, events) => {
    const session = applyEvents(buildSession(), ...events);

    expect(reduceSession(session, { type: 'press', nowMs: 3001 })).toBe(
      session,
    );
  });
});

describe('manual mode', () => {
  const manualSession = buildSession({ captureMode: 'manual' });
  const SHUTTER = { type: 'shutter', nowMs: 100 };

  test('a press captures without a countdown', () => {
    const session = applyEvents(manualSession, PRESS);

    expect(session.phase).toMatchObject({ type: 'capturing', shotIndex: 0 });
  });

  test('it waits for the next press after a cut', () => {
    const session = applyEvents(manualSession, PRESS, SHUTTER);

    expect(session.phase).toEqual({ type: 'waiting' });
  });

  test('a press during a capture takes the next cut afterwards', () => {
    const session = applyEvents(manualSession, PRESS, PRESS, SHUTTER);

    expect(session.phase).toMatchObject({ type: 'capturing', shotIndex: 1 });
  });
});

describe('the end of a session', () => {
  const storingSession = applyEvents(
    buildSession({ shotIndexes: [0] }),
    PRESS,
    FIRST_DEADLINE,
    { type: 'shutter', nowMs: 3000 },
  );

  test('it waits for the last file', () => {
    expect(storingSession.phase).toEqual({ type: 'storing' });
  });

  test('it finishes when the last file is stored', () => {
    const session = applyEvents(storingSession, {
      type: 'shotStored',
      shotIndex: 0,
    });

    expect(session.phase).toEqual({ type: 'finished' });
  });

  test('an interruption after the last photo does not pause it', () => {
    const session = applyEvents(storingSession, {
      type: 'pause',
      reason: 'interrupted',
    });

    expect(session.phase).toEqual({ type: 'storing' });
  });
});

test('a shot that fails after its capture event is taken again first', () => {
  const session = applyEvents(
    buildSession(),
    PRESS,
    FIRST_DEADLINE,
    { type: 'shutter', nowMs: 3000 },
    { type: 'shotFailed', shotIndex: 0, reason: 'captureFailed' },
  );

  expect(session.pendingShotIndexes).toEqual([0, 1, 2, 3]);
});

test('an interrupted retake waits for the shutter again', () => {
  const retake = buildSession({ shotIndexes: [2], retakeIndex: 2 });

  const session = applyEvents(retake, PRESS, {
    type: 'pause',
    reason: 'interrupted',
  });

  expect(session.phase).toEqual({ type: 'waiting' });
});
