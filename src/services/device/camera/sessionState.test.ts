import {
  getStatusType,
  INITIAL_SESSION_STATE,
  reduceSessionState,
} from './sessionState';

const reduceEvents = (events) =>
  events.reduce(reduceSessionState, INITIAL_SESSION_STATE);

it.each([
  [[], 'starting'],
  [['started'], 'running'],
  [['started', 'stopped', 'interruptionStarted'], 'interrupted'],
  [['started', 'interruptionStarted', 'stopped'], 'interrupted'],
  [['started', 'interruptionStarted', 'interruptionEnded'], 'running'],
  [
    ['started', 'stopped', 'interruptionStarted', 'interruptionEnded'],
    'starting',
  ],
  [['started', 'stopped', 'interruptionStarted', 'started'], 'running'],
  [['started', 'error', 'stopped'], 'failed'],
  [['error', 'started'], 'running'],
])('after %j the status is %s', (events, expectedType) => {
  expect(getStatusType(reduceEvents(events), true)).toBe(expectedType);
});

it.each(['started', 'interruptionStarted', 'error'])(
  'an inactive camera is starting after %s',
  (event) => {
    expect(getStatusType(reduceEvents([event]), false)).toBe('starting');
  },
);
