import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueService } from '../keyValue.service';

export const keyValueService: KeyValueService = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: (key) => AsyncStorage.getItem(key),
  multiGet: (keys) => AsyncStorage.multiGet(keys),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  multiSet: async (entries) => {
    // AsyncStorage throws on an empty list.
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
};
