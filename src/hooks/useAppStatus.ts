import { useSyncExternalStore } from 'react';

import type { AppStatus } from '@/services/system.service';

import { useServices } from './useServices';

export const useAppStatus = (): AppStatus => {
  const { system } = useServices();
  return useSyncExternalStore(system.addAppStatusListener, system.getAppStatus);
};
