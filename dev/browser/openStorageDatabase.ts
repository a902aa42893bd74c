import { type DBSchema, openDB } from 'idb';

import { createId } from '@/helpers/createId';

import type { Directory } from '../services/createMemoryFileService';

/** A directory tree with each file replaced by the id of its contents. */
type StoredDirectory = Map<string, StoredDirectory | string>;

interface StorageSchema extends DBSchema {
  snapshots: {
    key: 'latest';
    value: { root: StoredDirectory; values: Map<string, string> };
  };
  contents: { key: string; value: Uint8Array };
}

export interface StorageDatabase {
  root: Directory;
  values: Map<string, string>;
  /** Stores `root` and `values` in one transaction, so a reload sees both as of the same moment. */
  saveSnapshot: () => Promise<void>;
}

/** Loads the last snapshot from IndexedDB. Contents that several files share are stored once. */
export const openStorageDatabase = async (): Promise<StorageDatabase> => {
  const database = await openDB<StorageSchema>('four-cut-preview', 1, {
    upgrade: (newDatabase) => {
      newDatabase.createObjectStore('snapshots');
      newDatabase.createObjectStore('contents');
    },
  });
  const [snapshot, ids, contents] = await Promise.all([
    database.get('snapshots', 'latest'),
    database.getAllKeys('contents'),
    database.getAll('contents'),
  ]);
  const contentsById = new Map(ids.map((id, index) => [id, contents[index]]));

  let storedIds = new Map<Uint8Array, string>();
  const restoreDirectory = (storedDirectory: StoredDirectory): Directory => {
    const directory: Directory = new Map();
    for (const [name, entry] of storedDirectory) {
      if (entry instanceof Map) {
        directory.set(name, restoreDirectory(entry));
        continue;
      }
      // Another tab can delete contents that this snapshot names; the file then reads as absent.
      const bytes = contentsById.get(entry);
      if (!bytes) continue;
      storedIds.set(bytes, entry);
      directory.set(name, bytes);
    }
    return directory;
  };
  const root = restoreDirectory(snapshot?.root ?? new Map());
  const values = snapshot?.values ?? new Map<string, string>();

  const saveSnapshot = async (): Promise<void> => {
    const currentIds = new Map<Uint8Array, string>();
    const assignId = (bytes: Uint8Array): string => {
      const id = currentIds.get(bytes) ?? storedIds.get(bytes) ?? createId();
      currentIds.set(bytes, id);
      return id;
    };
    const serializeDirectory = (directory: Directory): StoredDirectory =>
      new Map(
        [...directory].map(([name, entry]) => [
          name,
          entry instanceof Map ? serializeDirectory(entry) : assignId(entry),
        ]),
      );

    const transaction = database.transaction(
      ['snapshots', 'contents'],
      'readwrite',
    );
    const contentStore = transaction.objectStore('contents');
    await Promise.all([
      transaction
        .objectStore('snapshots')
        .put({ root: serializeDirectory(root), values }, 'latest'),
      ...[...currentIds]
        .filter(([bytes]) => !storedIds.has(bytes))
        .map(([bytes, id]) => contentStore.put(bytes, id)),
      ...[...storedIds]
        .filter(([bytes]) => !currentIds.has(bytes))
        .map(([, id]) => contentStore.delete(id)),
      transaction.done,
    ]);
    storedIds = currentIds;
  };

  return { root, values, saveSnapshot };
};
