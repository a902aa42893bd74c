import type { ComponentType } from 'react';

import type { Point } from '@/helpers/rect';
import type { Settings } from '@/models/settings';

import type { ImageOutput, StoredImage } from './storedImage';

export interface CameraPermission {
  /** `requestable` can show the system prompt; `denied` can only change in the system settings. */
  status: 'granted' | 'requestable' | 'denied';
  requestPermission: () => Promise<void>;
}

export interface CameraCapabilities {
  /** The camera in use. A device with one camera ignores the requested facing. */
  facing: Settings['cameraFacing'];
  canSwitchFacing: boolean;
  /** Long edge over short edge, of both the preview and the photo. They rotate with the interface. */
  aspectRatio: number;
  /** Zoom runs from 1 to this factor. 1 means that the camera cannot zoom. */
  maxZoom: number;
  hasExposure: boolean;
  hasFocus: boolean;
  hasFlash: boolean;
  hasTorch: boolean;
  /** True when the system plays a shutter sound that the app cannot suppress. */
  hasSystemShutterSound: boolean;
}

export interface CaptureRequest extends ImageOutput {
  flash: 'off' | 'on' | 'auto';
  /** Called once when the sensor takes the photo, before the photo is resized and written. */
  onShutter: () => void;
}

export interface CameraController {
  capabilities: CameraCapabilities;
  /** Resolves when the file is written. The next capture may start as soon as `onShutter` is called. */
  capturePhoto: (request: CaptureRequest) => Promise<StoredImage>;
  /** Focuses on a point in the preview's own coordinates until `resetFocus`. Never rejects. */
  setFocusPoint: (point: Point) => Promise<void>;
  /** Returns to continuous focus. Never rejects. */
  resetFocus: () => Promise<void>;
}

export type CameraStatus =
  | { type: 'starting' }
  | { type: 'running'; controller: CameraController }
  /** A call or another app has taken the camera. `running` follows when it returns. */
  | { type: 'interrupted' }
  /** The device has no camera. */
  | { type: 'unavailable' }
  /** The camera could not start. Mounting the preview again retries. */
  | { type: 'failed' };

export interface CameraPreviewProps {
  /** False releases the camera, and the status returns to `starting`. */
  isActive: boolean;
  facing: Settings['cameraFacing'];
  /** Mirrors the preview and the photo of the front camera. The back camera ignores it. */
  mirrorFront: boolean;
  /** A factor from 1 to `maxZoom`. */
  zoom: number;
  /** From -1 (darkest) to 1 (brightest). */
  exposure: number;
  isTorchOn: boolean;
  onStatusChange: (status: CameraStatus) => void;
}

export interface CameraService {
  /** A React hook. It re-renders when the permission changes, also in the system settings. */
  usePermission: () => CameraPermission;
  /** Fills its parent, which must have the camera's aspect ratio. Mount it only with permission. */
  CameraPreview: ComponentType<CameraPreviewProps>;
}
