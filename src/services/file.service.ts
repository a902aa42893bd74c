/**
 * Paths are slash-separated and start with `documents` (persistent) or `cache` (purgeable), as in
 * `documents/drafts/abc/shot.jpg`. They stay valid when the operating system moves those roots.
 * Every other service takes and returns these paths.
 */
export interface FileService {
  /** Returns a URI that an image view can load. It is valid until the next launch; never store it. */
  getUri: (path: string) => string;
  exists: (path: string) => Promise<boolean>;
  /** Returns null when no file is at `path`. */
  getByteCount: (path: string) => Promise<number | null>;
  /** Returns the names of the children, or [] for an absent directory. Rejects when it is unreadable. */
  listDirectory: (path: string) => Promise<string[]>;
  /** Creates missing parents, and accepts an existing directory. */
  createDirectory: (path: string) => Promise<void>;
  readBytes: (path: string) => Promise<Uint8Array>;
  readText: (path: string) => Promise<string>;
  /** Creates missing parents. Overwrites in place, so an interruption can leave a partial file. */
  writeBytes: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Behaves as `writeBytes`, in UTF-8. */
  writeText: (path: string, text: string) => Promise<void>;
  /** Copies a file or directory. Creates missing parents, and rejects when `targetPath` exists. */
  copy: (sourcePath: string, targetPath: string) => Promise<void>;
  /** Renames a file or directory. Creates missing parents, and rejects when `targetPath` exists. */
  move: (sourcePath: string, targetPath: string) => Promise<void>;
  /** Deletes a file or a directory tree, and accepts an absent path. */
  delete: (path: string) => Promise<void>;
  /** Advisory: a write can still fail. Returns null when the system does not report it. */
  getFreeByteCount: () => Promise<number | null>;
}
