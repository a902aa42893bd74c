const TIME_SLICE_MS = 50;

/**
 * Runs `task` for each item in order. Most file calls resolve without leaving the JavaScript
 * thread, so the loop yields after each time slice to let React render and handle taps.
 */
export const runForEach = async <Item>(
  items: readonly Item[],
  task: (item: Item, index: number) => Promise<void>,
): Promise<void> => {
  let sliceStartMs = Date.now();
  for (const [index, item] of items.entries()) {
    await task(item, index);
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
  }
};
