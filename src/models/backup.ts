import { z } from 'zod';

import { parseJson } from '@/helpers/parseJson';

import { BackupError, createUnreadableError } from './backupError';
import { formatLocalDate } from './exportFileName';
import { settingsSchema } from './settings';
import { statsSchema } from './stats';
import { idSchema } from './strip';

export const BACKUP_VERSION = 1;
export const MANIFEST_FILE_NAME = 'manifest.json';

const newerManifestSchema = z.object({ version: z.int().gt(BACKUP_VERSION) });

const manifestSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  createdAt: z.iso.datetime(),
  stripIds: z
    .array(idSchema)
    .refine(
      (ids) => new Set(ids).size === ids.length,
      'stripIds must be unique',
    ),
  settings: settingsSchema,
  stats: statsSchema,
});

export type Manifest = z.infer<typeof manifestSchema>;

/** Throws a `BackupError` unless `text` is a manifest that this release can restore. */
export const parseManifest = (text: string): Manifest => {
  const json = parseJson(text);
  if (newerManifestSchema.safeParse(json).success) {
    throw new BackupError({ type: 'newerVersion' });
  }
  const { data, error } = manifestSchema.safeParse(json);
  if (!data) throw createUnreadableError('invalidManifest', error);
  return data;
};

/** Returns a name such as `FourCut-backup-2027-01-10.zip`, with the local date. */
export const formatBackupFileName = (date: Date): string =>
  `FourCut-backup-${formatLocalDate(date)}.zip`;
