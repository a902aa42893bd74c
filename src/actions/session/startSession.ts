import { startDraft } from '@/actions/draft';
import { getFreeByteCount, isStorageLow } from '@/actions/storageUsage';
import { runBestEffort } from '@/helpers/runBestEffort';
import { i18n } from '@/i18n/i18n';
import { createSession } from '@/models/camera/session';
import { createDraft, type Draft } from '@/models/draft';
import { getCutCount } from '@/models/layout';
import type { Services } from '@/services/services';
import { getCameraController } from '@/stores/camera.store';
import {
  dismissResumePrompt,
  showResumePrompt,
  useDraftStore,
} from '@/stores/draft.store';
import {
  dismissLowStorageWarning,
  dispatchSessionEvent,
  useSessionStore,
} from '@/stores/session.store';
import { useSettingsStore } from '@/stores/settings.store';
import { dismissToast, showToast } from '@/stores/toast.store';

/** Creates a session that waits to take the shots missing from `draft`. */
const openSession = ({ shots, captureMode }: Draft): void =>
  useSessionStore.setState({
    session: createSession({
      timer: useSettingsStore.getState(),
      captureMode,
      shotIndexes: shots.flatMap((shot, index) => (shot ? [] : [index])),
    }),
  });

/** Without a running camera the session keeps waiting, and the user presses again. */
const dispatchPress = (nowMs: number): void => {
  if (getCameraController()) dispatchSessionEvent({ type: 'press', nowMs });
};

/** The lead-in counts from `pressMs`, so that writing the draft does not delay the first cut. */
const startSession = async (
  services: Services,
  pressMs: number,
): Promise<void> => {
  const settings = useSettingsStore.getState();
  const draft = createDraft({
    settings,
    layoutId: settings.lastLayoutId,
    shotCount: getCutCount(settings.lastLayoutId) + settings.extraShotCount,
    locale: services.system.getLocales()[0],
  });

  if (await runBestEffort(() => startDraft(services, draft))) {
    dismissToast();
    openSession(draft);
    dispatchPress(pressMs);
  } else {
    const isLowOnStorage = await isStorageLow(services);
    showToast(
      'error',
      i18n.t(
        isLowOnStorage ? 'session.startStorageFull' : 'session.startFailed',
      ),
    );
  }
};

/** Ignores `start` while another is under way, as after a double tap. */
const runStartOnce = async (start: () => Promise<void>): Promise<void> => {
  if (useSessionStore.getState().isStarting) return;
  useSessionStore.setState({ isStarting: true });
  try {
    await start();
  } finally {
    useSessionStore.setState({ isStarting: false });
  }
};

/** Handles the shutter button and the volume keys. Never rejects. */
export const pressShutter = async (services: Services): Promise<void> => {
  const pressMs = performance.now();
  if (useSessionStore.getState().session) {
    dispatchPress(pressMs);
    return;
  }
  // A press can arrive after another screen has taken the focus and stopped the camera.
  if (!getCameraController()) return;
  // A new session deletes the draft, so the user first resumes or discards one that has shots.
  if (useDraftStore.getState().draft?.shots.some(Boolean)) {
    showResumePrompt();
    return;
  }
  await runStartOnce(async () => {
    if (await isStorageLow(services)) {
      const freeByteCount = (await getFreeByteCount(services)) ?? 0;
      useSessionStore.setState({ lowStorageWarning: { freeByteCount } });
    } else {
      await startSession(services, pressMs);
    }
  });
};

/** Starts the session that the low-storage warning held back. Never rejects. */
export const startSessionOnLowStorage = (services: Services): Promise<void> => {
  dismissLowStorageWarning();
  return runStartOnce(() => startSession(services, performance.now()));
};

/** Continues a paused session, or the shooting of a draft found at launch. The timer starts with a new lead-in. */
export const resumeSession = (draft: Draft): void => {
  dismissResumePrompt();
  if (useSessionStore.getState().session) {
    dispatchSessionEvent({ type: 'resume' });
  } else {
    openSession(draft);
  }
  if (useSessionStore.getState().session?.captureMode === 'auto') {
    dispatchPress(performance.now());
  }
};
