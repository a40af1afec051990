import { createBatchMapper, type BatchMapper, type ProgressListener } from '../batches';
import type { Instant } from '../calendar';
import { COLLECTION_NAMES, countRecords, getRecords } from '../collections';
import { formatDoseAmount, type Dose } from '../dose';
import type { CollectionName, Diary, RecordByCollection } from '../model';
import { getDueAt, getNextDueDate } from '../schedule/dueDates';
import { getMedicationShots } from '../shots';
import { BACKUP_VERSION } from './format';

/** A field added to the model fails to compile until it is written. */
type RecordWriter<Entry> = (
  record: Entry,
  diary: Diary,
) => Record<Exclude<keyof Entry, 'dose'>, unknown>;

function formatInstant(instant: Instant | null): string | null {
  return instant === null ? null : new Date(instant).toISOString();
}

/** JSON prints the shortest digits that identify a number, which are the digits of the dose. */
function toDoseFields(dose: Dose) {
  return { doseValue: Number(formatDoseAmount(dose)), doseUnit: dose.unit };
}

const RECORD_WRITERS: { [Name in CollectionName]: RecordWriter<RecordByCollection[Name]> } = {
  medications(medication, { shots }) {
    const nextDueDate = getNextDueDate(medication, getMedicationShots(shots, medication.id));
    return {
      id: medication.id,
      name: medication.name,
      catalogId: medication.catalogId,
      isCustom: medication.catalogId === null,
      route: medication.route,
      ...toDoseFields(medication.dose),
      frequency: medication.frequency,
      intervalDays: medication.intervalDays,
      weekday: medication.weekday,
      timeOfDay: medication.timeOfDay,
      startDate: medication.startDate,
      leadTimes: medication.leadTimes,
      active: medication.active,
      nextDueAt: formatInstant(getDueAt(medication, nextDueDate)),
      createdAt: formatInstant(medication.createdAt),
      firstDueDate: medication.firstDueDate,
      rescheduledAt: formatInstant(medication.rescheduledAt),
    };
  },
  shots: (shot) => ({
    id: shot.id,
    medicationId: shot.medicationId,
    takenAt: formatInstant(shot.takenAt),
    ...toDoseFields(shot.dose),
    status: shot.status,
    site: shot.site,
    note: shot.note,
    source: shot.source,
    takenOn: shot.takenOn,
    countsFor: shot.countsFor,
  }),
  weights: (entry) => ({ ...entry, measuredAt: formatInstant(entry.measuredAt) }),
  sideEffects: (entry) => ({ ...entry, occurredAt: formatInstant(entry.occurredAt) }),
  metrics: (metric) => metric,
  metricEntries: (entry) => ({ ...entry, recordedAt: formatInstant(entry.recordedAt) }),
  nutrition: (entry) => ({ ...entry, createdAt: formatInstant(entry.createdAt) }),
};

/** One record per line, which is readable in an editor and far smaller than full indentation. */
async function writeCollection<Name extends CollectionName>(
  diary: Diary,
  name: Name,
  mapBatches: BatchMapper,
): Promise<string[]> {
  const writeRecord: RecordWriter<RecordByCollection[Name]> = RECORD_WRITERS[name];
  const batches = await mapBatches(getRecords(diary, name), (records, startIndex) => {
    const lines = records.map((record) => `\n    ${JSON.stringify(writeRecord(record, diary))}`);
    return (startIndex === 0 ? '' : ',') + lines.join(',');
  });
  return batches.length === 0 ? ['[]'] : ['[', ...batches, '\n  ]'];
}

export async function writeBackup(
  diary: Diary,
  now: Instant,
  onProgress?: ProgressListener,
): Promise<string> {
  const plusExpiresAt = formatInstant(diary.settings.plusExpiresAt);
  // Joined once, because each join copies the text, which can be tens of megabytes.
  const parts = [
    `{\n  "schemaVersion": ${BACKUP_VERSION}`,
    `,\n  "exportedAt": "${formatInstant(now)}"`,
    `,\n  "settings": ${JSON.stringify({ ...diary.settings, plusExpiresAt, plusRenews: undefined })}`,
  ];
  const mapBatches = createBatchMapper(countRecords(diary), onProgress);
  for (const name of COLLECTION_NAMES)
    parts.push(`,\n  "${name}": `, ...(await writeCollection(diary, name, mapBatches)));
  return [...parts, '\n}\n'].join('');
}
