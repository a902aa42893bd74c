/**
 * Runs a task whose failure must not fail its caller, such as a clean-up that the next launch
 * repeats. Resolves with whether `task` succeeded.
 */
export const runBestEffort = async (
  task: () => Promise<unknown>,
): Promise<boolean> => {
  try {
    await task();
    return true;
  } catch {
    return false;
  }
};
