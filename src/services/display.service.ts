/** Undoes the request that returned it. Safe to call twice. */
export type ReleaseFunction = () => void;

/** Each request is best effort and never throws. */
export interface DisplayService {
  keepScreenAwake: () => ReleaseFunction;
  /** Locks the interface in its current orientation. */
  lockOrientation: () => ReleaseFunction;
  maximizeBrightness: () => ReleaseFunction;
}
