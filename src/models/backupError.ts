/** Why a file is not a backup that can be restored. Each reason has a message for the user. */
export type UnreadableReason =
  | 'copyFailed'
  | 'notZip'
  | 'unsafePath'
  | 'noManifest'
  | 'invalidManifest'
  | 'oversizedRecord'
  | 'invalidRecord'
  | 'missingFile'
  | 'extractionFailed';

export type BackupFailure =
  | { type: 'unreadable'; reason: UnreadableReason }
  | { type: 'newerVersion' }
  | {
      type: 'notEnoughSpace';
      requiredByteCount: number;
      freeByteCount: number;
    };

export class BackupError extends Error {
  readonly failure: BackupFailure;

  constructor(failure: BackupFailure, cause?: unknown) {
    super(`Backup failure: ${JSON.stringify(failure)}`, { cause });
    this.failure = failure;
  }
}

export const createUnreadableError = (
  reason: UnreadableReason,
  cause?: unknown,
): BackupError => new BackupError({ type: 'unreadable', reason }, cause);
