import type { CollectionName, Collections, Diary, RecordByCollection } from './model';

type Comparator<Name extends CollectionName> = (
  left: RecordByCollection[Name],
  right: RecordByCollection[Name],
) => number;

function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

const COMPARATORS: { [Name in CollectionName]: Comparator<Name> } = {
  medications: (left, right) => left.createdAt - right.createdAt,
  shots: (left, right) => left.takenAt - right.takenAt,
  weights: (left, right) => left.measuredAt - right.measuredAt,
  sideEffects: (left, right) => left.occurredAt - right.occurredAt,
  metrics: (left, right) => compareText(left.name.toLowerCase(), right.name.toLowerCase()),
  metricEntries: (left, right) => left.recordedAt - right.recordedAt,
  nutrition: (left, right) =>
    compareText(left.date, right.date) || left.createdAt - right.createdAt,
};

/** The one list of collections that storing, exporting and deleting iterate over. */
export const COLLECTION_NAMES = Object.keys(COMPARATORS) as readonly CollectionName[];

/** Ties break by id, so the order does not depend on how the records were loaded. */
export function getRecordComparator<Name extends CollectionName>(name: Name): Comparator<Name> {
  const compareRecords: Comparator<Name> = COMPARATORS[name];
  return (left, right) => compareRecords(left, right) || compareText(left.id, right.id);
}

export function getRecords<Name extends CollectionName>(
  collections: Collections,
  name: Name,
): readonly RecordByCollection[Name][] {
  return collections[name];
}

export function countRecords(collections: Record<CollectionName, readonly unknown[]>): number {
  return COLLECTION_NAMES.reduce((count, name) => count + collections[name].length, 0);
}

export function getNonEmptyCollections(
  collections: Record<CollectionName, readonly unknown[]>,
): CollectionName[] {
  return COLLECTION_NAMES.filter((name) => collections[name].length > 0);
}

export function buildCollections(
  buildRecords: <Name extends CollectionName>(name: Name) => readonly RecordByCollection[Name][],
): Collections {
  return Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, buildRecords(name)]),
  ) as Collections;
}

export const EMPTY_DIARY: Diary = {
  ...buildCollections(() => []),
  settings: {
    heightCm: null,
    unitSystem: 'metric',
    nutritionEnabled: false,
    maintenanceMode: false,
    goalWeightKg: null,
    healthSync: false,
    deletedHealthSampleIds: [],
    disclaimerAccepted: false,
    showMedicationNames: false,
    freeMedicationId: null,
    plusActive: false,
    plusExpiresAt: null,
    plusRenews: false,
  },
  device: {
    onboardingCompleted: false,
    plusIsTrial: false,
    snoozes: [],
    lastExportedAt: null,
    healthSyncedAt: null,
    pendingHealthWeightIds: [],
    processedWatchActionIds: [],
    rejectedWatchActions: [],
  },
};
