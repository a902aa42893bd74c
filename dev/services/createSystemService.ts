import type { SystemService } from '@/services/system.service';

import packageJson from '../../package.json';
import { useDeviceStore } from '../device/device.store';

export const createSystemService = (): SystemService => {
  document.addEventListener('visibilitychange', () => {
    const appStatus = document.hidden ? 'background' : 'active';
    useDeviceStore.setState({ appStatus });
  });
  return {
    appVersion: packageJson.version,
    getLocales: () => [navigator.language],
    openAppSettings: () => Promise.resolve(),
    getAppStatus: () => useDeviceStore.getState().appStatus,
    addAppStatusListener: (listener) =>
      useDeviceStore.subscribe(({ appStatus }, previousState) => {
        if (appStatus !== previousState.appStatus) listener(appStatus);
      }),
  };
};
