import * as fc from 'fast-check';
import { toLocalDate, toTimeOfDay, WEEKDAYS } from '@/core/calendar';
import { CATALOG } from '@/core/catalog';
import { normalizeSchedule } from '@/core/commands/medications';
import { formatScaledInteger } from '@/core/decimal';
import { DOSE_UNITS } from '@/core/dose';
import { HEIGHT_CM_LIMITS } from '@/core/limits';
import * as model from '@/core/model';
import { alignToWeekday } from '@/core/schedule/dueDates';
import { createDose } from '../../../../test/builders';

const oneOf = (options) => fc.constantFrom(...options);
const hundredths = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((count) => count / 100);
const instant = fc.integer({ min: Date.UTC(1960, 0), max: Date.UTC(2027, 0) });
const date = instant.map(toLocalDate);
const text = fc.string({ unit: 'binary', maxLength: 10 }).map((value) => value.trim());
const name = text.filter((value) => value !== '');
const shotId = oneOf([null, 'shots-0', 'shots-1']);
const dose = fc
  .tuple(fc.integer({ min: 1, max: 10_000 }), oneOf(DOSE_UNITS))
  .map(([count, unit]) => createDose(formatScaledInteger(count, 2), unit));

/** At least two records, so that the ids ending in 0 and 1 can be referred to. */
function generateRecords(prefix, fields, completeRecord = (record, _index) => record) {
  return fc
    .array(fc.record(fields), { minLength: 2, maxLength: 8 })
    .map((records) =>
      records.map((record, index) =>
        completeRecord({ id: `${prefix}-${index}`, ...record }, index),
      ),
    );
}

const medications = generateRecords(
  'medications',
  {
    name,
    catalogId: fc.option(oneOf(CATALOG.map(({ id }) => id))),
    route: oneOf(model.ROUTES),
    dose,
    frequency: oneOf(model.FREQUENCIES),
    intervalDays: fc.integer({ min: 1, max: 365 }),
    weekday: oneOf(WEEKDAYS),
    timeOfDay: instant.map(toTimeOfDay),
    startDate: date,
    leadTimes: fc.subarray([...model.LEAD_TIMES]),
    active: fc.boolean(),
    firstDueDate: date,
    rescheduledAt: fc.option(instant),
    createdAt: instant,
  },
  (record) => {
    const schedule = normalizeSchedule(record);
    return { ...record, ...schedule, firstDueDate: alignToWeekday(schedule, record.firstDueDate) };
  },
);

/** The records of a valid diary, by collection. */
export const collectionsArbitrary = fc.record({
  medications,
  shots: generateRecords(
    'shots',
    {
      medicationId: oneOf(['medications-0', 'medications-1']),
      takenAt: instant,
      countsFor: fc.option(date),
      dose,
      status: oneOf(model.SHOT_STATUSES),
      site: fc.option(oneOf(model.INJECTION_SITES)),
      note: text,
      source: oneOf(model.SHOT_SOURCES),
    },
    (shot) => ({ ...shot, takenOn: toLocalDate(shot.takenAt) }),
  ),
  weights: generateRecords('weights', {
    kg: fc.double({ min: 20, max: 400, noNaN: true }),
    measuredAt: instant,
    source: oneOf(model.WEIGHT_SOURCES),
    healthSampleId: fc.option(fc.uuid()),
  }),
  sideEffects: generateRecords('sideEffects', {
    type: oneOf(model.SIDE_EFFECT_TYPES),
    severity: oneOf(model.SEVERITIES),
    occurredAt: instant,
    shotId,
    note: text,
  }),
  metrics: generateRecords('metrics', { name, unit: text }, (metric, index) =>
    index === 0 ? { ...metric, kind: 'number' } : { ...metric, kind: 'scale1to5', unit: '' },
  ),
  metricEntries: generateRecords(
    'metricEntries',
    {
      value: fc.oneof(oneOf(model.SEVERITIES), hundredths(-1_000_000, 1_000_000)),
      recordedAt: instant,
      shotId,
      note: text,
    },
    (entry) => ({
      ...entry,
      metricId: model.SEVERITIES.includes(entry.value) ? 'metrics-1' : 'metrics-0',
    }),
  ),
  nutrition: generateRecords('nutrition', {
    date,
    calories: fc.nat(20_000),
    proteinG: fc.option(hundredths(0, 1000)),
    fiberG: fc.option(hundredths(0, 1000)),
    waterMl: fc.option(fc.nat(20_000)),
    createdAt: instant,
  }),
});

/** The settings that a backup restores. */
export const settingsArbitrary = fc.record({
  heightCm: fc.option(hundredths(HEIGHT_CM_LIMITS.min, HEIGHT_CM_LIMITS.max)),
  unitSystem: oneOf(model.UNIT_SYSTEMS),
  nutritionEnabled: fc.boolean(),
  maintenanceMode: fc.boolean(),
  goalWeightKg: hundredths(20, 400),
  deletedHealthSampleIds: fc.uniqueArray(fc.uuid()),
  disclaimerAccepted: fc.constant(true),
  showMedicationNames: fc.boolean(),
  freeMedicationId: oneOf([null, 'medications-0']),
});
