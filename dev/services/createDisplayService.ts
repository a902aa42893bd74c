import type {
  DisplayService,
  ReleaseFunction,
} from '@/services/display.service';

const ignoreRequest = (): ReleaseFunction => () => {};

/** A browser controls neither orientation nor brightness. */
export const createDisplayService = (): DisplayService => ({
  keepScreenAwake: ignoreRequest,
  lockOrientation: ignoreRequest,
  maximizeBrightness: ignoreRequest,
});
