import type { CameraPermission, CameraStatus } from '@/services/camera.service';
import type { AppStatus } from '@/services/system.service';

/** The `sessionStorage` key that keeps the state across a reload. */
export const DEVICE_STORAGE_KEY = 'four-cut-device';

/** `read` and `write` are file operations; the record operations use the key-value store. */
export type Operation =
  | 'capture'
  | 'read'
  | 'write'
  | 'delete'
  | 'readRecord'
  | 'writeRecord'
  | 'share'
  | 'saveToGallery';

export interface Fault {
  operation: Operation;
  /** `stall` leaves the operation pending until the fault is removed. */
  effect: 'failOnce' | 'failAlways' | 'stall';
  /** Limits the fault to the paths or keys that contain this text. */
  target?: string;
}

/** The conditions of the simulated phone. The stand-in services read them. */
export interface DeviceState {
  cameraPermission: CameraPermission['status'];
  cameraStatus: CameraStatus['type'];
  /** `webcam` falls back to the illustrated scene when the browser provides no webcam. */
  cameraSource: 'webcam' | 'scene';
  /** The scene's current pose. Each capture increments it. */
  poseIndex: number;
  isGalleryAllowed: boolean;
  freeByteCount: number | null;
  appStatus: AppStatus;
  /** From 0 to 1. */
  volume: number;
  faults: Fault[];
}

export const DEFAULT_DEVICE_STATE: DeviceState = {
  cameraPermission: 'granted',
  cameraStatus: 'running',
  cameraSource: 'webcam',
  poseIndex: 0,
  isGalleryAllowed: true,
  freeByteCount: 32e9,
  appStatus: 'active',
  volume: 0.5,
  faults: [],
};

/** An effect that the app requested from the phone. */
export interface DeviceEvent {
  type:
    | 'captureRequest'
    | 'shutter'
    | 'focus'
    | 'sound'
    | 'vibration'
    | 'share'
    | 'saveToGallery';
  /** The path, sound name or vibration name, depending on `type`. */
  detail: string;
  /** From `performance.now()`. */
  timeMs: number;
}
