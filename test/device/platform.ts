import { Platform } from 'react-native';

/** Makes the current test run as `os`. `version` is a string on iOS and an API level on Android. */
export const setPlatform = (
  os: 'ios' | 'android',
  version?: string | number,
) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version ?? 99);
};

/** Resolves once every pending promise callback has run. */
export const flushPromises = () =>
  new Promise((resolve) =>
    jest.requireActual('node:timers').setImmediate(resolve),
  );

const presetOs = Platform.OS;

afterEach(() => {
  jest.replaceProperty(Platform, 'OS', presetOs);
});
