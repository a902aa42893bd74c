import { useCallback, useEffect, useRef, useState } from 'react';

import type { TaskControls } from '@/actions/backup/taskControls';
import { runWithThrottledProgress } from '@/helpers/runWithThrottledProgress';
import { waitForNextFrame } from '@/helpers/waitForNextFrame';

import { useBackGuard } from './useBackGuard';
import { useServices } from './useServices';

interface TaskProgress {
  /** Translated text. */
  title: string;
  /** From 0 to 1. */
  fraction: number;
  isCancelling: boolean;
}

export type TaskOutcome<Result> =
  | { status: 'done'; result: Result }
  | { status: 'failed'; error: unknown }
  | { status: 'cancelled' }
  /** Another task is running, as after a double tap. */
  | { status: 'ignored' };

export interface BackupTask {
  /** Null while no task is running. */
  progress: TaskProgress | null;
  /** Keeps its identity, so that a memoised component does not render with each progress change. */
  runTask: <Result>(
    title: string,
    task: (controls: TaskControls) => Promise<Result>,
  ) => Promise<TaskOutcome<Result>>;
  cancelTask: () => void;
}

/** Runs one long task at a time, with the screen awake. Leaving the screen cancels it. */
export const useBackupTask = (): BackupTask => {
  const { display } = useServices();
  const [title, setTitle] = useState<string | null>(null);
  const [percent, setPercent] = useState(0);
  const [isCancelling, setIsCancelling] = useState(false);
  const controllerRef = useRef<AbortController | null>(null);

  const cancelTask = (): void => {
    controllerRef.current?.abort();
    setIsCancelling(true);
  };

  useBackGuard(title !== null, cancelTask);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const runTask = useCallback<BackupTask['runTask']>(
    async (taskTitle, task) => {
      if (controllerRef.current) return { status: 'ignored' };
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      const releaseScreen = display.keepScreenAwake();
      setTitle(taskTitle);
      setPercent(0);
      setIsCancelling(false);
      try {
        await waitForNextFrame();
        const result = await runWithThrottledProgress(
          (onProgress) => task({ signal, onProgress }),
          // Whole percentages bound the number of renders, however long the task runs.
          (fraction) => setPercent(Math.round(fraction * 100)),
        );
        return { status: 'done', result };
      } catch (error) {
        return signal.aborted
          ? { status: 'cancelled' }
          : { status: 'failed', error };
      } finally {
        releaseScreen();
        controllerRef.current = null;
        setTitle(null);
      }
    },
    [display],
  );

  const progress =
    title === null ? null : { title, fraction: percent / 100, isCancelling };
  return { progress, runTask, cancelTask };
};
