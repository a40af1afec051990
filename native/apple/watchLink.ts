import type { WatchLink } from '@/services/watch';
import { requireWatchLinkModule } from '../../modules/extension-link';

export function createAppleWatchLink(): WatchLink {
  const watchLink = requireWatchLinkModule();
  return {
    publishSnapshot: (snapshot) =>
      watchLink.publishSnapshot(JSON.stringify(snapshot), snapshot.revision),
    readInbox: () => watchLink.readInbox(),
    removeFromInbox: (id) => watchLink.removeFromInbox(id),
    onInboxChange(listener) {
      watchLink.addListener('onInboxChange', listener);
    },
  };
}
