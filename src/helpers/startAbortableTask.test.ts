import { startAbortableTask } from './startAbortableTask';

const FAILURE = new Error('Read failed');

it('aborts the signal of its task', () => {
  const task = jest.fn(async () => {});
  const abortTask = startAbortableTask(task, jest.fn());

  abortTask();

  const [signal] = task.mock.lastCall;
  expect(signal.aborted).toBe(true);
});

it('reports a rejection', async () => {
  const rejection = Promise.reject(FAILURE);
  const onError = jest.fn();

  startAbortableTask(() => rejection, onError);
  await Promise.allSettled([rejection]);

  expect(onError).toHaveBeenCalledWith(FAILURE);
});

it('ignores a rejection that follows the abort', async () => {
  const rejection = Promise.reject(FAILURE);
  const onError = jest.fn();
  const abortTask = startAbortableTask(() => rejection, onError);

  abortTask();
  await Promise.allSettled([rejection]);

  expect(onError).not.toHaveBeenCalled();
});
