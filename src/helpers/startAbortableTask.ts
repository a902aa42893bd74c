/**
 * Starts `task` and returns the function that aborts its signal, which suits an effect's clean-up.
 * `onError` receives a rejection unless the task was aborted first.
 */
export const startAbortableTask = (
  task: (signal: AbortSignal) => Promise<void>,
  onError: (error: unknown) => void,
): (() => void) => {
  const controller = new AbortController();
  task(controller.signal).catch((error: unknown) => {
    if (!controller.signal.aborted) onError(error);
  });
  return () => controller.abort();
};
