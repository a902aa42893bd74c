import { Platform } from 'react-native';
import type { CameraDevice, Size } from 'react-native-vision-camera';

import { clamp } from '@/helpers/clamp';
import { DEFAULT_ASPECT_RATIO } from '@/models/camera/viewfinderGeometry';

/** iOS offers about ±8 EV, but beyond ±2 a face is lost. */
const IOS_EXPOSURE_RANGE_EV = 2;
/** Cameras offer digital zoom of 100× and more, which leaves too few pixels for a cut. */
const MAX_USEFUL_ZOOM = 5;

/** Maps `exposure` (-1 to 1) to EV on iOS, and to a whole compensation index on Android. */
export const computeExposureBias = (
  exposure: number,
  {
    minExposureBias,
    maxExposureBias,
  }: Pick<CameraDevice, 'minExposureBias' | 'maxExposureBias'>,
): number => {
  const stepCount = exposure < 0 ? -minExposureBias : maxExposureBias;
  const bias =
    Platform.OS === 'ios'
      ? exposure * IOS_EXPOSURE_RANGE_EV
      : Math.round(exposure * stepCount);
  return clamp(bias, minExposureBias, maxExposureBias);
};

export const computeMaxZoom = (deviceMaxZoom: number): number =>
  clamp(deviceMaxZoom, 1, MAX_USEFUL_ZOOM);

/** Returns long edge over short edge. Without a resolution, returns that of the requested one. */
export const computeAspectRatio = (resolution: Size | undefined): number => {
  if (!resolution?.width || !resolution.height) return DEFAULT_ASPECT_RATIO;
  const { width, height } = resolution;
  return Math.max(width, height) / Math.min(width, height);
};
