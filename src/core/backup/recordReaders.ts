import * as v from 'valibot';
import { countDaysBetween, toLocalDate, WEEKDAYS } from '../calendar';
import { CATALOG } from '../catalog';
import { normalizeSchedule } from '../commands/medications';
import { parseDose, type Dose, type DoseUnit } from '../dose';
import { INTERVAL_DAYS_LIMITS } from '../limits';
import { LEAD_TIMES, NUTRIENTS, type CollectionName, type Schedule } from '../model';
import { createFieldError, type RecordLocation } from './errors';
import { parseIntegerOption, parseKey, parseNumber } from './fieldParsers';
import type { FieldRule } from './fieldSchemas';
import { FILE_RECORD_SCHEMAS } from './fileSchema';
import type { BackupRecordByCollection } from './format';

type RecordReader<Name extends CollectionName> = (
  input: unknown,
  record: RecordLocation,
) => BackupRecordByCollection[Name];

const CATALOG_IDS = CATALOG.map((product) => product.id);
/** Time zones are up to 26 hours apart. */
const MAX_ZONE_DIFFERENCE_DAYS = 2;

/** Throws `BackupError` for the first invalid field. */
export function parseFields<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
  record: RecordLocation | null,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const rule = issue.message as FieldRule;
  throw createFieldError({ record, field: v.getDotPath(issue), value: issue.input, rule });
}

function readDose(value: unknown, unit: DoseUnit, record: RecordLocation): Dose {
  const isNumberOrText = typeof value === 'number' || typeof value === 'string';
  const dose = parseDose(isNumberOrText ? String(value) : '', unit);
  if (!dose.ok) throw createFieldError({ record, field: 'doseValue', value, rule: 'dose' });
  return dose.value;
}

/** Validates only the one of `weekday` and `intervalDays` that `frequency` uses. */
function readSchedule(
  fields: v.InferOutput<typeof FILE_RECORD_SCHEMAS.medications>,
  record: RecordLocation,
): Schedule {
  const schedule = normalizeSchedule({
    ...fields,
    weekday: parseIntegerOption(fields.weekday, WEEKDAYS) ?? null,
    intervalDays: parseNumber(fields.intervalDays, INTERVAL_DAYS_LIMITS) ?? NaN,
  });
  const createError = (field: 'weekday' | 'intervalDays') =>
    createFieldError({ record, field, value: fields[field], rule: field });
  if (schedule.frequency === 'weekly' && schedule.weekday === null) throw createError('weekday');
  if (Number.isNaN(schedule.intervalDays)) throw createError('intervalDays');
  return schedule;
}

const readMedication: RecordReader<'medications'> = (input, record) => {
  const fields = parseFields(FILE_RECORD_SCHEMAS.medications, input, record);
  const isCustom = fields.isCustom ?? fields.catalogId === null;
  const catalogId = isCustom ? null : (parseKey(fields.catalogId, CATALOG_IDS) ?? null);
  return {
    id: fields.id,
    name: fields.name,
    catalogId,
    isUnlisted: !isCustom && catalogId === null,
    route: fields.route,
    dose: readDose(fields.doseValue, fields.doseUnit, record),
    ...readSchedule(fields, record),
    leadTimes: LEAD_TIMES.filter((leadTime) => fields.leadTimes.includes(leadTime)),
    active: fields.active,
    firstDueDate: fields.firstDueDate ?? undefined,
    rescheduledAt: fields.rescheduledAt,
    createdAt: fields.createdAt,
  };
};

const readShot: RecordReader<'shots'> = (input, record) => {
  const { doseValue, doseUnit, takenOn, ...fields } = parseFields(
    FILE_RECORD_SCHEMAS.shots,
    input,
    record,
  );
  const dayDifference = takenOn ? countDaysBetween(takenOn, toLocalDate(fields.takenAt)) : 0;
  if (Math.abs(dayDifference) > MAX_ZONE_DIFFERENCE_DAYS)
    throw createFieldError({ record, field: 'takenOn', value: takenOn, rule: 'dateOfTakenAt' });
  return { ...fields, takenOn: takenOn ?? undefined, dose: readDose(doseValue, doseUnit, record) };
};

const readMetric: RecordReader<'metrics'> = (input, record) => {
  const metric = parseFields(FILE_RECORD_SCHEMAS.metrics, input, record);
  return metric.kind === 'number' ? metric : { ...metric, unit: '' };
};

const readNutritionEntry: RecordReader<'nutrition'> = (input, record) => {
  const entry = parseFields(FILE_RECORD_SCHEMAS.nutrition, input, record);
  if (NUTRIENTS.every((nutrient) => entry[nutrient] === null))
    throw createFieldError({ record, field: null, value: input, rule: 'anyNutrient' });
  return { ...entry, createdAt: entry.createdAt ?? undefined };
};

export const RECORD_READERS: { [Name in CollectionName]: RecordReader<Name> } = {
  medications: readMedication,
  shots: readShot,
  weights: (input, record) => parseFields(FILE_RECORD_SCHEMAS.weights, input, record),
  sideEffects: (input, record) => parseFields(FILE_RECORD_SCHEMAS.sideEffects, input, record),
  metrics: readMetric,
  metricEntries: (input, record) => parseFields(FILE_RECORD_SCHEMAS.metricEntries, input, record),
  nutrition: readNutritionEntry,
};
