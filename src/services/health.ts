import type { Instant } from '@/core/calendar';
import type { HealthSample } from '@/core/commands/healthSamples';
import type { WeightEntry } from '@/core/model';

/** Both are false if the phone has no health store. */
export interface HealthAccess {
  readonly canRead: boolean;
  readonly canWrite: boolean;
}

export interface Health {
  /** Never prompts. */
  getAccess(): Promise<HealthAccess>;
  requestAccess(): Promise<HealthAccess>;
  /** Samples measured at or after `since`, excluding those that this app wrote. */
  readWeights(since: Instant): Promise<HealthSample[]>;
  /** Resolves to the new sample's id, or null if the store returns none. A retry adds no second sample. */
  writeWeight(entry: Pick<WeightEntry, 'id' | 'kg' | 'measuredAt'>): Promise<string | null>;
  openSettings(): Promise<void>;
}
