/** Resolves after the next frame is painted, so that a busy state shows before synchronous work. */
export const waitForNextFrame = (): Promise<void> =>
  new Promise((resolve) => {
    requestAnimationFrame(() => setTimeout(resolve, 0));
  });
