import { flushPromises } from '@test/device/platform';

import { createSharedRequest } from './createSharedRequest';

const undoChange = jest.fn(async () => {});
const applyChange = jest.fn(async () => undoChange);

it('applies the change once for overlapping requests', async () => {
  const request = createSharedRequest(applyChange);

  request();
  request();
  await flushPromises();

  expect(applyChange).toHaveBeenCalledTimes(1);
});

it('keeps the change while a request remains, even after a double release', async () => {
  const request = createSharedRequest(applyChange);
  const releaseFirst = request();
  request();
  await flushPromises();

  releaseFirst();
  releaseFirst();
  await flushPromises();

  expect(undoChange).not.toHaveBeenCalled();
});

it('undoes a change that was still in progress at its release', async () => {
  let finishChange;
  applyChange.mockReturnValueOnce(
    new Promise((resolve) => (finishChange = resolve)),
  );
  const release = createSharedRequest(applyChange)();
  await flushPromises();

  release();
  finishChange(undoChange);
  await flushPromises();

  expect(undoChange).toHaveBeenCalledTimes(1);
});

it('tries again after the system refused the change', async () => {
  applyChange.mockRejectedValueOnce(new Error('Refused'));
  const request = createSharedRequest(applyChange);
  const release = request();
  await flushPromises();
  release();

  request();
  await flushPromises();

  expect(applyChange).toHaveBeenCalledTimes(2);
});
