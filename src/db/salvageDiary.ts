import * as v from 'valibot';
import { indexById } from '@/core/arrays';
import { buildCollections, EMPTY_DIARY, getRecordComparator } from '@/core/collections';
import type { CollectionName, Diary, RecordByCollection } from '@/core/model';
import { isChunkKey, SETTINGS_KEY } from './keys';
import type { RawEntries } from './readDiary';
import { RECORD_SCHEMAS, settingsSchema } from './storedSchema';

/** An object with at most one level of nested objects, which is the shape of every record. */
const RECORD_PATTERN = /\{[^{}]*(?:\{[^{}]*\}[^{}]*)*\}/g;

/** Undefined if `json` is malformed. */
function parseJson(json: string | null | undefined): unknown {
  return v.parse(v.fallback(v.pipe(v.string(), v.parseJson()), undefined), json);
}

function splitChunk(json: string | null): unknown[] {
  const records = parseJson(json);
  return Array.isArray(records) ? records : (json?.match(RECORD_PATTERN) ?? []).map(parseJson);
}

function salvageRecords<Name extends CollectionName>(entries: RawEntries, name: Name) {
  const schema: v.GenericSchema<unknown, RecordByCollection[Name]> = RECORD_SCHEMAS[name];
  return Object.entries(entries)
    .filter(([key]) => isChunkKey(name, key))
    .flatMap(([, json]) => splitChunk(json))
    .map((record) => v.safeParse(schema, record))
    .flatMap((result) => (result.success ? [result.output] : []))
    .sort(getRecordComparator(name));
}

/** Every valid record of a damaged diary, except those whose medication or metric is lost. */
export function salvageDiary(entries: RawEntries): Diary {
  const collections = buildCollections((name) => salvageRecords(entries, name));
  const medicationsById = indexById(collections.medications);
  const metricsById = indexById(collections.metrics);
  return {
    ...collections,
    shots: collections.shots.filter(({ medicationId }) => medicationsById.has(medicationId)),
    metricEntries: collections.metricEntries.filter(({ metricId }) => metricsById.has(metricId)),
    settings: v.parse(
      v.fallback(settingsSchema, EMPTY_DIARY.settings),
      parseJson(entries[SETTINGS_KEY]),
    ),
    device: EMPTY_DIARY.device,
  };
}
