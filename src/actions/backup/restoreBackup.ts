import type { Services } from '@/services/services';

import { runWithLibraryLock } from '../storage/libraryLock';
import { purgeStaging } from '../storage/staging';
import { mergeStrips } from './mergeStrips';
import { closeBackup, type OpenedBackup } from './openBackup';
import { replaceLibrary } from './replaceLibrary';
import { stageBackup } from './stageBackup';
import { createStepControls, type TaskControls } from './taskControls';

export type RestoreMode = 'merge' | 'replace';

export interface RestoreResult {
  addedCount: number;
  /** Strips of the backup that the library already had. */
  skippedCount: number;
}

/**
 * Validates the whole backup in staging, commits it and closes it. The library is unchanged by a
 * `BackupError` or a cancellation, which has no effect once the commit has started.
 */
export const restoreBackup = (
  services: Services,
  backup: OpenedBackup,
  mode: RestoreMode,
  controls: TaskControls = {},
): Promise<RestoreResult> =>
  runWithLibraryLock(services, async (libraryId) => {
    const { manifest } = backup;
    try {
      const strips = await stageBackup(
        services,
        backup,
        createStepControls(controls, 0, 0.9),
      );
      const { onProgress } = createStepControls(controls, 0.9, 1);
      if (mode === 'replace') {
        await replaceLibrary(services, libraryId, strips, manifest, onProgress);
        return { addedCount: strips.length, skippedCount: 0 };
      }
      const addedCount = await mergeStrips(
        services,
        libraryId,
        strips,
        manifest.stats,
        onProgress,
      );
      return { addedCount, skippedCount: strips.length - addedCount };
    } finally {
      await purgeStaging(services);
      await closeBackup(services);
    }
  });
