import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { DEFAULT_DEVICE_STATE, DEVICE_STORAGE_KEY } from './deviceState';

export const useDeviceStore = create(
  persist(() => DEFAULT_DEVICE_STATE, {
    name: DEVICE_STORAGE_KEY,
    storage: createJSONStorage(() => sessionStorage),
    // A reload is a launch, and an app launches in the foreground.
    partialize: (state) => ({ ...state, appStatus: 'active' }),
  }),
);
