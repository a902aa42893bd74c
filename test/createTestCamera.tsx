import { useEffect } from 'react';

import { CUT_COLORS, drawJpeg } from './images';

const PHOTO_SIZE = { width: 120, height: 160 };

/** A camera with permission that starts at once and takes one flat colour for each capture. */
export const createTestCamera = (files) => {
  let captureCount = 0;
  const controller = {
    capabilities: {
      facing: 'front',
      canSwitchFacing: true,
      aspectRatio: 4 / 3,
      maxZoom: 5,
      hasExposure: true,
      hasFocus: true,
      hasFlash: true,
      hasTorch: true,
      hasSystemShutterSound: false,
    },
    capturePhoto: jest.fn(async ({ outputPath, onShutter }) => {
      const color = CUT_COLORS[captureCount % CUT_COLORS.length];
      captureCount += 1;
      onShutter();
      const bytes = drawJpeg(PHOTO_SIZE, color);
      await files.writeBytes(outputPath, bytes);
      return { ...PHOTO_SIZE, bytes: bytes.length };
    }),
    setFocusPoint: jest.fn(async () => {}),
    resetFocus: jest.fn(async () => {}),
  };

  const CameraPreview = ({ isActive, onStatusChange }) => {
    useEffect(() => {
      onStatusChange(
        isActive ? { type: 'running', controller } : { type: 'starting' },
      );
    }, [isActive, onStatusChange]);
    return null;
  };

  return {
    controller,
    CameraPreview,
    usePermission: () => ({ status: 'granted', requestPermission: jest.fn() }),
  };
};
