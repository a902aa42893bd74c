import { runForEach } from '@/helpers/runForEach';
import { createUnreadableError } from '@/models/backupError';
import { type Strip, stripSchema } from '@/models/strip';
import type { Services } from '@/services/services';

import { parseRecord } from '../storage/jsonFile';
import { STRIP_RECORD_FILE_NAME } from '../storage/locations';
import { createStagingPath } from '../storage/staging';
import { deleteUnreferencedFiles, hasAllImages } from '../storage/stripFiles';
import { extractEntries } from './extractEntries';
import type { OpenedBackup } from './openBackup';
import {
  createStepControls,
  reportProgress,
  type TaskControls,
} from './taskControls';

/** A validated strip whose directory is in staging and holds nothing but its own files. */
export interface StagedStrip {
  strip: Strip;
  directoryPath: string;
}

const validateStrip = async (
  services: Services,
  directoryPath: string,
  stripId: string,
): Promise<Strip> => {
  const text = await services.files
    .readText(`${directoryPath}/${STRIP_RECORD_FILE_NAME}`)
    .catch(() => null);
  const strip = parseRecord(text, stripSchema);
  if (strip?.id !== stripId) throw createUnreadableError('invalidRecord');
  if (!(await hasAllImages(services, directoryPath, strip))) {
    throw createUnreadableError('missingFile');
  }
  return strip;
};

/** Extracts `backup` to staging and validates every strip. Call it with the library lock. */
export const stageBackup = async (
  services: Services,
  { zipPath, entries, rootPrefix, manifest: { stripIds } }: OpenedBackup,
  controls: TaskControls,
): Promise<StagedStrip[]> => {
  const outputDirectory = createStagingPath();
  await extractEntries(services, zipPath, outputDirectory, {
    entries,
    ...createStepControls(controls, 0, 0.75),
  });

  const validationControls = createStepControls(controls, 0.75, 1);
  const stagedStrips: StagedStrip[] = [];
  await runForEach(stripIds, async (stripId, index) => {
    reportProgress(validationControls, index / stripIds.length);
    const directoryPath = `${outputDirectory}/${rootPrefix}${stripId}`;
    const strip = await validateStrip(services, directoryPath, stripId);
    await deleteUnreferencedFiles(services, directoryPath, strip);
    stagedStrips.push({ strip, directoryPath });
  });
  reportProgress(validationControls, 1);
  return stagedStrips;
};
