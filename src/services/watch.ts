import type { Snapshot } from '@/core/snapshot';
import type { WatchMessage } from '@/core/watchAction';

export interface WatchLink {
  /** Resolves without error if no watch is paired. */
  publishSnapshot(snapshot: Snapshot): Promise<void>;
  /** Actions that are on the phone's disk and not yet removed. */
  readInbox(): Promise<WatchMessage[]>;
  /** Called only after the diary has stored the action. */
  removeFromInbox(id: string): Promise<void>;
  onInboxChange(listener: () => void): void;
}
