import { FLASH_MODES, type Settings } from '../settings';

type FlashMode = Settings['flash'];

interface LightHardware {
  facing: Settings['cameraFacing'];
  hasFlash: boolean;
  hasTorch: boolean;
}

/** What lights the photo for one flash setting on one camera. */
export interface Lighting {
  /** The setting, or `off` when this camera cannot follow it. */
  mode: FlashMode;
  cameraFlash: 'off' | 'on' | 'auto';
  isTorchOn: boolean;
  /** The screen turns white for each capture. */
  usesScreenFlash: boolean;
  /** The screen around the viewfinder stays white. */
  usesScreenTorch: boolean;
}

/** The screen replaces a front camera's flash and torch, but not `auto`, which needs a light meter. */
export const getFlashModes = (hardware: LightHardware): FlashMode[] => {
  const isFrontCamera = hardware.facing === 'front';
  const isSupported: Record<FlashMode, boolean> = {
    off: true,
    on: hardware.hasFlash || isFrontCamera,
    auto: hardware.hasFlash,
    torch: hardware.hasTorch || isFrontCamera,
  };
  return FLASH_MODES.filter((mode) => isSupported[mode]);
};

/** `hardware` is null until a camera has started. */
export const resolveLighting = (
  flash: FlashMode,
  hardware: LightHardware | null,
): Lighting => {
  const mode =
    hardware && getFlashModes(hardware).includes(flash) ? flash : 'off';
  const { hasFlash = false, hasTorch = false } = hardware ?? {};
  return {
    mode,
    cameraFlash: hasFlash && mode !== 'torch' ? mode : 'off',
    isTorchOn: mode === 'torch' && hasTorch,
    usesScreenFlash: mode === 'on' && !hasFlash,
    usesScreenTorch: mode === 'torch' && !hasTorch,
  };
};

export const getNextFlashMode = (
  mode: FlashMode,
  hardware: LightHardware,
): FlashMode => {
  const modes = getFlashModes(hardware);
  return modes[modes.indexOf(mode) + 1] ?? 'off';
};
