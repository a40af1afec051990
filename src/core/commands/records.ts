import { dequal } from 'dequal/lite';
import type { RecordChange } from '../change';
import { requireRecord } from './guards';

/** The record that a save edits, or undefined if `id` is absent and the save creates one. */
export function findEditedRecord<Entry extends { id: string }>(
  records: readonly Entry[],
  id: string | undefined,
): Entry | undefined {
  return id === undefined ? undefined : requireRecord(records, id);
}

/** Inserts `record`, or replaces `existing` with it. An identical record changes nothing. */
export function upsertRecord<Entry>(
  existing: Entry | undefined,
  record: Entry,
): Required<RecordChange<Entry>> {
  if (existing === undefined) return { added: [record], removed: [] };
  return dequal(existing, record)
    ? { added: [], removed: [] }
    : { added: [record], removed: [existing] };
}

export function updateRecords<Entry>(
  records: readonly Entry[],
  fields: Partial<Entry>,
): Required<RecordChange<Entry>> {
  return { added: records.map((record) => ({ ...record, ...fields })), removed: records };
}
