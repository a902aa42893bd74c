import { Platform } from 'react-native';

/** `version` is a major version on iOS and an API level on Android. False on the other system. */
export const isOsBelow = (os: 'ios' | 'android', version: number): boolean =>
  Platform.OS === os && parseInt(String(Platform.Version), 10) < version;
