import type { KeyValueStorage } from '@/services/storage';
import type { PhoneStore } from './phoneState';

/** Wraps `storage` so that reads and writes can be made to fail. */
export function addStorageFaults(storage: KeyValueStorage, phone: PhoneStore): KeyValueStorage {
  return {
    getAllKeys: () => storage.getAllKeys(),
    async getMany(keys) {
      if (phone.getState().failsReads) throw new Error('simulated storage read failure');
      return storage.getMany(keys);
    },
    async setMany(entries) {
      if (phone.getState().failsWrites) throw new Error('simulated storage write failure');
      await storage.setMany(entries);
    },
  };
}

export function createMemoryStorage(entries = new Map<string, string>()): KeyValueStorage {
  return {
    getAllKeys: async () => [...entries.keys()],
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, entries.get(key) ?? null])),
    async setMany(newEntries) {
      for (const [key, value] of Object.entries(newEntries)) entries.set(key, value);
    },
  };
}
