import type { SystemService } from '@/services/system.service';

import packageJson from '../../package.json';
import { useDeviceStore } from '../device/device.store';
import { recordEvent } from '../device/deviceEvents';

export const createSystemService = (): SystemService => {
  document.addEventListener('visibilitychange', () => {
    const appStatus = document.hidden ? 'background' : 'active';
    useDeviceStore.setState({ appStatus });
  });
  return {
    appVersion: packageJson.version,
    getLocales: () => [navigator.language],
    openAppSettings: () => {
      recordEvent('openAppSettings');
      return Promise.resolve();
    },
    getAppStatus: () => useDeviceStore.getState().appStatus,
    addAppStatusListener: (listener) =>
      useDeviceStore.subscribe(({ appStatus }, previousState) => {
        if (appStatus !== previousState.appStatus) listener(appStatus);
      }),
  };
};
