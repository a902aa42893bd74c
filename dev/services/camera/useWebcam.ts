import { useEffect, useState } from 'react';

/** `absent` covers a missing, busy or blocked webcam. */
export type Webcam = MediaStream | 'opening' | 'absent';

// Async, so that an insecure origin, which has no `mediaDevices`, rejects instead of throwing.
const openWebcam = async (): Promise<MediaStream> =>
  await navigator.mediaDevices.getUserMedia({
    video: { width: { ideal: 1920 }, height: { ideal: 1440 } },
  });

const closeWebcam = (webcam: Webcam): void => {
  if (typeof webcam === 'string') return;
  webcam.getTracks().forEach((track) => track.stop());
};

/** Holds the webcam open while `isEnabled` is true. */
export const useWebcam = (isEnabled: boolean): Webcam => {
  const [webcam, setWebcam] = useState<Webcam>('opening');

  useEffect(() => {
    if (!isEnabled) return undefined;
    let isCurrent = true;
    const request = openWebcam().catch((): Webcam => 'absent');
    void request.then((result) => isCurrent && setWebcam(result));
    return () => {
      isCurrent = false;
      setWebcam('opening');
      void request.then(closeWebcam);
    };
  }, [isEnabled]);

  return isEnabled ? webcam : 'absent';
};
