export interface ArchiveEntry {
  /** As stored in the archive, and therefore untrusted. */
  path: string;
  /** Uncompressed. */
  byteCount: number;
  isDirectory: boolean;
}

export interface ArchiveTaskOptions {
  /** Aborting rejects the task once it has stopped writing. Partial output can remain. */
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface ArchiveService {
  /**
   * Writes an uncompressed zip to `zipPath`, which must not exist. Its root holds the file at
   * `filePath` and the children of `directoryPath`.
   */
  createZip: (
    sources: { filePath: string; directoryPath: string },
    zipPath: string,
    options: ArchiveTaskOptions,
  ) => Promise<void>;
  /** Reads the central directory only. Rejects when the file is not a zip. */
  listEntries: (zipPath: string) => Promise<ArchiveEntry[]>;
  /** Extracts `entryPaths`, or everything when omitted. Rejects when an entry's CRC is wrong. */
  extractZip: (
    zipPath: string,
    outputDirectory: string,
    options: ArchiveTaskOptions & { entryPaths?: string[] },
  ) => Promise<void>;
}
