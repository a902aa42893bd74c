import type { LayoutId } from '@/models/layout';
import { useDraftStore } from '@/stores/draft.store';
import { useSessionStore } from '@/stores/session.store';
import { useSettingsStore } from '@/stores/settings.store';

/** Returns the layout being shot, or between sessions the one that the user has picked. */
export const useViewfinderLayoutId = (): LayoutId => {
  const hasSession = useSessionStore((state) => state.session !== null);
  const draftLayoutId = useDraftStore((state) => state.draft?.design.layoutId);
  const lastLayoutId = useSettingsStore((settings) => settings.lastLayoutId);
  return hasSession && draftLayoutId ? draftLayoutId : lastLayoutId;
};
