import Constants from 'expo-constants';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { AppState, type AppStateStatus } from 'react-native';

import type { AppStatus, SystemService } from '../system.service';

/** iOS can also report `unknown` during launch. */
const getStatusFromState = (state: AppStateStatus): AppStatus =>
  state === 'active' || state === 'background' ? state : 'inactive';

export const systemService: SystemService = {
  appVersion: Constants.expoConfig?.version ?? '',
  getLocales: () => {
    const [firstTag = 'en', ...otherTags] = getLocales().map(
      ({ languageTag }) => languageTag,
    );
    return [firstTag, ...otherTags];
  },
  openAppSettings: openSettings,
  getAppStatus: () => getStatusFromState(AppState.currentState),
  addAppStatusListener: (listener) => {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(getStatusFromState(state)),
    );
    return () => subscription.remove();
  },
};
