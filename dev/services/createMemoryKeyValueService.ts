import type { KeyValueService } from '@/services/keyValue.service';

export const createMemoryKeyValueService = (
  values = new Map<string, string>(),
  onChange?: () => void,
): KeyValueService => {
  const multiSet: KeyValueService['multiSet'] = async (entries) => {
    for (const [key, value] of entries) values.set(key, value);
    onChange?.();
  };
  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: (key, value) => multiSet([[key, value]]),
    multiSet,
    multiRemove: async (keys) => {
      for (const key of keys) values.delete(key);
      onChange?.();
    },
  };
};
