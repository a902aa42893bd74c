/** `inactive` is iOS only: a prompt or Control Center covers the app. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface SystemService {
  appVersion: string;
  /** Returns the user's BCP 47 tags, most preferred first. */
  getLocales: () => [string, ...string[]];
  openAppSettings: () => Promise<void>;
  getAppStatus: () => AppStatus;
  /** Returns the function that removes the listener. */
  addAppStatusListener: (listener: (status: AppStatus) => void) => () => void;
}
