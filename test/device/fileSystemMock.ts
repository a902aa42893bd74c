/** expo-file-system and its legacy entry point over a temporary directory, with the native rules. */
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

// The space makes a URI differ from its path.
export const containerPath = fs.mkdtempSync(path.join(tmpdir(), 'four cut-'));

const getRootUri = (name: string) =>
  `${pathToFileURL(path.join(containerPath, name))}/`;

beforeEach(() => {
  fs.mkdirSync(path.join(containerPath, 'Documents'), { recursive: true });
  fs.mkdirSync(path.join(containerPath, 'Caches'));
});
afterEach(() => fs.rmSync(containerPath, { recursive: true }));

class Entry {
  uri: string;
  path: string;

  constructor(uri: string) {
    this.uri = uri;
    this.path = fileURLToPath(uri);
  }

  get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }

  async copy(target: Entry) {
    fs.cpSync(this.path, this.resolveTarget(target), { recursive: true });
  }

  async move(target: Entry) {
    fs.renameSync(this.path, this.resolveTarget(target));
  }

  resolveTarget(target: Entry) {
    fs.accessSync(path.dirname(target.path));
    if (this instanceof Directory !== target instanceof Directory) {
      throw new Error('The source and the target must be of one type');
    }
    return target.stats?.isDirectory()
      ? path.join(target.path, path.basename(this.path))
      : target.path;
  }
}

export class File extends Entry {
  get exists() {
    return this.stats?.isFile() ?? false;
  }

  get size() {
    return this.stats?.size ?? null;
  }

  write(bytes: Uint8Array) {
    fs.writeFileSync(this.path, bytes);
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }
}

export class Directory extends Entry {
  get exists() {
    return this.stats?.isDirectory() ?? false;
  }

  create({ intermediates = false, idempotent = false }) {
    if (this.exists && !idempotent) throw new Error('The directory exists');
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
}

export const Paths = {
  document: { uri: getRootUri('Documents') },
  cache: { uri: getRootUri('Caches') },
  availableDiskSpace: 5_000 as number | undefined,
};

export const deleteAsync = async (uri: string, { idempotent = false }) =>
  fs.rmSync(fileURLToPath(uri), { recursive: true, force: idempotent });

export const readDirectoryAsync = async (uri: string) =>
  fs.readdirSync(fileURLToPath(uri));

export const copyAsync = async ({ from, to }: { from: string; to: string }) =>
  fs.copyFileSync(fileURLToPath(from), fileURLToPath(to));
