export type VibrationName = 'shutter' | 'finish';

export interface HapticsService {
  /** Best effort: the system can suppress it. */
  playVibration: (name: VibrationName) => void;
}
