export interface SharingService {
  /**
   * Opens one share sheet for all `paths`, which must be under `cache` with their final names.
   * The system does not report whether the user kept the files.
   */
  shareFiles: (paths: readonly string[]) => Promise<void>;
}
