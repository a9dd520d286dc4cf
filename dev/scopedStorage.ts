import type { DeviceStorage } from '@/services/storage';

/** Keeps what one data folder saved apart from the sample's, which is served from the same address. */
export function scopedStorage(storage: DeviceStorage, scope: string): DeviceStorage {
  const prefix = `[${scope}]`;
  const outer = (key: string): string => prefix + key;
  const inner = (key: string): string => key.slice(prefix.length);
  return {
    getItem: (key) => storage.getItem(outer(key)),
    setItem: (key, value) => storage.setItem(outer(key), value),
    getAllKeys: async () =>
      (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).map(inner),
    multiGet: async (keys) =>
      (await storage.multiGet(keys.map(outer))).map(([key, value]) => [inner(key), value]),
    multiRemove: (keys) => storage.multiRemove(keys.map(outer)),
  };
}
