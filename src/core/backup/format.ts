import type {
  CollectionName,
  CustomMetric,
  Medication,
  MetricEntry,
  NutritionEntry,
  Settings,
  Shot,
  SideEffectEntry,
  WeightEntry,
} from '../model';

export const BACKUP_VERSION = 1;

export const MAX_ID_LENGTH = 200;
/** In UTF-16 code units, serialized. Keeps the stored settings below Android's 2 MB row limit. */
export const MAX_ID_LIST_LENGTH = 600_000;
// Wide, so that a mistyped year never blocks a restore, yet every derived date has four digits.
export const MIN_YEAR = 200;
export const MAX_YEAR = 9000;

type WithOptional<Entry, Key extends keyof Entry> = Omit<Entry, Key> & Partial<Pick<Entry, Key>>;

/** Validated records of a file. The import derives the optional fields that the file omits. */
export interface BackupRecordByCollection {
  medications: WithOptional<Medication, 'firstDueDate' | 'rescheduledAt'> & {
    /** The file calls it a listed medication, but the catalog has no such product. */
    readonly isUnlisted: boolean;
  };
  shots: WithOptional<Shot, 'takenOn' | 'countsFor'>;
  weights: WeightEntry;
  sideEffects: SideEffectEntry;
  metrics: CustomMetric;
  metricEntries: WithOptional<MetricEntry, 'shotId' | 'note'>;
  nutrition: WithOptional<NutritionEntry, 'createdAt'>;
}

export type BackupCollections = {
  readonly [Name in CollectionName]: readonly BackupRecordByCollection[Name][];
};

export type BackupSettings = Partial<Omit<Settings, 'plusActive' | 'plusExpiresAt' | 'plusRenews'>>;

/** The contents of a valid file, with the records in file order. */
export interface Backup extends BackupCollections {
  readonly settings: BackupSettings;
}
