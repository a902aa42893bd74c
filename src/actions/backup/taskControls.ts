import { BackupError } from '@/models/backupError';
import type { ArchiveTaskOptions } from '@/services/archive.service';
import type { Services } from '@/services/services';

import { getFreeByteCount } from '../storageUsage';

/** The cancel signal and the progress callback of a backup or restore. */
export type TaskControls = ArchiveTaskOptions;

/** Returns controls for one step, whose progress covers `start` to `end` of the whole task. */
export const createStepControls = (
  { signal, onProgress }: TaskControls,
  start: number,
  end: number,
): TaskControls => ({
  signal,
  onProgress: (fraction) => onProgress?.(start + (end - start) * fraction),
});

/** Reports progress, or throws if the task was cancelled. Call it only where stopping is safe. */
export const reportProgress = (
  { signal, onProgress }: TaskControls,
  fraction: number,
): void => {
  if (signal?.aborted) throw new Error('The task was cancelled');
  onProgress?.(fraction);
};

export const assertFreeSpace = async (
  services: Services,
  requiredByteCount: number,
): Promise<void> => {
  const freeByteCount = await getFreeByteCount(services);
  if (freeByteCount !== null && freeByteCount < requiredByteCount) {
    throw new BackupError({
      type: 'notEnoughSpace',
      requiredByteCount,
      freeByteCount,
    });
  }
};
