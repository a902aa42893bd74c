import { Platform } from 'react-native';
import type { CameraPhotoOutput } from 'react-native-vision-camera';

import { runWithDisposalAsync } from '@/helpers/disposal';

import type { CaptureRequest } from '../../camera.service';
import type { StoredImage } from '../../storedImage';
import { saveImageAsJpeg } from '../saveImageAsJpeg';

export const capturePhoto = (
  photoOutput: CameraPhotoOutput,
  { flash, onShutter, ...output }: CaptureRequest,
): Promise<StoredImage> =>
  runWithDisposalAsync(async (track) => {
    let isShutterReported = false;
    const reportShutter = (): void => {
      if (isShutterReported) return;
      isShutterReported = true;
      onShutter();
    };

    const photo = track(
      await photoOutput.capturePhoto(
        { flashMode: flash, enableShutterSound: false },
        // On iOS, "will" precedes the exposure, which a vibration would blur. On Android, "will"
        // is the exposure and "did" follows the encoding.
        Platform.OS === 'ios'
          ? { onDidCapturePhoto: reportShutter }
          : { onWillCapturePhoto: reportShutter },
      ),
    );
    // The callback and the promise reach JavaScript independently.
    reportShutter();

    // This applies the rotation and the session's mirror mode, so nothing else may flip the image.
    const image = track(await photo.toImageAsync());
    return saveImageAsJpeg(image, output);
  });
