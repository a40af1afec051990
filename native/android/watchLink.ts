import type { WatchLink } from '@/services/watch';

/** The watch companion is for Apple Watch only, so Android behaves as a phone with none paired. */
export function createUnpairedWatchLink(): WatchLink {
  return {
    async publishSnapshot() {},
    readInbox: async () => [],
    async removeFromInbox() {},
    onInboxChange() {},
  };
}
