import { create } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '@/models/settings';

/** Change it with the `updateSettings` action, which also persists it. */
export const useSettingsStore = create<Settings>(() => DEFAULT_SETTINGS);
