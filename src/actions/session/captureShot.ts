import { recordCutTaken } from '@/actions/recordStats';
import { isStorageLow } from '@/actions/storageUsage';
import { createId } from '@/helpers/createId';
import { runBestEffort } from '@/helpers/runBestEffort';
import { waitForDelayOrAbort } from '@/helpers/waitForDelayOrAbort';
import { resolveLighting } from '@/models/camera/lighting';
import { isRetake, type Session } from '@/models/camera/session';
import { getDraftDirectory, getShotPath } from '@/models/draft';
import { MAX_CUT_EDGE_PX } from '@/models/settings';
import type { Services } from '@/services/services';
import type { StoredImage } from '@/services/storedImage';
import { getCameraController } from '@/stores/camera.store';
import { useDraftStore } from '@/stores/draft.store';
import { dispatchSessionEvent, useSessionStore } from '@/stores/session.store';
import { useSettingsStore } from '@/stores/settings.store';

import { playFeedback } from './playFeedback';
import { storeShot } from './storeShot';

/** From the request to the written file. */
const CAPTURE_TIMEOUT_MS = 10_000;
/** The camera's automatic exposure needs this long to adapt to the white screen. */
const SCREEN_FLASH_WARM_UP_MS = 300;

const takePhoto = async (
  outputPath: string,
  onShutter: () => void,
  signal: AbortSignal,
): Promise<StoredImage> => {
  const controller = getCameraController();
  if (!controller) throw new Error('The camera is not running');
  const { flash, quality } = useSettingsStore.getState();
  const lighting = resolveLighting(flash, controller.capabilities);

  if (lighting.usesScreenFlash) {
    await waitForDelayOrAbort(SCREEN_FLASH_WARM_UP_MS, signal);
    if (signal.aborted) throw new Error('The capture was aborted');
  }
  return controller.capturePhoto({
    outputPath,
    maxEdgePx: MAX_CUT_EDGE_PX[quality],
    flash: lighting.cameraFlash,
    onShutter,
  });
};

/** Resolves with null when `capture` fails or times out. */
const awaitCapture = (
  capture: Promise<StoredImage>,
): Promise<StoredImage | null> => {
  const timeoutController = new AbortController();
  return Promise.race([
    capture.catch(() => null),
    waitForDelayOrAbort(CAPTURE_TIMEOUT_MS, timeoutController.signal).then(
      () => null,
    ),
  ]).finally(() => timeoutController.abort());
};

/** The camera cannot abort, so its output is deleted once it has finished, however late. */
const deleteAbandonedOutput = async (
  { files }: Services,
  capture: Promise<StoredImage>,
  draftId: string,
  outputPath: string,
): Promise<void> => {
  await Promise.allSettled([capture]);
  const isDraftCurrent = useDraftStore.getState().draft?.id === draftId;
  await runBestEffort(() =>
    files.delete(isDraftCurrent ? outputPath : getDraftDirectory(draftId)),
  );
};

/**
 * Takes the shot at `shotIndex` and reports the outcome to the session. `signal` aborts when the
 * capturing phase ends; a photo that the sensor has already taken is still stored. Never rejects.
 */
export const captureShot = async (
  services: Services,
  session: Session,
  shotIndex: number,
  signal: AbortSignal,
): Promise<void> => {
  const { draft } = useDraftStore.getState();
  if (!draft) return;
  // Images are cached by path, so every attempt needs its own name.
  const filePath = `${createId()}.jpg`;
  const outputPath = getShotPath(draft.id, filePath);

  let isTaken = false;
  const handleShutter = (): void => {
    if (signal.aborted) return;
    isTaken = true;
    playFeedback(services, 'shutter');
    dispatchSessionEvent({ type: 'shutter', nowMs: performance.now() });
  };
  const isAbandoned = (): boolean =>
    useSessionStore.getState().session?.id !== session.id ||
    (signal.aborted && !isTaken);

  const capture = takePhoto(outputPath, handleShutter, signal);
  const image = await awaitCapture(capture);

  if (image && isTaken && !isAbandoned()) {
    const shot = { ...image, filePath, retaken: isRetake(session) };
    void recordCutTaken(services);
    await storeShot(services, shotIndex, shot);
    if (!isAbandoned()) dispatchSessionEvent({ type: 'shotStored', shotIndex });
    return;
  }

  void deleteAbandonedOutput(services, capture, draft.id, outputPath);
  const reason = (await isStorageLow(services))
    ? 'storageFull'
    : 'captureFailed';
  if (!isAbandoned())
    dispatchSessionEvent({ type: 'shotFailed', shotIndex, reason });
};
