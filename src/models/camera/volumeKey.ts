import { clamp } from '@/helpers/clamp';

/** Longer than the delay before a held key starts to repeat. Presses closer than this merge. */
const DEBOUNCE_MS = 600;
/** Less than one volume step on any device. */
const BASELINE_TOLERANCE = 0.003;

/** Returns a volume with room on both sides, because a key is silent at the end of its range. */
export const getBaselineVolume = (originalVolume: number): number =>
  clamp(originalVolume, 0.15, 0.85);

/** True for the echo of the app's own reset to `baselineVolume`. */
export const isBaselineEcho = (
  volume: number,
  baselineVolume: number,
): boolean => Math.abs(volume - baselineVolume) <= BASELINE_TOLERANCE;

/** Key down, key repeat and key up can each change the volume. Only the first change is a press. */
export const isNewKeyPress = (
  nowMs: number,
  previousChangeMs: number | null,
): boolean =>
  previousChangeMs === null || nowMs - previousChangeMs >= DEBOUNCE_MS;
