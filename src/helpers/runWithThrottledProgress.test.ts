import { runWithThrottledProgress } from './runWithThrottledProgress';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('passes on only the latest progress of an interval', () => {
  const onProgress = jest.fn();
  const task = (reportProgress) => {
    [1, 2, 3].forEach(reportProgress);
    return new Promise(() => {});
  };

  void runWithThrottledProgress(task, onProgress);
  jest.advanceTimersByTime(200);

  expect(onProgress.mock.calls).toEqual([[3]]);
});

test('reports nothing after the task has rejected', async () => {
  const onProgress = jest.fn();
  const task = () => Promise.reject(new Error('I/O error'));

  await expect(runWithThrottledProgress(task, onProgress)).rejects.toThrow();
  jest.advanceTimersByTime(200);

  expect(onProgress).not.toHaveBeenCalled();
});
