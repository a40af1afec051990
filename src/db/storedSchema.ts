import * as v from 'valibot';
import { WEEKDAYS } from '@/core/calendar';
import { DOSE_UNITS, isAcceptedDose } from '@/core/dose';
import {
  FREQUENCIES,
  INJECTION_SITES,
  LEAD_TIMES,
  METRIC_KINDS,
  ROUTES,
  SEVERITIES,
  SHOT_SOURCES,
  SHOT_STATUSES,
  SIDE_EFFECT_TYPES,
  UNIT_SYSTEMS,
  WEIGHT_SOURCES,
  type CollectionName,
  type DeviceState,
  type RecordByCollection,
  type Settings,
} from '@/core/model';

/** Any change to the schemas in this file needs a new version, a migration and a frozen sample. */
export const STORAGE_VERSION = 1;

type Schema<Output> = v.GenericSchema<unknown, Output>;

const text = v.string();
const number = v.number();
const flag = v.boolean();
const localDate = v.pipe(v.string(), v.isoDate());
const dose = v.pipe(
  v.object({ centimicrograms: number, unit: v.picklist(DOSE_UNITS) }),
  v.check((value) => isAcceptedDose(value)),
);

export const versionSchema = v.object({ version: number });
export const manifestSchema = v.object({
  chunkCounts: v.record(text, v.pipe(number, v.integer(), v.minValue(0))),
});

export const RECORD_SCHEMAS: { [Name in CollectionName]: Schema<RecordByCollection[Name]> } = {
  medications: v.object({
    id: text,
    name: text,
    catalogId: v.nullable(text),
    route: v.picklist(ROUTES),
    dose,
    frequency: v.picklist(FREQUENCIES),
    intervalDays: v.pipe(number, v.minValue(1)),
    weekday: v.nullable(v.picklist(WEEKDAYS)),
    timeOfDay: v.pipe(text, v.isoTime()),
    startDate: localDate,
    leadTimes: v.array(v.picklist(LEAD_TIMES)),
    active: flag,
    firstDueDate: localDate,
    rescheduledAt: v.nullable(number),
    createdAt: number,
  }),
  shots: v.object({
    id: text,
    medicationId: text,
    takenAt: number,
    takenOn: localDate,
    countsFor: v.nullable(localDate),
    dose,
    status: v.picklist(SHOT_STATUSES),
    site: v.nullable(v.picklist(INJECTION_SITES)),
    note: text,
    source: v.picklist(SHOT_SOURCES),
  }),
  weights: v.object({
    id: text,
    kg: number,
    measuredAt: number,
    source: v.picklist(WEIGHT_SOURCES),
    healthSampleId: v.nullable(text),
  }),
  sideEffects: v.object({
    id: text,
    type: v.picklist(SIDE_EFFECT_TYPES),
    severity: v.picklist(SEVERITIES),
    occurredAt: number,
    shotId: v.nullable(text),
    note: text,
  }),
  metrics: v.object({ id: text, name: text, unit: text, kind: v.picklist(METRIC_KINDS) }),
  metricEntries: v.object({
    id: text,
    metricId: text,
    value: number,
    recordedAt: number,
    shotId: v.nullable(text),
    note: text,
  }),
  nutrition: v.object({
    id: text,
    date: localDate,
    calories: v.nullable(number),
    proteinG: v.nullable(number),
    fiberG: v.nullable(number),
    waterMl: v.nullable(number),
    createdAt: number,
  }),
};

export const settingsSchema: Schema<Settings> = v.object({
  heightCm: v.nullable(number),
  unitSystem: v.picklist(UNIT_SYSTEMS),
  nutritionEnabled: flag,
  maintenanceMode: flag,
  goalWeightKg: v.nullable(number),
  healthSync: flag,
  deletedHealthSampleIds: v.array(text),
  disclaimerAccepted: flag,
  showMedicationNames: flag,
  freeMedicationId: v.nullable(text),
  plusActive: flag,
  plusExpiresAt: v.nullable(number),
  plusRenews: flag,
});

export const deviceStateSchema: Schema<DeviceState> = v.object({
  onboardingCompleted: flag,
  plusIsTrial: flag,
  snoozes: v.array(
    v.object({
      medicationId: text,
      doseDate: localDate,
      leadTime: v.picklist(LEAD_TIMES),
      snoozeCount: number,
      fireAt: number,
    }),
  ),
  lastExportedAt: v.nullable(number),
  healthSyncedAt: v.nullable(number),
  pendingHealthWeightIds: v.array(text),
  processedWatchActionIds: v.array(text),
  rejectedWatchActions: v.array(v.object({ id: text, json: text, reason: text })),
});
