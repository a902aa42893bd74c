import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { type Draft, DRAFTS_DIRECTORY, draftSchema } from '@/models/draft';
import { idSchema, imageFileSchema } from '@/models/strip';
import type { Services } from '@/services/services';

import { deleteOtherChildren } from './deleteOtherChildren';
import {
  deleteJsonFile,
  hasJsonFile,
  readJsonFile,
  writeJsonFile,
} from './jsonFile';

/** Outside the drafts directory, so that one write switches from one draft to the next. */
const DRAFT_RECORD_PATH = 'documents/draft.json';

const draftRecordSchema = z.object({
  draft: draftSchema,
  /** Written before a save commits. The save did commit if that strip has this `filePath`. */
  pendingSave: z
    .object({
      stripId: idSchema,
      filePath: imageFileSchema.shape.filePath,
    })
    .optional(),
});

export type DraftRecord = z.infer<typeof draftRecordSchema>;

/** Orders every write and delete of the draft record. */
export const draftMutex = new Mutex();

export const readDraftRecord = (
  services: Services,
): Promise<DraftRecord | null> =>
  readJsonFile(services, DRAFT_RECORD_PATH, draftRecordSchema);

export const hasDraftRecord = (services: Services): Promise<boolean> =>
  hasJsonFile(services, DRAFT_RECORD_PATH);

export const writeDraftRecord = (
  services: Services,
  record: DraftRecord,
): Promise<void> => writeJsonFile(services, DRAFT_RECORD_PATH, record);

export const deleteDraftRecord = (services: Services): Promise<void> =>
  deleteJsonFile(services, DRAFT_RECORD_PATH);

/** Deletes the shots of every draft but `retainedDraft`. */
export const deleteOtherDrafts = (
  services: Services,
  retainedDraft: Draft | null,
): Promise<void> =>
  deleteOtherChildren(
    services,
    DRAFTS_DIRECTORY,
    retainedDraft ? [retainedDraft.id] : [],
  );
