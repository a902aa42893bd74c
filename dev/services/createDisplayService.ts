import type {
  DisplayService,
  ReleaseFunction,
} from '@/services/display.service';

import { recordEvent } from '../device/deviceEvents';

const recordRequest = (name: keyof DisplayService): ReleaseFunction => {
  recordEvent('acquire', name);
  let isReleased = false;
  return () => {
    if (!isReleased) recordEvent('release', name);
    isReleased = true;
  };
};

/** A browser controls neither orientation nor brightness, so the requests are only recorded. */
export const createDisplayService = (): DisplayService => ({
  keepScreenAwake: () => recordRequest('keepScreenAwake'),
  lockOrientation: () => recordRequest('lockOrientation'),
  maximizeBrightness: () => recordRequest('maximizeBrightness'),
});
