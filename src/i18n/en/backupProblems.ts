import type { FileProblemKind } from '@/core/backup/errors';
import type { FieldRule } from '@/core/backup/fieldSchemas';
import { BACKUP_VERSION, MAX_ID_LENGTH, MAX_ID_LIST_LENGTH } from '@/core/backup/format';
import type { DecimalLimits } from '@/core/decimal';
import { DOSE_UNITS } from '@/core/dose';
import {
  HEIGHT_CM_LIMITS,
  INTERVAL_DAYS_LIMITS,
  MAX_BACKUP_BYTES,
  MAX_METRIC_UNIT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_WEIGHT_KG,
  METRIC_VALUE_LIMITS,
  MIN_WEIGHT_KG,
  NUTRIENT_LIMITS,
} from '@/core/limits';
import {
  FREQUENCIES,
  INJECTION_SITES,
  LEAD_TIMES,
  METRIC_KINDS,
  NUTRIENTS,
  ROUTES,
  SHOT_SOURCES,
  SHOT_STATUSES,
  SIDE_EFFECT_TYPES,
  UNIT_SYSTEMS,
  WEIGHT_SOURCES,
  type CollectionName,
} from '@/core/model';

const CHOOSE_BACKUP = 'Choose the backup file, whose name ends in .json.';

function describeOptions(options: readonly string[]): string {
  return `${options.slice(0, -1).join(', ')} or ${options.at(-1)}`;
}

function describeLimits({ min, max, fractionDigits }: DecimalLimits): string {
  return fractionDigits === 0
    ? `a whole number from ${min} to ${max}`
    : `a number from ${min} to ${max} with at most ${fractionDigits} decimals`;
}

export const backupProblems = {
  files: {
    tooLarge: `This file is larger than ${MAX_BACKUP_BYTES / 1_000_000} MB, the most that can be imported.`,
    empty: 'This file is empty. Download or export the backup again.',
    csv: `This is a CSV spreadsheet, which cannot be imported. ${CHOOSE_BACKUP}`,
    pdf: `This is a PDF, which cannot be imported. ${CHOOSE_BACKUP}`,
    notJson: `This file is not JSON text saved as UTF-8. ${CHOOSE_BACKUP}`,
    malformedJson:
      'This file is cut off or damaged, so it is not valid JSON. Download or export the backup again.',
    notBackup: 'This JSON file is not an Injection Diary backup. It may be from another app.',
  } satisfies Record<FileProblemKind, string>,
  unknownVersion: (version: string) =>
    `This file has backup version ${version}, and this app reads version ${BACKUP_VERSION}. If a newer Injection Diary made it, update the app.`,
  duplicateId: (record: string, firstRecord: string) =>
    `${record} has the same id as ${firstRecord}.`,
  missingField: (field: string) => `“${field}” is missing.`,
  invalidField: (field: string, value: string, rule: string) =>
    `“${field}” is ${value}, but must be ${rule}.`,
  invalidRecord: (record: string, rule: string) => `${record} must be ${rule}.`,
  inRecord: (record: string, problem: string) => `In ${record}, ${problem}`,
  inFile: (problem: string) => `In this file, ${problem}`,
  record: (noun: string, position: number, id: string | null) =>
    id === null ? `${noun} ${position}` : `${noun} ${position} (id “${id}”)`,
  recordNouns: {
    medications: 'medication',
    shots: 'shot',
    weights: 'weight',
    sideEffects: 'side effect',
    metrics: 'custom metric',
    metricEntries: 'metric entry',
    nutrition: 'nutrition entry',
  } satisfies Record<CollectionName, string>,
  values: {
    empty: 'empty',
    list: 'a list',
    object: 'a set of fields',
    text: (text: string) => `“${text}”`,
    longText: (length: number) => `${length} characters long`,
  },
  rules: {
    object: 'a set of fields',
    list: 'a list',
    id: `text of 1 to ${MAX_ID_LENGTH} characters`,
    idListLength: `a list of at most ${MAX_ID_LIST_LENGTH} characters in all`,
    flag: 'true or false',
    date: 'a real date written like 2027-01-31',
    dateTime: 'a real date and time written like 2027-01-31T08:00:00Z',
    dateOfTakenAt: 'the date of “takenAt”',
    timeOfDay: 'a 24-hour time written like 08:00',
    name: `text of 1 to ${MAX_NAME_LENGTH} characters`,
    note: `text of at most ${MAX_NOTE_LENGTH} characters`,
    metricUnit: `text of at most ${MAX_METRIC_UNIT_LENGTH} characters`,
    dose: 'a dose from 0.01 to 100 with at most 2 decimals',
    weightKg: `a weight from ${MIN_WEIGHT_KG} to ${MAX_WEIGHT_KG} kg`,
    heightCm: `a height from ${HEIGHT_CM_LIMITS.min} to ${HEIGHT_CM_LIMITS.max} cm`,
    weekday: 'a whole number from 0 (Sunday) to 6 (Saturday)',
    intervalDays: describeLimits(INTERVAL_DAYS_LIMITS),
    severity: describeLimits(METRIC_VALUE_LIMITS.scale1to5),
    metricValue: `${describeLimits(METRIC_VALUE_LIMITS.number)} and no thousands separator`,
    calories: `${describeLimits(NUTRIENT_LIMITS.calories)} with no thousands separator`,
    proteinG: describeLimits(NUTRIENT_LIMITS.proteinG),
    fiberG: describeLimits(NUTRIENT_LIMITS.fiberG),
    waterMl: `${describeLimits(NUTRIENT_LIMITS.waterMl)} with no thousands separator`,
    anyNutrient: `an entry with an amount for ${describeOptions(NUTRIENTS)}`,
    doseUnit: describeOptions(DOSE_UNITS),
    route: describeOptions(ROUTES),
    frequency: describeOptions(FREQUENCIES),
    leadTime: describeOptions(LEAD_TIMES),
    shotStatus: describeOptions(SHOT_STATUSES),
    shotSource: describeOptions(SHOT_SOURCES),
    site: describeOptions(INJECTION_SITES),
    weightSource: describeOptions(WEIGHT_SOURCES),
    sideEffectType: describeOptions(SIDE_EFFECT_TYPES),
    metricKind: describeOptions(METRIC_KINDS),
    unitSystem: describeOptions(UNIT_SYSTEMS),
    knownMedication: 'the id of a medication in the file or in your log',
    knownMetric: 'the id of a custom metric in the file or in your log',
    unchangedMetricKind: 'the kind that this metric has in your log',
  } satisfies Record<FieldRule, string>,
};
