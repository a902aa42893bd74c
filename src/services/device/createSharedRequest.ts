import { Mutex } from 'async-mutex';

import { runBestEffort } from '@/helpers/runBestEffort';

import type { ReleaseFunction } from '../display.service';

export type UndoFunction = () => Promise<void>;

/**
 * Turns an asynchronous change of a system setting into a reference-counted request. The first
 * request applies the change and the last release undoes it, always after the change has finished.
 */
export const createSharedRequest = (
  applyChange: () => Promise<UndoFunction>,
): (() => ReleaseFunction) => {
  const mutex = new Mutex();
  const activeRequests = new Set<symbol>();
  let undoChange: UndoFunction | undefined;

  const updateSetting = async (): Promise<void> => {
    if (activeRequests.size > 0) {
      undoChange ??= await applyChange();
    } else {
      const undoLastChange = undoChange;
      undoChange = undefined;
      await undoLastChange?.();
    }
  };
  const scheduleUpdate = (): void =>
    void runBestEffort(() => mutex.runExclusive(updateSetting));

  return () => {
    const request = Symbol();
    activeRequests.add(request);
    scheduleUpdate();
    return () => {
      if (activeRequests.delete(request)) scheduleUpdate();
    };
  };
};
