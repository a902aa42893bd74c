const REPORT_INTERVAL_MS = 200;

/**
 * Runs `task`, and passes its latest progress to `onProgress` at a fixed interval. A task can report
 * thousands of items a second, and each report that reaches a screen costs a render.
 */
export const runWithThrottledProgress = async <Result>(
  task: (onProgress: (progress: number) => void) => Promise<Result>,
  onProgress?: (progress: number) => void,
): Promise<Result> => {
  let latestProgress = 0;
  const timer = setInterval(
    () => onProgress?.(latestProgress),
    REPORT_INTERVAL_MS,
  );
  try {
    return await task((progress) => {
      latestProgress = progress;
    });
  } finally {
    clearInterval(timer);
  }
};
