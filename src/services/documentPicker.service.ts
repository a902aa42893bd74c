export interface PickedDocument {
  name: string;
  /** Null when the provider does not report it. */
  byteCount: number | null;
  /** Puts the whole document at `targetPath`, natively. Creates missing parents. Call it once. */
  copyTo: (targetPath: string) => Promise<void>;
}

export interface DocumentPickerService {
  /** Resolves with null when the user cancels. */
  pickZipFile: () => Promise<PickedDocument | null>;
}
