import { createSession } from '@/models/camera/session';
import { dismissResumePrompt } from '@/stores/draft.store';
import { useSessionStore } from '@/stores/session.store';
import { useSettingsStore } from '@/stores/settings.store';

/** Makes the Camera wait for the shutter and then replace the draft's shot at `shotIndex`. */
export const startRetake = (shotIndex: number): void => {
  const settings = useSettingsStore.getState();
  dismissResumePrompt();
  useSessionStore.setState({
    session: createSession({
      timer: settings,
      captureMode: settings.captureMode,
      shotIndexes: [shotIndex],
      retakeIndex: shotIndex,
    }),
  });
};
