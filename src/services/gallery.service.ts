export interface GalleryService {
  /** Requests add-only access where the system requires it. Resolves with whether saving is allowed. */
  requestPermission: () => Promise<boolean>;
  /** Adds the file unchanged, under its own name. */
  saveFile: (path: string) => Promise<void>;
}
