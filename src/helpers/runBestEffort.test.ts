import { runBestEffort } from './runBestEffort';

it('resolves with true when its task resolves', async () => {
  expect(await runBestEffort(async () => {})).toBe(true);
});

it('resolves with false when its task rejects', async () => {
  const task = () => Promise.reject(new Error('Refused'));

  expect(await runBestEffort(task)).toBe(false);
});

it('resolves with false when its task throws synchronously', async () => {
  const task = () => {
    throw new Error('Refused');
  };

  expect(await runBestEffort(task)).toBe(false);
});
