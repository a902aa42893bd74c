import type { FileService } from '@/services/file.service';

export type Directory = Map<string, Entry>;
type Entry = Uint8Array | Directory;

const FREE_BYTE_COUNT = 41e9;

const cloneEntry = (entry: Entry): Entry =>
  entry instanceof Map
    ? new Map([...entry].map(([name, child]) => [name, cloneEntry(child)]))
    : entry;

const splitPath = (path: string): [parentNames: string[], name: string] => {
  const names = path.split('/');
  return [names.slice(0, -1), names.at(-1) ?? ''];
};

interface MemoryFileOptions {
  /** The tree to read and change. A file's bytes never change in place, and copies share them. */
  root?: Directory;
  /** Receives null as `bytes` when no file is at `path`. */
  createUri?: (path: string, bytes: Uint8Array | null) => string;
  onChange?: () => void;
}

/** A file system in memory, with the same preconditions as the phone's. */
export const createMemoryFileService = ({
  root = new Map(),
  createUri = (path) => `file:///${path}`,
  onChange,
}: MemoryFileOptions = {}): FileService => {
  const findEntry = (names: string[]): Entry | undefined =>
    names.reduce<Entry | undefined>(
      (entry, name) => (entry instanceof Map ? entry.get(name) : undefined),
      root,
    );

  const getEntry = (path: string): Entry => {
    const entry = findEntry(path.split('/'));
    if (!entry) throw new Error(`No file or directory at ${path}`);
    return entry;
  };

  const createDirectories = (names: string[]): Directory =>
    names.reduce((parent, name) => {
      const child = parent.get(name) ?? new Map();
      if (!(child instanceof Map)) throw new Error(`${name} is a file`);
      parent.set(name, child);
      return child;
    }, root);

  const setEntry = (path: string, entry: Entry): void => {
    const [parentNames, name] = splitPath(path);
    createDirectories(parentNames).set(name, entry);
    onChange?.();
  };

  const addEntry = (path: string, entry: Entry): void => {
    if (findEntry(path.split('/'))) throw new Error(`${path} already exists`);
    setEntry(path, entry);
  };

  const deleteEntry = (path: string): void => {
    const [parentNames, name] = splitPath(path);
    const parent = findEntry(parentNames);
    if (parent instanceof Map) parent.delete(name);
    onChange?.();
  };

  const findFile = (path: string): Uint8Array | null => {
    const entry = findEntry(path.split('/'));
    return !entry || entry instanceof Map ? null : entry;
  };

  const getFile = (path: string): Uint8Array => {
    const entry = getEntry(path);
    if (entry instanceof Map) throw new Error(`${path} is a directory`);
    return entry;
  };

  return {
    getUri: (path) => createUri(path, findFile(path)),
    exists: async (path) => findEntry(path.split('/')) !== undefined,
    getByteCount: async (path) => findFile(path)?.byteLength ?? null,
    listDirectory: async (path) => {
      const entry = findEntry(path.split('/'));
      return entry instanceof Map ? [...entry.keys()] : [];
    },
    createDirectory: async (path) => {
      createDirectories(path.split('/'));
      onChange?.();
    },
    readBytes: async (path) => new Uint8Array(getFile(path)),
    readText: async (path) => new TextDecoder().decode(getFile(path)),
    writeBytes: async (path, bytes) => setEntry(path, new Uint8Array(bytes)),
    writeText: async (path, text) =>
      setEntry(path, new TextEncoder().encode(text)),
    copy: async (sourcePath, targetPath) =>
      addEntry(targetPath, cloneEntry(getEntry(sourcePath))),
    move: async (sourcePath, targetPath) => {
      addEntry(targetPath, getEntry(sourcePath));
      deleteEntry(sourcePath);
    },
    delete: async (path) => deleteEntry(path),
    getFreeByteCount: async () => FREE_BYTE_COUNT,
  };
};
