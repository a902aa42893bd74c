import { Mutex } from 'async-mutex';

import type { Services } from '@/services/services';

import { createObjectUrl } from '../browser/fileTransfer';
import { openStorageDatabase } from '../browser/openStorageDatabase';
import { createMemoryFileService } from './createMemoryFileService';
import { createMemoryKeyValueService } from './createMemoryKeyValueService';

/** Changes within this time share one snapshot. */
const SNAPSHOT_DELAY_MS = 50;

/** An image view fails to load it, as it does with an absent file on a phone. */
const ABSENT_FILE_URI = 'data:,';

export interface PersistentStorage extends Pick<
  Services,
  'files' | 'keyValue'
> {
  /** Resolves when every change so far would survive a reload. */
  flushStorage: () => Promise<void>;
  /** From now on, only `flushStorage` writes to IndexedDB. */
  disableAutoFlush: () => void;
}

const objectUrls = new WeakMap<Uint8Array, string>();
const objectUrlRegistry = new FinalizationRegistry<string>((url) =>
  URL.revokeObjectURL(url),
);

const createUri = (path: string, bytes: Uint8Array | null): string => {
  if (!bytes) return ABSENT_FILE_URI;
  const existingUrl = objectUrls.get(bytes);
  if (existingUrl) return existingUrl;
  const url = createObjectUrl(path, bytes);
  objectUrls.set(bytes, url);
  objectUrlRegistry.register(bytes, url);
  return url;
};

/** Keeps files and records in memory, because `getUri` is synchronous, and copies them to IndexedDB. */
export const openPersistentStorage = async (): Promise<PersistentStorage> => {
  const { root, values, saveSnapshot } = await openStorageDatabase();
  const snapshotMutex = new Mutex();
  let isSnapshotScheduled = false;
  let isAutoFlushEnabled = true;

  const flushStorage = (): Promise<void> =>
    snapshotMutex.runExclusive(() => {
      isSnapshotScheduled = false;
      return saveSnapshot();
    });

  const scheduleSnapshot = (): void => {
    if (isSnapshotScheduled || !isAutoFlushEnabled) return;
    isSnapshotScheduled = true;
    setTimeout(flushStorage, SNAPSHOT_DELAY_MS);
  };

  return {
    files: createMemoryFileService({
      root,
      createUri,
      onChange: scheduleSnapshot,
    }),
    keyValue: createMemoryKeyValueService(values, scheduleSnapshot),
    flushStorage,
    disableAutoFlush: () => {
      isAutoFlushEnabled = false;
    },
  };
};
