import type { Snapshot } from '@/core/snapshot';

export interface Widgets {
  /** Stores `snapshot` where the widgets read it, and redraws them. */
  publishSnapshot(snapshot: Snapshot): Promise<void>;
}
