type KeyValueEntry = readonly [key: string, value: string | null];

/** A damaged store is reset and then reads as empty, so an absent key does not prove absent data. */
export interface KeyValueService {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  multiGet: (keys: readonly string[]) => Promise<readonly KeyValueEntry[]>;
  setItem: (key: string, value: string) => Promise<void>;
  /** Not atomic on iOS. */
  multiSet: (entries: [key: string, value: string][]) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}
